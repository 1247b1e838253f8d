import type {EventDetail} from '@hitoase/contract/events';
import {eventsApi} from '../../services/eventsApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';
import {useCreation} from '../useCreation';
import {useRepeatable} from '../useRepeatable';
import {eventKeys, refetchEvents} from './eventCache';

function cacheEvent(event: EventDetail): void {
  queryClient.setQueryData(eventKeys.detail(event.id), event);
  refetchEvents();
}

export const useCreateEvent = (): ActionOf<typeof eventsApi.create> =>
  useCreation(eventsApi.create, cacheEvent);

export const useEditEvent = (): ActionOf<typeof eventsApi.edit> =>
  useAction(eventsApi.edit, cacheEvent);

/** `event-closed` can also mean that the event finished, so check that it was cancelled. */
async function readCancelled({id}: {id: string}): Promise<EventDetail> {
  const event = await eventsApi.read({id});
  if (event.status !== 'cancelled') {
    throw new Error('The event was not cancelled');
  }
  return event;
}

export const useCancelEvent = (): ActionOf<typeof eventsApi.cancel> =>
  useAction(
    useRepeatable(eventsApi.cancel, 'event-closed', readCancelled),
    cacheEvent,
  );

export const useRemoveEntrant = (): ActionOf<typeof eventsApi.removeEntrant> =>
  useAction(eventsApi.removeEntrant, () => refetchEvents());
