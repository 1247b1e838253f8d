import {applyChange} from '@hitoase/contract/tournamentFeed';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {notificationsOf} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

const cupOfFour = {accepted: 'ABCD', drawn: true};

test('a correction changes the final, until the final is played', async ({
  world,
}) => {
  const {teams, call, matchOf, play} = await hostTournament(
    await world.signUp(),
    cupOfFour,
  );
  await play('A 2-1 D');
  await play('B 1-0 C');

  await play('A 1-2 D');
  await play('D 3-0 B');

  const finished = await call('read');
  expect(finished).toMatchObject({
    status: 'finished',
    championTeamId: teams.D.teamId,
  });
  for (const edit of ['A 1-2 D', 'A 2-1 D']) {
    expect((await refusalOf(play(edit))).message).toContain('Match 3');
  }
  expect(await call('read')).toEqual(finished);

  await call('clearResult', await matchOf('D', 'B'));
  await call('clearResult', await matchOf('A', 'D'));
  expect(await call('read')).toMatchObject({
    status: 'running',
    championTeamId: null,
    matches: [{status: 'scheduled'}, {status: 'done'}, {homeTeamId: null}],
  });
});

test('an organiser who plays is not told of their own changes', async ({
  world,
}) => {
  const [organiser, rival] = [await world.signUp(), await world.signUp()];
  const {play} = await hostTournament(organiser, {
    ...cupOfFour,
    owners: {D: rival},
  });

  await play('A 2-1 D');

  const kindsOf = async user =>
    (await notificationsOf(user)).map(({kind}) => kind);
  expect(await kindsOf(organiser)).toEqual(['team-entered']);
  expect(await kindsOf(rival)).toContain('match-result');
});

test('a stale save is refused, a retry succeeds, and all see the history', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {teams, call, matchOf} = await hostTournament(aki, cupOfFour);
  const match = await matchOf('A', 'D');
  const level = {...match, homeScore: '２', awayScore: 2};
  const decided = {...level, shootout: {home: 4, away: 3}};
  const refusal = result => refusalOf(call('saveScore', result));

  expect((await refusal(level)).code).toBe('decider-needed');
  expect((await refusal({...level, homeScore: 1000})).fields).toEqual({
    homeScore: 'Enter 999 or less.',
  });
  expect((await refusalOf(ren.call(routes.saveScore, decided))).status).toBe(
    403,
  );

  const {revision} = await call('saveScore', decided);
  expect((await call('saveScore', decided)).revision).toBe(revision);
  expect(await refusal({...level, homeScore: 5})).toMatchObject({
    status: 409,
    message: expect.stringContaining('A 2–2 (4–3) D'),
  });

  await call('saveWalkover', {
    ...(await matchOf('A', 'D')),
    winnerTeamId: teams.D.teamId,
  });
  expect(
    (await ren.call(routes.matchHistory, {id: match.id})).items,
  ).toMatchObject([
    {kind: 'corrected', match: {outcome: 'walkover', homeScore: null}},
    {kind: 'result', match: {winnerTeamId: teams.A.teamId, homeScore: 2}},
  ]);
});

test('a viewer on another process sees each result, also after a cut', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id, play} = await hostTournament(aki, {
    ...cupOfFour,
    format: 'league',
  });
  const second = await world.startSecondProcess();
  const socket = await world.connect(ren, second.url);
  const read = () => second.as(ren).call(routes.read, {id});
  let copy = await read();
  socket.on('match:updated', change => (copy = applyChange(copy, change)));
  socket.on('standings:updated', ({standings}) => (copy.standings = standings));
  const inStep = async () =>
    expect.poll(() => copy).toMatchObject(await read());
  expect(
    await socket.emitWithAck('room:join', {type: 'tournament', id}),
  ).toMatchObject({revision: copy.revision});

  await Promise.all(['A 2-1 B', 'C 0-0 D', 'A 0-1 C'].map(play));
  await inStep();

  world.context.log.level = 'silent';
  await world.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'hitoase-listen' and datname = current_database()`);
  await play('B 4-0 D');
  await expect.poll(() => socket.heard('resync')).toHaveLength(1);
  copy = await read();

  const {revision} = await play('A 1-1 D');
  await inStep();
  expect(socket.heard('match:updated').at(-1)).toMatchObject({revision});
});

test('a blocked user finds no tournament', async ({world}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id, matchOf} = await hostTournament(aki, cupOfFour);
  world.clock.advance({days: 3});
  expect((await ren.call(routes.live, {})).items).toHaveLength(1);

  await world.pool.query('insert into blocks values ($1, $2, now())', [
    aki.id,
    ren.id,
  ]);

  const socket = await world.connect(ren);
  const match = {id: (await matchOf('A')).id};
  expect([
    await refusalOf(ren.call(routes.read, {id})),
    await refusalOf(ren.call(routes.matchHistory, match)),
    (await socket.emitWithAck('room:join', {type: 'tournament', id})).error,
  ]).toMatchObject(Array(3).fill({code: 'not-found'}));
  expect((await ren.call(routes.live, {})).items).toEqual([]);
});
