import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {applyChange, collectPart} from '@hitoase/contract/tournamentFeed';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {latestResults} from '@hitoase/contract/tournamentState';
import {earnedBy} from '../harness/badges';
import {daysAhead, notificationsOf} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {codeOf, expect, refusalOf, test} from '../harness/serverTest';
import {hostTournament} from '../harness/tournaments';

const knockoutOf = size => [{format: 'knockout', size}];
const setsOf = line =>
  line.split(' ').map(set => {
    const [home, away] = set.split('-');
    return {home, away};
  });
const namesOf = ({entries}) => entries.map(({teamName}) => teamName);

async function refusedAt(call) {
  const {code, fields = {}} = await refusalOf(call);
  return `${code} ${Object.keys(fields)}`;
}

test('a cup of guests runs from its groups to its champion, and a viewer keeps up', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id, teams, call, play} = await hostTournament(aki, {
    format: 'league',
    rules: {groups: 2, playoffs: knockoutOf(4), thirdPlace: true},
    guests: 'ABCD',
  });
  const idsOf = names => [...names].map(name => teams[name].teamId);
  const socket = await world.connect(ren);
  await socket.emitWithAck('room:join', {type: 'tournament', id});
  let copy = await ren.call(routes.read, {id});
  let heard = {};
  socket.onAny((name, part) => {
    const gathered = collectPart(heard, name, part);
    heard = gathered.heard;
    copy = gathered.whole ? applyChange(copy, gathered.whole) : copy;
  });

  await call('setSeeds', {teamIds: idsOf('ACDB')});
  await call('draw');
  await play('A 1-1 B');
  expect(await codeOf(call('startPlayoffs'))).toBe('groups-not-done');
  await play('C 2-0 D');
  expect(await refusalOf(call('startPlayoffs'))).toMatchObject({
    code: 'tie-undecided',
    message: expect.stringContaining('A, B'),
  });
  await call('setTieOrder', {teamIds: idsOf('BA')});
  await call('edit', {rules: {points: {win: 2}}});
  await call('startPlayoffs');
  expect(await codeOf(call('edit', {rules: {tiebreaks: []}}))).toBe(
    'ranking-fixed',
  );
  for (const result of ['B 1-0 D', 'C 0-1 A', 'A 3-0 B', 'D 1-0 C']) {
    await play(result);
  }

  const finished = await ren.call(routes.read, {id});
  expect(finished).toMatchObject({
    status: 'finished',
    championTeamId: teams.A.teamId,
    placings: idsOf('ABDC').map((teamId, index) => ({teamId, rank: index + 1})),
    entries: Array(4).fill({guest: true, status: 'accepted'}),
  });
  expect(
    finished.standings.map(({stage, group, points}) => [stage, group, points]),
  ).toEqual([
    ...[
      [0, 0, 1],
      [0, 0, 1],
      [0, 1, 2],
      [0, 1, 0],
    ],
    ...[4, 2, 2, 0].map(points => [1, null, points]),
  ]);
  await expect.poll(() => copy).toEqual(finished);
});

test('a plan that can’t be played is refused at its field, and changes nothing', async ({
  world,
}) => {
  const {call} = await hostTournament(await world.signUp(), {
    format: 'league',
    guests: 'ABCDE',
  });
  const before = await call('read');
  const plan = (rules, more = {}) => call('edit', {rules, ...more});

  expect(await refusedAt(plan({groups: 5}))).toBe('too-many-groups rules');
  expect(await refusedAt(plan({playoffs: knockoutOf(9)}))).toBe(
    'playoffs-too-large rules',
  );
  expect(await refusedAt(plan({consolation: true}))).toBe(
    'rule-not-for-format rules',
  );
  expect(await refusedAt(plan({thirdplace: true}))).toBe('invalid-input rules');
  expect(await refusedAt(plan({scoring: {kind: 'sets', bestOf: 2}}))).toBe(
    'invalid-input rules',
  );
  expect(await refusedAt(call('setSeeds', {teamIds: []}))).toBe(
    'seeds-mismatch teamIds',
  );
  expect(await call('read')).toEqual(before);

  await plan({matchesEach: 3});
  expect(await refusedAt(call('draw'))).toBe('uneven-matches rules');
  expect((await plan({}, {format: 'knockout'})).rules).toEqual(before.rules);
  await call('draw');
  expect(await refusedAt(plan({thirdPlace: true}))).toBe('fixed-by-draw rules');
});

