import type {accountRoutes, User} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Viewer} from '../../platform/viewer';
import {attachImages} from '../images/service';
import {promoteIfApproved} from '../images/uses.queries';
import * as queries from './queries';
import {openGender, sealGender, tryOpenEmail} from './sealedFields';

export async function readUser(
  {db, vault}: Context,
  viewer: Viewer,
): Promise<User> {
  const {sealedEmail, sealedGender, ...user} = await queries.selectUser(
    db,
    viewer,
  );
  return {
    ...user,
    email: tryOpenEmail(vault, user.id, sealedEmail) ?? '',
    gender: openGender(vault, user.id, sealedGender),
  };
}

export async function updateUser(
  context: Context,
  viewer: Viewer,
  {gender, avatarId, ...changes}: Input<typeof accountRoutes.update>,
): Promise<User> {
  await context.db.transaction(async tx => {
    await queries.updateProfile(tx, viewer.id, changes);
    if (gender !== undefined) {
      const sealed = sealGender(context.vault, viewer.id, gender);
      await queries.updateGender(tx, viewer.id, sealed);
    }
    if (avatarId !== undefined) {
      await attachImages(tx, viewer.id, avatarId ? [avatarId] : []);
      await queries.updateAvatar(tx, viewer.id, avatarId);
      await promoteIfApproved(tx, avatarId);
    }
  });
  return readUser(context, viewer);
}
