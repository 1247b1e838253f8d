import {favouriteRoutes} from '@hitoase/contract/favourites';
import {createApi} from './http';

export const favouritesApi = createApi(favouriteRoutes);
