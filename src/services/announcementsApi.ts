import {announcementRoutes} from '@hitoase/contract/announcements';
import {createApi} from './http';

export const announcementsApi = createApi(announcementRoutes);
