import {hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';

test('at 10:00 in Japan, 11:00 is ahead and 09:00 is past', async ({world}) => {
  world.clock.set('2027-03-01T01:00:00Z');
  const host = await world.signUp();
  const hostAt = time =>
    hostEvent(host, {
      startsAt: `2027-03-01T${time}:00+09:00`,
      endsAt: '2027-03-01T13:00:00+09:00',
    });

  expect((await hostAt('11:00')).startsAt).toBe('2027-03-01T02:00:00.000Z');
  expect((await refusalOf(hostAt('09:00'))).fields).toEqual({
    startsAt: 'The start must be in the future.',
  });
  expect((await refusalOf(hostAt('13:00'))).fields).toEqual({
    endsAt: 'The end must be after the start.',
  });
});

test('a new event keeps its fee as typed and gives its host no place', async ({
  world,
}) => {
  const host = await world.signUp('Aki');

  expect(await hostEvent(host, {feeYen: '１，５００'})).toMatchObject({
    feeYen: 1500,
    host: {nickname: 'Aki'},
    joinedCount: 0,
    myEntry: null,
    photos: [],
    status: 'open',
  });
});
