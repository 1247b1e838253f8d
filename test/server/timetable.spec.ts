import {discoveryRoutes} from '@hitoase/contract/discovery';
import {hostEvent} from '../harness/events';
import {expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

test('a weekly league is on Home and the calendar on its match days only', async ({
  world,
}) => {
  world.clock.set('2040-06-01T09:00:00+09:00');
  const aki = await world.signUp();
  const startsAt = '2040-06-03T10:00:00+09:00';
  const {call} = await hostTournament(aki, {
    format: 'league',
    guests: 'ABCD',
    startsAt,
    drawn: true,
  });
  const filled = await call('fillTimetable', {
    startsAt,
    matchMinutes: 60,
    courts: 1,
    weekly: true,
    referees: true,
  });
  await hostEvent(aki, {
    title: 'Friday',
    startsAt: '2040-06-08T19:00:00+09:00',
    endsAt: '2040-06-08T21:00:00+09:00',
  });
  const titles = async search =>
    (await aki.call(discoveryRoutes.list, search)).items.map(
      ({title}) => title,
    );
  const dots = async () =>
    (
      await aki.call(discoveryRoutes.calendar, {
        month: '2040-06',
        tournamentsOnly: true,
      })
    ).items;

  expect(await call('read')).toMatchObject({
    matches: filled.matches,
    matchDays: filled.matchDays,
  });
  expect(await dots()).toEqual(['2040-06-03', '2040-06-10', '2040-06-17']);
  expect(await titles({})).toEqual(['Winter Cup', 'Friday']);
  expect(await titles({date: '2040-06-08'})).toEqual(['Friday']);
  world.clock.set('2040-06-04T09:00:00+09:00');
  expect(await titles({})).toEqual(['Friday', 'Winter Cup']);

  await call('edit', {startsAt: '2040-06-10T10:00:00+09:00'});
  expect(await dots()).toEqual(['2040-06-10', '2040-06-17', '2040-06-24']);
});
