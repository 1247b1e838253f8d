import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@hitoase/contract/chat';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import {actorAt} from '../../dev/apiClient';
import {startDevServer} from '../../dev/server/startDevServer';
import {
  daysAhead,
  fillWithCrowd,
  hostEvent,
  signUpMany,
} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const confirmAddress = ({pool}, {id}) =>
  pool.query('update users set email_confirmed_at = now() where id = $1', [id]);

const createTeam = owner =>
  owner.call(teamRoutes.create, {name: 'Pandas', sport: 'futsal'});

/** Makes the calls 24 at once, and counts them by `ok` or their refusal's code. */
async function tally(length, call) {
  const outcomes = [];
  for (const wave of chunk(range(length), 24)) {
    outcomes.push(...(await Promise.allSettled(wave.map(one => call(one)))));
  }
  return countBy(outcomes, ({reason}) => reason?.code ?? 'ok');
}

/** An event with this many entrants, and their ids. */
async function hostCrowd(world, host, size) {
  const {id} = await hostEvent(host, {capacity: 500});
  await fillWithCrowd(world, id, size);
  const {rows} = await world.pool.query('select user_id from entries');
  return {eventId: id, userIds: rows.map(row => row.user_id)};
}

// Just after midnight, so that the day can't turn in the middle of a test.
test.beforeEach(({world}) => world.clock.set(daysAhead(1, '00:10')));

test('hosting stops at its quota across servers, until confirmation or midnight', async ({
  world,
}) => {
  const [host, other] = await signUpMany(world, 2);
  const {databaseUrl, clock} = world;
  const second = await startDevServer({databaseUrl, clock});
  const hosts = [host, actorAt(second.url, {...host.tokens, user: host})];
  const retried = {clientId: randomUUID()};
  const {id} = await hostEvent(host, retried);
  await hostEvent(host, retried);
  await refusalOf(hostEvent(host, {photoIds: [randomUUID()]}));

  expect(await tally(60, index => hostEvent(hosts[index % 2]))).toEqual({
    ok: 49,
    'daily-quota': 11,
  });
  await second.close();
  expect(await refusalOf(hostEvent(host))).toMatchObject({
    status: 429,
    message: expect.stringContaining('limit of 50. Confirm your e-mail'),
  });
  expect(await hostEvent(host, retried)).toMatchObject({id});
  expect((await refusalOf(hostTournament(host))).code).toBe('daily-quota');
  await hostEvent(other);

  await confirmAddress(world, host);
  expect(await tally(101, () => hostEvent(host))).toMatchObject({ok: 100});
  world.clock.advance({days: 1});
  await hostEvent(host);
  await world.sweep();
  expect((await world.pool.query('select from quota_uses')).rowCount).toBe(1);
});

test('the later weeks of series have a quota', async ({world}) => {
  const host = await world.signUp();

  expect(await tally(12, () => hostEvent(host, {repeatWeeks: 13}))).toEqual({
    ok: 10,
    'daily-quota': 2,
  });
  await hostEvent(host);
  expect((await world.pool.query('select from events')).rowCount).toBe(131);
});

test("only ten of a host's events a day alert favourites", async ({world}) => {
  const [fan, host, other] = await signUpMany(world, 3);
  const favourite = {region: 'tokyo', sport: 'futsal', gender: 'any'};
  await fan.call(favouriteRoutes.create, favourite);

  await hostEvent(host, {sport: 'golf'});
  expect(await tally(15, () => hostEvent(host))).toEqual({ok: 15});
  await hostEvent(other);

  await expect.poll(world.jobsLeft).toBe(0);
  expect(await fan.call(notificationRoutes.countUnread)).toEqual({count: 11});
});

test('invites have a quota for each person and one for all', async ({
  world,
}) => {
  const owner = await world.signUp();
  const {userIds} = await hostCrowd(world, owner, 196);
  const pestered = userIds.pop();
  const teams = await Promise.all(
    Array.from({length: 12}, () => createTeam(owner)),
  );
  const invite = (index, userId) =>
    owner.call(inviteRoutes.invite, {id: teams[index % 12].id, userId});

  expect(await tally(24, index => invite(index, pestered))).toEqual({
    ok: 20,
    'daily-quota': 4,
  });
  expect(await tally(195, index => invite(index, userIds[index]))).toEqual({
    ok: 190,
    'daily-quota': 5,
  });
});

