import {Router} from 'express';
import type {Namespace, Server} from 'socket.io';
import type {Push, PushSender} from '../../server/src/platform/pushSender';

export interface LocalPushSender extends PushSender {
  sentTo(userId: string): Array<Push['notice']>;
  router: Router;
  /** Delivers to the dev entries' gateways, over a namespace of their own. */
  deliverThrough(io: Server): void;
}

export function createLocalPushSender(): LocalPushSender {
  const pushes: Push[] = [];
  let gateways: Namespace | undefined;

  const sentTo = (userId: unknown): Array<Push['notice']> =>
    pushes.filter(push => push.userId === userId).map(({notice}) => notice);

  return {
    sentTo,
    send(push) {
      pushes.push(push);
      gateways?.to(push.token).emit('push', push.notice);
      return Promise.resolve();
    },
    deliverThrough(io) {
      gateways = io.of('/dev/push', socket => {
        void socket.join(String(socket.handshake.auth.token));
      });
    },
    router: Router().get('/pushes', ({query}, response) => {
      response.json(sentTo(query.userId));
    }),
  };
}
