import {PASSWORD} from '../../dev/seed/people';
import {expectAccessible} from '../harness/accessibility';
import {
  button,
  confirm,
  expect,
  input,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {signInAsModerator} from '../harness/consolePage';
import {hostEvent, signUpMany} from '../harness/events';
import {signInModerator, report} from '../harness/reports';
import {formTeam, say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test('acceptance 11: a reported message that a moderator hides is gone for all', async ({
  world,
  openApp,
  page: moderatorConsole,
}) => {
  const [aki, ren, yui] = await signUpMany(world, 3);
  const {conversationId: id} = await formTeam(aki, ren, yui);
  await say(await world.connect(aki), id, 'Cheap shoes');
  const author = await openApp(aki, {path: `/chats/${id}`});
  const reporter = await openApp(ren, {path: `/chats/${id}`});
  const bystander = await openApp(yui, {path: '/inbox'});
  const phones = [author, reporter, bystander];
  const inboxTab = bystander.getByRole('tab', {name: /^Inbox/});
  await expect(inboxTab).toContainText('1');
  await expect.poll(() => stored(bystander)).toContain('Cheap shoes');

  await button(reporter, 'Cheap shoes').click({delay: 700});
  await button(reporter, 'Report message').click();
  await reporter.getByRole('radio', {name: 'Spam or advertising'}).click();
  await input(reporter, 'Note').fill('Every day');
  await button(reporter, 'Send report').click();
  await expect(shown(reporter, /Report sent/)).toBeVisible();

  await signInAsModerator(world, moderatorConsole);
  await expect(moderatorConsole.getByRole('main')).toContainText(/Open\s*1/);
  await expectAccessible(moderatorConsole);
  await moderatorConsole.getByRole('link', {name: 'Cheap shoes'}).click();
  await expect(shown(moderatorConsole, 'Every day')).toBeVisible();
  await expectAccessible(moderatorConsole);
  await moderatorConsole.getByLabel('Note').fill('An advert');
  await button(moderatorConsole, 'Hide').click();

  await expect(shown(moderatorConsole, 'No open reports')).toBeVisible();
  await expect(button(reporter, /reviewed your report/)).toBeVisible();
  for (const phone of phones) {
    await expect(shown(phone, /Cheap shoes/)).toBeHidden();
    await expect.poll(() => stored(phone)).not.toContain('Cheap shoes');
  }
  await expect(inboxTab).not.toContainText('1');

  await moderatorConsole.getByRole('link', {name: 'Audit log'}).click();
  await expect(shown(moderatorConsole, 'An advert')).toBeVisible();
  await expectAccessible(moderatorConsole);
  await button(moderatorConsole, 'Restore').click();
  await confirm(moderatorConsole, 'Restore');

  for (const phone of phones) {
    await expect(shown(phone, /Cheap shoes/)).toBeVisible();
  }
});

test('a suspension reaches open apps, and so does lifting it', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  await hostEvent(aki);
  const cup = await hostTournament(aki, {
    accepted: 'ABC',
    format: 'league',
    drawn: true,
  });
  const suspended = await openApp(aki);
  const browsing = await openApp(ren);
  const watching = await openApp(await world.signUp(), {
    path: `/tournaments/${cup.id}`,
  });
  await expect(shown(browsing, 'Friday night futsal')).toBeVisible();
  await expect(shown(watching, 'Winter Cup')).toBeVisible();
  const moderatorConsole = await signInModerator(world);

  await moderatorConsole.rule(await report(ren, 'user', aki), 'suspend');

  await expect(shown(browsing, 'Friday night futsal')).toBeHidden();
  await expect(shown(watching, 'Winter Cup')).toBeHidden();
  await expect(shown(suspended, /account is suspended/)).toBeVisible();

  await moderatorConsole.undo();

  await expect(shown(browsing, 'Friday night futsal')).toBeVisible();
  await expect(shown(watching, 'Winter Cup')).toBeVisible();
  await watching.getByRole('tab', {name: 'Standings'}).click();
  await cup.play('A 2-1 B');
  await expect(shown(watching, '1 of 3 played')).toBeVisible();
  await input(suspended, 'E-mail').fill(aki.email);
  await input(suspended, 'Password').fill(PASSWORD);
  await button(suspended, 'Sign in').click();
  await expect(shown(suspended, 'Friday night futsal')).toBeVisible();
});

test('a team is reported from its page, and a moderator decides on a phone', async ({
  world,
  openApp,
  page: moderatorConsole,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  const {id} = await formTeam(aki, ren);
  const phone = await openApp(ren, {path: `/teams/${id}`});

  await button(phone, 'Report team').click();
  await phone.getByRole('radio', {name: 'Harassment or hate'}).click();
  await button(phone, 'Send report').click();
  await expect(shown(phone, /Report sent/)).toBeVisible();

  await moderatorConsole.setViewportSize({width: 390, height: 844});
  await signInAsModerator(world, moderatorConsole);
  await moderatorConsole.getByRole('link', {name: 'Ueno Pandas'}).click();
  await expect(button(moderatorConsole, 'Choose what to do')).toBeDisabled();
  await moderatorConsole
    .getByRole('checkbox', {name: 'Reset team name'})
    .check();
  await moderatorConsole
    .getByRole('checkbox', {name: 'Warn the owner'})
    .check();
  await button(moderatorConsole, 'Continue').click();
  await expect(
    moderatorConsole.getByRole('radio', {name: 'Treat people with respect'}),
  ).toBeChecked();
  await expectAccessible(moderatorConsole);
  await confirm(moderatorConsole, 'Confirm');

  await expect(moderatorConsole.getByRole('status')).toContainText(
    /has been reset.+warning has been sent/s,
  );
  await expect(
    phone.getByRole('heading', {name: /^Team \d{4}$/}),
  ).toBeVisible();
});
