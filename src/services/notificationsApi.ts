import {notificationRoutes} from '@hitoase/contract/notifications';
import {createApi} from './http';

export const notificationsApi = createApi(notificationRoutes);
