import {attendanceRoutes} from '@hitoase/contract/attendance';
import {eventRoutes} from '@hitoase/contract/events';
import {eventWithEntrants, notificationsOf} from '../harness/events';
import {codeOf, expect, test} from '../harness/serverTest';

test('a freed place goes to the next in line, and its holder can join again', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  const [freed, , next] = players;
  const free = () =>
    host.call(attendanceRoutes.freePlace, {id, userId: freed.id});

  expect([await free(), await free()]).toMatchObject([
    {status: 'cancelled'},
    {status: 'cancelled'},
  ]);

  expect(await notificationsOf(freed)).toMatchObject([
    {title: 'The host cancelled your entry'},
  ]);
  expect(await notificationsOf(next)).toMatchObject([
    {kind: 'waitlist-promoted'},
  ]);
  expect(await freed.call(eventRoutes.join, {id})).toMatchObject({
    status: 'waitlisted',
  });
});

test('only the host sees who came and who paid', async ({world}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  const [one, two, waiting] = players;
  const tick = ({id: userId}, ticks) =>
    host.call(attendanceRoutes.tick, {id, userId, ...ticks});

  await Promise.all([tick(one, {came: true}), tick(one, {paid: true})]);
  await tick(two, {came: true});
  await tick(two, {came: false});

  expect(await host.call(attendanceRoutes.read, {id})).toEqual({
    came: [one.id],
    paid: [one.id],
  });
  expect(await codeOf(tick(waiting, {came: true}))).toBe('not-found');
  expect(await codeOf(one.call(attendanceRoutes.read, {id}))).toBe('forbidden');
  const seen = [
    await one.call(eventRoutes.read, {id}),
    await one.call(eventRoutes.entrants, {id}),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/"came"|"paid"/);
});
