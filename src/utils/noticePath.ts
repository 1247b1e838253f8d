import type {NoticeSubject} from '@hitoase/contract/notifications';

// The most specific first: a tournament's notice may name its event too.
const subjectPaths = [
  ['conversationId', 'chats'],
  ['tournamentId', 'tournaments'],
  ['eventId', 'events'],
  ['teamId', 'teams'],
] as const;

/** The link path of the screen that a notice is about, if there is one. */
export function noticePath(notice: NoticeSubject): string | undefined {
  const [key, path] = subjectPaths.find(([name]) => notice[name]) ?? [];
  return key && `/${path}/${notice[key]}`;
}
