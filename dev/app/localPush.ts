import type {PushNotification} from '@hitoase/contract/notifications';
import {io} from 'socket.io-client';
import type {Push} from '../../src/device/notifications';

/** Receives what the dev server's local push sender delivers. */
export function createLocalPush(serverUrl: string, platform: string): Push {
  const socket = io(`${serverUrl}/dev/push`, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  const device = {
    platform,
    token: `local-${Math.random().toString(36).slice(2)}`,
  };
  return {
    identify: () => Promise.resolve(device),
    abandonToken: () => void socket.disconnect(),
    gateway: {
      registerToken(token) {
        socket.auth = {token};
        socket.connect();
        return Promise.resolve();
      },
      onReceive(handler: (notification: PushNotification) => void) {
        socket.on('push', handler);
        return () => void socket.off('push', handler).disconnect();
      },
    },
  };
}
