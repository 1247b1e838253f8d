import {
  squareSize,
  type Area,
  type EventSearch,
  type MapSpot,
} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import type {TimeCursor} from '@hitoase/contract/fields';
import {atJapanTime, shiftDay} from '@hitoase/contract/japanTime';
import {nextMonth} from '@hitoase/contract/months';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {summaryColumns} from '../events/queries';
import {seesEvent} from '../visibility/queries';

const inArea = ([west, south, east, north]: Area): Sql =>
  sql`e.lat between ${south} and ${north} and e.lng between ${west} and ${east}`;

const onDay = (day: string): Sql =>
  sql`e.ends_at > ${atJapanTime(day)} and e.starts_at < ${atJapanTime(shiftDay(day, 1))}`;

/** For `events e`: what the list, the calendar and the map all show. */
const matchesSearch = (
  viewerId: string,
  {region, sport, tournamentsOnly, date, area}: EventSearch,
  now: Date,
): Sql => sql`
  e.state = 'open' and e.ends_at > ${now} and ${seesEvent(viewerId)}
  ${region ? sql`and e.region = ${region}` : empty}
  ${sport ? sql`and e.sport = ${sport}` : empty}
  ${tournamentsOnly ? sql`and e.for_teams` : empty}
  ${date ? sql`and ${onDay(date)}` : empty}
  ${area ? sql`and ${inArea(area)}` : empty}`;

export const selectUpcoming = (
  db: Queryable,
  viewer: Viewer,
  {cursor, ...search}: EventSearch & {cursor?: TimeCursor},
  now: Date,
): Promise<EventSummary[]> =>
  db.all(sql`
    select ${summaryColumns(viewer, now)} from events e
    where ${matchesSearch(viewer.id, search, now)}
    ${timePage(cursor, sql`e.starts_at`, sql`e.id`, 'asc')}`);

/**
 * Looks for one event on each day, latest start first. At 100,000 events that
 * is ten times as fast as reading all of the month's.
 */
export const selectDaysWithEvents = (
  db: Queryable,
  viewerId: string,
  {month, ...search}: EventSearch & {month: string},
  now: Date,
): Promise<string[]> =>
  db.column(sql`
    select (midnight at time zone interval '9 hours')::date
    from generate_series(${atJapanTime(`${month}-01`)}::timestamptz,
      ${atJapanTime(shiftDay(`${nextMonth(month)}-01`, -1))}, '24 hours') midnight,
    lateral (
      select from events e
      where ${matchesSearch(viewerId, search, now)}
        and e.ends_at > midnight and e.starts_at < midnight + interval '24 hours'
      order by e.starts_at desc limit 1) latest
    where midnight + interval '24 hours' > ${now}
    order by midnight`);

export function selectSpots(
  db: Queryable,
  viewerId: string,
  search: EventSearch & {area: Area},
  now: Date,
): Promise<MapSpot[]> {
  const side = squareSize(search.area);
  return db.all(sql`
    select count(*),
      round(avg(e.lat) * 1e6) / 1e6 as lat, round(avg(e.lng) * 1e6) / 1e6 as lng,
      case when min(e.sport collate "C") = max(e.sport collate "C")
        then min(e.sport collate "C") end as sport,
      json_build_array(min(e.lng), min(e.lat), max(e.lng), max(e.lat)) as area
    from events e where ${matchesSearch(viewerId, search, now)}
    group by floor(e.lat / ${side}), floor(e.lng / ${side})
    order by 1 desc, 2, 3`);
}
