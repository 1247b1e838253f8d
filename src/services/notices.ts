import type {Notice, NoticeSettings} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';
import {queryClient} from './queryClient';

export const noticeSettingsKey = ['notice-settings'];

const seenIds = new Set<string>();
let chatBeingRead: string | null = null;

function isSilenced({kind, conversationId}: Notice): boolean {
  const {mutedKinds = []} =
    queryClient.getQueryData<NoticeSettings>(noticeSettingsKey) ?? {};
  const onScreen = kind === 'message' && conversationId === chatBeingRead;
  return onScreen || mutedKinds.includes(kind);
}

/** Shows a notice once, though both the socket and a push may bring it. */
export function showNotice(notice: Notice): void {
  if (!seenIds.has(notice.id) && !isSilenced(notice)) {
    void getDevice().notifier.show(notice);
  }
  seenIds.add(notice.id);
}

/** Shows none of this chat's messages until the returned function is called. */
export function silenceChat(conversationId: string): () => void {
  chatBeingRead = conversationId;
  return () => void (chatBeingRead = null);
}
