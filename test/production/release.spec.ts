import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {cp, readFile} from 'node:fs/promises';
import {request} from 'node:http';
import {accountRoutes} from '@hitoase/contract/accounts';
import {imageRoutes} from '@hitoase/contract/images';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {actorAt, callerAt} from '../../dev/apiClient';
import {connectSocket} from '../../dev/connectSocket';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD} from '../../dev/seed/people';
import {signUpAt} from '../../dev/signUpAt';
import {approvedPicture, storedFiles} from '../harness/images';
import {expect, MAIN, test} from '../harness/productionTest';
import {formTeam, say, textsOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const email = 'taro@example.jp';
const JPEG = 'ffd8ff';

const signIn = async ({url}, password) =>
  actorAt(url, await callerAt(url)(accountRoutes.signIn, {email, password}));

test('without settings the server stops and names each one', () => {
  const {status, stdout} = spawnSync(process.execPath, [MAIN], {env: {}});

  expect(status).toBe(1);
  expect(JSON.parse(stdout).msg.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'ENCRYPTION_KEYS',
    'INDEX_KEY',
    'SMTP_URL',
    'MAIL_FROM',
    'CONTACT_EMAIL',
    'MEDIA_DIR',
  ]);
});

test('a setting that would fail later stops the server at start', async ({
  site,
}) => {
  for (const [name, value] of Object.entries({
    SMTP_URL: 'mail.example:465',
    CONTACT_EMAIL: 'support',
    MEDIA_DIR: `${MAIN}/media`,
  })) {
    await expect(site.start({[name]: value})).rejects.toThrow(
      `${name} must be`,
    );
  }
});

test('the build does sign-up, reset, a photo and a live result', async ({
  site,
}) => {
  const server = await site.start({
    IMAGE_SCANNER_MODULE: '@hitoase/scanner',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_FINGERPRINTS: 'AA:01, BB:02',
  });
  const call = callerAt(server.url);
  const password = 'a new long password';
  await signUpAt(server.url, 'Taro', {email});
  await call(accountRoutes.requestReset, {email});
  const code = await mailedCode(site, 'reset', email);
  await call(accountRoutes.confirmReset, {email, code, password});
  const taro = await signIn(server, password);

  const {id} = await approvedPicture(server, taro);
  const photo = await server.fetch(
    (await taro.call(imageRoutes.read, {id})).url,
  );
  expect(photo.headers.get('content-type')).toBe('image/jpeg');

  const cup = await hostTournament(taro, {accepted: 'AB', drawn: true});
  const socket = await connectSocket(server.url, taro);
  await socket.emitWithAck('room:join', {type: 'tournament', id: cup.id});
  const matches = [];
  socket.on('match:updated', change => matches.push(...change.matches));
  await cup.play('A 2-1 B');
  await expect
    .poll(() => matches.at(-1))
    .toMatchObject({homeScore: 2, awayScore: 1});

  const page = async path => (await fetch(server.url + path)).text();
  expect(await page('/dev/mail')).toContain('not-found');
  expect(await page('/.well-known/apple-app-site-association')).toContain(
    'TEAM.jp.hitoase.app',
  );
  expect(await page('/.well-known/assetlinks.json')).toContain(
    '["AA:01","BB:02"]',
  );
  expect(JSON.parse(server.logs.at(-1))).toHaveProperty('reqId');
});

test('a backup hides its secrets, and restores under a newer key', async ({
  site,
}) => {
  const {DATABASE_URL, MEDIA_DIR, ENCRYPTION_KEYS} = site.settings;
  const before = await site.start();
  const taro = await signUpAt(before.url, 'Taro', {email});
  const {conversationId} = await formTeam(taro);
  await say(
    await connectSocket(before.url, taro),
    conversationId,
    'Meet at gate 4',
  );
  await taro.call(notificationRoutes.registerDevice, {
    token: 'device-token',
    platform: 'ios',
  });
  const {id} = await approvedPicture(before, taro);
  const photoOf = async (server, user) =>
    Buffer.from(
      await (
        await server.fetch((await user.call(imageRoutes.read, {id})).url)
      ).arrayBuffer(),
    );
  const photo = await photoOf(before, taro);
  await before.stop('SIGTERM');

  const dump = execFileSync('pg_dump', [DATABASE_URL]).toString();
  for (const secret of [
    email,
    'Meet at gate 4',
    'device-token',
    'signature=',
    ...Object.values(taro.tokens),
  ]) {
    expect(dump + before.logs).not.toContain(secret);
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
  }
  const [file] = await storedFiles({context: {site: {mediaDir: MEDIA_DIR}}});
  expect(photo.toString('hex', 0, 3)).toBe(JPEG);
  expect((await readFile(file)).includes(photo.subarray(0, 16))).toBe(false);

  const restored = {
    DATABASE_URL: await site.newDatabase(),
    MEDIA_DIR: `${MEDIA_DIR}-restored`,
    ENCRYPTION_KEYS: `${ENCRYPTION_KEYS},2:${site.newKey()}`,
  };
  execFileSync('psql', ['-v', 'ON_ERROR_STOP=1', restored.DATABASE_URL], {
    input: dump,
  });
  await cp(MEDIA_DIR, restored.MEDIA_DIR, {recursive: true});
  const after = await site.start(restored);
  const again = await signIn(after, PASSWORD);
  await say(await connectSocket(after.url, again), conversationId, 'On my way');

  expect(await textsOf(again, conversationId)).toEqual([
    'Meet at gate 4',
    'On my way',
  ]);
  expect(await photoOf(after, again)).toEqual(photo);
});

test('SIGTERM lets a request that has begun finish', async ({site}) => {
  const server = await site.start();
  const signUp = request(`${server.url}/auth/signup`, {
    method: 'POST',
    agent: false,
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(signUp, 'continue');

  const stopped = server.stop('SIGTERM');
  await expect
    .poll(() => fetch(`${server.url}/health`).catch(() => 'closed'))
    .toBe('closed');
  signUp.end(
    JSON.stringify({
      email,
      password: PASSWORD,
      nickname: 'Taro',
      region: 'tokyo',
    }),
  );

  const [response] = await once(signUp, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await stopped).toEqual([0, null]);
});
