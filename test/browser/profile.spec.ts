import {accountRoutes} from '@hitoase/contract/accounts';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {PASSWORD} from '../../dev/seed/people';
import {badgesOf} from '../harness/badges';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  loseAnswer,
  shown,
  test,
} from '../harness/browserTest';
import {daysAhead} from '../harness/events';
import {formTeam} from '../harness/teams';

test("acceptance 9: signing up with Aki's code earns her Inviter", async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const akis = await openApp(aki, {path: '/profile'});
  await button(akis, /Invite code/).click();
  const shared = await akis.locator('.system-banner').textContent();

  const friends = await openApp(undefined, {path: shared.split('/open')[1]});
  await expect(input(friends, 'Invite code')).toHaveValue(aki.inviteCode);
  await input(friends, 'Nickname').fill('Ren');
  await input(friends, 'E-mail').fill('ren@example.jp');
  await input(friends, 'Password').fill(PASSWORD);
  await choose(friends, 'Prefecture', 'Tokyo');
  await button(friends, 'Sign up').click();

  await expect(shown(akis, /New badge\s*Inviter/)).toBeVisible();
  await button(akis, /^Badges/).click();
  await expect(shown(akis, '2 of 21 earned')).toBeVisible();
  await expect(button(akis, /^Inviter \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(
    button(akis, 'Connector 5 friends sign up with your code 1/5'),
  ).toBeVisible();
  await expect(button(akis, /\d\/\d+$/)).toHaveCount(19);
  await expect
    .poll(async () => (await badgesOf(aki)).filter(({isNew}) => isNew))
    .toEqual([]);
});

test('saved badges follow a change of language made offline', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signUp(), {path: '/profile'});
  await expect(button(page, 'Badges 1 / 21')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, /^Settings/).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', {name: '日本語'}).click();
  await button(page, '戻る').click();
  await button(page, /^バッジ/).click();

  await expect(button(page, '常連 イベントに10回参加 0/10')).toBeVisible();
});

test('opening the app keeps the streak, and the profile can be edited', async ({
  world,
  openApp,
}) => {
  world.clock.set(daysAhead(0, '12:00'));
  const aki = await world.signUp('Aki', {gender: 'female'});
  world.clock.advance({days: 1});
  const page = await openApp(aki, {path: '/profile'});
  await expect(shown(page, 'Tokyo · 2-day streak')).toBeVisible();

  await button(page, 'Edit profile').click();
  await input(page, 'Nickname').fill('あき');
  await choose(page, 'Prefecture', 'Aomori');
  await page.getByRole('radio', {name: 'Not set'}).click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Aomori · 2-day streak')).toBeVisible();
  expect(await aki.call(accountRoutes.me)).toMatchObject({
    nickname: 'あき',
    gender: null,
  });
});

test('a team, a favourite and a kind each have a switch', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const team = await formTeam(aki);
  await aki.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });
  const page = await openApp(aki, {path: '/settings/notifications'});

  for (const name of ['Ueno Pandas', 'Futsal · Tokyo', 'Your next match']) {
    const toggle = page.getByRole('switch', {name});
    await toggle.click();
    await expect(toggle).not.toBeChecked();
  }

  await expect
    .poll(() => aki.call(notificationRoutes.settings))
    .toMatchObject({mutedKinds: ['next-match'], mutedTeamIds: [team.id]});
  await expect
    .poll(() => aki.call(favouriteRoutes.list))
    .toMatchObject({items: [{notify: false}]});
});

test('Settings changes the password, the theme and the language', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const page = await openApp(aki, {path: '/settings'});

  await button(page, 'Change password').click();
  await input(page, 'Current password').fill('a guess');
  await input(page, 'New password').fill('a new long password');
  await button(page, 'Save').click();
  await expect(shown(page, "isn't your current password")).toBeVisible();
  await input(page, 'Current password').fill(PASSWORD);
  await loseAnswer(page, '**/me/password');
  await button(page, 'Save').click();
  await confirm(page, 'Try again');
  await expect(shown(page, 'Your password has been changed')).toBeVisible();

  await button(page, /^Theme/).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', {name: '日本語'}).click();

  await expect(page.getByRole('heading', {name: '設定'})).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await expect
    .poll(() => aki.call(accountRoutes.me))
    .toMatchObject({language: 'ja'});
});
