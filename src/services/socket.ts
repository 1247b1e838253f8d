import type {ErrorBody} from '@hitoase/contract/errors';
import type {Command, Output, RawInput} from '@hitoase/contract/route';
import type {Socket} from 'socket.io-client';
import {translator} from '../../translations/translator';
import {getDevice} from '../device/device';
import {isIdle, useConnection} from '../store/connection';
import type {Session} from '../store/session';
import {ApiError} from './apiError';
import {needsRenewal, renewSession, TIMEOUT_MS} from './http';
import {currentSession} from './session';

const RETRY_MS = 3000;

let socket: Socket;

export const getSocket = (): Socket => socket;

/** Makes the app's one socket, which connects once someone is signed in. */
export function prepareSocket(): void {
  let offered: Session | null = null;
  socket = getDevice().openSocket(getDevice().serverUrl, {
    autoConnect: false,
    transports: ['websocket'],
    ackTimeout: TIMEOUT_MS,
    auth(offer) {
      offered = currentSession();
      offer({token: offered?.accessToken, language: translator.language});
    },
  });

  // Socket.IO retries by itself, except when the server turned it away.
  function reconnect(): void {
    if (currentSession() && !isIdle(useConnection.getState())) {
      socket.connect();
    }
  }
  const reconnectLater = (): void => void setTimeout(reconnect, RETRY_MS);
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      reconnect();
    }
  });
  socket.on('connect_error', ({data}: Error & {data?: ErrorBody}) => {
    if (needsRenewal(new ApiError(data))) {
      renewSession(offered).then(reconnect, reconnectLater);
    } else if (!socket.active) {
      reconnectLater();
    }
  });
}

/** The answer's type rests on the contract, which the server is compiled against. */
export async function sendCommand<C extends Command>(
  command: C,
  input: RawInput<C>,
): Promise<Output<C>> {
  const answer = (await socket.emitWithAck(command.name, input).catch(() => {
    throw new ApiError();
  })) as Partial<ErrorBody>;
  if (answer.error) {
    throw new ApiError(answer);
  }
  return answer as Output<C>;
}
