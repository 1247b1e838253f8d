import {teamRoutes} from '@hitoase/contract/teams';
import {asOwner} from '../features/teams/members';
import {selectTeam} from '../features/teams/queries';
import {closeTeam, editTeam} from '../features/teams/service';
import type {Platform} from '../platform/platform';

export function mountTeamWorkflows({context, api}: Platform): void {
  api.serve(teamRoutes.update, ({viewer, input: {id, ...changes}}) =>
    asOwner(context, viewer.id, id, async (tx, team) => {
      await editTeam(tx, team, changes);
      return selectTeam(tx, viewer, id);
    }),
  );
  api.serve(teamRoutes.delete, ({viewer, input}) =>
    asOwner(context, viewer.id, input.id, closeTeam),
  );
}
