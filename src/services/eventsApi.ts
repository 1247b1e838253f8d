import {eventRoutes} from '@hitoase/contract/events';
import {createApi} from './http';

export const eventsApi = createApi(eventRoutes);
