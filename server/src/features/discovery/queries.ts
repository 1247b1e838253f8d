import type {EventFilters} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import type {TimeCursor} from '@hitoase/contract/fields';
import {atJapanTime, shiftDay} from '@hitoase/contract/japanTime';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {PAGE_LIMIT} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {summaryColumns} from '../events/queries';
import {seesEvent} from '../visibility/queries';

const touchesDay = (day: string): Sql => sql`
  e.starts_at < ${atJapanTime(shiftDay(day, 1))}
  and e.ends_at > ${atJapanTime(day)}`;

const matches = ({region, sport, tournamentsOnly, date}: EventFilters): Sql =>
  sql`
    ${region ? sql`and e.region = ${region}` : empty}
    ${sport ? sql`and e.sport = ${sport}` : empty}
    ${tournamentsOnly ? sql`and e.tournament_id is not null` : empty}
    ${date ? sql`and ${touchesDay(date)}` : empty}`;

export const selectUpcoming = (
  db: Queryable,
  viewer: Viewer,
  {cursor, ...filters}: EventFilters & {cursor?: TimeCursor},
  now: Date,
): Promise<EventSummary[]> =>
  db.all(sql`
    select ${summaryColumns(viewer, now)} from events e
    where e.state = 'open' and e.ends_at > ${now} and ${seesEvent(viewer.id)}
      ${matches(filters)}
      ${cursor ? sql`and (e.starts_at, e.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    order by e.starts_at, e.id
    ${PAGE_LIMIT}`);
