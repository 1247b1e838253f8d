import {
  teamRoutes,
  type TeamDetail,
  type TeamFields,
} from '@hitoase/contract/teams';
import {teamPhotoChanged} from '../features/images/live';
import {asOwner} from '../features/teams/members';
import {selectTeam, type LockedTeam} from '../features/teams/queries';
import {closeTeams, createTeam, editTeam} from '../features/teams/service';
import {
  renameInUndrawn,
  withdrawDeletedTeams,
} from '../features/tournaments/teams';
import type {Context} from '../platform/context';
import {createOrEdit} from '../platform/createOrEdit';
import {idsOf} from '../platform/database/among';
import type {Transaction} from '../platform/database/database';
import type {Platform} from '../platform/platform';
import type {Viewer} from '../platform/viewer';

export async function deleteTeams(
  tx: Transaction,
  teams: LockedTeam[],
): Promise<void> {
  await withdrawDeletedTeams(tx, idsOf(teams));
  await closeTeams(tx, teams);
}

const updateTeam = (
  context: Context,
  viewer: Viewer,
  {id, ...changes}: Partial<TeamFields> & {id: string},
): Promise<TeamDetail> =>
  asOwner(context, viewer.id, id, async (tx, team) => {
    await editTeam(tx, team, changes);
    if (changes.name && changes.name !== team.name) {
      await renameInUndrawn(tx, {id, name: changes.name});
    }
    if (changes.photoId !== undefined && changes.photoId !== team.photoId) {
      await teamPhotoChanged.announce(tx, {id});
    }
    return selectTeam(tx, viewer, id);
  });

export function mountTeamWorkflows({context, api}: Platform): void {
  api.serve(teamRoutes.create, async ({viewer, input}) => {
    const teamId = await createOrEdit(context, {
      kind: 'team',
      userId: viewer.id,
      form: input,
      create: (tx, id) => createTeam(tx, id, viewer.id, input),
      edit: id => updateTeam(context, viewer, {photoId: null, ...input, id}),
    });
    return selectTeam(context.db, viewer, teamId);
  });
  api.serve(teamRoutes.update, ({viewer, input}) =>
    updateTeam(context, viewer, input),
  );
  api.serve(teamRoutes.delete, ({viewer, input}) =>
    asOwner(context, viewer.id, input.id, (tx, team) =>
      deleteTeams(tx, [team]),
    ),
  );
}
