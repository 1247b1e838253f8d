import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes} from '@hitoase/contract/teams';
import {button, expect, shown, test} from '../harness/browserTest';
import {banners, inboxTab} from '../harness/chatPage';
import {
  eventWithEntrants,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {formTeam} from '../harness/teams';

const bell = page => button(page, /^Notifications/);
const readMarks = async user =>
  (await notificationsOf(user)).map(({read}) => read);

test('a notification is read once it has been seen, here or elsewhere', async ({
  world,
  openApp,
}) => {
  const {
    id,
    host,
    players: [player],
  } = await eventWithEntrants(world, 1);
  const changeFee = feeYen => host.call(eventRoutes.edit, {id, feeYen});
  await changeFee(100);
  const page = await openApp(player);
  await bell(page).click();
  await expect.poll(() => readMarks(player)).toEqual([true]);
  await button(page, /New fee: ¥100.*New$/).click();

  await changeFee(200);
  await changeFee(300);
  await banners(page).filter({hasText: '¥300'}).click();
  await expect.poll(() => readMarks(player)).toEqual([true, false, true]);

  await page.goto('/');
  await expect(bell(page)).toHaveAccessibleName('Notifications, 1 unread');
  const [{createdAt: until}] = await notificationsOf(player);
  await player.call(notificationRoutes.markRead, {until});
  await expect(bell(page)).toHaveAccessibleName('Notifications');
});

test('the Inbox counts an invite, and its banner says when it was withdrawn', async ({
  world,
  openApp,
}) => {
  const [owner, invitee] = await signUpMany(world, 2);
  const invite = {id: (await formTeam(owner)).id, userId: invitee.id};
  const page = await openApp(invitee);
  await expect.poll(() => world.io.sockets.sockets.size).toBe(1);

  await owner.call(inviteRoutes.invite, invite);
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox, 1 unread');
  await owner.call(inviteRoutes.withdraw, invite);
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox');
  await banners(page).click();

  await expect(shown(page, 'The invite has been withdrawn.')).toBeVisible();
});
