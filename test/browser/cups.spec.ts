import {badgeRoutes} from '@hitoase/contract/badges';
import {upcomingMatches} from '@hitoase/contract/matches';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {entryOfTeam} from '@hitoase/contract/tournamentState';
import {earnedBy} from '../harness/badges';
import {
  button,
  confirm,
  expect,
  input,
  shown,
  tab,
  test,
} from '../harness/browserTest';
import {saveNewTournament} from '../harness/tournamentPage';
import {hostTournament} from '../harness/tournaments';

const radio = (page, name) => page.getByRole('radio', {name});

const cups = [
  {
    sport: 'Futsal',
    list: '1. Ants\r\n2. Bees\r\n\r\n3. Cats\r\n・Dogs\r\n⑤Eels\r\n6\tFoxes\r\n　Goats\r\n1st Street',
    workload: '16 matches · 3–5 each',
    champion: 'Ants',
    type: (page, winner) => button(page, `Raise ${winner} score`).click(),
  },
  {
    sport: 'Badminton',
    list: '高橋・中村\n佐藤・鈴木\n伊藤・山本\n小林・加藤\n吉田・松本\n井上・木村',
    workload: '10 matches · 2–4 each',
    champion: '高橋・中村',
    async type(page, winner, loser) {
      for (const [index, scores] of [
        ['21', '17'],
        ['19', '21'],
        ['21', '9'],
      ].entries()) {
        await input(page, `${winner}, Game ${index + 1}`).fill(scores[0]);
        await input(page, `${loser}, Game ${index + 1}`).fill(scores[1]);
      }
    },
  },
];

for (const {sport, list, workload, champion, type} of cups) {
  test(`${sport}: a cup is drawn within 20 taps of Home, and followed to its end`, async ({
    world,
    openApp,
  }) => {
    test.slow();
    const aki = await world.signUp('Aki');
    const page = await openApp(aki);
    await page.evaluate(
      "taps = 0; addEventListener('pointerdown', () => taps++, true)",
    );

    await button(page, 'Host').click();
    await button(page, /^Host a tournament/).click();
    await saveNewTournament(page, 'One-day Cup', sport);
    await button(page, 'Add entrants').click();
    await input(page, 'Names, one per line').fill(list);
    await button(page, /^Add \d entrants/).click();
    await button(page, /^Format and rules/).click();
    await radio(page, new RegExp(`^Groups \\+ knockout.*${workload}`)).click();
    await page.getByRole('switch', {name: /^Usual rules/}).click();
    await button(page, 'Use this format').click();
    await expect(page.getByRole('group', {name: 'Group A'})).toContainText(
      champion,
    );
    await button(page, 'Generate fixtures').click();
    await expect(button(page, /Match 1$/)).toBeVisible();
    expect(await page.evaluate('taps')).toBeLessThanOrEqual(20);

    const path = new URL(page.url()).pathname;
    const id = path.split('/').at(-1);
    const viewer = await openApp(await world.signUp('Ren'), {path});
    const {url} = await aki.call(routes.openSpectatorLink, {id});
    const spectator = await openApp(undefined, {path: url});

    /** Enters every result of a stage. The higher seed always wins. */
    async function playStage(stage) {
      const state = await aki.call(routes.read, {id});
      const [match] = upcomingMatches(state.matches);
      if (match?.stage === stage) {
        const names = [match.homeTeamId, match.awayTeamId]
          .map(teamId => entryOfTeam(state, teamId))
          .sort((a, b) => a.seed - b.seed)
          .map(({teamName}) => teamName);
        await button(page, new RegExp(`Match ${match.number}$`)).click();
        await type(page, ...names);
        await button(page, 'Save result').click();
        await expect(page.getByRole('dialog')).toBeHidden();
        await playStage(stage);
      }
    }
    await playStage(0);
    await button(page, 'Start the play-offs').click();
    await expect(button(viewer, new RegExp(`^${champion} – `))).toBeVisible();
    await playStage(1);

    await tab(viewer, 'Standings').click();
    await expect(viewer.getByRole('listitem').first()).toHaveAccessibleName(
      `${champion} · Champion`,
    );
    await expect(
      shown(spectator, new RegExp(`Champion\\s*${champion}`)),
    ).toBeVisible();
  });
}

