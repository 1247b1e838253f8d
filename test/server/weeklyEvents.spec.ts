import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {
  daysAhead,
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';

test.use({serverParts: {rateLimits: true}});

const listed = async user => (await user.call(discoveryRoutes.list, {})).items;

test('a series is one event a week, which alerts once and counts once', async ({
  world,
}) => {
  const [host, fan] = await signUpMany(world, 2);
  await fan.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });
  for (const repeatWeeks of [1, 14]) {
    expect(
      (await refusalOf(hostEvent(host, {repeatWeeks}))).fields,
    ).toHaveProperty('repeatWeeks');
  }

  const first = await hostEvent(host, {repeatWeeks: 13});
  await fan.call(eventRoutes.join, first);

  expect(first).toMatchObject({
    startsAt: daysAhead(3, '19:00'),
    laterWeeks: 12,
  });
  expect(await listed(fan)).toMatchObject(
    Array.from({length: 13}, (_, week) => ({
      startsAt: daysAhead(3 + 7 * week, '19:00'),
      endsAt: daysAhead(3 + 7 * week, '21:00'),
      joinedCount: week === 0 ? 1 : 0,
    })),
  );
  await expect.poll(world.jobsLeft).toBe(0);
  expect(await notificationsOf(fan)).toMatchObject([
    {kind: 'favourite-match', eventId: first.id},
  ]);
  // Four series are more events than a day's quota.
  for (let series = 2; series <= 4; series++) {
    await hostEvent(host, {repeatWeeks: 13});
  }
});

test('an edit or a cancellation reaches the later weeks only if asked to', async ({
  world,
}) => {
  const [host, player] = await signUpMany(world, 2);
  await hostEvent(host, {repeatWeeks: 4});
  const [first, second, third, fourth] = await listed(host);
  await player.call(eventRoutes.join, fourth);

  await host.call(eventRoutes.edit, {id: third.id, feeYen: 0});
  await host.call(eventRoutes.edit, {
    id: second.id,
    startsAt: daysAhead(10, '18:00'),
    andLater: true,
  });

  expect(await listed(host)).toMatchObject([
    {startsAt: daysAhead(3, '19:00'), feeYen: 1200},
    {startsAt: daysAhead(10, '18:00'), feeYen: 1200},
    {startsAt: daysAhead(17, '18:00'), feeYen: 0},
    {startsAt: daysAhead(24, '18:00'), endsAt: fourth.endsAt, feeYen: 1200},
  ]);

  await host.call(eventRoutes.edit, {id: fourth.id, feeYen: 300});
  await host.call(eventRoutes.cancel, {id: first.id});
  await host.call(eventRoutes.cancel, {id: third.id, andLater: true});

  expect(await listed(host)).toMatchObject([{id: second.id}]);
  expect(await notificationsOf(player)).toMatchObject([
    {kind: 'event-cancelled', eventId: fourth.id},
    {body: expect.stringMatching(/^For \w+ \d+ .*\nNew fee: ¥300$/)},
    {kind: 'event-changed', eventId: fourth.id},
  ]);
});

test('an edit that one later week refuses changes no week', async ({world}) => {
  const [host, ...players] = await signUpMany(world, 4);
  const {id} = await hostEvent(host, {repeatWeeks: 2, capacity: 5});
  const [, second] = await listed(host);
  await Promise.all(
    players.map(player => player.call(eventRoutes.join, second)),
  );

  const edit = host.call(eventRoutes.edit, {id, capacity: 2, andLater: true});

  expect(await codeOf(edit)).toBe('capacity-below-joined');
  expect(await listed(host)).toMatchObject([{capacity: 5}, {capacity: 5}]);
});

test('a form that is sent again makes one series, as its last version says', async ({
  world,
}) => {
  const host = await world.signUp();
  const clientId = randomUUID();
  for (const [repeatWeeks, title] of [
    [3, 'A'],
    [3, 'A'],
    [2, 'B'],
    [4, 'C'],
  ]) {
    await hostEvent(host, {clientId, repeatWeeks, title});
    expect(await listed(host)).toMatchObject(Array(repeatWeeks).fill({title}));
  }
});

test("a team's chat gets the first week's card at once, and each other six days ahead", async ({
  world,
}) => {
  const [owner, member] = await signUpMany(world, 2);
  const team = await formTeam(owner, member);
  await hostEvent(owner, {hostTeamId: team.id, repeatWeeks: 3});
  const [first, second, third] = await listed(member);
  await owner.call(eventRoutes.cancel, {id: third.id});
  async function cardsOn(day) {
    world.clock.set(Date.parse(daysAhead(day, '19:30')));
    await world.sweep();
    const {items} = await member.call(chatRoutes.messages, {
      id: team.conversationId,
    });
    return items.map(({eventId}) => eventId);
  }

  expect(await cardsOn(3)).toEqual([first.id]);
  expect(await cardsOn(4)).toEqual([first.id, second.id]);
  expect(await cardsOn(12)).toEqual([first.id, second.id]);
});

test('an entrant of several weeks hears once of an edit or a cancellation of them all', async ({
  world,
}) => {
  const [host, regular, guest] = await signUpMany(world, 3);
  const {id} = await hostEvent(host, {repeatWeeks: 4});
  const weeks = await listed(host);
  for (const week of weeks) {
    await regular.call(eventRoutes.join, week);
  }
  await guest.call(eventRoutes.join, weeks[2]);

  await host.call(eventRoutes.edit, {id, feeYen: 300, andLater: true});
  world.clock.advance({minutes: 1});
  await host.call(eventRoutes.cancel, {id: weeks[2].id, andLater: true});

  const about = (week, body) => ({
    eventId: weeks[week].id,
    body: expect.stringMatching(body),
  });
  expect(await notificationsOf(regular)).toMatchObject([
    about(2, /\nThe same goes for 1 later week\.$/),
    about(0, /^For .*\nNew fee: ¥300\nThe same goes for 3 later weeks\.$/),
  ]);
  expect(await notificationsOf(guest)).toMatchObject([
    about(2, /^It was planned for .*$/),
    about(2, /¥300$/),
  ]);
});

test('a promotion says which week it is for', async ({world}) => {
  const {id, players} = await eventWithEntrants(world, 3, {repeatWeeks: 2});

  await players[0].call(eventRoutes.cancelEntry, {id});

  expect(await notificationsOf(players[2])).toMatchObject([
    {body: expect.stringMatching(/futsal on .*19:00, and it's yours/)},
  ]);
});
