import {once} from 'node:events';
import {request} from 'node:http';
import {accountRoutes} from '@hitoase/contract/accounts';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {UPLOAD_PATH} from '@hitoase/contract/images';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {uploadImage} from '../../dev/uploadImage';
import {queueCode} from '../../server/src/features/accounts/codes';
import {oldAddressMailJob} from '../../server/src/features/accounts/email';
import {sealQueuedEmail} from '../../server/src/features/accounts/sealedFields';
import {hostEvent, signUpMany} from '../harness/events';
import {drawPicture, uploadPicture} from '../harness/images';
import {expect, test} from '../harness/serverTest';

/** More jobs than any lane runs at once. */
const MANY = 6;

async function signUpFan(world) {
  const fan = await world.signUp('Fan');
  const favourite = {region: 'tokyo', sport: 'futsal', gender: 'any'};
  await fan.call(favouriteRoutes.create, favourite);
  return fan;
}

const unreadOf = async user =>
  (await user.call(notificationRoutes.countUnread)).count;

test('alerts arrive while the mail and push services are silent', async ({
  world,
}) => {
  const fan = await signUpFan(world);
  await fan.call(notificationRoutes.registerDevice, {
    token: 'device',
    platform: 'ios',
  });
  const hosts = await signUpMany(world, MANY);
  const recovery = new AbortController();
  const silence = once(recovery.signal, 'abort');
  world.context.mailer = world.context.pushSender = {send: () => silence};

  for (const [earlier, host] of hosts.entries()) {
    await world.call(accountRoutes.requestReset, {email: host.email});
    await hostEvent(host);
    await expect.soft.poll(() => unreadOf(fan)).toBe(earlier + 1);
  }
  recovery.abort();
});

test('reset mail leaves while alerts are stuck', async ({world}) => {
  const fan = await signUpFan(world);
  const host = await world.signUp();
  const holder = await world.pool.connect();
  await holder.query('begin; lock table favourites');
  for (let count = 0; count < MANY; count++) {
    await hostEvent(host);
  }

  await world.call(accountRoutes.requestReset, {email: fan.email});

  await expect.soft
    .poll(() => world.mails.filter(({subject}) => /reset/i.test(subject)))
    .toMatchObject([{to: fan.email}]);
  expect.soft(await unreadOf(fan)).toBe(0);
  holder.release(true);
});

test('a code goes before the other mail that is waiting', async ({world}) => {
  const {email} = await world.signUp();
  await expect.poll(world.jobsLeft).toBe(0);
  const {db, vault} = world.context;
  const sealedEmail = sealQueuedEmail(vault, 'other@example.com');
  const recovery = new AbortController();
  const silence = once(recovery.signal, 'abort');
  const tried = [];
  world.context.mailer = {
    send({to}) {
      tried.push(to);
      return silence;
    },
  };

  await db.transaction(async tx => {
    for (let count = 0; count < MANY; count++) {
      await oldAddressMailJob.enqueue(tx, {sealedEmail, language: 'en'});
    }
    await queueCode(tx, vault, {purpose: 'confirm', email});
  });

  await expect.soft.poll(() => tried).toContain(email);
  recovery.abort();
});

/** An upload that announces its size and then sends nothing more. */
async function stallUpload(world, {tokens}, size) {
  const sending = request(world.url + UPLOAD_PATH, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': size,
      Expect: '100-continue',
    },
  }).on('error', () => {});
  await once(sending, 'continue');
  return sending;
}

for (const megabytes of [1, 10]) {
  test(`sixty stalled uploads of ${megabytes} MB hold up only their sender`, async ({
    world,
  }) => {
    const [hog, other] = await signUpMany(world, 2);
    const size = megabytes * 2 ** 20;
    const photo = Buffer.concat([await drawPicture().toBuffer()], size);
    const stalled = await Promise.all(
      Array.from({length: 60}, () => stallUpload(world, hog, size)),
    );
    const served = [];
    const upload = user =>
      uploadImage(world.url, user, photo).then(() => served.push(user.id));

    await upload(other);
    const waiting = upload(hog);
    await upload(other);
    await upload(other);
    stalled.forEach(sending => sending.destroy());
    await waiting;

    expect(served).toEqual([other.id, other.id, other.id, hog.id]);
  });
}

test("one account's waiting pictures are scanned after another's", async ({
  world,
}) => {
  const [hog, other] = await signUpMany(world, 2);
  const scanned = [];
  const gate = new AbortController();
  const opened = once(gate.signal, 'abort');
  world.context.scanner = {
    async scan({fileName}) {
      scanned.push(fileName);
      await opened;
      return {verdict: 'approve'};
    },
  };
  for (let count = 0; count < 16; count++) {
    await uploadPicture(world, hog, 'hog.jpg');
  }

  await uploadPicture(world, other, 'other.jpg');
  const underWay = scanned.length;
  gate.abort();

  await expect.poll(() => scanned).toHaveLength(17);
  expect(scanned.slice(0, 2 * underWay + 1)).toContain('other.jpg');
});
