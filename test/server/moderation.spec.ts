import {accountRoutes} from '@hitoase/contract/accounts';
import {blockRoutes} from '@hitoase/contract/blocks';
import {chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {io} from 'socket.io-client';
import {PASSWORD} from '../../dev/seed/people';
import {
  eventWithEntrants,
  hostEvent,
  notificationsOf,
  signUpMany,
} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {signInModerator, report} from '../harness/reports';
import {expect, refusalOf, test} from '../harness/serverTest';
import {say, startChat, textsOf, unreadOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const kindsOf = async user =>
  (await notificationsOf(user)).map(({kind}) => kind);
const listedFor = async user =>
  (await user.call(discoveryRoutes.list, {})).items.map(({id}) => id);

test('hiding the only unread message clears the count and changes the preview', async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  await say(rens, id, 'Hello');
  const message = await say(akis, id, 'Cheap shoes');
  const moderatorConsole = await signInModerator(world);
  const inbox = async () => (await ren.call(chatRoutes.list, {})).items;
  expect(await unreadOf(ren)).toBe(1);

  await moderatorConsole.rule(await report(ren, 'message', message), 'hide');

  expect(await inbox()).toMatchObject([
    {unreadCount: 0, lastMessage: {text: 'Hello'}},
  ]);
  expect(await unreadOf(ren)).toBe(0);
  expect(await textsOf(aki, id)).toEqual(['Hello']);
  await expect.poll(() => rens.heard('visibility:changed')).toHaveLength(1);
  expect(await kindsOf(ren)).toContain('report-resolved');
  const [told] = await notificationsOf(aki);
  expect(told.title).toBe('One of your messages was hidden');
  expect(JSON.stringify(told)).not.toMatch(new RegExp(`Ren|${ren.id}`));

  const undone = await moderatorConsole.undo({note: 'My mistake'});

  expect(await textsOf(ren, id)).toEqual(['Hello', 'Cheap shoes']);
  expect((await moderatorConsole.undo({id: undone.id})).text).toContain(
    'already been undone',
  );
  expect(await moderatorConsole.read('audit')).toMatch(
    /Message restored Aki.+My mistake Message hidden Aki/,
  );
});

test('a hidden event is gone for all but its host, and its entrants are told', async ({
  world,
}) => {
  const fan = await world.signUp();
  await fan.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });
  const {id, host, players} = await eventWithEntrants(world, 3);
  const [joined, , waiting] = players;
  await expect.poll(() => kindsOf(fan)).toEqual(['favourite-match']);
  const socket = await world.connect(waiting);
  await socket.emitWithAck('room:join', {type: 'event', id});
  const moderatorConsole = await signInModerator(world);

  await moderatorConsole.rule(await report(fan, 'event', {id}), 'hide');

  await expect
    .poll(() => socket.heard('room:closed'))
    .toEqual([{type: 'event', id}]);
  expect(await listedFor(fan)).toEqual([]);
  expect(await kindsOf(fan)).toEqual(['report-resolved']);
  expect((await host.call(eventRoutes.read, {id})).status).toBe('hidden');
  expect(await kindsOf(host)).toEqual(['content-hidden', 'entrant-joined']);
  expect(await kindsOf(joined)).toEqual(['event-hidden']);

  // A place that frees up meanwhile goes to the waitlist on the event's return.
  await moderatorConsole.rule(await report(fan, 'user', joined), 'suspend');
  await moderatorConsole.undo();
  expect(await kindsOf(waiting)).toEqual(['event-hidden']);
  await moderatorConsole.undo();

  expect(await listedFor(fan)).toEqual([id]);
  expect((await kindsOf(waiting)).sort()).toEqual([
    'event-hidden',
    'event-restored',
    'waitlist-promoted',
  ]);
});

for (const ruling of ['hide', 'suspend']) {
  test(`${ruling} closes a tournament and its spectator page until undone`, async ({
    world,
  }) => {
    const [organiser, owner, estranged] = await signUpMany(world, 3);
    const cup = await hostTournament(organiser, {
      accepted: 'ABCD',
      owners: {A: owner, B: estranged},
      format: 'league',
      drawn: true,
    });
    await cup.play('A 2-1 B');
    await estranged.call(blockRoutes.block, {userId: organiser.id});
    const read = () => owner.call(tournamentRoutes.read, {id: cup.id});
    const {url} = await cup.call('openSpectatorLink');
    const before = await read();
    const spectator = io(`${world.url}/spectators`, {
      auth: {token: url.split('/').at(-1)},
      transports: ['websocket'],
      reconnection: false,
    });
    await new Promise(shown => spectator.once('board', shown));
    const moderatorConsole = await signInModerator(world);

    await moderatorConsole.rule(await report(owner, 'event', cup), ruling);

    await expect.poll(() => spectator.connected).toBe(false);
    expect((await fetch(url)).status).toBe(404);
    expect((await refusalOf(read())).status).toBe(404);
    expect(
      (await refusalOf(owner.call(tournamentRoutes.withdraw, cup.teams.A)))
        .status,
    ).toBe(404);
    expect(await kindsOf(owner)).toContain('event-hidden');
    expect(await kindsOf(estranged)).not.toContain('event-hidden');

    await moderatorConsole.undo();

    expect((await fetch(url)).status).toBe(200);
    expect(await read()).toEqual(before);
    expect(
      (await owner.call(eventRoutes.read, {id: cup.eventId})).joinedCount,
    ).toBe(4);
    await cup.play('C 0-0 D');
  });
}

