import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {formatDayList} from '../../translations/formats';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {signInModerator} from '../harness/reports';
import {block, deleteAccount} from '../harness/safety';
import {expect, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const device = {token: 'phone', platform: 'ios'};

const unreadOf = async user =>
  (await notificationsOf(user))
    .filter(({read}) => !read)
    .map(({title}) => title);

const readAll = async user =>
  user.call(notificationRoutes.markRead, {
    until: (await notificationsOf(user))[0].createdAt,
  });

async function pushedTo(world, user) {
  await expect.poll(world.jobsLeft).toBe(0);
  return world.pushes.sentTo(user.id).map(({title}) => title);
}

test('a host hears of joins and cancellations in groups, unless muted', async ({
  world,
}) => {
  const [host, ...players] = await signUpMany(world, 6);
  await host.call(notificationRoutes.registerDevice, device);
  const {id} = await hostEvent(host, {capacity: 12});
  for (const player of [host, ...players.slice(0, 3)]) {
    await player.call(eventRoutes.join, {id});
  }
  expect(await unreadOf(host)).toEqual(['3 people signed up']);
  expect(await pushedTo(world, host)).toEqual(['Player 1 signed up']);

  world.clock.advance({minutes: 11});
  await players[3].call(eventRoutes.join, {id});
  await block(host, players[3]);
  expect(await unreadOf(host)).toEqual(['4 people signed up']);
  expect(await pushedTo(world, host)).toHaveLength(2);

  await readAll(host);
  await host.call(notificationRoutes.muteKind, {
    kind: 'entrant-joined',
    muted: true,
  });
  await players[4].call(eventRoutes.join, {id});
  await players[0].call(eventRoutes.cancelEntry, {id});
  expect(await unreadOf(host)).toEqual([
    'Player 1 cancelled',
    'Player 5 signed up',
  ]);
  expect((await pushedTo(world, host)).slice(2)).toEqual([
    'Player 1 cancelled',
  ]);
});

test('a host hears once of joins to several weeks of a series', async ({
  world,
}) => {
  const [host, regular, guest] = await signUpMany(world, 3);
  const {id} = await formTeam(host);
  await host.call(notificationRoutes.registerDevice, device);
  await hostEvent(host, {title: 'Practice', hostTeamId: id, repeatWeeks: 8});
  const {items: weeks} = await host.call(eventRoutes.ofTeam, {id});

  await Promise.all(weeks.map(week => regular.call(eventRoutes.join, week)));
  await guest.call(eventRoutes.join, weeks[2]);

  const starts = weeks.map(({startsAt}) => startsAt);
  expect(await notificationsOf(host)).toMatchObject([
    {
      title: '2 people signed up',
      body: `Practice: ${formatDayList(starts, 'en')}`,
    },
  ]);
  expect(await pushedTo(world, host)).toHaveLength(1);
});

test("an owner's loop neither floods the organiser nor hides another's entry", async ({
  world,
}) => {
  const [organiser, looper, other] = await signUpMany(world, 3);
  await organiser.call(notificationRoutes.registerDevice, device);
  const {id} = await hostTournament(organiser, {
    pending: 'A',
    owners: {A: other},
  });
  const teams = await Promise.all(
    [...'XY'].map(name =>
      looper.call(teamRoutes.create, {name, sport: 'futsal'}),
    ),
  );
  async function loop() {
    for (const team of teams) {
      const entry = await looper.call(tournamentRoutes.enter, {
        id,
        teamId: team.id,
      });
      await looper.call(tournamentRoutes.pullOut, {id, entryId: entry.id});
    }
  }

  await loop();
  await loop();
  expect(await unreadOf(organiser)).toEqual([
    '2 teams withdrew',
    '2 new entries',
    'New entry',
  ]);
  await readAll(organiser);
  await loop();

  expect(await notificationsOf(organiser)).toHaveLength(3);
  expect(await pushedTo(world, organiser)).toHaveLength(3);
});

test('news of entries counts as read once they are all decided', async ({
  world,
}) => {
  const [organiser, club, other] = await signUpMany(world, 3);
  const cup = await hostTournament(organiser, {
    pending: 'ABC',
    owners: {A: club, B: club, C: other},
  });

  await cup.call('decideEntry', {...cup.teams.A, status: 'accepted'});
  expect(await unreadOf(organiser)).toEqual(['New entry', '2 new entries']);
  await cup.call('decideEntry', {...cup.teams.B, status: 'rejected'});
  expect(await unreadOf(organiser)).toEqual(['New entry']);
});

test('a host hears once of the places that leaving, a block or a suspension frees', async ({
  world,
}) => {
  const [host, ...members] = await signUpMany(world, 7);
  const [leaver, removed, deleted, blocker, blocked, suspended] = members;
  const {id} = await formTeam(host, ...members);
  await hostEvent(host, {
    hostTeamId: id,
    membersOnly: true,
    repeatWeeks: 3,
    capacity: 5,
  });
  for (const week of (await host.call(eventRoutes.ofTeam, {id})).items) {
    await Promise.all(
      members.map(member => member.call(eventRoutes.join, week)),
    );
  }
  await readAll(host);

  await leaver.call(teamRoutes.removeMember, {id, userId: leaver.id});
  await host.call(teamRoutes.removeMember, {id, userId: removed.id});
  await deleteAccount(deleted);
  await block(blocker, host);
  await block(host, blocked);
  await (await signInModerator(world)).ruleOnUser(suspended, 'suspend');

  expect(await unreadOf(host)).toEqual([
    ...Array(3).fill("An entrant won't be coming"),
    "Player 1 left the team and won't be coming",
  ]);
  expect((await notificationsOf(host))[0].body).toContain('2 later weeks');
});

test('an organiser hears alike of a block, a deleted team and a deleted account', async ({
  world,
}) => {
  const [organiser, A, B, C, D, E] = await signUpMany(world, 6);
  const cup = await hostTournament(organiser, {
    accepted: 'ABDF',
    pending: 'CE',
    owners: {A, B, C, D, E, F: organiser},
  });
  const deleteTeam = (owner, {teamId}) =>
    owner.call(teamRoutes.delete, {id: teamId});
  await cup.call('decideEntry', {...cup.teams.E, status: 'rejected'});
  await readAll(organiser);

  await block(A, organiser);
  await deleteTeam(B, cup.teams.B);
  await deleteAccount(C);
  await block(organiser, D);
  await block(E, organiser);
  await deleteTeam(organiser, cup.teams.F);

  const unread = (await notificationsOf(organiser)).filter(({read}) => !read);
  expect(unread).toMatchObject(
    Array(3).fill({
      title: 'A team withdrew',
      body: 'An entry to Winter Cup was withdrawn.',
      tournamentId: cup.id,
    }),
  );
});
