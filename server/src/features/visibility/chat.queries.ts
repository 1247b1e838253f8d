import {subDays} from 'date-fns/subDays';
import sql, {type Sql} from 'sql-template-tag';
import {seesEvent, seesImage, seesUser} from './queries';

type Id = Sql | string;

/** For `conversations c`: who is at the other end, or null in a team's chat. */
export const partnerOf = (viewerId: Id): Sql => sql`
  case c.first_user_id when ${viewerId}
    then c.second_user_id else c.first_user_id end`;

/** The viewer's `conversations c`, each with their own row as `mine`. */
export const conversationsOf = (viewerId: Id): Sql => sql`
  conversation_members mine join conversations c
    on c.id = mine.conversation_id and mine.user_id = ${viewerId}
    and ${seesUser(viewerId, partnerOf(viewerId))}`;

/** For `messages m`, in a conversation of the viewer's. */
export const seesMessage = (viewerId: Id): Sql => sql`(
  not m.hidden and m.sender_id is not null
  and ${seesUser(viewerId, sql`m.sender_id`)}
  and (m.seq is not null or m.sender_id = ${viewerId})
  and (m.event_id is null or (select ${seesEvent(viewerId)} from events e
    where e.id = m.event_id) is true)
  and case when m.image_id is null then m.sealed_text is not null
    else (select ${seesImage(viewerId)} from images image
      where image.id = m.image_id) is true end)`;

/** The past 30 days' `messages m` that reached the viewer before their sender was hidden. */
export const vanishedFor = (viewerId: string, now: Date): Sql => sql`
  conversation_members mine join messages m
    on m.conversation_id = mine.conversation_id and mine.user_id = ${viewerId}
    and m.seq > mine.joined_seq and m.created_at > ${subDays(now, 30)}
    and not m.hidden and not ${seesUser(viewerId, sql`m.sender_id`)}
    and not exists (select from blocks b where b.created_at < m.created_at
      and (blocker_id, blocked_id) in ((m.sender_id, mine.user_id), (mine.user_id, m.sender_id)))`;

/** The viewer may see a message that holds this image. */
export const seesMessageWithImage = (viewerId: Id, imageId: Id): Sql => sql`
  exists (select from ${conversationsOf(viewerId)}
    join messages m on m.conversation_id = c.id
    where m.image_id = ${imageId} and ${seesMessage(viewerId)})`;
