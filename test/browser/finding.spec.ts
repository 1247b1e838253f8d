import {inJapan} from '@hitoase/contract/japanTime';
import {PASSWORD} from '../../dev/seed/people';
import {formatDate} from '../../translations/formats';
import {expectAccessible} from '../harness/accessibility';
import {
  button,
  choose,
  expect,
  input,
  shown,
  tab,
  test,
} from '../harness/browserTest';
import {daysAhead, hostEvent} from '../harness/events';

/** Keeps the phone on the day that `daysAhead` counts from. */
const now = daysAhead(0, '12:00');
const dayName = days => formatDate(daysAhead(days), 'day', 'en');
const cell = (page, days) =>
  page.getByRole('radio', {name: new RegExp(`^${dayName(days)}`)});
const cards = page => button(page, /Gymnasium/);

const inDays = days => ({
  startsAt: daysAhead(days, '19:00'),
  endsAt: daysAhead(days, '21:00'),
});

test('one set of filters serves the tabs, and the region is remembered', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  await hostEvent(host);
  await hostEvent(host, {title: 'Later golf', sport: 'golf', ...inDays(30)});
  await hostEvent(host, {title: 'Osaka game', region: 'osaka', ...inDays(4)});
  const page = await openApp(await world.signUp(), {now});
  await expect(cards(page)).toHaveCount(3);

  await button(page, '+30 days').click();
  await expect(cards(page)).toHaveText([/Later golf/]);
  await tab(page, 'Map').click();
  await expect(shown(page, /^\d+ \w+.* · .* in this area$/)).toBeVisible();
  await expect(button(page, 'Golf, 1 event')).toBeVisible();
  await tab(page, 'Calendar').click();
  await expect(cell(page, 30)).toBeChecked();
  await button(page, 'Today').click();
  await expect(cell(page, 0)).toBeChecked();

  await tab(page, 'Home').click();
  await choose(page, 'Sport', 'Futsal');
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('checkbox', {name: 'Tournaments'}).click();
  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);

  await choose(page, 'Prefecture', 'Osaka');
  await page.reload();
  await expect(cards(page)).toHaveText([/Osaka game/]);
});

/** 11 July 2040 is a Wednesday, and the Monday after it is Marine Day. */
const july = (day, time = '12:00') => `2040-07-${day}T${time}:00+09:00`;

async function hostJulyGames(world) {
  world.clock.set(july(11));
  const host = await world.signUp('Aki');
  for (const [title, day, changes] of [
    ['Friday', 13],
    ['Experts', 14, {beginnersWelcome: false, levelNote: 'Advanced'}],
    ['Tokyo', 14, {region: 'tokyo'}],
    ['はじめてのフットサル', 15],
    ['Next week', 21],
  ]) {
    await hostEvent(host, {
      title,
      startsAt: july(day, '10:00'),
      endsAt: july(day),
      region: 'hokkaido',
      beginnersWelcome: true,
      ...changes,
    });
  }
}

async function signUpIn(page, prefecture) {
  await input(page, 'Nickname').fill('Newcomer');
  await input(page, 'E-mail').fill(`${prefecture}@example.jp`);
  await input(page, 'Password').fill(PASSWORD);
  await choose(page, 'Prefecture', prefecture);
  await button(page, 'Sign up').click();
  await button(page, "Don't allow").click();
}

const checkbox = (page, name) => page.getByRole('checkbox', {name});

test("a newcomer has a place in a beginners' game nearby this weekend in four taps", async ({
  world,
  openApp,
}) => {
  await hostJulyGames(world);
  const page = await openApp(undefined, {path: '/sign-up', now: july(11)});
  await signUpIn(page, 'Hokkaido');
  await expect(button(page, 'Prefecture: Hokkaido')).toBeVisible();
  await expect(button(page, /Experts.*Advanced/)).toBeVisible();

  for (const target of [
    checkbox(page, 'This weekend'),
    checkbox(page, 'Beginners welcome'),
    cards(page),
    button(page, 'Join'),
  ]) {
    await expect(target).toHaveCount(1);
    await expect(target).toBeInViewport({ratio: 1});
    await target.click();
  }

  await expect(shown(page, 'You have a place.')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'はじめてのフットサル'}),
  ).toBeVisible();
});

test('a newcomer whose prefecture has no events starts on all Japan', async ({
  world,
  openApp,
}) => {
  await hostEvent(await world.signUp());
  const page = await openApp(undefined, {path: '/sign-up'});
  await signUpIn(page, 'Aomori');

  await expect(cards(page)).toHaveCount(1);
  await choose(page, 'Prefecture', 'Aomori');
  await expect(shown(page, 'No events yet – host one')).toBeVisible();
  await expect(button(page, 'Show all Japan')).toBeInViewport({ratio: 1});
});

