import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {createApi} from './http';

export const scorekeepersApi = createApi(scorekeeperRoutes);
export const tournamentsApi = createApi(tournamentRoutes);
