import {z} from 'zod';
import {eventNotificationKinds} from './events';
import {favouriteNotificationKinds} from './favourites';
import {byId, instant, text, timeCursor} from './fields';
import {imageNotificationKinds} from './images';
import {reportNotificationKinds} from './reports';
import {returns, type Page, type Route} from './route';
import {teamNotificationKinds} from './teams';
import {tournamentNotificationKinds} from './tournaments';

/** What a host hears of an event's entrants. */
export const hostNotificationKinds = [
  'entrant-joined',
  'entrant-cancelled',
] as const;

/** The kinds that are stored and listed behind the bell. */
const notificationKinds = [
  'announcement',
  ...hostNotificationKinds,
  ...eventNotificationKinds,
  ...favouriteNotificationKinds,
  ...imageNotificationKinds,
  ...reportNotificationKinds,
  ...teamNotificationKinds,
  ...tournamentNotificationKinds,
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** Chat messages are pushed and shown too, but stay out of that list. */
export const pushKinds = ['message', ...notificationKinds] as const;
export type PushKind = (typeof pushKinds)[number];

/** What a tap on a notification opens. */
export interface NotificationSubject {
  eventId?: string;
  tournamentId?: string;
  teamId?: string;
  conversationId?: string;
}

// The most specific first: a tournament's notification may name its event too.
const subjectPaths = [
  ['conversationId', 'chats'],
  ['tournamentId', 'tournaments'],
  ['eventId', 'events'],
  ['teamId', 'teams'],
] as const;

/** The link path of a subject's screen, such as `events/<id>`. */
export function subjectPath(subject: NotificationSubject): string | undefined {
  const [key, path] = subjectPaths.find(([name]) => subject[name]) ?? [];
  return key && `${path}/${subject[key]}`;
}

/** What a push or a banner shows, in its reader's language. */
export interface PushNotification extends NotificationSubject {
  id: string;
  kind: PushKind;
  title: string;
  body: string;
}

/** Why a notification's subject no longer opens. An event gives no cause, which may be a block. */
export type GoneReason =
  | 'event-unavailable'
  | 'tournament-unavailable'
  | 'chat-unavailable'
  | 'team-deleted'
  | 'team-left'
  | 'team-removed'
  | 'invite-declined'
  | 'invite-withdrawn'
  | 'invite-closed';

export interface Notification extends PushNotification {
  kind: NotificationKind;
  read: boolean;
  gone: GoneReason | null;
  createdAt: string;
}

/** What gives this user no push and no banner. */
export interface NotificationSettings {
  mutedKinds: PushKind[];
  mutedTeamIds: string[];
  /** Changes of plan that no push brought are mailed. */
  wantsMail: boolean;
}

const pushDevice = z.object({
  token: text({max: 1024}),
  platform: text({max: 20}),
});
export type PushDevice = z.output<typeof pushDevice>;

export const notificationRoutes = {
  list: {
    method: 'get',
    path: '/me/notifications',
    input: z.object({cursor: timeCursor}),
    output: returns<Page<Notification>>(),
  },
  countUnread: {
    method: 'get',
    path: '/me/notifications/unread',
    output: returns<{count: number}>(),
  },
  markRead: {
    method: 'post',
    path: '/me/notifications/read',
    input: z.object({until: instant}),
  },
  read: {
    method: 'get',
    path: '/me/notifications/:id',
    input: byId,
    output: returns<Notification>(),
  },
  markOneRead: {
    method: 'post',
    path: '/me/notifications/:id/read',
    input: byId,
  },
  settings: {
    method: 'get',
    path: '/me/notification-settings',
    output: returns<NotificationSettings>(),
  },
  muteKind: {
    method: 'put',
    path: '/me/notification-settings/:kind',
    input: z.object({kind: z.enum(pushKinds), muted: z.boolean()}),
  },
  setMail: {
    method: 'put',
    path: '/me/notification-mail',
    input: z.object({wantsMail: z.boolean()}),
  },
  registerDevice: {method: 'post', path: '/me/devices', input: pushDevice},
} satisfies Record<string, Route>;

export interface NotificationServerEvents {
  'notification:new': (notification: Notification) => void;
  /** Some notifications were read, perhaps on another device, or a grouped one has grown. */
  'notification:read': () => void;
}
