import {chatRoutes} from '@hitoase/contract/chat';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {approvedPicture} from '../harness/images';
import {codeOf, expect, test} from '../harness/serverTest';
import {formTeam, say, startChat} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const itemsOf = async (user, route, input?) =>
  (await user.call(route, input)).items;

test('only the owner manages a team, and leaves only after handing it on', async ({
  world,
}) => {
  const [aki, ren, yui] = await Promise.all(
    ['Aki', 'Ren', 'Yui'].map(name => world.signUp(name)),
  );
  const {id} = await formTeam(aki, ren);
  const input = {id, userId: aki.id, name: 'Mine', q: 'a'};

  for (const route of [
    teamRoutes.update,
    teamRoutes.delete,
    teamRoutes.removeMember,
    teamRoutes.transfer,
    inviteRoutes.search,
    inviteRoutes.sent,
    inviteRoutes.invite,
    inviteRoutes.withdraw,
    inviteRoutes.createLink,
    inviteRoutes.revokeLinks,
  ]) {
    expect(await codeOf(ren.call(route, input))).toBe('owner-only');
    expect(await codeOf(yui.call(route, input))).toBe('not-found');
  }
  expect(await codeOf(yui.call(teamRoutes.read, {id}))).toBe('not-found');
  expect(await codeOf(yui.call(inviteRoutes.accept, {id}))).toBe('not-found');
  expect(await codeOf(aki.call(teamRoutes.removeMember, input))).toBe(
    'owner-cannot-leave',
  );
  expect(
    await codeOf(aki.call(teamRoutes.transfer, {id, userId: yui.id})),
  ).toBe('not-found');

  await aki.call(teamRoutes.transfer, {id, userId: ren.id});
  await aki.call(teamRoutes.removeMember, input);

  expect(await ren.call(teamRoutes.read, {id})).toMatchObject({
    ownerId: ren.id,
    members: [{nickname: 'Ren', role: 'owner'}],
  });
  expect(await itemsOf(aki, teamRoutes.mine)).toEqual([]);
  expect(await itemsOf(aki, chatRoutes.list)).toEqual([]);
});

test('a nickname is found however it is typed, and its owner answers the invite', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const far = await world.signUp('サクラ', {region: 'osaka'});
  const near = await world.signUp('さくら');
  await world.signUp('Ren Ito');
  const {id} = await formTeam(aki);
  const search = q => itemsOf(aki, inviteRoutes.search, {id, q});

  expect(await search(' ｻｸﾗ')).toMatchObject([{id: near.id}, {id: far.id}]);
  expect(await search('ＲＥＮ　ｉ')).toMatchObject([{nickname: 'Ren Ito'}]);
  expect(await search('%')).toEqual([]);

  for (const {id: userId} of [near, near, far]) {
    await aki.call(inviteRoutes.invite, {id, userId});
  }
  expect((await aki.call(inviteRoutes.sent, {id})).people).toHaveLength(2);
  expect(await itemsOf(near, notificationRoutes.list)).toMatchObject([
    {kind: 'team-invited', teamId: id},
  ]);
  expect(await itemsOf(near, inviteRoutes.received)).toMatchObject([
    {name: 'Ueno Pandas', owner: {nickname: 'Aki'}},
  ]);

  await near.call(inviteRoutes.accept, {id});
  await far.call(inviteRoutes.withdraw, {id, userId: far.id});

  expect(await search('さく')).toMatchObject([
    {standing: 'member'},
    {standing: null},
  ]);
  expect(await itemsOf(near, inviteRoutes.received)).toEqual([]);
  expect(await codeOf(far.call(inviteRoutes.accept, {id}))).toBe('not-found');
});

