import type {VisibilityChange} from '@hitoase/contract/blocks';
import type {Query} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import type {Thread} from '../../utils/thread';

/** Refetches what is on screen, and forgets saved copies that may be affected. */
export function refreshVisible({
  subjectId = '',
}: VisibilityChange = {}): Promise<void> {
  const affected = ({state}: Query): boolean =>
    JSON.stringify(state.data ?? null).includes(subjectId);
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0 && affected(query),
  });
  // A catch-up brings no earlier message back, so these start over.
  queryClient.setQueriesData<Thread>(
    {queryKey: ['threads'], predicate: affected},
    thread => thread && {...thread, loadedAt: 0},
  );
  return queryClient.invalidateQueries();
}
