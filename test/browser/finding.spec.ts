import {inJapan} from '@hitoase/contract/japanTime';
import {formatDate} from '../../translations/formats';
import {button, choose, expect, shown, tab, test} from '../harness/browserTest';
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
