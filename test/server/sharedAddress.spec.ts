// Every call here comes from one IP address, as a whole venue's do.
import {accountRoutes as routes} from '@hitoase/contract/accounts';
import pLimit from 'p-limit';
import {PASSWORD as password} from '../../dev/seed/people';
import {codeOf, expect, test} from '../harness/serverTest';

const repeat = (length, call) => {
  const limit = pLimit(10);
  return Promise.all(Array.from({length}, () => limit(call)));
};

/** Sets what the IP address has used of a limit, which is quicker than using it. */
const setUses = ({pool}, limit, uses) =>
  pool.query('update rate_limits set points = $1 where key like $2', [
    uses,
    `${limit}:%`,
  ]);

test('300 people can all sign up and sign in', async ({world}) => {
  test.slow();
  world.context.mailer = {send: async () => {}};

  const ids = await repeat(300, async () => {
    const {email} = await world.signUp();
    return (await world.call(routes.signIn, {email, password})).user.id;
  });

  expect(new Set(ids).size).toBe(300);
});

test("one person's refused sign-ins and resets lock nobody else out", async ({
  world,
}) => {
  const [taro, {email}] = [await world.signUp(), await world.signUp()];

  for (const [route, limit, uses] of [
    [routes.signIn, 'sign-in-ip', 1000],
    [routes.requestReset, 'reset-ip', 300],
  ]) {
    const insist = () =>
      world
        .call(route, {email: taro.email, password: 'wrong'})
        .catch(({code}) => code);
    await insist();
    await setUses(world, limit, uses - 20);

    expect((await repeat(40, insist)).at(-1)).toBe('too-many-requests');

    await world.call(route, {email, password});
  }
});

test("one person's refused sign-ups lock nobody else out", async ({world}) => {
  const {email} = await world.signUp();

  const codes = await repeat(1000, () => codeOf(world.signUp('Taro', {email})));

  expect(new Set(codes)).toEqual(new Set(['email-taken', 'too-many-requests']));
  expect((await world.signUp('Ren')).nickname).toBe('Ren');
});

test("tries that the IP address's limit refuses cost the account nothing", async ({
  world,
}) => {
  const {id, email} = await world.signUp();
  const signIn = () => world.call(routes.signIn, {email, password});
  await signIn();

  await setUses(world, 'sign-in-ip', 1000);
  expect(await repeat(11, () => codeOf(signIn()))).toEqual(
    Array(11).fill('too-many-requests'),
  );

  await setUses(world, 'sign-in-ip', 0);
  expect((await signIn()).user.id).toBe(id);
});
