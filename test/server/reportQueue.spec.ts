import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {approvedPicture, pendingPicture, storedFiles} from '../harness/images';
import {signInModerator, report, wordsOf} from '../harness/reports';
import {expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';

test('the queue puts the oldest first, marks them and groups by target', async ({
  world,
}) => {
  const [host, aki, ren] = await signUpMany(world, 3);
  const events = {};
  for (const [title, hours] of [
    ['Oldest', 4],
    ['Older', 19],
    ['Newest', 2],
  ]) {
    events[title] = await hostEvent(host, {title});
    await report(aki, 'event', events[title]);
    world.clock.advance({hours});
  }
  await report(ren, 'event', events.Oldest, {reason: 'fraud'});

  const queue = await (await signInModerator(world)).read('reports');

  expect(queue).toContain('Open 4 Due soon 1 Overdue 1');
  expect(queue).toMatch(
    new RegExp(
      [
        'Overdue Event 2 reports Oldest.+Scam.+Spam.+1 h 0 min over Waiting for 25 h 0 min',
        'Due soon Event Older.+3 h 0 min left Waiting for 21 h 0 min',
        'Event Newest.+22 h 0 min left',
      ].join(' '),
    ),
  );
});

test('the queue goes on over pages', async ({world}) => {
  const [host, aki] = await signUpMany(world, 2);
  for (let n = 1; n <= 21; n++) {
    await report(aki, 'event', await hostEvent(host, {title: `Game ${n}`}));
  }
  const moderatorConsole = await signInModerator(world);
  const next = moderatorConsole.landing.text
    .match(/href="(\?.+?)"/)[1]
    .replaceAll('&amp;', '&');

  expect(moderatorConsole.landing.text.match(/Game \d+/g)).toHaveLength(20);
  expect(
    (await moderatorConsole.read(`reports${next}`)).match(/Game \d+/g),
  ).toEqual(['Game 21']);
});

test('a report keeps the text as it was, encrypted, until 30 days after its end', async ({
  world,
}) => {
  const [host, aki] = await signUpMany(world, 2);
  const event = await hostEvent(host, {description: 'Cheap shoes'});
  const filed = await report(aki, 'event', event, {note: 'Sells shoes'});
  await host.call(eventRoutes.edit, {id: event.id, description: 'Just a game'});
  async function pageAfter(days) {
    world.clock.advance({days});
    await world.sweep();
    return (await signInModerator(world)).read(`reports/${filed.id}`);
  }

  expect(await pageAfter(2)).toMatch(/Cheap shoes.+Sells shoes/);
  await (
    await signInModerator(world)
  ).rule(filed, 'dismiss', {note: 'Only shoes'});

  const {rows} = await world.pool
    .query(`select r.sealed_note || sealed_evidence || a.sealed_note as bytes
    from reports r join audit_log a on a.id = decision_id`);
  expect(rows[0].bytes.toString()).not.toContain('shoes');
  expect(await notificationsOf(aki)).toMatchObject([
    {kind: 'report-resolved', body: expect.stringContaining('took no action')},
  ]);
  expect(await notificationsOf(host)).toEqual([]);
  expect(await pageAfter(29)).toContain('Cheap shoes');
  const erased = await pageAfter(1);
  expect(erased).toMatch(/were erased.+Dismissed 1.+Only shoes/);
  expect(erased).not.toMatch(/Cheap|Sells/);
});

test('a reported photo that its uploader removes stays as evidence, for as long', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  const image = await approvedPicture(world, aki);
  await aki.call(accountRoutes.update, {avatarId: image.id});
  const filed = await report(ren, 'user', aki);
  await aki.call(accountRoutes.update, {avatarId: null});
  world.clock.advance({days: 2});
  await world.sweep();
  const moderatorConsole = await signInModerator(world);

  expect(
    (await moderatorConsole.get(`/console/images/${image.id}/full`)).status,
  ).toBe(200);

  await moderatorConsole.rule(filed, 'suspend');
  world.clock.advance({days: 30});
  await expect
    .poll(() => world.sweep().then(() => storedFiles(world)))
    .toEqual([]);
});

test('of a chat, the page shows the reported message only', async ({world}) => {
  const {id, ren, akis} = await startChat(world);
  await say(akis, id, 'Said before');
  const message = await say(akis, id, 'Cheap shoes');
  await say(akis, id, 'Said after');
  const filed = await report(ren, 'message', message);

  const page = await (await signInModerator(world)).read(`reports/${filed.id}`);

  expect(page).toMatch(/Cheap shoes.+Ren.+record Aki.+Open 1/);
  expect(page).not.toContain('Said');
});

