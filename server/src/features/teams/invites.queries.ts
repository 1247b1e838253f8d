import type {
  Candidate,
  LinkedTeam,
  OpenInvites,
  ReceivedInvite,
} from '@hitoase/contract/teams';
import sql, {type Sql} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {
  Lookup,
  Queryable,
  Transaction,
} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {nicknameCandidates} from '../accounts/nicknames.queries';
import {personColumns, personFor, seesUser} from '../visibility/queries';
import {hasMember, teamColumns} from './queries';

/** The columns of a `TeamPreview`, for `teams t`. */
export const previewColumns = (viewer: Viewer): Sql => sql`
  ${teamColumns(viewer)}, ${hasMember(viewer.id)} as joined,
    ${personFor(viewer, sql`t.owner_id`)} as owner`;

/** The closest nicknames first, and among equals those who live nearby. */
export const selectCandidates = (
  db: Queryable,
  viewer: Viewer,
  teamId: string,
  typed: string,
): Promise<Candidate[]> =>
  db.all(sql`
    select ${personColumns(viewer)},
      case when ${hasMember(sql`person.id`)} then 'member'
        when exists (select from team_invites
          where team_id = t.id and user_id = person.id) then 'invited'
      end as standing
    from teams t join users owner on owner.id = t.owner_id, users person,
      strpos(person.folded_nickname, (select fold_nickname(${typed}))) place
    where t.id = ${teamId} and place > 0 and person.id <> owner.id
      and person.id = any(array(${nicknameCandidates(typed, sql`owner.region`)}))
      and ${seesUser(viewer.id, sql`person.id`)}
    order by place, length(person.folded_nickname),
      person.region <> owner.region, person.created_at desc
    limit 30`);

export const selectOpenInvites = (
  db: Queryable,
  viewer: Viewer,
  teamId: string,
  now: Date,
): Promise<OpenInvites> =>
  db.one(sql`
    select coalesce(json_agg(invitee), '[]') as people,
      (select max(expires_at) from team_links
        where team_id = ${teamId} and expires_at > ${now}) as links_expire_at
    from (
      select ${personColumns(viewer)}, 'invited' as standing
      from team_invites invite join users person on person.id = invite.user_id
      where invite.team_id = ${teamId} and ${seesUser(viewer.id, sql`person.id`)}
      order by invite.created_at desc
    ) invitee`);

/** The newest few invites. Older ones appear as these are answered. */
export const selectReceived = (
  db: Queryable,
  viewer: Viewer,
): Promise<ReceivedInvite[]> =>
  db.all(sql`
    select ${previewColumns(viewer)},
      ${personFor(viewer, sql`invite.inviter_id`)} as inviter
    from team_invites invite join teams t on t.id = invite.team_id
    where invite.user_id = ${viewer.id} and ${seesUser(viewer.id, sql`t.owner_id`)}
    order by invite.created_at desc limit 20`);

/** Gives how many invites were waiting before, or nothing for a repeat. */
export const insertInvite = (
  tx: Transaction,
  teamId: string,
  userId: string,
  inviterId: string,
): Promise<{waiting: number} | undefined> =>
  tx.first(sql`
    insert into team_invites (team_id, user_id, inviter_id, created_at)
    values (${teamId}, ${userId}, ${inviterId}, ${tx.now})
    on conflict do nothing
    returning (select count(*) from team_invites where team_id = ${teamId}) as waiting`);

export const selectInviteeIds = (
  db: Queryable,
  teamIds: string[],
): Promise<Lookup> =>
  db.lookup(sql`
    select team_id, user_id from team_invites where team_id ${equalsAny(teamIds)}`);

export const deleteInvite = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    delete from team_invites where team_id = ${teamId} and user_id = ${userId}`);

export const deleteInvites = (
  tx: Transaction,
  teamIds: string[],
): Promise<Lookup> =>
  tx.lookup(sql`
    delete from team_invites where team_id ${equalsAny(teamIds)}
    returning team_id, user_id`);

export const insertLink = (
  tx: Transaction,
  teamId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<number> =>
  tx.run(sql`
    insert into team_links (token_hash, team_id, expires_at)
    values (${tokenHash}, ${teamId}, ${expiresAt})`);

export const findLinkedTeam = (
  db: Queryable,
  viewer: Viewer,
  tokenHash: Buffer,
  now: Date,
): Promise<LinkedTeam | undefined> =>
  db.first(sql`
    select ${previewColumns(viewer)},
      exists (select from team_removals where team_id = t.id and user_id = ${viewer.id})
        and not exists (select from team_invites where team_id = t.id and user_id = ${viewer.id})
        as needs_invite
    from team_links link join teams t on t.id = link.team_id
    where link.token_hash = ${tokenHash} and link.expires_at > ${now}
      and ${seesUser(viewer.id, sql`t.owner_id`)}`);

export const deleteLinks = (
  tx: Transaction,
  teamIds: string[],
): Promise<number> =>
  tx.run(sql`delete from team_links where team_id ${equalsAny(teamIds)}`);

export const deleteExpiredLinks = (db: Queryable, now: Date): Promise<number> =>
  db.run(sql`delete from team_links where expires_at <= ${now}`);
