import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';

/** Takes what has been read off an unread count, since the server may hear of it late. */
export const lowerCount = (queryKey: QueryKey, read: number): unknown =>
  queryClient.setQueryData<{count: number}>(
    queryKey,
    unread => unread && {count: Math.max(unread.count - read, 0)},
  );
