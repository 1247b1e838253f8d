import {randomUUID} from 'node:crypto';
import {accountRoutes} from '@hitoase/contract/accounts';
import {blockRoutes} from '@hitoase/contract/blocks';
import {chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {japanDay} from '@hitoase/contract/japanTime';
import {monthOf} from '@hitoase/contract/months';
import {inviteRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import sortBy from 'lodash/sortBy';
import {
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {block, unblock} from '../harness/safety';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say, startChat, textsOf, unreadOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const FUTSAL = {region: 'tokyo', sport: 'futsal', gender: 'any'};

for (const blocker of ['host', 'player']) {
  test(`a block by the ${blocker} hides the host until it is lifted`, async ({
    world,
  }) => {
    const [host, player] = [
      await world.signUp('Ren'),
      await world.signUp('Aki'),
    ];
    const pair = blocker === 'host' ? [host, player] : [player, host];
    await player.call(favouriteRoutes.create, FUTSAL);
    const avatar = await approvedPicture(world, host);
    await host.call(accountRoutes.update, {avatarId: avatar.id});
    const {id, startsAt} = await hostEvent(host);
    const [theirs, mine] = [await formTeam(host), await formTeam(player)];
    await host.call(inviteRoutes.invite, {id: theirs.id, userId: player.id});
    const {url} = (await player.call(eventRoutes.read, {id})).host.avatar;

    const count = async (route, input?) =>
      (await player.call(route, input)).items.length;
    const noticed = async wanted =>
      (await notificationsOf(player)).filter(({kind}) => kind === wanted)
        .length;
    const sightings = () =>
      Promise.all([
        count(discoveryRoutes.list, {}),
        count(discoveryRoutes.calendar, {month: monthOf(japanDay(startsAt))}),
        count(discoveryRoutes.map, {area: '139,35,140,36'}),
        count(inviteRoutes.search, {id: mine.id, q: 'Ren'}),
        count(inviteRoutes.received),
        noticed('favourite-match'),
        noticed('team-invited'),
        fetch(url).then(({ok}) => Number(ok)),
      ]);

    await expect.poll(sightings).toEqual(Array(8).fill(1));
    await block(...pair);
    expect(await sightings()).toEqual(Array(8).fill(0));
    await unblock(...pair);
    expect(await sightings()).toEqual(Array(8).fill(1));
  });
}

test('a block cancels future entries both ways, and gives no cause', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 3);
  const [player, , waiting] = players;
  const own = await hostEvent(player);
  await host.call(eventRoutes.join, own);
  const socket = await world.connect(player);
  await socket.emitWithAck('room:join', {type: 'event', id});

  await block(host, player);

  expect(await waiting.call(eventRoutes.read, {id})).toMatchObject({
    joinedCount: 2,
    waitlistCount: 0,
    myEntry: {status: 'joined'},
  });
  expect((await player.call(eventRoutes.read, {id: own.id})).joinedCount).toBe(
    0,
  );
  const [asHost, told, ...others] = sortBy(
    await notificationsOf(player),
    'kind',
  );
  expect(asHost).toMatchObject({
    title: "An entrant won't be coming",
    eventId: own.id,
  });
  expect(told).toMatchObject({
    title: 'Your entry has ended',
    body: expect.stringMatching(
      /^You're no longer entered in Friday night futsal on .*19:00\.$/,
    ),
  });
  expect(told.eventId).toBeUndefined();
  expect([...others, ...(await notificationsOf(host))]).toMatchObject([
    {title: '3 people signed up'},
  ]);
  expect(await refusalOf(player.call(eventRoutes.join, {id}))).toEqual(
    await refusalOf(player.call(eventRoutes.join, {id: randomUUID()})),
  );
  await expect
    .poll(() => socket.heard('room:closed'))
    .toEqual([{type: 'event', id}]);
  expect(socket.heard('visibility:changed')).toEqual([{}]);
});

test('no join slips in beside a block', async ({world}) => {
  const [host, ...players] = await signUpMany(world, 7);
  const {id} = await hostEvent(host, {capacity: 10});

  await Promise.all(
    players.flatMap(player => [
      player
        .call(eventRoutes.join, {id})
        .catch(({status}) => expect(status).toBe(404)),
      block(host, player),
    ]),
  );

  expect((await host.call(eventRoutes.read, {id})).joinedCount).toBe(0);
});

test('fellow entrants stay counted, and keep their places', async ({world}) => {
  const {id, players} = await eventWithEntrants(world, 2);

  await block(...players);

  for (const player of players) {
    expect(await player.call(eventRoutes.read, {id})).toMatchObject({
      joinedCount: 2,
      entrants: [{id: player.id}],
    });
  }
});

test('a drawn team keeps its scores; before the draw, only a declined entry stays', async ({
  world,
}) => {
  const [organiser, owner] = await signUpMany(world, 2);
  const owners = {A: owner, C: owner, D: owner};
  const drawn = await hostTournament(organiser, {
    accepted: 'ABC',
    format: 'league',
    owners,
    drawn: true,
  });
  await drawn.play('A 2-1 B');
  const before = await drawn.call('read');
  const open = await hostTournament(organiser, {
    accepted: 'AB',
    pending: 'CD',
    owners,
  });
  await open.call('decideEntry', {...open.teams.D, status: 'rejected'});

  await block(owner, organiser);

  expect(await drawn.call('read')).toEqual(before);
  expect((await open.call('read')).entries).toMatchObject([
    {teamName: 'B', seed: 1},
    {teamName: 'D', status: 'rejected'},
  ]);
  expect(
    await refusalOf(owner.call(tournamentRoutes.enter, open.teams.A)),
  ).toMatchObject({status: 404});
});

test("in a shared team, a block hides the other's messages, previews and counts", async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  await say(akis, id, 'Hello');
  await say(rens, id, 'Before');

  await block(aki, ren);
  await say(rens, id, 'After');

  expect(await textsOf(aki, id)).toEqual(['Hello']);
  expect(await textsOf(ren, id)).toEqual(['Before', 'After']);
  expect(await unreadOf(aki)).toBe(0);
  expect((await aki.call(chatRoutes.read, {id})).lastMessage.text).toBe(
    'Hello',
  );
  await say(akis, id, 'Last');
  const heard = () => akis.heard('message:new').map(({text}) => text);
  await expect.poll(heard).toContain('Last');
  expect(heard()).not.toContain('After');
});

test("the list holds only one's own blocks, and each side lifts only theirs", async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id} = await hostEvent(ren);
  const blockedBy = async user =>
    (await user.call(blockRoutes.list, {})).items.map(({nickname}) => nickname);

  await block(aki, ren);
  await block(aki, ren);
  expect([await blockedBy(aki), await blockedBy(ren)]).toEqual([['Ren'], []]);

  await block(ren, aki);
  await unblock(aki, ren);
  expect([await blockedBy(aki), await blockedBy(ren)]).toEqual([[], ['Aki']]);
  expect((await refusalOf(aki.call(eventRoutes.read, {id}))).status).toBe(404);
  expect((await refusalOf(block(aki, aki))).code).toBe('block-self');
  expect((await refusalOf(block(aki, {id: randomUUID()}))).status).toBe(404);
});
