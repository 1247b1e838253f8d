import {formatDate} from '../../translations/formats';
import {
  button,
  choose,
  expect,
  shown,
  stored,
  tab,
  test,
} from '../harness/browserTest';
import {daysAhead, eventWithEntrants, hostEvent} from '../harness/events';

const heading = (page, name) => page.getByRole('heading', {name});
const cards = page => button(page, /Gymnasium/);

const setPhoneClock = (page, moment) =>
  page.evaluate(target => {
    const [now, shift] = [Date.now, target - Date.now()];
    Date.now = () => now() + shift;
  }, Date.parse(moment));

test('Home, Calendar, a pin and its list agree on new events', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  const later = {
    startsAt: daysAhead(30, '19:00'),
    endsAt: daysAhead(30, '21:00'),
  };
  const page = await openApp(await world.signUp(), {
    now: daysAhead(0, '12:00'),
  });
  await tab(page, 'Calendar').click();
  await button(page, '+30 days').click();
  await page.waitForLoadState('networkidle');
  await hostEvent(host, {...later, startsAt: daysAhead(29, '19:00')});
  await tab(page, 'Map').click();
  await expect(shown(page, '1 event in this area')).toBeVisible();
  await hostEvent(host, later);

  await button(page, 'Futsal, 1 event').click();

  await expect(heading(page, '2 events here')).toBeVisible();
  await expect(button(page, 'Futsal, 2 events')).toBeVisible();
  const weekday = days => formatDate(daysAhead(days), 'dayTitle', 'en');
  await expect(heading(page, weekday(30))).toBeVisible();
  await expect(heading(page, weekday(29))).toBeHidden();
  for (const name of ['Home', 'Calendar']) {
    await tab(page, name).click();
    await expect(heading(page, '2 events here')).toBeHidden();
    await expect(cards(page)).toHaveCount(2);
  }
});

test("Back from an event doesn't load Home's pages again", async ({
  world,
  openApp,
}) => {
  const {id} = await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp());
  await cards(page).click();
  // Home also reloads when the socket first connects.
  await expect.poll(() => world.isWatched(id)).toBe(true);
  await expect(shown(page, 'Bring indoor shoes.')).toBeVisible();
  const paths = [];
  page.on('request', request => paths.push(new URL(request.url()).pathname));

  await button(page, 'Back').click();
  await tab(page, 'Inbox').click();

  await expect(shown(page, 'No chats yet')).toBeVisible();
  expect(paths).not.toContain('/events');
});

test('open screens follow the clock past midnight and past a start', async ({
  world,
  openApp,
}) => {
  const startsAt = daysAhead(3, '19:00');
  await hostEvent(await world.signUp(), {startsAt});
  const page = await openApp(await world.signUp(), {
    now: daysAhead(2, '23:00'),
  });
  await expect(heading(page, 'Tomorrow')).toBeVisible();

  await setPhoneClock(page, daysAhead(3, '00:00'));
  await expect(heading(page, 'Today')).toBeVisible();

  await cards(page).click();
  await expect(button(page, 'Join')).toBeVisible();
  await setPhoneClock(page, startsAt);
  await expect(button(page, 'Join')).toBeHidden();
});

test('someone who only waited is not told that they took part', async ({
  world,
  openApp,
}) => {
  const {players, id} = await eventWithEntrants(world, 3);
  await world.pool.query(`update events set state = 'finished' where id = $1`, [
    id,
  ]);
  const page = await openApp(players[2], {path: '/schedule'});

  await tab(page, 'Past').click();

  await expect(cards(page)).toContainText('No place came free');
});

test('a month whose dots did not load says so', async ({world, openApp}) => {
  await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp(), {now: daysAhead(3)});
  await expect(cards(page)).toBeVisible();
  await page.route(`${world.url}/calendar*`, route => route.abort());
  await button(page, /^Date:/).click();
  await expect(shown(page, /couldn't load which days/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();

  await expect(page.getByRole('radio', {name: /has events/})).toBeVisible();
});

test("the map fits a prefecture's events, and follows the profile's prefecture", async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  const shizuoka = {region: 'shizuoka', sport: 'golf'};
  await hostEvent(host, {region: 'osaka', lat: 34.69, lng: 135.53});
  await hostEvent(host, {...shizuoka, lat: 34.71, lng: 137.73});
  await hostEvent(host, {...shizuoka, lat: 35.1, lng: 139.07});
  const page = await openApp(host, {path: '/map', permissions: []});
  await expect(shown(page, 'No events in this area')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Edit profile').click();
  await choose(page, 'Prefecture', 'Osaka');
  await button(page, 'Save').click();
  await tab(page, 'Map').click();
  await expect(button(page, 'Futsal, 1 event')).toBeInViewport();

  await choose(page, 'Prefecture', 'Shizuoka');
  await expect(button(page, 'Golf, 1 event')).toHaveCount(2);
});

test("a badge's banner is not shown again when the server never heard of it", async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signUp());
  await expect(shown(page, 'Pioneer')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('celebrated-badges');
  await world.pool.query('update user_badges set seen = false');

  const toldAgain = page.waitForRequest(/pioneer\/seen/);
  await page.reload();
  await toldAgain;

  expect(await shown(page, 'Pioneer').count()).toBe(0);
});
