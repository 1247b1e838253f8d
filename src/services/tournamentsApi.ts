import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {createApi} from './http';

export const tournamentsApi = createApi(tournamentRoutes);
