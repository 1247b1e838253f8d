import {chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {japanDay} from '@hitoase/contract/japanTime';
import {LINK_PATH, sharePath} from '@hitoase/contract/links';
import {monthOf} from '@hitoase/contract/months';
import {teamRoutes} from '@hitoase/contract/teams';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {signInModerator, report} from '../harness/reports';
import {block} from '../harness/safety';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, textsOf} from '../harness/teams';

const FAVOURITE = {region: 'tokyo', sport: 'futsal', gender: 'any'};

/** A practice for two, with a team of four and a stranger. */
async function startPractice(world, changes = {}) {
  const [owner, stranger, ...members] = await signUpMany(world, 5);
  const team = await formTeam(owner, ...members);
  await stranger.call(favouriteRoutes.create, FAVOURITE);
  await members[0].call(favouriteRoutes.create, FAVOURITE);
  const event = await hostEvent(owner, {
    hostTeamId: team.id,
    membersOnly: true,
    ...changes,
  });
  await expect.poll(world.jobsLeft).toBe(0);
  return {owner, stranger, members, team, event, id: event.id};
}

/** The ways by which a user can learn of the event. */
async function waysTo(user, socket, event) {
  const {id, title, startsAt} = event;
  const lists = async (route, input) =>
    (await user.call(route, input)).items.length > 0;
  const ways = {
    page: () => user.call(eventRoutes.read, {id}),
    entrants: () => user.call(eventRoutes.entrants, {id}),
    list: () => lists(discoveryRoutes.list, {}),
    search: () => lists(discoveryRoutes.list, {q: title}),
    calendar: () =>
      lists(discoveryRoutes.calendar, {month: monthOf(japanDay(startsAt))}),
    map: () => lists(discoveryRoutes.map, {area: '139,35,140,36'}),
    room: async () =>
      (await socket.emitWithAck('room:join', {type: 'event', id})).counts,
    chat: () => user.call(chatRoutes.openDirect, {eventId: id}),
    report: () => report(user, 'event', event),
    alert: async () =>
      (await notificationsOf(user)).some(({eventId}) => eventId === id),
  };
  const open = [];
  for (const [name, attempt] of Object.entries(ways)) {
    if (await attempt().catch(({status}) => status !== 404)) {
      open.push(name);
    }
  }
  return open;
}

test('a members-only event exists for members alone', async ({world}) => {
  const {
    owner,
    stranger,
    members: [member],
    event,
    id,
  } = await startPractice(world);

  expect(await waysTo(member, await world.connect(member), event)).toHaveLength(
    10,
  );
  expect(await waysTo(stranger, await world.connect(stranger), event)).toEqual(
    [],
  );
  expect(await codeOf(stranger.call(eventRoutes.join, {id}))).toBe('not-found');
  expect(await stranger.call(discoveryRoutes.host, {id: owner.id})).toEqual({
    joinedAt: null,
    eventsHeld: 0,
    upcoming: [],
  });
  const linkPage = await fetch(
    world.url + LINK_PATH + sharePath('events', event),
  );
  expect(await linkPage.text()).not.toContain(event.title);
  for (const call of [
    () => hostEvent(owner, {membersOnly: true}),
    () => owner.call(eventRoutes.edit, {id, hostTeamId: null}),
  ]) {
    expect((await refusalOf(call())).fields).toHaveProperty('hostTeamId');
  }
});

test('an event closes to outsiders only when none has entered, and then leaves their app', async ({
  world,
}) => {
  const {owner, stranger, event, id} = await startPractice(world, {
    membersOnly: false,
  });
  const socket = await world.connect(stranger);
  await socket.emitWithAck('room:join', {type: 'event', id});
  await stranger.call(eventRoutes.join, {id});
  const close = () => owner.call(eventRoutes.edit, {id, membersOnly: true});

  expect(await codeOf(close())).toBe('outsiders-entered');
  await stranger.call(eventRoutes.cancelEntry, {id});
  await close();

  await expect
    .poll(() => socket.heard('room:closed'))
    .toEqual([{type: 'event', id}]);
  expect(await waysTo(stranger, socket, event)).toEqual([]);
});

for (const by of ['themselves', 'the owner']) {
  test(`a member taken out by ${by} loses the place, the room and the photo`, async ({
    world,
  }) => {
    const {owner, members, team, id} = await startPractice(world);
    const [leaver, , waiting] = members;
    const photo = await approvedPicture(world, owner);
    await owner.call(eventRoutes.edit, {id, photoIds: [photo.id]});
    for (const member of members) {
      await member.call(eventRoutes.join, {id});
    }
    const socket = await world.connect(leaver);
    await socket.emitWithAck('room:join', {type: 'event', id});
    const [{url}] = (await leaver.call(eventRoutes.read, {id})).photos;
    expect((await fetch(url)).status).toBe(200);

    const caller = by === 'the owner' ? owner : leaver;
    await caller.call(teamRoutes.removeMember, {
      id: team.id,
      userId: leaver.id,
    });

    expect(await waiting.call(eventRoutes.read, {id})).toMatchObject({
      joinedCount: 2,
      myEntry: {status: 'joined'},
    });
    await expect
      .poll(() => socket.heard('room:closed'))
      .toEqual([{type: 'event', id}]);
    expect((await fetch(url)).status).toBe(404);
  });
}

test('the owner alone sees which members have not joined', async ({world}) => {
  const {
    owner,
    members: [joined, ...others],
    id,
  } = await startPractice(world);
  await joined.call(eventRoutes.join, {id});

  const {items} = await owner.call(eventRoutes.missingMembers, {id});

  expect(items).toMatchObject(others.map(({nickname}) => ({nickname})));
  expect(await codeOf(joined.call(eventRoutes.missingMembers, {id}))).toBe(
    'forbidden',
  );
});

test('a new owner hosts the practices, and deleting the team cancels them', async ({
  world,
}) => {
  const {
    owner,
    members: [heir, blocked, player],
    team,
    id,
  } = await startPractice(world);
  await blocked.call(eventRoutes.join, {id});
  await player.call(eventRoutes.join, {id});
  await block(heir, blocked);

  await owner.call(teamRoutes.transfer, {id: team.id, userId: heir.id});
  await owner.call(teamRoutes.removeMember, {id: team.id, userId: owner.id});

  expect(
    (await player.call(eventRoutes.ofTeam, {id: team.id})).items,
  ).toMatchObject([{id, hostId: heir.id, joinedCount: 1}]);
  expect((await notificationsOf(blocked))[0].kind).toBe('entrant-removed');
  expect(await codeOf(owner.call(eventRoutes.read, {id}))).toBe('not-found');

  await heir.call(teamRoutes.delete, {id: team.id});

  expect((await notificationsOf(player)).map(({kind}) => kind)).toContain(
    'event-cancelled',
  );
  expect(await codeOf(player.call(eventRoutes.read, {id}))).toBe('not-found');
});

test('hiding a members-only event tells its entrants, and takes its card from the chat', async ({
  world,
}) => {
  const {
    members: [member, reporter],
    team,
    event,
    id,
  } = await startPractice(world);
  await member.call(eventRoutes.join, {id});
  expect(await textsOf(member, team.conversationId)).toEqual([
    expect.stringContaining(event.title),
  ]);

  const moderatorConsole = await signInModerator(world);
  await moderatorConsole.rule(await report(reporter, 'event', event), 'hide');

  expect((await notificationsOf(member))[0].kind).toBe('event-hidden');
  expect(await textsOf(member, team.conversationId)).toEqual([]);
});
