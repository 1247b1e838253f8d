import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {
  eventWithEntrants,
  fillWithCrowd,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';

test('fifty joins over two processes take one place', async ({world}) => {
  const [host, ...players] = await signUpMany(world, 51);
  const {id} = await hostEvent(host);
  await host.call(eventRoutes.join, {id});
  const second = await world.startSecondProcess();

  const entries = await Promise.all(
    players.map((player, index) =>
      (index % 2 ? second.as(player) : player).call(eventRoutes.join, {id}),
    ),
  );

  expect(entries.filter(({status}) => status === 'joined')).toHaveLength(1);
  expect(new Set(entries.map(entry => entry.waitlistPosition)).size).toBe(50);
  expect(await players[7].call(eventRoutes.join, {id})).toEqual(entries[7]);
  expect(await host.call(eventRoutes.read, {id})).toMatchObject({
    joinedCount: 2,
    waitlistCount: 49,
    status: 'full',
  });
});

test('a freed place goes to whoever waited longest', async ({world}) => {
  const {id, host, players} = await eventWithEntrants(world, 4);
  const [first, , third] = players;
  const watcher = await world.connect(host);
  await watcher.emitWithAck('room:join', {type: 'event', id});

  await first.call(eventRoutes.cancelEntry, {id});

  const {myEntry, entrants} = await third.call(eventRoutes.read, {id});
  expect(myEntry.status).toBe('joined');
  expect(entrants).toHaveLength(2);
  await expect
    .poll(() => watcher.heard('event:counts').at(-1))
    .toEqual({eventId: id, joinedCount: 2, waitlistCount: 1, status: 'full'});
  expect((await first.call(eventRoutes.join, {id})).waitlistPosition).toBe(2);
});

test('joining and cancelling close at the start', async ({world}) => {
  const [host, early, late] = await signUpMany(world, 3);
  const {id, startsAt, endsAt} = await hostEvent(host);
  await early.call(eventRoutes.join, {id});

  world.clock.set(startsAt);
  const join = await refusalOf(late.call(eventRoutes.join, {id}));
  const cancel = await refusalOf(early.call(eventRoutes.cancelEntry, {id}));
  expect([join.code, cancel.code]).toEqual(['event-started', 'event-started']);

  world.clock.set(endsAt);
  expect((await host.call(eventRoutes.read, {id})).status).toBe('finished');
});

test('a gender condition is checked, and gender stays private', async ({
  world,
}) => {
  const [host, player] = await signUpMany(world, 2);
  const mixed = await hostEvent(host, {genderCondition: 'mixed'});
  const {id} = await hostEvent(host, {genderCondition: 'female'});
  const join = () => player.call(eventRoutes.join, {id});

  await player.call(eventRoutes.join, {id: mixed.id});
  expect((await refusalOf(join())).code).toBe('gender-required');
  await player.call(accountRoutes.update, {gender: 'other'});
  expect((await refusalOf(join())).code).toBe('gender-condition');
  await player.call(accountRoutes.update, {gender: 'female'});
  await join();

  expect((await host.call(eventRoutes.read, {id})).entrants).toEqual([
    {
      id: player.id,
      nickname: player.nickname,
      region: 'tokyo',
      avatar: null,
      status: 'joined',
    },
  ]);
});

test('a removed entrant is told once, is replaced and stays out', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  const [removed, other, waiting] = players;
  const removal = {id, userId: removed.id};

  expect(
    (await refusalOf(other.call(eventRoutes.removeEntrant, removal))).status,
  ).toBe(403);
  await host.call(eventRoutes.removeEntrant, removal);
  await host.call(eventRoutes.removeEntrant, removal);
  await removed.call(eventRoutes.cancelEntry, {id});

  expect(await notificationsOf(removed)).toMatchObject([
    {kind: 'entrant-removed', eventId: id},
  ]);
  expect(await notificationsOf(waiting)).toMatchObject([
    {kind: 'waitlist-promoted'},
  ]);
  expect((await refusalOf(removed.call(eventRoutes.join, {id}))).code).toBe(
    'removed-from-event',
  );
});

test('nobody is promoted after the start', async ({world}) => {
  const {id, host, players, startsAt} = await eventWithEntrants(world, 3);
  world.clock.set(startsAt);

  await host.call(eventRoutes.removeEntrant, {id, userId: players[0].id});

  expect(await host.call(eventRoutes.edit, {id, capacity: 5})).toMatchObject({
    joinedCount: 1,
    waitlistCount: 1,
  });
});

test('entrants come in pages, in order, and the waitlist to the host alone', async ({
  world,
}) => {
  const [host, waiting] = await signUpMany(world, 2);
  const {id} = await hostEvent(host, {capacity: 200});
  await fillWithCrowd(world, id, 200);
  await waiting.call(eventRoutes.join, {id});
  const waitlist = {id, status: 'waitlisted'};

  const first = await waiting.call(eventRoutes.entrants, {id});
  const last = await waiting.call(eventRoutes.entrants, {
    id,
    cursor: first.nextCursor,
  });

  expect([...first.items, ...last.items].map(({nickname}) => nickname)).toEqual(
    Array.from({length: 200}, (_, n) => `Runner ${n + 1}`),
  );
  expect(last.nextCursor).toBeNull();
  expect((await host.call(eventRoutes.entrants, waitlist)).items).toMatchObject(
    [{id: waiting.id}],
  );
  expect(
    (await refusalOf(waiting.call(eventRoutes.entrants, waitlist))).status,
  ).toBe(403);
});
