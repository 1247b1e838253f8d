import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {
  button,
  confirm,
  expect,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {startLine} from '../harness/line';
import {hostTournament} from '../harness/tournaments';

const league = {format: 'league', guests: 'ABC', drawn: true};
const pad = (page, team, points = '\\d+') =>
  button(page, new RegExp(`^${team}: ${points}\\.`));

async function score(page, teams) {
  for (const team of teams) {
    await pad(page, team).click();
  }
}

async function startMatch(page, teams = 'C vs B') {
  await button(page, new RegExp(`^${teams}`)).click();
  await button(page, 'Start match').click();
  await expect(shown(page, 'Viewers have this score.')).toBeVisible();
}

test('a match is scored set by set, and each point reaches Home', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, {
    ...league,
    sport: 'badminton',
    rules: {scoring: {kind: 'sets', bestOf: 3}},
  });
  world.clock.advance({days: 3});
  const now = world.clock.now().toISOString();
  const page = await openApp(aki, {path: `/tournaments/${id}`, now});
  const viewer = await openApp(await world.signUp('Ren'), {now});
  await viewer.route(`${world.url}/tournaments/*`, route => route.abort());

  await startMatch(page);
  await score(page, 'CCBB');
  await expect(button(page, 'Next game')).toBeDisabled();
  await button(page, 'Undo').click();
  await expect(button(viewer, /In play C 2 B 1/)).toBeVisible();

  await button(page, 'Next game').click();
  await button(page, 'Swap ends').click();
  const leftOf = async team => (await pad(page, team).boundingBox()).x;
  expect(await leftOf('B')).toBeLessThan(await leftOf('C'));
  await score(page, 'C');
  await expect(button(viewer, /In play C 2 1 B 1 0/)).toBeVisible();

  await button(page, 'Finish match').click();
  await button(page, 'Save result').click();
  await expect(button(page, /^C 2–0 B.*2–1, 1–0/)).toBeVisible();
  await expect(button(viewer, /C 2 B 0.*1 of 3 played/)).toBeVisible();
});

test('a scoreboard counts on with no signal, across a restart', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, matchOf} = await hostTournament(aki, league);
  const line = await startLine(world.url);
  const page = await openApp(aki, {path: `/tournaments/${id}`, line});
  await startMatch(page);
  await expect.poll(() => stored(page)).toContain('drawRevision');

  line.cut();
  await score(page, 'CCB');
  await page.reload();
  await score(page, 'C');
  await expect(pad(page, 'C', 3)).toBeVisible();
  await expect(shown(page, /viewers don't have this score/)).toBeVisible();

  line.mend();
  await expect(shown(page, 'Viewers have this score.')).toBeVisible();
  expect((await matchOf('B', 'C')).live).toMatchObject({
    homeScore: 3,
    awayScore: 1,
  });
});

test('a scorekeeper joins by link, takes a match over, and is removed', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, league);
  const {token} = await aki.call(scorekeeperRoutes.openLink, {id});
  const first = await openApp(aki, {path: `/tournaments/${id}`});
  await startMatch(first);
  await score(first, 'C');

  const second = await openApp(await world.signUp('Ren'), {
    path: `/scorekeeper-invites/${token}`,
  });
  await expect(second.getByRole('heading', {name: 'Winter Cup'})).toBeVisible();
  await button(second, 'Become a scorekeeper').click();
  await button(second, /^In play/).click();
  await button(second, 'Open the scoreboard').click();
  await button(second, 'Take over from 1–0').click();
  await score(second, 'B');
  await expect(button(first, 'Take over from 1–1')).toBeVisible();
  await expect(pad(first, 'C')).toBeDisabled();

  await button(first, 'Back').click();
  await button(first, 'Manage tournament').click();
  await button(first, /^Scorekeepers/).click();
  await button(first, 'Remove').click();
  await confirm(first, 'Remove');
  await expect(shown(second, "This match can't be scored")).toBeVisible();
});

test('neither a correction to its teams nor signing out drops a count silently', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, play} = await hostTournament(aki, {guests: 'ABC', drawn: true});
  await play('B 1-0 C');
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  await startMatch(page, 'A – B');
  await score(page, 'AAB');
  await expect(shown(page, 'Viewers have this score.')).toBeVisible();

  await play('C 1-0 B');
  await expect(shown(page, /^Who plays this match has changed/)).toBeVisible();
  await expect(pad(page, 'C', 0)).toBeDisabled();
  // The phone's own back, since the toast slides in over the header.
  await page.goBack();
  await expect(shown(page, /A 2–1 B/)).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, /^A result hasn't been saved yet/)).toBeVisible();
});

test('Live is said only while there is play', async ({world, openApp}) => {
  const {id, call, matchOf} = await hostTournament(
    await world.signUp(),
    league,
  );
  const page = await openApp(await world.signUp(), {
    path: `/tournaments/${id}`,
  });
  await expect(button(page, /^C vs B/)).toBeVisible();
  await expect(shown(page, /^(Live|Reconnecting)/)).toBeHidden();

  await call('scorePoint', {
    ...(await matchOf('B', 'C')),
    tick: 1,
    homeScore: 1,
    awayScore: 0,
  });
  await expect(shown(page, /^Live$/)).toBeVisible();

  await page.evaluate(() => {
    const realNow = Date.now;
    Date.now = () => realNow() + 61 * 60_000;
  });
  await expect(button(page, /^C vs B Last score 1–0/)).toBeVisible();
  await expect(shown(page, /^(Live$|In play)/)).toHaveCount(0);
});
