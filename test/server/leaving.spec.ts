import {accountRoutes} from '@hitoase/contract/accounts';
import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {leavingRoutes} from '@hitoase/contract/leaving';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {approvedPicture, storedFiles} from '../harness/images';
import {signInModerator, report} from '../harness/reports';
import {block, deleteAccount} from '../harness/safety';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say, textsOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

async function tablesHolding({pool}, pattern) {
  const {rows} = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'
      and query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text ~ $1`,
    [pattern],
  );
  return rows.map(({tablename}) => tablename);
}

test('deleting an account leaves nothing of the person', async ({world}) => {
  const [leaver, friend] = [
    await world.signUp('Kotaro Y.'),
    await world.signUp('Ren'),
  ];
  const team = await formTeam(friend, leaver);
  const photo = await approvedPicture(world, leaver);
  const event = await hostEvent(leaver, {
    description: 'Ask for Kotaro Y.',
    photoIds: [photo.id],
  });
  const rainedOff = await hostEvent(leaver);
  await friend.call(eventRoutes.join, rainedOff);
  await leaver.call(eventRoutes.cancel, {
    ...rainedOff,
    reason: 'Kotaro Y. is ill',
  });
  await leaver.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });
  await leaver.call(notificationRoutes.registerDevice, {
    token: 'phone',
    platform: 'ios',
  });
  await report(leaver, 'user', friend);
  const direct = await friend.call(chatRoutes.openDirect, {eventId: event.id});
  const [socket, friends] = [
    await world.connect(leaver),
    await world.connect(friend),
  ];
  await say(socket, team.conversationId, 'Goodbye');
  await say(socket, direct.id, 'Goodbye');
  await say(friends, team.conversationId, 'Still here');
  const [{url}] = (await friend.call(eventRoutes.read, {id: event.id})).photos;
  const traces = `Kotaro Y\\.|${leaver.id}`;

  expect(
    await refusalOf(deleteAccount(leaver, 'not-my-password')),
  ).toMatchObject({
    status: 403,
    fields: {password: expect.any(String)},
  });
  expect(await tablesHolding(world, traces)).toContain('notifications');
  await deleteAccount(leaver);

  expect(await tablesHolding(world, traces)).toEqual([]);
  const sealed = await world.pool.query(
    'select from messages where sealed_text is not null',
  );
  expect(sealed.rowCount).toBe(1);
  expect(await textsOf(friend, team.conversationId)).toEqual(['Still here']);
  expect((await fetch(url)).status).toBe(404);
  await expect.poll(() => storedFiles(world)).toEqual([]);
  await expect.poll(() => socket.connected).toBe(false);
  await expect
    .poll(() => friends.heard('visibility:changed'))
    .toEqual([
      {subjectId: leaver.id},
      {subjectId: leaver.id, otherwise: 'nothing'},
    ]);
  // The call tries the access token and then the refresh token.
  expect((await refusalOf(leaver.call(accountRoutes.me))).status).toBe(401);
  const returned = await world.signUp('Kotaro', {email: leaver.email});
  expect((await returned.call(teamRoutes.mine)).items).toEqual([]);
});

test('a reported photo outlasts the account, for moderators, until they decide', async ({
  world,
}) => {
  const [leaver, reporter] = [await world.signUp(), await world.signUp()];
  const photo = await approvedPicture(world, leaver);
  const {id} = await hostEvent(leaver, {photoIds: [photo.id]});
  const [{url}] = (await reporter.call(eventRoutes.read, {id})).photos;
  const filed = await report(reporter, 'image', photo);
  const moderatorConsole = await signInModerator(world);

  await deleteAccount(leaver);

  const exhibit = `/console/images/${photo.id}/full`;
  expect(
    (await moderatorConsole.get(`/console/reports/${filed.id}`)).text,
  ).toContain(exhibit);
  expect((await moderatorConsole.get(exhibit)).status).toBe(200);
  expect((await fetch(url)).status).toBe(404);
  await moderatorConsole.rule(filed, 'hide');
  await expect
    .poll(() => world.sweep().then(() => storedFiles(world)))
    .toEqual([]);
});

test('what others share is listed first, then cancelled or passed on', async ({
  world,
}) => {
  const joined = await eventWithEntrants(world, 3);
  const [leaver, junior, senior] = joined.players;
  const hosted = await hostEvent(leaver, {title: 'Morning run'});
  await junior.call(eventRoutes.join, hosted);
  const team = await formTeam(leaver, senior, junior);
  const cup = await hostTournament(leaver, {
    accepted: 'AB',
    owners: {B: junior},
    drawn: true,
  });

  expect((await leaver.call(leavingRoutes.preview)).items).toMatchObject([
    {kind: 'event', count: 1, affected: [{name: 'Morning run'}]},
    {kind: 'tournament', affected: [{name: 'Winter Cup'}]},
    {kind: 'place', affected: [{name: joined.title}]},
    {
      kind: 'handover',
      affected: [{name: team.name, heirNickname: senior.nickname}],
    },
    {kind: 'closure', affected: [{name: 'A'}]},
  ]);
  await block(senior, leaver);
  expect(
    JSON.stringify(await leaver.call(leavingRoutes.preview)),
  ).not.toContain(senior.nickname);
  await deleteAccount(leaver);

  expect(await junior.call(eventRoutes.read, {id: hosted.id})).toMatchObject({
    status: 'cancelled',
    host: null,
    cancelReason: null,
  });
  expect((await junior.call(tournamentRoutes.read, {id: cup.id})).status).toBe(
    'cancelled',
  );
  expect((await notificationsOf(junior)).map(({title}) => title)).toEqual(
    expect.arrayContaining([
      'Morning run is cancelled',
      'Tournament cancelled',
    ]),
  );
  expect(await senior.call(eventRoutes.read, {id: joined.id})).toMatchObject({
    joinedCount: 2,
    myEntry: {status: 'joined'},
  });
  expect(await junior.call(teamRoutes.read, {id: team.id})).toMatchObject({
    ownerId: senior.id,
    memberCount: 2,
  });
});

test('results stay, and a team that closes forfeits the rest', async ({
  world,
}) => {
  const [leaver, rival] = await signUpMany(world, 2);
  const finished = await hostTournament(leaver, {accepted: 'AB', drawn: true});
  await finished.play('A 2-1 B');
  const {matches, standings} = await finished.call('read');
  const running = await hostTournament(rival, {
    accepted: 'ABC',
    format: 'league',
    owners: {A: leaver},
    drawn: true,
  });
  await running.play('A 3-0 B');

  await deleteAccount(leaver);

  expect(
    await rival.call(tournamentRoutes.read, {id: finished.id}),
  ).toMatchObject({
    status: 'finished',
    organiser: null,
    matches,
    standings,
  });
  expect((await running.matchOf('A', 'B')).winnerTeamId).toBe(
    running.teams.A.teamId,
  );
  expect((await running.matchOf('A', 'C')).winnerTeamId).toBe(
    running.teams.C.teamId,
  );
});

test('each of several events, teams and cups gets its own outcome', async ({
  world,
}) => {
  const [leaver, host, ...friends] = await signUpMany(world, 4);
  const shared = [];
  for (const friend of friends) {
    const event = await hostEvent(host);
    for (const player of [host, leaver, friend]) {
      await player.call(eventRoutes.join, event);
    }
    const team = await formTeam(leaver, friend);
    const cup = await hostTournament(host, {
      accepted: 'AB',
      owners: {A: leaver, B: friend},
      drawn: true,
    });
    shared.push({
      friend,
      event,
      team,
      cup,
      told: (await notificationsOf(friend)).length,
    });
  }

  await deleteAccount(leaver);

  for (const {friend, event, team, cup, told} of shared) {
    const subjects = (await notificationsOf(friend))
      .slice(0, -told)
      .map(
        notification =>
          notification.eventId ??
          notification.teamId ??
          notification.tournamentId,
      );
    expect(subjects.sort()).toEqual([event.id, team.id, cup.id].sort());
    expect(await friend.call(eventRoutes.read, {id: event.id})).toMatchObject({
      waitlistCount: 0,
      myEntry: {status: 'joined'},
    });
    expect(await friend.call(teamRoutes.read, {id: team.id})).toMatchObject({
      ownerId: friend.id,
      memberCount: 1,
    });
    expect((await cup.call('read')).championTeamId).toBe(cup.teams.B.teamId);
  }
});
