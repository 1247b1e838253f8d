import {teamRoutes} from '@hitoase/contract/teams';
import {PASSWORD} from '../../dev/seed/people';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  shown,
  tab,
  test,
} from '../harness/browserTest';
import {formTeam} from '../harness/teams';

test('a founder invites by nickname, hands the team on and leaves', async ({
  world,
  openApp,
}) => {
  const founder = await openApp(await world.signUp('Aki'), {path: '/profile'});
  const invited = await openApp(await world.signUp('Ren', {region: 'osaka'}), {
    path: '/inbox',
  });

  await button(founder, 'Create team').click();
  await input(founder, 'Team name').fill('Setagaya FC');
  await choose(founder, 'Sport', 'Futsal');
  await button(founder, 'Save').click();
  await button(founder, /^Setagaya FC/).click();
  await button(founder, 'Open chat').click();
  await expect(button(founder, 'Invite members')).toBeVisible();
  await button(founder, 'Invite').click();
  await input(founder, 'Search by nickname').fill('ren');
  await expect(shown(founder, 'Osaka')).toBeVisible();
  await button(founder, 'Invite').click();

  await expect(shown(invited, 'Aki invited you')).toBeVisible();
  await button(invited, 'Accept').click();
  await button(invited, /^Setagaya FC, No messages yet/).click();

  await button(founder, 'Back').click();
  await button(founder, /^Setagaya FC.*2 members/).click();
  await expect(shown(founder, /^2 members$/)).toBeVisible();
  await button(founder, 'Leave team').click();
  await confirm(founder, 'Choose a new owner');
  await button(founder.getByRole('dialog'), /^Ren/).click();
  await button(founder.getByRole('dialog'), 'Transfer ownership').click();
  await button(invited, /You're the owner now/).click();
  await expect(button(founder, 'Delete team')).toBeHidden();
  await button(founder, 'Leave team').click();
  await confirm(founder, 'Leave team');
  await expect(shown(founder, 'No teams yet')).toBeVisible();

  await button(invited, 'Edit team').click();
  await input(invited, 'Team name').fill('Namba FC');
  await button(invited, 'Save').click();
  await expect(shown(invited, /^1 member$/)).toBeVisible();
  await button(invited, 'Leave team').click();
  await expect(shown(invited, "You're the only member.")).toBeVisible();
  await confirm(invited, 'Close');
  await button(invited, 'Delete team').click();
  await expect(shown(invited, 'Delete Namba FC?')).toBeVisible();
  await confirm(invited, 'Delete team');
  await expect(shown(invited, 'You deleted Namba FC.')).toBeVisible();
  await expect(shown(invited, 'No chats yet')).toBeVisible();
});

test('an invite link survives sign-up, and a removal while away closes the chat', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id, token} = await formTeam(aki);
  const page = await openApp(undefined, {path: `/team-invites/${token}`});

  await button(page, 'Create an account').click();
  await input(page, 'Nickname').fill('Ren');
  await input(page, 'E-mail').fill('ren@example.com');
  await input(page, 'Password').fill(PASSWORD);
  await choose(page, 'Prefecture', 'Tokyo');
  await button(page, 'Sign up').click();
  await button(page, "Don't allow").click();

  await expect(shown(page, 'Ueno Pandas')).toBeVisible();
  await button(page, 'Join team').click();
  await expect(shown(page, 'Say hello')).toBeVisible();
  await button(page, /^Ueno Pandas/).click();
  await button(page, 'Leave team').click();
  await expect(shown(page, 'Leave Ueno Pandas?')).toBeVisible();

  await page.context().setOffline(true);
  const question = page.getByRole('dialog');
  await expect(shown(question, "You're offline")).toBeVisible();
  await expect(button(question, 'Leave team')).toBeDisabled();
  const {members} = await aki.call(teamRoutes.read, {id});
  await aki.call(teamRoutes.removeMember, {id, userId: members[1].id});
  await page.context().setOffline(false);

  await expect(shown(page, "You're no longer in this team.")).toBeVisible();
  await expect(shown(page, 'Leave Ueno Pandas?')).toBeHidden();
  await tab(page, 'Inbox').click();
  await expect(shown(page, 'No chats yet')).toBeVisible();
});
