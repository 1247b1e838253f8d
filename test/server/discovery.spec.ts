import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {hostEvent} from '../harness/events';
import {block} from '../harness/safety';
import {expect, refusalOf, test} from '../harness/serverTest';

const JAPAN = '122,24,146,46';

const titles = async (user, search = {}) =>
  (await user.call(discoveryRoutes.list, search)).items.map(({title}) => title);
const dots = async (user, search = {}) =>
  (await user.call(discoveryRoutes.calendar, {month: '2040-06', ...search}))
    .items;
const spots = async (user, search = {}) =>
  (await user.call(discoveryRoutes.map, {area: JAPAN, ...search})).items;
const total = items => items.reduce((sum, {count}) => sum + count, 0);

/** Times are in 2040 and in Japan. 1 June is a Friday. */
const hold = (host, title, start, end, changes = {}) =>
  hostEvent(host, {
    title,
    startsAt: `2040-${start}:00+09:00`,
    endsAt: `2040-${end}:00+09:00`,
    ...changes,
  });

test.beforeEach(({world}) => world.clock.set('2040-05-01T10:00:00+09:00'));

test('the list pages by start time, with each event once', async ({world}) => {
  const host = await world.signUp();
  for (let index = 0; index < 25; index++) {
    await hold(host, 'Game', `06-0${3 - (index % 3)}T19:00`, '06-03T21:00');
  }

  const first = await host.call(discoveryRoutes.list, {});
  const last = await host.call(discoveryRoutes.list, {
    cursor: first.nextCursor,
  });

  const events = [...first.items, ...last.items];
  const starts = events.map(({startsAt}) => startsAt);
  expect(new Set(events.map(({id}) => id)).size).toBe(25);
  expect(starts).toEqual(starts.toSorted());
  expect(last.nextCursor).toBeNull();

  const search = cursor => host.call(discoveryRoutes.list, {q: 'game', cursor});
  expect([await search(), await search(first.nextCursor)]).toEqual([
    first,
    last,
  ]);
});

test('an event is on each day that it touches, and midnight touches none', async ({
  world,
}) => {
  const host = await world.signUp();
  await hold(host, 'To midnight', '06-01T22:00', '06-02T00:00');
  expect(await dots(host)).toEqual(['2040-06-01']);

  await hold(host, 'To one', '06-01T22:00', '06-02T01:00');
  await hold(host, 'Camp', '06-29T09:00', '07-03T00:00');

  expect(await dots(host)).toEqual([
    '2040-06-01',
    '2040-06-02',
    '2040-06-29',
    '2040-06-30',
  ]);
  expect(await dots(host, {month: '2040-07'})).toEqual([
    '2040-07-01',
    '2040-07-02',
  ]);
  expect(await titles(host, {date: '2040-06-02'})).toEqual(['To one']);
  expect(await titles(host, {date: '2040-07-03'})).toEqual([]);
  const onMap = async day => total(await spots(host, {date: `2040-${day}`}));
  expect(
    await Promise.all(['06-01', '06-02', '07-02', '07-03'].map(onMap)),
  ).toEqual([2, 1, 1, 0]);
  expect(
    await spots(host, {date: '2040-06-01', area: '135,34,136,35'}),
  ).toEqual([]);
});

