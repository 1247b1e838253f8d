import {favouriteRoutes} from '@hitoase/contract/favourites';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';

const save = (user, changes = {}) =>
  user.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
    ...changes,
  });

const alertsOf = async user =>
  (await user.call(notificationRoutes.list, {})).items.filter(
    ({kind}) => kind === 'favourite-match',
  );

test('of eight favourites saved at once, three are kept', async ({world}) => {
  const user = await world.signUp();
  const regions = 'tokyo osaka kyoto nara mie gifu oita saga'.split(' ');

  const saves = await Promise.allSettled(
    regions.map(region => save(user, {region})),
  );

  expect(saves.flatMap(({reason}) => reason?.code ?? [])).toEqual(
    Array(5).fill('favourite-limit'),
  );
  expect((await user.call(favouriteRoutes.list)).items).toHaveLength(3);
});

test('a favourite has no twin, and only its owner changes it', async ({
  world,
}) => {
  const [user, other] = [await world.signUp(), await world.signUp()];
  await save(user);
  const {id} = await save(user, {gender: 'mixed', notify: false});

  for (const [call, code] of [
    [() => save(user), 'favourite-exists'],
    [
      () => user.call(favouriteRoutes.update, {id, gender: 'any'}),
      'favourite-exists',
    ],
    [() => other.call(favouriteRoutes.update, {id, notify: true}), 'not-found'],
    [() => other.call(favouriteRoutes.remove, {id}), 'not-found'],
  ]) {
    expect(await refusalOf(call())).toMatchObject({code});
  }
  expect(
    await user.call(favouriteRoutes.update, {id, sport: 'golf'}),
  ).toMatchObject({sport: 'golf', gender: 'mixed', notify: false});
});

test('a new event notifies each matching user once', async ({world}) => {
  async function userWith(...favourites) {
    const user = await world.signUp();
    for (const favourite of favourites) {
      await save(user, favourite);
    }
    return user;
  }
  const host = await userWith({});
  const blocker = await userWith({});
  const matching = [
    await userWith({}, {gender: 'mixed'}),
    await userWith({gender: 'mixed'}),
  ];
  const others = [
    await userWith({region: 'osaka'}, {sport: 'soccer'}, {gender: 'female'}),
    await userWith({notify: false}),
  ];
  await world.pool.query('insert into blocks values ($1, $2, now())', [
    blocker.id,
    host.id,
  ]);

  const {id} = await hostEvent(host, {genderCondition: 'mixed'});

  for (const user of matching) {
    await expect.poll(() => alertsOf(user)).toMatchObject([{eventId: id}]);
  }
  for (const user of [host, blocker, ...others]) {
    expect(await alertsOf(user)).toEqual([]);
  }
});

test('a large following is notified in batches', async ({world}) => {
  await world.pool.query(`
    with fans as (
      insert into users (id, sealed_email, email_index, password_hash,
        nickname, region, language, invite_code, created_at)
      select gen_random_uuid(), '', int4send(n), '', 'Fan', 'tokyo', 'ja', n, now()
      from generate_series(1, 2500) n returning id)
    insert into favourites (user_id, region, sport, gender, notify)
    select id, 'tokyo', 'futsal', gender, true
    from fans, unnest(array['any', 'mixed']) gender`);

  await hostEvent(await world.signUp(), {genderCondition: 'mixed'});

  const batches = () =>
    world.pool.query(`
      select count(*)::int from notifications where kind = 'favourite-match'
      group by batch_id order by 1`);
  await expect
    .poll(async () => (await batches()).rows.map(({count}) => count))
    .toEqual([500, 1000, 1000]);
});