test('sets must end at a majority, and a team tie may be played out', async ({
  world,
}) => {
  const aki = await world.signUp();
  async function saverOf(scoring) {
    const {call, matchOf} = await hostTournament(aki, {
      rules: {scoring},
      guests: 'AB',
      drawn: true,
    });
    return async (line, more = {}) =>
      call('saveScore', {
        ...(await matchOf('A', 'B')),
        sets: line && setsOf(line),
        ...more,
      });
  }
  const save = await saverOf({kind: 'sets', bestOf: 3});
  const saveTie = await saverOf({kind: 'rubbers', count: 4});

  expect(await refusedAt(save('21-9 20-20'))).toBe('set-level sets');
  expect(await refusedAt(save('21-9 21-9 9-21'))).toBe('set-after-end sets');
  expect(await refusedAt(save('21-9 9-21'))).toBe('sets-unfinished sets');
  expect(await refusedAt(save(null, {homeScore: 2, awayScore: 0}))).toBe(
    'sets-needed sets',
  );
  expect((await save('13-12 ９-21 2-1')).matches).toMatchObject([
    {
      homeScore: 2,
      awayScore: 1,
      version: 1,
      sets: [{}, {home: 9, away: 21}, {}],
    },
  ]);

  expect((await saveTie('2-0 2-1 2-0')).matches).toMatchObject([
    {awayScore: 0},
  ]);
  expect((await saveTie('2-0 2-1 2-0 0-2')).matches).toMatchObject([
    {awayScore: 1},
  ]);
  expect(await codeOf(saveTie('2-0 2-1 0-2 0-2'))).toBe('decider-needed');
  const decided = await saveTie('2-0 2-1 0-2 0-2', {
    decider: {method: 'janken', winner: 'away'},
  });
  expect(decided.championTeamId).toBe(decided.matches[0].awayTeamId);
});

test('a guest list is added whole or not at all, and a guest can be renamed', async ({
  world,
}) => {
  const {call, teams} = await hostTournament(await world.signUp(), {
    maxTeams: 4,
    accepted: 'A',
    guests: 'BC',
  });
  const refusalFor = async (...names) =>
    (await refusalOf(call('addGuests', {names}))).fields.names;

  expect(await refusalFor('D', 'ａ')).toBe('Line 2: ａ is already entered.');
  expect(await refusalFor('D', 'E')).toMatch(
    /^Line 2: there is no place for E/,
  );
  expect(await codeOf(call('renameGuest', {...teams.A, name: 'Z'}))).toBe(
    'not-a-guest',
  );
  expect(await codeOf(call('renameGuest', {...teams.B, name: 'c'}))).toBe(
    'name-taken',
  );
  await call('pullOut', teams.C);
  await call('draw');

  expect(
    namesOf(await call('renameGuest', {...teams.B, name: 'Bees'})),
  ).toEqual(['A', 'Bees']);
  expect(await codeOf(call('pullOut', teams.B))).toBe('entries-locked');
  expect(await codeOf(call('addGuests', {names: ['D']}))).toBe(
    'entries-locked',
  );
});

test('namesakes are told apart, and a name stays as it was at the draw', async ({
  world,
}) => {
  const aki = await world.signUp();
  const {call, teams, play} = await hostTournament(aki, {
    format: 'league',
    accepted: 'CD',
  });
  const rename = name =>
    aki.call(teamRoutes.update, {id: teams.D.teamId, name});

  await rename('C');
  expect(namesOf(await call('draw'))).toEqual(['C', 'C (2)']);
  await rename('Dogs');
  expect(namesOf(await call('undoDraw'))).toEqual(['C', 'Dogs']);
  await call('draw');
  await rename('AAA Dogs');
  await play('C 1-1 D');

  const finished = await call('read');
  expect(namesOf(finished)).toEqual(['C', 'Dogs']);
  expect(finished.championTeamId).toBe(teams.C.teamId);
});

