import type {Notice} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';

const seenIds = new Set<string>();
let chatBeingRead: string | null = null;

/** Shows a notice once, though both the socket and a push may bring it. */
export function showNotice(notice: Notice): void {
  if (!seenIds.has(notice.id) && notice.conversationId !== chatBeingRead) {
    void getDevice().notifier.show(notice);
  }
  seenIds.add(notice.id);
}

/** Shows no notice about this chat until the returned function is called. */
export function silenceChat(conversationId: string): () => void {
  chatBeingRead = conversationId;
  return () => void (chatBeingRead = null);
}
