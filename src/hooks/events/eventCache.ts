import type {
  EventCounts,
  EventDetail,
  EventSummary,
} from '@hitoase/contract/events';
import type {Page} from '@hitoase/contract/route';
import type {InfiniteData, QueryKey} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';

export const eventKeys = {
  all: ['events'],
  /** Every paged list of `EventSummary` goes under this key. */
  lists: ['events', 'list'],
  detail: (id: string): QueryKey => ['events', 'detail', id],
};

export const refetchEvents = (queryKey: QueryKey = eventKeys.all): void =>
  void queryClient.invalidateQueries({queryKey});

/** Changes one event wherever it is cached. */
export function patchEvent(id: string, changes: Partial<EventSummary>): void {
  queryClient.setQueryData<EventDetail>(
    eventKeys.detail(id),
    event => event && {...event, ...changes},
  );
  queryClient.setQueriesData<InfiniteData<Page<EventSummary>>>(
    {queryKey: eventKeys.lists},
    list =>
      // Other lists stay untouched, or they would never age out of the cache.
      list?.pages.some(({items}) => items.some(event => event.id === id))
        ? {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              items: page.items.map(event =>
                event.id === id ? {...event, ...changes} : event,
              ),
            })),
          }
        : undefined,
  );
}

export const patchCounts = ({eventId, ...counts}: EventCounts): void =>
  patchEvent(eventId, counts);
