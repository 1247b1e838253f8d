import type {VisibilityChange} from '@hitoase/contract/blocks';
import {matchQuery, type Query} from '@tanstack/react-query';
import {holding, queryClient} from '../../services/queryClient';
import type {Thread} from '../../utils/thread';
import {chatKeys} from '../chat/chatCache';
import {tournamentKeys} from '../tournaments/tournamentCache';

/** These show events without their ids or their hosts'. */
const isOverview = (query: Query): boolean =>
  query.meta?.overview === true ||
  matchQuery({queryKey: tournamentKeys.lists}, query);

/** Refetches what is on screen, and forgets saved copies that may be affected. */
export function refreshVisible({
  subjectId = '',
  otherwise,
}: VisibilityChange = {}): Promise<void> {
  const affected = holding(subjectId);
  if (otherwise && !queryClient.getQueryCache().getAll().some(affected)) {
    return queryClient.invalidateQueries({
      // An answer that is on its way may still hold the subject.
      predicate: query =>
        query.state.fetchStatus === 'fetching' ||
        (otherwise === 'overviews' && isOverview(query)),
    });
  }
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0 && affected(query),
  });
  // A catch-up brings no earlier message back, so these start over.
  queryClient.setQueriesData<Thread>(
    {queryKey: chatKeys.threads, predicate: affected},
    thread => thread && {...thread, loadedAt: 0},
  );
  return queryClient.invalidateQueries();
}
