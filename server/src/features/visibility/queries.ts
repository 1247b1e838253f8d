// Who may see what. Every list, detail, room and notification builds its
// query from these parts. Ids are values or SQL, such as sql`e.host_id`.
import sql, {raw, type Sql} from 'sql-template-tag';
import type {Admission} from '../../platform/queries';
import type {Viewer} from '../../platform/viewer';

type Id = Sql | string | null;

const blockedWith = (viewerId: string): Sql => sql`
  select blocked_id from blocks where blocker_id = ${viewerId}
  union all
  select blocker_id from blocks where blocked_id = ${viewerId}`;

// `in (…) is not true` makes PostgreSQL read a viewer's blocks once. With
// `not exists` it expects few blocks, and reads them all again for every row.
const noBlock = (viewerId: Id, userId: Id): Sql =>
  typeof viewerId === 'string'
    ? sql`(${userId} in (${blockedWith(viewerId)})) is not true`
    : sql`not exists (select from blocks
        where blocker_id = ${viewerId} and blocked_id = ${userId})
      and not exists (select from blocks
        where blocked_id = ${viewerId} and blocker_id = ${userId})`;

/** A `Viewer`, or columns that hold one in each row. */
interface PassHolder {
  id: Id;
  imagePass: {origin: Sql | string; expires: Sql | number; key: Sql | Buffer};
}

/** Neither has blocked the other, and the user is not suspended. */
export const seesUser = (viewerId: Id, userId: Id): Sql => sql`(
  ${noBlock(viewerId, userId)}
  and not exists (select from users suspended
    where suspended.id = ${userId} and suspended.status = 'suspended'))`;

/** Whoever is in charge of a team, event or tournament sees everyone in it. */
export const seesParticipant = (
  viewerId: Id,
  userId: Id,
  inChargeId: Sql,
): Sql => sql`(${inChargeId} = ${viewerId} or ${seesUser(viewerId, userId)})`;

/** For `events e`; a tournament is seen by those who see its event. */
export const seesEvent = (viewerId: Id): Sql => sql`(
  (not e.hidden or e.host_id = ${viewerId})
  and (not e.members_only or exists (select from memberships membership
    where membership.team_id = e.host_team_id and membership.user_id = ${viewerId}))
  and ${seesUser(viewerId, sql`e.host_id`)})`;

/** For `events e`: no moderator has hidden it or suspended its host. */
export const EVENT_IS_PUBLISHED = sql`(
  not e.hidden and ${seesUser(null, sql`e.host_id`)})`;

export const visibleEvent: Admission = (viewerId, id) => sql`
  select from events e where e.id = ${id} and ${seesEvent(viewerId)}`;

/** For `images image`: until it is approved, only its uploader sees it. */
export const seesImage = (viewerId: Id): Sql => sql`(
  image.status = 'approved' and not image.hidden and image.uploader_id is not null
    and ${seesUser(viewerId, sql`image.uploader_id`)}
  or image.status = 'pending' and image.uploader_id = ${viewerId})`;

/**
 * For `images image`. A plain hash is safe here, since the key is secret and the
 * id has a fixed length.
 */
export const imageSignature = ({imagePass}: PassHolder): Sql =>
  sql`encode(sha256(${imagePass.key}::bytea || uuid_send(image.id)), 'hex')`;

function imageUrl(viewer: PassHolder, size: 'full' | 'thumbnail'): Sql {
  const {origin, expires} = viewer.imagePass;
  return sql`format('%s/media/%s/${raw(size)}?viewer=%s&expires=%s&signature=%s',
    ${origin}::text, image.id, ${viewer.id}::text, ${expires}::text,
    ${imageSignature(viewer)})`;
}

/** An `Image` as JSON, or null if the viewer may not see it. */
export const imageFor = (viewer: PassHolder, imageId: Id): Sql => sql`(
  select json_build_object(
    'id', image.id,
    'status', image.status,
    'url', ${imageUrl(viewer, 'full')},
    'thumbnailUrl', ${imageUrl(viewer, 'thumbnail')})
  from images image
  where image.id = ${imageId} and ${seesImage(viewer.id)})`;

/** The columns of a `Person`, for `users person`. */
export const personColumns = (viewer: Viewer): Sql => sql`
  person.id, person.nickname, person.region,
  ${imageFor(viewer, sql`person.avatar_id`)} as avatar`;

/** A `Person` as JSON, or null if they are gone or hidden from the viewer. */
export const personFor = (viewer: Viewer, userId: Id): Sql => sql`(
  select to_json(card) from (
    select ${personColumns(viewer)} from users person
    where person.id = ${userId} and ${seesUser(viewer.id, sql`person.id`)}
  ) card)`;
