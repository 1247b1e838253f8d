import {useEffect} from 'react';
import {queryClient} from '../../services/queryClient';
import {getSocket} from '../../services/socket';
import {isIdle, useConnection, useOnline} from '../../store/connection';
import {expireThreads} from '../chat/expireThreads';
import {refreshVisible} from '../safety/refreshVisible';
import {openTournaments} from '../tournaments/tournamentCache';
import {useServerEvent} from './useServerEvent';

const RESYNC_SPREAD_MS = 2000;
const VISIBILITY_SPREAD_MS = 500;
const TOURNAMENT_SPREAD_MS = 30_000;

const catchUp = (): void => void queryClient.invalidateQueries();

/**
 * An open tournament learns of missed scores from its room. Its refetch can wait,
 * so that thousands of viewers don't all load it right after a server's restart.
 */
function catchUpOnConnect(): void {
  const later = queryClient.getQueryCache().findAll(openTournaments);
  void queryClient.invalidateQueries({predicate: one => !later.includes(one)});
  for (const {queryKey} of later) {
    setTimeout(
      () => void queryClient.invalidateQueries({queryKey}),
      Math.random() * TOURNAMENT_SPREAD_MS,
    );
  }
}

/** Keeps the socket connected while online and in use, and refetches what it missed. */
export function useSocketConnection(): void {
  const online = useOnline();
  const idle = useConnection(isIdle);

  useServerEvent('connect', catchUpOnConnect);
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
