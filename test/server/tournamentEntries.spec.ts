import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {daysAhead} from '../harness/events';
import {codeOf, expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

const notificationsOf = async user =>
  (await user.call(notificationRoutes.list, {})).items
    .filter(({tournamentId}) => tournamentId)
    .map(({body}) => body.replace(/\w{3} \d+ \w{3} (\d{4} )?/, ''))
    .sort();

test('a team enters once, by its owner, in its own sport', async ({world}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id, teams, call} = await hostTournament(aki, {
    maxTeams: '２',
    accepted: 'AB',
    pending: 'C',
    owners: {A: ren},
  });
  const golfers = await ren.call(teamRoutes.create, {name: 'G', sport: 'golf'});
  const accept = {...teams.C, status: 'accepted'};

  expect([
    await codeOf(ren.call(routes.enter, teams.A)),
    await codeOf(ren.call(routes.enter, teams.B)),
    await codeOf(ren.call(routes.enter, {id, teamId: golfers.id})),
    await codeOf(ren.call(routes.pullOut, teams.B)),
    await codeOf(ren.call(routes.decideEntry, accept)),
    await codeOf(call('decideEntry', accept)),
  ]).toEqual([
    'already-entered',
    'entry-owner-only',
    'wrong-sport',
    'entry-owner-only',
    'organiser-only',
    'tournament-full',
  ]);

  await ren.call(routes.pullOut, teams.A);
  expect(await codeOf(call('draw'))).toBe('too-few-teams');
  expect((await call('decideEntry', accept)).entries).toMatchObject([
    {teamName: 'B', seed: 1},
    {teamName: 'C', seed: 2},
  ]);
  expect(await notificationsOf(aki)).toContain('A has left Winter Cup.');
});

test('the draw happens once, declines those pending, and can be undone', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {teams, call, play} = await hostTournament(aki, {
    accepted: 'ABC',
    pending: 'D',
    owners: {D: ren},
  });

  const [first, second] = await Promise.all([call('draw'), call('draw')]);

  expect(second.revision).toBe(first.revision);
  expect((await call('read')).matches).toHaveLength(3);
  expect(await notificationsOf(ren)).toEqual([
    "D didn't get a place in Winter Cup.",
  ]);
  expect(await codeOf(call('pullOut', teams.A))).toBe('entries-locked');

  await call('undoDraw');
  expect(await call('read')).toMatchObject({status: 'entry', matches: []});
  await call('decideEntry', {...teams.D, status: 'accepted'});
  await call('draw');
  await play('A 1-0 D');
  expect(await codeOf(call('undoDraw'))).toBe('draw-has-results');
});

test('the linked event follows the tournament and never the clock', async ({
  world,
}) => {
  const aki = await world.signUp();
  const {id, eventId, call, matchOf, play} = await hostTournament(aki, {
    accepted: 'ABC',
  });
  const event = () => aki.call(eventRoutes.read, {id: eventId});
  const live = async () => (await aki.call(routes.live, {})).items;

  expect(await codeOf(call('edit', {maxTeams: 2}))).toBe(
    'below-accepted-teams',
  );
  await call('edit', {
    name: 'Cup',
    maxTeams: 3,
    startsAt: daysAhead(5, '09:00'),
  });
  expect(await event()).toMatchObject({
    tournamentId: id,
    title: 'Cup',
    feeYen: null,
    joinedCount: 3,
    isDrawn: false,
    hasPlayoffs: false,
    endsAt: daysAhead(6, '00:00'),
  });
  expect(await codeOf(aki.call(eventRoutes.join, {id: eventId}))).toBe(
    'event-is-tournament',
  );

  await call('draw');
  await play('B 1-0 C');
  expect(await live()).toMatchObject([{id}]);
  await call('clearResult', await matchOf('B', 'C'));
  world.clock.set(daysAhead(4, '23:00'));
  expect(await live()).toEqual([]);
  world.clock.set(daysAhead(5, '00:00'));
  expect(await live()).toMatchObject([{id}]);

  world.clock.advance({days: 4});
  await world.sweep();
  expect(await event()).toMatchObject({status: 'full', isDrawn: true});
  expect(await live()).toMatchObject([{id}]);

  await play('B 1-0 C');
  await play('A 1-0 B');
  expect((await event()).status).toBe('finished');
  expect(await live()).toEqual([]);
});

test('members hear of their own team’s day', async ({world}) => {
  const [aki, yui] = [await world.signUp(), await world.signUp()];
  const {teams, call, play} = await hostTournament(aki, {
    accepted: 'ABC',
    pending: 'D',
  });
  const link = await aki.call(inviteRoutes.createLink, {id: teams.D.teamId});
  await yui.call(inviteRoutes.joinByLink, link);

  await call('decideEntry', {...teams.D, status: 'accepted'});
  await call('edit', {venue: 'Yoyogi'});
  await call('draw');
  await call('fillTimetable', {
    startsAt: daysAhead(3, '10:00'),
    matchMinutes: 20,
    courts: 2,
  });
  await play('A 1-2 D');
  await play('B 3-0 C');
  await call('cancel');

  expect(await notificationsOf(yui)).toEqual([
    'A 1–2 D · Winter Cup',
    'A vs D · Winter Cup',
    'A vs D, 10:00, court 1 · Winter Cup',
    'D has a place in Winter Cup.',
    'D plays match 3, 10:20, court 1 · Winter Cup',
    'D vs B, 10:20, court 1 · Winter Cup',
    'See who you play in Winter Cup.',
    'Winter Cup has been cancelled.',
    'Winter Cup: 10:00 at Yoyogi.',
  ]);
  expect(await codeOf(play('D 1-0 B'))).toBe('tournament-cancelled');
});

test('a renamed team keeps its place in the table, and a playing one can’t be deleted', async ({
  world,
}) => {
  const aki = await world.signUp();
  const {eventId, teams, call} = await hostTournament(aki, {
    format: 'league',
    accepted: 'ABCD',
  });
  const [a, b, c, d] = Object.values(teams).map(({teamId}) => teamId);

  await aki.call(teamRoutes.delete, {id: d});
  await call('draw');
  await aki.call(teamRoutes.update, {id: a, name: 'Z'});

  const {standings} = await call('read');
  expect(standings.map(({teamId}) => teamId)).toEqual([a, b, c]);
  expect((await aki.call(routes.ofTeam, {id: a})).items).toMatchObject([
    {name: 'Winter Cup', status: 'running', eventId, organiserId: aki.id},
  ]);
  expect(await codeOf(aki.call(teamRoutes.delete, {id: a}))).toBe(
    'team-in-tournament',
  );

  await call('withdraw', teams.A);
  await aki.call(teamRoutes.delete, {id: a});
  expect((await call('read')).standings[2]).toMatchObject({lost: 2});
});
