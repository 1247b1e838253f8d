import {accountRoutes} from '@hitoase/contract/accounts';
import {chatRoutes} from '@hitoase/contract/chat';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {imageRoutes} from '@hitoase/contract/images';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {hostEvent} from '../harness/events';
import {
  approvedPicture,
  decide,
  expectFlag,
  holdScans,
  pendingPicture,
  storedFiles,
  uploadPicture,
} from '../harness/images';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const get = (url, actor?, headers = {}) =>
  fetch(url, {
    headers: {
      ...headers,
      ...(actor && {Authorization: `Bearer ${actor.tokens.accessToken}`}),
    },
  });

const statusOf = async (...request) => (await get(...request)).status;

/** Aki puts one image in every place there is, and Ren looks at them all. */
async function showEverywhere(world, aki, {id: imageId}) {
  const ren = await world.signUp('Ren');
  const {id: eventId} = await hostEvent(aki, {photoIds: [imageId]});
  const {id: teamId, conversationId, token} = await formTeam(aki, ren);
  const rival = await formTeam(ren);
  const cup = await hostTournament(ren);
  await aki.call(tournamentRoutes.enter, {id: cup.id, teamId});
  await aki.call(eventRoutes.join, {id: eventId});
  await ren.call(eventRoutes.join, {id: eventId});
  const events = [];
  const socket = await world.connect(ren);
  socket.onAny((...event) => events.push(event));
  await socket.emitWithAck('room:join', {type: 'event', id: eventId});
  await socket.emitWithAck('room:join', {type: 'tournament', id: cup.id});
  await aki.call(teamRoutes.update, {id: teamId, photoId: imageId});
  await aki.call(accountRoutes.update, {avatarId: imageId});
  await say(await world.connect(aki), conversationId, null, {imageId});

  const calls = [
    [discoveryRoutes.list, {}],
    [eventRoutes.read, {id: eventId}],
    [eventRoutes.entrants, {id: eventId}],
    [eventRoutes.schedule, {}],
    [tournamentRoutes.read, {id: cup.id}],
    [teamRoutes.mine],
    [teamRoutes.read, {id: teamId}],
    [inviteRoutes.previewLink, {token}],
    [inviteRoutes.search, {id: rival.id, q: 'Aki'}],
    [chatRoutes.list, {}],
    [chatRoutes.read, {id: conversationId}],
    [chatRoutes.messages, {id: conversationId}],
  ];
  async function look() {
    const answers = [
      ...(await Promise.all(calls.map(call => ren.call(...call)))),
      await ren.call(imageRoutes.read, {id: imageId}).catch(() => null),
    ];
    return answers.map(answer => JSON.stringify(answer));
  }
  return {ren, socket, events, look};
}

const urlsIn = answers => String(answers).match(/http[^"]+\/media\/[^"]+/g);

test('pending, flagged or rejected, an image reaches nobody else', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const held = holdScans(world);
  const image = await uploadPicture(world, aki);
  const {ren, socket, events, look} = await showEverywhere(world, aki, image);

  async function expectHidden() {
    expect(String(await look())).not.toContain(image.id);
    expect(JSON.stringify(events)).not.toContain(image.id);
    expect(socket.heard('message:new')).toEqual([]);
    for (const url of [image.url, image.thumbnailUrl]) {
      expect([await statusOf(url), await statusOf(url, ren)]).toEqual([
        404, 404,
      ]);
    }
  }

  await expectHidden();
  const own = await get(image.url, aki);
  expect([own.status, own.headers.get('cache-control')]).toEqual([
    200,
    'no-store',
  ]);

  await expect.poll(() => held).toHaveLength(1);
  held[0]('unsure');
  await expectFlag(world, image, 'unsure');
  await expectHidden();

  await decide(world, image, 'reject');
  await expectHidden();
  expect(await statusOf(image.url, aki)).toBe(404);
});

test('approval shows an image everywhere, until it is taken down', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const image = await pendingPicture(world, aki);
  const {socket, look} = await showEverywhere(world, aki, image);

  await decide(world, image, 'approve');

  await expect.poll(() => socket.heard('message:new')).toHaveLength(1);
  await expect
    .poll(() => socket.heard('photos:changed'))
    .toContainEqual({subjectId: aki.id});
  const answers = await look();
  expect(answers.filter(answer => !urlsIn(answer))).toEqual([]);
  const urls = [...new Set(urlsIn(answers))];
  const {status, headers} = await get(urls[0]);
  expect([status, headers.get('cache-control')]).toEqual([
    200,
    'private, max-age=300',
  ]);
  const cached = {'If-None-Match': headers.get('etag')};
  expect(await statusOf(urls[0], null, cached)).toBe(304);

  await decide(world, image, 'take-down');

  await expect
    .poll(() => socket.heard('visibility:changed'))
    .toEqual([
      {subjectId: image.id},
      {subjectId: image.id, otherwise: 'nothing'},
    ]);
  expect(String(await look())).not.toContain(image.id);
  for (const url of urls) {
    expect(await statusOf(url, null, cached)).toBe(404);
  }
});

test("a tournament's viewers hear of a team's new photo, and of its approval", async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id: teamId} = await formTeam(aki);
  const {id} = await hostTournament(ren);
  await aki.call(tournamentRoutes.enter, {id, teamId});
  const socket = await world.connect(ren);
  const join = () => socket.emitWithAck('room:join', {type: 'tournament', id});
  await join();
  const image = await pendingPicture(world, aki);

  await aki.call(teamRoutes.update, {id: teamId, photoId: image.id});
  await expect.poll(() => socket.heard('photos:changed')).toHaveLength(1);
  expect((await join()).extras.photoIds).toEqual([]);

  await decide(world, image, 'approve');
  await expect.poll(() => socket.heard('photos:changed')).toHaveLength(2);
  expect((await join()).extras.photoIds).toEqual([image.id]);
});

