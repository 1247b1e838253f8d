import type {Page} from '@hitoase/contract/route';
import {
  useInfiniteQuery,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {queryClient} from '../services/queryClient';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface CacheOptions {
  placeholderData?: typeof keepPreviousData;
  gcTime?: number;
  meta?: QueryMeta;
}

const allItems = <Item>({pages}: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({items}) => items);

/** What the cache holds of a paged list. */
export function cachedItems<Item>(queryKey: QueryKey): Item[] {
  const list = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
  return list ? allItems(list) : [];
}

export const patchItems = <Item>(
  queryKey: QueryKey,
  change: (item: Item) => Item,
): unknown =>
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(change),
        })),
      },
  );

export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: CacheOptions,
): PagedQuery<Item> =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}: {pageParam: string | undefined}) =>
      fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    select: allItems,
    ...options,
  });
