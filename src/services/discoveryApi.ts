import {discoveryRoutes} from '@hitoase/contract/discovery';
import {createApi} from './http';

export const discoveryApi = createApi(discoveryRoutes);
