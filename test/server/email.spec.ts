import {accountRoutes as routes} from '@hitoase/contract/accounts';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD as password} from '../../dev/seed/people';
import {appointModerator} from '../harness/console';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';

test.use({serverParts: {mailsOverSmtp: true}});

const [first, second] = ['taro@example.jp', 'taro@example.com'];

const confirm = (user, email, code) =>
  user.call(routes.confirmEmail, {email, code});

async function confirmedUser(world) {
  const taro = await world.signUp('Taro', {email: first});
  await confirm(taro, first, await mailedCode(world, 'confirm', first));
  return taro;
}

async function changeCode(world, user, email) {
  await user.call(routes.requestEmailChange, {email, password});
  return mailedCode(world, 'change', email);
}

async function resetForm(world, email) {
  await world.call(routes.requestReset, {email});
  const code = await mailedCode(world, 'reset', email);
  return {email, code, password: 'a new long password'};
}

async function subjectsTo(world, address) {
  await expect
    .poll(() => world.pool.query('select from graphile_worker.jobs'))
    .toMatchObject({rowCount: 0});
  return world.mails.filter(({to}) => to === address).map(mail => mail.subject);
}

test("the sign-up's code confirms the address, however it is typed and however often", async ({
  world,
}) => {
  const taro = await world.signUp('Taro', {email: first});
  const code = await mailedCode(world, 'confirm', first);
  expect(taro.emailConfirmed).toBe(false);
  world.clock.advance({hours: 23});

  const wide = code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
  await confirm(taro, first, ` ${wide.slice(0, 4)}-${wide.slice(4)} `);

  expect(await confirm(taro, first, code)).toMatchObject({
    emailConfirmed: true,
  });
  expect(await codeOf(taro.call(routes.requestEmailCode))).toBe(
    'email-already-confirmed',
  );
  expect(await subjectsTo(world, first)).toHaveLength(1);
});

test('a code ends after a day or five tries, and five new ones come an hour', async ({
  world,
}) => {
  const taro = await world.signUp('Taro', {email: first});
  const newCode = () =>
    taro
      .call(routes.requestEmailCode)
      .then(() => mailedCode(world, 'confirm', first));
  const expired = await mailedCode(world, 'confirm', first);
  world.clock.advance({hours: 24});
  expect(await codeOf(confirm(taro, first, expired))).toBe('email-code-wrong');

  const guessed = await newCode();
  for (const code of [...Array(5).fill(expired), guessed]) {
    expect(await codeOf(confirm(taro, first, code))).toBe('email-code-wrong');
  }

  const codes = [];
  while (codes.length < 4) {
    codes.push(await newCode());
  }
  expect(await codeOf(newCode())).toBe('too-many-requests');
  expect(await codeOf(confirm(taro, first, codes[2]))).toBe('email-code-wrong');
  expect((await confirm(taro, first, codes[3])).emailConfirmed).toBe(true);
});

test('a reset confirms the address, and so does becoming a moderator', async ({
  world,
}) => {
  await world.signUp('Taro', {email: first});
  const form = await resetForm(world, first);
  const signUpCode = await mailedCode(world, 'confirm', first);
  expect(
    await codeOf(world.call(routes.confirmReset, {...form, code: signUpCode})),
  ).toBe('reset-code-wrong');
  await world.call(routes.confirmReset, form);

  const {user} = await world.call(routes.signIn, form);
  const moderator = await (await appointModerator(world)).call(routes.me);
  expect([user.emailConfirmed, moderator.emailConfirmed]).toEqual([true, true]);
});

test('a new address replaces the old one, which is told once and loses its codes', async ({
  world,
}) => {
  const taro = await confirmedUser(world);
  const reset = await resetForm(world, first);
  const code = await changeCode(world, taro, second);
  expect((await taro.call(routes.me)).email).toBe(first);

  await confirm(taro, second, code);
  await confirm(taro, second, code);

  const signIn = email => world.call(routes.signIn, {email, password});
  expect((await signIn(second)).user).toMatchObject({
    id: taro.id,
    email: second,
    emailConfirmed: true,
  });
  expect(await codeOf(signIn(first))).toBe('wrong-credentials');
  expect(
    await codeOf(world.call(routes.confirmReset, {...reset, email: second})),
  ).toBe('reset-code-wrong');
  expect((await subjectsTo(world, first)).slice(2)).toEqual([
    'Your Hitoase address has been changed',
  ]);
});

test('a mistyped address is mended, and gets nothing but its code', async ({
  world,
}) => {
  const taro = await world.signUp('Taro', {email: first});
  const strangers = await mailedCode(world, 'confirm', first);

  await confirm(taro, second, await changeCode(world, taro, second));

  expect(await codeOf(confirm(taro, first, strangers))).toBe(
    'email-code-wrong',
  );
  expect(await subjectsTo(world, first)).toHaveLength(1);
});

test('a change needs the password, and a code to a free address', async ({
  world,
}) => {
  const [taro, ren] = [await confirmedUser(world), await world.signUp()];
  const refusedFields = async form =>
    (await refusalOf(taro.call(routes.requestEmailChange, {password, ...form})))
      .fields;

  expect(await refusedFields({email: second, password: 'not mine'})).toEqual({
    password: "This isn't your current password.",
  });
  expect(await refusedFields({email: ' TARO@example.jp'})).toEqual({
    email: 'This is already your address.',
  });
  expect(await refusedFields({email: ren.email})).toEqual({
    email: 'Another account uses this address.',
  });

  const code = await changeCode(world, taro, second);
  expect(await codeOf(confirm(taro, 'boss@example.jp', code))).toBe(
    'email-code-wrong',
  );
  expect(await codeOf(confirm(ren, second, code))).toBe('email-code-wrong');
  await world.signUp('Quicker', {email: second});
  expect(await codeOf(confirm(taro, second, code))).toBe('email-in-use');
  expect((await taro.call(routes.me)).email).toBe(first);
});

test('a new password ends the codes that were mailed before it', async ({
  world,
}) => {
  const taro = await confirmedUser(world);
  const reset = await resetForm(world, first);
  const code = await changeCode(world, taro, second);

  await taro.call(routes.changePassword, {
    currentPassword: password,
    password: 'changed in time',
  });

  expect(await codeOf(world.call(routes.confirmReset, reset))).toBe(
    'reset-code-wrong',
  );
  expect(await codeOf(confirm(taro, second, code))).toBe('email-code-wrong');
});

test('the same password is no change, and signs nobody out', async ({
  world,
}) => {
  const taro = await world.signUp('Taro', {email: first});
  const tablet = await world.call(routes.signIn, {email: first, password});
  const reset = await resetForm(world, first);

  expect(
    await codeOf(
      taro.call(routes.changePassword, {currentPassword: password, password}),
    ),
  ).toBe('password-unchanged');
  expect(
    await codeOf(world.call(routes.confirmReset, {...reset, password})),
  ).toBe('password-unchanged');

  await world.call(routes.refresh, tablet);
  await world.call(routes.confirmReset, reset);
});

test('with the mail server down, sign-up works and the queue shows no address', async ({
  world,
}) => {
  world.context.log.level = 'silent';
  world.context.mailer = {send: () => Promise.reject(new Error('down'))};

  await world.signUp('Taro', {email: first});

  const {rows} = await world.pool.query(
    'select payload from graphile_worker._private_jobs',
  );
  expect(JSON.stringify(rows)).toContain('confirm');
  expect(JSON.stringify(rows)).not.toContain(first);
});
