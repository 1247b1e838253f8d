import type {Notice, NoticeSettings} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';
import {popToast} from '../utils/toast';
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

/** The server's reminder is shown only to those whom this phone won't remind. */
async function repeatsReminder({kind, eventId}: Notice): Promise<boolean> {
  return (
    kind === 'event-reminder' &&
    (await getDevice().notifier.scheduledIds()).some(id =>
      id.startsWith(`${eventId}:`),
    )
  );
}

async function present(notice: Notice): Promise<void> {
  const {notifier} = getDevice();
  const silenced = isSilenced(notice);
  if (
    notice.kind === 'image-rejected' &&
    (silenced || !(await notifier.isAllowed()))
  ) {
    // Or the photo would just vanish from the screen.
    popToast(`${notice.title}\n${notice.body}`, 'error');
  } else if (!silenced && !(await repeatsReminder(notice))) {
    await notifier.show(notice);
  }
}

/** Shows a notice once, though both the socket and a push may bring it. */
export function showNotice(notice: Notice): void {
  if (!seenIds.has(notice.id)) {
    void present(notice);
  }
  seenIds.add(notice.id);
}

/** Shows none of this chat's messages until the returned function is called. */
export function silenceChat(conversationId: string): () => void {
  chatBeingRead = conversationId;
  return () => void (chatBeingRead = null);
}
