import {hashKey, type QueryKey} from '@tanstack/react-query';
import {useServerEvent} from '../live/useServerEvent';
import {eventKeys, patchCounts, refetchEvents} from './eventCache';

const BURST_MS = 300;
const due = new Set<string>();

/** A rush of joins costs a viewer a few requests, not one for each. */
function refetchSoon(queryKey: QueryKey): void {
  const hash = hashKey(queryKey);
  if (!due.has(hash)) {
    due.add(hash);
    setTimeout(() => {
      due.delete(hash);
      refetchEvents(queryKey);
    }, BURST_MS);
  }
}

export function useEventUpdates(): void {
  useServerEvent('event:counts', counts => {
    patchCounts(counts);
    // The payload names nobody, so the entrants come over REST.
    refetchSoon(eventKeys.detail(counts.eventId));
  });
  useServerEvent('event:changed', () => refetchSoon(eventKeys.all));
  useServerEvent('notification:new', ({eventId}) => eventId && refetchEvents());
}
