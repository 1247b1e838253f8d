import type {Input} from '@hitoase/contract/route';
import type {TeamDetail, TeamFields, teamRoutes} from '@hitoase/contract/teams';
import type {Context} from '../../platform/context';
import {createOnce} from '../../platform/createOnce';
import type {Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {deleteTeamChat, insertTeamChat} from '../chat/members.queries';
import {attachImages} from '../images/service';
import {notify} from '../notifications/service';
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
  {id, ownerId, photoId}: queries.LockedTeam,
  changes: Partial<TeamFields>,
): Promise<void> {
  if (changes.photoId && changes.photoId !== photoId) {
    await attachImages(tx, ownerId, [changes.photoId]);
  }
  await queries.updateTeam(tx, id, changes);
  await teamChanged.announce(tx, {id});
}

/** Erases the team's members, invites and chat. Past results keep its name. */
export async function closeTeam(
  tx: Transaction,
  team: queries.LockedTeam,
): Promise<void> {
  const {id, ownerId, name} = team;
  const memberIds = await selectMemberIds(tx, id);
  await dropMembers(tx, team, memberIds);
  await teamChanged.announce(tx, {id, inviteeIds: await deleteInvites(tx, id)});
  await deleteLinks(tx, id);
  await deleteTeamChat(tx, id);
  await queries.keepOnlyName(tx, id);
  await notify(
    tx,
    memberIds.filter(userId => userId !== ownerId),
    {kind: 'team-deleted', words: {team: name}},
  );
}
