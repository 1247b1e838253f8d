import {accountRoutes} from '@hitoase/contract/accounts';
import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {PASSWORD} from '../../dev/seed/people';
import {
  button,
  confirm,
  expect,
  input,
  shown,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {unblock} from '../harness/safety';
import {formTeam, say, startChat} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const savedOn = page => page.evaluate(() => localStorage.getItem('lists'));

test('10: blocking a host hides their event and closes the direct chat', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id, title} = await hostEvent(ren);
  await aki.call(eventRoutes.join, {id});
  const chat = await aki.call(chatRoutes.openDirect, {eventId: id});
  await say(await world.connect(aki), chat.id, 'Is there parking?');
  const rens = await openApp(ren, {path: `/chats/${chat.id}`});
  await expect.poll(() => savedOn(rens)).toContain('parking');
  const page = await openApp(aki);

  await shown(page, title).click();
  await button(page, 'More').click();
  await confirm(page, 'Block Ren');
  await expect(
    shown(page, 'Future entries between you are cancelled'),
  ).toBeVisible();
  await confirm(page, 'Block');

  await expect(shown(page, 'No events yet')).toBeVisible();
  await expect(shown(rens, 'Not available')).toBeVisible();
  await expect.poll(() => savedOn(page)).not.toContain(title);
  await expect.poll(() => savedOn(rens)).not.toContain('parking');
  for (const path of [`/events/${id}`, `/chats/${chat.id}`]) {
    await page.goto(path);
    await expect(shown(page, 'Not available')).toBeVisible();
  }

  await page.goto('/blocked-users');
  await button(page, 'Unblock Ren').click();
  await confirm(page, 'Unblock');
  await expect(shown(page, "You haven't blocked anyone")).toBeVisible();
  await expect(shown(rens, 'Is there parking?')).toBeVisible();
  await expect(shown(rens, 'Live')).toBeVisible();
});

test('a long press blocks a teammate, whose messages leave both open chats', async ({
  world,
  openApp,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  await say(rens, id, 'From Ren');
  await say(akis, id, 'From Aki');
  const path = `/chats/${id}`;
  const [page, other] = [
    await openApp(aki, {path}),
    await openApp(ren, {path}),
  ];

  await button(page, 'From Ren').click({delay: 700});
  await confirm(page, 'Block Ren');
  await button(page, 'Block').click();

  for (const [phone, left] of [
    [page, 'From Aki'],
    [other, 'From Ren'],
  ]) {
    await expect(shown(phone, /^From /)).toHaveText([left]);
  }
  await unblock(aki, ren);
  await expect(shown(other, /^From /)).toHaveCount(2);
});

test('an event, its photo, its host, a tournament and a team can each be reported', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const photo = await approvedPicture(world, ren);
  const {id} = await hostEvent(ren, {photoIds: [photo.id]});
  const cup = await hostTournament(ren, {
    accepted: ['Owls', 'Jets'],
    drawn: true,
  });
  const page = await openApp(aki, {path: `/events/${id}`});

  async function report(opener, name) {
    await button(page, opener).click();
    await button(page, name).click();
    const sheet = page.getByRole('dialog', {name});
    await expect(sheet.getByRole('textbox')).toHaveValue('');
    await sheet.getByRole('radio').first().click();
    await sheet.getByRole('textbox').fill('Please look at this');
    await button(sheet, 'Send report').click();
    return sheet;
  }

  await expect(await report('More', 'Report event')).toBeHidden();
  await expect(await report(/photo 1/i, 'Report photo')).toBeHidden();
  await expect(await report(/^Ren/, 'Report user')).toBeHidden();
  await expect(await report('More', 'Report event')).toContainText('already');
  await page.goto(`/tournaments/${cup.id}`);
  await expect(await report('More', 'Report tournament')).toBeHidden();
  await page.getByRole('tab', {name: 'Entries'}).click();
  await expect(await report(/for Owls/, 'Report team')).toBeHidden();
  await expect(await report(/^Jets/, 'Report team')).toBeHidden();

  const {rows} = await world.pool.query(
    'select target_id from reports order by created_at',
  );
  expect(rows.flatMap(Object.values)).toEqual([
    id,
    photo.id,
    ren.id,
    cup.eventId,
    cup.teams.Owls.teamId,
    cup.teams.Jets.teamId,
  ]);
});

test('deleting the account lists what follows, then asks for the password', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  await hostEvent(aki);
  await formTeam(aki, ren);
  const page = await openApp(aki, {path: '/delete-account'});

  await expect(shown(page, '1 event will be cancelled')).toBeVisible();
  await expect(shown(page, 'Passes to Ren')).toBeVisible();
  await button(page, 'Continue').click();
  await input(page, 'Password').fill('not-my-password');
  await confirm(page, 'Delete my account');
  await expect(shown(page, 'Check the marked fields')).toBeVisible();
  await input(page, 'Password').fill(PASSWORD);
  await confirm(page, 'Delete my account');

  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Please sign in again')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(aki.id);
});

test('a sign-in ended elsewhere is not taken for a deleted account', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const page = await openApp(aki, {path: '/delete-account'});
  await button(page, 'Continue').click();
  await input(page, 'Password').fill(PASSWORD);
  await page.route('**/me', route => route.abort());
  await confirm(page, 'Delete my account');
  await expect(button(page.getByRole('dialog'), 'Try again')).toBeVisible();

  await world.call(accountRoutes.revoke, aki.tokens);

  await expect(shown(page, "We couldn't confirm the deletion")).toBeVisible();
  await expect(shown(page, 'Your account has been deleted')).toBeHidden();
});
