import {accountRoutes} from '@hitoase/contract/accounts';
import {callerAt} from '../../dev/apiClient';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD} from '../../dev/seed/people';
import {expect, refusalOf, test} from '../harness/serverTest';

const email = 'taro@example.jp';

test('an address is one account however it is typed', async ({world}) => {
  const taro = await world.signUp('Taro', {email: ' Taro@Example.jp '});

  const {user} = await world.call(accountRoutes.signIn, {
    email: 'ｔａｒｏ＠example.jp',
    password: PASSWORD,
  });

  expect(user).toMatchObject({id: taro.id, email});
  expect(await refusalOf(world.signUp('Taro', {email}))).toMatchObject({
    status: 409,
    fields: {email: expect.stringContaining('already')},
  });
});

test('a nickname is as long as it looks', async ({world}) => {
  const families = '👨‍👩‍👧'.repeat(20);

  expect((await world.signUp(families)).nickname).toBe(families);
  expect((await refusalOf(world.signUp('𠮷'))).fields).toEqual({
    nickname: 'Use at least 2 characters.',
  });
});

test('a common password is refused in the language asked for', async ({
  world,
}) => {
  const refusal = await refusalOf(
    world.signUp('Taro', {password: 'Password123', language: 'ja'}),
  );

  expect(refusal.code).toBe('password-too-common');
  expect(refusal.fields.password).toContain('推測されやすい');
});

test('sign-up issues an invite code and records whose was used', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const ren = await world.signUp('Ren', {
    inviteCode: ` ${aki.inviteCode.toLowerCase()} `,
  });
  const unknown = await refusalOf(world.signUp('Yui', {inviteCode: 'NOPE'}));

  expect(aki.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(ren.invitedBy).toBe(aki.id);
  expect(Object.keys(unknown.fields)).toEqual(['inviteCode']);
});

test('ten wrong passwords lock the address, known or not', async ({world}) => {
  await world.signUp('Taro', {email});

  for (const address of [email, 'nobody@example.jp']) {
    const codes = [];
    for (let guess = 0; guess < 11; guess++) {
      const form = {email: address, password: `guess ${guess}`};
      codes.push(
        (await refusalOf(world.call(accountRoutes.signIn, form))).code,
      );
    }
    expect(codes).toEqual([
      ...Array(10).fill('wrong-credentials'),
      'too-many-requests',
    ]);
  }
});

test('a suspended account is refused at once', async ({world}) => {
  const taro = await world.signUp('Taro', {email});
  await world.pool.query(`update users set status = 'suspended'`);

  for (const call of [
    () => taro.call(accountRoutes.me),
    () => world.call(accountRoutes.refresh, taro.tokens),
    () => world.call(accountRoutes.signIn, {email, password: PASSWORD}),
  ]) {
    expect((await refusalOf(call())).code).toBe('account-suspended');
  }
  await expect(world.connect(taro)).rejects.toThrow('suspended');
});

test('the database holds no readable address, gender or token', async ({
  world,
}) => {
  const {tokens} = await world.signUp('Taro', {email, gender: 'female'});

  const {rows} = await world.pool.query(
    'select * from users u join sessions s on s.user_id = u.id',
  );
  const stored = Object.values(rows[0]).join();

  expect(stored).toContain('Taro');
  for (const secret of [email, 'female', PASSWORD, ...Object.values(tokens)]) {
    expect(stored).not.toContain(secret);
  }
});

test.describe('password reset', () => {
  const password = 'a new long password';

  async function resetCode(world) {
    await world.call(accountRoutes.requestReset, {email});
    return mailedCode(world, 'reset', email);
  }
  const confirm = (world, code) =>
    world.call(accountRoutes.confirmReset, {email, code, password});

  test('works once and signs every device out', async ({world}) => {
    const taro = await world.signUp('Taro', {email});
    const socket = await world.connect(taro);
    await world.call(accountRoutes.requestReset, {email: 'nobody@example.jp'});
    const code = await resetCode(world);

    await confirm(world, code);

    const oldDevice = callerAt(world.url, taro.tokens.accessToken);
    expect((await refusalOf(oldDevice(accountRoutes.me))).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await refusalOf(confirm(world, code))).status).toBe(400);
    const {user} = await world.call(accountRoutes.signIn, {email, password});
    expect(user.id).toBe(taro.id);
  });

  test('allows five tries', async ({world}) => {
    await world.signUp('Taro', {email});
    const code = await resetCode(world);
    const wrong = code.replace(/^./, digit => (Number(digit) + 1) % 10);

    for (let tries = 0; tries < 5; tries++) {
      await refusalOf(confirm(world, wrong));
    }

    expect((await refusalOf(confirm(world, code))).code).toBe(
      'reset-code-wrong',
    );
  });

  test('expires after ten minutes', async ({world}) => {
    await world.signUp('Taro', {email});
    const code = await resetCode(world);

    world.clock.advance({minutes: 10});

    expect((await refusalOf(confirm(world, code))).code).toBe(
      'reset-code-wrong',
    );
  });
});
