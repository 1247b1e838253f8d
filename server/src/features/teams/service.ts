import type {Input} from '@hitoase/contract/route';
import type {Team, teamRoutes} from '@hitoase/contract/teams';
import type {Context} from '../../platform/context';
import type {Viewer} from '../../platform/viewer';
import {insertMembership, insertTeam, selectTeam} from './queries';

export const createTeam = (
  {db}: Context,
  viewer: Viewer,
  team: Input<typeof teamRoutes.create>,
): Promise<Team> =>
  db.transaction(async tx => {
    const {id} = await insertTeam(tx, viewer.id, team);
    await insertMembership(tx, id, viewer.id);
    return selectTeam(tx, viewer, id);
  });
