import {once} from 'node:events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {pino} from 'pino';
import sharp from 'sharp';
import {uploadImage} from '../../dev/uploadImage';
import {
  approvedPicture,
  decide,
  drawPicture,
  expectFlag,
  expectStatus,
  holdScans,
  scanJobs,
  storedFiles,
  uploadPicture,
} from '../harness/images';
import {expect, test} from '../harness/serverTest';

test.use({serverParts: {log: pino({level: 'silent'})}});

test('a rejected image is deleted and its uploader told', async ({world}) => {
  const aki = await world.signUp();
  await aki.call(notificationRoutes.registerDevice, {
    token: 't',
    platform: 'ios',
  });
  const socket = await world.connect(aki);

  const {id} = await uploadPicture(world, aki, 'reject.jpg');

  const notifications = [
    {kind: 'image-rejected', title: 'Your photo was removed'},
  ];
  await expect
    .poll(() => world.pushes.sentTo(aki.id))
    .toMatchObject(notifications);
  await expect
    .poll(() => socket.heard('notification:new'))
    .toMatchObject(notifications);
  await expect
    .poll(() => socket.heard('image:checked'))
    .toEqual([{id, status: 'rejected'}]);
  await expect.poll(() => storedFiles(world)).toEqual([]);
});

test('a scanner that fails three times, or is missing, decides nothing', async ({
  world,
}) => {
  const aki = await world.signUp();
  const faults = {
    throws() {
      throw new Error('Out of order');
    },
    hangs: () => new Promise(() => {}),
    isLate: ({signal}) =>
      once(signal, 'abort').then(() => ({verdict: 'approve'})),
    babbles: async () => ({verdict: 'approved'}),
  };

  for (const [name, fault] of Object.entries(faults)) {
    let tries = 0;
    world.context.scanner = {
      deadlineMs: 50,
      scan(image) {
        tries++;
        return fault(image);
      },
    };
    await expectFlag(world, await uploadPicture(world, aki), 'scan-failed');
    expect(tries, name).toBe(3);
  }

  world.context.scanner = undefined;
  await expectFlag(world, await uploadPicture(world, aki), 'no-scanner');
});

test('a late scan never overrules a moderator', async ({world}) => {
  const aki = await world.signUp();

  for (const [decision, verdict, status] of [
    ['reject', 'approve', 'rejected'],
    ['approve', 'reject', 'approved'],
  ]) {
    const held = holdScans(world);
    const image = await uploadPicture(world, aki);
    await expect.poll(() => held).toHaveLength(1);

    await decide(world, image, decision);
    held[0](verdict);

    await expect.poll(() => scanJobs(world)).toEqual([]);
    await expectStatus(aki, image, status);
  }
});

test('near copies of what a moderator removed are flagged', async ({world}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const picture = await drawPicture('removed').toBuffer();
  const original = await uploadImage(world.url, aki, picture);
  await expectStatus(aki, original, 'approved');
  await decide(world, original, 'take-down');

  for (const copy of [
    sharp(picture).resize(300).jpeg({quality: 40}),
    sharp(picture).modulate({brightness: 1.1}).png(),
    sharp(picture).extract({left: 6, top: 5, width: 628, height: 470}),
    sharp(picture).flop(),
  ]) {
    const image = await uploadImage(world.url, ren, await copy.toBuffer());
    await expectFlag(world, image, 'near-copy');
  }
  await approvedPicture(world, ren);
});

test('a scan cut off by a killed server is finished by another', async ({
  world,
}) => {
  const aki = await world.signUp();
  // With this server's lane full, the doomed one takes the next scan.
  const held = holdScans(world);
  await Promise.all([uploadPicture(world, aki), uploadPicture(world, aki)]);
  await expect.poll(() => held).toHaveLength(2);
  const doomed = await world.startSecondProcess();
  const stall = await world.pool.connect();
  await stall.query('begin; lock rejected_fingerprints');
  const image = await uploadPicture(doomed, aki);
  await expect
    .poll(() => scanJobs(world))
    .toMatchObject(Array(3).fill({attempts: 1}));

  doomed.child.kill('SIGKILL');
  await once(doomed.child, 'exit');
  stall.release(true);
  world.context.scanner = {scan: async () => ({verdict: 'approve'})};
  held.forEach(answer => answer('approve'));
  await expectStatus(aki, image, 'pending');
  // The queue reads the database's clock, which a test can't move.
  await world.pool.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
  );
  await world.sweep();

  await expectStatus(aki, image, 'approved');
});
