import type {eventRoutes, EventSummary} from '@hitoase/contract/events';
import type {Input} from '@hitoase/contract/route';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {ENTRANTS} from '../visibility/entrants.queries';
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
  const upcoming = period === 'upcoming';
  return db.all(sql`
    select ${summaryColumns(viewer, now)},
      exists (select from team_entries entry join memberships m using (team_id)
        where entry.tournament_id = e.tournament_id and m.user_id = ${viewer.id}
          and entry.status = 'accepted' and not entry.withdrawn) as my_team_accepted
    from events e
    where e.id = any(array(
        select id from events where host_id = ${viewer.id}
        union all
        select event_id from ${ENTRANTS}
        where user_id = ${viewer.id} and not withdrawn))
      and ${upcoming ? coming : sql`not ${coming}`} and ${seesEvent(viewer.id)}
    ${timePage(cursor, sql`e.starts_at`, sql`e.id`, upcoming ? 'asc' : 'desc')}`);
}
