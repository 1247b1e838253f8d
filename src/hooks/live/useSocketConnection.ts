import {useEffect} from 'react';
import {queryClient} from '../../services/queryClient';
import {getSocket} from '../../services/socket';
import {isIdle, useConnection, useOnline} from '../../store/connection';
import {expireThreads} from '../chat/expireThreads';
import {refreshVisible} from '../safety/refreshVisible';
import {useServerEvent} from './useServerEvent';

const RESYNC_SPREAD_MS = 2000;
const VISIBILITY_SPREAD_MS = 500;

const catchUp = (): void => void queryClient.invalidateQueries();

/** Keeps the socket connected while online and in use, and refetches what it missed. */
export function useSocketConnection(): void {
  const online = useOnline();
  const idle = useConnection(isIdle);

  useServerEvent('connect', catchUp);
  // Everyone hears a resync at once, so they don't all refetch at once.
  useServerEvent('resync', () =>
    setTimeout(catchUp, Math.random() * RESYNC_SPREAD_MS),
  );
  useServerEvent('visibility:changed', change =>
    setTimeout(
      () => void refreshVisible(change),
      Math.random() * VISIBILITY_SPREAD_MS,
    ),
  );

  useEffect(() => {
    if (idle) {
      // While disconnected, the app wouldn't hear of a name or a photo that gets hidden.
      expireThreads();
    } else if (online) {
      const socket = getSocket().connect();
      return () => void socket.disconnect();
    }
  }, [online, idle]);
}
