import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';

// Who hears that a photo has changed.

/** The members of this team, or of this user's teams. */
export const selectTeammates = (db: Queryable, id: string): Promise<string[]> =>
  db.column(sql`
    select distinct user_id from memberships where team_id = ${id}
      or team_id = any(array(select team_id from memberships where user_id = ${id}))`);

export const selectBlockedWith = (
  db: Queryable,
  userId: string,
): Promise<string[]> =>
  db.column(sql`
    select blocked_id from blocks where blocker_id = ${userId}
    union select blocker_id from blocks where blocked_id = ${userId}`);

export const selectTournamentsOfTeam = (
  db: Queryable,
  teamId: string,
): Promise<string[]> =>
  db.column(
    sql`select tournament_id from team_entries where team_id = ${teamId}`,
  );