for (const targetType of ['image', 'user']) {
  test(`a photo reported as ${targetType} is hidden, and can come back`, async ({
    world,
  }) => {
    const [aki, ren] = await signUpMany(world, 2);
    const image = await approvedPicture(world, aki);
    await aki.call(accountRoutes.update, {avatarId: image.id});
    const {id} = await hostEvent(aki);
    const avatar = async () =>
      (await ren.call(eventRoutes.read, {id})).host.avatar;
    const {url} = await avatar();
    const moderatorConsole = await signInModerator(world);

    const filed = await report(ren, targetType, {image, user: aki}[targetType]);
    expect(
      (await moderatorConsole.get(`/console/reports/${filed.id}`)).text,
    ).toContain(`/console/images/${image.id}/full`);

    await moderatorConsole.rule(filed, 'hide');

    expect(await avatar()).toBeNull();
    expect((await fetch(url)).status).toBe(404);
    expect(await kindsOf(aki)).toEqual(['content-hidden']);
    await world.sweep();
    await moderatorConsole.undo();
    expect((await fetch(url)).status).toBe(200);
  });
}

test('a hidden photo outlasts an edit of its event, until its place is filled', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);
  const [reported, ...others] = await Promise.all(
    Array.from({length: 6}, async () => (await approvedPicture(world, aki)).id),
  );
  const {id} = await hostEvent(aki, {photoIds: [reported]});
  const moderatorConsole = await signInModerator(world);
  async function photosAfterRestoring(photoIds) {
    const filed = await report(await world.signUp(), 'image', {id: reported});
    await moderatorConsole.rule(filed, 'hide');
    await aki.call(eventRoutes.edit, {id, photoIds});
    await moderatorConsole.undo();
    const {photos} = await ren.call(eventRoutes.read, {id});
    return photos.map(photo => photo.id);
  }

  expect(await photosAfterRestoring([])).toEqual([reported]);
  expect(await photosAfterRestoring(others)).toEqual(others);
  expect((await kindsOf(aki))[0]).toBe('content-hidden');
});

test('suspension takes effect at once, and lifting it restores the content', async ({
  world,
}) => {
  const {id: chatId, aki, ren, akis} = await startChat(world);
  const [kept, hidden] = [await hostEvent(aki), await hostEvent(aki)];
  const full = await eventWithEntrants(world, 1);
  for (const [player, {id}] of [
    [aki, full],
    [ren, full],
    [ren, kept],
  ]) {
    await player.call(eventRoutes.join, {id});
  }
  const message = await say(akis, chatId, 'Cheap shoes');
  const moderatorConsole = await signInModerator(world);
  await moderatorConsole.rule(await report(ren, 'event', hidden), 'hide');
  const signIn = () =>
    world.call(accountRoutes.signIn, {email: aki.email, password: PASSWORD});

  await moderatorConsole.rule(await report(ren, 'message', message), 'suspend');

  const refusal = {status: 403, message: expect.stringContaining('suspended')};
  expect(await refusalOf(aki.call(accountRoutes.me))).toMatchObject(refusal);
  expect(await refusalOf(signIn())).toMatchObject(refusal);
  await expect.poll(() => akis.connected).toBe(false);
  expect(await listedFor(ren)).toEqual([full.id]);
  expect(await textsOf(ren, chatId)).toEqual([]);
  expect(await notificationsOf(ren)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({kind: 'event-hidden', eventId: kept.id}),
      expect.objectContaining({kind: 'waitlist-promoted', eventId: full.id}),
    ]),
  );

  await moderatorConsole.undo();

  await signIn();
  expect((await listedFor(ren)).sort()).toEqual([full.id, kept.id].sort());
  expect(await textsOf(ren, chatId)).toEqual(['Cheap shoes']);
  expect((await kindsOf(ren))[0]).toBe('event-restored');
  expect((await aki.call(eventRoutes.read, {id: full.id})).myEntry).toBeNull();
});
