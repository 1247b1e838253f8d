import {venueRoutes} from '@hitoase/contract/venues';
import {createApi} from './http';

export const venuesApi = createApi(venueRoutes);
