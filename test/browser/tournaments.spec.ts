import {teamRoutes} from '@hitoase/contract/teams';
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

const tableRows = page => page.getByRole('listitem');
const leagueOfThree = {format: 'league', accepted: 'ABC', drawn: true};

test('acceptance 5: five teams make an 8-slot bracket with 3 byes', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const names = ['Ants', 'Bees', 'Cats', 'Dogs', 'Eels'];
  for (const name of names) {
    await ren.call(teamRoutes.create, {name, sport: 'futsal'});
  }
  const organiser = await openApp(aki, {path: '/new-tournament'});
  await saveNewTournament(organiser, 'Winter Cup', 'Futsal');
  await expect(button(organiser, 'Share')).toBeEnabled();
  await expect(button(organiser, 'Generate fixtures')).toBeHidden();

  const owner = await openApp(ren);
  await button(owner, /Winter Cup/).click();
  for (const name of names) {
    await button(owner, /^Enter (a|another) team/).click();
    await confirm(owner, name);
    await button(organiser, `Accept ${name}`).click();
  }
  await expect(shown(organiser, 'Seed 5')).toBeVisible();
  await button(organiser, 'Options for Eels').click();
  await expect(button(organiser, 'Message its owner')).toBeVisible();
  await confirm(organiser, 'Reject');
  await expect(shown(organiser, 'Reject Eels?')).toBeVisible();
  await confirm(organiser, 'Not now');
  await button(organiser, 'Generate fixtures').click();

  await expect(button(organiser, /· Bye$/)).toHaveCount(3);
  await expect(button(organiser, /Ants – Winner of match 1/)).toBeVisible();
  await tab(owner, 'Bracket').click();
  await button(organiser, /Dogs – Eels/).click();
  await button(organiser, 'Raise Dogs score').click();
  await input(organiser, 'Eels score').fill('１');
  await button(organiser, 'Save result').click();
  await expect(
    shown(organiser, 'A knockout match needs a winner'),
  ).toBeVisible();
  await input(organiser, 'Dogs Shoot-out').fill('3');
  await input(organiser, 'Eels Shoot-out').fill('4');
  await button(organiser, 'Save result').click();
  await expect(button(owner, /^Dogs 1–1 \(3–4\) Eels/)).toBeVisible();
  await expect(button(owner, /Ants – Eels/)).toBeVisible();
});

test('acceptance 6: a result reaches every table without a refresh', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, leagueOfThree);
  world.clock.advance({days: 3});
  const organiser = await openApp(aki, {path: `/tournaments/${id}`});
  const viewer = await openApp(await world.signUp('Ren'));
  await button(viewer, /Winter Cup.*0 of 3 played/).click();
  await tab(viewer, 'Standings').click();
  await expect(shown(viewer, 'Reconnecting')).toBeHidden();
  await viewer.route(`${world.url}/tournaments/*`, route => route.abort());

  await button(organiser, /^C vs B/).click();
  await input(organiser, 'C score').fill('2');
  await button(organiser, 'Raise B score').click();
  await button(organiser, 'Save result').click();

  await tab(organiser, 'Standings').click();
  for (const page of [organiser, viewer]) {
    await expect(tableRows(page).first()).toHaveAccessibleName(/C: points 3/);
  }
  await button(viewer, 'Back').click();
  await expect(button(viewer, /C 2 B 1.*1 of 3 played/)).toBeVisible();
});

test('a viewer who misses an event catches up', async ({world, openApp}) => {
  const {id, play} = await hostTournament(await world.signUp(), leagueOfThree);
  const page = await openApp(await world.signUp());
  await expect(button(page, /Winter Cup.*Closed/)).toBeVisible();
  await page.routeWebSocket(/socket\.io/, socket =>
    socket.connectToServer().onMessage(message => {
      if (!message.includes('standings:updated')) {
        socket.send(message);
      }
    }),
  );
  await page.goto(`/tournaments/${id}`);
  await tab(page, 'Standings').click();
  await expect(shown(page, 'Reconnecting')).toBeHidden();

  await play('C 2-1 B');

  await expect(tableRows(page).first()).toHaveAccessibleName(/C: points 3/);
});

