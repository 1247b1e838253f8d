import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import times from 'lodash/times';
import {notificationsOf} from '../harness/events';
import {report, signInModerator} from '../harness/reports';
import {block} from '../harness/safety';
import {codeOf, expect, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

async function startCup(world, form = {}) {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const cup = await hostTournament(aki, {guests: 'ABCD', drawn: true, ...form});
  const [{id}] = (await cup.call('read')).matches;
  return {
    ...cup,
    aki,
    ren,
    matchId: id,
    match: async () => (await cup.call('read')).matches[0],
    point: (tick, more = {}, scorer = aki) =>
      scorer.call(routes.scorePoint, {
        id,
        tick,
        homeScore: tick,
        awayScore: 0,
        ...more,
      }),
  };
}

test('a point reaches the room and every read, and counts for nothing', async ({
  world,
}) => {
  const {id, ren, matchId, call, point} = await startCup(world, {
    format: 'league',
  });
  const before = await call('read');
  const socket = await world.connect(ren);
  const join = () => socket.emitWithAck('room:join', {type: 'tournament', id});
  await join();

  const sent = [await point(1), await point(2)];

  await expect.poll(() => socket.heard('match:live')).toEqual(sent);
  expect((await join()).points).toEqual([sent[1]]);
  const {revision, standings, matches} = await call('read');
  expect([revision, standings]).toEqual([before.revision, before.standings]);
  expect(matches[0]).toMatchObject({
    status: 'scheduled',
    homeScore: null,
    live: {tick: 2, homeScore: 2},
  });
  expect((await call('matchHistory', {id: matchId})).items).toEqual([]);
});

test('a crowd that joins at once shares its queries, and each gets their own answer', async ({
  world,
}) => {
  const [cup, other] = [await startCup(world), await startCup(world)];
  const [first, second] = [await cup.point(1), await other.point(2)];
  await block(cup.aki, cup.ren);
  await other.ren.call(
    scorekeeperRoutes.join,
    await other.aki.call(scorekeeperRoutes.openLink, {id: other.id}),
  );
  const crowd = await Promise.all(
    times(10, () => [
      [cup.aki, cup.id, {points: [first], extras: {canScore: true}}],
      [cup.ren, cup.id, {error: {code: 'not-found'}}],
      [cup.ren, other.id, {points: [second], extras: {canScore: false}}],
      [other.ren, other.id, {extras: {canScore: true}}],
    ])
      .flat()
      .map(async ([user, id, answer]) => ({
        socket: await world.connect(user),
        id,
        answer,
      })),
  );
  let queries = 0;
  const count = () => queries++;
  world.pool.on('acquire', count);

  const answers = await Promise.all(
    crowd.map(({socket, id}) =>
      socket.emitWithAck('room:join', {type: 'tournament', id}),
    ),
  );
  world.pool.off('acquire', count);

  expect(answers).toMatchObject(crowd.map(({answer}) => answer));
  expect(queries).toBeLessThan(crowd.length);
});

test('a late or repeated tick never turns a score back or reopens a match', async ({
  world,
}) => {
  const {call, match, point} = await startCup(world);
  await Promise.allSettled([3, 1, 5, 2, 4].map(tick => point(tick)));
  const {live} = await match();
  expect(live.tick).toBe(5);
  expect((await point(5)).live).toEqual(live);
  expect(await codeOf(point(4))).toBe('tick-behind');
  expect(await codeOf(point(5, {awayScore: 9}))).toBe('tick-behind');

  const {version} = await match();
  await call('saveScore', {...(await match()), homeScore: 6, awayScore: 0});
  expect(await codeOf(point(6))).toBe('scoring-ended');
  await call('clearResult', await match());

  expect(await codeOf(point(5))).toBe('tick-behind');
  expect(await codeOf(point(6, {version}))).toBe('scoring-ended');
  expect((await match()).live).toBeNull();
  await point(1, {version: version + 2});
  expect((await match()).live.tick).toBe(1);
});

test('a score in play survives a move, and ends with other teams, a drop or a cancellation', async ({
  world,
}) => {
  const {call, play, matchOf, point} = await startCup(world);
  await play('A 1-0 D');
  await play('B 1-0 C');
  const {id} = await matchOf('B');
  const liveNow = async () => (await matchOf('B')).live;

  await point(1, {id});
  await call('moveMatch', {id, startsAt: (await call('read')).startsAt});
  expect(await liveNow()).toMatchObject({tick: 1});

  await play('A 0-1 D');
  expect(await liveNow()).toBeNull();
  await point(2, {id});
  await call('dropLive', await matchOf('B'));
  expect(await liveNow()).toBeNull();
  await point(3, {id});
  await call('cancel');
  expect(await liveNow()).toBeNull();
});

test('a second scoreboard is refused until it takes over', async ({world}) => {
  const {point} = await startCup(world);
  await point(1, {scoreboardId: 11});

  expect(await codeOf(point(2, {scoreboardId: 22}))).toBe('other-scoreboard');
  await point(2, {scoreboardId: 22, replaces: 11});
  expect(await codeOf(point(9, {scoreboardId: 11}))).toBe('other-scoreboard');
});

test('a card under Live now leads with the set in play, in under 2 kB', async ({
  world,
}) => {
  const {ren, point} = await startCup(world, {
    format: 'league',
    maxTeams: 32,
    name: '大'.repeat(40),
    guests: Array.from({length: 32}, (_, n) => `世田谷バドミントンクラブ${n}`),
    rules: {scoring: {kind: 'sets', bestOf: 5}},
  });
  const cards = async () => (await ren.call(routes.live, {})).items;
  expect(await cards()).toEqual([]);
  expect(await codeOf(point(1))).toBe('sets-in-play');

  const [won, lost] = [
    {home: 21, away: 17},
    {home: 17, away: 21},
  ];
  await point(1, {sets: [won, lost, won, lost, {home: 3, away: 1}]});

  const [card] = await cards();
  expect(card).toMatchObject({
    inPlayCount: 1,
    progress: {played: '0 of 496 played'},
    featured: {match: {live: {homeScore: 2, awayScore: 2}}},
  });
  expect(Buffer.byteLength(JSON.stringify(card))).toBeLessThan(2000);
});

test('a scorekeeper scores and corrects, and nothing else, until removed', async ({
  world,
}) => {
  const {id, aki, ren, matchId, match, point} = await startCup(world);
  const link = await aki.call(scorekeeperRoutes.openLink, {id});
  const save = async homeScore =>
    ren.call(routes.saveScore, {...(await match()), homeScore, awayScore: 0});
  const preview = () => ren.call(scorekeeperRoutes.previewLink, link);
  expect(await preview()).toMatchObject({
    name: 'Winter Cup',
    organiser: {nickname: 'Aki'},
    canScore: false,
  });
  await ren.call(scorekeeperRoutes.join, link);
  await ren.call(scorekeeperRoutes.join, link);
  expect(await preview()).toMatchObject({canScore: true});
  expect(await notificationsOf(aki)).toMatchObject([
    {kind: 'scorekeeper-joined'},
  ]);
  expect(await aki.call(scorekeeperRoutes.list, {id})).toMatchObject({
    items: [{nickname: 'Ren'}],
    url: link.url,
  });

  await point(1, {}, ren);
  await save(1);
  await save(2);
  await aki.call(routes.clearResult, await match());
  expect([
    await codeOf(ren.call(routes.cancel, {id})),
    await codeOf(
      ren.call(routes.moveMatch, {
        id: matchId,
        startsAt: world.clock.now().toISOString(),
      }),
    ),
    await codeOf(ren.call(scorekeeperRoutes.openLink, {id})),
  ]).toEqual(Array(3).fill('organiser-only'));
  const authorsFor = async user =>
    (await user.call(routes.matchHistory, {id: matchId})).items.map(
      ({author}) => author?.nickname,
    );
  expect(await authorsFor(aki)).toEqual(['Aki', 'Ren', 'Ren']);
  expect(await authorsFor(ren)).toEqual(Array(3).fill(undefined));

  await aki.call(scorekeeperRoutes.remove, {id, userId: ren.id});
  expect(await codeOf(save(3))).toBe('organiser-only');
  expect(await codeOf(point(2, {}, ren))).toBe('organiser-only');
  expect(await codeOf(ren.call(scorekeeperRoutes.join, link))).toBe(
    'not-found',
  );
  expect(await codeOf(preview())).toBe('not-found');
});

test('the link names no tournament that is hidden or cancelled', async ({
  world,
}) => {
  const [hidden, cancelled] = [await startCup(world), await startCup(world)];
  const links = await Promise.all(
    [hidden, cancelled].map(({aki, id}) =>
      aki.call(scorekeeperRoutes.openLink, {id}),
    ),
  );
  const moderator = await signInModerator(world);
  await moderator.rule(
    await report(cancelled.ren, 'event', {id: hidden.eventId}),
    'hide',
  );
  await cancelled.call('cancel');

  for (const link of links) {
    expect(
      await codeOf(hidden.ren.call(scorekeeperRoutes.previewLink, link)),
    ).toBe('not-found');
  }
});

test('a block ends the role', async ({world}) => {
  const {id, aki, ren} = await startCup(world);
  await ren.call(
    scorekeeperRoutes.join,
    await aki.call(scorekeeperRoutes.openLink, {id}),
  );

  await block(ren, aki);

  expect((await aki.call(scorekeeperRoutes.list, {id})).items).toEqual([]);
});
