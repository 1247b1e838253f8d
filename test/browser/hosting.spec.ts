import {eventRoutes} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import {teamRoutes} from '@hitoase/contract/teams';
import {PASSWORD} from '../../dev/seed/people';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  pickTime,
  shown,
  tab,
  test,
} from '../harness/browserTest';
import {
  daysAhead,
  eventWithEntrants,
  fillWithCrowd,
  hostEvent,
  hostTournamentEvent,
} from '../harness/events';
import {dragMapUp} from '../harness/venues';

async function signUp(page, nickname) {
  await button(page, 'Create an account').click();
  await input(page, 'Nickname').fill(nickname);
  await input(page, 'E-mail').fill(`${nickname}@example.jp`);
  await input(page, 'Password').fill(PASSWORD);
  await choose(page, 'Prefecture', 'Tokyo');
  await button(page, 'Sign up').click();
  await button(page, "Don't allow").click();
  return page;
}

test('two people sign up; one hosts and watches the other take a place', async ({
  openApp,
}) => {
  const aki = await signUp(
    await openApp(undefined, {viewport: {width: 320, height: 568}}),
    'Aki',
  );
  await button(aki, 'Create').click();
  await input(aki, 'Title').fill('Evening kickabout');
  await choose(aki, 'Sport', 'Futsal');
  await pickTime(aki, 'Starts', '2020-01-01T19:00');
  await button(aki, /^Venue:/).click();
  await expect(button(aki, /Yoyogi Park/)).toBeVisible();
  await aki.context().setOffline(true);
  await expect(shown(aki, /^You're offline$/)).toBeVisible();
  await input(aki, 'Search by name or city').fill('ｺﾏｻﾞﾜ');
  await expect(shown(aki, 'Not on this phone yet')).toBeVisible();
  await aki.context().setOffline(false);
  await button(aki, /Komazawa Olympic Park/).click();
  await button(aki, 'Use this place').click();
  await input(aki, 'Fee (¥)').fill('１，５００');
  await input(aki, 'Capacity').fill('10');
  await button(aki, 'Save').click();
  await expect(shown(aki, 'The start must be in the future.')).toBeInViewport();
  await pickTime(aki, 'Starts', `${japanDay(daysAhead(3))}T19:00`);
  await button(aki, 'Save').click();
  await button(aki, /0 of 10 joined/).click();
  await expect(shown(aki, 'Nobody has joined')).toBeVisible();

  const ren = await signUp(await openApp(), 'Ren');
  await button(ren, /19:00 – 21:00 Evening kickabout Komazawa.*¥1,500/).click();
  await button(ren, 'Join').click();

  await expect(shown(ren, 'You have a place.')).toBeVisible();
  await expect(button(aki, 'Options for Ren')).toBeVisible();
});

test('a host removes, edits and cancels while an entrant watches', async ({
  world,
  openApp,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  const page = await openApp(host, {path: `/events/${id}`});
  const waiting = await openApp(players[2], {path: `/events/${id}`});

  await button(page, /2 of 2 joined/).click();
  await tab(page, 'Waiting 1').click();
  await expect(button(page, 'Options for Player 3')).toBeVisible();
  await tab(page, 'Joined 2').click();
  await button(page, 'Options for Player 1').click();
  await button(page, /^Remove from event/).click();
  await button(page, 'Remove').click();
  await expect(tab(page, 'Waiting 0')).toBeVisible();
  await expect(shown(waiting, 'You have a place.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Edit').click();
  await input(page, 'Description').fill('Meet at gate 2.');
  await host.call(eventRoutes.edit, {id, levelNote: 'Set on a tablet'});
  await button(page, 'Save').click();
  await expect(shown(waiting, 'Meet at gate 2.')).toBeVisible();
  await expect(shown(waiting, 'Set on a tablet')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Cancel event').click();
  await input(page, 'Reason').fill('Typhoon');
  await confirm(page, 'Cancel event');
  await expect(shown(waiting, 'Why it was cancelled: Typhoon')).toBeVisible();
  await expect(button(waiting, 'Cancel entry')).toBeHidden();
  await expect(button(page, 'Edit')).toBeHidden();
});

test('an event is hosted again, for a team and at a dragged pin, then shared', async ({
  world,
  openApp,
}) => {
  const host = await world.signUp('Aki');
  await host.call(teamRoutes.create, {name: 'Setagaya FC', sport: 'futsal'});
  const first = await hostEvent(host);
  const page = await openApp(host, {path: '/profile'});
  await button(page, 'My schedule 1 coming up').click();
  await button(page, /Friday night futsal.*Hosting/).click();
  await button(page, 'More').click();
  await button(page, /^Host again/).click();

  await button(page, /^Venue:/).click();
  await input(page, 'Search by name or city').fill('Riverbank pitch B');
  await button(page, /^Drop a pin/).click();
  await expect(button(page, 'Prefecture: Tokyo')).toBeVisible();
  await dragMapUp(page, 120);
  await expect(button(page, 'Prefecture: Kanagawa')).toBeVisible();
  await choose(page, 'Prefecture', 'Chiba');
  await button(page, 'Use this place').click();
  await choose(page, 'Host as', 'Setagaya FC');
  await button(page, 'Save').click();

  await expect(shown(page, 'Host · Setagaya FC')).toBeVisible();
  const [, second] = (await host.call(eventRoutes.schedule, {})).items;
  expect(second).toMatchObject({
    title: first.title,
    startsAt: daysAhead(10, '19:00'),
    endsAt: daysAhead(10, '21:00'),
    venueName: 'Riverbank pitch B',
    region: 'chiba',
  });
  expect(second.lat).toBeLessThan(first.lat);
  await button(page, 'Share').click();
  await expect(
    shown(page, `${world.url}/open/events/${second.id}`),
  ).toBeVisible();
});

test('a list of 500 entrants lets go of the rows it has passed', async ({
  world,
  openApp,
}) => {
  const {id, host} = await eventWithEntrants(world, 0, {capacity: 500});
  await fillWithCrowd(world, id, 500);
  const page = await openApp(host, {path: `/events/${id}/entrants`});

  const earlyRow = button(page, 'Options for Runner 5');
  await earlyRow.hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 6000);
        return shown(page, 'Runner 500').count();
      },
      {intervals: [100]},
    )
    .toBe(1);

  // Not a count of rows: the faster the scroll, the more the list draws ahead.
  await expect(earlyRow).toHaveCount(0);
});

test("a link to a tournament's event opens the tournament", async ({
  world,
  openApp,
}) => {
  const host = await world.signUp();
  const {id, tournamentId} = await hostTournamentEvent(host);

  const page = await openApp(host, {path: `/events/${id}`});

  await expect(page).toHaveURL(new RegExp(`/tournaments/${tournamentId}`));
});