test('of two moderators one decides, and only on the reports that they saw', async ({
  world,
}) => {
  const [host, aki, ren, yui] = await signUpMany(world, 4);
  const event = await hostEvent(host);
  const first = await report(aki, 'event', event);
  const second = await report(ren, 'event', event);
  const [mio, ken] = [
    await signInModerator(world),
    await signInModerator(world),
  ];
  await report(yui, 'event', event);

  const seen = {until: second.createdAt};
  const answers = await Promise.all([
    mio.rule(first, 'hide', seen),
    ken.rule(second, 'dismiss', seen),
  ]);

  expect(
    answers.filter(({text}) => text.includes('already been resolved')),
  ).toHaveLength(1);
  expect(
    (await mio.read('audit')).match(/Event hidden|Report dismissed/g),
  ).toHaveLength(1);
  const notifications = await Promise.all([aki, ren, yui].map(notificationsOf));
  expect(notifications.map(({length}) => length)).toEqual([1, 1, 0]);
  expect(await mio.read('reports')).toContain('Open 1');
});

test('markup stays text in the console', async ({world}) => {
  const [host, aki] = [
    await world.signUp('<i>host'),
    await world.signUp('<i>reporter'),
  ];
  const team = await host.call(teamRoutes.create, {
    name: '<i>team',
    sport: 'futsal',
  });
  const event = await hostEvent(host, {
    title: '"><i>title',
    hostTeamId: team.id,
  });
  const filed = await report(aki, 'event', event, {note: '<i>note'});
  const moderatorConsole = await signInModerator(world, '<i>moderator');
  const visit = page => moderatorConsole.get(`/console/${page}`);

  const pages = [await visit('reports'), await visit(`reports/${filed.id}`)];
  await moderatorConsole.rule(filed, 'suspend', {note: '<i>ruling'});
  pages.push(
    await visit(`reports/${filed.id}`),
    await visit('audit?nickname=<i>host'),
  );

  const html = pages.map(({text}) => text).join('');
  expect(html).not.toContain('<i>');
  expect(new Set(html.match(/(?<=&lt;i&gt;)\w+/g))).toEqual(
    new Set('host reporter team title note moderator ruling'.split(' ')),
  );
});

test('no ruling or undoing works without the role and the CSRF token', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  const filed = await report(aki, 'user', ren);
  const [moderatorConsole, former] = [
    await signInModerator(world),
    await signInModerator(world),
  ];
  await world.pool.query('delete from moderators where user_id = $1', [
    former.moderator.id,
  ]);
  const forgeries = [{csrfToken: ''}, {csrfToken: former.landing.csrfToken}];

  for (const forged of forgeries) {
    expect((await moderatorConsole.rule(filed, 'dismiss', forged)).status).toBe(
      403,
    );
  }
  expect((await former.rule(filed, 'dismiss')).path).toBe('/console/sign-in');
  expect(await former.read(`reports/${filed.id}`)).not.toContain('Evidence');
  expect(wordsOf(await moderatorConsole.rule(filed, 'suspend'))).toContain(
    'Suspended,',
  );
  for (const forged of forgeries) {
    expect((await moderatorConsole.undo(forged)).status).toBe(403);
  }
  expect(await moderatorConsole.read('audit?inForce=true')).toContain(
    'Account suspended',
  );
});

test('a moderator leaves what is about them to a colleague', async ({
  world,
}) => {
  const aki = await world.signUp();
  const [mio, ken] = [
    await signInModerator(world),
    await signInModerator(world),
  ];
  const filed = await report(aki, 'event', await hostEvent(mio.moderator));
  const {id} = await pendingPicture(world, mio.moderator);
  const expectRefused = async answer =>
    expect((await answer).text).toContain('left to another moderator');

  expect(await mio.read('reports')).toMatch(/Open 0.+No open reports/);
  await expectRefused(mio.get(`/console/reports/${filed.id}`));
  await expectRefused(mio.rule(filed, 'dismiss'));
  await expectRefused(
    mio.post('/console/images/decision', {id, decision: 'approve'}),
  );
  expect((await ken.rule(filed, 'hide')).text).toContain('Hidden,');
  await expectRefused(mio.undo());
  expect((await ken.undo()).text).toContain('Undone.');
});

test('the only moderator, if reported, learns no names, and a report outlives both accounts', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const mio = await signInModerator(world, 'Mio');
  const filed = await report(aki, 'user', mio.moderator, {note: 'Rude to me'});

  expect(await mio.read(`reports/${filed.id}`)).not.toMatch(/Aki|Rude|Suspend/);
  expect((await mio.rule(filed, 'suspend')).status).toBe(403);

  const ken = await signInModerator(world);
  await world.pool.query('delete from users where id <> $1', [
    ken.moderator.id,
  ]);
  expect(await ken.read(`reports/${filed.id}`)).toMatch(
    /Deleted account.+Rude to me.+has been deleted/,
  );
  expect(wordsOf(await ken.rule(filed, 'dismiss'))).toContain(
    'No open reports',
  );
});
