import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import {drawn, SIZES} from '../../../test/harness/matchDay';
import {sides, teamsOf} from '../matches';
import {fitProblem} from './fit';
import {DEFAULT_RULES} from './rules';

const pairs = matches => matches.map(match => teamsOf(match).join(''));
const roundsOf = ({matches}) =>
  Object.values(groupBy(matches, 'round')).map(round => round.flatMap(teamsOf));

/** A play-off's first round, as "A1-B2". "?2.1" is the best runner-up. */
const placeholders = (size, groups, ...playoffs) =>
  drawn('league', size, {
    groups,
    playoffs: playoffs.map(places => ({format: 'knockout', size: places})),
  })
    .matches.filter(({stage, round}) => stage && round === 1)
    .map(match =>
      sides
        .flatMap(side => match[`${side}Source`] ?? [])
        .map(({group, place, rank}) =>
          rank ? `?${place}.${rank}` : 'ABCDEFGH'[group] + place,
        )
        .join('-'),
    )
    .join(' ');

describe('a knockout', () => {
  test('of 5 has D–E and the semi-final B–C both ready', () => {
    const {matches, standings} = drawn('knockout', 5);

    expect(pairs(matches)).toEqual(['A', 'DE', 'B', 'C', 'A', 'BC', '']);
    expect(matches.map(({number}) => number ?? 0)).toEqual([
      0, 1, 0, 0, 2, 3, 4,
    ]);
    expect(standings.map(({played}) => played)).toEqual([0, 0, 0, 0, 0]);
  });

  test('gives its byes to the top seeds', () => {
    for (const size of SIZES) {
      const {matches, entries} = drawn('knockout', size);
      const byes = matches.filter(({outcome}) => outcome === 'bye');
      const top = entries.slice(0, 2 ** Math.ceil(Math.log2(size)) - size);

      expect(pairs(byes).sort()).toEqual(top.map(({teamId}) => teamId));
      expect(matches.length - byes.length).toBe(size - 1);
    }
  });

  test('plays the consolation and the third place before the final', () => {
    const {matches} = drawn('knockout', 8, {
      thirdPlace: true,
      consolation: true,
    });

    expect(matches.map(({number}) => number)).toEqual([
      1, 2, 3, 4, 7, 8, 11, 10, 5, 6, 9,
    ]);
  });
});

describe('a league', () => {
  test('has all meet once, once a round, home and away in balance', () => {
    for (const size of SIZES) {
      const state = drawn('league', size);
      const {matches, entries} = state;
      const rounds = roundsOf(state);
      const meetings = matches.map(match => teamsOf(match).sort().join());
      const atHome = countBy(matches, 'homeTeamId');
      const homeLeads = entries.map(
        ({teamId}) => 2 * (atHome[teamId] ?? 0) - (size - 1),
      );

      expect(new Set(meetings).size).toBe((size * (size - 1)) / 2);
      expect(meetings).toHaveLength((size * (size - 1)) / 2);
      expect(rounds).toHaveLength(size - 1 + (size % 2));
      expect(rounds).toEqual(rounds.map(teams => [...new Set(teams)]));
      expect(Math.max(...homeLeads.map(Math.abs))).toBe((size - 1) % 2);
    }
  });

  test('snakes the seeds into its groups', () => {
    const {standings} = drawn('league', 8, {groups: 3});

    expect(standings.map(({group, teamId}) => group + teamId).join(' ')).toBe(
      '0A 0F 0G 1B 1E 1H 2C 2D',
    );
  });

  test('swaps the sides in a second leg', () => {
    expect(pairs(drawn('league', 3, {legs: 2}).matches).join(' ')).toBe(
      'CB AC BA BC CA AB',
    );
  });

  test('gives each the same number of different opponents, wherever that can be', () => {
    for (const size of range(2, 14)) {
      for (const matchesEach of range(1, size + 1)) {
        if (matchesEach === size || (size * matchesEach) % 2) {
          expect(fitProblem({...DEFAULT_RULES, matchesEach}, size).code).toBe(
            'uneven-matches',
          );
          continue;
        }
        const state = drawn('league', size, {matchesEach});
        const meetings = state.matches.map(match => teamsOf(match).sort());

        expect(Object.values(countBy(meetings.flat()))).toEqual(
          Array(size).fill(matchesEach),
        );
        expect(new Set(meetings.map(String)).size).toBe(meetings.length);
        expect(roundsOf(state)).toEqual(
          roundsOf(state).map(teams => [...new Set(teams)]),
        );
      }
    }
  });
});

test.each([
  [[8, 2, 4], 'A1-B2 B1-A2'],
  [[8, 2, 2, 2, 2, 2], 'A1-B1 A2-B2 A3-B3 A4-B4'],
  [[12, 3, 4], 'A1-?2.1 C1-B1'],
  [[12, 3, 6], '?1.1 B2-A2 ?1.2 ?1.3-C2'],
  [[16, 4, 8, 8], 'A1-B2 C1-D2 B1-A2 D1-C2 A3-B4 C3-D4 B3-A4 D3-C4'],
  [[32, 8, 16], 'A1-B2 C1-D2 E1-F2 G1-H2 B1-A2 D1-C2 F1-E2 H1-G2'],
])('entrants, groups and play-offs of %j are drawn as %s', (plan, first) =>
  expect(placeholders(...plan)).toBe(first),
);