test('a link shows the team first, expires and can be revoked', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id, token} = await formTeam(aki);
  const join = link => ren.call(inviteRoutes.joinByLink, link);

  expect(await ren.call(inviteRoutes.previewLink, {token})).toMatchObject({
    name: 'Ueno Pandas',
    memberCount: 1,
    joined: false,
  });
  world.clock.advance({days: 7});
  expect(await codeOf(join({token}))).toBe('invite-link-dead');

  const revoked = await aki.call(inviteRoutes.createLink, {id});
  await aki.call(inviteRoutes.revokeLinks, {id});
  expect(await codeOf(join(revoked))).toBe('invite-link-dead');

  const fresh = await aki.call(inviteRoutes.createLink, {id});
  expect(fresh.url).toBe(`${world.url}/open/team-invites/${fresh.token}`);
  expect(await Promise.all([join(fresh), join(fresh)])).toMatchObject([
    {memberCount: 2},
    {memberCount: 2},
  ]);
});

test('someone who left can use a link, someone removed needs an invite', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id, token} = await formTeam(aki, ren);
  const member = {id, userId: ren.id};

  await ren.call(teamRoutes.removeMember, member);
  await ren.call(inviteRoutes.joinByLink, {token});
  await aki.call(teamRoutes.removeMember, member);

  const fresh = await aki.call(inviteRoutes.createLink, {id});
  expect(await codeOf(ren.call(inviteRoutes.joinByLink, fresh))).toBe(
    'personal-invite-needed',
  );
  await aki.call(inviteRoutes.invite, member);
  expect((await ren.call(inviteRoutes.accept, {id})).memberCount).toBe(2);
});

test("a team's photo is its owner's upload, and outlasts a new owner's edit", async ({
  world,
}) => {
  const {teamId: id, aki, ren} = await startChat(world);
  const {id: photoId} = await approvedPicture(world, aki);
  const borrowed = {name: 'Copycats', sport: 'futsal', photoId};

  expect(await codeOf(ren.call(teamRoutes.create, borrowed))).toBe(
    'image-unknown',
  );
  await aki.call(teamRoutes.update, {id, photoId});
  await aki.call(teamRoutes.transfer, {id, userId: ren.id});

  const edit = changes => ren.call(teamRoutes.update, {id, ...changes});
  expect(await edit({name: 'Owls', photoId})).toMatchObject({
    name: 'Owls',
    photo: {id: photoId},
  });
  expect(await edit({photoId: null})).toMatchObject({
    name: 'Owls',
    photo: null,
  });
});

test('deleting a team erases its chat, invites and links', async ({world}) => {
  const {id, teamId, token, aki, ren, rens} = await startChat(world);
  const yui = await world.signUp('Yui');
  await aki.call(inviteRoutes.invite, {id: teamId, userId: yui.id});
  await say(rens, id, 'Goodbye');

  await aki.call(teamRoutes.delete, {id: teamId});

  await expect
    .poll(() => rens.heard('membership:removed'))
    .toEqual([{teamId, conversationId: id}]);
  expect(await itemsOf(ren, notificationRoutes.list)).toMatchObject([
    {kind: 'team-deleted'},
  ]);
  expect(await itemsOf(yui, inviteRoutes.received)).toEqual([]);
  expect(await codeOf(yui.call(inviteRoutes.joinByLink, {token}))).toBe(
    'invite-link-dead',
  );
  expect((await world.pool.query('table messages')).rows).toEqual([]);
});

test('a deleted team leaves an undrawn tournament, and its name in a finished one', async ({
  world,
}) => {
  const aki = await world.signUp('Aki');
  const {teams, call, play} = await hostTournament(aki, {accepted: 'ABC'});
  const remove = name => aki.call(teamRoutes.delete, {id: teams[name].teamId});

  await remove('C');
  await call('draw');
  expect(await codeOf(remove('A'))).toBe('team-in-tournament');
  await play('A 2-1 B');
  await remove('A');

  expect((await call('read')).entries).toMatchObject([
    {teamName: 'A'},
    {teamName: 'B'},
  ]);
});
