import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {conversationsOf, seesMessage} from '../visibility/chat.queries';
import {messageColumns, type MessageRow} from './history.queries';

interface NewMessage extends Pick<
  MessageRow,
  'id' | 'conversationId' | 'clientId' | 'sealedText'
> {
  imageId: string | null;
}

/**
 * Takes the next seq under the conversation's lock, so messages commit in
 * order. Gives nothing back to an outsider, or for a client id used before.
 */
export const insertMessage = (
  tx: Transaction,
  viewer: Viewer,
  {id, conversationId, clientId, sealedText, imageId}: NewMessage,
): Promise<MessageRow | undefined> =>
  tx.first(sql`
    with chat as (
      select c.id, c.last_seq from ${conversationsOf(viewer.id)}
      where c.id = ${conversationId} for no key update of c
    ), m as (
      insert into messages (id, conversation_id, sender_id, client_id,
        sealed_text, image_id, created_at, seq)
      select ${id}, chat.id, ${viewer.id}, ${clientId},
        ${sealedText}, ${imageId}, ${tx.now},
        case when not exists (
          select from images where id = ${imageId} and status <> 'approved'
        ) then chat.last_seq + 1 end
      from chat
      on conflict (sender_id, client_id, conversation_id) do nothing
      returning *
    ), counted as (
      update conversations c set last_seq = m.seq
      from m where c.id = m.conversation_id and m.seq is not null
    )
    select ${messageColumns(viewer)} from m`);

export const selectSent = (
  db: Queryable,
  viewer: Viewer,
  {conversationId, clientId}: NewMessage,
): Promise<MessageRow> =>
  db.one(sql`
    select ${messageColumns(viewer)}
    from ${conversationsOf(viewer.id)} join messages m on m.conversation_id = c.id
    where c.id = ${conversationId} and m.sender_id = ${viewer.id}
      and m.client_id = ${clientId} and ${seesMessage(viewer.id)}`);
