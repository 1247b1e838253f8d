import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {block} from '../harness/safety';
import {codeOf, expect, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const device = {token: 'device-1', platform: 'ios'};

const bellOf = async user =>
  (await user.call(notificationRoutes.countUnread)).count;

async function promote(world, waiting) {
  const [host, guest] = [await world.signUp(), await world.signUp()];
  const {id} = await hostEvent(host, {title: '<b>$t(appName) {{title}}'});
  for (const player of [host, guest, waiting]) {
    await player.call(eventRoutes.join, {id});
  }
  await guest.call(eventRoutes.cancelEntry, {id});
  return id;
}

test('a notification is stored, emitted and pushed once', async ({world}) => {
  const yui = await world.signUp('Yui', {language: 'ja'});
  await yui.call(notificationRoutes.registerDevice, device);
  await yui.call(notificationRoutes.registerDevice, device);
  const socket = await world.connect(yui);

  const eventId = await promote(world, yui);

  const expected = {
    eventId,
    kind: 'waitlist-promoted',
    body: expect.stringContaining('「<b>$t(appName) {{title}}」に空き'),
  };
  await expect
    .poll(() => world.pushes.sentTo(yui.id))
    .toMatchObject([expected]);
  await expect
    .poll(() => socket.heard('notification:new'))
    .toMatchObject([expected]);
  const {items} = await yui.call(notificationRoutes.list, {});
  expect(items).toMatchObject([{eventId, title: "You're in!", read: false}]);

  expect(await yui.call(notificationRoutes.countUnread)).toEqual({count: 1});
  await yui.call(notificationRoutes.markRead, {until: items[0].createdAt});
  expect(await yui.call(notificationRoutes.countUnread)).toEqual({count: 0});
});

test("an operator's push sender gets the fields that 1.0.0 gave it", async ({
  world,
}) => {
  const pushes = [];
  world.context.pushSender = {send: async push => pushes.push(push)};
  const yui = await world.signUp('Yui');
  await yui.call(notificationRoutes.registerDevice, device);

  const eventId = await promote(world, yui);

  await expect
    .poll(() => pushes)
    .toMatchObject([
      {...device, userId: yui.id, notice: {eventId, title: "You're in!"}},
    ]);
});

test('a device belongs to its latest sign-in, until that ends', async ({
  world,
}) => {
  const [before, after] = [await world.signUp(), await world.signUp()];
  const owners = async () =>
    (
      await world.pool.query(
        'select user_id from devices join sessions on id = session_id',
      )
    ).rows;

  await before.call(notificationRoutes.registerDevice, device);
  await after.call(notificationRoutes.registerDevice, device);
  expect(await owners()).toEqual([{user_id: after.id}]);

  await after.call(accountRoutes.signOut);
  expect(await owners()).toEqual([]);
});

test('one notification is read by its owner alone, on all their devices', async ({
  world,
}) => {
  const [yui, other] = await signUpMany(world, 2);
  await promote(world, yui);
  await promote(world, yui);
  const [{id}] = await notificationsOf(yui);
  const socket = await world.connect(yui);

  await other.call(notificationRoutes.markOneRead, {id});
  expect(await codeOf(other.call(notificationRoutes.read, {id}))).toBe(
    'not-found',
  );
  expect(await bellOf(yui)).toBe(2);

  await yui.call(notificationRoutes.markOneRead, {id});
  expect(await notificationsOf(yui)).toMatchObject([
    {read: true},
    {read: false},
  ]);
  await expect.poll(() => socket.heard('notification:read')).toHaveLength(1);
});

test('an invite that has ended leaves the count, and says how it ended', async ({
  world,
}) => {
  const [owner, yui] = await signUpMany(world, 2);
  const accept = [yui, inviteRoutes.accept];
  const endings = [
    [null, accept],
    ['invite-declined', [yui, inviteRoutes.withdraw]],
    ['invite-withdrawn', [owner, inviteRoutes.withdraw]],
    ['team-deleted', [owner, teamRoutes.delete]],
    ['team-left', accept, [yui, teamRoutes.removeMember]],
    ['team-removed', accept, [owner, teamRoutes.removeMember]],
  ];

  for (const [gone, ...steps] of endings) {
    const invite = {id: (await formTeam(owner)).id, userId: yui.id};
    await owner.call(inviteRoutes.invite, invite);
    const [invited] = await notificationsOf(yui);
    expect(invited).toMatchObject({teamId: invite.id, read: false, gone: null});

    for (const [user, route] of steps) {
      await user.call(route, invite);
    }

    expect(
      await yui.call(notificationRoutes.read, {id: invited.id}),
    ).toMatchObject({read: true, gone});
  }
});

test('a notification says that its event has gone', async ({world}) => {
  const {id, host, players} = await eventWithEntrants(world, 2);
  await host.call(eventRoutes.cancel, {id});

  await block(host, players[0]);

  expect(await notificationsOf(players[0])).toMatchObject([
    {gone: 'event-unavailable'},
  ]);
  expect(await notificationsOf(players[1])).toMatchObject([{gone: null}]);
});

test('entrants hear of a new sport or gender condition', async ({world}) => {
  const {id, host, players} = await eventWithEntrants(world, 1);

  await host.call(eventRoutes.edit, {
    id,
    sport: 'table-tennis',
    genderCondition: 'mixed',
    feeYen: 500,
  });

  expect(await notificationsOf(players[0])).toMatchObject([
    {body: 'New fee: ¥500\nNew sport: Table tennis\nWho can join now: Mixed'},
  ]);
});

test('a whole team hears that a block has ended its entry', async ({world}) => {
  const [organiser, owner, member] = await signUpMany(world, 3);
  const {teams} = await hostTournament(organiser, {
    accepted: 'A',
    owners: {A: owner},
  });
  await owner.call(inviteRoutes.invite, {
    id: teams.A.teamId,
    userId: member.id,
  });
  await member.call(inviteRoutes.accept, {id: teams.A.teamId});

  await block(organiser, owner);

  for (const user of [owner, member]) {
    expect((await notificationsOf(user))[0].body).toContain(
      'no longer entered in Winter Cup',
    );
  }
});
