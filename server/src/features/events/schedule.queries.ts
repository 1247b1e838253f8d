import type {eventRoutes, EventSummary} from '@hitoase/contract/events';
import type {Input} from '@hitoase/contract/route';
import sql, {empty} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {PAGE_LIMIT} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {seesEvent} from '../visibility/queries';
import {summaryColumns} from './queries';

/** What is coming, soonest first, or what is over, latest first. */
export function selectSchedule(
  db: Queryable,
  viewer: Viewer,
  {period, cursor}: Input<typeof eventRoutes.schedule>,
  now: Date,
): Promise<EventSummary[]> {
  // A cancelled event stays in its place until its time has passed.
  const coming = sql`(e.state <> 'finished' and e.ends_at > ${now}
    or e.state = 'open' and e.tournament_id is not null)`;
  const [inPeriod, beyond, direction] =
    period === 'upcoming'
      ? [coming, sql`>`, sql`asc`]
      : [sql`not ${coming}`, sql`<`, sql`desc`];
  return db.all(sql`
    select ${summaryColumns(viewer, now)} from events e
    where e.id = any(array(
        select id from events where host_id = ${viewer.id}
        union all
        select event_id from entries
        where user_id = ${viewer.id} and status in ('joined', 'waitlisted')
        union all
        select events.id from memberships
          join team_entries using (team_id) join events using (tournament_id)
        where user_id = ${viewer.id} and status <> 'rejected' and not withdrawn))
      and ${inPeriod} and ${seesEvent(viewer.id)}
      ${cursor ? sql`and (e.starts_at, e.id) ${beyond} (${cursor[0]}, ${cursor[1]})` : empty}
    order by e.starts_at ${direction}, e.id ${direction}
    ${PAGE_LIMIT}`);
}
