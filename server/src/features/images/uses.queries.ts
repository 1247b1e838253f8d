import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';

/** A place that shows an image. An avatar's id and name are its user's. */
export interface ImageUse {
  type: 'event' | 'team' | 'conversation' | 'avatar';
  id: string;
  name: string | null;
}

// A place that is missing here loses its images to the sweep.
const USES = sql`(
  select p.image_id, 'event' as type, e.id, e.title as name
  from event_photos p join events e on e.id = p.event_id
  union all
  select photo_id, 'team', id, name from teams where owner_id is not null
  union all
  select image_id, 'conversation', conversation_id, null from messages
  where image_id is not null
  union all
  select avatar_id, 'avatar', id, nickname from users where avatar_id is not null)`;

/** For `images image`: it is a report's evidence. */
export const REPORTED = sql`exists (select from reports r
  where r.author_id = image.uploader_id and image.id = any(r.image_ids))`;

/** A query for the first few `ImageUse`s of an image. */
export const usesOf = (imageId: Sql | string): Sql => sql`
  select place.type, place.id, place.name from ${USES} place
  where place.image_id = ${imageId} limit 100`;

export const selectUses = (db: Queryable, id: string): Promise<ImageUse[]> =>
  db.all(usesOf(id));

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

export const deleteUnused = (tx: Transaction): Promise<string[]> =>
  tx.column(sql`
    delete from images
    where (uploader_id is null or kept_until <= ${tx.now}) and id = any(array(
      select id from images where uploader_id is null
      union all
      select id from images image
      where kept_until <= ${tx.now}
        and not exists (select from ${USES} place where place.image_id = image.id)
        and not ${REPORTED}
      limit 1000))
    returning id`);
