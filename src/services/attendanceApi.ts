import {attendanceRoutes} from '@hitoase/contract/attendance';
import {createApi} from './http';

export const attendanceApi = createApi(attendanceRoutes);
