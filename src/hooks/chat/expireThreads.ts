import type {QueryFilters} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import type {Thread} from '../../utils/thread';
import {chatKeys} from './chatCache';

/** Makes these threads load afresh, since a catch-up renews no older names or photos. */
export function expireThreads(predicate?: QueryFilters['predicate']): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey: chatKeys.threads, predicate});
  for (const {queryKey, state} of queries) {
    queryClient.setQueryData<Thread>(
      queryKey,
      thread => thread && {...thread, loadedAt: 0},
      // Keep the old time, so that an unopened chat still ages out of the saved cache.
      {updatedAt: state.dataUpdatedAt},
    );
  }
}
