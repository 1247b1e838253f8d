import type {Entry} from '@hitoase/contract/events';
import {eventsApi} from '../../services/eventsApi';
import {useAction, type ActionOf} from '../useAction';
import {patchEvent, refetchEvents} from './eventCache';

function cacheEntry(entry: Entry): void {
  patchEvent(entry.eventId, {
    myEntry: entry.status === 'cancelled' ? null : entry,
  });
  refetchEvents();
}

export const useJoinEvent = (): ActionOf<typeof eventsApi.join> =>
  useAction(eventsApi.join, cacheEntry);

export const useCancelEntry = (): ActionOf<typeof eventsApi.cancelEntry> =>
  useAction(eventsApi.cancelEntry, cacheEntry);
