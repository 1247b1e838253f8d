import type {Area} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import {useFilters} from '../../store/filters';
import {contains} from '../../utils/pins';
import {eventKeys} from '../events/eventCache';
import {cachedItems, type PagedQuery} from '../usePagedQuery';
import {useEventList} from './useEventList';

/** Offline, a pin that was never opened shows those that Home has saved. */
export function usePinEvents(area: Area): PagedQuery<EventSummary> {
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
