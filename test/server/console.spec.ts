import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {accountRoutes} from '@hitoase/contract/accounts';
import {reportRoutes} from '@hitoase/contract/reports';
import {PASSWORD} from '../../dev/seed/people';
import {appointModerator, openConsole} from '../harness/console';
import {
  approvedPicture,
  expectFlag,
  expectStatus,
  pendingPicture,
  storedFiles,
} from '../harness/images';
import {expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';

const DECISION = '/console/images/decision';
const SIGN_IN = '/console/sign-in';

test('a moderator reviews flagged images, oldest first, on the record', async ({
  world,
}) => {
  const aki = await world.signUp('<b>Aki</b>');
  const older = await pendingPicture(world, aki);
  const newer = await pendingPicture(world, aki);
  await aki.call(accountRoutes.update, {avatarId: older.id});
  await expectFlag(world, older, 'unsure');
  await expectFlag(world, newer, 'unsure');

  const moderatorConsole = await openConsole(
    world,
    await appointModerator(world, 'Mio'),
  );

  const {text} = await moderatorConsole.get('/console/flagged');
  expect(text).toMatch(
    new RegExp(`${older.id}.+unsure.+Profile photo.+62%.+${newer.id}`, 's'),
  );
  expect(text).toContain('&lt;b&gt;Aki');
  const bytes = await moderatorConsole.get(`/console/images/${older.id}/full`);
  expect(Object.fromEntries(bytes.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });

  await moderatorConsole.post(DECISION, {id: older.id, decision: 'approve'});
  await moderatorConsole.post(DECISION, {id: newer.id, decision: 'reject'});
  const late = await moderatorConsole.post(DECISION, {
    id: newer.id,
    decision: 'approve',
  });

  expect(late.text).toMatch(/already been decided.+All clear/s);
  await expectStatus(aki, older, 'approved');
  await expectStatus(aki, newer, 'rejected');
  expect(
    (await moderatorConsole.get(`/console/images/${newer.id}/full`)).status,
  ).toBe(404);
  const search = name =>
    moderatorConsole.get(`/console/approved?nickname=${name}`);
  expect((await search('ＡＫＩ')).text).toContain(older.id);
  expect((await search('Ren')).text).toContain('No images found');

  await moderatorConsole.post(DECISION, {id: older.id, decision: 'take-down'});

  await expectStatus(aki, older, 'rejected');
  const log = (await moderatorConsole.get('/console/audit')).text;
  expect(log.match(/Image [a-z ]+|By [\w ]*\w/g)).toEqual([
    ...['Image taken down', 'By Mio', 'Image rejected', 'By Mio'],
    ...['Image approved', 'By Mio', 'By the operator'],
  ]);
});

test('a chat image stays out of the console until it is reported', async ({
  world,
}) => {
  const {id, aki, ren, akis} = await startChat(world);
  const moderatorConsole = await openConsole(
    world,
    await appointModerator(world),
  );

  for (const targetType of ['message', 'image']) {
    const image = await approvedPicture(world, aki);
    const message = await say(akis, id, null, {imageId: image.id});
    const inConsole = async () => [
      (await moderatorConsole.get('/console/approved')).text.includes(image.id),
      (await moderatorConsole.get(`/console/images/${image.id}/full`)).status,
    ];
    expect(await inConsole()).toEqual([false, 404]);

    const targetId = {message, image}[targetType].id;
    await ren.call(reportRoutes.create, {targetType, targetId, reason: 'spam'});

    expect(await inConsole()).toEqual([true, 200]);
  }
});

test('an image whose files are lost can still be rejected', async ({world}) => {
  const aki = await world.signUp();
  const image = await pendingPicture(world, aki);
  await expectFlag(world, image, 'unsure');
  await Promise.all((await storedFiles(world)).map(file => rm(file)));
  const moderatorConsole = await openConsole(
    world,
    await appointModerator(world),
  );

  await moderatorConsole.post(DECISION, {id: image.id, decision: 'reject'});

  await expectStatus(aki, image, 'rejected');
});

test('nothing happens without the role and the CSRF token', async ({world}) => {
  const aki = await world.signUp();
  const image = await pendingPicture(world, aki);
  const approval = {id: image.id, decision: 'approve'};

  const user = await openConsole(world, aki);
  expect(user.landing.text).toContain('a moderator');
  expect(user.landing.status).toBe(403);
  for (const page of ['reports', 'flagged', 'approved', 'audit']) {
    expect((await user.get(`/console/${page}`)).path).toBe(SIGN_IN);
  }
  expect((await user.get(`/console/images/${image.id}/full`)).status).toBe(404);
  expect((await user.post(DECISION, approval)).path).toBe(SIGN_IN);

  const moderatorConsole = await openConsole(
    world,
    await appointModerator(world),
  );
  for (const csrfToken of ['', user.landing.csrfToken]) {
    const refused = await moderatorConsole.post(DECISION, {
      ...approval,
      csrfToken,
    });
    expect(refused.status).toBe(403);
  }
  await expectStatus(aki, image, 'pending');
  expect(moderatorConsole.landing.setCookie).toMatch(/HttpOnly; SameSite=Lax/);
  expect(
    moderatorConsole.landing.headers.get('content-security-policy'),
  ).toContain("default-src 'none'");
});

test('a session ends on sign-out, expiry, a new password or suspension', async ({
  world,
}) => {
  const change = set => world.pool.query(`update users set ${set}`);
  const endings = [
    moderatorConsole => moderatorConsole.post('/console/sign-out'),
    () => world.clock.advance({hours: 12}),
    () => change(`password_hash = 'new'`),
    () => change(`status = 'suspended'`),
  ];

  for (const end of endings) {
    const moderatorConsole = await openConsole(
      world,
      await appointModerator(world),
    );
    expect(moderatorConsole.landing.path).toBe('/console/reports');
    await end(moderatorConsole);
    expect((await moderatorConsole.get('/console')).path).toBe(SIGN_IN);
  }
});

test('sign-in and decisions go back to the page, and only within the console', async ({
  world,
}) => {
  const mio = await appointModerator(world);
  const {id} = await approvedPicture(world, await world.signUp('Aki'));
  const moderatorConsole = await openConsole(world, mio);
  const asked = {path: '/console/approved', search: '?nickname=Aki'};
  const backOn = ({text}) => text.match(/name="back" value="(.*?)"/)[1];
  const signIn = back =>
    moderatorConsole.post(SIGN_IN, {
      email: mio.email,
      password: PASSWORD,
      back,
    });
  await moderatorConsole.post('/console/sign-out');

  const door = await moderatorConsole.get(asked.path + asked.search);
  const mistyped = await moderatorConsole.post(SIGN_IN, {back: backOn(door)});
  const page = await signIn(backOn(mistyped));

  expect(page).toMatchObject(asked);
  expect(
    await moderatorConsole.post(DECISION, {
      id,
      decision: 'take-down',
      back: backOn(page),
    }),
  ).toMatchObject({
    ...asked,
    search: '?nickname=Aki&outcome=take-down',
  });
  for (const elsewhere of [
    `${world.url}/console/audit`,
    '/console/../about/rules',
  ]) {
    expect((await signIn(elsewhere)).path).toBe('/console/reports');
  }
});

test.describe(() => {
  const key = randomBytes(32);
  test.use({
    serverParts: {
      keys: {encryption: new Map([[1, key]]), index: key},
    },
  });

  test('a command grants and revokes the role', async ({world}) => {
    const mio = await world.signUp();
    const env = {
      DATABASE_URL: world.databaseUrl,
      ENCRYPTION_KEYS: `1:${key.toString('base64')}`,
      INDEX_KEY: key.toString('base64'),
    };
    const script = [
      '--env-file=.env.example',
      '--import=tsx',
      'server/src/moderator.ts',
    ];
    const run = (...words) =>
      promisify(execFile)(process.execPath, [...script, ...words], {env});

    await run('grant', mio.email.toUpperCase());
    const moderatorConsole = await openConsole(world, mio);
    expect(moderatorConsole.landing.path).toBe('/console/reports');

    await run('revoke', mio.email);
    expect((await moderatorConsole.get('/console')).path).toBe(SIGN_IN);
    await expect(run('grant', 'who@example.com')).rejects.toThrow('no account');
  });
});
