import {
  PHOTOS_MAX,
  type EventCounts,
  type EventDetail,
  type EventFields,
  type EventSummary,
} from '@hitoase/contract/events';
import sql, {type Sql} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {
  imageFor,
  personColumns,
  personFor,
  seesEvent,
} from '../visibility/queries';
import {entrantsOf, entryColumns} from './entries.queries';

export type LockedEvent = EventFields &
  Pick<
    EventSummary,
    | 'id'
    | 'hostId'
    | 'tournamentId'
    | 'status'
    | 'joinedCount'
    | 'waitlistCount'
  > & {
    /** The id of its series' first event. Null if it doesn't repeat. */
    seriesId: string | null;
    week: number;
  };

const FIRST_ENTRANTS = 5;

// A tournament's event ends with its last result, never by the clock.
const statusAt = (now: Date): Sql => sql`
  case
    when e.hidden then 'hidden'
    when e.state <> 'open' then e.state
    when e.tournament_id is null and e.ends_at <= ${now} then 'finished'
    when e.joined_count >= e.capacity then 'full'
    else 'open'
  end as status`;

/** The photos of `events e` that the viewer may see, as JSON. */
export const photosOf = (viewer: Viewer): Sql => sql`
  (select coalesce(json_agg(photo) filter (where photo is not null), '[]') from (
    select ${imageFor(viewer, sql`p.image_id`)} as photo
    from event_photos p where p.event_id = e.id order by p.position
  ) photos)`;

/** The columns of an `EventSummary` that tell of no person, for `events e`. */
export const publicColumns = (now: Date): Sql => sql`
  e.id, e.title, e.sport, e.starts_at, e.ends_at, e.venue_name,
  e.lat, e.lng, e.region, e.fee_yen, e.capacity, e.gender_condition,
  e.beginners_welcome, e.members_only, e.level_note,
  e.joined_count, e.waitlist_count, ${statusAt(now)},
  e.tournament_id, e.tournament_id is not null as is_tournament,
  (select format from tournaments where id = e.tournament_id) as tournament_format,
  (select rules -> 'playoffs' -> 0 from tournaments where id = e.tournament_id)
    is not null as has_playoffs,
  (select draw_revision from tournaments where id = e.tournament_id) is not null as is_drawn,
  (select entries_close_at from tournaments where id = e.tournament_id)`;

/** The columns of an `EventSummary`, for `events e`. */
export const summaryColumns = (viewer: Viewer, now: Date): Sql => sql`
  ${publicColumns(now)}, e.host_id, ${photosOf(viewer)} as photos,
  (select to_json(mine) from (
    select ${entryColumns} from entries entry
    where entry.event_id = e.id and entry.user_id = ${viewer.id}
      and entry.status <> 'cancelled'
  ) mine) as my_entry`;

const fieldColumns = sql`
  title, sport, starts_at, ends_at, venue_name, lat, lng, region, fee_yen,
  capacity, gender_condition, beginners_welcome, level_note, age_note,
  description, host_team_id, members_only`;

const fieldValues = (event: NewEvent | LockedEvent): Sql => sql`
  ${event.title}, ${event.sport}, ${event.startsAt}, ${event.endsAt},
  ${event.venueName}, ${event.lat}, ${event.lng}, ${event.region},
  ${event.feeYen}, ${event.capacity}, ${event.genderCondition},
  ${event.beginnersWelcome ?? false}, ${event.levelNote}, ${event.ageNote},
  ${event.description}, ${event.hostTeamId}, ${event.membersOnly ?? false}`;

export type NewEvent = Omit<EventFields, 'feeYen'> &
  Pick<EventSummary, 'feeYen'> & {
    id?: string;
    tournamentId?: string;
    /** Set for a later week of a series. */
    firstEventId?: string;
    week?: number;
  };

