import type {Context} from '../../platform/context';
import {idsOf} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import {accessChanged} from '../../platform/realtime/rooms';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import {grantBadges} from '../badges/service';
import {deleteChatMembers, insertTeamChatMember} from '../chat/members.queries';
import {notify, notifyAll} from '../notifications/service';
import {selectInviteeIds} from './invites.queries';
import * as queries from './members.queries';
import {
  lockTeam,
  selectOwner,
  updateOwners,
  type Handover,
  type LockedTeam,
} from './queries';

/** All the members' ids must fit in one topic message, which holds 8 kB. */
const MEMBERS_MAX = 200;
const TEAMS_MAX = 300;

/** Reaches the members, and those whose invites or requests it concerns. */
export const teamChanged = defineTopic<{id: string; inviteeIds?: string[]}>(
  'team-changed',
);
export const membersDropped = defineTopic<{
  id: string;
  conversationId: string;
  userIds: string[];
}>('members-dropped');

export async function assertOwner(
  db: Queryable,
  userId: string,
  teamId: string,
): Promise<void> {
  const {ownerId} = await selectOwner(db, teamId, userId);
  if (ownerId !== userId) {
    throw new Refusal('owner-only');
  }
}

/** Runs a change under the team's lock, for its owner alone. */
export const asOwner = <Result>(
  {db}: Context,
  userId: string,
  teamId: string,
  change: (tx: Transaction, team: LockedTeam) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    const team = await lockTeam(tx, teamId);
    await assertOwner(tx, userId, teamId);
    return change(tx, team);
  });

export async function addMember(
  tx: Transaction,
  teamId: string,
  userId: string,
  deed: 'team-created' | 'team-joined' = 'team-joined',
): Promise<void> {
  const before = await queries.insertMembership(tx, teamId, userId);
  if (before.memberCount >= MEMBERS_MAX) {
    throw new Refusal('team-full', {words: {limit: MEMBERS_MAX}});
  }
  if (before.teamCount >= TEAMS_MAX) {
    throw new Refusal('too-many-teams', {words: {limit: TEAMS_MAX}});
  }
  await insertTeamChatMember(tx, teamId, userId);
  await grantBadges(tx, [userId], deed);
  await teamChanged.publish(tx, {id: teamId});
}

/**
 * Takes people out of these teams and their chats, on all their devices at
 * once. Ends in a 404 if a team has none of them.
 */
export async function dropMembers(
  tx: Transaction,
  teams: LockedTeam[],
  userIds: string[],
): Promise<void> {
  const leaversOf = await queries.deleteMemberships(tx, idsOf(teams), userIds);
  if (teams.some(({id}) => leaversOf(id).length === 0)) {
    throw new Refusal('not-found');
  }
  const chatIds = teams.map(({conversationId}) => conversationId);
  await deleteChatMembers(tx, chatIds, userIds);
  await membersDropped.publishAll(
    tx,
    teams.map(({id, conversationId}) => ({
      id,
      conversationId,
      userIds: leaversOf(id),
    })),
  );
  await accessChanged.publishAll(
    tx,
    userIds.map(id => ({type: 'user', id})),
  );
  await teamChanged.publishAll(
    tx,
    teams.map(({id}) => ({id})),
  );
}

export async function leaveTeam(
  tx: Transaction,
  team: LockedTeam,
  userId: string,
): Promise<void> {
  if (team.ownerId === userId) {
    throw new Refusal('owner-cannot-leave');
  }
  await dropMembers(tx, [team], [userId]);
}

export async function removeMember(
  tx: Transaction,
  team: LockedTeam,
  userId: string,
): Promise<void> {
  await dropMembers(tx, [team], [userId]);
  await queries.insertRemoval(tx, team.id, userId);
  await notify(tx, [userId], {kind: 'team-removed', words: {team: team.name}});
}

export async function handOver(
  tx: Transaction,
  teams: Handover[],
): Promise<void> {
  await updateOwners(tx, teams);
  const inviteesOf = await selectInviteeIds(tx, idsOf(teams));
  await teamChanged.publishAll(
    tx,
    teams.map(({id}) => ({id, inviteeIds: inviteesOf(id)})),
  );
  await notifyAll(
    tx,
    teams.map(({id, name, heirId}) => ({
      kind: 'team-transferred',
      subject: {teamId: id},
      words: {team: name},
      userIds: [heirId],
    })),
  );
}

export async function transferTeam(
  tx: Transaction,
  team: LockedTeam,
  heirId: string,
): Promise<void> {
  const {eligible} = await queries.selectHeir(tx, team.id, heirId);
  if (!eligible) {
    throw new Refusal('cannot-become-owner');
  }
  if (heirId !== team.ownerId) {
    await handOver(tx, [{...team, heirId}]);
  }
}
