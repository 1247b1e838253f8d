import {byRound, teamsOf} from '@hitoase/contract/matches';
import {drawn, SIZES} from '../../../../../test/harness/matchDay';

const pairs = round => round.map(match => teamsOf(match).join(''));

test('of 6 teams, A and B have byes', () => {
  const [first] = byRound(drawn('knockout', 6).matches);

  expect(pairs(first)).toEqual(['A', 'DE', 'B', 'CF']);
});

test('of 5 teams, D–E and the semi-final B–C are both ready', () => {
  const {matches, standings} = drawn('knockout', 5);

  expect(pairs(matches)).toEqual(['A', 'DE', 'B', 'C', 'A', 'BC', '']);
  expect(matches.map(({number}) => number ?? 0)).toEqual([0, 1, 0, 0, 2, 3, 4]);
  expect(standings.map(({played}) => played)).toEqual([0, 0, 0, 0, 0]);
});

test('in every knockout, the byes go to the top seeds', () => {
  for (const size of SIZES) {
    const {matches, entries} = drawn('knockout', size);
    const byes = matches.filter(({outcome}) => outcome === 'bye');
    const top = entries.slice(0, 2 ** Math.ceil(Math.log2(size)) - size);

    expect(pairs(byes).sort()).toEqual(top.map(({teamId}) => teamId));
    expect(matches.length - byes.length).toBe(size - 1);
  }
});

test('in every league, all meet once, once a round, home and away in balance', () => {
  for (const size of SIZES) {
    const {matches, entries} = drawn('league', size);
    const rounds = byRound(matches).map(round => round.flatMap(teamsOf));
    const meetings = matches.map(match => teamsOf(match).sort().join());
    const homeLeads = entries.map(
      ({teamId}) =>
        2 * matches.filter(({homeTeamId}) => homeTeamId === teamId).length -
        (size - 1),
    );

    expect(meetings).toHaveLength((size * (size - 1)) / 2);
    expect(meetings).toEqual([...new Set(meetings)]);
    expect(rounds).toHaveLength(size - 1 + (size % 2));
    expect(rounds).toEqual(rounds.map(teams => [...new Set(teams)]));
    expect(Math.max(...homeLeads.map(Math.abs))).toBe((size - 1) % 2);
  }
});
