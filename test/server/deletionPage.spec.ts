import {accountRoutes} from '@hitoase/contract/accounts';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD} from '../../dev/seed/people';
import {expect, refusalOf, test} from '../harness/serverTest';

const email = 'taro@example.jp';

async function post(world, form, language = 'en') {
  const response = await fetch(
    `${world.url}/delete-account?language=${language}`,
    {method: 'POST', body: new URLSearchParams({email, ...form})},
  );
  return [response.status, await response.text()];
}

const page = (status, text) => [status, expect.stringContaining(text)];

test('the page deletes an account for its password, and only once', async ({
  world,
}) => {
  const taro = await world.signUp('Taro', {email});
  const remove = password => post(world, {action: 'delete', password}, 'ja');

  expect(await remove('not my password')).toEqual(
    page(401, `value="${email}"`),
  );
  expect(await remove('')).toEqual(page(400, 'aria-invalid="true"'));
  await taro.call(accountRoutes.me);

  expect(await remove(PASSWORD)).toEqual(page(200, 'アカウントを削除しました'));
  expect((await refusalOf(taro.call(accountRoutes.me))).status).toBe(401);
  expect(await remove(PASSWORD)).toEqual(page(401, 'role="alert"'));
});

test('a forgotten password is reset on the page', async ({world}) => {
  await world.signUp('Taro', {email});
  const password = 'a new long password';
  const reset = code => post(world, {action: 'set-password', code, password});

  expect(await post(world, {action: 'mail-code'})).toEqual(
    page(200, 'on its way'),
  );
  const code = await mailedCode(world, 'reset', email);
  expect(await reset('1')).toEqual(page(400, 'New password'));
  expect(await reset(code)).toEqual(page(200, 'has been changed'));

  expect(await post(world, {action: 'delete', password})).toEqual(
    page(200, 'has been deleted'),
  );
});

test('typed markup stays text, and a password is never sent back', async ({
  world,
}) => {
  const [status, html] = await post(world, {
    action: 'delete',
    email: '"><b>',
    password: PASSWORD,
  });

  expect(status).toBe(400);
  expect(html).not.toContain('<b>');
  expect(html).not.toContain(PASSWORD);
});
