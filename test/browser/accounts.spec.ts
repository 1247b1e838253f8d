import {accountRoutes} from '@hitoase/contract/accounts';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD} from '../../dev/seed/people';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  loseAnswer,
  shown,
  stored,
  tab,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';

const email = 'taro@example.jp';

async function signIn(page, address) {
  await input(page, 'E-mail').fill(address);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

async function signOut(page) {
  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
}

test('a refused sign-up keeps the form, and tracking is asked once', async ({
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Create an account').click();
  await expect(shown(page, 'you accept our rules')).toBeInViewport();
  await input(page, 'Nickname').fill('たろう');
  await input(page, 'E-mail').fill(' Taro@Example.jp ');
  await input(page, 'Password').fill(PASSWORD);
  await choose(page, 'Prefecture', 'Tokyo');
  await input(page, 'Invite code').fill('WRONG');
  await button(page, 'Sign up').click();

  await expect(shown(page, "We don't know this invite code")).toBeVisible();
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await expect(input(page, 'Nickname')).toHaveValue('たろう');

  await input(page, 'Invite code').fill('');
  await loseAnswer(page, '**/auth/signup');
  await button(page, 'Sign up').click();
  await confirm(page, 'Not now');
  await input(page, 'Nickname').fill('じろう');
  await button(page, 'Sign up').click();
  await button(page, 'Allow').click();
  await expect(shown(page, 'No events yet – host one')).toBeVisible();

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.reload();
  await expect(shown(page, 'じろう')).toBeVisible();
});

test('a second sign-up leads to sign-in, where the password is reset through the mailbox', async ({
  world,
  openApp,
}) => {
  await world.signUp('Taro', {email});
  const page = await openApp(undefined, {path: '/sign-up'});
  await input(page, 'Nickname').fill('Taro');
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill('not the first password');
  await choose(page, 'Prefecture', 'Tokyo');
  await button(page, 'Sign up').click();
  await confirm(page, 'Go to sign-in');
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();

  await expect.poll(() => world.mails).toHaveLength(2);
  const mailbox = await page.context().newPage();
  await mailbox.goto(`${world.url}/dev/mailbox`);
  const [code] = (await mailbox.locator('pre').first().textContent()).match(
    /\d{8}/,
  );
  await mailbox.close();

  await input(page, 'Code').fill(code);
  await input(page, 'New password').fill('a new long password');
  await loseAnswer(page, '**/auth/reset/confirm');
  await button(page, 'Save and sign in').click();
  await confirm(page, 'Try again');
  await button(page, "Don't allow").click();
  await expect(shown(page, 'No events yet – host one')).toBeVisible();
});

test('a link opens its screen after sign-in', async ({world, openApp}) => {
  const {id} = await hostEvent(await world.signUp('Taro', {email}));
  const page = await openApp(undefined, {path: `/events/${id}`});

  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill('not my password');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'address or password is wrong')).toBeVisible();
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, "Don't allow").click();

  await expect(shown(page, 'Bring indoor shoes.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('an expired token is renewed, and signing out offline leaves nothing', async ({
  world,
  openApp,
}) => {
  const devices = async () =>
    (await world.pool.query('select from devices')).rowCount;
  const taro = await world.signUp('Taro');
  world.clock.advance({minutes: 16});
  const page = await openApp(taro, {path: '/profile'});
  await expect(shown(page, 'Taro')).toBeVisible();
  await expect.poll(devices).toBe(1);

  await button(page, 'Settings').click();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');

  await expect(button(page, 'Create an account')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Taro|accessToken/);

  world.clock.advance({minutes: 16});
  await page.context().setOffline(false);
  await expect.poll(devices).toBe(0);
  await expect.poll(() => stored(page)).not.toMatch(/signed-out/);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a link outlasts a sign-in that has ended, and opens only once', async ({
  world,
  openApp,
}) => {
  const taro = await world.signUp('Taro', {email});
  const {id} = await hostEvent(taro);
  const page = await openApp(taro);
  await page.goto('/blank');
  await world.call(accountRoutes.revoke, taro.tokens);

  await page.goto(`/events/${id}`);
  await signIn(page, email);
  await expect(shown(page, 'Bring indoor shoes.')).toBeVisible();

  await button(page, 'Back').click();
  await signOut(page);
  await signIn(page, email);
  await expect(button(page, /Gymnasium/)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the next person inherits no invite link, filter or consent', async ({
  world,
  openApp,
}) => {
  const [taro, ren] = [await world.signUp('Taro'), await world.signUp('Ren')];
  const page = await openApp(taro, {path: `/sign-up/${ren.inviteCode}`});
  await choose(page, 'Prefecture', 'Osaka');
  await choose(page, 'Sport', 'Golf');
  await signOut(page);

  await signIn(page, ren.email);
  await button(page, 'Allow').click();
  await expect(shown(page, 'No events yet – host one')).toBeVisible();
  await expect(button(page, /Osaka|Golf/)).toHaveCount(0);
  await signOut(page);

  await signIn(page, taro.email);
  await expect(button(page, 'Prefecture: Osaka')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByRole('switch', {name: /crash/})).not.toBeChecked();
});

test('a mistyped address is mended from the reminder on Profile', async ({
  world,
  openApp,
}) => {
  const taro = await world.signUp('Taro', {email: 'taro@exmaple.example'});
  const page = await openApp(taro, {path: '/profile'});
  await button(page, /^Confirm your e-mail/).click();
  await button(page, 'Change').click();
  await input(page, 'New e-mail').fill(email);
  await input(page, 'Current password').fill(PASSWORD);
  await button(page, 'Send code').click();

  await input(page, 'Code').fill(await mailedCode(world, 'change', email));
  await loseAnswer(page, '**/me/email');
  await button(page, 'Confirm').click();
  await confirm(page, 'Try again');

  await expect(shown(page, 'Your address has been changed.')).toBeVisible();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, /^Confirm your e-mail/)).toBeHidden();
  await button(page, 'Settings').click();
  await expect(shown(page, email)).toBeVisible();
});

test('an address is confirmed long after sign-up', async ({world, openApp}) => {
  world.clock.advance({days: -2});
  const taro = await world.signUp('Taro', {email});
  await mailedCode(world, 'confirm', email);
  world.clock.advance({days: 2});
  const page = await openApp(taro, {path: '/profile'});

  await button(page, /^Confirm your e-mail/).click();
  await button(page, 'Send code').click();
  await input(page, 'Code').fill(await mailedCode(world, 'confirm', email));
  await button(page, 'Confirm').click();

  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, /^Confirm your e-mail/)).toBeHidden();
});
