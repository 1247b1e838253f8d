import {subjectPath, type Notice} from '@hitoase/contract/notifications';

/**
 * The link path of the screen that a notice is about, if there is one. It names
 * the notice, so that the screen can say why if the subject has gone.
 */
export function noticePath(notice: Notice): string | undefined {
  const path = subjectPath(notice);
  return path && `/${path}?notificationId=${notice.id}`;
}
