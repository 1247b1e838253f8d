import type {Area, MapSpot} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import {useEffect} from 'react';
import {useFilters} from '../../store/filters';
import {contains} from '../../utils/pins';
import {eventKeys} from '../events/eventCache';
import {cachedItems, type PagedQuery} from '../usePagedQuery';
import {useRefetchOnReturn} from '../useRefetchOnReturn';
import {useEventList} from './useEventList';
import {refetchSpots} from './useMapSpots';

/** Offline, a pin that was never opened falls back on the events that Home has saved. */
function useEventsIn(area: Area): PagedQuery<EventSummary> {
  const filters = useFilters();
  const query = useEventList({...filters, area});
  if (query.data || !query.isPaused) {
    return query;
  }
  const data = cachedItems<EventSummary>([...eventKeys.lists, filters]).filter(
    event => contains(area, event),
  );
  return data.length > 0 ? Object.assign({}, query, {data}) : query;
}

/** A pin's events, and a count that agrees with them. */
export function usePinEvents({area, count}: MapSpot): {
  events: PagedQuery<EventSummary>;
  count: number;
} {
  const events = useEventsIn(area);
  const {refetch} = events;
  const listed = events.hasNextPage ? undefined : events.data?.length;
  useRefetchOnReturn(refetch);
  useEffect(() => {
    // The pin and its list come from two requests. If they disagree, refetch both.
    if (listed !== undefined && listed !== count) {
      void refetch({cancelRefetch: false});
      refetchSpots();
    }
  }, [listed, count, refetch]);
  return {events, count: listed ?? count};
}
