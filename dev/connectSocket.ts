import {io, type Socket} from 'socket.io-client';
import type {Actor} from './apiClient';

/** A signed-in socket that never reconnects by itself. */
export function connectSocket(url: string, {tokens}: Actor): Promise<Socket> {
  const socket = io(url, {
    auth: {token: tokens.accessToken},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) =>
    socket.on('connect', () => resolve(socket)).on('connect_error', reject),
  );
}
