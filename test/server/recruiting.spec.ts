import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {recruitingRoutes as routes} from '@hitoase/contract/recruiting';
import {teamRoutes} from '@hitoase/contract/teams';
import {hostEvent, notificationsOf, signUpMany} from '../harness/events';
import {signInModerator, report} from '../harness/reports';
import {block} from '../harness/safety';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';
import {formTeam} from '../harness/teams';

const LISTING = {recruiting: true, region: 'tokyo', about: 'Tuesdays at 7.'};

async function startRecruiting(world) {
  const [owner, member, seeker] = await signUpMany(world, 3);
  const {id} = await formTeam(owner, member);
  await owner.call(teamRoutes.update, {id, ...LISTING});
  return {owner, member, seeker, id, request: {id, userId: seeker.id}};
}

const found = async (user, filters = {}) =>
  (await user.call(routes.list, filters)).items;

test('only a recruiting team is found, with its open events and none of its members', async ({
  world,
}) => {
  const {owner, member, seeker, id} = await startRecruiting(world);
  await formTeam(member);
  const open = await hostEvent(owner, {hostTeamId: id});
  await hostEvent(owner, {hostTeamId: id, membersOnly: true});

  expect(await found(seeker, {region: 'tokyo', sport: 'futsal'})).toMatchObject(
    [{id, memberCount: 2, ...LISTING}],
  );
  expect(await found(seeker, {region: 'osaka'})).toEqual([]);
  expect(await found(seeker, {sport: 'golf'})).toEqual([]);
  expect(JSON.stringify(await seeker.call(routes.read, {id}))).not.toContain(
    member.id,
  );
  expect((await seeker.call(eventRoutes.ofTeam, {id})).items).toMatchObject([
    {id: open.id},
  ]);
  expect(await seeker.call(chatRoutes.openDirect, {teamId: id})).toMatchObject({
    subject: {id: owner.id},
  });
});

for (const [cause, close] of Object.entries({
  'it stops recruiting': ({owner, id}) =>
    owner.call(teamRoutes.update, {id, recruiting: false}),
  'it is deleted': ({owner, id}) => owner.call(teamRoutes.delete, {id}),
  'its owner blocks them': ({owner, seeker}) => block(owner, seeker),
})) {
  test(`a team is out of a stranger's reach once ${cause}`, async ({world}) => {
    const scene = await startRecruiting(world);
    const {seeker, id} = scene;
    await close(scene);

    expect(await found(seeker)).toEqual([]);
    for (const route of [
      routes.read,
      routes.request,
      eventRoutes.ofTeam,
      chatRoutes.openDirect,
    ]) {
      expect(await codeOf(seeker.call(route, {id, teamId: id}))).toBe(
        'not-found',
      );
    }
  });
}

test('the owner hears of a request once, and the applicant hears each answer', async ({
  world,
}) => {
  const {owner, member, seeker, id, request} = await startRecruiting(world);
  expect(await codeOf(owner.call(routes.accept, request))).toBe('not-found');
  await seeker.call(routes.request, {id});
  expect((await owner.call(routes.applicants, {id})).items).toMatchObject([
    {id: seeker.id},
  ]);
  await owner.call(chatRoutes.openDirect, {teamId: id, userId: seeker.id});
  expect(await codeOf(member.call(routes.accept, request))).toBe('owner-only');
  expect(await codeOf(seeker.call(routes.accept, request))).toBe('not-found');

  await owner.call(routes.decline, request);
  await seeker.call(routes.request, {id});
  await owner.call(routes.accept, request);
  await owner.call(routes.accept, request);

  expect(await seeker.call(routes.read, {id})).toMatchObject({
    joined: true,
    requested: false,
    memberCount: 3,
  });
  expect(await notificationsOf(seeker)).toMatchObject([
    {title: 'Welcome to the team'},
    {title: 'About your request'},
  ]);
  expect(
    (await notificationsOf(owner)).filter(
      ({kind}) => kind === 'join-requested',
    ),
  ).toHaveLength(1);

  await owner.call(teamRoutes.removeMember, request);
  expect(await codeOf(seeker.call(routes.request, {id}))).toBe(
    'personal-invite-needed',
  );
});

test('a block takes a waiting request from the owner', async ({world}) => {
  const {owner, seeker, id, request} = await startRecruiting(world);
  await seeker.call(routes.request, {id});
  await block(seeker, owner);

  expect((await owner.call(routes.applicants, {id})).items).toEqual([]);
  expect(await codeOf(owner.call(routes.accept, request))).toBe('not-found');
});

test('a listing needs a prefecture and clean words, and a moderator can read and erase it', async ({
  world,
}) => {
  const {owner, seeker, id} = await startRecruiting(world);
  for (const change of [{region: null}, {about: 'fuck'}]) {
    const {fields} = await refusalOf(
      owner.call(teamRoutes.update, {id, ...change}),
    );
    expect(Object.keys(fields)).toEqual(Object.keys(change));
  }

  const moderatorConsole = await signInModerator(world);
  const sent = await report(seeker, 'team', {id});
  expect(await moderatorConsole.read(`reports/${sent.id}`)).toContain(
    LISTING.about,
  );
  await moderatorConsole.rule(sent, 'reset-name');

  expect(await owner.call(teamRoutes.read, {id})).toMatchObject({
    recruiting: false,
    about: null,
  });
});

test.describe('with quotas', () => {
  test.use({serverParts: {rateLimits: true}});

  test('an account can ask twenty teams a day', async ({world}) => {
    const [owner, seeker] = await signUpMany(world, 2);
    for (let n = 0; n <= 20; n++) {
      await owner.call(teamRoutes.create, {
        name: `Team ${n}`,
        sport: 'futsal',
        ...LISTING,
      });
    }
    const {items, nextCursor: cursor} = await seeker.call(routes.list, {});
    for (const {id} of items) {
      await seeker.call(routes.request, {id});
    }

    const [{id}] = await found(seeker, {cursor});
    expect(await codeOf(seeker.call(routes.request, {id}))).toBe('daily-quota');
  });
});
