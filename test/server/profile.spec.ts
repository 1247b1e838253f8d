import {accountRoutes} from '@hitoase/contract/accounts';
import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {actorAt} from '../../dev/apiClient';
import {PASSWORD} from '../../dev/seed/people';
import {daysAhead, eventWithEntrants, notificationsOf} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';

test('the streak counts days in Japan', async ({world}) => {
  world.clock.set(daysAhead(0, '12:00'));
  const aki = await world.signUp();
  const streakAt = async (day, time) => {
    world.clock.set(daysAhead(day, time));
    await aki.call(accountRoutes.visit);
    return (await aki.call(accountRoutes.me)).loginStreak;
  };

  expect(aki.loginStreak).toBe(1);
  expect(await streakAt(0, '23:59')).toBe(1);
  expect(await streakAt(1, '00:01')).toBe(2);
  expect(await streakAt(1, '23:59')).toBe(2);
  expect(await streakAt(3, '00:01')).toBe(1);

  world.clock.advance({days: 1});
  const {user} = await world.call(accountRoutes.signIn, {
    email: aki.email,
    password: PASSWORD,
  });
  expect(user).toMatchObject({
    loginStreak: 2,
    lastLoginDate: japanDay(world.clock.now()),
  });
});

test('a new password needs the old one, and signs other devices out', async ({
  world,
}) => {
  const aki = await world.signUp();
  const signIn = password =>
    world.call(accountRoutes.signIn, {email: aki.email, password});
  const change = (currentPassword, password) =>
    aki.call(accountRoutes.changePassword, {currentPassword, password});
  const tablet = actorAt(world.url, await signIn(PASSWORD));
  const tabletSocket = await world.connect(tablet);

  const wrong = await refusalOf(change('a guess', 'a new long password'));
  const weak = await refusalOf(change(PASSWORD, 'password123'));
  expect(Object.keys(wrong.fields)).toEqual(['currentPassword']);
  expect(Object.keys(weak.fields)).toEqual(['password']);

  await change(PASSWORD, 'a new long password');

  expect((await aki.call(accountRoutes.me)).id).toBe(aki.id);
  expect((await refusalOf(tablet.call(accountRoutes.me))).status).toBe(401);
  await expect.poll(() => tabletSocket.connected).toBe(false);
  expect((await refusalOf(signIn(PASSWORD))).code).toBe('wrong-credentials');
  expect((await signIn('a new long password')).user.id).toBe(aki.id);
});

test('a muted kind is listed but not pushed', async ({world}) => {
  const {
    id,
    host,
    players: [aki],
  } = await eventWithEntrants(world, 1);
  const team = await formTeam(aki);
  const mute = (kind, muted) =>
    aki.call(notificationRoutes.muteKind, {kind, muted});
  await aki.call(notificationRoutes.registerDevice, {
    token: 'a',
    platform: 'ios',
  });
  await aki.call(chatRoutes.update, {id: team.conversationId, muted: true});
  await mute('event-changed', true);
  await mute('event-changed', true);
  await mute('event-cancelled', true);
  await mute('event-cancelled', false);
  expect(await aki.call(notificationRoutes.settings)).toEqual({
    mutedKinds: ['event-changed'],
    mutedTeamIds: [team.id],
    wantsMail: true,
  });

  await host.call(eventRoutes.edit, {id, feeYen: 500});
  await host.call(eventRoutes.cancel, {id});

  const unpushed = 'select from notifications where not pushed';
  await expect
    .poll(async () => (await world.pool.query(unpushed)).rowCount)
    .toBe(0);
  expect(world.pushes.sentTo(aki.id)).toMatchObject([
    {kind: 'event-cancelled'},
  ]);
  expect(await notificationsOf(aki)).toHaveLength(2);
});
