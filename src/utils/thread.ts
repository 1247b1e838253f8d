import type {Message, MessagePage} from '@hitoase/contract/chat';

/** The part of a conversation that the app holds. */
export interface Thread {
  /** In order, with own images that are still being checked at the end. */
  messages: Message[];
  olderCursor: string | null;
  /** Nothing up to this seq was missed, so a catch-up starts here. */
  syncedSeq: number;
  /** The user has read up to this seq, here or on another device. */
  readSeq?: number;
  loadedAt: number;
}

/** The lowest seq that the loaded pages cover. */
export const startOf = ({olderCursor}: Thread): number =>
  Number(olderCursor ?? 1);

export const includesMessage = (
  messages: Message[],
  {clientId}: Pick<Message, 'clientId'>,
): boolean => messages.some(message => message.clientId === clientId);

export const withReadSeq = (thread: Thread, seq = 0): Thread => ({
  ...thread,
  readSeq: Math.max(thread.readSeq ?? 0, seq),
});

const placeOf = ({seq}: Message): number => seq ?? Number.MAX_SAFE_INTEGER;

/** A message that has its seq is kept, since a late acknowledgement may lack it. */
export function mergeMessages(held: Message[], more: Message[]): Message[] {
  const byId = new Map<string, Message>();
  for (const message of [...held, ...more]) {
    if (!byId.get(message.id)?.seq) {
      byId.set(message.id, message);
    }
  }
  return [...byId.values()].sort((a, b) => placeOf(a) - placeOf(b));
}

export const withLiveMessage = (thread: Thread, message: Message): Thread => ({
  ...thread,
  messages: mergeMessages(thread.messages, [message]),
  syncedSeq:
    message.seq === thread.syncedSeq + 1 ? message.seq : thread.syncedSeq,
});

/** `asked` is the thread as it stood when the page was requested. */
export function withCatchUp(
  thread: Thread,
  asked: Thread,
  {items, removedIds, readSeq, lastSeq: syncedSeq}: MessagePage,
): Thread {
  // Drop the messages that the page covers. It includes those that still exist.
  const isOutdated = ({id, seq}: Message): boolean =>
    seq
      ? removedIds.includes(id) || (seq > asked.syncedSeq && seq <= syncedSeq)
      : asked.messages.some(message => message.id === id);
  const kept = thread.messages.filter(message => !isOutdated(message));
  const messages = mergeMessages(kept, items);
  return withReadSeq({...thread, syncedSeq, messages}, readSeq);
}

/** Whether a message that was hidden when the thread was loaded has come back. */
export function lacksMessages(thread: Thread, removedSeqs: number[]): boolean {
  const start = startOf(thread);
  const known = new Set([
    ...thread.messages.map(({seq}) => seq),
    ...removedSeqs,
  ]);
  const length = thread.syncedSeq - start + 1;
  return Array.from({length}, (_, index) => start + index).some(
    seq => !known.has(seq),
  );
}
