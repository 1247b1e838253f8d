import type {Point} from '@hitoase/contract/liveScores';
import type {Platform} from '../../platform/platform';
import {roomName} from '../../platform/realtime/sockets';
import {defineTopic} from '../../platform/realtime/topics';
import {visibleTournament} from './queries';
import {eventsOf} from './changes';
import {selectChange, selectGreeting} from './state.queries';

export const tournamentRevised = defineTopic<{id: string; revision: number}>(
  'tournament-revised',
);

/** `id` is the tournament's. The score is included, so that no process has to load it. */
export const pointScored = defineTopic<
  {id: string} & Pick<Point, 'matchId' | 'live'>
>('point-scored');

export const photosReplaced = defineTopic('tournament-photos-replaced');

/** Pushes each tournament's changes to its room, with one query for all in it. */
export function serveFeed(
  {context, sockets, rooms, topics}: Platform,
  spectatorBaseUrl: string,
): void {
  const {db} = context;
  const emitted = new Map<string, number>();
  sockets.io.sockets.adapter.on('delete-room', (name: string) =>
    emitted.delete(name),
  );

  rooms.offer('tournament', {
    admits: visibleTournament,
    async greet(id) {
      const {revision, points, scorerIds, ...shared} = await selectGreeting(
        db,
        id,
        spectatorBaseUrl,
      );
      return userId => ({
        revision,
        points,
        extras: {...shared, canScore: scorerIds.includes(userId)},
      });
    },
  });

  topics.on(photosReplaced, ({id}) =>
    rooms.emit({type: 'tournament', id}, 'photos:changed', {subjectId: id}),
  );
  topics.on(pointScored, ({id, ...point}) =>
    rooms.emit({type: 'tournament', id}, 'match:live', {
      tournamentId: id,
      ...point,
    }),
  );
  topics.on(tournamentRevised, async ({id, revision}) => {
    const room = {type: 'tournament', id} as const;
    const from = emitted.get(roomName(room)) ?? revision - 1;
    if (from >= revision || !rooms.isWatched(room)) {
      return;
    }
    const change = await selectChange(db, id, from).catch((error: unknown) => {
      rooms.emit(room, 'resync');
      throw error;
    });
    if (rooms.isWatched(room)) {
      emitted.set(roomName(room), change.revision);
    }
    for (const [name, part] of eventsOf(change)) {
      // The cast is safe: `eventsOf` pairs each name with its payload.
      rooms.emit(room, name, part as never);
    }
  });
}
