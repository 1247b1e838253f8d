import {eventRoutes} from '@hitoase/contract/events';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {
  daysAhead,
  eventWithEntrants,
  hostEvent,
  hostTournamentEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const evening = days => ({
  title: `Day ${days}`,
  startsAt: daysAhead(days, '19:00'),
  endsAt: daysAhead(days, '21:00'),
});

async function titlesOf(actor, period, cursor) {
  const {items, nextCursor} = await actor.call(eventRoutes.schedule, {
    period,
    cursor,
  });
  const rest = nextCursor ? await titlesOf(actor, period, nextCursor) : [];
  return [...items.map(({title}) => title), ...rest];
}

test('a schedule holds what one joins, waits for and hosts', async ({
  world,
}) => {
  const full = await eventWithEntrants(world, 2, evening(4));
  const [me, other] = await signUpMany(world, 2);
  const hosted = await hostEvent(me, evening(2));
  const [joined, left, cancelled] = await Promise.all(
    [3, 5, 6, 7].map(days => hostEvent(other, evening(days))),
  );
  for (const {id} of [full, hosted, joined, left, cancelled]) {
    await me.call(eventRoutes.join, {id});
  }
  await me.call(eventRoutes.cancelEntry, {id: left.id});
  await other.call(eventRoutes.cancel, {id: cancelled.id});

  world.clock.set(joined.endsAt);

  expect(await titlesOf(me, 'upcoming')).toEqual(['Day 4', 'Day 6']);
  expect(await titlesOf(me, 'past')).toEqual(['Day 3', 'Day 2']);
});

test('a schedule pages forwards and backwards in time', async ({world}) => {
  const host = await world.signUp();
  const events = await Promise.all(
    Array.from({length: 22}, (_, day) => hostEvent(host, evening(day + 1))),
  );
  const titles = events.map(({title}) => title);

  expect(await titlesOf(host, 'upcoming')).toEqual(titles);
  world.clock.advance({days: 24});
  expect(await titlesOf(host, 'past')).toEqual(titles.toReversed());
});

test('those with a place get one reminder, a day before or on getting it', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3, evening(3));
  async function remindersAt(days, time) {
    world.clock.set(daysAhead(days, time));
    await world.sweep();
    const notifications = await Promise.all(players.map(notificationsOf));
    return notifications.map(
      own => own.filter(({kind}) => kind === 'event-reminder').length,
    );
  }

  expect(await remindersAt(2, '18:58')).toEqual([0, 0, 0]);
  expect(await remindersAt(2, '19:00')).toEqual([1, 1, 0]);
  await host.call(eventRoutes.edit, {id, startsAt: daysAhead(3, '20:00')});
  expect(await remindersAt(2, '20:00')).toEqual([1, 1, 0]);
  await host.call(eventRoutes.edit, {id, ...evening(10)});
  expect(await remindersAt(9, '19:00')).toEqual([2, 2, 0]);
  await players[0].call(eventRoutes.cancelEntry, {id});
  expect(await remindersAt(10, '18:00')).toEqual([2, 2, 1]);
});

test('an event that ended while the server was down is finished, with no late reminder', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 1);
  const watcher = await world.connect(host);
  await watcher.emitWithAck('room:join', {type: 'event', id});

  world.clock.advance({days: 10});
  expect((await refusalOf(host.call(eventRoutes.edit, {id}))).code).toBe(
    'event-closed',
  );
  await world.sweep();

  const {rows} = await world.pool.query('select state from events');
  expect(rows).toEqual([{state: 'finished'}]);
  await expect
    .poll(() => watcher.heard('event:counts').at(-1))
    .toMatchObject({status: 'finished'});
  expect(await notificationsOf(players[0])).toEqual([]);
});

test("a team's tournament is in its members' schedules, and no clock ends it", async ({
  world,
}) => {
  const [organiser, owner, member] = await signUpMany(world, 3);
  const team = await formTeam(owner, member);
  const {id, tournamentId} = await hostTournamentEvent(organiser);
  expect(await titlesOf(member, 'upcoming')).toEqual([]);

  await owner.call(tournamentRoutes.enter, {id: tournamentId, teamId: team.id});
  world.clock.advance({days: 10});
  await world.sweep();

  expect(await titlesOf(member, 'upcoming')).toEqual(['Winter Cup']);
  for (const name of ['join', 'edit', 'cancel']) {
    const {code} = await refusalOf(organiser.call(eventRoutes[name], {id}));
    expect(code).toBe('event-is-tournament');
  }
});

test("a schedule says whether one's team has been accepted", async ({
  world,
}) => {
  const [organiser, owner] = await signUpMany(world, 2);
  const cup = await hostTournament(organiser, {
    accepted: 'A',
    pending: 'B',
    owners: {B: owner},
  });
  const schedule = async () =>
    (await owner.call(eventRoutes.schedule, {period: 'upcoming'})).items;

  expect(await schedule()).toMatchObject([{myTeamAccepted: false}]);
  await cup.call('decideEntry', {...cup.teams.B, status: 'accepted'});
  expect(await schedule()).toMatchObject([{myTeamAccepted: true}]);
});
