import {readFile} from 'node:fs/promises';
import {accountRoutes} from '@hitoase/contract/accounts';
import {imageRoutes} from '@hitoase/contract/images';
import {teamRoutes} from '@hitoase/contract/teams';
import {uploadImage} from '../../dev/uploadImage';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {
  decide,
  drawPicture,
  expectFlag,
  expectStatus,
  holdScans,
  pendingPicture,
  scanWithDoubts,
  uploadPicture,
} from '../harness/images';
import {signInModerator, report, wordsOf} from '../harness/reports';
import {expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';

test('an image is in review only while it waits for a moderator', async ({
  world,
}) => {
  const aki = await world.signUp();
  const socket = await world.connect(aki);
  const held = holdScans(world);
  const {id} = await uploadPicture(world, aki);
  const read = () => aki.call(imageRoutes.read, {id});
  await expect.poll(() => held).toHaveLength(1);
  expect(await read()).toMatchObject({status: 'pending', inReview: false});

  held[0]('unsure');

  await expect.poll(() => socket.heard('image:flagged')).toEqual([{id}]);
  expect(await read()).toMatchObject({status: 'pending', inReview: true});
  await decide(world, {id}, 'approve');
  expect(await read()).toMatchObject({status: 'approved', inReview: false});
});

test('the uploader is told where a removed photo was', async ({world}) => {
  const {id, teamId, aki, akis} = await startChat(world);
  const places = {
    'photo for Friday night futsal': imageId =>
      hostEvent(aki, {photoIds: [imageId]}),
    'team photo of Ueno Pandas': photoId =>
      aki.call(teamRoutes.update, {id: teamId, photoId}),
    'profile photo': avatarId => aki.call(accountRoutes.update, {avatarId}),
    'chat of Ueno Pandas': imageId => say(akis, id, null, {imageId}),
    'photo that you uploaded on': () => {},
  };

  for (const [words, post] of Object.entries(places)) {
    const image = await pendingPicture(world, aki);
    await post(image.id);
    await decide(world, image, 'reject');
    expect((await notificationsOf(aki))[0].body).toContain(words);
  }
});

test('the very file that a moderator approved passes, until they remove it or a copy', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  scanWithDoubts(world);
  const upload = async (user, quality = 80) =>
    uploadImage(
      world.url,
      user,
      await drawPicture('sumo').jpeg({quality}).toBuffer(),
      'unsure.jpg',
    );
  const first = await upload(aki);
  await expectFlag(world, first, 'unsure');

  await decide(world, first, 'approve');

  await expectStatus(ren, await upload(ren), 'approved');
  const copy = await upload(ren, 60);
  await expectFlag(world, copy, 'unsure');
  await decide(world, copy, 'reject');
  const again = await upload(ren);
  await expectFlag(world, again, 'near-copy');

  await decide(world, again, 'approve');
  await expectStatus(ren, await upload(ren), 'approved');
  await decide(world, first, 'take-down');
  await expectFlag(world, await upload(ren), 'near-copy');
});

test('a photo hidden after a report is caught when it comes again, until it is restored', async ({
  world,
}) => {
  const {id, aki, ren, akis} = await startChat(world);
  const moderatorConsole = await signInModerator(world);
  const targets = {
    user: avatarId => aki.call(accountRoutes.update, {avatarId}),
    message: imageId => say(akis, id, null, {imageId}),
    event: imageId => hostEvent(aki, {photoIds: [imageId]}),
  };

  for (const [type, post] of Object.entries(targets)) {
    const upload = async () =>
      uploadImage(world.url, aki, await drawPicture(type).toBuffer());
    const image = await upload();
    await expectStatus(aki, image, 'approved');
    await moderatorConsole.rule(
      await report(ren, type, await post(image.id)),
      'hide',
    );

    await expectFlag(world, await upload(), 'near-copy');

    expect((await moderatorConsole.undo()).text).toContain(
      'Undone. It is no longer hidden',
    );
    await expectStatus(aki, await upload(), 'approved');
  }
});

test('the console says why an image waits and where it is used, and marks the word', async ({
  world,
}) => {
  const aki = await world.signUp();
  const area = {left: 0.25, top: 0.5, width: 0.5, height: 0.125};
  world.context.scanner = {
    scan: async () => ({
      verdict: 'unsure',
      scores: {Neutral: 1},
      findings: [{cause: 'word', match: '闇バイト', area}],
    }),
  };
  const image = await uploadPicture(world, aki);
  const {title} = await hostEvent(aki, {photoIds: [image.id]});
  await expectFlag(world, image, 'unsure');

  const page = await (await signInModerator(world)).get('/console/flagged');

  expect(wordsOf(page)).toContain('It contains 闇バイト');
  expect(wordsOf(page)).toContain(`Event: ${title}`);
  expect(wordsOf(page)).not.toContain('Neutral');
  expect(page.text).toContain('x="25%" y="50%" width="50%" height="12.5%"');
});

test('several images are approved at once, and the answer says what others see', async ({
  world,
}) => {
  const aki = await world.signUp();
  const ids = [];
  while (ids.length < 4) {
    ids.push((await pendingPicture(world, aki)).id);
  }
  await hostEvent(aki, {photoIds: ids.slice(0, 2)});
  await aki.call(accountRoutes.update, {avatarId: ids[2]});
  await aki.call(accountRoutes.update, {avatarId: null});
  await decide(world, {id: ids[3]}, 'reject');
  const moderatorConsole = await signInModerator(world);

  const answer = await moderatorConsole.post('/console/images/decision', {
    id: ids,
    decision: 'approve',
  });

  expect(wordsOf(answer)).toMatch(
    /Approved 2 images. They are no longer held back. Approved 1 image that nobody else sees.+1 image had already been decided/,
  );
  expect(
    (await moderatorConsole.read('audit')).match(/Image approved/g),
  ).toHaveLength(3);
  expect(await moderatorConsole.read(`users/${aki.id}`)).not.toContain(
    'Image approved',
  );
});

test('an upgrade catches up on the photos that were hidden before it', async ({
  world,
}) => {
  const aki = await world.signUp();
  const upload = async () =>
    uploadImage(world.url, aki, await drawPicture('hidden').toBuffer());
  await expectStatus(aki, await upload(), 'approved');
  const migration = await readFile(
    'server/migrations/058_earlier_hidden_images.sql',
    'utf8',
  );

  await world.pool.query(
    `update images set hidden = true; drop table unfingerprinted_images; ${migration}`,
  );
  await world.sweep();

  await expectFlag(world, await upload(), 'near-copy');
});