test('a score typed offline is kept, and refused if the match moved on', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, play} = await hostTournament(aki, leagueOfThree);
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  await button(page, /^C vs B/).click();

  await page.context().setOffline(true);
  await input(page, 'C score').fill('7');
  await expect(button(page, 'Save result')).toBeDisabled();
  await confirm(page, 'Close');
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await play('C 1-1 B');
  await page.context().setOffline(false);

  await button(page, /^C 1–1 B.*Not saved/).click();
  await expect(input(page, 'C score')).toHaveValue('7');
  await button(page, 'Save result').click();
  await expect(shown(page, 'It now reads C 1–1 B.')).toBeVisible();
  await button(page, 'Save result').click();
  await expect(button(page, /^C 7–0 B.*Final score/)).toBeVisible();
  await expect(shown(page, /^Live$/)).toBeVisible();
});

test('a shoot-out typed offline waits until its save gets through', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, call} = await hostTournament(aki, {accepted: 'ABCD', drawn: true});
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  await page.setViewportSize({width: 320, height: 568});
  const reminder = shown(page, "1 score isn't saved yet");
  await button(page, /^A – D/).click();

  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'Shoot-out'}).click();
  await button(page, 'Raise D Shoot-out').click();
  await expect(button(page, 'Save result')).toBeInViewport({ratio: 0.9});
  await confirm(page, 'Close');
  await expect(reminder).toBeVisible();
  await page.context().setOffline(false);

  // The save arrives, but its answer is lost.
  await page.route('**/result', route =>
    route.fetch().then(() => route.abort()),
  );
  await button(page, 'Open').click();
  await button(page, 'Save result').click();
  await confirm(page, 'Not now');
  await expect(button(page, /^A 0–0 \(0–1\) D/)).toBeVisible();
  await expect(reminder).toBeHidden();

  await page.reload();
  await tab(page, 'Standings').click();
  await expect(shown(page, 'Still in')).toHaveCount(3);
  await call('cancel');
  await expect(shown(page, 'Still in')).toHaveCount(0);
});

test('a second tap on Save sends nothing, however busy the phone', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await hostTournament(aki, leagueOfThree);
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  await button(page, /^C vs B/).click();
  await button(page, 'Raise C score').click();

  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Save result').click();

  await expect(button(page, 'Reset')).toBeHidden();
  // Disabled, or gone with its sheet.
  await expect(
    page.getByRole('button', {name: 'Save result', disabled: false}),
  ).toBeHidden();
});

for (const format of ['knockout', 'league']) {
  test(`a large ${format} opens on the next match to play`, async ({
    world,
    openApp,
  }) => {
    const aki = await world.signUp('Aki');
    const accepted = Array.from({length: 32}, (_, index) => `T${index}`);
    const {id, call} = await hostTournament(aki, {
      format,
      accepted,
      maxTeams: 32,
      drawn: true,
    });
    for (const match of (await call('read')).matches.slice(0, 12)) {
      await call('saveScore', {...match, homeScore: 1, awayScore: 0});
    }

    const page = await openApp(aki, {path: `/tournaments/${id}`});

    await expect(button(page, /Match 13$/)).toBeInViewport();
  });
}

test('times are filled in, a doubtful move asks first, and a delay moves all', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id} = await hostTournament(aki, {
    accepted: 'ABCD',
    owners: {A: ren, C: ren, D: ren},
    drawn: true,
  });
  const page = await openApp(aki, {path: `/tournaments/${id}`});
  const nextMatch = button(page, /Your next match · Semi-finals vs C/);

  await button(page, 'Manage tournament').click();
  await button(page, 'Times and courts').click();
  await input(page, 'Courts').fill('2');
  await button(page, 'Fill in all matches').click();
  await expect(nextMatch).toContainText(/10:00.*Court 2/);

  await nextMatch.click();
  await button(page, 'Time and court').click();
  await input(page, 'Court').fill('1');
  await button(page, 'Move match').click();
  await expect(
    shown(page, 'Match 1 is on court 1 at that time.'),
  ).toBeVisible();
  await confirm(page, 'Move anyway');
  await expect(nextMatch).toContainText('Court 1');

  await button(page, 'Time and court').click();
  await input(page, 'Court').fill('3');
  await button(page, 'Move match').click();
  await expect(shown(page, 'The timetable has no court 3.')).toBeVisible();
  await confirm(page, 'Move anyway');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await confirm(page, 'Close');
  await button(page, 'Manage tournament').click();
  await button(page, 'Running late').click();
  await button(page, 'Raise Minutes').click();
  await button(page, 'Move the matches').click();
  await expect(nextMatch).toContainText(/10:15.*Court 3/);
});
