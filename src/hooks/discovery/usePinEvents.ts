import type {Area} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import type {Page} from '@hitoase/contract/route';
import type {InfiniteData} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import {useFilters} from '../../store/filters';
import {contains} from '../../utils/pins';
import {eventKeys} from '../events/eventCache';
import type {PagedQuery} from '../usePagedQuery';
import {useEventList} from './useEventList';

/** Offline, a pin that was never opened shows those that Home has saved. */
export function usePinEvents(area: Area): PagedQuery<EventSummary> {
  const filters = useFilters();
  const query = useEventList({...filters, area});
  if (query.data || !query.isPaused) {
    return query;
  }
  const data = queryClient
    .getQueryData<InfiniteData<Page<EventSummary>>>([
      ...eventKeys.lists,
      filters,
    ])
    ?.pages.flatMap(({items}) => items.filter(event => contains(area, event)));
  return data?.length ? Object.assign({}, query, {data}) : query;
}