test('an avatar or team photo stays until its replacement is approved', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id} = await formTeam(aki, ren);
  async function choose(imageId) {
    await aki.call(accountRoutes.update, {avatarId: imageId});
    await aki.call(teamRoutes.update, {id, photoId: imageId});
  }
  async function expectShown(toAki, toRen) {
    const {photo, members} = await ren.call(teamRoutes.read, {id});
    const shown = [
      (await aki.call(accountRoutes.me)).avatar,
      (await aki.call(teamRoutes.read, {id})).photo,
      members.find(member => member.id === aki.id).avatar,
      photo,
    ];
    expect(shown.map(image => image?.id)).toEqual([toAki, toAki, toRen, toRen]);
  }
  const old = await approvedPicture(world, aki);
  const [bad, good] = [
    await pendingPicture(world, aki),
    await pendingPicture(world, aki),
  ];

  await choose(old.id);
  await choose(bad.id);
  world.clock.advance({minutes: 2});
  await world.sweep();
  await expectShown(bad.id, old.id);
  await decide(world, bad, 'reject');
  await expectShown(old.id, old.id);

  await choose(good.id);
  await decide(world, good, 'approve');
  await expectShown(good.id, good.id);
  await world.sweep();
  await expect.poll(() => storedFiles(world)).toHaveLength(2);
  await choose(null);
  await expectShown(undefined, undefined);
});

test('a URL holds for one viewer, an hour, and while they may see its event', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const [image, unattached] = [
    await approvedPicture(world, aki),
    await approvedPicture(world, aki),
  ];
  const {id} = await hostEvent(aki, {photoIds: [image.id]});
  const [{url}] = (await ren.call(eventRoutes.read, {id})).photos;

  for (const altered of [
    url.replace(ren.id, aki.id),
    url.replace(image.id, unattached.id),
    url.replace('expires=', 'expires=1'),
    url.split('?')[0],
  ]) {
    expect(await statusOf(altered)).toBe(404);
  }
  expect((await refusalOf(ren.call(imageRoutes.read, unattached))).status).toBe(
    404,
  );
  for (const [change, undo] of [
    ['update events set hidden = true', 'update events set hidden = false'],
    [
      `insert into blocks values ('${aki.id}', '${ren.id}', now())`,
      'delete from blocks',
    ],
    [
      `update users set status = 'suspended' where id = '${ren.id}'`,
      `update users set status = 'active'`,
    ],
  ]) {
    expect(await statusOf(url)).toBe(200);
    await world.pool.query(change);
    expect(await statusOf(url), change).toBe(404);
    await world.pool.query(undo);
  }

  world.clock.advance({minutes: 44});
  expect(await statusOf(url)).toBe(200);
  world.clock.advance({minutes: 32});
  expect(await statusOf(url)).toBe(404);
  const fresh = await ren.call(imageRoutes.read, {id: image.id});
  expect(await statusOf(fresh.url)).toBe(200);
});

test("a removed member loses the chat's images", async ({world}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const team = await formTeam(aki, ren);
  const {id} = await approvedPicture(world, aki);
  await say(await world.connect(aki), team.conversationId, null, {imageId: id});
  const {url} = await ren.call(imageRoutes.read, {id});
  expect(await statusOf(url)).toBe(200);

  await aki.call(teamRoutes.removeMember, {id: team.id, userId: ren.id});

  expect(await statusOf(url)).toBe(404);
});

test('only its uploader can attach an image', async ({world}) => {
  const {id} = await approvedPicture(world, await world.signUp());
  const ren = await world.signUp();
  const team = await formTeam(ren);
  const socket = await world.connect(ren);

  const refusals = [
    await refusalOf(hostEvent(ren, {photoIds: [id]})),
    await refusalOf(ren.call(teamRoutes.update, {id: team.id, photoId: id})),
    await refusalOf(ren.call(accountRoutes.update, {avatarId: id})),
    (await say(socket, team.conversationId, null, {imageId: id})).error,
  ];

  expect(refusals).toMatchObject(Array(4).fill({code: 'image-unknown'}));
});

test('files go with what shows them, or after a day if nothing does', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const team = await formTeam(aki);
  const fresh = async actor => (await approvedPicture(world, actor)).id;
  const event = await hostEvent(aki, {photoIds: [await fresh(aki)]});
  await aki.call(teamRoutes.update, {id: team.id, photoId: await fresh(aki)});
  await say(await world.connect(aki), team.conversationId, null, {
    imageId: await fresh(aki),
  });
  await ren.call(accountRoutes.update, {avatarId: await fresh(ren)});
  await fresh(aki);

  async function expectImagesLeft(count) {
    await world.sweep();
    expect((await world.pool.query('select from images')).rowCount).toBe(count);
    await expect.poll(() => storedFiles(world)).toHaveLength(count * 2);
  }

  world.clock.advance({hours: 23});
  await expectImagesLeft(5);
  world.clock.advance({hours: 1});
  await expectImagesLeft(4);

  await aki.call(eventRoutes.edit, {id: event.id, photoIds: []});
  await aki.call(teamRoutes.delete, {id: team.id});
  await expectImagesLeft(1);

  await world.pool.query('delete from users where id = $1', [ren.id]);
  await expectImagesLeft(0);
});
