import type {Input} from '@hitoase/contract/route';
import type {TeamDetail, TeamFields, teamRoutes} from '@hitoase/contract/teams';
import type {Context} from '../../platform/context';
import {createOnce} from '../../platform/createOnce';
import {idsOf} from '../../platform/database/among';
import type {Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {deleteTeamChats, insertTeamChat} from '../chat/members.queries';
import {attachImages} from '../images/service';
import {promoteIfApproved} from '../images/uses.queries';
import {notifyAll} from '../notifications/service';
import {deleteInvites, deleteLinks} from './invites.queries';
import {addMember, dropMembers, teamChanged} from './members';
import {selectMemberIds} from './members.queries';
import * as queries from './queries';

export async function createTeam(
  context: Context,
  viewer: Viewer,
  team: Input<typeof teamRoutes.create>,
): Promise<TeamDetail> {
  const id = await createOnce(context, viewer.id, team, async (tx, newId) => {
    await attachImages(tx, viewer.id, team.photoId ? [team.photoId] : []);
    await queries.insertTeam(tx, newId, viewer.id, team);
    await insertTeamChat(tx, newId);
    await addMember(tx, newId, viewer.id, 'team-created');
  });
  return queries.selectTeam(context.db, viewer, id);
}

export async function editTeam(
  tx: Transaction,
  {id, ...team}: queries.LockedTeam,
  {name, photoId}: Partial<TeamFields>,
): Promise<void> {
  if (name) {
    await queries.updateName(tx, id, name);
  }
  if (photoId === null || (photoId && photoId !== team.photoId)) {
    await attachImages(tx, team.ownerId, photoId ? [photoId] : []);
    await queries.updatePhoto(tx, id, photoId);
    await promoteIfApproved(tx, photoId);
  }
  await teamChanged.announce(tx, {id});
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
  await teamChanged.announceAll(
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
