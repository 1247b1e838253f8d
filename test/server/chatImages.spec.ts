import {chatRoutes} from '@hitoase/contract/chat';
import {imageRoutes} from '@hitoase/contract/images';
import {teamRoutes} from '@hitoase/contract/teams';
import {approvedPicture, decide, pendingPicture} from '../harness/images';
import {expect, refusalOf, test} from '../harness/serverTest';
import {say, startChat, textsOf, unreadOf} from '../harness/teams';

const show = (socket, id, image) =>
  say(socket, id, undefined, {imageId: image.id});

test('an image takes its place in the chat only once it is approved', async ({
  world,
}) => {
  const {id, teamId, aki, ren, akis, rens} = await startChat(world);
  const image = await pendingPicture(world, aki);

  const waiting = await show(akis, id, image);
  await say(akis, id, 'Later');

  expect(waiting).toMatchObject({seq: null, image: {status: 'pending'}});
  expect(await textsOf(aki, id)).toEqual(['Later', null]);
  expect(await textsOf(ren, id)).toEqual(['Later']);
  expect(await unreadOf(ren)).toBe(1);

  await decide(world, image, 'approve');

  await expect
    .poll(() => rens.heard('message:new'))
    .toMatchObject([{text: 'Later'}, {id: waiting.id, seq: 2}]);
  expect(await unreadOf(ren)).toBe(2);
  const {url} = rens.heard('message:new')[1].image;
  expect((await fetch(url)).status).toBe(200);

  await aki.call(teamRoutes.removeMember, {id: teamId, userId: ren.id});

  expect((await fetch(url)).status).toBe(404);
  const read = ren.call(imageRoutes.read, {id: image.id});
  expect(await refusalOf(read)).toMatchObject({status: 404});
});

test('a rejected image never arrives, and one taken down leaves', async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  const rejected = await pendingPicture(world, aki);
  const approved = await approvedPicture(world, aki);
  await show(akis, id, rejected);
  const shown = await show(akis, id, approved);
  await expect.poll(() => rens.heard('message:new')).toHaveLength(1);
  expect((await show(rens, id, approved)).error.code).toBe('image-unknown');

  await decide(world, rejected, 'reject');
  await decide(world, approved, 'take-down');

  await expect
    .poll(() => rens.heard('conversation:changed'))
    .toEqual([{conversationId: id}]);
  expect(
    await ren.call(chatRoutes.messages, {id, after: shown.seq}),
  ).toMatchObject({
    items: [],
    removedIds: [shown.id],
  });
  expect(await unreadOf(ren)).toBe(0);
  expect((await show(akis, id, rejected)).error.code).toBe('photo-not-allowed');
  expect(await textsOf(aki, id)).toEqual([]);
  expect(rens.heard('message:new')).toHaveLength(1);
});
