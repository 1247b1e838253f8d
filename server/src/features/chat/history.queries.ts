import {
  CATCH_UP_REACH,
  type Message,
  type MessagePage,
} from '@hitoase/contract/chat';
import type {RoomGreeting} from '@hitoase/contract/socket';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {conversationsOf, seesMessage} from '../visibility/chat.queries';
import {imageFor} from '../visibility/queries';

export interface MessageRow extends Omit<Message, 'text'> {
  sealedText: Buffer | null;
}

/** For `messages m`: all of a `MessageRow` that is the same for every viewer. */
export const sharedColumns = sql`
  m.id, m.conversation_id, m.seq, m.client_id, m.sender_id, m.sealed_text,
  (select nickname from users where id = m.sender_id) as sender_nickname,
  m.event_id, m.created_at`;

export const messageColumns = (viewer: Viewer): Sql =>
  sql`${sharedColumns}, ${imageFor(viewer, sql`m.image_id`)} as image`;

const messagesIn = (viewer: Viewer, id: string): Sql => sql`
  select ${messageColumns(viewer)} from messages m
  where m.conversation_id = ${id} and ${seesMessage(viewer.id)}`;

/** Ends in a 404 unless the conversation is one of the user's. */
export const selectSeqs = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<Pick<MessagePage, 'lastSeq' | 'readSeq'>> =>
  db.one(sql`
    select c.last_seq, mine.read_seq from ${conversationsOf(userId)}
    where c.id = ${id}`);

export const selectGreeting = (
  db: Queryable,
  id: string,
): Promise<RoomGreeting> =>
  db.one(sql`select last_seq as revision from conversations where id = ${id}`);

export const selectUpTo = (
  db: Queryable,
  viewer: Viewer,
  id: string,
  seq: number,
  limit: number,
): Promise<MessageRow[]> =>
  db.all(sql`
    ${messagesIn(viewer, id)} and m.seq <= ${seq}
    order by m.seq desc limit ${limit}`);

export const selectAfter = (
  db: Queryable,
  viewer: Viewer,
  id: string,
  seq: number,
  limit: number,
): Promise<MessageRow[]> =>
  db.all(sql`
    ${messagesIn(viewer, id)} and m.seq > ${seq} order by m.seq limit ${limit}`);

export const selectWaiting = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<MessageRow[]> =>
  db.all(sql`
    ${messagesIn(viewer, id)} and m.seq is null
    order by m.created_at limit 50`);

export const selectRemoved = (
  db: Queryable,
  userId: string,
  id: string,
  seq: number,
): Promise<Array<{id: string; seq: number}>> =>
  db.all(sql`
    select m.id, m.seq from messages m
    where m.conversation_id = ${id} and not ${seesMessage(userId)}
      and m.seq between ${seq - CATCH_UP_REACH} and ${seq}`);
