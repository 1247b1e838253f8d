import {badgeRoutes} from '@hitoase/contract/badges';
import {createApi} from './http';

export const badgesApi = createApi(badgeRoutes);
