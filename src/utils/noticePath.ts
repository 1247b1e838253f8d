import type {Notice} from '@hitoase/contract/notifications';

// The most specific first: a tournament's notice may name its event too.
const subjectPaths = [
  ['conversationId', 'chats'],
  ['tournamentId', 'tournaments'],
  ['eventId', 'events'],
  ['teamId', 'teams'],
] as const;

/**
 * The link path of the screen that a notice is about, if there is one. It names
 * the notice, so that the screen can say why if the subject has gone.
 */
export function noticePath(notice: Notice): string | undefined {
  const [key, path] = subjectPaths.find(([name]) => notice[name]) ?? [];
  return key && `/${path}/${notice[key]}?notificationId=${notice.id}`;
}
