import type {ServerEvents} from '@hitoase/contract/socket';
import {useEffect, useEffectEvent} from 'react';
import {getSocket} from '../../services/socket';

interface SocketEvents extends ServerEvents {
  connect: () => void;
}

export function useServerEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: Parameters<SocketEvents[Name]>[0]) => unknown,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener: typeof handler = payload => onEvent(payload);
    const socket = getSocket().on<string>(name, listener);
    return () => void socket.off<string>(name, listener);
  }, [name]);
}
