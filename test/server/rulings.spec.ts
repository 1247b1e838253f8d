import {accountRoutes} from '@hitoase/contract/accounts';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {PASSWORD} from '../../dev/seed/people';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {signInModerator, report, watchMail, wordsOf} from '../harness/reports';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say, startChat, textsOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test('Hide and Suspend go together, and each is undone by itself', async ({
  world,
}) => {
  const {id, ren, akis} = await startChat(world);
  await say(akis, id, 'Hello');
  const filed = await report(
    ren,
    'message',
    await say(akis, id, 'Cheap shoes'),
  );
  const moderatorConsole = await signInModerator(world);

  expect(
    wordsOf(await moderatorConsole.rule(filed, ['suspend', 'hide'])),
  ).toMatch(/Hidden,.+Suspended,/);

  const page = await moderatorConsole.read(`reports/${filed.id}`);
  expect(page).toMatch(/Resolved.+Message hidden/);
  expect(page).toMatch(/Resolved.+Account suspended/);
  const {
    rows: [hiding, suspension],
  } = await world.pool.query(
    'select id from audit_log where in_force order by action',
  );
  expect((await moderatorConsole.undo(hiding)).text).toContain(
    'nobody else sees it yet',
  );
  expect(await textsOf(ren, id)).toEqual([]);
  expect((await moderatorConsole.undo(suspension)).text).toContain(
    'suspension is lifted',
  );
  expect(await textsOf(ren, id)).toEqual(['Hello', 'Cheap shoes']);
});

test('a suspension from the record names the rule, and its lifting is told', async ({
  world,
}) => {
  const [aki, unconfirmed] = [
    await world.signUp('Aki'),
    await world.signUp('Ren'),
  ];
  await world.pool.query(
    'update users set email_confirmed_at = case id when $1 then now() end',
    [aki.id],
  );
  const moderatorConsole = await signInModerator(world);
  const mailsAfter = watchMail(world);
  const naming = expect.stringContaining('“Ask before you share”');
  expect(
    (await moderatorConsole.get('/console/users?nickname=ａｋ')).text,
  ).toContain(`/console/users/${aki.id}`);

  await moderatorConsole.ruleOnUser(aki, 'suspend', {rule: 'privacy'});
  await moderatorConsole.ruleOnUser(unconfirmed, 'suspend');

  for (const call of [
    () => aki.call(accountRoutes.me),
    () =>
      world.call(accountRoutes.signIn, {email: aki.email, password: PASSWORD}),
  ]) {
    expect((await refusalOf(call())).message).toEqual(naming);
  }
  expect(await mailsAfter()).toMatchObject([{to: aki.email, text: naming}]);
  expect(await moderatorConsole.read('users')).toEqual(naming);

  await moderatorConsole.undo();
  await moderatorConsole.undo();

  expect(await mailsAfter()).toMatchObject([
    {to: aki.email, subject: expect.stringContaining('lifted')},
  ]);
  expect(await notificationsOf(aki)).toMatchObject([
    {kind: 'account-restored'},
  ]);
  expect(
    (await moderatorConsole.ruleOnUser(moderatorConsole.moderator, 'suspend'))
      .status,
  ).toBe(403);
});

test('a warning names the rule, and a form sent twice warns once', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  const moderatorConsole = await signInModerator(world);
  const seen = {until: aki.createdAt};

  await moderatorConsole.ruleOnUser(aki, 'warn', seen);
  expect((await moderatorConsole.ruleOnUser(aki, 'warn', seen)).text).toContain(
    'Nothing changed',
  );
  await moderatorConsole.rule(
    await report(ren, 'event', await hostEvent(aki)),
    'warn',
  );

  expect(await notificationsOf(aki)).toMatchObject([
    {
      title: 'A warning about Friday night futsal',
      body: expect.stringContaining('“Keep it about sport”'),
    },
    {
      kind: 'account-warned',
      body: expect.stringContaining('“Treat people with respect”'),
    },
  ]);
  expect(
    (await moderatorConsole.read(`users/${aki.id}`)).match(/Warning sent/g),
  ).toHaveLength(2);
});

test('a reported nickname is reset, unless it has been changed since', async ({
  world,
}) => {
  const [ren, aki] = [await world.signUp(), await world.signUp('Rude name')];
  await formTeam(ren, aki);
  const moderatorConsole = await signInModerator(world);
  const nickname = async () => (await aki.call(accountRoutes.me)).nickname;
  expect(JSON.stringify(await notificationsOf(ren))).toContain('Rude');

  await moderatorConsole.rule(await report(ren, 'user', aki), 'reset-name');

  expect(await nickname()).toMatch(/^Player \d{4}$/);
  expect(await notificationsOf(aki)).toMatchObject([
    {title: `Your nickname was reset to ${await nickname()}`},
  ]);
  expect(JSON.stringify(await notificationsOf(ren))).not.toContain('Rude');

  const again = await report(ren, 'user', aki);
  await aki.call(accountRoutes.update, {nickname: 'Aki'});
  expect((await moderatorConsole.rule(again, 'reset-name')).text).toContain(
    'already been changed',
  );
  expect(await nickname()).toBe('Aki');
});

