import type {Area, EventSearch} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import type {TimeCursor} from '@hitoase/contract/fields';
import sql, {empty, join, raw, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {PAGE_LIMIT, pastCursor} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {summaryColumns} from '../events/queries';
import {seesEvent} from '../visibility/queries';
import {restOfDay, restOfMonth, type Period} from './periods';

export const inArea = ([west, south, east, north]: Area): Sql =>
  sql`e.lat between ${south} and ${north} and e.lng between ${west} and ${east}`;

/** PostgreSQL can't see this value when it plans, so it keeps one plan for all. */
const opaque = (value: string, type: 'text' | 'timestamptz' = 'text'): Sql =>
  sql`(select ${value}::${raw(type)})`;

/** For `events e`, or their tallies. */
export const byChips = ({
  region,
  sport,
  tournamentsOnly,
}: EventSearch): Sql => sql`
  ${region ? sql`and e.region = ${opaque(region)}` : empty}
  ${sport ? sql`and e.sport = ${opaque(sport)}` : empty}
  ${tournamentsOnly ? sql`and e.for_teams` : empty}`;

export const matches = (search: EventSearch): Sql =>
  sql`e.state = 'open' ${byChips(search)}
    ${search.area ? sql`and ${inArea(search.area)}` : empty}`;

export const touches = ({from, until}: Period): Sql =>
  sql`e.ends_at > ${from} and e.starts_at < ${until}`;

/** The parts of an index that a search reads, one after the other. */
const kinds = ({tournamentsOnly}: EventSearch): Sql[] =>
  (tournamentsOnly ? ['true'] : ['not e.for_teams', 'e.for_teams']).map(raw);

/** Where in the index of starts the events that touch a period are. */
export function startRanges(
  search: EventSearch,
  {midnight, midnightBefore}: Period,
): Sql[] {
  const lengths = [
    sql`e.nights = 0 and e.starts_at >= ${midnight}`,
    sql`e.nights = 1 and e.starts_at >= ${midnightBefore}`,
    sql`e.nights = 2`,
  ];
  return kinds(search).flatMap(kind =>
    lengths.map(length => sql`${length} and ${kind}`),
  );
}

/** Each range is read in index order, and only as far as the page needs. */
const fromStartIndex = (wanted: Sql, ranges: Sql[]): Sql =>
  join(
    ranges.map(
      range => sql`(
        select * from events e where ${range} and ${wanted}
        order by e.starts_at, e.id ${PAGE_LIMIT})`,
    ),
    ' union all ',
  );

const fromPlaceIndex = (wanted: Sql): Sql => sql`
  select * from events where id in (
    select e.id from events e where ${wanted}
    order by e.starts_at, e.id ${PAGE_LIMIT})`;

export function selectUpcoming(
  db: Queryable,
  viewer: Viewer,
  {cursor, ...search}: EventSearch & {cursor?: TimeCursor},
  now: Date,
): Promise<EventSummary[]> {
  const period = restOfDay(search.date, now);
  const wanted = sql`${matches(search)} and ${touches(period)}
    and ${seesEvent(viewer.id)}
    ${pastCursor(cursor, sql`e.starts_at`, sql`e.id`, 'asc')}`;
  const found = search.area
    ? fromPlaceIndex(wanted)
    : fromStartIndex(wanted, startRanges(search, period));
  return db.all(sql`
    select ${summaryColumns(viewer, now)} from (${found}) e
    order by e.starts_at, e.id
    ${PAGE_LIMIT}`);
}

export function selectDaysWithEvents(
  db: Queryable,
  viewerId: string,
  {month, ...search}: EventSearch & {month: string},
  now: Date,
): Promise<string[]> {
  const period = restOfMonth(month, now);
  const from = opaque(period.from, 'timestamptz');
  const until = opaque(period.until, 'timestamptz');
  const shown = sql`${matches(search)} and ${seesEvent(viewerId)}`;
  const beforeNextDay = sql`e.starts_at < midnight + interval '24 hours'`;
  const startsThatDay = kinds(search).map(
    kind => sql`(
      select true from events e
      where e.nights = 0 and ${kind} and ${shown}
        and e.starts_at >= midnight and ${beforeNextDay}
        and e.ends_at > ${from}
      order by e.starts_at desc limit 1)`,
  );
  const overnight = kinds(search).map(
    kind => sql`
      select e.starts_at, e.ends_at from events e
      where e.nights in (1, 2) and ${kind} and ${shown}
        and e.ends_at > ${from} and e.starts_at < ${until}`,
  );
  // The overnight events are read only if a day has no other.
  return db.column(sql`
    with overnight as materialized (${join(overnight, ' union all ')})
    select (midnight at time zone interval '9 hours')::date
    from generate_series(${period.midnight}::timestamptz,
      ${period.until}::timestamptz - interval '24 hours', '24 hours') midnight
    where coalesce(${join(startsThatDay)}, exists (
      select from overnight e where e.ends_at > midnight and ${beforeNextDay}))
    order by midnight`);
}
