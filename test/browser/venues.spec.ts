import {
  button,
  choose,
  expect,
  input,
  shown,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';
import {dragMapUp} from '../harness/venues';

test('the host chooses the prefecture near a border, and when there is no answer', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  await hostEvent(host, {venueName: 'Riverbank pitch B'});
  const page = await openApp(host, {path: '/new-event'});
  const use = button(page, 'Use this place');

  await button(page, /^Venue:/).click();
  await expect(button(page, /^Riverbank pitch B Used before/)).toBeVisible();
  await input(page, 'Search by name or city').fill(
    'どこか遠くの町1-2-3 '.repeat(60),
  );
  await expect(shown(page, 'No match')).toBeVisible();
  await input(page, 'Search by name or city').fill('Our field');
  await button(page, /^Drop a pin/).click();
  await expect(button(page, 'Prefecture: Tokyo')).toBeVisible();

  await dragMapUp(page, 120);
  await expect(shown(page, /near a border/)).toBeVisible();
  await expect(use).toBeDisabled();
  await page.getByRole('radio', {name: 'Tokyo'}).click();
  await expect(use).toBeEnabled();

  await dragMapUp(page, 100);
  await expect(button(page, 'Prefecture: Kanagawa')).toBeVisible();
  await dragMapUp(page, -200);
  await expect(button(page, 'Prefecture: Tokyo')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, /^You're offline$/)).toBeVisible();
  await dragMapUp(page, 195);
  await expect(shown(page, /couldn't look up the prefecture/)).toBeVisible();
  await expect(use).toBeDisabled();
  await choose(page, 'Prefecture', 'Kanagawa');
  await use.click();
  await expect(button(page, 'Venue: Our field · Kanagawa')).toBeVisible();
});

test("an event's map opens full screen, and from there in Maps", async ({
  world,
  openApp,
}) => {
  const {id} = await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp(), {path: `/events/${id}`});
  await page.evaluate('window.open = url => void (window.opened = url); 0');

  await button(page, 'Open the map').click();
  await expect(page.getByRole('application')).toHaveAttribute(
    'data-centre',
    '35.625,139.661',
  );
  await button(page, 'Open in Maps').click();

  expect(await page.evaluate('window.opened')).toBe(
    'https://www.google.com/maps/search/?api=1&query=35.6247%2C139.6606',
  );
});
