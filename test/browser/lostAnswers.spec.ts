import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import {
  button,
  confirm,
  expect,
  input,
  loseAnswer,
  pickTime,
  shown,
  test,
} from '../harness/browserTest';
import {daysAhead, hostEvent} from '../harness/events';

const scheduleOf = async host =>
  (await host.call(eventRoutes.schedule, {})).items;

/** The event form, filled in from an earlier event. */
async function hostAgain(world, openApp) {
  const host = await world.signUp();
  const {id} = await hostEvent(host);
  const page = await openApp(host, {path: `/events/${id}`});
  await button(page, 'More').click();
  await button(page, /^Host again/).click();
  return {host, page, id};
}

/** Keeps the next such request waiting until the returned function is called. */
async function holdRequest(page, url) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.continue()), {
    times: 1,
  });
  return release;
}

/** The second tap comes as soon as the first has taken its button away. */
async function doubleTap(target) {
  await target.hover();
  const {mouse} = target.page();
  const tap = () => mouse.down().then(() => mouse.up());
  const element = await target.elementHandle();
  await tap();
  await target.page().waitForFunction(node => !node.offsetParent, element);
  await tap();
}

test('an event saved again with a mended title is one event', async ({
  world,
  openApp,
}) => {
  const {host, page} = await hostAgain(world, openApp);
  await input(page, 'Title').fill('Fustal');
  const firstTry = page.waitForRequest(`${world.url}/events`);
  await loseAnswer(page, `${world.url}/events`);
  await button(page, 'Save').click();
  await expect(shown(page, /whether that went through/)).toBeVisible();
  await confirm(page, 'Not now');
  await button(page, 'Back').click();
  await expect(shown(page, /may have been saved/)).toBeVisible();
  await confirm(page, 'Keep editing');

  await input(page, 'Title').fill('Futsal');
  await button(page, 'Save').click();

  await expect(button(page, 'Join')).toBeVisible();
  // The first try may also arrive last.
  await host.call(eventRoutes.create, (await firstTry).postDataJSON());
  expect(await scheduleOf(host)).toMatchObject([{}, {title: 'Futsal'}]);
});

test('a fee put back after a lost answer is saved', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  const {id} = await hostEvent(host, {feeYen: 500});
  const page = await openApp(host, {path: `/events/${id}/edit`});
  await input(page, 'Fee (¥)').fill('5000');
  await loseAnswer(page, `${world.url}/events/${id}`);
  await button(page, 'Save').click();
  await confirm(page, 'Not now');
  expect(await scheduleOf(host)).toMatchObject([{feeYen: 5000}]);

  await input(page, 'Fee (¥)').fill('500');
  await button(page, 'Save').click();

  await expect(shown(page, 'Your changes are saved')).toBeVisible();
  expect(await scheduleOf(host)).toMatchObject([{feeYen: 500}]);
});

test('Edit profile leaves what another device changed', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const page = await openApp(aki, {path: '/profile/edit'});
  await input(page, 'Nickname').fill('Akira');
  await aki.call(accountRoutes.update, {region: 'osaka'});

  await button(page, 'Save').click();

  await expect
    .poll(() => aki.call(accountRoutes.me))
    .toMatchObject({nickname: 'Akira', region: 'osaka'});
});

test('the answer to a form that was left is reported, and opens nothing', async ({
  world,
  openApp,
}) => {
  const {page, id} = await hostAgain(world, openApp);
  async function saveAndLeave() {
    const answer = await holdRequest(page, `${world.url}/events`);
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(button(page, 'More')).toBeVisible();
    answer();
  }

  await saveAndLeave();
  await expect(shown(page, /published/)).toBeVisible();
  await expect(page).toHaveURL(`/events/${id}`);

  await button(page, 'More').click();
  await button(page, /^Host again/).click();
  await pickTime(page, 'Starts', `${japanDay(daysAhead(-1))}T19:00`);
  await saveAndLeave();
  await expect(
    shown(page, "That wasn't saved. The start must be in the future."),
  ).toBeVisible();
});

test('a double tap presses nothing on the next screen', async ({
  world,
  openApp,
}) => {
  const {host, page} = await hostAgain(world, openApp);
  const writes = [];
  page.on('request', request => {
    if (request.method() !== 'GET' && request.url().includes('/events')) {
      writes.push(request.method());
    }
  });
  await button(page, /^Venue:/).click();
  await button(page, /^Drop a pin/).click();
  await expect(input(page, 'Venue name')).toHaveValue('Komazawa Gymnasium');

  await doubleTap(button(page, 'Use this place'));
  await pickTime(page, 'Ends', `${japanDay(daysAhead(10))}T17:00`);
  await pickTime(page, 'Starts', `${japanDay(daysAhead(10))}T09:00`);
  await doubleTap(button(page, 'Save'));

  await button(page, 'Join').hover();
  expect(writes).toEqual(['POST']);
  expect(await scheduleOf(host)).toMatchObject([
    {},
    {endsAt: daysAhead(10, '17:00'), myEntry: null},
  ]);
});
