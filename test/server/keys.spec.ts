import {randomBytes} from 'node:crypto';
import {pino} from 'pino';
import {createVault} from '../../server/src/platform/vault';
import {checkKeys} from '../../server/src/workflows/keyCheck';
import {expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';

const [first, second, index, wrong] = [1, 2, 3, 4].map(() => randomBytes(32));
const log = pino({level: 'silent'});

const keysOf = (encryption, indexKey = index) => ({
  encryption: new Map(
    Object.entries(encryption).map(([id, key]) => [Number(id), key]),
  ),
  index: indexKey,
});

/** Checks the keys as a start does, and gives the complaint, if any. */
function complaintAbout(world, ...settings) {
  const keys = keysOf(...settings);
  const context = {...world.context, vault: createVault(keys, log)};
  return checkKeys(context, keys).catch(({message}) => message);
}

const writeWith = (world, encryption) =>
  Object.assign(world.context.vault, createVault(keysOf(encryption), log));

/** Version 1.0.0 kept none. */
const forgetFingerprints = ({pool}) =>
  pool.query('delete from key_fingerprints');

test.beforeEach(async ({world}) => {
  writeWith(world, {1: first});
  await forgetFingerprints(world);
  expect(await complaintAbout(world, {1: first})).toBeUndefined();
});

for (const judgedBy of ['fingerprints', 'records']) {
  test(`a wrong or missing key is named, by the ${judgedBy}`, async ({
    world,
  }) => {
    if (judgedBy === 'records') {
      await world.signUp();
      await forgetFingerprints(world);
    }

    expect(await complaintAbout(world, {1: wrong})).toMatch(
      /^Key 1 of ENCRYPTION_KEYS is not the one/,
    );
    expect(await complaintAbout(world, {2: second})).toMatch(
      /^Key 1 of ENCRYPTION_KEYS is missing/,
    );
    expect(await complaintAbout(world, {1: first}, wrong)).toMatch(
      /^INDEX_KEY is not the one/,
    );
    expect(await complaintAbout(world, {1: first, 2: second})).toBeUndefined();
    expect(await complaintAbout(world, {1: first})).toMatch(
      /^Key 2 of ENCRYPTION_KEYS is missing/,
    );
  });
}

test('records that were damaged, or written under a wrong key, do not bar the right one', async ({
  world,
}) => {
  const {id, akis} = await startChat(world);
  writeWith(world, {1: wrong});
  for (const text of ['One', 'Two']) {
    await say(akis, id, text);
  }
  writeWith(world, {173: wrong});
  await say(akis, id, 'Three');
  await forgetFingerprints(world);

  expect(await complaintAbout(world, {1: wrong})).toMatch(/^Key 1/);
  expect(await complaintAbout(world, {1: first})).toBeUndefined();
});

test('a key that only messages use is needed, until it is given up', async ({
  world,
}) => {
  const {id, akis} = await startChat(world);
  writeWith(world, {1: first, 2: second});
  await say(akis, id, 'One');
  await say(akis, id, 'Two');
  await forgetFingerprints(world);

  expect(await complaintAbout(world, {1: first, 2: wrong})).toMatch(/^Key 2/);
  expect(await complaintAbout(world, {1: first})).toMatch(/^Key 2/);
  await world.pool.query('insert into key_fingerprints values (2, null)');
  expect(await complaintAbout(world, {1: first})).toBeUndefined();
});
