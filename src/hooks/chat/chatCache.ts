import type {
  Conversation,
  ConversationDetail,
  Message,
} from '@hitoase/contract/chat';
import {notifyManager, type QueryKey} from '@tanstack/react-query';
import {queryClient} from '../../services/queryClient';
import {
  changeDraftPhotos,
  dropArrived,
  dropUnsent,
  keepDraft,
} from '../../store/outbox';
import {withLiveMessage, withReadSeq, type Thread} from '../../utils/thread';
import {lowerCount} from '../live/lowerCount';
import {refetchSoon} from '../live/refetchSoon';
import {cachedItems, patchItems} from '../usePagedQuery';

export const chatKeys = {
  inbox: ['inbox'],
  list: ['inbox', 'list'],
  unread: ['inbox', 'unread'],
  details: ['chats'],
  detail: (id: string): QueryKey => ['chats', id],
  threads: ['threads'],
  thread: (id: string): QueryKey => ['threads', id],
};

export const refetchInbox = (): void => refetchSoon(chatKeys.inbox);

export const patchMuted = (id: string, muted: boolean): unknown =>
  queryClient.setQueryData<ConversationDetail>(
    chatKeys.detail(id),
    chat => chat && {...chat, muted},
  );

export const heldThread = (id: string): Thread | undefined =>
  queryClient.getQueryData(chatKeys.thread(id));

export const patchThread = (
  id: string,
  change: (thread: Thread) => Thread,
): Thread | undefined =>
  queryClient.setQueryData<Thread>(
    chatKeys.thread(id),
    thread => thread && change(thread),
  );

export function patchRead(id: string, seq: number): void {
  patchThread(id, thread => withReadSeq(thread, seq));
  const listed = cachedItems<Conversation>(chatKeys.list).find(
    chat => chat.id === id,
  );
  if (!listed?.unreadCount || (listed.lastMessage?.seq ?? 0) > seq) {
    return;
  }
  patchItems<Conversation>(chatKeys.list, chat =>
    chat === listed ? {...chat, unreadCount: 0} : chat,
  );
  lowerCount(chatKeys.unread, listed.unreadCount);
}

/** Refetches an open chat now. A closed one is refetched when it opens. */
export const refetchThread = (id: string): Promise<void> =>
  queryClient.invalidateQueries({queryKey: chatKeys.thread(id)});

export const refetchChat = (id: string): Promise<unknown> =>
  Promise.all([
    queryClient.invalidateQueries({queryKey: chatKeys.detail(id)}),
    refetchThread(id),
  ]);

/** Waits for a first page that is on its way, since it may already be behind. */
async function awaitFirstPage(id: string): Promise<void> {
  if (!heldThread(id)) {
    await refetchThread(id);
  }
}

export async function catchUpTo(id: string, seq: number): Promise<void> {
  await awaitFirstPage(id);
  if ((heldThread(id)?.syncedSeq ?? seq) < seq) {
    await refetchThread(id);
  }
}

export async function receiveMessage(message: Message): Promise<void> {
  const {conversationId: id, seq} = message;
  await awaitFirstPage(id);
  patchThread(id, thread => withLiveMessage(thread, message));
  // Scheduled after the stored message is rendered, so that its bubble doesn't blink.
  notifyManager.schedule(() => dropArrived([message]));
  await catchUpTo(id, seq ?? 0);
}

export function forgetChat(id: string): void {
  queryClient.removeQueries({queryKey: chatKeys.thread(id)});
  queryClient.removeQueries({queryKey: chatKeys.detail(id)});
  keepDraft(id, '');
  changeDraftPhotos(id, () => []);
  dropUnsent(({conversationId}) => conversationId === id);
}
