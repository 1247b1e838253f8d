import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {eventWithEntrants, signUpMany} from '../harness/events';
import {report} from '../harness/reports';
import {block} from '../harness/safety';
import {codeOf, expect, test} from '../harness/serverTest';
import {formTeam, say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const idsOf = people => people.map(({id}) => id);

const suspend = ({pool}, {id}) =>
  pool.query(`update users set status = 'suspended' where id = $1`, [id]);

test("a team's owner sees, reports and removes members despite a block", async ({
  world,
}) => {
  const everyone = await signUpMany(world, 4);
  const [owner, blocker, blocked, suspended] = everyone;
  const {id, conversationId} = await formTeam(...everyone);
  await block(blocker, owner);
  await block(owner, blocked);
  await suspend(world, suspended);
  const seenBy = async user =>
    idsOf((await user.call(teamRoutes.read, {id})).members);

  expect(await seenBy(owner)).toEqual(idsOf(everyone));
  const chat = await owner.call(chatRoutes.read, {id: conversationId});
  expect(chat.members).toHaveLength(4);
  expect(await seenBy(blocker)).toEqual([blocker.id, blocked.id]);
  await report(owner, 'user', blocker);
  expect(await codeOf(report(blocked, 'user', owner))).toBe('not-found');

  for (const userId of idsOf([blocker, blocked, suspended])) {
    expect(await codeOf(owner.call(teamRoutes.transfer, {id, userId}))).toBe(
      'cannot-become-owner',
    );
    await owner.call(teamRoutes.removeMember, {id, userId});
  }
  expect(await seenBy(owner)).toEqual([owner.id]);
  const sent = await say(await world.connect(blocker), conversationId, 'Hi');
  expect(sent.error.code).toBe('not-found');
});

test("an event's host sees and removes entrants despite a block", async ({
  world,
}) => {
  const {id, host, players, startsAt} = await eventWithEntrants(world, 3, {
    capacity: 3,
  });
  // Before the start, a block ends the entry.
  world.clock.set(startsAt);
  await block(players[0], host);
  await block(host, players[1]);
  await suspend(world, players[2]);
  const listed = async () =>
    idsOf((await host.call(eventRoutes.entrants, {id})).items);

  expect(await listed()).toEqual(idsOf(players));
  await report(host, 'user', players[0]);
  for (const userId of idsOf(players)) {
    await host.call(eventRoutes.removeEntrant, {id, userId});
  }
  expect(await listed()).toEqual([]);
});

test("a tournament's organiser sees and withdraws a team despite a block", async ({
  world,
}) => {
  const [organiser, owner] = await signUpMany(world, 2);
  const {call, teams} = await hostTournament(organiser, {
    accepted: 'ABC',
    format: 'league',
    owners: {A: owner},
    drawn: true,
  });
  await block(owner, organiser);

  await report(organiser, 'user', owner);
  await call('withdraw', teams.A);

  expect((await call('read')).entries[0]).toMatchObject({
    teamName: 'A',
    withdrawn: true,
  });
});
