import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {seesImage} from '../visibility/queries';

/** A place that shows an image. An avatar is named for its user, a chat for its team. */
export interface ImageUse {
  type: 'event' | 'team' | 'conversation' | 'avatar';
  id: string;
  name: string | null;
  /** A moderator has hidden the place itself. */
  hidden: boolean;
}

// Every place that shows an image. The sweep deletes the images of a place that
// is missing here, and never those of a table without the `release_image`
// trigger.
const IMAGE_REFERENCES = sql`(
  select p.image_id, 'event' as type, e.id, e.title as name, e.hidden
  from event_photos p join events e on e.id = p.event_id
  union all
  select photo_id, 'team', id, name, false from teams where owner_id is not null
  union all
  select next_photo_id, 'team', id, name, false from teams
  union all
  select image_id, 'conversation', conversation_id,
    (select t.name from conversations c join teams t on t.id = c.team_id
      where c.id = conversation_id), hidden
  from messages where image_id is not null
  union all
  select avatar_id, 'avatar', id, nickname, false from users where avatar_id is not null
  union all
  select next_avatar_id, 'avatar', id, nickname, false from users)`;

/** For `images image`: it is a report's evidence. */
export const REPORTED = sql`exists (select from reports where image_ids @> array[image.id])`;

/** For `images image`. Such an image outlasts its uploader's account. */
export const IN_OPEN_REPORT = sql`image.id in (
  select unnest(image_ids) from reports where status = 'open')`;

/** A query for the first few `ImageUse`s of an image. */
export const usesOf = (imageId: Sql | string): Sql => sql`
  select place.type, place.id, place.name, place.hidden from ${IMAGE_REFERENCES} place
  where place.image_id = ${imageId} limit 100`;

export const selectUses = (db: Queryable, id: string): Promise<ImageUse[]> =>
  db.all(usesOf(id));

/** A query that has a row if anyone but its uploader can see the image. */
export const shownToOthers = (id: string): Sql => sql`
  select from images image where id = ${id} and ${seesImage(null)}
    and exists (select from (${usesOf(id)}) place where not place.hidden)`;

/** If the image is approved, makes it the avatar or team photo that it was chosen for. */
export const promoteIfApproved = (
  tx: Transaction,
  id: string | null,
): Promise<number> =>
  tx.run(sql`
    with approved as (select id from images where id = ${id} and status = 'approved'),
    avatar as (
      update users set avatar_id = next_avatar_id, next_avatar_id = null
      where next_avatar_id = (table approved))
    update teams set photo_id = next_photo_id, next_photo_id = null
    where next_photo_id = (table approved)`);

export async function deleteUnused(tx: Transaction): Promise<string[]> {
  // Locked first, so that an image that loses its last use meanwhile is marked again.
  const ids = await tx.column<string>(sql`
    update images set maybe_unused = false
    where id = any(array(
      select id from images image
      where maybe_unused and kept_until <= ${tx.now} and not ${REPORTED}
      order by kept_until limit 1000 for no key update skip locked))
    returning id`);
  return tx.column(sql`
    delete from images where id = any(array(
      (select id from images image
        where uploader_id is null and not ${IN_OPEN_REPORT} limit 1000)
      union all
      select id from unnest(${ids}::uuid[]) image (id)
      where (select count(*) from (${usesOf(sql`image.id`)}) used) = 0))
    returning id`);
}
