import {announcementRoutes} from '@hitoase/contract/announcements';
import {chatRoutes} from '@hitoase/contract/chat';
import {errorStatuses} from '@hitoase/contract/errors';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {toRequest} from '@hitoase/contract/route';
import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {teamRoutes} from '@hitoase/contract/teams';
import axios from 'axios';
import {everyCall, everyServerEvent} from '../../../dev/surface';
import {decide, pendingPicture} from '../../harness/images';
import {block} from '../../harness/safety';
import {expect, test} from '../../harness/serverTest';
import {say} from '../../harness/teams';
import {setScene} from './scene';
import {callsOn, hearers, OK} from './table';

async function emit(world, actor, name, input) {
  const answer = await world.connect(actor).then(
    socket => socket.emitWithAck(name, input),
    ({data}) => data,
  );
  return [errorStatuses[answer.error?.code] ?? OK, JSON.stringify(answer)];
}

/** A console form carries a good CSRF token, so that only the role can refuse it. */
async function request(world, {tokens}, route, input, {setCookie, csrfToken}) {
  const {data, ...sent} = toRequest(route, input);
  const {status, data: text} = await axios.request({
    ...sent,
    data:
      data && route.path.startsWith('/console')
        ? new URLSearchParams({...data, csrfToken})
        : data,
    baseURL: world.url,
    headers: {
      Authorization: tokens.accessToken && `Bearer ${tokens.accessToken}`,
      Cookie: setCookie.split(';')[0],
    },
    proxy: false,
    maxRedirects: 0,
    responseType: 'text',
    validateStatus: null,
  });
  return [status < 300 ? OK : status, text];
}

test('every route and client event gives each outsider their due and no more', async ({
  world,
}) => {
  const scene = await setScene(world);
  const calls = callsOn(scene);
  const signInPage = await scene.moderatorConsole.post('/console/sign-out');

  expect
    .soft(new Set(calls.map(([call]) => call)))
    .toEqual(new Set(everyCall(world.app)));

  const faults = [];
  for (const [call, expected, input = {}] of calls) {
    const [verb, name] = call.split(' ');
    const route = {
      method: verb.toLowerCase(),
      path: name.replace(/\{\*(\w+)}/, ':$1'),
    };
    for (const [column, [who, actor]] of Object.entries(
      scene.outsiders,
    ).entries()) {
      const sent = typeof input === 'function' ? input(actor) : input;
      const [outcome, text] = await (verb === 'EMIT'
        ? emit(world, actor, name, sent)
        : request(world, actor, route, sent, signInPage));
      const leaked = actor.secrets.filter(secret => text.includes(secret));
      if (outcome !== expected[column] || leaked.length > 0) {
        faults.push(
          `${call} as ${who}: ${outcome}, wanted ${expected[column]}, leaked [${leaked}]`,
        );
      }
    }
  }
  expect(faults).toEqual([]);
});

test('every server event reaches only the outsiders who may hear it', async ({
  world,
}) => {
  const {owner, member, outsiders, event, team, cup, photo, chatPhoto} =
    await setScene(world);
  const names = Object.keys(hearers);
  const listeners = Object.entries(outsiders).filter(([, {socket}]) => socket);
  const heard = new Set();
  for (const [who, {socket}] of [
    ...listeners,
    ['insider', owner],
    ['insider', member],
  ]) {
    socket.onAny(name => heard.add(`${who} ${name}`));
  }
  const untilHeard = (...wanted) =>
    expect
      .poll(() => wanted.filter(name => !heard.has(`insider ${name}`)))
      .toEqual([]);

  expect(new Set(names)).toEqual(new Set(everyServerEvent()));

  await owner.call(eventRoutes.edit, {id: event.id, capacity: 12});
  await owner.call(announcementRoutes.create, {id: event.id, text: 'Gym 2'});
  await cup.call('edit', {maxTeams: 4});
  await cup.call('scorePoint', {
    ...(await cup.matchOf('A', 'B')),
    tick: 1,
    homeScore: 1,
    awayScore: 0,
  });
  await cup.play('A 2-1 B');
  await cup.call('finishEarly');
  await cup.call('resume');
  await cup.call('openSpectatorLink');
  await member.call(
    scorekeeperRoutes.join,
    await owner.call(scorekeeperRoutes.openLink, cup),
  );
  await say(owner.socket, team.conversationId, 'Private words');
  await owner.call(chatRoutes.update, {id: team.conversationId, muted: true});
  await owner.call(notificationRoutes.markRead, {until: event.startsAt});
  const late = await pendingPicture(world, owner);
  await owner.call(eventRoutes.edit, {
    id: event.id,
    photoIds: [photo.id, late.id],
  });
  await untilHeard('image:flagged');
  await decide(world, late, 'approve');
  await decide(world, chatPhoto, 'take-down');
  await world.signUp('Friend', {inviteCode: owner.inviteCode});
  await untilHeard('message:new', 'conversation:changed', 'photos:changed');
  await owner.call(teamRoutes.removeMember, {id: team.id, userId: member.id});
  await block(owner, member);
  await untilHeard(...names.filter(name => name !== 'resync'));
  world.context.log.level = 'silent';
  await world.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'hitoase-listen'`);

  // The resync comes last, so whoever has heard it has heard everything.
  await expect
    .poll(() =>
      Object.fromEntries(
        names.map(name => [
          name,
          listeners
            .map(([who]) => who)
            .filter(who => heard.has(`${who} ${name}`)),
        ]),
      ),
    )
    .toEqual(hearers);
});
