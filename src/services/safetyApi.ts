import {blockRoutes} from '@hitoase/contract/blocks';
import {leavingRoutes} from '@hitoase/contract/leaving';
import {reportRoutes} from '@hitoase/contract/reports';
import {createApi} from './http';

export const blocksApi = createApi(blockRoutes);
export const leavingApi = createApi(leavingRoutes);
export const reportsApi = createApi(reportRoutes);
