import {readFile} from 'node:fs/promises';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {daysAhead, hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

const paris = {lat: 48.86, lng: 2.35};
const days = (first, last) => ({
  startsAt: daysAhead(first, '19:00'),
  endsAt: daysAhead(last, '19:00'),
});

test('an event is in Japan, starts within two years and lasts 14 days at most', async ({
  world,
}) => {
  const host = await world.signUp();
  const {id} = await hostEvent(host, {
    ...days(725, 739),
    lat: 24.45,
    lng: 122.93,
  });

  for (const [changes, fields] of [
    [days(3, 18), {endsAt: 'The end must be within 14 days of the start.'}],
    [days(733, 734), {startsAt: 'The start must be within 2 years.'}],
    [paris, {venueName: 'Choose a place in Japan.'}],
    [{lat: 5e-324}, {venueName: 'Choose a place in Japan.'}],
  ]) {
    const refusal = {status: 400, fields};
    expect(await refusalOf(hostEvent(host, changes))).toMatchObject(refusal);
    expect(
      await refusalOf(host.call(eventRoutes.edit, {id, ...changes})),
    ).toMatchObject(refusal);
  }
});

test('a stored event past those limits opens, takes edits and breaks no map', async ({
  world,
}) => {
  const host = await world.signUp();
  const {id} = await hostEvent(host);
  await world.pool.query(
    `update events set lat = 5e-324, lng = 5e-324, ends_at = '2999-01-01Z'`,
  );
  await world.pool.query(
    await readFile('server/migrations/045_tiny_coordinates.sql', 'utf8'),
  );

  const event = await host.call(eventRoutes.read, {id});
  expect(
    await host.call(eventRoutes.edit, {...event, title: 'Renamed'}),
  ).toMatchObject({title: 'Renamed', endsAt: '2999-01-01T00:00:00.000Z'});
  const map = await host.call(discoveryRoutes.map, {area: '-180,-90,180,90'});
  expect(map.items).toMatchObject([{count: 1}]);
});

test('a stored event that lasts for years is listed for 14 days, and still opens', async ({
  world,
}) => {
  world.clock.set('2040-06-01T09:00:00+09:00');
  const host = await world.signUp();
  const startsAt = '2040-06-03T10:00:00+09:00';
  const {id} = await hostEvent(host, {
    startsAt,
    endsAt: '2040-06-03T12:00:00+09:00',
  });
  await hostTournament(host, {startsAt, sport: 'tennis'});
  await world.pool.query(`update events set ends_at = '2999-01-01Z'`);
  const titles = async search =>
    (await host.call(discoveryRoutes.list, search)).items.map(
      ({title}) => title,
    );

  const dots = await host.call(discoveryRoutes.calendar, {
    month: '2040-06',
    sport: 'futsal',
  });
  expect(dots.items.at(-1)).toBe('2040-06-17');
  expect(await titles({date: '2040-06-18'})).toEqual(['Winter Cup']);
  world.clock.set('2040-06-17T09:59:00+09:00');
  expect(await titles({})).toHaveLength(2);
  world.clock.advance({minutes: 2});
  expect(await titles({})).toEqual(['Winter Cup']);
  expect(await host.call(eventRoutes.read, {id})).toMatchObject({id});
});

test('a tournament has the same limits, but may last a year', async ({
  world,
}) => {
  const organiser = await world.signUp();
  const {call} = await hostTournament(organiser, days(3, 369));

  for (const [changes, code] of [
    [days(3, 370), 'lasts-too-long'],
    [days(733, 734), 'starts-too-late'],
    [paris, 'outside-japan'],
  ]) {
    expect(await refusalOf(hostTournament(organiser, changes))).toMatchObject({
      code,
    });
    expect(await refusalOf(call('edit', changes))).toMatchObject({code});
  }
});

test('text that swells when normalised adds little to what searches read', async ({
  world,
}) => {
  await hostEvent(await world.signUp(), {description: '\ufdfa'.repeat(2000)});

  const {rows} = await world.pool.query(
    'select length(search_text) from events',
  );
  expect(rows).toEqual([{length: 3000}]);
});
