import type {Page} from '@hitoase/contract/route';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const allItems = <Item>({pages}: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({items}) => items);

export const usePagedQuery = <Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({nextCursor}) => nextCursor,
    select: allItems,
  });
