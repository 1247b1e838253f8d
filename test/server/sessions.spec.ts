import {accountRoutes} from '@hitoase/contract/accounts';
import {actorAt, callerAt} from '../../dev/apiClient';
import {PASSWORD} from '../../dev/seed/people';
import {expect, refusalOf, test} from '../harness/serverTest';

const me = (world, {accessToken}) =>
  callerAt(world.url, accessToken)(accountRoutes.me);
const refresh = (world, tokens) => world.call(accountRoutes.refresh, tokens);

test('access lasts 15 minutes, and a sign-in 30 idle days', async ({world}) => {
  const {id, tokens} = await world.signUp();

  world.clock.advance({minutes: 15});
  expect((await refusalOf(me(world, tokens))).status).toBe(401);

  world.clock.advance({days: 29});
  const renewed = await refresh(world, tokens);
  expect((await me(world, renewed)).id).toBe(id);

  world.clock.advance({days: 30, hours: 1});
  expect((await refusalOf(refresh(world, renewed))).status).toBe(401);
});

test('a refresh can be repeated until its successor is used', async ({
  world,
}) => {
  const {tokens} = await world.signUp();

  const second = await refresh(world, tokens);
  expect(await refresh(world, tokens)).toEqual(second);
  const third = await refresh(world, second);

  expect((await refusalOf(refresh(world, tokens))).status).toBe(401);
  expect((await refusalOf(me(world, third))).status).toBe(401);
});

test('signing out ends that device alone, socket included', async ({world}) => {
  const phone = await world.signUp();
  const tablet = actorAt(
    world.url,
    await world.call(accountRoutes.signIn, {
      email: phone.email,
      password: PASSWORD,
    }),
  );
  const phoneSocket = await world.connect(phone);
  const tabletSocket = await world.connect(tablet);

  await world.call(accountRoutes.revoke, phone.tokens);

  await expect.poll(() => phoneSocket.connected).toBe(false);
  expect((await refusalOf(refresh(world, phone.tokens))).status).toBe(401);
  expect((await me(world, tablet.tokens)).id).toBe(phone.id);
  expect(tabletSocket.connected).toBe(true);
});
