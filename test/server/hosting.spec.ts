import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {
  eventForm,
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {expect, refusalOf, test} from '../harness/serverTest';

const {edit, cancel, read} = eventRoutes;
const fieldsOf = async call => Object.keys((await refusalOf(call)).fields);

test('capacity 2 to 4 with three waiting promotes and tells the first two', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 5);
  const [, , c, d, e] = players;

  const event = await host.call(edit, {id, capacity: 4});

  expect(event).toMatchObject({
    status: 'full',
    joinedCount: 4,
    waitlistCount: 1,
  });
  for (const promoted of [c, d]) {
    expect((await promoted.call(read, {id})).myEntry.status).toBe('joined');
    expect(await notificationsOf(promoted)).toMatchObject([
      {kind: 'waitlist-promoted'},
    ]);
  }
  expect((await e.call(read, {id})).myEntry.waitlistPosition).toBe(1);
  expect(await notificationsOf(e)).toEqual([]);
  expect(await fieldsOf(host.call(edit, {id, capacity: 3}))).toEqual([
    'capacity',
  ]);
});

test('one save sends one notification that says what changed', async ({
  world,
}) => {
  world.clock.set('2099-03-01T10:00:00+09:00');
  const time = {startsAt: '2099-03-05T10:00Z', endsAt: '2099-03-05T12:00Z'};
  const {id, host, players} = await eventWithEntrants(world, 3, {
    ...time,
    levelNote: 'Easy',
  });
  await host.call(eventRoutes.join, {id});

  await host.call(
    edit,
    eventForm({id, ...time, description: 'Nothing noteworthy.'}),
  );
  await host.call(edit, {id, lat: 35.7});
  const event = await host.call(edit, {
    id,
    startsAt: '2099-03-06T20:00:00+09:00',
    endsAt: '2099-03-06T22:00:00+09:00',
    feeYen: 1500,
  });

  expect(event).toMatchObject({levelNote: 'Easy', lat: 35.7});
  expect(await notificationsOf(host)).toMatchObject([{kind: 'entrant-joined'}]);
  for (const player of players) {
    expect(await notificationsOf(player)).toMatchObject([
      {
        kind: 'event-changed',
        body: 'New time: Fri 6 Mar 2099 20:00 – 22:00\nNew fee: ¥1,500',
      },
      {
        kind: 'event-changed',
        body: 'Venue updated: Komazawa Gymnasium (see the map)',
      },
    ]);
  }
});

test('the start must be ahead only when it changes', async ({world}) => {
  const {id, host, startsAt, createdAt} = await eventWithEntrants(world, 0);
  world.clock.set(startsAt);

  expect((await host.call(edit, {id, startsAt, title: 'Court 2'})).title).toBe(
    'Court 2',
  );
  expect(await fieldsOf(host.call(edit, {id, startsAt: createdAt}))).toEqual([
    'startsAt',
  ]);
  expect(await fieldsOf(host.call(edit, {id, endsAt: startsAt}))).toEqual([
    'endsAt',
  ]);
});

test('once anyone has entered, the gender condition only widens', async ({
  world,
}) => {
  const host = await world.signUp('Aki', {gender: 'female'});
  const {id} = await hostEvent(host);
  const admit = genderCondition => host.call(edit, {id, genderCondition});

  await admit('female');
  await host.call(eventRoutes.join, {id});

  expect((await refusalOf(admit('male'))).code).toBe('gender-narrowed');
  for (const condition of ['female', 'any', 'mixed']) {
    expect((await admit(condition)).genderCondition).toBe(condition);
  }
  expect((await refusalOf(admit('female'))).code).toBe('gender-narrowed');
});

test('cancelling tells everyone why, and leaves the event read-only', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  for (const route of [edit, cancel]) {
    expect((await refusalOf(players[0].call(route, {id}))).status).toBe(403);
  }

  const event = await host.call(cancel, {id, reason: 'Typhoon'});

  expect(event).toMatchObject({status: 'cancelled', cancelReason: 'Typhoon'});
  for (const name of [
    'edit',
    'cancel',
    'join',
    'cancelEntry',
    'removeEntrant',
  ]) {
    const call = host.call(eventRoutes[name], {id, userId: players[0].id});
    expect((await refusalOf(call)).code).toBe('event-closed');
  }
  for (const player of players) {
    expect(await notificationsOf(player)).toMatchObject([
      {kind: 'event-cancelled', body: expect.stringContaining('Typhoon')},
    ]);
  }
});

test("only a team's owner hosts in its name", async ({world}) => {
  const [owner, other] = await signUpMany(world, 2);
  const team = await owner.call(teamRoutes.create, {
    name: 'Setagaya FC',
    sport: 'futsal',
  });

  const {id, hostTeamName} = await hostEvent(owner, {hostTeamId: team.id});

  expect(hostTeamName).toBe('Setagaya FC');
  expect(await fieldsOf(hostEvent(other, {hostTeamId: team.id}))).toEqual([
    'hostTeamId',
  ]);
  expect((await owner.call(edit, {id, feeYen: 0})).hostTeamId).toBe(team.id);
  expect(
    (await owner.call(edit, {id, hostTeamId: null})).hostTeamName,
  ).toBeNull();
});

test("photos keep their order, and must be the host's own", async ({world}) => {
  const [host, other] = await signUpMany(world, 2);
  const [a, b, foreign] = await Promise.all(
    [host, host, other].map(
      async actor => (await approvedPicture(world, actor)).id,
    ),
  );
  const {id} = await hostEvent(host, {photoIds: [a, b, a]});
  const photosAfter = async changes =>
    (await host.call(edit, {id, ...changes})).photos.map(photo => photo.id);

  expect((await refusalOf(photosAfter({photoIds: [foreign]}))).code).toBe(
    'image-unknown',
  );
  expect(await photosAfter({title: 'Renamed'})).toEqual([a, b]);
  expect(await photosAfter({photoIds: [b, a]})).toEqual([b, a]);
  expect(await photosAfter({photoIds: []})).toEqual([]);
});
