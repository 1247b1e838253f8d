import type {Conversation, ConversationDetail} from '@hitoase/contract/chat';
import type {TimeCursor} from '@hitoase/contract/fields';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {
  conversationsOf,
  partnerOf,
  seesMessage,
} from '../visibility/chat.queries';
import {
  imageFor,
  personColumns,
  seesEvent,
  seesParticipant,
} from '../visibility/queries';
import {messageColumns, type MessageRow} from './history.queries';

/** A chat beside the columns of its last message, which are null without one. */
export interface InboxRow extends MessageRow {
  chat: Omit<Conversation, 'lastMessage' | 'activeAt'>;
  activeAt: string;
}

const activeAt = sql`coalesce(m.created_at, mine.opened_at)`;

const unreadCount = (userId: string): Sql => sql`(
  select count(*) from (
    select from messages m
    where m.conversation_id = c.id and m.seq > mine.read_seq
      and m.sender_id <> ${userId} and ${seesMessage(userId)}
    order by m.seq limit 999
  ) unread)`;

const inboxOf = (viewer: Viewer): Sql => sql`
  select ${messageColumns(viewer)}, ${activeAt} as active_at,
    json_build_object(
      'id', c.id,
      'type', case when c.team_id is null then 'direct' else 'team' end,
      'teamId', c.team_id,
      'event', (
        select json_build_object('id', e.id, 'title', e.title, 'sport', e.sport,
          'startsAt', e.starts_at)
        from events e where e.id = c.event_id and ${seesEvent(viewer.id)}),
      'memberCount', (
        select count(*) from conversation_members where conversation_id = c.id),
      'muted', mine.muted,
      'unreadCount', ${unreadCount(viewer.id)},
      'subject', (
        select json_build_object('id', subject.id, 'name', subject.name,
          'photo', ${imageFor(viewer, sql`subject.photo_id`)})
        from (
          select id, name, photo_id from teams where id = c.team_id
          union all
          select id, nickname, avatar_id from users
          where id = ${partnerOf(viewer.id)}
        ) subject)
    ) as chat
  from ${conversationsOf(viewer.id)}
    left join lateral (
      select * from messages m
      where m.conversation_id = c.id and m.seq is not null
        and ${seesMessage(viewer.id)}
      order by m.seq desc limit 1
    ) m on true`;

export const selectInbox = (
  db: Queryable,
  viewer: Viewer,
  cursor: TimeCursor,
): Promise<InboxRow[]> =>
  db.all(sql`
    ${inboxOf(viewer)}
    where ${activeAt} is not null
    ${timePage(cursor, activeAt, sql`c.id`, 'desc')}`);

export const selectInboxRow = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<InboxRow> => db.one(sql`${inboxOf(viewer)} where c.id = ${id}`);

export const selectRoster = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<Omit<ConversationDetail, keyof Conversation>> =>
  db.one(sql`
    with owner as (
      select t.owner_id from conversations c join teams t on t.id = c.team_id
      where c.id = ${id})
    select json_agg(card) as members, array_agg(card.id) as member_ids,
      (table owner) as owner_id
    from (
      select ${personColumns(viewer)}
      from conversation_members member join users person on person.id = member.user_id
      where member.conversation_id = ${id}
        and ${seesParticipant(viewer.id, sql`person.id`, sql`(table owner)`)}
    ) card`);

export const countUnread = (
  db: Queryable,
  userId: string,
): Promise<{count: number}> =>
  db.one(sql`
    select coalesce(sum(${unreadCount(userId)}), 0)::integer as count
    from ${conversationsOf(userId)} where c.last_seq > mine.read_seq`);
