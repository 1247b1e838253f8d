import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {signUpMany} from '../harness/events';
import {deleteAccount} from '../harness/safety';
import {expect, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';

test('after a transfer, an invite still names who sent it', async ({world}) => {
  const [founder, heir, invitee] = await signUpMany(world, 3);
  const {id} = await formTeam(founder, heir);
  const socket = await world.connect(invitee);
  await founder.call(inviteRoutes.invite, {id, userId: invitee.id});
  const invites = async () => (await invitee.call(inviteRoutes.received)).items;

  await founder.call(teamRoutes.transfer, {id, userId: heir.id});

  expect(await invites()).toMatchObject([
    {inviter: {id: founder.id}, owner: {id: heir.id}},
  ]);
  await expect.poll(() => socket.heard('team:changed')).toHaveLength(2);

  await deleteAccount(founder);

  expect(await invites()).toMatchObject([{inviter: null}]);
});

test('a link tells a removed member that they need a personal invite', async ({
  world,
}) => {
  const [owner, member] = await signUpMany(world, 2);
  const {id, token} = await formTeam(owner, member);
  const needsInvite = async () =>
    (await member.call(inviteRoutes.previewLink, {token})).needsInvite;

  await owner.call(teamRoutes.removeMember, {id, userId: member.id});
  expect(await needsInvite()).toBe(true);

  await owner.call(inviteRoutes.invite, {id, userId: member.id});
  expect(await needsInvite()).toBe(false);
});