test('an event is found until it ends', async ({world}) => {
  world.clock.set('2040-05-29T10:00:00+09:00');
  const host = await world.signUp();
  await hold(host, 'Camp', '05-30T09:00', '06-02T12:00');
  await hold(host, 'Morning', '06-02T07:00', '06-02T09:00');
  await hold(host, 'Brunch', '06-02T09:00', '06-02T11:00');

  world.clock.set('2040-06-02T10:00:00+09:00');
  expect(await titles(host)).toEqual(['Camp', 'Brunch']);
  expect(await dots(host)).toEqual(['2040-06-02']);
  expect(await dots(host, {month: '2040-05'})).toEqual([]);
  expect(total(await spots(host))).toBe(2);

  world.clock.advance({hours: 2});
  expect([await titles(host), await dots(host), await spots(host)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('list, calendar and map agree under every filter', async ({world}) => {
  const [host, blocked] = [await world.signUp(), await world.signUp()];
  const on = (day, changes, by = host) =>
    hold(
      by,
      `2040-06-0${day}`,
      `06-0${day}T10:00`,
      `06-0${day}T12:00`,
      changes,
    );
  await on(1, {});
  await on(2, {sport: 'golf', beginnersWelcome: true});
  await on(3, {sport: 'golf', region: 'osaka', venueName: 'なにわ公園'});
  await world.pool.query(
    `with cup as (insert into tournaments (format) values ('league') returning id)
    update events set tournament_id = (table cup) where id = $1`,
    [(await on(4, {})).id],
  );
  await world.pool.query(
    `update events set state = 'cancelled' where id = $1`,
    [(await on(5, {})).id],
  );
  await on(6, {}, blocked);
  await world.pool.query('insert into blocks values ($1, $2, now())', [
    host.id,
    blocked.id,
  ]);

  for (const [filters, days] of [
    [{}, [1, 2, 3, 4]],
    [{tournamentsOnly: false}, [1, 2, 3, 4]],
    [{region: 'tokyo'}, [1, 2, 4]],
    [{sport: 'golf'}, [2, 3]],
    [{region: 'tokyo', sport: 'golf'}, [2]],
    [{beginnersWelcome: true}, [2]],
    [{beginnersWelcome: false, q: ' '}, [1, 2, 3, 4]],
    [{q: 'ナニワ'}, [3]],
    [{q: 'shoes'}, [1, 2, 3, 4]],
    [{tournamentsOnly: true}, [4]],
    [{tournamentsOnly: true, sport: 'golf'}, []],
  ]) {
    const expected = days.map(day => `2040-06-0${day}`);
    expect(await titles(host, filters)).toEqual(expected);
    expect(await dots(host, filters)).toEqual(expected);
    expect(total(await spots(host, filters))).toBe(days.length);
  }
  expect(await spots(host, {date: '2040-06-02'})).toMatchObject([
    {count: 1, sport: 'golf'},
  ]);
});

test('a spot has the count, middle, sport and area of the events that the viewer sees', async ({
  world,
}) => {
  const [host, viewer] = [await world.signUp(), await world.signUp()];
  const at = (lat, lng, sport) =>
    hold(host, sport, '06-01T10:00', '06-01T12:00', {lat, lng, sport});
  await at(35.25, 139.25, 'futsal');
  await at(35.75, 139.5, 'futsal');
  const golf = await at(35.5, 139.75, 'golf');

  const [spot] = await spots(viewer);
  expect(spot).toEqual({
    count: 3,
    lat: 35.5,
    lng: 139.5,
    sport: null,
    area: [139.25, 35.25, 139.75, 35.75],
  });
  expect(await titles(viewer, {area: spot.area.join()})).toHaveLength(3);
  expect(await spots(viewer, {area: '139,35,140,36'})).toHaveLength(3);

  await world.pool.query('update events set hidden = true where id = $1', [
    golf.id,
  ]);
  expect(await spots(viewer)).toMatchObject([
    {count: 2, sport: 'futsal', area: [139.25, 35.25, 139.5, 35.75]},
  ]);

  await world.pool.query(
    `update users set status = 'suspended' where id = $1`,
    [host.id],
  );
  expect(await spots(viewer)).toEqual([]);
});

test('a search finds titles, venues and descriptions in any width, case or kana', async ({
  world,
}) => {
  const host = await world.signUp();
  const game = (title, changes) =>
    hold(host, title, '06-01T10:00', '06-01T12:00', {
      description: '',
      ...changes,
    });
  const {id} = await game('ゆるっとバドミントン', {
    venueName: '墨田区総合体育館',
  });
  await game('ＦＵＴＳＡＬ', {description: 'ﾋﾞﾌﾞｽあり\n100% fun'});

  for (const q of ['ばどみんとん', 'ﾊﾞﾄﾞ', 'ユルット', '体育', '墨田　 バド']) {
    expect(await titles(host, {q}), q).toEqual(['ゆるっとバドミントン']);
  }
  for (const q of [
    'futsal',
    'ＫＯＭＡＺＡＷＡ',
    'びぶす',
    '0%',
    'fun Futsal',
  ]) {
    expect(await titles(host, {q}), q).toEqual(['ＦＵＴＳＡＬ']);
  }
  for (const q of ['はと', 'futsal 墨田', '__', '%%', '\\']) {
    expect(await titles(host, {q}), q).toEqual([]);
  }

  await host.call(eventRoutes.edit, {id, title: '卓球'});
  expect(await titles(host, {q: '卓球'})).toEqual(['卓球']);
  expect(await titles(host, {q: 'バド'})).toEqual([]);
});

test('the calendar has every day of a common word, and of a rare one', async ({
  world,
}) => {
  const host = await world.signUp();
  await hold(host, 'Game', '06-01T19:00', '06-01T21:00');
  const columns = `host_id, title, sport, starts_at, ends_at, venue_name, lat, lng,
    region, fee_yen, capacity, gender_condition, description, created_at`;
  await world.pool.query(
    `insert into events (${columns}) select ${columns} from events, generate_series(1, 2000)`,
  );
  await hold(host, '朝の Game', '06-09T07:00', '06-09T09:00');

  expect(await dots(host, {q: 'game'})).toEqual(['2040-06-01', '2040-06-09']);
  for (const q of ['朝の', '朝', '朝 game']) {
    expect(await dots(host, {q}), q).toEqual(['2040-06-09']);
    expect(await titles(host, {q}), q).toEqual(['朝の Game']);
  }
});

test('a range of days takes in both ends, and may not run backwards', async ({
  world,
}) => {
  const host = await world.signUp();
  await hold(host, 'Friday', '06-01T22:00', '06-02T00:00');
  await hold(host, 'Saturday', '06-02T00:00', '06-02T02:00');
  await hold(host, 'Sunday', '06-03T23:00', '06-04T01:00');
  await hold(host, 'Monday', '06-04T00:00', '06-04T02:00');
  const weekend = {date: '2040-06-02', dateTo: '2040-06-03'};

  expect(await titles(host, weekend)).toEqual(['Saturday', 'Sunday']);
  expect(total(await spots(host, weekend))).toBe(2);
  expect(
    (await refusalOf(titles(host, {...weekend, dateTo: '2040-06-01'}))).fields,
  ).toHaveProperty('dateTo');
});

test('an event welcomes beginners until its host says otherwise', async ({
  world,
}) => {
  const host = await world.signUp();
  const {id, beginnersWelcome} = await hold(
    host,
    'Game',
    '06-01T10:00',
    '06-01T12:00',
  );
  expect(beginnersWelcome).toBe(false);

  await host.call(eventRoutes.edit, {id, beginnersWelcome: true});
  await host.call(eventRoutes.edit, {id, levelNote: 'Easy'});
  expect((await host.call(discoveryRoutes.list, {})).items).toMatchObject([
    {beginnersWelcome: true, levelNote: 'Easy'},
  ]);

  await host.call(eventRoutes.edit, {id, beginnersWelcome: false});
  expect(await titles(host, {beginnersWelcome: true})).toEqual([]);
});

test("a host's record counts what was held and lists what anyone may see", async ({
  world,
}) => {
  const [host, viewer] = [await world.signUp(), await world.signUp()];
  const recordOf = ({id}, asker = viewer) =>
    asker.call(discoveryRoutes.host, {id});
  expect(await recordOf(host)).toEqual({
    joinedAt: null,
    eventsHeld: 0,
    upcoming: [],
  });

  await hold(host, 'Held', '05-01T11:00', '05-01T12:00');
  await hold(host, 'Next', '06-01T10:00', '06-01T12:00');
  const cancelled = await hold(host, 'Off', '05-01T11:00', '05-01T12:00');
  const hidden = await hold(host, 'Hidden', '06-02T10:00', '06-02T12:00');
  await host.call(eventRoutes.cancel, {id: cancelled.id});
  await world.pool.query('update events set hidden = true where id = $1', [
    hidden.id,
  ]);
  world.clock.advance({hours: 3});
  await world.sweep();

  for (const asker of [viewer, host]) {
    expect(await recordOf(host, asker)).toMatchObject({
      joinedAt: expect.stringMatching(/^2040-05-01/),
      eventsHeld: 1,
      upcoming: [{title: 'Next'}],
    });
  }
  await block(host, viewer);
  expect((await refusalOf(recordOf(host))).code).toBe('not-found');
});

test('a malformed month or area is refused by name', async ({world}) => {
  const user = await world.signUp();
  for (const area of [
    '',
    '1,2,3',
    '1,,3,4',
    '3,2,1,4',
    '0,0,181,1',
    'a,b,c,d',
  ]) {
    expect((await refusalOf(spots(user, {area}))).fields).toHaveProperty(
      'area',
    );
  }
  expect(
    (await refusalOf(dots(user, {month: '2040-13'}))).fields,
  ).toHaveProperty('month');
  expect(await spots(user, {area: '139,35,139,35'})).toEqual([]);
});
