import type {EventCounts, EventSummary} from '@hitoase/contract/events';
import type {Page} from '@hitoase/contract/route';
import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';

export const eventKeys = {
  all: ['events'],
  /** Every paged list of `EventSummary` goes under this key. */
  lists: ['events', 'list'],
  schedule: ['events', 'list', 'schedule'],
  announcements: ['events', 'announcements'],
  detail: (id: string): QueryKey => ['events', 'detail', id],
};

export const refetchEvents = (queryKey: QueryKey = eventKeys.all): void =>
  void queryClient.invalidateQueries({queryKey});

/**
 * Not `setQueriesData`, which would count as a refresh: it would take down a
 * failed one's retry prompt, and keep old lists from ageing out of the cache.
 */
function patchCached<Data>(
  filters: QueryFilters,
  patch: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const before = query.state.data as Data | undefined;
    const data = before && replaceEqualDeep(before, patch(before));
    if (data !== before) {
      query.setState({data});
    }
  }
}

/** Changes one event wherever it is cached. */
export function patchEvent(id: string, changes: Partial<EventSummary>): void {
  const patch = (event: EventSummary): EventSummary =>
    event.id === id ? {...event, ...changes} : event;
  patchCached({queryKey: eventKeys.detail(id), exact: true}, patch);
  patchCached<InfiniteData<Page<EventSummary>>>(
    {queryKey: eventKeys.lists},
    list => ({
      ...list,
      pages: list.pages.map(page => ({...page, items: page.items.map(patch)})),
    }),
  );
}

export const patchCounts = ({eventId, ...counts}: EventCounts): void =>
  patchEvent(eventId, counts);
