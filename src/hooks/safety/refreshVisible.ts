import type {VisibilityChange} from '@hitoase/contract/blocks';
import {containsId, queryClient} from '../../services/queryClient';
import {expireThreads} from '../chat/expireThreads';

/** Refetches what is on screen, and forgets saved copies that may be affected. */
export function refreshVisible({
  subjectId = '',
  otherwise,
}: VisibilityChange = {}): Promise<void> {
  const affected = containsId(subjectId);
  if (otherwise && !queryClient.getQueryCache().getAll().some(affected)) {
    return queryClient.invalidateQueries({
      // A request under way may return the subject, and an overview may count it.
      predicate: ({state, meta}) =>
        state.fetchStatus === 'fetching' ||
        (otherwise === 'overviews' && meta?.overview === true),
    });
  }
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0 && affected(query),
  });
  expireThreads(affected);
  return queryClient.invalidateQueries();
}
