import {randomUUID} from 'node:crypto';
import {announcementRoutes} from '@hitoase/contract/announcements';
import {eventRoutes} from '@hitoase/contract/events';
import {
  eventWithEntrants,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {report, signInModerator} from '../harness/reports';
import {codeOf, expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

const text = "Rain, we're in gym 2";

const toldTo = async user =>
  (await notificationsOf(user))
    .filter(({kind}) => kind === 'announcement')
    .map(({body}) => body);

const readBy = async (user, id) =>
  (await user.call(announcementRoutes.list, {id})).items.map(item => item.text);

test("an event's announcement is for those who have joined or wait", async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 4);
  const [joined, , waiting, leaver] = players;
  await leaver.call(eventRoutes.cancelEntry, {id});
  const [inside, outside] = [
    await world.connect(waiting),
    await world.connect(leaver),
  ];
  await outside.emitWithAck('room:join', {type: 'event', id});

  await host.call(announcementRoutes.create, {id, text});

  expect(await Promise.all([host, ...players].map(toldTo))).toEqual([
    [],
    [text],
    [text],
    [text],
    [],
  ]);
  await expect
    .poll(() => inside.heard('announcement:new'))
    .toMatchObject([{eventId: id, text}]);
  expect(await readBy(joined, id)).toEqual([text]);
  expect(await codeOf(readBy(leaver, id))).toBe('forbidden');
  expect(outside.heard('announcement:new')).toEqual([]);
  expect(await codeOf(joined.call(announcementRoutes.create, {id, text}))).toBe(
    'forbidden',
  );

  await host.call(eventRoutes.cancel, {id});
  expect(await codeOf(host.call(announcementRoutes.create, {id, text}))).toBe(
    'event-closed',
  );
});

test('one that is sent again arrives once, and a mended one replaces it', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 1);
  const form = {id, text, clientId: randomUUID()};
  const send = changes =>
    host.call(announcementRoutes.create, {...form, ...changes});

  const [first, second] = await Promise.all([send({}), send({})]);
  expect(second).toEqual(first);
  expect(await toldTo(players[0])).toEqual([text]);

  await send({text: 'Gym 3'});
  await send({text: 'Gym 3'});
  expect(await readBy(host, id)).toEqual(['Gym 3']);
  expect(await toldTo(players[0])).toEqual(['Gym 3', text]);
});

test("a tournament's is public, and its teams are told once", async ({
  world,
}) => {
  const [organiser, owner, rejected, visitor] = await signUpMany(world, 4);
  const cup = await hostTournament(organiser, {
    accepted: 'A',
    pending: 'BC',
    owners: {A: owner, B: owner, C: rejected},
  });
  await cup.call('decideEntry', {...cup.teams.C, status: 'rejected'});
  const socket = await world.connect(visitor);
  await socket.emitWithAck('room:join', {type: 'tournament', id: cup.id});

  await organiser.call(announcementRoutes.create, {id: cup.eventId, text});

  expect(await Promise.all([owner, rejected, visitor].map(toldTo))).toEqual([
    [text],
    [],
    [],
  ]);
  expect(await readBy(visitor, cup.eventId)).toEqual([text]);
  await expect
    .poll(() => socket.heard('announcement:new'))
    .toMatchObject([{text}]);
});

test('it is stored encrypted, and a report still quotes it', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 1);
  await host.call(announcementRoutes.create, {id, text: 'Door code: plum'});
  const filed = await report(players[0], 'event', {id});

  const {rows} = await world.pool.query(`
    select encode(sealed_text, 'escape') from announcements
    union all select words::text from notifications where kind = 'announcement'`);
  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain('Door code');
  const moderator = await signInModerator(world);
  expect(await moderator.read(`reports/${filed.id}`)).toContain(
    'Door code: plum',
  );
});
