import {
  button,
  expect,
  input,
  shown,
  tab,
  test as browserTest,
} from '../harness/browserTest';
import {released, upgradedWorld} from '../harness/released';

const test = browserTest.extend({world: upgradedWorld});
const {conversationId, eventId, phone, tournaments} = released;

/** Today's app on Aki's phone, as version 1.0.0 left it. */
async function openUpgradedApp(page, path) {
  const restore = await page.addInitScript(
    items => Object.assign(localStorage, items),
    {...phone.asyncStorage, session: phone.keychain},
  );
  await page.goto(path);
  await restore.dispose();
}

test('what 1.0.0 saved on a phone opens with the server out of reach', async ({
  world,
  openApp,
}) => {
  const page = await openApp(undefined, {now: released.savedAt});
  await page.route(`${world.url}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());

  await openUpgradedApp(page, '/');
  await expect(shown(page, 'Friday night futsal')).toBeVisible();
  await expect(button(page, 'Prefecture: Tokyo')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(shown(page, 'Pandas')).toBeVisible();

  await tab(page, /^Inbox/).click();
  await button(page, /^Pandas/).click();
  await expect(shown(page, 'Kick-off is at ten.')).toBeVisible();
  await expect(shown(page.getByRole('log'), 'Running late')).toBeVisible();
  await expect(input(page, 'Message')).toHaveValue('Who has the bibs');

  await page.goto(`/events/${eventId}`);
  await expect(shown(page, 'Bring indoor shoes.')).toBeVisible();

  await page.goto(`/tournaments/${tournaments.runningKnockout}`);
  await expect(shown(page, 'Komazawa Cup')).toBeVisible();
  await button(page, 'Open').click();
  await expect(input(page, 'Pandas Shoot-out')).toHaveValue('1');

  await page.goto('/settings');
  await expect(button(page, /^Theme/)).toContainText('Dark');
  await expect(page.getByRole('switch', {name: /crash/i})).toBeChecked();
});

test('a score and a message that 1.0.0 had not sent go through', async ({
  world,
  openApp,
}) => {
  const read = async path => (await world.apiOf('ren').get(path)).data;
  const league = `/tournaments/${tournaments.runningLeague}`;
  const page = await openApp(undefined, {now: released.savedAt});
  // The saved lists name photos at the address that the server had then.
  await page.route(`${released.publicUrl}/**`, route => route.abort());

  await openUpgradedApp(page, league);
  await button(page, 'Open').click();
  await expect(input(page, 'Pandas score')).toHaveValue('7');
  await button(page, 'Save result').click();
  await expect
    .poll(async () => (await read(league)).standings[0])
    .toMatchObject({teamId: released.teams.Pandas, won: 3, goalsFor: 12});

  await page.goto(`/chats/${conversationId}`);
  await button(page, 'Try again').click();
  await expect
    .poll(async () => {
      const {items} = await read(`/conversations/${conversationId}/messages`);
      return items.filter(({text}) => text === 'Running late');
    })
    .toHaveLength(1);
});