test('a corrected result moves the Champion badge, unless another title holds it', async ({
  world,
}) => {
  const [aki, ren, yui] = [
    await world.signUp(),
    await world.signUp(),
    await world.signUp(),
  ];
  const final = () =>
    hostTournament(aki, {
      accepted: 'AB',
      owners: {A: ren, B: yui},
      drawn: true,
    });
  const champions = () =>
    Promise.all(
      [ren, yui].map(async user => (await earnedBy(user)).includes('champion')),
    );
  const [first, second] = [await final(), await final()];

  await first.play('A 1-0 B');
  expect(await champions()).toEqual([true, false]);
  await first.play('A 0-1 B');
  expect(await champions()).toEqual([false, true]);
  await second.play('A 0-1 B');
  await second.play('A 1-0 B');
  expect(await champions()).toEqual([true, true]);
});

test('the page takes an event’s details, and its deadline closes entries', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const {id, eventId, call} = await hostTournament(aki);
  const listed = () => ren.call(eventRoutes.read, {id: eventId});
  const photo = await approvedPicture(world, aki);
  const details = {
    description: '7分ハーフ',
    genderCondition: 'mixed',
    levelNote: '初級',
    entriesCloseAt: daysAhead(2, '10:00'),
  };
  const shown = {...details, feeYen: 12_000, photos: [{id: photo.id}]};
  expect((await listed()).feeYen).toBeNull();

  await call('edit', {...details, feeYen: '¥12,000', photoIds: [photo.id]});
  await call('edit', {name: 'Spring Cup'});

  expect(await listed()).toMatchObject(shown);
  expect(await ren.call(routes.read, {id})).toMatchObject(shown);
  expect((await call('edit', {feeYen: ' '})).feeYen).toBeNull();
  expect(
    await refusedAt(call('edit', {entriesCloseAt: daysAhead(4, '10:00')})),
  ).toBe('deadline-after-start entriesCloseAt');
  const {id: teamId} = await ren.call(teamRoutes.create, {
    name: 'Late',
    sport: 'futsal',
  });
  world.clock.set(details.entriesCloseAt);
  expect(await codeOf(ren.call(routes.enter, {id, teamId}))).toBe(
    'entries-locked',
  );
});

test('everyone concerned hears of byes, withdrawals and a reopened draw', async ({
  world,
}) => {
  const [aki, ren, yui] = [
    await world.signUp(),
    await world.signUp(),
    await world.signUp(),
  ];
  const {call, teams} = await hostTournament(aki, {
    accepted: 'ABC',
    pending: 'D',
    owners: {A: ren, D: yui},
    drawn: true,
  });
  const told = async (user, kind) =>
    (await notificationsOf(user))
      .filter(one => one.kind === kind)
      .map(({body}) => body);

  await call('fillTimetable', {
    startsAt: daysAhead(3, '10:00'),
    matchMinutes: 20,
    courts: 1,
  });
  await call('withdraw', teams.A);
  await call('reinstate', teams.A);
  expect(await told(ren, 'next-match')).toEqual([
    expect.stringMatching(/^A plays match 2, .* 10:20, court 1/),
  ]);
  expect(await told(ren, 'team-withdrawn')).toEqual([
    'A is out of Winter Cup.',
  ]);
  expect(await told(ren, 'team-reinstated')).toHaveLength(1);
  expect(
    await codeOf(ren.call(routes.withdraw, {...teams.A, annul: true})),
  ).toBe('organiser-only');

  await call('undoDraw');
  expect(await told(yui, 'draw-undone')).toEqual([
    'Your team can enter Winter Cup again.',
  ]);
  for (let round = 0; round < 2; round++) {
    const {id: entryId} = await yui.call(routes.enter, teams.D);
    await yui.call(routes.pullOut, {...teams.D, entryId});
  }
  expect(await told(aki, 'team-entered')).toHaveLength(2);
  expect(await told(aki, 'team-withdrew')).toHaveLength(1);
});

test('a withdrawal’s walkovers take their place among the latest results', async ({
  world,
}) => {
  const {call, play, teams} = await hostTournament(await world.signUp(), {
    accepted: 'ABCD',
    format: 'league',
    drawn: true,
  });

  await play('A 1-0 D');
  await play('B 2-0 D');
  await call('withdraw', teams.D);
  await play('A 4-0 B');

  expect(
    latestResults(await call('read')).map(
      match => `${match.outcome} ${match.homeScore + match.awayScore}`,
    ),
  ).toEqual(['played 4', 'withdrawal 3', 'played 2', 'played 1']);
});
