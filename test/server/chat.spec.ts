import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@hitoase/contract/chat';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {expect, refusalOf, test} from '../harness/serverTest';
import {say, startChat, textsOf} from '../harness/teams';

test.use({serverParts: {rateLimits: false}});

const numbers = count => Array.from({length: count}, (_, index) => index + 1);

test('the same client id makes one message, even from two devices at once', async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  const once = {clientId: randomUUID()};
  const tablet = await world.connect(aki);

  const [first, ...repeats] = await Promise.all(
    [akis, tablet, akis].map(socket => say(socket, id, 'Hello', once)),
  );
  await say(rens, id, 'Hi', once);

  expect(repeats).toEqual([first, first]);
  const {items} = await ren.call(chatRoutes.messages, {id});
  expect(items).toMatchObject([first, {seq: 2, text: 'Hi'}]);
  await expect.poll(() => rens.heard('message:new')).toEqual(items);
});

test('racing senders share one order, which pages both ways', async ({
  world,
}) => {
  const {id, ren, akis, rens} = await startChat(world);
  const seqsOf = messages => messages.map(({seq}) => seq);

  await Promise.all(numbers(70).map(n => say(n % 2 ? akis : rens, id, `${n}`)));

  await expect
    .poll(() => seqsOf(rens.heard('message:new')))
    .toEqual(numbers(70));
  const page = more => ren.call(chatRoutes.messages, {id, ...more});
  const newest = await page({});
  const older = await page({cursor: newest.nextCursor});
  expect(seqsOf([...older.items, ...newest.items])).toEqual(numbers(70));
  const missed = await page({after: 5});
  const rest = await page({after: missed.nextCursor});
  expect(seqsOf([...missed.items, ...rest.items])).toEqual(
    numbers(70).slice(5),
  );
  expect([older.nextCursor, rest.nextCursor]).toEqual([null, null]);
});

test('text arrives as it was typed, and a dump holds none of it', async ({
  world,
}) => {
  const {id, ren, akis} = await startChat(world);
  const texts = [
    '<script>alert(1)</script>',
    "'; -- drop table messages",
    'むずかしい\nsecond line',
    '👨‍👩‍👧'.repeat(1000),
  ];

  for (const text of texts) {
    await say(akis, id, text);
  }
  for (const text of [undefined, ' \n　', 'あ'.repeat(1001), 'a\0b', 7]) {
    expect((await say(akis, id, text)).error.fields).toHaveProperty('text');
  }

  expect(await textsOf(ren, id)).toEqual(texts);
  const dump = execFileSync('pg_dump', [world.databaseUrl], {encoding: 'utf8'});
  expect(dump).toContain(id);
  for (const start of texts.map(text => text.slice(0, 5))) {
    expect(dump).not.toContain(start);
    expect(dump).not.toContain(Buffer.from(start).toString('hex'));
  }
});

test('someone removed is told, and refused everywhere', async ({world}) => {
  const {id, teamId, aki, ren, rens} = await startChat(world);
  const room = {type: 'conversation', id};
  expect(await rens.emitWithAck('room:join', room)).toEqual({
    ...room,
    revision: 0,
  });
  const {clientId} = await say(rens, id, 'Still here');

  await aki.call(teamRoutes.removeMember, {id: teamId, userId: ren.id});

  await expect.poll(() => rens.heard('room:closed')).toEqual([room]);
  expect(rens.heard('membership:removed')).toEqual([
    {teamId, conversationId: id},
  ]);
  const gone = {error: {code: 'not-found'}};
  expect(await rens.emitWithAck('room:join', room)).toMatchObject(gone);
  expect(await say(rens, id, 'Hello?')).toMatchObject(gone);
  expect(await say(rens, id, 'Still here', {clientId})).toMatchObject(gone);
  const {messages, read, update, markRead} = chatRoutes;
  for (const route of [messages, read, update, markRead]) {
    const call = ren.call(route, {id, seq: 1, muted: true});
    expect(await refusalOf(call)).toMatchObject(gone.error);
  }
  expect(await textsOf(aki, id)).toEqual(['Still here']);
});

test('100 rounds of remove-then-post leak nothing through a second process', async ({
  world,
}) => {
  const {id, teamId, aki, ren, akis} = await startChat(world);
  const second = await world.startSecondProcess();
  const elsewhere = await world.connect(ren, second.url);
  const member = {id: teamId, userId: ren.id};

  for (const round of numbers(100)) {
    await elsewhere.emitWithAck('room:join', {type: 'conversation', id});
    await aki.call(teamRoutes.removeMember, member);
    expect(await say(akis, id, 'Secret')).toMatchObject({seq: round});
    await aki.call(inviteRoutes.invite, member);
    await ren.call(inviteRoutes.accept, member);
  }
  await say(akis, id, 'Welcome back');

  await expect
    .poll(() => elsewhere.heard('message:new'))
    .toMatchObject([{text: 'Welcome back'}]);
});
