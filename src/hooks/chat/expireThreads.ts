import type {QueryFilters} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import type {Thread} from '../../utils/thread';
import {chatKeys} from './chatCache';

/** A catch-up renews no name or photo in earlier messages, so these start over. */
export function expireThreads(predicate?: QueryFilters['predicate']): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({queryKey: chatKeys.threads, predicate});
  for (const {queryKey, state} of queries) {
    queryClient.setQueryData<Thread>(
      queryKey,
      thread => thread && {...thread, loadedAt: 0},
      // Or an unopened chat would never grow old enough to leave the phone.
      {updatedAt: state.dataUpdatedAt},
    );
  }
}
