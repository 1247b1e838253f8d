import {
  button,
  confirm,
  expect,
  input,
  shown,
  test,
} from '../harness/browserTest';
import {hostTournament} from '../harness/tournaments';

test('a level set is refused under its own row', async ({world, openApp}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, {
    sport: 'badminton',
    rules: {scoring: {kind: 'sets', bestOf: 3}},
    guests: 'AB',
    drawn: true,
  });
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  const topOf = async locator => (await locator.boundingBox()).y;

  await button(page, /Match 1$/).click();
  await input(page, 'A, Game 1').fill('20');
  await input(page, 'B, Game 1').fill('20');
  await button(page, 'Save result').click();

  expect(await topOf(shown(page, 'Game 1 is level.'))).toBeLessThan(
    await topOf(input(page, 'A, Game 2')),
  );
});

test('the result sheet stays at the bottom as it grows by a set', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, {
    format: 'league',
    rules: {scoring: {kind: 'sets', bestOf: 3}},
    guests: 'AB',
    drawn: true,
  });
  const page = await openApp(aki, {
    path: `/tournaments/${id}`,
    reducedMotion: 'no-preference',
  });
  const sheet = page.getByRole('dialog');

  await button(page, /Match 1$/).click();
  for (const [index, points] of ['21', '17', '19', '21', '21', '9'].entries()) {
    await sheet.getByRole('textbox').nth(index).fill(points);
  }
  // A trial waits until the sheet has stopped moving.
  await button(sheet, 'Save result').click({trial: true});

  await expect
    .poll(() => sheet.boundingBox().then(({y, height}) => y + height))
    .toBeCloseTo(page.viewportSize().height, -1);
});

test('a typed score doesn’t pass to another team, and a walkover stays one', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, teams, call, matchOf, play} = await hostTournament(aki, {
    guests: 'ABCD',
    drawn: true,
  });
  await play('A 1-0 D');
  await call('saveWalkover', {
    ...(await matchOf('B', 'C')),
    winnerTeamId: teams.B.teamId,
  });
  const page = await openApp(aki, {path: `/tournaments/${id}`});

  await button(page, /Walkover for B/).click();
  await button(page, 'Save result').click();
  await button(page, /^A – B/).click();
  await input(page, 'A score').fill('7');
  await play('A 0-1 D');

  await expect(input(page, 'D score')).toHaveValue('0');
  await confirm(page, 'Close');
  await expect(shown(page, /Not saved.*A 7–0 B/)).toBeVisible();
  expect((await matchOf('B', 'C')).outcome).toBe('walkover');
});
