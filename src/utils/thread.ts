import type {Message, MessagePage} from '@hitoase/contract/chat';

/** The part of a conversation that the app holds. */
export interface Thread {
  /** In order, with own images that are still being checked at the end. */
  messages: Message[];
  olderCursor: string | null;
  /** Nothing up to this seq was missed, so a catch-up starts here. */
  syncedSeq: number;
  loadedAt: number;
}

const placeOf = ({seq}: Message): number => seq ?? Number.MAX_SAFE_INTEGER;

/** A late acknowledgement never takes a message's seq away again. */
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
  {items, removedIds, lastSeq: syncedSeq}: MessagePage,
): Thread {
  // The page brings back those of its stretch, and those waiting, that remain.
  const isOutdated = ({id, seq}: Message): boolean =>
    seq
      ? removedIds.includes(id) || (seq > asked.syncedSeq && seq <= syncedSeq)
      : asked.messages.some(message => message.id === id);
  const kept = thread.messages.filter(message => !isOutdated(message));
  return {...thread, syncedSeq, messages: mergeMessages(kept, items)};
}
