import {eventRoutes} from '@hitoase/contract/events';
import {
  atJapanTime,
  inJapan,
  japanDay,
  shiftDay,
} from '@hitoase/contract/japanTime';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  pickTime,
  shown,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';
import {formTeam} from '../harness/teams';

const today = japanDay(Date.now());
const tuesday = shiftDay(today, 9 - inJapan(atJapanTime(today)).getDay());

test('an owner sets up eight members-only Tuesdays in one form, and a member joins from the chat', async ({
  world,
  openApp,
}) => {
  const [aki, ren, yui] = await Promise.all(
    ['Aki', 'Ren', 'Yui'].map(name => world.signUp(name)),
  );
  const team = await formTeam(aki, ren, yui);
  const owner = await openApp(aki, {path: `/teams/${team.id}`});
  const member = await openApp(ren, {path: `/chats/${team.conversationId}`});
  const weeks = async () =>
    (await ren.call(eventRoutes.ofTeam, {id: team.id})).items;

  await button(owner, 'Add event').click();
  await input(owner, 'Title').fill('Tuesday practice');
  await pickTime(owner, 'Starts', `${tuesday}T19:00`);
  await choose(owner, 'Repeat weekly', '8 weeks');
  await button(owner, /^Venue:/).click();
  await button(owner, /Yoyogi Park/)
    .first()
    .click();
  await button(owner, 'Use this place').click();
  await input(owner, 'Fee (¥)').fill('500');
  await input(owner, 'Capacity').fill('12');
  await button(owner, 'Save').click();
  const notJoined = button(owner, /^Ren(?! signed up)/);
  await expect(notJoined).toBeVisible();

  const card = button(member, /^Tue .*Tuesday practice.*Members only/);
  await expect(card).toContainText('7 more weeks');
  await button(member, 'Join').click();
  await expect(card).toContainText('Joined');
  await expect(notJoined).toBeHidden();
  await yui.call(eventRoutes.join, (await weeks())[0]);
  await expect(card).toContainText('2/12');

  await button(owner, 'Edit').click();
  await input(owner, 'Fee (¥)').fill('300');
  await button(owner, 'Save').click();
  await owner.getByRole('radio', {name: 'This and the 7 later ones'}).click();
  await expect(card).toContainText('¥300');
  expect(await weeks()).toMatchObject(
    Array(8).fill({membersOnly: true, feeYen: 300}),
  );

  await button(owner, 'More').click();
  await button(owner, 'Cancel event').click();
  await owner.getByRole('radio', {name: 'This and the 7 later ones'}).click();
  await confirm(owner, 'Cancel event');
  await expect(card).toContainText('Cancelled');
  expect(await weeks()).toEqual([]);
});

test('a player finds a recruiting team from Home, asks to join and is let in', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp('Aki');
  const {id} = await formTeam(aki, await world.signUp('Yui'));
  await hostEvent(aki, {title: 'Open session', hostTeamId: id});
  await hostEvent(aki, {
    title: 'Practice',
    hostTeamId: id,
    membersOnly: true,
    repeatWeeks: 2,
  });
  const owner = await openApp(aki, {path: `/teams/${id}`});
  await button(owner, 'Edit team').click();
  await owner.getByRole('switch', {name: 'Recruit members'}).click();
  await choose(owner, 'Prefecture', 'Tokyo');
  await input(owner, 'About the team').fill(
    'We play on Tuesdays in Ueno. Beginners are welcome.',
  );
  await button(owner, 'Save').click();
  await expect(shown(owner, /^Recruiting$/)).toBeVisible();

  const player = await openApp(await world.signUp('Ren'));
  await button(player, 'Find a team').click();
  await button(player, /Ueno Pandas.*2 members/).click();
  await expect(button(player, /Open session/)).toBeVisible();
  await expect(shown(player, /Practice|Yui/)).toBeHidden();
  await button(player, 'Ask to join').click();
  await expect(button(player, 'Withdraw request')).toBeVisible();

  await button(owner, 'Accept').click();
  await expect(shown(owner, 'can read all of the earlier chat')).toBeVisible();
  await confirm(owner, 'Accept');

  await button(player, 'Open your team').click();
  await expect(button(player, /Practice/)).toBeVisible();
  await expect(button(player, /^Yui/)).toBeVisible();
});
