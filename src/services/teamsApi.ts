import {recruitingRoutes} from '@hitoase/contract/recruiting';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {createApi} from './http';

export const teamsApi = createApi(teamRoutes);
export const invitesApi = createApi(inviteRoutes);
export const recruitingApi = createApi(recruitingRoutes);
