import {randomUUID} from 'node:crypto';
import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {mailedCode} from '../../dev/mailedCode';
import {PASSWORD} from '../../dev/seed/people';
import {everyCall} from '../../dev/surface';
import {unsubscribeUrl} from '../../server/src/features/notificationMail/unsubscribe';
import {creationForm as form} from '../harness/creationForm';
import {daysAhead, signUpMany} from '../harness/events';
import {expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

/** docs/api.md says what the app makes of each refusal. */
const repeatsThatDiffer = {
  'POST /auth/signup': 'email-taken',
  'POST /auth/reset/confirm': 'reset-code-wrong',
  'POST /me/password': 'wrong-password',
  'DELETE /me': 'unauthenticated',
  'DELETE /me/favourites/:id': 'not-found',
  'POST /events/:id/cancel': 'event-closed',
  'POST /reports': 'already-reported',
  'POST /tournaments/:id/entries': 'already-entered',
  'POST /tournaments/:id/guests': 'name-repeated',
  'DELETE /tournaments/:id/entries/:entryId': 'not-found',
  'PUT /teams/:id/owner': 'owner-only',
  'DELETE /teams/:id/members/:userId': 'not-found',
  'DELETE /teams/:id': 'not-found',
  // Nobody holds the token that was lost, and it expires.
  'POST /auth/login': 'more sessions',
  'POST /teams/:id/invite-link': 'more team_links',
  // The app signs out by /auth/revoke.
  'POST /auth/logout': 'unauthenticated',
};

async function rowCounts({pool}) {
  const {rows} = await pool.query(`
    select tablename, query_to_xml(format('select count(*) from %I', tablename), false, false, '')::text as count
    from pg_tables where schemaname = 'public'
      and tablename not in ('rate_limits', 'mailed_codes') order by 1`);
  return rows;
}

test('a write that is sent twice is done once', async ({world}) => {
  world.clock.set(daysAhead(0, '12:00'));
  const [aki, ren, yui] = await signUpMany(world, 3);
  const untried = new Set(
    everyCall(world.app).filter(call => !/^(GET|EMIT)|console/.test(call)),
  );
  const differences = {};

  async function twice(actor, call, input = {}) {
    const [verb, path] = call.split(' ');
    const send = () => actor.call({method: verb.toLowerCase(), path}, input);
    untried.delete(call);
    const answer = await send();
    const before = await rowCounts(world);
    await send().catch(({code}) => (differences[call] = code));
    for (const [index, {tablename, count}] of (
      await rowCounts(world)
    ).entries()) {
      if (count !== before[index].count) {
        differences[call] = `more ${tablename}`;
      }
    }
    return answer;
  }

  const {startsAt} = form;
  await twice(aki, 'PATCH /me', {nickname: 'Aki'});
  await twice(aki, 'POST /me/visits');
  await twice(aki, 'POST /me/badges/:code/seen', {code: 'pioneer'});
  await twice(aki, 'POST /me/devices', {token: 'a', platform: 'ios'});
  await twice(aki, 'POST /me/notifications/read', {until: startsAt});
  await twice(aki, 'POST /me/notifications/:id/read', {id: randomUUID()});
  await twice(aki, 'PUT /me/notification-settings/:kind', {
    kind: 'message',
    muted: true,
  });
  await twice(aki, 'PUT /me/notification-mail', {wantsMail: true});
  await twice(aki, 'POST /unsubscribe/:userId/:signature', {
    userId: aki.id,
    signature: unsubscribeUrl(world.context, aki.id).split('/').pop(),
  });
  await twice(aki, 'PUT /me/blocks/:userId', {userId: yui.id});
  await twice(aki, 'DELETE /me/blocks/:userId', {userId: yui.id});
  const favourite = await twice(aki, 'POST /me/favourites', form);
  await twice(aki, 'PATCH /me/favourites/:id', {...favourite, sport: 'golf'});
  await twice(aki, 'DELETE /me/favourites/:id', favourite);

  const {id: eventId} = await twice(aki, 'POST /events', form);
  const event = {id: eventId, userId: yui.id};
  await twice(ren, 'PUT /events/:id/entry', event);
  await twice(yui, 'PUT /events/:id/entry', event);
  await twice(aki, 'PUT /events/:id/entry', event);
  await twice(aki, 'PATCH /events/:id', {...event, feeYen: 0});
  await twice(aki, 'POST /events/:id/announcements', {
    ...event,
    text: 'Gym 2',
    clientId: randomUUID(),
  });
  await twice(aki, 'PATCH /events/:id/attendance/:userId', {
    ...event,
    came: true,
  });
  await twice(aki, 'POST /events/:id/entrants/:userId/cancel', event);
  await yui.call(eventRoutes.join, event);
  await twice(aki, 'DELETE /events/:id/entrants/:userId', event);
  await twice(aki, 'DELETE /events/:id/entry', event);
  const chat = await twice(ren, 'POST /conversations', {eventId});
  await twice(ren, 'PATCH /conversations/:id', {id: chat.id, muted: true});
  await twice(ren, 'POST /conversations/:id/read', {id: chat.id, seq: 1});
  await twice(ren, 'POST /reports', {
    targetType: 'event',
    targetId: eventId,
    reason: 'spam',
  });
  await twice(aki, 'POST /events/:id/cancel', event);

  const {id: teamId} = await twice(ren, 'POST /teams', form);
  const team = {id: teamId, userId: yui.id};
  await twice(ren, 'PATCH /teams/:id', {...team, name: 'Owls'});
  await twice(ren, 'PATCH /teams/:id', {...team, recruiting: true});
  await twice(yui, 'POST /teams/:id/requests', team);
  await twice(ren, 'DELETE /teams/:id/requests/:userId', team);
  await twice(yui, 'POST /teams/:id/requests', team);
  await twice(ren, 'POST /teams/:id/requests/:userId/accept', team);
  await yui.call(teamRoutes.removeMember, team);
  await twice(
    aki,
    'POST /teams/join',
    await twice(ren, 'POST /teams/:id/invite-link', team),
  );
  await twice(ren, 'DELETE /teams/:id/invite-link', team);
  await twice(ren, 'PUT /teams/:id/invites/:userId', team);
  await twice(yui, 'DELETE /teams/:id/invites/:userId', team);
  await twice(ren, 'PUT /teams/:id/invites/:userId', team);
  await twice(yui, 'POST /teams/:id/members', team);

  await twice(aki, 'POST /tournaments', form);
  const {id, teams, matchOf} = await hostTournament(aki, {
    format: 'league',
    accepted: 'AB',
    pending: 'C',
    owners: {A: ren},
  });
  const entry = await twice(ren, 'POST /tournaments/:id/entries', {id, teamId});
  await twice(ren, 'DELETE /tournaments/:id/entries/:entryId', {
    id,
    entryId: entry.id,
  });
  for (const [call, input] of [
    ['PATCH /tournaments/:id', {venue: 'Yoyogi'}],
    ['PATCH /tournaments/:id/entries/:entryId', {status: 'accepted'}],
    ['POST /tournaments/:id/fixtures'],
    ['DELETE /tournaments/:id/fixtures'],
    ['POST /tournaments/:id/fixtures'],
    ['PUT /tournaments/:id/timetable', {startsAt, matchMinutes: 20, courts: 1}],
    ['PUT /tournaments/:id/entries/:entryId/withdrawal'],
    ['DELETE /tournaments/:id/entries/:entryId/withdrawal'],
    ['PUT /tournaments/:id/spectator-link'],
    ['DELETE /tournaments/:id/spectator-link'],
  ]) {
    await twice(aki, call, {...teams.C, ...input});
  }
  for (const [call, input] of [
    ['PUT /matches/:id/delay', {startsAt: form.endsAt}],
    ['PUT /matches/:id/slot', {court: 2}],
    ['PUT /matches/:id/live', {tick: 1, homeScore: 1, awayScore: 0}],
    ['DELETE /matches/:id/live'],
    ['PUT /matches/:id/result', {homeScore: 2, awayScore: 1}],
    ['PUT /matches/:id/walkover', {winnerTeamId: teams.A.teamId}],
    ['DELETE /matches/:id/result'],
  ]) {
    await twice(aki, call, {...(await matchOf('A', 'B')), ...input});
  }
  await twice(
    ren,
    'POST /tournaments/scorekeepers',
    await twice(aki, 'POST /tournaments/:id/scorekeeper-link', {id}),
  );
  await twice(aki, 'DELETE /tournaments/:id/scorekeeper-link', {id});
  await twice(aki, 'DELETE /tournaments/:id/scorekeepers/:userId', {
    id,
    userId: ren.id,
  });
  await twice(aki, 'POST /tournaments/:id/cancel', {id});

  const cup = await hostTournament(aki, {
    format: 'league',
    rules: {playoffs: [{format: 'knockout', size: 2}]},
    guests: 'AB',
  });
  const {entries} = await twice(aki, 'POST /tournaments/:id/guests', {
    id: cup.id,
    names: ['C'],
  });
  const guest = {
    id: cup.id,
    entryId: entries[2].id,
    name: 'Cats',
    teamIds: entries.map(one => one.teamId).reverse(),
  };
  await twice(aki, 'PATCH /tournaments/:id/guests/:entryId', guest);
  await twice(aki, 'PUT /tournaments/:id/seeds', guest);
  await cup.call('draw');
  await cup.call('withdraw', guest);
  await cup.play('A 1-1 B');
  for (const call of [
    'PUT /tournaments/:id/tie-order',
    'POST /tournaments/:id/playoffs',
    'POST /tournaments/:id/finish',
    'DELETE /tournaments/:id/finish',
  ]) {
    await twice(aki, call, guest);
  }

  await twice(ren, 'DELETE /teams/:id/members/:userId', {
    ...team,
    userId: aki.id,
  });
  await twice(ren, 'PUT /teams/:id/owner', team);
  await twice(ren, 'DELETE /teams/:id/members/:userId', {
    ...team,
    userId: ren.id,
  });
  await twice(yui, 'DELETE /teams/:id', team);

  const taro = {email: 'taro@example.jp', password: 'a new long password'};
  await twice(world, 'POST /auth/signup', {
    ...taro,
    nickname: 'Taro',
    region: 'tokyo',
  });
  const tokens = await twice(world, 'POST /auth/login', taro);
  await twice(world, 'POST /auth/refresh', tokens);
  await twice(world, 'POST /auth/revoke', tokens);
  await world.call(accountRoutes.requestReset, taro);
  const code = await mailedCode(world, 'reset', taro.email);
  await twice(world, 'POST /auth/reset/confirm', {
    ...taro,
    code,
    password: PASSWORD,
  });
  const move = {email: 'aki@example.jp', password: PASSWORD};
  await twice(ren, 'POST /me/email/code');
  await twice(ren, 'POST /me/email/change', {...move, email: 'ren@example.jp'});
  await aki.call(accountRoutes.requestEmailChange, move);
  await twice(aki, 'PUT /me/email', {
    ...move,
    code: await mailedCode(world, 'change', move.email),
  });
  await twice(aki, 'POST /me/password', {...taro, currentPassword: PASSWORD});
  await twice(aki, 'DELETE /me', taro);
  await twice(ren, 'POST /auth/logout');

  expect(differences).toEqual(repeatsThatDiffer);
  // Each request is meant to mail a new code, and each upload is a new image.
  // The deletion page is an HTML form for the reset and the deletion above.
  expect([...untried].sort()).toEqual([
    'POST /auth/reset',
    'POST /delete-account',
    'POST /media',
  ]);
});
