import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {
  isBeingPlayed,
  matchesInPlay,
  withLive,
  type Point,
} from '@hitoase/contract/liveScores';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import AsyncLock from 'async-lock';
import {LRUCache} from 'lru-cache';
import type {Context} from '../../platform/context';
import {openAnnouncement} from '../notifications/sealedAnnouncement';
import {spectatorBaseUrl} from '../tournaments/service';
import {readState} from '../tournaments/stateCache';
import {renderEdition, type Display, type Edition} from './edition';
import type {Link} from './queries';
import {boardOf} from './views/board';

/** A tournament as this process last knew it, with the points scored since. */
export interface Snapshot {
  link: Link;
  state: TournamentState;
  edition(display: Display, language: Language): Edition;
}

export interface Snapshots {
  /** Asks the database only if the link has seen a later revision or announcement. */
  read(link: Link): Promise<Snapshot>;
  score(point: Point): Promise<void>;
  clear(): void;
}

const announcedAt = ({announcement}: Link): number =>
  announcement ? Date.parse(announcement.createdAt) : 0;

export function createSnapshots({db, clock, site, vault}: Context): Snapshots {
  const kept = new LRUCache<string, Snapshot>({max: 500});
  // Visitors share one read. A point waits for it too, since the read may have missed it.
  const locks = new AsyncLock({maxPending: Infinity});

  async function load(link: Link): Promise<Snapshot> {
    const rendered = new Map<string, {edition: Edition; moment: string}>();
    const announcement =
      link.announcement && openAnnouncement(vault, link.announcement);
    const snapshot: Snapshot = {
      link,
      state: await readState(db, link.id),
      edition(display, language) {
        const {state} = snapshot;
        const now = clock.now().getTime();
        const last = rendered.get(display + language);
        // All that can change a board within one revision. Points aren't in its HTML.
        const moment = [
          japanDay(now),
          isBeingPlayed(state, now),
          matchesInPlay(state.matches, now).map(({id}) => id),
        ].join();
        const url = spectatorBaseUrl(site) + link.token;
        const edition =
          last?.moment === moment
            ? last.edition
            : renderEdition(
                boardOf(state, announcement, url, language, now),
                display,
              );
        rendered.set(display + language, {edition, moment});
        return edition;
      },
    };
    kept.set(link.id, snapshot);
    return snapshot;
  }

  function ifCurrent(link: Link): Snapshot | undefined {
    const known = kept.get(link.id);
    return known?.link.token === link.token &&
      known.state.revision >= link.revision &&
      announcedAt(known.link) >= announcedAt(link)
      ? known
      : undefined;
  }

  return {
    read: async link =>
      ifCurrent(link) ??
      locks.acquire(link.id, async () => ifCurrent(link) ?? load(link)),
    score: ({tournamentId, matchId, live}) =>
      locks.acquire(tournamentId, async () => {
        const known = kept.peek(tournamentId);
        if (known) {
          const matches = known.state.matches.map(match =>
            match.id === matchId ? withLive(match, live) : match,
          );
          known.state = {...known.state, matches};
        }
      }),
    clear: () => kept.clear(),
  };
}
