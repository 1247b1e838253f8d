import {gunzipSync} from 'node:zlib';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import times from 'lodash/times';
import {io} from 'socket.io-client';
import {daysAhead} from '../harness/events';
import {expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

async function openLeague(world) {
  const league = await hostTournament(await world.signUp('Organiser Aki'), {
    format: 'league',
    guests: 'ABCD',
    drawn: true,
    description: 'Ask for Aki at the desk.',
  });
  return {...league, ...(await league.call('openSpectatorLink'))};
}

/** `next(name)` waits for that event, and `welcome` is the first board. */
async function spectate(url, server = new URL(url).origin) {
  const socket = io(`${server}/spectators`, {
    auth: {token: url.split('/').at(-1), language: 'en'},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const next = name => new Promise(heard => socket.once(name, heard));
  return {socket, next, welcome: await next('board')};
}

const htmlOf = async url =>
  (await fetch(url, {headers: {'Accept-Language': 'en'}})).text();

function recordReads({context: {db}}) {
  const reads = [];
  for (const method of ['first', 'one', 'all']) {
    const read = db[method];
    db[method] = query => reads.push(query.text) && read(query);
  }
  return reads;
}

test('a crowd shares a few queries, and each visitor gets what was last saved', async ({
  world,
}) => {
  const {url, play, call} = await openLeague(world);
  const reads = recordReads(world);

  const pages = await Promise.all(times(100, () => htmlOf(url)));

  expect(new Set(pages).size).toBe(1);
  expect(reads.filter(text => text.includes('t.standings'))).toHaveLength(1);
  expect(pages[0]).toMatch(/Komazawa Gymnasium.*0 of 6 played.*All play all/);
  expect(pages[0]).not.toMatch(/Organiser Aki|at the desk/);
  await play('A 2-1 B');
  expect(await htmlOf(url)).toContain('1 of 6 played');
  expect(await htmlOf(`${url}/screen`)).toContain('1 of 6 played');
  await call('revokeSpectatorLink');
  expect((await fetch(url)).status).toBe(404);
  expect((await fetch(`${url}/screen`)).status).toBe(404);
  const reopened = await call('openSpectatorLink');
  expect(await htmlOf(reopened.url)).not.toContain(url);
});

test('a point scored on another process costs no query, and a newcomer gets it too', async ({
  world,
}) => {
  const aki = await world.signUp();
  const {call, matchOf} = await hostTournament(aki, {
    guests: 'AB',
    drawn: true,
    rules: {scoring: {kind: 'sets', bestOf: 3}},
  });
  const {url} = await call('openSpectatorLink');
  const {id} = await matchOf('A', 'B');
  const scorer = (await world.startSecondProcess()).as(aki);
  const score = tick =>
    scorer.call(routes.scorePoint, {
      id,
      tick,
      sets: [
        {home: 21, away: 17},
        {home: tick, away: 0},
      ],
    });
  const {next} = await spectate(url);
  const [started] = await Promise.all([next('board'), score(1)]);
  const reads = recordReads(world);

  const [point] = await Promise.all([next('point'), score(2)]);

  expect(point).toEqual({
    matchId: id,
    tick: 2,
    home: 2,
    away: 0,
    earlierSets: '21–17',
  });
  expect(reads).toEqual([]);
  expect((await spectate(url)).welcome).toEqual({
    version: started.version,
    points: [point],
  });
});

test('a result sends only the parts that it changed', async ({world}) => {
  const {url, play} = await openLeague(world);
  const {next, welcome} = await spectate(url);

  const [{from, version, parts}] = await Promise.all([
    next('board'),
    play('A 2-1 B'),
  ]);

  const html = await htmlOf(url);
  const changed = String(gunzipSync(parts)).split(/(?=<section)/);
  expect(from).toBe(welcome.version);
  expect(changed.filter(part => part.includes('id="round-'))).toHaveLength(1);
  for (const sent of [version, ...changed]) {
    expect(html).toContain(sent);
  }
});

test('the printed timetable gives a walkover no court', async ({world}) => {
  const {url, call, teams} = await openLeague(world);
  const timetable = {
    startsAt: daysAhead(3, '10:00'),
    matchMinutes: 10,
    courts: 1,
  };
  await call('fillTimetable', timetable);
  await call('withdraw', teams.A);
  await call('fillTimetable', timetable);

  expect((await htmlOf(url)).match(/<td>10:\d0<\/td><td>1</g)).toHaveLength(3);
});

test('it says Live only while it is being played', async ({world}) => {
  const {url, call, matchOf} = await openLeague(world);
  const marks = async () => [
    ...new Set((await htmlOf(url)).match(/(?<=>)(Live|In play)(?=<)/g)),
  ];
  expect(await marks()).toEqual([]);

  const {id} = await matchOf('A', 'B');
  await call('scorePoint', {id, tick: 1, homeScore: 1, awayScore: 0});
  await expect.poll(marks).toEqual(['Live', 'In play']);

  world.clock.advance({hours: 3});
  expect(await marks()).toEqual([]);
});

test('every viewer in the app has the link while it is on', async ({world}) => {
  const {id, url, call} = await openLeague(world);
  const ren = await world.signUp();
  const socket = await world.connect(ren);
  const {extras} = await socket.emitWithAck('room:join', {
    type: 'tournament',
    id,
  });
  expect(extras).toEqual({canScore: false, spectatorUrl: url, photoIds: []});
  const heard = () => socket.heard('spectator-link:switched');
  expect((await ren.call(routes.read, {id})).spectatorUrl).toBe(url);

  await call('revokeSpectatorLink');
  await expect.poll(heard).toEqual([{tournamentId: id, spectatorUrl: null}]);
  expect((await ren.call(routes.read, {id})).spectatorUrl).toBeNull();

  const reopened = await call('openSpectatorLink');
  await expect.poll(() => heard()[1]?.spectatorUrl).toBe(reopened.url);
});
