import type {Announcement} from '@hitoase/contract/announcements';
import type {TimeCursor} from '@hitoase/contract/fields';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import {ENTRANTS, readsAnnouncements} from '../visibility/entrants.queries';
import {seesEvent} from '../visibility/queries';
import type {SealedAnnouncement} from '../notifications/sealedAnnouncement';

export type AnnouncementRow = Omit<Announcement, 'text'> & SealedAnnouncement;

const columns = sql`
  a.id, a.event_id as "eventId", a.created_at as "createdAt",
  encode(a.sealed_text, 'base64') as "sealedText"`;

/** For `events e`: its `AnnouncementRow`s. */
export const ANNOUNCEMENTS = sql`(
  select ${columns} from announcements a where a.event_id = e.id) announcement`;

export const lockAnnouncement = (
  tx: Transaction,
  id: string,
): Promise<AnnouncementRow | undefined> =>
  tx.first(
    sql`select ${columns} from announcements a where a.id = ${id} for update`,
  );

/** Touches no row if the id is that of another event's announcement. */
export const upsertAnnouncement = (
  tx: Transaction,
  authorId: string,
  {id, eventId, sealedText}: Omit<AnnouncementRow, 'createdAt'>,
): Promise<number> =>
  tx.run(sql`
    insert into announcements as a (id, event_id, author_id, sealed_text, created_at)
    values (${id}, ${eventId}, ${authorId}, decode(${sealedText}, 'base64'), ${tx.now})
    on conflict (id) do update
    set sealed_text = excluded.sealed_text, created_at = excluded.created_at
    where a.event_id = excluded.event_id`);

export const selectAnnouncement = (
  db: Queryable,
  id: string,
): Promise<AnnouncementRow> =>
  db.one(sql`select ${columns} from announcements a where a.id = ${id}`);

export const selectAnnouncements = (
  db: Queryable,
  eventId: string,
  cursor?: TimeCursor,
): Promise<AnnouncementRow[]> =>
  db.all(sql`
    select ${columns} from announcements a where a.event_id = ${eventId}
    ${timePage(cursor, sql`a.created_at`, sql`a.id`, 'desc')}`);

export const selectAccess = (
  db: Queryable,
  viewerId: string,
  eventId: string,
): Promise<{mayRead: boolean}> =>
  db.one(sql`
    select ${readsAnnouncements(viewerId)} as may_read
    from events e where e.id = ${eventId} and ${seesEvent(viewerId)}`);

/** The host, and all who have joined, wait or play. */
export const selectAudience = (
  db: Queryable,
  eventId: string,
): Promise<string[]> =>
  db.column(sql`
    select host_id from events where id = ${eventId} and host_id is not null
    union
    select entrant.user_id from events e join ${ENTRANTS} on entrant.event_id = e.id
    where e.id = ${eventId} and not entrant.withdrawn
      and ${seesEvent(sql`entrant.user_id`)}`);
