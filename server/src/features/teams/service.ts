import type {TeamFields} from '@hitoase/contract/teams';
import {idsOf} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {deleteTeamChats, insertTeamChat} from '../chat/members.queries';
import {attachImages} from '../images/service';
import {promoteIfApproved} from '../images/uses.queries';
import {closeInviteNotifications} from '../notifications/reading';
import {notifyAll} from '../notifications/service';
import {deleteInvites, deleteLinks} from './invites.queries';
import {addMember, dropMembers, teamChanged} from './members';
import {selectMemberIds} from './members.queries';
import * as queries from './queries';

export async function createTeam(
  tx: Transaction,
  id: string,
  ownerId: string,
  team: TeamFields,
): Promise<void> {
  await attachImages(tx, ownerId, team.photoId ? [team.photoId] : []);
  await queries.insertTeam(tx, id, ownerId, team);
  await insertTeamChat(tx, id);
  await addMember(tx, id, ownerId, 'team-created');
}

export async function editTeam(
  tx: Transaction,
  {id, ...team}: queries.LockedTeam,
  {name, sport, photoId}: Partial<TeamFields>,
): Promise<void> {
  if (name) {
    await queries.updateName(tx, id, name);
  }
  if (sport && !(await queries.updateSportUnlessEntered(tx, id, sport))) {
    throw new Refusal('team-sport-fixed', {field: 'sport'});
  }
  if (photoId !== undefined) {
    // The current photo may have been uploaded by an earlier owner.
    const isNew = photoId && photoId !== team.photoId;
    await attachImages(tx, team.ownerId, isNew ? [photoId] : []);
    await queries.updatePhoto(tx, id, photoId);
    await promoteIfApproved(tx, photoId);
  }
  await teamChanged.publish(tx, {id});
}

/** Erases the teams' members, invites and chats. Past results keep their names. */
export async function closeTeams(
  tx: Transaction,
  teams: queries.LockedTeam[],
): Promise<void> {
  const ids = idsOf(teams);
  const membersOf = await selectMemberIds(tx, ids);
  await dropMembers(tx, teams, ids.flatMap(membersOf));
  const inviteesOf = await deleteInvites(tx, ids);
  await closeInviteNotifications(tx, ids, ids.flatMap(inviteesOf), 'withdrawn');
  await teamChanged.publishAll(
    tx,
    ids.map(id => ({id, inviteeIds: inviteesOf(id)})),
  );
  await deleteLinks(tx, ids);
  await deleteTeamChats(tx, ids);
  await queries.keepOnlyNames(tx, ids);
  await notifyAll(
    tx,
    teams.map(({id, ownerId, name}) => ({
      kind: 'team-deleted',
      words: {team: name},
      userIds: membersOf(id).filter(userId => userId !== ownerId),
    })),
  );
}
