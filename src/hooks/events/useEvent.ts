import type {EventDetail} from '@hitoase/contract/events';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {eventsApi} from '../../services/eventsApi';
import {useRoom} from '../live/useRoom';
import {eventKeys, refetchEvents} from './eventCache';

/** One event, kept live. */
export function useEvent(id: string): UseQueryResult<EventDetail> {
  const queryKey = eventKeys.detail(id);
  useRoom(
    {type: 'event', id},
    {onJoined: () => refetchEvents(queryKey), onClosed: refetchEvents},
  );
  return useQuery({queryKey, queryFn: () => eventsApi.read({id})});
}
