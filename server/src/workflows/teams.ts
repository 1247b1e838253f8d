import {
  teamRoutes,
  type TeamAndUser,
  type TeamDetail,
  type TeamFields,
} from '@hitoase/contract/teams';
import {notifyHostsOfLeaver} from '../features/events/entries';
import {
  cancelMembersOnlyEvents,
  freeMembersOnlyPlaces,
  handOverMembersOnlyEvents,
} from '../features/events/teamChanges';
import {teamPhotoChanged} from '../features/images/live';
import {
  asOwner,
  assertOwner,
  leaveTeam,
  removeMember,
  transferTeam,
} from '../features/teams/members';
import {selectMemberStatus} from '../features/teams/members.queries';
import {lockTeam, selectTeam, type LockedTeam} from '../features/teams/queries';
import {saveRecruiting} from '../features/teams/recruiting';
import {closeTeams, createTeam, editTeam} from '../features/teams/service';
import {notifyOrganisersOfLeavers} from '../features/tournaments/departures';
import {
  renameInUndrawn,
  withdrawDeletedTeams,
} from '../features/tournaments/teams';
import type {Context} from '../platform/context';
import {createOrEdit} from '../platform/createOrEdit';
import {idsOf} from '../platform/database/ids';
import type {Transaction} from '../platform/database/database';
import type {Platform} from '../platform/platform';
import type {Viewer} from '../platform/viewer';

/** When a retry becomes an edit, these clear the optional fields that it left out. */
const BLANKS = {photoId: null, recruiting: false, region: null, about: null};

export async function deleteTeams(
  tx: Transaction,
  teams: LockedTeam[],
): Promise<void> {
  await notifyOrganisersOfLeavers(tx, idsOf(teams));
  await withdrawDeletedTeams(tx, idsOf(teams));
  await cancelMembersOnlyEvents(tx, idsOf(teams));
  await closeTeams(tx, teams);
}

const endMembership = (
  {db}: Context,
  callerId: string,
  {id, userId}: TeamAndUser,
): Promise<void> =>
  db.transaction(async tx => {
    const team = await lockTeam(tx, id);
    if (callerId === userId) {
      await leaveTeam(tx, team, userId);
    } else {
      await assertOwner(tx, callerId, id);
      await removeMember(tx, team, userId);
    }
    const freed = await freeMembersOnlyPlaces(tx, id, userId);
    if (callerId === userId) {
      const {nickname} = await selectMemberStatus(tx, id, userId);
      await notifyHostsOfLeaver(tx, freed, {id: userId, nickname});
    }
  });

const updateTeam = (
  context: Context,
  viewer: Viewer,
  {id, ...changes}: Partial<TeamFields> & {id: string},
): Promise<TeamDetail> =>
  asOwner(context, viewer.id, id, async (tx, team) => {
    await editTeam(tx, team, changes);
    await saveRecruiting(context, tx, team, changes);
    if (changes.name && changes.name !== team.name) {
      await renameInUndrawn(tx, {id, name: changes.name});
    }
    if (changes.photoId !== undefined && changes.photoId !== team.photoId) {
      await teamPhotoChanged.publish(tx, {id});
    }
    return selectTeam(tx, viewer, id);
  });

export function mountTeamWorkflows({context, api}: Platform): void {
  api.serve(teamRoutes.create, async ({viewer, input}) => {
    const teamId = await createOrEdit(context, {
      kind: 'team',
      userId: viewer.id,
      form: input,
      async create(tx, id) {
        await createTeam(tx, id, viewer.id, input);
        await saveRecruiting(context, tx, {id, ownerId: viewer.id}, input);
      },
      edit: (guarded, id) =>
        updateTeam(guarded, viewer, {...BLANKS, ...input, id}),
    });
    return selectTeam(context.db, viewer, teamId);
  });
  api.serve(teamRoutes.update, ({viewer, input}) =>
    updateTeam(context, viewer, input),
  );
  api.serve(teamRoutes.removeMember, ({viewer, input}) =>
    endMembership(context, viewer.id, input),
  );
  api.serve(teamRoutes.transfer, ({viewer, input}) =>
    asOwner(context, viewer.id, input.id, async (tx, team) => {
      await transferTeam(tx, team, input.userId);
      await handOverMembersOnlyEvents(tx, team.id);
    }),
  );
  api.serve(teamRoutes.delete, ({viewer, input}) =>
    asOwner(context, viewer.id, input.id, (tx, team) =>
      deleteTeams(tx, [team]),
    ),
  );
}
