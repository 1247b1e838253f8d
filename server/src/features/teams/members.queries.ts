import sql from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {
  Lookup,
  Queryable,
  Transaction,
} from '../../platform/database/database';
import {seesUser} from '../visibility/queries';
import {hasMember} from './queries';

interface MemberStatus {
  nickname: string;
  member: boolean;
  invited: boolean;
  removed: boolean;
}

/** Ends in a 404 unless the user and the team's owner see each other. */
export const selectMemberStatus = (
  db: Queryable,
  teamId: string,
  userId: string,
): Promise<MemberStatus> =>
  db.one(sql`
    select u.nickname, ${hasMember(userId)} as member,
      exists (select from team_invites
        where team_id = t.id and user_id = u.id) as invited,
      exists (select from team_removals
        where team_id = t.id and user_id = u.id) as removed
    from teams t, users u
    where t.id = ${teamId} and u.id = ${userId} and u.status = 'active'
      and ${seesUser(userId, sql`t.owner_id`)}`);

/** Ends in a 404 unless the user is a member. A block or a suspension rules them out. */
export const selectHeir = (
  db: Queryable,
  teamId: string,
  userId: string,
): Promise<{eligible: boolean}> =>
  db.one(sql`
    select ${seesUser(sql`t.owner_id`, userId)} as eligible
    from teams t where t.id = ${teamId} and ${hasMember(userId)}`);

/** Also deletes their invite or request. Returns the counts from before they joined. */
export async function insertMembership(
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<{memberCount: number; teamCount: number}> {
  // The lock is its own statement, so that the next one sees joins that it waited for.
  await tx.run(sql`select from users where id = ${userId} for no key update`);
  return tx.one(sql`
    with invite as (
      delete from team_invites where team_id = ${teamId} and user_id = ${userId}
    ), request as (
      delete from join_requests where team_id = ${teamId} and user_id = ${userId}
    ), removal as (
      delete from team_removals where team_id = ${teamId} and user_id = ${userId}
    )
    insert into memberships (team_id, user_id, joined_at)
    values (${teamId}, ${userId}, ${tx.now})
    returning
      (select count(*) from memberships where team_id = ${teamId}) as member_count,
      (select count(*) from memberships where user_id = ${userId}) as team_count`);
}

/** Gives those who were members, by team. */
export const deleteMemberships = (
  tx: Transaction,
  teamIds: string[],
  userIds: string[],
): Promise<Lookup> =>
  tx.lookup(sql`
    delete from memberships
    where team_id ${equalsAny(teamIds)} and user_id ${equalsAny(userIds)}
    returning team_id, user_id`);

export const insertRemoval = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    insert into team_removals (team_id, user_id) values (${teamId}, ${userId})`);

export const selectMemberIds = (
  db: Queryable,
  teamIds: string[],
): Promise<Lookup> =>
  db.lookup(sql`
    select team_id, user_id from memberships where team_id ${equalsAny(teamIds)}`);