test('the tabs share a search and the weekend, and a short list offers all Japan', async ({
  world,
  openApp,
}) => {
  await hostJulyGames(world);
  const page = await openApp(await world.signUp(), {now: july(11)});
  await choose(page, 'Prefecture', 'Hokkaido');
  await checkbox(page, 'This weekend').click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Show all Japan').click();
  await expect(cards(page)).toHaveCount(3);

  const search = page.getByRole('textbox', {name: 'Search events'});
  await search.pressSequentially('ﾊｼﾞﾒﾃ');
  await expect(cards(page)).toHaveText([/はじめて/]);
  await expect(search).toBeFocused();
  await tab(page, 'Map').click();
  await expect(button(page, 'Futsal, 1 event')).toBeVisible();
  await tab(page, 'Calendar').click();
  await expect(search).toHaveValue('ﾊｼﾞﾒﾃ');
  await expect(page.getByRole('radio', {name: /has events/})).toHaveText('15');
  await expect(page.getByRole('radio', {checked: true})).toHaveText([
    '14',
    '15',
  ]);
  await expect(page.getByRole('radio', {name: /Marine Day/})).toHaveText('16');

  await button(page, 'Clear search').click();
  await expect(search).toHaveValue('');
  await page.getByRole('radio', {name: /13 Jul/}).click();
  await expect(cards(page)).toHaveText([/Friday/]);
  await expect(checkbox(page, 'This weekend')).not.toBeChecked();

  // A short screen folds the month to a week, which leaves room for the day's events.
  const days = page.getByRole('radio');
  await expect(days).toHaveCount(31);
  await page.setViewportSize({width: 320, height: 568});
  await expect(days).toHaveCount(7);
  await button(page, 'Show the month').click();
  await expect(days).toHaveCount(31);
  await cards(page).scrollIntoViewIfNeeded();
  await page.getByRole('radio', {name: /15 Jul/}).click();
  await expect(days).toHaveCount(7);
  await expect(days.first()).toBeInViewport({ratio: 1});
  await expect(cards(page).first()).toBeInViewport({ratio: 0.9});
});

test("a host's card leads to their other events, and Share to a page that opens the app", async ({
  world,
  openApp,
}) => {
  await hostJulyGames(world);
  const page = await openApp(await world.signUp(), {now: july(11)});
  await cards(page).first().click();
  await expect(shown(page, 'Joined July 2040')).toBeVisible();
  await expect(shown(page, 'New host')).toBeVisible();
  await button(page, /^Aki/).click();
  await button(page.getByRole('dialog'), 'Show more').click();
  await button(page.getByRole('dialog'), /^Next week/).click();
  const heading = page.getByRole('heading', {name: 'Next week'});
  await expect(heading).toBeVisible();

  await button(page, 'Share').click();
  const [url] = /http\S+/.exec(
    await page.locator('.system-banner').textContent(),
  );
  const inApp = new URL(url.split('/open')[1], page.url()).href;
  await page.goto(url);
  await expect(heading).toBeVisible();
  await expect(shown(page, '2 places left')).toBeVisible();
  await expectAccessible(page);
  await page.goto(inApp);
  await expect(heading).toBeVisible();
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`dots follow Japan's days from ${timezoneId}`, async ({
    world,
    openApp,
  }) => {
    const dateIn = days => inJapan(daysAhead(days));
    let friday = 1;
    // The first Friday of next month, so that its Saturday is in view too.
    while (
      dateIn(friday).getDay() !== 5 ||
      dateIn(friday).getMonth() === dateIn(0).getMonth()
    ) {
      friday++;
    }
    const host = await world.signUp();
    const startsAt = daysAhead(friday, '22:00');
    await hostEvent(host, {startsAt, endsAt: daysAhead(friday + 1, '00:00')});
    await hostEvent(host, {
      title: 'Night run',
      sport: 'running',
      startsAt,
      endsAt: daysAhead(friday + 1, '01:00'),
    });
    const page = await openApp(host, {path: '/calendar', timezoneId, now});
    const dotted = page.getByRole('radio', {name: /has events/});
    const numbers = [friday, friday + 1].map(
      days => `${dateIn(days).getDate()}`,
    );

    await button(page, 'Next month').click();
    await choose(page, 'Sport', 'Futsal');
    await expect(dotted).toHaveText(numbers.slice(0, 1));

    await choose(page, 'Sport', 'Running');
    await expect(dotted).toHaveText(numbers);
    await cell(page, friday + 1).click();
    await expect(cards(page)).toHaveText([/Night run/]);
  });
}

test('an empty day and an empty Home lead to hosting', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signUp(), {
    path: '/calendar',
    viewport: {width: 320, height: 640},
  });
  await expect(button(page, 'Create')).toBeInViewport({ratio: 1});
  await tab(page, 'Home').click();
  await expect(shown(page, 'No events yet – host one')).toBeVisible();

  await button(page, 'Create').click();
  await expect(
    page.getByRole('heading', {name: 'Host an event'}),
  ).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Host').click();
  await button(page, /^Host a tournament/).click();
  await expect(
    page.getByRole('heading', {name: 'Host a tournament'}),
  ).toBeVisible();
});
