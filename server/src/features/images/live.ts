import type {ImageCheck} from '@hitoase/contract/images';
import type {Platform} from '../../platform/platform';
import {defineTopic} from '../../platform/realtime/topics';
import {
  selectTeammates,
  selectTournamentsOfTeam,
  selectUses,
} from './uses.queries';

export const imageSettled = defineTopic<ImageCheck & {uploaderId: string}>(
  'image-settled',
);

/** Takes the team's id. */
export const teamPhotoChanged = defineTopic('team-photo-changed');

export function relayImageChanges({
  context: {db},
  topics,
  sockets,
  rooms,
}: Platform): void {
  async function tellTournaments(teamId: string): Promise<void> {
    for (const id of await selectTournamentsOfTeam(db, teamId)) {
      rooms.emit({type: 'tournament', id}, 'photos:changed', {
        subjectId: teamId,
      });
    }
  }

  async function tellViewers(imageId: string): Promise<void> {
    for (const {type, id} of await selectUses(db, imageId)) {
      const change = {subjectId: id};
      if (type === 'event') {
        // Lists have no room. This is rare: most photos are approved before Save.
        sockets.io.emit('photos:changed', change);
      } else if (type !== 'conversation') {
        sockets.emitToUsers(
          await selectTeammates(db, id),
          'photos:changed',
          change,
        );
      }
      if (type === 'team') {
        await tellTournaments(id);
      }
    }
  }

  topics.on(teamPhotoChanged, ({id}) => tellTournaments(id));
  topics.on(imageSettled, async ({id, status, uploaderId}) => {
    sockets.emitToUsers([uploaderId], 'image:checked', {id, status});
    if (status === 'approved') {
      await tellViewers(id);
    }
  });
}