test("a team's report is about its owner, and its name and photo go everywhere", async ({
  world,
}) => {
  const [organiser, fan] = await signUpMany(world, 2);
  const owner = await world.signUp('Owner');
  const name = 'Rude name';
  const cup = await hostTournament(organiser, {
    accepted: [name, 'B'],
    owners: {[name]: owner},
    drawn: true,
  });
  cup.teams.A = cup.teams[name];
  await cup.play('A 2-1 B');
  const team = {id: cup.teams.A.teamId};
  await owner.call(teamRoutes.update, {
    ...team,
    photoId: (await approvedPicture(world, owner)).id,
  });
  await owner.call(inviteRoutes.invite, {...team, userId: fan.id});
  const moderatorConsole = await signInModerator(world);

  const filed = await report(fan, 'team', team);

  expect(await codeOf(report(owner, 'team', team))).toBe('report-own');
  expect(await moderatorConsole.read(`reports/${filed.id}`)).toMatch(
    /Team Rude name.+record Owner/,
  );

  await moderatorConsole.rule(filed, ['hide', 'reset-name']);

  const reset = await owner.call(teamRoutes.read, team);
  expect(reset).toMatchObject({
    name: expect.stringMatching(/^Team \d{4}$/),
    photo: null,
  });
  const seen = JSON.stringify([
    await cup.call('read'),
    await notificationsOf(fan),
    await notificationsOf(organiser),
  ]);
  expect(seen).toContain(reset.name);
  expect(seen).not.toContain(name);
});

test('a name that only a drawn tournament still shows is reported and reset too', async ({
  world,
}) => {
  const [owner, fan] = await signUpMany(world, 2);
  const cup = await hostTournament(owner, {
    accepted: ['Rude name', 'B'],
    drawn: true,
  });
  const team = {id: cup.teams['Rude name'].teamId};
  await owner.call(teamRoutes.update, {...team, name: 'Pandas'});
  const filed = await report(fan, 'team', team);
  await owner.call(teamRoutes.update, {...team, name: 'Owls'});
  const moderatorConsole = await signInModerator(world);
  expect(await moderatorConsole.read(`reports/${filed.id}`)).toContain(
    'Pandas In a tournament: Rude name',
  );

  await moderatorConsole.rule(filed, 'reset-name');

  const {entries} = await cup.call('read');
  expect(entries.map(({teamName}) => teamName).sort()).toEqual(['B', 'Owls']);
});

test("a tournament's report resets the guests' names that the moderator picks", async ({
  world,
}) => {
  const [organiser, owner, fan] = await signUpMany(world, 3);
  const cup = await hostTournament(organiser, {
    format: 'league',
    accepted: 'A',
    owners: {A: owner},
    guests: ['Rude', 'Owls'],
    drawn: true,
  });
  await cup.play('A 2-1 Rude');
  const {url} = await cup.call('openSpectatorLink');
  const seen = async () => [
    await (await fetch(url)).text(),
    JSON.stringify(await notificationsOf(owner)),
  ];
  const moderatorConsole = await signInModerator(world);
  const reset = async (filed, guest) =>
    (await moderatorConsole.rule(filed, 'reset-name', {guest})).text;
  const filed = await report(fan, 'event', cup);
  const page = await moderatorConsole.get(`/console/reports/${filed.id}`);
  expect(page.text).toContain('value="hide" checked');
  expect(await reset(filed, 'A')).toContain('nothing was changed');
  expect((await seen()).filter(text => text.includes('Rude'))).toHaveLength(2);

  await reset(filed, 'Rude');

  const names = (await cup.call('read')).entries.map(({teamName}) => teamName);
  expect(names.sort().join()).toMatch(/^A,Guest \d{4},Owls$/);
  expect(String(await seen())).not.toMatch(/\bRude\b/);
  expect(await notificationsOf(organiser)).toContainEqual(
    expect.objectContaining({title: "Guests' names were reset in Winter Cup"}),
  );
  expect(await moderatorConsole.read('audit')).toContain('names reset');

  const again = await report(fan, 'event', cup);
  await cup.call('renameGuest', {...cup.teams.Owls, name: 'Larks'});
  expect(await reset(again, 'Owls')).toContain('already been changed');
});

test('hiding says so only if it hid something', async ({world}) => {
  const [aki, ren, yui] = await signUpMany(world, 3);
  const [old, next] = [
    await approvedPicture(world, aki),
    await approvedPicture(world, aki),
  ];
  await aki.call(accountRoutes.update, {avatarId: old.id});
  const reports = [
    await report(ren, 'user', aki),
    await report(yui, 'image', old),
  ];
  await aki.call(accountRoutes.update, {avatarId: next.id});
  const moderatorConsole = await signInModerator(world);

  expect(await moderatorConsole.read(`reports/${reports[0].id}`)).toContain(
    'since been replaced',
  );
  expect((await moderatorConsole.rule(reports[0], 'hide')).text).toContain(
    'already been replaced',
  );
  expect((await moderatorConsole.rule(reports[1], 'hide')).text).toContain(
    'already been hidden or deleted',
  );

  expect((await aki.call(accountRoutes.me)).avatar.id).toBe(next.id);
  expect(await notificationsOf(aki)).toEqual([]);
  expect(await moderatorConsole.read('audit')).toMatch(
    /Already dealt with.+Replaced image blocked/,
  );
});
