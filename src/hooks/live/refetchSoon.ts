import {hashKey, type QueryKey} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';

const BURST_MS = 300;
const due = new Set<string>();

/** A rush of joins or messages costs a few requests, not one for each. */
export function refetchSoon(queryKey: QueryKey): void {
  const hash = hashKey(queryKey);
  if (!due.has(hash)) {
    due.add(hash);
    setTimeout(() => {
      due.delete(hash);
      void queryClient.invalidateQueries({queryKey});
    }, BURST_MS);
  }
}
