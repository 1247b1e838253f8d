import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {hostEvent} from '../harness/events';
import {expect, test} from '../harness/serverTest';

const device = {token: 'device-1', platform: 'ios'};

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
