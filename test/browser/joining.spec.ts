import {eventRoutes} from '@hitoase/contract/events';
import {
  button,
  confirm,
  expect,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';

const card = page => button(page, /Friday night futsal/);

test('acceptance 1: the last place fills the event', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp('Aki');
  const {id} = await hostEvent(host);
  await host.call(eventRoutes.join, {id});
  const hostPage = await openApp(host, {path: `/events/${id}`});
  const second = await openApp(await world.signUp('Ren'));
  const third = await openApp(await world.signUp('Yui'));
  await expect(card(third)).toContainText('1/2');

  await card(second).click();
  await button(second, 'Join').click();

  await expect(shown(second, 'You have a place.')).toBeVisible();
  await button(hostPage, /2 of 2 joined Full/).click();
  await expect(button(hostPage, 'Options for Ren')).toBeVisible();
  await expect(card(third)).toContainText('2/2');
  await card(third).click();
  await button(third, 'Join waitlist').click();
  await expect(shown(third, "You're number 1 on the waitlist.")).toBeVisible();
});

test('acceptance 2: a cancellation promotes the waitlist', async ({
  world,
  openApp,
}) => {
  const players = [
    await world.signUp('Aki'),
    await world.signUp('Ren'),
    await world.signUp('Yui'),
  ];
  const [host, leaver, waiter] = players;
  const {id} = await hostEvent(host);
  for (const player of players) {
    await player.call(eventRoutes.join, {id});
  }
  const waiting = await openApp(waiter);
  await expect(card(waiting)).toContainText('Waitlisted');
  const leaving = await openApp(leaver, {path: `/events/${id}`});

  await button(leaving, 'Cancel entry').click();
  await confirm(leaving, 'Cancel entry');

  await button(waiting, /You're in!/).click();
  await expect(shown(waiting, 'You have a place.')).toBeVisible();
  await expect
    .poll(() => world.pushes.sentTo(waiter.id))
    .toMatchObject([{kind: 'waitlist-promoted'}]);

  await button(waiting, 'Back').click();
  // Opening its banner has marked it read.
  await button(waiting, 'Notifications').click();
  await expect(shown(waiting, 'A place opened up')).toBeVisible();
  await button(waiting, 'Back').click();
  await expect(button(waiting, 'Notifications')).toBeVisible();
});

test('a server error on Join or on a refresh offers a retry', async ({
  world,
  openApp,
}) => {
  const {id} = await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp(), {path: `/events/${id}`});
  await page.route('**/entry', route => route.fulfill({status: 502}), {
    times: 1,
  });

  await button(page, 'Join').click();
  await confirm(page, 'Try again');

  await expect(shown(page, 'You have a place.')).toBeVisible();

  // The pushed count arrives, but doesn't pass for a refresh.
  await expect.poll(() => stored(page)).toContain('indoor shoes');
  const read = `${world.url}/events/${id}`;
  await page.route(read, route => route.fulfill({status: 500}));
  await page.reload();
  await expect(shown(page, "Couldn't refresh.")).toBeVisible();
  await expect.poll(() => world.isWatched(id)).toBe(true);
  await page.route(read, () => {});
  await (await world.signUp()).call(eventRoutes.join, {id});
  await expect(shown(page, '2 of 2 joined')).toBeVisible();
  await expect(shown(page, "Couldn't refresh.")).toBeVisible();
});

test('opened offline, the app shows what it saved and disables Join', async ({
  world,
  openApp,
}) => {
  await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp());
  await card(page).click();
  await expect.poll(() => stored(page)).toContain('indoor shoes');

  // A phone has its bundle with it, so only the server is out of reach.
  await page.route(`${world.url}/**`, route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.goto('/');

  await expect(shown(page, "You're offline")).toBeVisible();
  await card(page).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(shown(page, "You're offline")).toBeVisible();
});

test('the first restricted join asks for a gender', async ({
  world,
  openApp,
}) => {
  const {id} = await hostEvent(await world.signUp(), {
    genderCondition: 'female',
  });
  const page = await openApp(await world.signUp(), {path: `/events/${id}`});

  await button(page, 'Join').click();
  await page.getByRole('radio', {name: 'Female'}).click();

  await expect(shown(page, 'You have a place.')).toBeVisible();
});
