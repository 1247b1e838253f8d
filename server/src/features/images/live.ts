import type {ImageCheck} from '@hitoase/contract/images';
import type {Platform} from '../../platform/platform';
import {roomName} from '../../platform/realtime/sockets';
import {defineTopic} from '../../platform/realtime/topics';
import {
  selectBlockedWith,
  selectTeammates,
  selectTournamentsOfTeam,
} from './live.queries';
import {selectUses} from './uses.queries';

export const imageDecided = defineTopic<ImageCheck & {uploaderId: string}>(
  'image-settled',
);

export const imageFlagged = defineTopic<{id: string; uploaderId: string}>(
  'image-flagged',
);

/** `id` is the team's. */
export const teamPhotoChanged = defineTopic('team-photo-changed');

export function relayImageChanges({
  context: {db},
  topics,
  sockets,
  rooms,
}: Platform): void {
  async function emitToTournaments(teamId: string): Promise<void> {
    for (const id of await selectTournamentsOfTeam(db, teamId)) {
      rooms.emit({type: 'tournament', id}, 'photos:changed', {
        subjectId: teamId,
      });
    }
  }

  // Event lists have no socket room, so this goes to everyone. It is rare,
  // because most photos are approved before the event is saved.
  async function emitToLists(eventId: string, hostId: string): Promise<void> {
    const blocked = await selectBlockedWith(db, hostId);
    sockets.io
      .except(blocked.map(id => roomName({type: 'user', id})))
      .emit('photos:changed', {subjectId: eventId});
  }

  async function emitToViewers(
    imageId: string,
    uploaderId: string,
  ): Promise<void> {
    for (const {type, id} of await selectUses(db, imageId)) {
      if (type === 'event') {
        await emitToLists(id, uploaderId);
      } else if (type !== 'conversation') {
        sockets.emitToUsers(await selectTeammates(db, id), 'photos:changed', {
          subjectId: id,
        });
      }
      if (type === 'team') {
        await emitToTournaments(id);
      }
    }
  }

  topics.on(teamPhotoChanged, ({id}) => emitToTournaments(id));
  topics.on(imageFlagged, ({id, uploaderId}) =>
    sockets.emitToUsers([uploaderId], 'image:flagged', {id}),
  );
  topics.on(imageDecided, async ({id, status, uploaderId}) => {
    sockets.emitToUsers([uploaderId], 'image:checked', {id, status});
    if (status === 'approved') {
      await emitToViewers(id, uploaderId);
    }
  });
}
