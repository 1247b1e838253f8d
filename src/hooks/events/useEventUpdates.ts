import {refetchSoon} from '../live/refetchSoon';
import {useServerEvent} from '../live/useServerEvent';
import {eventKeys, patchCounts, refetchEvents} from './eventCache';

export function useEventUpdates(): void {
  useServerEvent('event:counts', counts => {
    patchCounts(counts);
    // The payload names nobody, so the entrants come over REST.
    refetchSoon(eventKeys.detail(counts.eventId));
  });
  useServerEvent('event:changed', () => refetchSoon(eventKeys.all));
  useServerEvent('notification:new', ({eventId}) => eventId && refetchEvents());
}
