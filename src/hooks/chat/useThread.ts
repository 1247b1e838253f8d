import {CATCH_UP_REACH, type MessagePage} from '@hitoase/contract/chat';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {chatApi} from '../../services/chatApi';
import {withCatchUp, withLiveMessage, type Thread} from '../../utils/thread';
import {chatKeys, heldThread, patchThread} from './chatCache';

/** Image URLs last at least 45 minutes. */
const FRESH_MS = 30 * 60 * 1000;

async function loadNewest(id: string): Promise<Thread> {
  const {items, nextCursor, lastSeq} = await chatApi.messages({id});
  const arrivedMeanwhile = (heldThread(id)?.messages ?? []).filter(
    ({seq}) => seq && seq > lastSeq,
  );
  return arrivedMeanwhile.reduce(withLiveMessage, {
    messages: items,
    olderCursor: nextCursor,
    syncedSeq: lastSeq,
    loadedAt: Date.now(),
  });
}

const canCatchUp = ({messages, syncedSeq, loadedAt}: Thread): boolean =>
  Date.now() - loadedAt < FRESH_MS &&
  syncedSeq - (messages[0]?.seq ?? syncedSeq) <= CATCH_UP_REACH;

/** As one page: a list that grows twice in a row stops following its end. */
async function fetchMissed(id: string, after: number): Promise<MessagePage> {
  let missed = await chatApi.messages({id, after});
  while (missed.nextCursor) {
    const next = await chatApi.messages({id, after, cursor: missed.nextCursor});
    missed = {...next, items: [...missed.items, ...next.items]};
  }
  return missed;
}

/** Fetches just what was missed, unless what is held is too old to mend. */
async function synchronise(id: string, signal: AbortSignal): Promise<Thread> {
  const asked = heldThread(id);
  if (!asked || !canCatchUp(asked)) {
    return loadNewest(id);
  }
  const missed = await fetchMissed(id, asked.syncedSeq);
  if (signal.aborted) {
    // A later catch-up has taken over, and this one may undo its work.
    return asked;
  }
  return patchThread(id, held => withCatchUp(held, asked, missed)) ?? asked;
}

export const useThread = (id: string): UseQueryResult<Thread> =>
  useQuery({
    queryKey: chatKeys.thread(id),
    queryFn: ({signal}) => synchronise(id, signal),
  });
