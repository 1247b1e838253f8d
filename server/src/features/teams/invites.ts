import {randomBytes} from 'node:crypto';
import {japanDay} from '@hitoase/contract/japanTime';
import {LINK_PATH} from '@hitoase/contract/links';
import type {Output} from '@hitoase/contract/route';
import {
  INVITE_LINK_DAYS,
  type inviteRoutes,
  type LinkedTeam,
  type TeamAndUser,
  type TeamDetail,
} from '@hitoase/contract/teams';
import {addDays} from 'date-fns/addDays';
import type {Context} from '../../platform/context';
import type {Quota} from '../../platform/quotas';
import {Refusal} from '../../platform/refusal';
import type {Vault} from '../../platform/vault';
import type {Viewer} from '../../platform/viewer';
import {closeInviteNotifications} from '../notifications/reading';
import {notify} from '../notifications/service';
import * as queries from './invites.queries';
import {addMember, asOwner, assertOwner, teamChanged} from './members';
import {selectMemberStatus} from './members.queries';
import {lockTeam, selectTeam} from './queries';

const WAITING_INVITES_MAX = 150;
const INVITE_QUOTA: Quota = {name: 'invites', unconfirmed: 200, confirmed: 500};

const quotaOfInvitesTo = (userId: string): Quota => ({
  name: `invites-to:${userId}`,
  unconfirmed: 10,
  confirmed: 20,
});

const hashToken = (vault: Vault, token: string): Buffer =>
  vault.digest('team-link', token);

export const invitePerson = (
  context: Context,
  ownerId: string,
  {id, userId}: TeamAndUser,
): Promise<void> =>
  asOwner(context, ownerId, id, async (tx, team) => {
    if ((await selectMemberStatus(tx, id, userId)).member) {
      throw new Refusal('already-member');
    }
    const before = await queries.insertInvite(tx, id, userId, ownerId);
    if (before && before.waiting >= WAITING_INVITES_MAX) {
      throw new Refusal('too-many-invites', {
        words: {limit: WAITING_INVITES_MAX},
      });
    }
    const {spendQuota} = context.limiter;
    await spendQuota(tx, INVITE_QUOTA, ownerId, `${id}:${userId}`);
    await spendQuota(tx, quotaOfInvitesTo(userId), ownerId, id);
    await teamChanged.publish(tx, {id, inviteeIds: [userId]});
    await notify(tx, [userId], {
      kind: 'team-invited',
      fromUserId: ownerId,
      subject: {teamId: id},
      words: {team: team.name},
      // Inviting over and over can't be used to pester someone.
      onceKey: `${id}:${japanDay(tx.now)}`,
    });
  });

/** The owner takes an invite back, or the invited person declines it. */
export const withdrawInvite = (
  {db}: Context,
  callerId: string,
  {id, userId}: TeamAndUser,
): Promise<void> =>
  db.transaction(async tx => {
    await lockTeam(tx, id);
    if (callerId !== userId) {
      await assertOwner(tx, callerId, id);
    }
    if (await queries.deleteInvite(tx, id, userId)) {
      const outcome = callerId === userId ? 'declined' : 'withdrawn';
      await closeInviteNotifications(tx, [id], [userId], outcome);
      await teamChanged.publish(tx, {id, inviteeIds: [userId]});
    }
  });

export const joinTeam = (
  {db}: Context,
  viewer: Viewer,
  id: string,
  by: 'invite' | 'link',
): Promise<TeamDetail> =>
  db.transaction(async tx => {
    const team = await lockTeam(tx, id);
    const status = await selectMemberStatus(tx, id, viewer.id);
    if (!status.member) {
      if (!status.invited && by === 'invite') {
        throw new Refusal('not-found');
      }
      if (!status.invited && status.removed) {
        throw new Refusal('personal-invite-needed');
      }
      await addMember(tx, id, viewer.id);
      await closeInviteNotifications(tx, [id], [viewer.id], 'accepted');
      await notify(tx, [team.ownerId], {
        kind: 'team-joined',
        fromUserId: viewer.id,
        subject: {teamId: id},
        words: {team: team.name, name: status.nickname},
        onceKey: `${id}:${viewer.id}:${japanDay(tx.now)}`,
      });
    }
    return selectTeam(tx, viewer, id);
  });

export const createLink = (
  context: Context,
  ownerId: string,
  id: string,
): Promise<Output<typeof inviteRoutes.createLink>> =>
  asOwner(context, ownerId, id, async tx => {
    // Hex, because messengers cut a final "-" or "_" off a link.
    const token = randomBytes(16).toString('hex');
    const expiry = addDays(tx.now, INVITE_LINK_DAYS);
    await queries.insertLink(tx, id, hashToken(context.vault, token), expiry);
    return {
      token,
      url: `${context.site.publicUrl}${LINK_PATH}team-invites/${token}`,
      expiresAt: expiry.toISOString(),
    };
  });

export const revokeLinks = (
  context: Context,
  ownerId: string,
  id: string,
): Promise<void> =>
  asOwner(context, ownerId, id, async tx => {
    await queries.deleteLinks(tx, [id]);
  });

export async function previewLink(
  {db, vault, clock}: Context,
  viewer: Viewer,
  token: string,
): Promise<LinkedTeam> {
  const hash = hashToken(vault, token);
  const team = await queries.findLinkedTeam(db, viewer, hash, clock.now());
  if (!team) {
    throw new Refusal('invite-link-dead');
  }
  return team;
}
