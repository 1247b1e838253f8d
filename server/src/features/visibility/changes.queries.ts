import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** Those whose chats or notifications hold this person, event, message or image. */
export const selectReaders = (tx: Transaction, id: string): Promise<string[]> =>
  tx.column(sql`
    select user_id from conversation_members where conversation_id in (
      select m.conversation_id from messages m
      where ${id} in (m.id, m.image_id, m.event_id, m.sender_id))
    union
    select user_id from notifications
    where from_user_id = ${id} or kind = 'favourite-match' and once_key = ${id}`);

export const selectTeamPhotosBy = (
  tx: Transaction,
  userId: string,
): Promise<string[]> =>
  tx.column(sql`
    select id from images image where uploader_id = ${userId}
      and exists (select from teams where photo_id = image.id)`);