test('a list names its bad lines, a plan that doesn’t fit offers one that does, and two swap', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, {
    format: 'league',
    maxTeams: 6,
    rules: {groups: 3},
    guests: 'AB',
  });
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  const names = input(page, 'Names, one per line');
  const groupA = page.getByRole('group', {name: 'Group A'});

  await button(page, 'Add entrants').click();
  await names.fill('C\n\nb\nD\nE\nF\nG');
  await expect(shown(page, 'Line 3: b is already entered.')).toBeVisible();
  await expect(shown(page, 'Line 7: there is no place for G')).toBeVisible();
  await button(page, 'Raise the maximum to 7').click();
  await button(page, 'Add 5 entrants').click();
  await expect(names).toHaveValue('C\n\nb\nD\nE\nF\nG');
  await names.fill('Cats\nDogs');
  await button(page, 'Add 2 entrants').click();

  await button(page, 'Generate fixtures').click();
  await expect(
    shown(page, '3 groups need at least 6 entrants, not 4.'),
  ).toBeVisible();
  await button(page, 'Use the nearest').click();
  await button(groupA, 'Dogs').click();
  await button(page, 'Cats').click();
  await expect(button(groupA, 'Cats')).toBeVisible();
});

test('the organiser orders a dead heat, and decides a level final by janken', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, play} = await hostTournament(aki, {
    format: 'league',
    rules: {groups: 2, playoffs: [{format: 'knockout', size: 2}]},
    guests: 'ABCD',
    drawn: true,
  });
  await play('A 1-1 D');
  await play('B 1-0 C');
  const page = await openApp(aki, {path: `/tournaments/${id}`});

  await button(page, 'Decide the order').click();
  await confirm(page, 'D');
  await button(page, 'Save the order').click();
  await button(page, 'Start the play-offs').click();
  await button(page, /^D vs B/).click();
  await radio(page, 'Janken').click();
  await radio(page, /^B$/).click();
  await button(page, 'Save result').click();

  await expect(button(page, /^D 0–0 B.*B won at janken/)).toBeVisible();
});

test('a team made from a tournament, also by its organiser, keeps its sport and is entered', async ({
  world,
  openApp,
}) => {
  const owners = {Owls: await world.signUp(), Hosts: await world.signUp()};
  const {id} = await hostTournament(owners.Hosts);

  for (const [team, owner] of Object.entries(owners)) {
    const page = await openApp(owner, {path: `/tournaments/${id}`});
    await button(page, 'Enter a team').click();
    await confirm(page, 'Create team');
    await input(page, 'Team name').fill(team);
    await button(page, 'Save').click();

    await expect(button(page, new RegExp(`^${team}.*Your team`))).toBeVisible();
  }
});

test('editing the details leaves the format and its groups alone', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const plan = {format: 'league', rules: {groups: 2}};
  const {id, call} = await hostTournament(aki, plan);
  const page = await openApp(aki, {path: `/tournaments/${id}/edit`});

  await input(page, 'Name').fill('Spring Cup');
  await expect(radio(page, 'Knockout')).toHaveCount(0);
  await button(page, 'Save').click();

  await expect
    .poll(() => call('read'))
    .toMatchObject({name: 'Spring Cup', ...plan});
});

test('a Champion badge goes with a correction, and is celebrated again when it is won', async ({
  world,
  openApp,
}) => {
  const ren = await world.signUp('Ren');
  const {play} = await hostTournament(await world.signUp(), {
    accepted: 'AB',
    owners: {A: ren},
    drawn: true,
  });
  const others = await earnedBy(ren);
  for (const code of others) {
    await ren.call(badgeRoutes.markSeen, {code});
  }
  const page = await openApp(ren, {path: '/badges'});
  const celebration = shown(page, 'New badge');
  await expect(shown(page, `${others.length} of 21 earned`)).toBeVisible();

  await play('A 1-0 B');
  await expect(celebration).toBeVisible();
  await expect(shown(page, `${others.length + 1} of 21 earned`)).toBeVisible();
  await play('A 0-1 B');
  await expect(shown(page, `${others.length} of 21 earned`)).toBeVisible();
  await expect(celebration).toBeHidden();
  await play('A 1-0 B');
  await expect(celebration).toBeVisible();
});

test('anyone can follow a guest as their team', async ({world, openApp}) => {
  const {id} = await hostTournament(await world.signUp(), {
    guests: 'ABCD',
    drawn: true,
  });
  const page = await openApp(await world.signUp(), {
    path: `/tournaments/${id}`,
  });

  await button(page, 'C').click();
  await expect(button(page.getByRole('dialog'), /^B vs C/)).toBeVisible();
  await page.getByRole('switch', {name: 'This is my team'}).click();
  await confirm(page, 'Close');

  await expect(button(page, /Your next match.*vs B/)).toBeVisible();
});
