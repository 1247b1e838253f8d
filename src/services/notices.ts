import type {Notice} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';

const seenIds = new Set<string>();
let chatBeingRead: string | null = null;

/** Shows a notice once, though both the socket and a push may bring it. */
export function showNotice(notice: Notice): void {
  const onScreen =
    notice.kind === 'message' && notice.conversationId === chatBeingRead;
  if (!seenIds.has(notice.id) && !onScreen) {
    void getDevice().notifier.show(notice);
  }
  seenIds.add(notice.id);
}

/** Shows none of this chat's messages until the returned function is called. */
export function silenceChat(conversationId: string): () => void {
  chatBeingRead = conversationId;
  return () => void (chatBeingRead = null);
}
