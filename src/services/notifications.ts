import type {
  PushNotification,
  NotificationSettings,
} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';
import {popToast} from '../utils/toast';
import {queryClient} from './queryClient';

export const notificationSettingsKey = ['notification-settings'];

const seenIds = new Set<string>();
let chatBeingRead: string | null = null;

function isSilenced({kind, conversationId}: PushNotification): boolean {
  const {mutedKinds = []} =
    queryClient.getQueryData<NotificationSettings>(notificationSettingsKey) ??
    {};
  const onScreen = kind === 'message' && conversationId === chatBeingRead;
  return onScreen || mutedKinds.includes(kind);
}

/** Whether this is the server's reminder of an event that the phone has scheduled itself. */
async function repeatsReminder({
  kind,
  eventId,
}: PushNotification): Promise<boolean> {
  return (
    kind === 'event-reminder' &&
    (await getDevice().notifier.scheduledIds()).some(id =>
      id.startsWith(`${eventId}:`),
    )
  );
}

async function present(notification: PushNotification): Promise<void> {
  const {notifier} = getDevice();
  const silenced = isSilenced(notification);
  if (
    notification.kind === 'image-rejected' &&
    (silenced || !(await notifier.isAllowed()))
  ) {
    // Without the toast, the photo would vanish from the screen unexplained.
    popToast(`${notification.title}\n${notification.body}`, 'error');
  } else if (!silenced && !(await repeatsReminder(notification))) {
    await notifier.show(notification);
  }
}

/** Shows a notification once, though both the socket and a push may bring it. */
export function showNotification(notification: PushNotification): void {
  if (!seenIds.has(notification.id)) {
    void present(notification);
  }
  seenIds.add(notification.id);
}

/** Shows none of this chat's messages until the returned function is called. */
export function silenceChat(conversationId: string): () => void {
  chatBeingRead = conversationId;
  return () => void (chatBeingRead = null);
}
