import {accountRoutes} from '@hitoase/contract/accounts';
import {badgeCodes, badgeRoutes} from '@hitoase/contract/badges';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {callerAt} from '../../dev/apiClient';
import {grantPioneer} from '../../server/src/features/badges/service';
import {badgesAlong, badgesOf, earnedBy} from '../harness/badges';
import {
  daysAhead,
  fillWithCrowd,
  hostEvent,
  signUpMany,
} from '../harness/events';
import {expect, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const times = (length, step) => Array(length).fill(step);

async function joinNew(player, host, changes = {}) {
  const {id} = await hostEvent(host, changes);
  await player.call(eventRoutes.join, {id});
  return id;
}

test('a newcomer has 21 badges to earn, named in both languages', async ({
  world,
}) => {
  const aki = await world.signUp();
  const badges = await badgesOf(aki);
  const japanese = await badgesOf({
    call: callerAt(world.url, aki.tokens.accessToken, 'ja'),
  });

  expect(badges.map(({code}) => code)).toEqual(badgeCodes);
  expect(new Set([...badges, ...japanese].map(({name}) => name)).size).toBe(42);
  expect(badges.slice(0, 3)).toMatchObject([
    {name: 'Pioneer', earnedAt: aki.createdAt, isNew: true},
    {name: 'Inviter', earnedAt: null, isNew: false},
    {condition: '5 friends sign up with your code', progress: 0, goal: 5},
  ]);

  await aki.call(badgeRoutes.markSeen, {code: 'pioneer'});
  expect((await badgesOf(aki))[0].isNew).toBe(false);
});

test('invites earn three badges, each announced once', async ({world}) => {
  const aki = await world.signUp();
  const socket = await world.connect(aki);
  const invite = () => world.signUp('Friend', {inviteCode: aki.inviteCode});

  expect(await badgesAlong(aki, times(10, invite))).toEqual({
    inviter: 1,
    connector: 5,
    ambassador: 10,
  });
  await expect
    .poll(() => socket.heard('badge:earned').map(({code}) => code))
    .toEqual(['inviter', 'connector', 'ambassador']);
});

test('joining earns five badges', async ({world}) => {
  const [aki, host] = await signUpMany(world, 2);
  const variety = [
    {},
    {sport: 'tennis'},
    {},
    {sport: 'soccer'},
    {region: 'osaka'},
  ];

  expect(
    await badgesAlong(
      aki,
      times(50, step => joinNew(aki, host, variety[step])),
    ),
  ).toEqual({
    debut: 1,
    'all-rounder': 4,
    traveller: 5,
    regular: 10,
    veteran: 50,
  });
});

test("only places held at other hosts' events count", async ({world}) => {
  const [aki, host, guest] = await signUpMany(world, 3);
  const full = {id: await joinNew(host, host)};
  expect(
    await badgesAlong(aki, [
      () => joinNew(aki, aki),
      () => guest.call(eventRoutes.join, full),
      () => aki.call(eventRoutes.join, full),
      () => guest.call(eventRoutes.cancelEntry, full),
    ]),
  ).toEqual({debut: 4});

  await host.call(eventRoutes.cancel, {id: await joinNew(aki, host)});
  const {id} = await hostEvent(host);
  for (let round = 0; round < 10; round++) {
    await aki.call(eventRoutes.join, {id});
    await aki.call(eventRoutes.cancelEntry, {id});
  }
  expect(await badgesOf(aki)).toContainEqual(
    expect.objectContaining({code: 'regular', earnedAt: null, progress: 1}),
  );
});

test("a host's change of prefecture or sport counts at once", async ({
  world,
}) => {
  const [aki, host] = await signUpMany(world, 2);
  await joinNew(aki, host);
  await joinNew(aki, host, {sport: 'tennis'});
  const id = await joinNew(aki, host);

  expect(
    await badgesAlong(aki, [
      () => host.call(eventRoutes.edit, {id, region: 'osaka'}),
      () => host.call(eventRoutes.edit, {id, sport: 'soccer'}),
    ]),
  ).toEqual({traveller: 1, 'all-rounder': 2});
});

test('ten joins at once still earn Regular', async ({world}) => {
  const [aki, host] = await signUpMany(world, 2);
  const events = await Promise.all(
    times(10, host).map(each => hostEvent(each)),
  );

  await Promise.all(events.map(({id}) => aki.call(eventRoutes.join, {id})));

  expect(await earnedBy(aki)).toEqual(['pioneer', 'debut', 'regular']);
});

test('a host earns by events that finish with a guest', async ({world}) => {
  const [host, guest] = await signUpMany(world, 2);
  // The host is alone at the first, and cancels the second.
  const hold = async step => {
    const [startsAt, endsAt] = ['19:00', '21:00'].map(time =>
      daysAhead(step + 1, time),
    );
    const id = await joinNew(step ? guest : host, host, {startsAt, endsAt});
    if (step === 1) {
      await host.call(eventRoutes.cancel, {id});
    }
    expect(await earnedBy(host)).not.toContain(
      step > 2 ? 'star-host' : 'first-host',
    );
    world.clock.set(endsAt);
    await world.sweep();
  };

  expect(await badgesAlong(host, times(12, hold))).toEqual({
    'first-host': 3,
    'star-host': 12,
  });
});

test('a full event, teams and a favourite earn one each', async ({world}) => {
  const [aki, ren, yui] = await signUpMany(world, 3);
  const {id} = await hostEvent(aki);
  const favourite = {region: 'tokyo', sport: 'futsal', gender: 'any'};

  expect(
    await badgesAlong(aki, [
      () => ren.call(eventRoutes.join, {id}),
      () => yui.call(eventRoutes.join, {id}),
      () => formTeam(aki, ren),
      () => formTeam(yui, aki),
      () => aki.call(favouriteRoutes.create, favourite),
    ]),
  ).toEqual({'full-house': 2, founder: 3, teammate: 4, scout: 5});
});

test('a tournament earns at its draw and its finish', async ({world}) => {
  const [organiser, winner, loser, late] = await signUpMany(world, 4);
  const {call, play} = await hostTournament(organiser, {
    accepted: 'ABC',
    pending: 'D',
    owners: {A: loser, B: winner, C: loser, D: late},
  });

  expect(
    await badgesAlong(winner, [
      () => call('draw'),
      () => play('B 1-0 C'),
      async () => expect(await earnedBy(organiser)).toEqual(['pioneer']),
      () => play('B 2-1 A'),
    ]),
  ).toEqual({challenger: 1, champion: 4});
  expect(await earnedBy(organiser)).toEqual(['pioneer', 'organiser']);
  expect(await earnedBy(loser)).toEqual(['pioneer', 'founder', 'challenger']);
  expect(await earnedBy(late)).toEqual(['pioneer', 'founder']);
});

test('streaks earn three badges', async ({world}) => {
  world.clock.set(daysAhead(0, '12:00'));
  const aki = await world.signUp();
  const visit = day => {
    world.clock.set(daysAhead(day, '13:00'));
    return aki.call(accountRoutes.visit);
  };

  expect(await badgesAlong(aki, times(30, visit))).toEqual({
    'streak-3': 3,
    'streak-7': 7,
    'streak-30': 30,
  });
});

test('of racing sign-ups, exactly the first 1000 are Pioneers', async ({
  world,
}) => {
  const first = await world.signUp();
  // 994 more take their places without the cost of hashing passwords.
  const {id} = await hostEvent(first);
  await world.pool.query('update events set capacity = 1000');
  await fillWithCrowd(world, id, 994);
  const {rows: crowd} = await world.pool.query('select user_id from entries');
  await world.context.db.transaction(async tx => {
    for (const {user_id} of crowd) {
      await grantPioneer(tx, user_id);
    }
  });
  // This sign-up fails at its last step, with a place already in hand.
  await world.pool.query(
    'alter table sessions add constraint broken check (false) not valid',
  );
  world.context.log.level = 'silent';
  await expect(world.signUp()).rejects.toMatchObject({status: 500});
  await world.pool.query('alter table sessions drop constraint broken');

  const forms = [{email: first.email}, {inviteCode: 'NOPE'}, ...times(12, {})];
  const outcomes = await Promise.all(
    forms.map(form =>
      world.signUp('Racer', form).then(earnedBy, ({code}) => code),
    ),
  );

  expect(outcomes.flat()).toEqual([
    'email-taken',
    'invite-code-unknown',
    ...times(5, 'pioneer'),
  ]);
  const pioneers = await world.pool.query(
    "select from user_badges where badge_code = 'pioneer'",
  );
  expect(pioneers.rowCount).toBe(1000);
});
