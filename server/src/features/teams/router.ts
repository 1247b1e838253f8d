import {teamRoutes} from '@hitoase/contract/teams';
import {onlyPage} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {selectTeams} from './queries';
import {createTeam} from './service';

export function mountTeams({context, api}: Platform): void {
  api.serve(teamRoutes.create, ({viewer, input}) =>
    createTeam(context, viewer, input),
  );
  api.serve(teamRoutes.mine, async ({viewer}) =>
    onlyPage(await selectTeams(context.db, viewer)),
  );
}
