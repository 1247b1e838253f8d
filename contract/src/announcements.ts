import type {EventStatus} from './events';
import {byId, retryFields, text, timeCursor} from './fields';
import {publicText} from './publicText';
import {returns, type Page, type Route} from './route';

export const ANNOUNCEMENT_MAX = 500;

/** A host's message to all. An event's is for its entrants, and a tournament's is public. */
export interface Announcement {
  id: string;
  eventId: string;
  text: string;
  createdAt: string;
}

/** A host can still announce after the event, such as about prizes or lost property. */
export const takesAnnouncements = ({status}: {status: EventStatus}): boolean =>
  status !== 'cancelled' && status !== 'hidden';

/** For a tournament, `:id` is the id of its event. */
export const announcementRoutes = {
  list: {
    method: 'get',
    path: '/events/:id/announcements',
    input: byId.extend({cursor: timeCursor}),
    output: returns<Page<Announcement>>(),
  },
  create: {
    method: 'post',
    path: '/events/:id/announcements',
    status: 201,
    input: byId.extend({
      text: publicText(text({max: ANNOUNCEMENT_MAX, multiline: true})),
      ...retryFields,
    }),
    output: returns<Announcement>(),
  },
} satisfies Record<string, Route>;

export interface AnnouncementServerEvents {
  'announcement:new': (announcement: Announcement) => void;
}
