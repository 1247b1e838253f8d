import {
  languages,
  toLanguage,
  type Language,
} from '@hitoase/contract/languages';
import type {TournamentChange} from '@hitoase/contract/tournamentState';
import AsyncLock from 'async-lock';
import type {Namespace, Socket} from 'socket.io';
import {renderView} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {accessChanged} from '../../platform/realtime/rooms';
import {tournamentRevised} from '../tournaments/feed';
import {readState} from '../tournaments/stateCache';
import {selectChange} from '../tournaments/state.queries';
import {boardOf} from './board';
import {findLinkOf, type Link} from './queries';
import {followLink, linkRevoked} from './service';

const audienceOf = ({token}: Link, language: Language): string =>
  `${token}:${language}`;

/** Sends spectator pages their HTML, rendered once per language. */
export function serveFeed({context, sockets, topics}: Platform): void {
  const {db, clock} = context;
  const stands: Namespace = sockets.io.of('/spectators');
  // So that a newcomer's first board can't land on top of a later change.
  const turns = new AsyncLock({maxPending: Infinity});

  async function welcome(socket: Socket): Promise<void> {
    const link = await followLink(context, socket.handshake.auth.token);
    if (!link) {
      socket.disconnect();
      return;
    }
    const language = toLanguage(socket.handshake.auth.language);
    await socket.join([link.id, link.token, audienceOf(link, language)]);
    await turns.acquire(link.id, async () => {
      const board = boardOf(
        await readState(db, link.id),
        language,
        clock.now(),
      );
      socket.emit('board', renderView('spectators/board', board, language));
    });
  }

  /** Sends away those whose link no longer works, and gives the one that does. */
  async function checkLink({id}: {id: string}): Promise<Link | undefined> {
    const link = await findLinkOf(db, id);
    stands
      .in(id)
      .except(link?.token ?? [])
      .disconnectSockets();
    return link;
  }

  async function show(link: Link, change: TournamentChange): Promise<void> {
    const state = await readState(db, link.id);
    const partial = change.entries ? undefined : change;
    const view = partial ? 'spectators/changes' : 'spectators/board';
    for (const language of languages) {
      const audience = audienceOf(link, language);
      if (stands.adapter.rooms.has(audience)) {
        const board = boardOf(state, language, clock.now(), partial);
        stands.to(audience).emit('board', renderView(view, board, language));
      }
    }
  }

  // A page whose connection is closed opens another, and is welcomed afresh.
  const startOver = (socket: Socket): unknown => socket.conn.close();

  stands.on('connection', socket => {
    welcome(socket).catch(() => startOver(socket));
  });
  topics.onGap(() => stands.sockets.forEach(startOver));
  topics.on(linkRevoked, checkLink);
  topics.on(accessChanged, async room => {
    if (stands.adapter.rooms.has(room.id)) {
      await checkLink(room);
    }
  });
  topics.on(tournamentRevised, ({id, revision}) =>
    turns
      .acquire(id, async () => {
        const link = stands.adapter.rooms.has(id) && (await checkLink({id}));
        if (link) {
          await show(link, await selectChange(db, id, revision - 1));
        }
      })
      .catch((error: unknown) => {
        // Later changes bring only their own rounds, so this one can't be skipped.
        stands.sockets.forEach(
          socket => socket.rooms.has(id) && startOver(socket),
        );
        throw error;
      }),
  );
}
