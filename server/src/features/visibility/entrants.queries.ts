import sql from 'sql-template-tag';

/** For `entries`: it holds a place, or waits for one. */
export const ACTIVE_ENTRY = sql`status in ('joined', 'waitlisted')`;

/** Who has entered each event, alone or with a team, which may have withdrawn. */
export const ENTRANTS = sql`(
  select event_id, user_id, false as withdrawn from entries where ${ACTIVE_ENTRY}
  union all
  select events.id, user_id, withdrawn from memberships
    join team_entries using (team_id) join events using (tournament_id)
  where status <> 'rejected') entrant`;
