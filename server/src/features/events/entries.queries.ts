// The writes here need the event's row locked first.
import type {Entry, EntryStatus} from '@hitoase/contract/events';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** The columns of an `Entry`, for `entries entry`, named for use in JSON too. */
export const entryColumns = sql`
  entry.id, entry.event_id as "eventId", entry.user_id as "userId",
  entry.status, entry.created_at as "createdAt",
  case when entry.status = 'waitlisted' then (
    select count(*) from entries ahead
    where ahead.event_id = entry.event_id and ahead.status = 'waitlisted'
      and ahead.turn <= entry.turn
  ) end as "waitlistPosition"`;

export const findEntry = (
  tx: Transaction,
  eventId: string,
  userId: string,
): Promise<Entry | undefined> =>
  tx.first(sql`
    select ${entryColumns} from entries entry
    where event_id = ${eventId} and user_id = ${userId}`);

/** Takes a free place, or else the back of the waitlist. */
export const upsertEntry = (
  tx: Transaction,
  eventId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    insert into entries (event_id, user_id, created_at, status)
    select id, ${userId}, ${tx.now},
      case when joined_count < capacity then 'joined' else 'waitlisted' end
    from events where id = ${eventId}
    on conflict (user_id, event_id) do update
    set status = excluded.status, created_at = excluded.created_at,
      turn = default`);

export const updateEntryStatus = (
  tx: Transaction,
  id: string,
  status: EntryStatus,
): Promise<number> =>
  tx.run(sql`update entries set status = ${status} where id = ${id}`);

/** Gives free places to those who have waited longest, and returns them. */
export const promoteWaiting = (
  tx: Transaction,
  eventId: string,
): Promise<string[]> =>
  tx.column(sql`
    update entries set status = 'joined'
    where id = any(array(
      select id from entries
      where event_id = ${eventId} and status = 'waitlisted'
      order by turn
      limit (select capacity from events where id = ${eventId}) - (
        select count(*) from entries
        where event_id = ${eventId} and status = 'joined')))
    returning user_id`);

export const recountEntries = (
  tx: Transaction,
  eventId: string,
): Promise<number> =>
  tx.run(sql`
    update events set (joined_count, waitlist_count) = (
      select count(*) filter (where status = 'joined'),
        count(*) filter (where status = 'waitlisted')
      from entries where event_id = ${eventId})
    where id = ${eventId}`);
