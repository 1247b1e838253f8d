import sql from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Admission} from '../../platform/queries';
import {conversationsOf, partnerOf} from '../visibility/chat.queries';
import {ENTRANTS} from '../visibility/entrants.queries';
import {seesEvent, seesUser} from '../visibility/queries';
import {hasApplicant, seesPublicTeam} from '../visibility/teams.queries';

export const insertTeamChat = (
  tx: Transaction,
  teamId: string,
): Promise<number> =>
  tx.run(sql`insert into conversations (team_id) values (${teamId})`);

export const deleteTeamChats = (
  tx: Transaction,
  teamIds: string[],
): Promise<number> =>
  tx.run(sql`delete from conversations where team_id ${equalsAny(teamIds)}`);

/** A newcomer can read what came before, but none of it counts as unread. */
export const insertTeamChatMember = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    insert into conversation_members
      (conversation_id, user_id, joined_seq, read_seq, opened_at)
    select id, ${userId}, last_seq, last_seq, ${tx.now}
    from conversations where team_id = ${teamId}`);

/** Also deletes their messages whose images are still being checked. */
export const deleteChatMembers = (
  tx: Transaction,
  ids: string[],
  userIds: string[],
): Promise<number> =>
  tx.run(sql`
    with waiting as (
      delete from messages
      where conversation_id ${equalsAny(ids)} and seq is null
        and sender_id ${equalsAny(userIds)})
    delete from conversation_members
    where conversation_id ${equalsAny(ids)} and user_id ${equalsAny(userIds)}`);

export const selectMemberIds = (db: Queryable, id: string): Promise<string[]> =>
  db.column(sql`
    select user_id from conversation_members where conversation_id = ${id}`);

export const visibleChat: Admission = (userId, id) => sql`
  select from ${conversationsOf(userId)} where c.id = ${id}`;

/** Anyone may write to an event's host, and the host to those entered in it. */
export const selectPartner = (
  db: Queryable,
  userId: string,
  eventId: string,
  partnerId: string | null,
): Promise<{id: string}> =>
  db.one(sql`
    select partner.id
    from events e join users partner on partner.id = coalesce(${partnerId}, e.host_id)
    where e.id = ${eventId} and ${seesEvent(userId)}
      and ${seesUser(userId, sql`partner.id`)}
      and (partner.id = e.host_id or e.host_id = ${userId} and exists (
        select from ${ENTRANTS} where event_id = e.id and user_id = partner.id))`);

/** Anyone may write to a recruiting team's owner, and the owner to those who ask to join. */
export const selectTeamPartner = (
  db: Queryable,
  userId: string,
  teamId: string | undefined,
  partnerId: string | null,
): Promise<{id: string}> =>
  db.one(sql`
    select partner.id
    from teams t join users partner on partner.id = coalesce(${partnerId}, t.owner_id)
    where t.id = ${teamId} and ${seesUser(userId, sql`partner.id`)}
      and (partner.id = t.owner_id and ${seesPublicTeam(userId)}
        or t.owner_id = ${userId} and ${hasApplicant(sql`partner.id`)})`);

/** A chat keeps the event that its first message was written from. */
export const upsertDirectChat = (
  tx: Transaction,
  userId: string,
  partnerId: string,
  eventId?: string,
): Promise<{id: string}> =>
  tx.one(sql`
    with chat as (
      insert into conversations (first_user_id, second_user_id, event_id)
      values (least(${userId}::uuid, ${partnerId}::uuid),
        greatest(${userId}::uuid, ${partnerId}::uuid), ${eventId})
      on conflict (first_user_id, second_user_id)
        do update set event_id = case when conversations.last_seq = 0
          then excluded.event_id else conversations.event_id end
      returning id)
    insert into conversation_members as member (conversation_id, user_id, opened_at)
    values ((table chat), ${userId}, ${tx.now}), ((table chat), ${partnerId}, null)
    on conflict (conversation_id, user_id)
      do update set opened_at = coalesce(member.opened_at, excluded.opened_at)
    returning conversation_id as id`);

/**
 * Locks a direct chat that has no messages yet, and returns 1. Returns 0 for any
 * other chat, and for one with the user's own entrant or applicant.
 */
export const lockNewChat = (
  tx: Transaction,
  userId: string,
  id: string,
): Promise<number> =>
  tx.run(sql`
    select from ${conversationsOf(userId)}
    where c.id = ${id} and c.team_id is null and c.last_seq = 0
      and not exists (select from events where id = c.event_id and host_id = ${userId})
      and not exists (select from teams t
        where t.owner_id = ${userId} and ${hasApplicant(partnerOf(userId))})
    for no key update of c`);

export const updateMuted = (
  tx: Transaction,
  userId: string,
  id: string,
  muted: boolean,
): Promise<number> =>
  tx.run(sql`
    update conversation_members set muted = ${muted}
    where conversation_id = ${id} and user_id = ${userId}`);

export const updateReadSeq = (
  tx: Transaction,
  userId: string,
  id: string,
  seq: number,
): Promise<number> =>
  tx.run(sql`
    update conversation_members set read_seq = ${seq}
    where conversation_id = ${id} and user_id = ${userId} and read_seq < ${seq}`);
