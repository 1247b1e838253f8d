import {teamRoutes} from '@hitoase/contract/teams';
import {teamPhotoChanged} from '../features/images/live';
import {asOwner} from '../features/teams/members';
import {selectTeam, type LockedTeam} from '../features/teams/queries';
import {closeTeams, editTeam} from '../features/teams/service';
import {
  announceTeamName,
  withdrawDeletedTeams,
} from '../features/tournaments/teams';
import {idsOf} from '../platform/database/among';
import type {Transaction} from '../platform/database/database';
import type {Platform} from '../platform/platform';

export async function deleteTeams(
  tx: Transaction,
  teams: LockedTeam[],
): Promise<void> {
  await withdrawDeletedTeams(tx, idsOf(teams));
  await closeTeams(tx, teams);
}

export function mountTeamWorkflows({context, api}: Platform): void {
  api.serve(teamRoutes.update, ({viewer, input: {id, ...changes}}) =>
    asOwner(context, viewer.id, id, async (tx, team) => {
      await editTeam(tx, team, changes);
      if (changes.name && changes.name !== team.name) {
        await announceTeamName(tx, id);
      }
      if (changes.photoId !== undefined && changes.photoId !== team.photoId) {
        await teamPhotoChanged.announce(tx, {id});
      }
      return selectTeam(tx, viewer, id);
    }),
  );
  api.serve(teamRoutes.delete, ({viewer, input}) =>
    asOwner(context, viewer.id, input.id, (tx, team) =>
      deleteTeams(tx, [team]),
    ),
  );
}
