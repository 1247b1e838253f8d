import {teamRoutes} from '@hitoase/contract/teams';
import {createApi} from './http';

export const teamsApi = createApi(teamRoutes);
