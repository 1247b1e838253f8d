import {useServerEvent} from '../live/useServerEvent';
import {eventKeys, patchCounts, refetchEvents} from './eventCache';

export function useEventUpdates(): void {
  useServerEvent('event:counts', counts => {
    patchCounts(counts);
    // The payload names nobody, so the entrants come over REST.
    refetchEvents(eventKeys.detail(counts.eventId));
  });
  useServerEvent('notification:new', ({eventId}) => eventId && refetchEvents());
}
