import {useSyncExternalStore} from 'react';
import {getSocket} from '../../services/socket';

function watchSocket(onChange: () => void): () => void {
  const socket = getSocket().on('connect', onChange).on('disconnect', onChange);
  return () => void socket.off('connect', onChange).off('disconnect', onChange);
}

export const useConnected = (): boolean =>
  useSyncExternalStore(watchSocket, () => getSocket().connected);
