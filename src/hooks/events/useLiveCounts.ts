import {useEffect} from 'react';
import {watchRoom} from '../../services/rooms';
import {patchCounts, refetchEvents} from './eventCache';

/** A card that only flies past during a scroll joins no room. */
const JOIN_DELAY_MS = 300;

/** Keeps an event's cached counts live while its card is in view. */
export function useLiveCounts(id: string): void {
  useEffect(() => {
    let leave: (() => void) | undefined;
    const timer = setTimeout(() => {
      leave = watchRoom(
        {type: 'event', id},
        {
          onJoined: ({counts}) => counts && patchCounts(counts),
          onClosed: refetchEvents,
        },
      );
    }, JOIN_DELAY_MS);
    return () => {
      clearTimeout(timer);
      leave?.();
    };
  }, [id]);
}
