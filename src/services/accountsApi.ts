import {accountRoutes} from '@hitoase/contract/accounts';
import {createApi} from './http';

export const accountsApi = createApi(accountRoutes);
