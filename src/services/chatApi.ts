import {chatRoutes} from '@hitoase/contract/chat';
import {createApi} from './http';

export const chatApi = createApi(chatRoutes);
