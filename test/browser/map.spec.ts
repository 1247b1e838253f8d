import {button, expect, shown, stored, test} from '../harness/browserTest';
import {daysAhead, hostEvent} from '../harness/events';

const map = page => page.getByRole('application', {name: 'Map of events'});
const osaka = {region: 'osaka', lat: 34.69, lng: 135.53};

test('acceptance 12: with location denied, the map shows the profile region', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  await hostEvent(host, osaka);
  await hostEvent(host, {
    ...osaka,
    title: 'Late game',
    startsAt: daysAhead(3, '20:00'),
  });
  await hostEvent(host, {...osaka, sport: 'tennis', lng: 135.535});
  const page = await openApp(await world.signUp('Hana', {region: 'osaka'}), {
    permissions: [],
  });

  await page.getByRole('tab', {name: 'Map'}).click();

  await expect(shown(page, '3 events in this area')).toBeVisible();
  await expect(map(page)).toHaveAttribute('data-centre', '34.686,135.520');
  await button(page, '3 events').click();
  await expect(button(page, 'Tennis, 1 event')).toBeVisible();
  await button(page, 'Futsal, 2 events').click();
  await expect(button(page, /Friday night futsal/)).toBeVisible();
  await button(page, /Late game/).click();
  await expect(button(page, 'Join')).toBeVisible();
});

test('with location allowed, the map goes to the user', async ({
  world,
  openApp,
}) => {
  await hostEvent(await world.signUp(), osaka);
  const page = await openApp(await world.signUp(), {
    path: '/map',
    permissions: ['geolocation'],
    geolocation: {latitude: 34.7, longitude: 135.5},
  });

  await expect(map(page)).toHaveAttribute('data-centre', '34.700,135.500');
  await expect(button(page, 'Futsal, 1 event')).toBeVisible();
});

test('a late location leaves a map that the user has moved', async ({
  world,
  openApp,
}) => {
  await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp());
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = found => {
      window.giveFix = () =>
        found({coords: {latitude: 34.7, longitude: 135.5}});
    };
  });
  await page.getByRole('tab', {name: 'Map'}).click();
  await expect(shown(page, '1 event in this area')).toBeVisible();
  await map(page).hover();
  await page.mouse.wheel(0, -1200);
  await expect(shown(page, 'No events in this area')).toBeVisible();
  const centre = await map(page).getAttribute('data-centre');

  await page.evaluate(() => window.giveFix());

  const filter = page.getByRole('checkbox', {name: 'Tournaments'});
  await filter.click();
  await expect(filter).toBeChecked();
  await expect(map(page)).toHaveAttribute('data-centre', centre);
});

test('opened offline, the map shows saved pins and a banner', async ({
  world,
  openApp,
}) => {
  await hostEvent(await world.signUp());
  const page = await openApp(await world.signUp());
  await expect(button(page, /Friday night futsal/)).toBeVisible();
  await page.getByRole('tab', {name: 'Map'}).click();
  await expect.poll(() => stored(page)).toContain('[139.6606,35.6247,');

  await page.route(`${world.url}/**`, route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', {value: false}),
  );
  await page.reload();
  await map(page).dblclick();

  await expect(shown(page, "You're offline")).toBeVisible();
  await button(page, 'Futsal, 1 event').click();
  await expect(button(page, /Friday night futsal/)).toBeVisible();
});
