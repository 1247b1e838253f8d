import {japanDay} from '@hitoase/contract/japanTime';
import type {TeamAndUser} from '@hitoase/contract/teams';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import type {Quota} from '../../platform/quotas';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {closeInviteNotifications} from '../notifications/reading';
import {notify} from '../notifications/service';
import {addMember, asOwner, assertOwner, teamChanged} from './members';
import {selectMemberStatus} from './members.queries';
import {lockTeam} from './queries';
import * as queries from './recruiting.queries';

const RECRUITING_QUOTA: Quota = {
  name: 'listings',
  unconfirmed: 30,
  confirmed: 100,
};
const REQUEST_QUOTA: Quota = {
  name: 'join-requests',
  unconfirmed: 20,
  confirmed: 50,
};

export async function saveRecruiting(
  {limiter}: Context,
  tx: Transaction,
  {id, ownerId}: {id: string; ownerId: string},
  changes: Partial<queries.RecruitingSettings>,
): Promise<void> {
  const {recruiting, region} = await queries.updateRecruiting(tx, id, changes);
  if (recruiting && !region) {
    throw new Refusal('team-region-required', {field: 'region'});
  }
  if (changes.recruiting) {
    await limiter.spendQuota(tx, RECRUITING_QUOTA, ownerId, id);
  }
}

export const requestToJoin = (
  {db, limiter}: Context,
  viewer: Viewer,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await lockTeam(tx, id);
    const team = await queries.selectPublicTeam(tx, viewer, id);
    const {member, removed, nickname} = await selectMemberStatus(
      tx,
      id,
      viewer.id,
    );
    if (member) {
      throw new Refusal('already-member', {context: 'self'});
    }
    if (removed) {
      throw new Refusal('personal-invite-needed');
    }
    if (await queries.insertRequest(tx, id, viewer.id)) {
      await limiter.spendQuota(tx, REQUEST_QUOTA, viewer.id, id);
      await teamChanged.publish(tx, {id, inviteeIds: [viewer.id]});
      await notify(tx, [team.ownerId], {
        kind: 'join-requested',
        fromUserId: viewer.id,
        subject: {teamId: id},
        words: {team: team.name, name: nickname},
        // Asking over and over can't be used to pester the owner.
        onceKey: `${id}:${viewer.id}:${japanDay(tx.now)}`,
      });
    }
  });

export const acceptRequest = (
  context: Context,
  ownerId: string,
  {id, userId}: TeamAndUser,
): Promise<void> =>
  asOwner(context, ownerId, id, async (tx, team) => {
    if ((await selectMemberStatus(tx, id, userId)).member) {
      return;
    }
    if (!(await queries.deleteRequest(tx, id, userId))) {
      throw new Refusal('not-found');
    }
    await addMember(tx, id, userId);
    await closeInviteNotifications(tx, [id], [userId], 'accepted');
    await notify(tx, [userId], {
      kind: 'join-answered',
      fromUserId: ownerId,
      subject: {teamId: id},
      words: {team: team.name},
    });
  });

/** The owner declines a request, or the applicant takes it back. */
export const declineRequest = (
  {db}: Context,
  callerId: string,
  {id, userId}: TeamAndUser,
): Promise<void> =>
  db.transaction(async tx => {
    const team = await lockTeam(tx, id);
    const byOwner = callerId !== userId;
    if (byOwner) {
      await assertOwner(tx, callerId, id);
    }
    if (await queries.deleteRequest(tx, id, userId)) {
      await teamChanged.publish(tx, {id, inviteeIds: [userId]});
      await notify(tx, byOwner ? [userId] : [], {
        kind: 'join-answered',
        fromUserId: callerId,
        words: {context: 'declined', team: team.name},
      });
    }
  });
