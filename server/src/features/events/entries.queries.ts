// The writes here need the event's row locked first.
import type {
  Entrant,
  Entry,
  EntryStatus,
  eventRoutes,
} from '@hitoase/contract/events';
import type {Input} from '@hitoase/contract/route';
import sql, {type Sql} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {
  Lookup,
  Queryable,
  Transaction,
} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {ACTIVE_ENTRY} from '../visibility/entrants.queries';
import {personColumns, seesParticipant} from '../visibility/queries';

/** The columns of an `Entry`, for `entries entry`, named for use in JSON too. */
export const entryColumns = sql`
  entry.id, entry.event_id as "eventId", entry.user_id as "userId",
  entry.status, entry.created_at as "createdAt",
  case when entry.status = 'waitlisted' then (
    select count(*) from entries ahead
    where ahead.event_id = entry.event_id and ahead.status = 'waitlisted'
      and ahead.turn <= entry.turn
  ) end as "waitlistPosition"`;

const hostOf = (eventId: string): Sql =>
  sql`(select host_id from events where id = ${eventId})`;

/** `entries entry` with `users person`, without those hidden from the viewer. */
export const entrantsOf = (
  viewer: Viewer,
  eventId: string,
  status: Entrant['status'],
): Sql => sql`
  entries entry join users person on person.id = entry.user_id
    and entry.event_id = ${eventId} and entry.status = ${status}
    and ${seesParticipant(viewer.id, sql`person.id`, hostOf(eventId))}`;

export const selectEntrants = (
  db: Queryable,
  viewer: Viewer,
  {id, status, cursor}: Input<typeof eventRoutes.entrants>,
  limit: number,
): Promise<Array<{turn: number; entrant: Entrant}>> =>
  db.all(sql`
    select entry.turn, (select to_json(card) from (
      select ${personColumns(viewer)}, entry.status) card) as entrant
    from ${entrantsOf(viewer, id, status)}
    where entry.turn >= ${cursor}
    order by entry.turn limit ${limit}`);

export const selectEntrantIds = (
  tx: Transaction,
  eventIds: string[],
  statuses: readonly EntryStatus[],
): Promise<Lookup> =>
  tx.lookup(sql`
    select event_id, user_id from entries
    where event_id ${equalsAny(eventIds)} and status = any(${statuses})`);

const entryOf = (eventId: string, userId: string): Sql => sql`
  select ${entryColumns} from entries entry
  where event_id = ${eventId} and user_id = ${userId}`;

export const findEntry = (
  tx: Transaction,
  eventId: string,
  userId: string,
): Promise<Entry | undefined> => tx.first(entryOf(eventId, userId));

export const selectEntry = (
  tx: Transaction,
  eventId: string,
  userId: string,
): Promise<Entry> => tx.one(entryOf(eventId, userId));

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

/** Gives the events where the entry was still active. */
export const endEntries = (
  tx: Transaction,
  eventIds: string[],
  userId: string,
  status: EntryStatus,
): Promise<string[]> =>
  tx.column(sql`
    update entries set status = ${status}
    where event_id ${equalsAny(eventIds)} and user_id = ${userId} and ${ACTIVE_ENTRY}
    returning event_id`);

/** Gives free places to those who have waited longest, and returns them. */
export const promoteWaiting = (
  tx: Transaction,
  eventIds: string[],
): Promise<Lookup> =>
  tx.lookup(sql`
    update entries set status = 'joined'
    where id = any(array(
      select waiting.id from events e, lateral (
        select id from entries
        where event_id = e.id and status = 'waitlisted'
        order by turn
        limit e.capacity - (
          select count(*) from entries
          where event_id = e.id and status = 'joined')
      ) waiting
      where e.id ${equalsAny(eventIds)}))
    returning event_id, user_id`);

/** Also makes the reminder due again, for whoever has got a place since it went out. */
export const recountEntries = (
  tx: Transaction,
  eventIds: string[],
): Promise<number> =>
  tx.run(sql`
    update events e set reminded = false, (joined_count, waitlist_count) = (
      select count(*) filter (where status = 'joined'),
        count(*) filter (where status = 'waitlisted')
      from entries where event_id = e.id)
    where e.id ${equalsAny(eventIds)}`);
