import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {conversationsOf, seesMessage} from '../visibility/chat.queries';
import {messagePosted, pushMessageJob} from './delivery';
import {messageColumns, type MessageRow} from './history.queries';

type MessageIds = Pick<MessageRow, 'id' | 'conversationId'>;

interface NewMessage extends MessageIds {
  clientId: string;
  sealedText: Buffer | null;
  imageId: string | null;
  eventId?: string;
  sentAt: Date;
  /** Store nothing if this would be the chat's first message. */
  unlessFirst?: boolean;
}

interface CheckedMessage extends MessageIds {
  seq: number | null;
  rejected: boolean;
}

/** Has the message emitted and pushed once the statement commits. */
const delivery = ({id, conversationId}: MessageIds): Sql => sql`
  ${messagePosted.publishing({id: conversationId, messageId: id})},
  ${pushMessageJob.enqueuing({messageId: id})}`;

/**
 * Takes the next seq under the conversation's lock, so messages commit in
 * order. It is one statement, which keeps the lock short. Returns nothing if the
 * viewer isn't a member, or the client id was used before.
 */
export const insertMessage = (
  db: Queryable,
  viewer: Viewer,
  {
    id,
    conversationId,
    clientId,
    sealedText,
    imageId,
    eventId,
    sentAt,
    unlessFirst = false,
  }: NewMessage,
): Promise<MessageRow | undefined> =>
  db.first(sql`
    with chat as (
      select c.id, c.last_seq from ${conversationsOf(viewer.id)}
      where c.id = ${conversationId} and not (${unlessFirst} and c.last_seq = 0)
      for no key update of c
    ), m as (
      insert into messages (id, conversation_id, sender_id, client_id,
        sealed_text, image_id, event_id, created_at, seq)
      select ${id}, chat.id, ${viewer.id}, ${clientId},
        ${sealedText}, ${imageId}, ${eventId}, ${sentAt},
        case when not exists (
          select from images where id = ${imageId} and status <> 'approved'
        ) then chat.last_seq + 1 end
      from chat
      on conflict (sender_id, client_id, conversation_id) do nothing
      returning *
    ), counted as (
      update conversations c set last_seq = m.seq
      from m where c.id = m.conversation_id and m.seq is not null
    ), delivered as (
      select ${delivery({id, conversationId})} from m where m.seq is not null
    )
    select ${messageColumns(viewer)} from m left join delivered on true`);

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

/** Locks the chats, and returns the messages, that hold an image whose check has ended. */
export const lockChatsWithImage = (
  tx: Transaction,
  imageId: string,
): Promise<CheckedMessage[]> =>
  tx.all(sql`
    select m.id, m.conversation_id, m.seq, image.status = 'rejected' as rejected
    from messages m
      join images image on image.id = m.image_id
      join conversations c on c.id = m.conversation_id
    where image.id = ${imageId} and image.status <> 'pending'
    order by c.id, m.created_at for no key update of c`);

export const placeIfWaiting = (
  tx: Transaction,
  message: MessageIds,
): Promise<number> =>
  tx.run(sql`
    with chat as (
      update conversations c set last_seq = last_seq + 1 from messages m
      where m.id = ${message.id} and m.seq is null and c.id = m.conversation_id
      returning last_seq)
    update messages set seq = chat.last_seq, created_at = ${tx.now}
    from chat where id = ${message.id}
    returning ${delivery(message)}`);

export const deleteMessage = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`delete from messages where id = ${id}`);