test("new chats with hosts have a quota, and those with one's own entrants none", async ({
  world,
}) => {
  const [writer, acquaintance] = await signUpMany(world, 2);
  const open = (eventId, userId?, user = writer) =>
    user.call(chatRoutes.openDirect, {eventId, userId});
  const {eventId, userIds} = await hostCrowd(world, writer, 56);
  const entrantId = userIds.pop();
  const {rows: events} = await world.pool.query(
    `insert into events (host_id, title, sport, starts_at, ends_at, venue_name, lat, lng,
      region, fee_yen, capacity, gender_condition, description, created_at)
    select unnest($1::uuid[]), title, sport, starts_at, ends_at, venue_name, lat, lng,
      region, fee_yen, capacity, gender_condition, description, created_at
    from events returning id`,
    [userIds],
  );
  const {id} = await open(eventId, null, acquaintance);
  await say(await world.connect(acquaintance), id, 'Hello');
  const yesterdays = await open(events.pop().id);
  world.clock.advance({days: 1});
  const todays = await open(events.pop().id);

  expect(await tally(53, index => open(events[index].id))).toEqual({
    ok: 49,
    'daily-quota': 4,
  });
  expect(await open((await hostEvent(acquaintance)).id)).toMatchObject({id});
  const socket = await world.connect(writer);
  const refusalIn = async chat =>
    (await say(socket, chat.id, 'Hi')).error?.code;
  expect(await refusalIn(await open(eventId, entrantId))).toBeUndefined();
  expect(await refusalIn({id})).toBeUndefined();
  expect(await refusalIn(todays)).toBeUndefined();
  expect(await refusalIn(yesterdays)).toBe('daily-quota');
});

test('parallel requests stop at 300 teams', async ({world}) => {
  const owner = await world.signUp();
  await world.pool.query(
    `with team as (
      insert into teams (id, owner_id, name, sport, created_at)
      select gen_random_uuid(), $1, n, 'futsal', now() from generate_series(1, 297) n
      returning id)
    insert into memberships (team_id, user_id, joined_at) select id, $1, now() from team`,
    [owner.id],
  );

  expect(await tally(12, () => createTeam(owner))).toEqual({
    ok: 3,
    'too-many-teams': 9,
  });
});

test("neither one owner's teams nor declined ones close a tournament", async ({
  world,
}) => {
  const [organiser, owner, other] = await signUpMany(world, 3);
  const {id} = await hostTournament(organiser);
  const enterNewTeam = async user =>
    user.call(tournamentRoutes.enter, {
      id,
      teamId: (await createTeam(user)).id,
    });

  expect(await tally(53, () => enterNewTeam(owner))).toEqual({
    ok: 50,
    'too-many-entries': 3,
  });
  await world.pool.query(
    `with declined as (update team_entries set status = 'rejected'), team as (
      insert into teams (id, name, sport, created_at)
      select gen_random_uuid(), n, 'futsal', now() from generate_series(1, 150) n
      returning id, name)
    insert into team_entries (id, tournament_id, team_id, name, status, withdrawn)
    select gen_random_uuid(), $1, id, name, 'rejected', false from team`,
    [id],
  );

  expect((await refusalOf(enterNewTeam(owner))).message).toBe(
    'You can enter at most 50 teams in one tournament.',
  );
  expect(await enterNewTeam(other)).toMatchObject({status: 'pending'});
});

test('an account lays out 20 timetables a minute', async ({world}) => {
  const startsAt = daysAhead(3, '10:00');
  const {call} = await hostTournament(await world.signUp(), {
    guests: 'ABCD',
    drawn: true,
  });
  const fill = () =>
    call('fillTimetable', {startsAt, matchMinutes: 20, courts: 1});

  expect(await tally(22, fill)).toEqual({ok: 20, 'too-many-requests': 2});
});
