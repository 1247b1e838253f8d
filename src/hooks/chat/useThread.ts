import {
  CATCH_UP_REACH,
  MESSAGES_PER_PAGE_MAX,
  type MessagePage,
} from '@hitoase/contract/chat';
import {
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {chatApi} from '../../services/chatApi';
import {
  lacksMessages,
  startOf,
  withCatchUp,
  withLiveMessage,
  withReadSeq,
  type Thread,
} from '../../utils/thread';
import {chatKeys, heldThread, patchThread} from './chatCache';

/** A thread is reloaded before its image URLs, which last at least 45 minutes, expire. */
const FRESH_MS = 30 * 60 * 1000;

const scrolledBackIds = new Set<string>();

/** While the reader is scrolled back, loading afresh keeps the older pages too. */
export function useKeepOlderPages(id: string, scrolledBack: boolean): void {
  useEffect(() => {
    if (scrolledBack) {
      scrolledBackIds.add(id);
      return () => void scrolledBackIds.delete(id);
    }
  }, [id, scrolledBack]);
}

/** The seq that a fresh copy must reach: the last one read, or the reader's place. */
function firstSeqToLoad(id: string, {readSeq, lastSeq}: MessagePage): number {
  const held = heldThread(id);
  const lastRead = Math.max(readSeq, lastSeq - CATCH_UP_REACH, 1);
  return held && scrolledBackIds.has(id)
    ? Math.min(startOf(held), lastRead)
    : lastRead;
}

async function loadAfresh(id: string): Promise<Thread> {
  const newest = await chatApi.messages({id});
  let {items: messages, nextCursor: cursor} = newest;
  while (cursor && Number(cursor) > firstSeqToLoad(id, newest)) {
    const lacking = Number(cursor) - firstSeqToLoad(id, newest);
    const limit = Math.min(lacking, MESSAGES_PER_PAGE_MAX);
    const older = await chatApi.messages({id, cursor, limit});
    messages = [...older.items, ...messages];
    cursor = older.nextCursor;
  }
  const held = heldThread(id);
  const arrivedMeanwhile = (held?.messages ?? []).filter(
    ({seq}) => seq && seq > newest.lastSeq,
  );
  const thread = arrivedMeanwhile.reduce(withLiveMessage, {
    messages,
    olderCursor: cursor,
    syncedSeq: newest.lastSeq,
    readSeq: newest.readSeq,
    loadedAt: Date.now(),
  });
  return withReadSeq(thread, held?.readSeq);
}

const canCatchUp = (thread: Thread): boolean =>
  Date.now() - thread.loadedAt < FRESH_MS &&
  thread.syncedSeq - startOf(thread) <= CATCH_UP_REACH;

/** Merged into one page, since a list that grows twice in a row stops following its end. */
async function fetchMissed(id: string, after: number): Promise<MessagePage> {
  let missed = await chatApi.messages({id, after});
  while (missed.nextCursor) {
    const next = await chatApi.messages({
      id,
      after,
      cursor: missed.nextCursor,
      limit: MESSAGES_PER_PAGE_MAX,
    });
    missed = {...next, items: [...missed.items, ...next.items]};
  }
  return missed;
}

/** Fetches only the missed messages if that is enough, and otherwise reloads the thread. */
async function synchronise(id: string, signal: AbortSignal): Promise<Thread> {
  const asked = heldThread(id);
  if (!asked || !canCatchUp(asked)) {
    return loadAfresh(id);
  }
  const missed = await fetchMissed(id, asked.syncedSeq);
  if (signal.aborted) {
    // A later catch-up has taken over, and this one may undo its work.
    return asked;
  }
  if (lacksMessages(asked, missed.removedSeqs)) {
    return loadAfresh(id);
  }
  return patchThread(id, held => withCatchUp(held, asked, missed)) ?? asked;
}

export const threadQuery = (id: string): FetchQueryOptions<Thread> => ({
  queryKey: chatKeys.thread(id),
  queryFn: ({signal}) => synchronise(id, signal),
});

export const useThread = (id: string): UseQueryResult<Thread> =>
  useQuery(threadQuery(id));
