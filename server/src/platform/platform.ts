import type {Context} from './context';
import type {Api} from './http/api';
import type {Jobs} from './jobs';
import type {Rooms} from './realtime/rooms';
import type {Sockets} from './realtime/sockets';
import type {Topics} from './realtime/topics';

/** What a feature's router plugs its routes, live updates and jobs into. */
export interface Platform {
  context: Context;
  api: Api;
  sockets: Sockets;
  rooms: Rooms;
  topics: Topics;
  jobs: Jobs;
}
