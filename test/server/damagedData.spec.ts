import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {accountRoutes} from '@hitoase/contract/accounts';
import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {pino} from 'pino';
import {hostEvent, signUpMany} from '../harness/events';
import {approvedPicture, storedFiles, uploadPicture} from '../harness/images';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say, startChat, textsOf} from '../harness/teams';

test.use({serverParts: {log: pino({level: 'silent'})}});

const damage = ({pool}, table, column) =>
  pool.query(`update ${table} set ${column} = ${column} || 'x'`);

test('an unreadable message leaves the Inbox and its chat whole', async ({
  world,
}) => {
  const {id, ren, akis} = await startChat(world);
  await say(akis, id, 'Lost');
  await damage(world, 'messages', 'sealed_text');

  expect((await ren.call(chatRoutes.list, {})).items).toMatchObject([
    {id, lastMessage: {text: null, image: null}},
  ]);
  await say(akis, id, 'Kept');
  expect(await textsOf(ren, id)).toEqual([null, 'Kept']);
});

test("an unreadable device token stops nobody else's push", async ({world}) => {
  const [aki, ren, yui] = await signUpMany(world, 3);
  const {conversationId} = await formTeam(aki, ren, yui);
  const register = (user, token) =>
    user.call(notificationRoutes.registerDevice, {token, platform: 'ios'});
  await register(ren, 'lost');
  await damage(world, 'devices', 'sealed_token');
  await register(yui, 'kept');
  const tokens = [];
  world.context.pushSender = {send: async ({token}) => tokens.push(token)};

  await say(await world.connect(aki), conversationId, 'Hello');

  await expect.poll(world.jobsLeft).toBe(0);
  expect(tokens).toEqual(['kept']);
});

test('an account with an unreadable address and gender still works', async ({
  world,
}) => {
  const user = await world.signUp('Aki', {gender: 'female'});
  await damage(world, 'users', 'sealed_gender');
  await damage(world, 'users', 'sealed_email');

  expect(await user.call(accountRoutes.me)).toMatchObject({
    email: '',
    gender: null,
  });
});

test('a missing or damaged file is a 404, and its event still opens', async ({
  world,
}) => {
  const host = await world.signUp();
  const lost = await approvedPicture(world, host);
  const [missing, damaged] = await storedFiles(world);
  await rm(missing);
  await writeFile(damaged, '');
  const kept = await approvedPicture(world, host);
  const {id} = await hostEvent(host, {photoIds: [lost.id, kept.id]});

  const {photos} = await host.call(eventRoutes.read, {id});

  const urls = photos.flatMap(({url, thumbnailUrl}) => [url, thumbnailUrl]);
  const answers = await Promise.all(urls.map(url => fetch(url)));
  expect(answers.map(({status}) => status)).toEqual([404, 404, 200, 200]);
});

test('while MEDIA_DIR takes no files, /health and the uploader are told', async ({
  world,
}) => {
  const user = await world.signUp();
  const {mediaDir} = world.context.site;
  const health = () => fetch(`${world.url}/health`);
  // Permissions would not stop a test that runs as root.
  await mkdir(path.dirname(mediaDir), {recursive: true});
  await writeFile(mediaDir, '');

  const sick = await health();
  expect(sick.status).toBe(503);
  expect((await sick.json()).error.code).toBe('storage-unavailable');
  expect(await refusalOf(uploadPicture(world, user))).toMatchObject({
    status: 503,
    message:
      "Photos can't be saved right now. Please try again in a few minutes.",
  });

  await rm(mediaDir);
  expect((await health()).status).toBe(200);
  await approvedPicture(world, user);
});
