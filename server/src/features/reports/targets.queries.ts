import type {ReportTarget} from '@hitoase/contract/reports';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {ANNOUNCEMENTS, type AnnouncementRow} from '../announcements/queries';
import {conversationsOf, seesMessage} from '../visibility/chat.queries';
import {ENTRANTS, readsAnnouncements} from '../visibility/entrants.queries';
import {opensImage} from '../visibility/images.queries';
import {seesEvent, seesImage, seesUser} from '../visibility/queries';
import type {Evidence} from './evidence';

interface TargetRow extends Evidence {
  id: string;
  authorId: string | null;
  sealedText?: Buffer | null;
  announcements?: AnnouncementRow[] | null;
}

const seenImages = (viewerId: string, ids: Sql): Sql => sql`
  array(select image.id from images image
    where image.id in (${ids}) and ${seesImage(viewerId)}
    order by image.created_at) as image_ids`;

const isInChargeOf = (viewerId: string, userId: string): Sql => sql`
  exists (select from teams t join memberships on team_id = t.id
    where t.owner_id = ${viewerId} and user_id = ${userId})
  or exists (select from events e join ${ENTRANTS} on event_id = e.id
    where e.host_id = ${viewerId} and user_id = ${userId})`;

const targets = {
  event: (viewerId, id) => sql`
    select e.id, e.host_id as author_id, e.title,
      case when e.is_tournament then 'tournament' else 'event' end as kind,
      concat_ws(chr(10), e.venue_name,
        (select name from teams where id = e.host_team_id), e.level_note,
        e.age_note, nullif(e.description, ''), e.cancel_reason) as text,
      array(select name from team_entries
        where tournament_id = e.tournament_id and guest order by turn) as guests,
      (select json_agg(announcement order by "createdAt")
        from ${ANNOUNCEMENTS} where ${readsAnnouncements(viewerId)}) as announcements,
      ${seenImages(viewerId, sql`select image_id from event_photos where event_id = e.id`)}
    from events e
    where ${id} in (e.id, e.tournament_id) and ${seesEvent(viewerId)}`,
  message: (viewerId, id) => sql`
    select m.id, m.sender_id as author_id, m.sealed_text,
      case when c.team_id is null then 'direct' else 'team' end as kind,
      ${seenImages(viewerId, sql`m.image_id`)}
    from ${conversationsOf(viewerId)} join messages m on m.conversation_id = c.id
    where m.id = ${id} and ${seesMessage(viewerId)}`,
  user: (viewerId, id) => sql`
    select u.id, u.id as author_id, u.nickname as title, 'user' as kind,
      ${seenImages(viewerId, sql`u.avatar_id`)}
    from users u where u.id = ${id}
      and (${seesUser(viewerId, sql`u.id`)} or ${isInChargeOf(viewerId, id)})`,
  // Any team can be reported, since results show its name even after a block or deletion.
  team: (viewerId, id) => sql`
    select t.id, t.owner_id as author_id, t.name as title, 'team-profile' as kind,
      t.about as text,
      array(select distinct name from team_entries
        where team_id = t.id and name <> t.name) as earlier_names,
      ${seenImages(viewerId, sql`t.photo_id`)}
    from teams t where t.id = ${id}`,
  image: (viewerId, id) => sql`
    select image.id, image.uploader_id as author_id, 'image' as kind,
      array[image.id] as image_ids
    from images image where image.id = ${id} and ${opensImage(viewerId)}`,
} satisfies Record<string, (viewerId: string, id: string) => Sql>;

/** The target as the viewer sees it now; a 404 if they don't. */
export const selectTarget = (
  db: Queryable,
  viewerId: string,
  {targetType, targetId}: ReportTarget,
): Promise<TargetRow> => db.one(targets[targetType](viewerId, targetId));
