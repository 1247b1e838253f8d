import {teamsOf} from '@hitoase/contract/matches';
import fc from 'fast-check';
import {apply, drawn, matchDays} from '../../../../../test/harness/matchDay';
import {reinstate, withdraw} from './entries';
import {NO_RESULT} from './outcomes';
import {saveScore} from './results';
import {settle} from './settle';

const between = ({matches}, pair) =>
  matches.find(match => [...pair].every(id => teamsOf(match).includes(id)));
const entry = ({entries}, id) => entries.find(({teamId}) => teamId === id);

/** Plays lines such as "A 2-1 B", or withdraws the team of a line such as "A". */
const play = (start, ...lines) =>
  lines.reduce((state, line) => {
    const [one, ours, theirs, other] = line.split(/[ -]/);
    if (!other) {
      return apply(state, withdraw, entry(state, one));
    }
    const match = between(state, one + other);
    const goals = {[one]: Number(ours), [other]: Number(theirs)};
    const [homeScore, awayScore] = teamsOf(match).map(id => goals[id]);
    return apply(state, saveScore, {...match, homeScore, awayScore});
  }, start);

const column = ({standings}, name) => standings.map(row => row[name]).join(' ');

describe('a league', () => {
  test('ranks a team that has not played above one that lost', () => {
    const state = play(drawn('league', 3), 'A 2-1 B');

    expect(column(state, 'teamId')).toBe('A C B');
    expect(column(state, 'played')).toBe('1 0 1');
    expect(column(state, 'points')).toBe('3 0 0');
  });

  test('separates level teams by goals for', () => {
    const state = play(drawn('league', 3), 'A 1-0 C', 'B 3-2 C', 'A 0-0 B');

    expect(column(state, 'teamId')).toBe('B A C');
    expect(column(state, 'byName')).toBe('false false false');
    expect(state).toMatchObject({status: 'finished', championTeamId: 'B'});
  });

  test('falls back on Japanese order, and says so', () => {
    const state = play(drawn('league', 5), 'A 1-0 B');
    const names = {C: 'さくら', D: 'カモメ', E: 'あおば'};
    const entries = state.entries.map(team => ({
      ...team,
      teamName: names[team.teamId] ?? team.teamName,
    }));
    const renamed = settle({...state, entries});

    expect(column(renamed, 'teamId')).toBe('A E D C B');
    expect(column(renamed, 'byName')).toBe('false true true true false');
  });

  test('keeps a withdrawn team’s results and gives the rest away 3–0', () => {
    const state = play(drawn('league', 4), 'A 2-1 C', 'A', 'B');

    expect(between(state, 'AB').outcome).toBe('void');
    expect(column(state, 'teamId')).toBe('D C A B');
    expect(column(state, 'played')).toBe('2 2 2 2');
    expect(column(state, 'goalsFor')).toBe('6 4 2 0');
  });
});

describe('a knockout', () => {
  test('places the losers of a round together', () => {
    const state = play(drawn('knockout', 5), 'D 0-1 E', 'B 1-0 C');
    const ended = play(state, 'A 0-1 E', 'E 2-0 B');

    expect(column(state, 'rank')).toBe('   3 5');
    expect(column(ended, 'teamId')).toBe('E B A C D');
    expect(column(ended, 'rank')).toBe('1 2 3 3 5');
  });

  test('gives the next opponent of two withdrawn teams the walkover', () => {
    const state = play(drawn('knockout', 4), 'A', 'D', 'B 0-1 C');

    expect(state.matches.map(({outcome}) => outcome)).toEqual([
      'void',
      'played',
      'withdrawal',
    ]);
    expect(state.championTeamId).toBe('C');
    expect(play(state, 'B 2-1 C').championTeamId).toBe('B');
  });

  test('keeps the walkover of a team that played on before withdrawing', () => {
    const state = play(drawn('knockout', 8), 'H', 'D 1-0 E', 'A 1-0 D', 'A');
    const back = {entryId: entry(state, 'H').id};

    expect(between(state, 'AH').winnerTeamId).toBe('A');
    expect(() => apply(state, reinstate, back)).toThrow('next-match-done');
  });
});

/** Only the draw, the entered results and the withdrawals are left. */
const facts = state => ({
  ...state,
  status: 'running',
  standings: [],
  championTeamId: null,
  matches: state.matches.map(match =>
    match.enteredAt || match.outcome === 'bye'
      ? match
      : {
          ...match,
          ...NO_RESULT,
          ...(state.format === 'knockout' &&
            match.round > 1 && {homeTeamId: null, awayTeamId: null}),
        },
  ),
});
const unversioned = state =>
  JSON.stringify(state).replace(/"version":\d+/g, '');

function tally({matches}, id) {
  const lines = matches
    .filter(match => match.homeScore !== null && teamsOf(match).includes(id))
    .map(({homeTeamId, homeScore, awayScore}) =>
      homeTeamId === id ? [homeScore, awayScore] : [awayScore, homeScore],
    );
  const sum = valueOf => lines.reduce((all, line) => all + valueOf(...line), 0);
  return [
    sum((ours, theirs) => [0, 1, 3][Math.sign(ours - theirs) + 1]),
    sum((ours, theirs) => ours - theirs),
    sum(ours => ours),
  ];
}

test('any sequence of changes equals a recomputation from scratch', () => {
  fc.assert(
    fc.property(matchDays, states => {
      const underWay = states.filter(({status}) => status !== 'entry');
      for (const state of underWay) {
        expect(unversioned(settle(facts(state)))).toBe(unversioned(state));
      }

      const last = underWay.at(-1);
      const table = last.format === 'league' ? last.standings : [];
      expect(
        table.map(row => [
          row.points,
          row.goalsFor - row.goalsAgainst,
          row.goalsFor,
        ]),
      ).toEqual(
        table
          .map(({teamId}) => tally(last, teamId))
          .sort((a, b) => b[0] - a[0] || b[1] - a[1] || b[2] - a[2]),
      );
    }),
    {seed: 3, numRuns: 150},
  );
});
