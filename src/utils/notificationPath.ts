import {
  subjectPath,
  type PushNotification,
} from '@hitoase/contract/notifications';

/**
 * The link path of the screen that a notification is about, if there is one. It names
 * the notification, so that the screen can say why if the subject has gone.
 */
export function notificationPath(
  notification: PushNotification,
): string | undefined {
  const path = subjectPath(notification);
  return path && `/${path}?notificationId=${notification.id}`;
}
