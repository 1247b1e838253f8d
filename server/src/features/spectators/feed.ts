import {toLanguage, type Language} from '@hitoase/contract/languages';
import {pointsOf} from '@hitoase/contract/liveScores';
import type {LiveScore, Score} from '@hitoase/contract/matches';
import type {Namespace, Socket} from 'socket.io';
import {earlierSets} from '../../../../translations/tournament/scores';
import type {Platform} from '../../platform/platform';
import {accessChanged} from '../../platform/realtime/rooms';
import {announcementPosted} from '../announcements/service';
import {pointScored, tournamentRevised} from '../tournaments/feed';
import {patchBetween, type Display, type Edition} from './edition';
import {findLinkOf, type Link} from './queries';
import {linkSwitched, type FollowLink} from './service';
import type {Snapshot, Snapshots} from './snapshots';

interface ShownPoint extends Score {
  matchId: string;
  tick: number;
  earlierSets: string;
}

/** Those who watch one tournament on this process. */
interface Watchers {
  link: Link;
  /** By room: what those with the same display and language were last sent. */
  audiences: Map<string, {display: Display; language: Language; sent: Edition}>;
  timer: NodeJS.Timeout;
}

/** A board also changes with time: at midnight, at the start, and as a score goes stale. */
const REFRESH_MS = 30_000;

const shownPoint = (matchId: string, live: LiveScore): ShownPoint => ({
  matchId,
  tick: live.tick,
  ...pointsOf(live),
  earlierSets: earlierSets(live),
});

export const pointsIn = ({state}: Snapshot): ShownPoint[] =>
  state.matches.flatMap(({id, live}) => (live ? shownPoint(id, live) : []));

/** Keeps open spectator pages up to date. docs/api.md has the protocol. */
export function serveFeed(
  {context, sockets, rooms, topics}: Platform,
  followLink: FollowLink,
  snapshots: Snapshots,
): void {
  const {db, log} = context;
  const namespace: Namespace = sockets.io.of('/spectators');
  const watchersById = new Map<string, Watchers>();

  // The page reconnects by itself, and is then sent the current state.
  const forceReconnect = (socket: Socket): unknown => socket.conn.close();

  function show({audiences}: Watchers, snapshot: Snapshot): void {
    for (const [room, audience] of audiences) {
      const edition = snapshot.edition(audience.display, audience.language);
      if (edition.version !== audience.sent.version) {
        namespace.to(room).emit('board', {
          version: edition.version,
          points: pointsIn(snapshot),
          ...patchBetween(audience.sent, edition),
        });
      }
      audience.sent = edition;
    }
  }

  /** If an update fails, every page reconnects, since no later update may come to fix it. */
  async function update(
    id: string,
    tell: (watchers: Watchers) => Promise<void>,
  ): Promise<void> {
    const watchers = watchersById.get(id);
    try {
      await (watchers && tell(watchers));
    } catch (err) {
      log.warn({err}, 'spectators start over');
      namespace.sockets.forEach(
        one => one.rooms.has(id) && forceReconnect(one),
      );
    }
  }

  const refresh = (id: string, point?: ShownPoint): Promise<void> =>
    update(id, async watchers => {
      const snapshot = await snapshots.read(watchers.link);
      if (point) {
        namespace.to(id).emit('point', point);
      }
      show(watchers, snapshot);
    });

  /** Disconnects the pages whose link no longer works, and updates the rest. */
  const reload = ({id}: {id: string}): Promise<void> =>
    update(id, async watchers => {
      const link = await findLinkOf(db, id);
      namespace
        .in(id)
        .except(link?.token ?? [])
        .disconnectSockets();
      if (link) {
        watchers.link = link;
        show(watchers, await snapshots.read(link));
      }
    });

  function watchersOf(link: Link): Watchers {
    const watchers = watchersById.get(link.id) ?? {
      link,
      audiences: new Map(),
      timer: setInterval(() => void refresh(link.id), REFRESH_MS).unref(),
    };
    watchersById.set(link.id, watchers);
    return watchers;
  }

  async function welcome(socket: Socket): Promise<void> {
    const {auth} = socket.handshake;
    const display = auth.display === 'screen' ? 'screen' : 'page';
    const language = toLanguage(auth.language);
    const found = await followLink(auth.token);
    await socket.join(found ? [found.id, found.token] : []);
    // The link is checked again after joining the room, so that no change is missed.
    const watchers = found && socket.connected && watchersOf(found);
    const link = watchers && (await followLink(auth.token));
    if (!link) {
      socket.disconnect();
      return;
    }
    const snapshot = await snapshots.read(link);
    show(watchers, snapshot);
    const room = `${link.id}:${display}:${language}`;
    const sent = snapshot.edition(display, language);
    watchers.audiences.set(room, {display, language, sent});
    void socket.join(room);
    socket.emit('board', {version: sent.version, points: pointsIn(snapshot)});
  }

  namespace.on('connection', socket => {
    welcome(socket).catch(() => forceReconnect(socket));
  });
  namespace.adapter.on('delete-room', (room: string) => {
    const [id = ''] = room.split(':');
    watchersById.get(id)?.audiences.delete(room);
    clearInterval(watchersById.get(room)?.timer);
    watchersById.delete(room);
  });

  topics.on(pointScored, async ({id, matchId, live}) => {
    await snapshots.score({tournamentId: id, matchId, live});
    await refresh(id, shownPoint(matchId, live));
  });
  topics.on(tournamentRevised, reload);
  topics.on(
    announcementPosted,
    async ({tournamentId}) => tournamentId && reload({id: tournamentId}),
  );
  topics.on(accessChanged, reload);
  topics.on(linkSwitched, ({id, spectatorUrl}) => {
    // So that viewers in the app share only a link that works.
    rooms.emit({type: 'tournament', id}, 'spectator-link:switched', {
      tournamentId: id,
      spectatorUrl,
    });
    return reload({id});
  });
  topics.onGap(() => {
    snapshots.clear();
    namespace.sockets.forEach(forceReconnect);
  });
}
