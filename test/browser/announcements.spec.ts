import {readFile} from 'node:fs/promises';
import {announcementRoutes} from '@hitoase/contract/announcements';
import {eventRoutes} from '@hitoase/contract/events';
import {
  button,
  confirm,
  expect,
  input,
  loseAnswer,
  shown,
  tab,
  test,
} from '../harness/browserTest';
import {eventWithEntrants, fillWithCrowd, hostEvent} from '../harness/events';
import {hostTournament} from '../harness/tournaments';

test('an announcement to twelve takes three taps from Home, and arrives once', async ({
  world,
  openApp,
}) => {
  const [host, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id} = await hostEvent(host, {capacity: 12});
  await fillWithCrowd(world, id, 11);
  await ren.call(eventRoutes.join, {id});
  const reader = await openApp(ren, {path: `/events/${id}`});
  const page = await openApp(host);

  await button(page, /Friday night futsal/).click();
  await button(page, 'Announce to everyone').click();
  await expect(input(page, 'Message')).toBeFocused();
  await page.keyboard.type("Rain, we're in gym 2");
  await loseAnswer(page, '**/announcements');
  await button(page, 'Send').click();

  await expect(button(reader, /^Announcement · .*gym 2/)).toBeVisible();
  await confirm(page, 'Try again');
  await expect(button(page, /^Announcement · .*gym 2/)).toBeVisible();
  const told = await world.pool.query(
    "select from notifications where kind = 'announcement'",
  );
  expect(told.rowCount).toBe(12);
});

test('a host announces a new description, frees a place and checks people in', async ({
  world,
  openApp,
}) => {
  const {id, host, startsAt} = await eventWithEntrants(world, 3);
  const page = await openApp(host, {
    path: `/events/${id}`,
    timezoneId: 'America/Los_Angeles',
  });

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `DTSTART:${startsAt.replace(/[-:]|\.000/g, '')}`,
  );

  await button(page, 'More').click();
  await button(page, 'Edit event').click();
  await input(page, 'Description').fill('Bring a white shirt.');
  await button(page, 'Save').click();
  await button(page, 'Write an announcement').click();
  await button(page, 'Send').click();
  await expect(button(page, /^Announcement · .*white shirt/)).toBeVisible();

  await button(page, /2 of 2 joined/).click();
  await button(page, 'Options for Player 1').click();
  await button(page, /Cancel their entry/).click();
  await confirm(page, 'Cancel entry');
  await tab(page, 'Check-in').click();
  for (const name of ['Player 2: Came', 'Player 3: Came', 'Player 3: Paid']) {
    await page.getByRole('checkbox', {name}).click();
    await expect(page.getByRole('checkbox', {name})).toBeChecked();
  }
  await expect(shown(page, /^(2 of 2|1 of 2|¥1,200)$/)).toHaveText([
    '2 of 2',
    '¥1,200',
    '1 of 2',
  ]);
});

test("a tournament's announcement shows live on its page, to spectators and on the big screen", async ({
  world,
  openApp,
  context,
}) => {
  const organiser = await world.signUp('Aki');
  const cup = await hostTournament(organiser, {guests: 'ABCD', drawn: true});
  const {url} = await cup.call('openSpectatorLink');
  const pages = [await context.newPage(), await context.newPage()];
  await pages[0].goto(url);
  await pages[1].goto(`${url}/screen`);
  pages.push(
    await openApp(await world.signUp('Ren'), {path: `/tournaments/${cup.id}`}),
  );
  await expect.poll(() => world.isWatched(cup.id)).toBe(true);
  const text = 'The <b>final</b> starts at 14:45';

  await organiser.call(announcementRoutes.create, {id: cup.eventId, text});

  for (const page of pages) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test("an announcement posted before the viewer is in the tournament's room shows once they are", async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {eventId} = await hostTournament(aki);
  const announce = text =>
    aki.call(announcementRoutes.create, {id: eventId, text});
  await announce('Doors open at 9');
  let letIn;
  const held = new Promise(resolve => (letIn = resolve));
  world.io.on('connection', socket => {
    const join = socket.join.bind(socket);
    socket.join = room => held.then(() => join(room));
  });
  const page = await openApp(await world.signUp());
  await button(page, /Winter Cup/).click();
  await expect(button(page, /Doors open at 9/)).toBeVisible();

  await announce('Lunch at 12');
  letIn();

  await expect(button(page, /Lunch at 12/)).toBeVisible();
});

test('on a small phone, an announcement and a match in play leave room for the fixtures', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, eventId, call} = await hostTournament(aki, {
    format: 'league',
    rules: {groups: 2, playoffs: [{format: 'knockout', size: 2}]},
    accepted: 'ABCD',
    drawn: true,
  });
  const [match] = (await call('read')).matches;
  await call('scorePoint', {id: match.id, tick: 1, homeScore: 1, awayScore: 0});
  await aki.call(announcementRoutes.create, {id: eventId, text: 'Lunch at 12'});

  const page = await openApp(aki, {
    path: `/tournaments/${id}`,
    viewport: {width: 320, height: 568},
  });

  await expect(button(page, /Lunch at 12/)).toBeVisible();
  await expect(button(page, /^Your next match/)).toBeVisible();
  await expect(button(page, /Match 2$/)).toBeInViewport({ratio: 1});
});