export const insertEvent = (
  tx: Transaction,
  hostId: string,
  event: NewEvent,
): Promise<{id: string}> =>
  tx.one(sql`
    insert into events (id, host_id, tournament_id, created_at,
      first_event_id, week, card_pending, ${fieldColumns})
    values (coalesce(${event.id}, gen_random_uuid()), ${hostId},
      ${event.tournamentId}, ${tx.now}, ${event.firstEventId}, ${event.week ?? 0},
      ${Boolean(event.firstEventId)}, ${fieldValues(event)})
    returning id`);

/** Changing the start makes the reminder due again. */
export const updateEvent = (
  tx: Transaction,
  event: LockedEvent,
): Promise<number> =>
  tx.run(sql`
    update events set (${fieldColumns}) = (${fieldValues(event)}),
      reminded = reminded and starts_at = ${event.startsAt}
    where id = ${event.id}`);

export const updateCancelled = (
  tx: Transaction,
  ids: string[],
  reason: string | null,
): Promise<number> =>
  tx.run(sql`
    update events set state = 'cancelled', cancel_reason = ${reason}
    where id ${equalsAny(ids)}`);

export const selectPhotoIds = (
  tx: Transaction,
  eventId: string,
): Promise<string[]> =>
  tx.column(sql`select image_id from event_photos where event_id = ${eventId}`);

export async function replacePhotos(
  tx: Transaction,
  eventId: string,
  imageIds: string[],
): Promise<void> {
  // The host's form can't see a hidden photo. Keep it while there is room, so
  // that a moderator can restore it.
  await tx.run(sql`
    delete from event_photos where event_id = ${eventId} and image_id not in (
      select id from event_photos join images on id = image_id
      where event_id = ${eventId} and hidden and id <> all(${imageIds})
      limit ${PHOTOS_MAX - imageIds.length})`);
  await tx.run(sql`
    insert into event_photos (event_id, image_id, position)
    select ${eventId}, * from unnest(${imageIds}::uuid[]) with ordinality`);
}

/** For `events e`: the later weeks of its series that are going ahead. */
export const LATER_WEEKS = sql`
  select later.id from events later
  where later.first_event_id = coalesce(e.first_event_id, e.id) and later.week > e.week
    and later.host_id = e.host_id and later.state = 'open' and not later.hidden`;

export const selectEvent = (
  db: Queryable,
  viewer: Viewer,
  id: string,
  now: Date,
): Promise<EventDetail> =>
  db.one(sql`
    select ${summaryColumns(viewer, now)},
      e.description, e.age_note, e.cancel_reason, e.share_key, e.created_at,
      ${personFor(viewer, sql`e.host_id`)} as host,
      (select count(*) from (${LATER_WEEKS}) later join events e using (id)
        where ${seesEvent(viewer.id)}) as later_weeks,
      team.id as host_team_id, team.name as host_team_name,
      (select coalesce(json_agg(entrant), '[]') from (
        select ${personColumns(viewer)}, entry.status
        from ${entrantsOf(viewer, id, 'joined')}
        order by entry.turn limit ${FIRST_ENTRANTS}
      ) entrant) as entrants
    from events e left join teams team
      on team.id = e.host_team_id and team.owner_id = e.host_id
    where e.id = ${id} and ${seesEvent(viewer.id)}`);

const lockQuery = (ids: string[], now: Date): Sql => sql`
  select e.id, e.host_id, e.tournament_id, e.joined_count, e.waitlist_count,
    e.week, ${fieldColumns}, ${statusAt(now)},
    coalesce(e.first_event_id,
      (select e.id from events later where later.first_event_id = e.id limit 1)) as series_id
  from events e where e.id ${equalsAny(ids)} order by e.id for no key update`;

export const lockEvent = (tx: Transaction, id: string): Promise<LockedEvent> =>
  tx.one(lockQuery([id], tx.now));

export const lockEvents = (
  tx: Transaction,
  ids: string[],
): Promise<LockedEvent[]> => tx.all(lockQuery(ids, tx.now));

export const selectCounts = (
  db: Queryable,
  ids: string[],
  now: Date,
): Promise<EventCounts[]> =>
  db.all(sql`
    select e.id as event_id, e.joined_count, e.waitlist_count, ${statusAt(now)}
    from events e where e.id ${equalsAny(ids)}`);
