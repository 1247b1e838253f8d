import sql, {type Sql} from 'sql-template-tag';
import {seesUser} from './queries';

/** For `teams t`. */
export const hasApplicant = (userId: Sql | string): Sql => sql`
  exists (select from join_requests where team_id = t.id and user_id = ${userId})`;

/** For `teams t`. Someone who waits for an answer keeps the page when recruiting ends. */
export const seesPublicTeam = (viewerId: string): Sql => sql`(
  (t.recruiting_since is not null or ${hasApplicant(viewerId)})
  and ${seesUser(viewerId, sql`t.owner_id`)})`;
