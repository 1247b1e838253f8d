import sql, {type Sql} from 'sql-template-tag';

/** For `entries`: it holds a place, or waits for one. */
export const ACTIVE_ENTRY = sql`status in ('joined', 'waitlisted')`;

/** Who has entered each event, alone or with a team, which may have withdrawn. */
export const ENTRANTS = sql`(
  select event_id, user_id, false as withdrawn from entries where ${ACTIVE_ENTRY}
  union all
  select events.id, user_id, withdrawn from memberships
    join team_entries using (team_id) join events using (tournament_id)
  where status <> 'rejected') entrant`;

/** For `events e`, which the viewer sees. A tournament's announcements are public. */
export const readsAnnouncements = (viewerId: string): Sql => sql`(
  e.tournament_id is not null or e.host_id = ${viewerId}
  or exists (select from entries
    where event_id = e.id and user_id = ${viewerId} and ${ACTIVE_ENTRY}))`;
