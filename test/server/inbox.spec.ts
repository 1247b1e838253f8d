import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes} from '@hitoase/contract/teams';
import {hostEvent} from '../harness/events';
import {codeOf, expect, test} from '../harness/serverTest';
import {formTeam, say, startChat, textsOf, unreadOf} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const inboxOf = async user => (await user.call(chatRoutes.list, {})).items;

const addPhone = user =>
  user.call(notificationRoutes.registerDevice, {
    token: user.id,
    platform: 'ios',
  });

const pushedTo = (world, {id}) =>
  world.pushes.sentTo(id).filter(({kind}) => kind === 'message');

async function addYui(world, token) {
  const yui = await world.signUp('Yui', {language: 'ja'});
  await yui.call(inviteRoutes.joinByLink, {token});
  return yui;
}

test('the Inbox lists the latest chat first, and pages', async ({world}) => {
  const {id, ren, akis} = await startChat(world);
  for (let count = 0; count < 21; count++) {
    await formTeam(ren);
  }
  const message = await say(akis, id, 'Hello');

  const first = await ren.call(chatRoutes.list, {});
  const rest = await ren.call(chatRoutes.list, {cursor: first.nextCursor});

  expect(first.items.slice(0, 2)).toMatchObject([
    {id, type: 'team', unreadCount: 1, lastMessage: message},
    {unreadCount: 0, lastMessage: null},
  ]);
  const ids = [...first.items, ...rest.items].map(chat => chat.id);
  expect([ids.length, new Set(ids).size]).toEqual([22, 22]);
});

test('reading only moves forward, and reaches the other devices', async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  await say(akis, id, 'One');
  await say(akis, id, 'Two');

  await ren.call(chatRoutes.markRead, {id, seq: 99});
  await ren.call(chatRoutes.markRead, {id, seq: 1});
  await say(akis, id, 'Three');

  expect([await unreadOf(aki), await unreadOf(ren)]).toEqual([0, 1]);
  await expect
    .poll(() => rens.heard('inbox:changed'))
    .toEqual([{conversationId: id, readSeq: 2}]);
});

test('a muted member gets no push, and a failed push is repeated alone', async ({
  world,
}) => {
  const {id, token, aki, ren, akis} = await startChat(world);
  const [yui, flaky] = [await addYui(world, token), await addYui(world, token)];
  await Promise.all([aki, ren, yui, flaky].map(addPhone));
  await ren.call(chatRoutes.update, {id, muted: true});
  const failsOnce = new Set([flaky.id]);
  world.context.pushSender = {
    send: push =>
      failsOnce.delete(push.userId)
        ? Promise.reject(new Error('Down'))
        : world.pushes.send(push),
  };

  await say(akis, id, 'Hello');

  await expect.poll(() => pushedTo(world, flaky)).toHaveLength(1);
  expect([yui, aki, ren].map(user => pushedTo(world, user))).toMatchObject([
    [{title: 'Ueno Pandas', body: 'Aki：Hello', conversationId: id}],
    [],
    [],
  ]);
  expect(await inboxOf(ren)).toMatchObject([{muted: true, unreadCount: 1}]);
  expect((await yui.call(notificationRoutes.list, {})).items).toEqual([]);
});

const block = 'insert into blocks values ($1, $2, now())';
const waysToVanish = {
  hidden: yui => [
    'update messages set hidden = true where sender_id = $1',
    [yui],
  ],
  'from a deleted user': yui => ['delete from users where id = $1', [yui]],
  'from a suspended user': yui => [
    "update users set status = 'suspended' where id = $1",
    [yui],
  ],
  'from a blocked user': (yui, ren) => [block, [ren, yui]],
};

for (const [way, statement] of Object.entries(waysToVanish)) {
  test(`a message that is ${way} leaves history, preview and count`, async ({
    world,
  }) => {
    const {id, token, ren, rens} = await startChat(world);
    const yui = await addYui(world, token);
    await say(rens, id, 'Hello');
    const rude = await say(await world.connect(yui), id, 'Rude');

    await world.pool.query(...statement(yui.id, ren.id));

    expect(await textsOf(ren, id)).toEqual(['Hello']);
    expect(await inboxOf(ren)).toMatchObject([
      {unreadCount: 0, lastMessage: {text: 'Hello'}},
    ]);
    const {removedIds} = await ren.call(chatRoutes.messages, {id, after: 2});
    expect(removedIds).toEqual([rude.id]);
  });
}

test('nothing is emitted or pushed across a block', async ({world}) => {
  const {id, token, ren, akis, rens} = await startChat(world);
  const yui = await addYui(world, token);
  await addPhone(ren);
  await world.pool.query(block, [yui.id, ren.id]);

  await say(await world.connect(yui), id, 'Not for Ren');
  await say(akis, id, 'For all');

  await expect.poll(() => rens.heard('message:new')).toMatchObject([{seq: 2}]);
  await expect
    .poll(() => pushedTo(world, ren))
    .toMatchObject([{body: 'Aki: For all'}]);
});

test('a host and a player share one chat, until either blocks the other', async ({
  world,
}) => {
  const [host, asker, entrant] = await Promise.all(
    ['Aki', 'Ren', 'Yui'].map(name => world.signUp(name)),
  );
  const {id: eventId} = await hostEvent(host);
  const open = (user, more = {}) =>
    user.call(chatRoutes.openDirect, {eventId, ...more});

  const {id} = await open(asker);
  expect(await inboxOf(host)).toEqual([]);
  const socket = await world.connect(asker);
  await say(socket, id, 'Beginners OK?');
  expect(await inboxOf(host)).toMatchObject([
    {id, type: 'direct', subject: {name: 'Ren'}, unreadCount: 1},
  ]);
  const theirs = await hostEvent(asker);
  expect(await open(host, {eventId: theirs.id})).toMatchObject({id});

  const toEntrant = {userId: entrant.id};
  expect(await codeOf(open(host))).toBe('chat-with-self');
  expect(await codeOf(open(host, toEntrant))).toBe('not-found');
  await entrant.call(eventRoutes.join, {id: eventId});
  expect(await codeOf(open(asker, toEntrant))).toBe('not-found');
  expect((await open(host, toEntrant)).subject.name).toBe('Yui');

  await world.pool.query(block, [host.id, asker.id]);
  expect(await inboxOf(asker)).toEqual([]);
  expect(await codeOf(open(asker))).toBe('not-found');
  expect((await say(socket, id, 'Hello?')).error.code).toBe('not-found');
});

test("an organiser can write to an entered team's owner", async ({world}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {eventId} = await hostTournament(aki, {pending: 'A', owners: {A: ren}});

  const {id} = await aki.call(chatRoutes.openDirect, {eventId, userId: ren.id});

  expect(await ren.call(chatRoutes.openDirect, {eventId})).toMatchObject({id});
});
