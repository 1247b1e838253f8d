import fc from 'fast-check';
import countBy from 'lodash/countBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {
  apply,
  matchDays,
  ready,
  scoreFor,
  tournaments,
  towardsPlayoffs,
} from '../../../test/harness/matchDay';
import {teamsOf} from '../matches';
import {drawMatches} from './draw';
import {recompute} from './recompute';
import {NO_RESULT, playedResult} from './results';

/** A tournament played to its end, all that is ready at a time. */
const finished = fc
  .tuple(tournaments, fc.infiniteStream(fc.nat(3)))
  .map(([first, numbers]) => {
    const three = () => [0, 1, 2].map(() => numbers.next().value);
    function playRound(state) {
      const due = new Set(ready(state));
      const matches = state.matches.map(match =>
        due.has(match)
          ? {
              ...match,
              ...playedResult(match, scoreFor(state, match, three())),
              enteredAt: 'now',
            }
          : match,
      );
      return due.size > 0 ? {...state, matches} : towardsPlayoffs(state);
    }
    let state = first;
    while (state.status !== 'finished') {
      state = apply(state, playRound);
    }
    return state;
  });

function expectOnePlacingEach({placings, entries}) {
  const ranks = placings.map(({rank}) => rank);

  expect(placings.map(({teamId}) => teamId).sort()).toEqual(
    entries.map(({teamId}) => teamId),
  );
  expect(ranks).toEqual(
    ranks.map(rank => ranks.filter(other => other < rank).length + 1),
  );
}

test('everyone gets exactly one placing, and the champion alone is first', () => {
  fc.assert(
    fc.property(finished, state => {
      expectOnePlacingEach(state);
      expect(state.placings.filter(({rank}) => rank === 1)).toEqual([
        {teamId: state.championTeamId, rank: 1},
      ]);
    }),
    {seed: 1, numRuns: 80},
  );
});

test('no two from one group meet first where that can be avoided', () => {
  fc.assert(
    fc.property(finished, ({matches, standings, rules}) => {
      const groupOf = teamId =>
        standings.find(row => row.teamId === teamId).group;
      rules.playoffs.forEach((_, index) => {
        const meetings = matches
          .filter(
            ({stage, round, group}) =>
              stage === index + 1 && round === 1 && group === null,
          )
          .map(match => teamsOf(match).map(groupOf))
          .filter(groups => groups.length === 2);
        // A group with more entrants than there are matches has to double up.
        const largest = Math.max(...Object.values(countBy(meetings.flat())));

        expect(meetings.filter(([one, other]) => one === other)).toHaveLength(
          Math.max(0, largest - meetings.length),
        );
      });
    }),
    {seed: 2, numRuns: 120},
  );
});

test('with a consolation bracket, everyone plays at least twice', () => {
  const consoled = finished.filter(
    ({rules, entries}) => rules.consolation && entries[3],
  );
  fc.assert(
    fc.property(consoled, ({matches, entries}) => {
      const played = countBy(
        matches.filter(({enteredAt}) => enteredAt).flatMap(teamsOf),
      );

      expect(entries.filter(({teamId}) => played[teamId] < 2)).toEqual([]);
    }),
    {seed: 6, numRuns: 15},
  );
});

/** A new draw, given only the entered results, the times and the organiser's decisions. */
function fromScratch(state) {
  const ids = state.matches.map(({id}) => id);
  const matches = drawMatches(state, state.entries.length, () =>
    ids.shift(),
  ).map((match, index) => {
    const stored = state.matches[index];
    const result = pick(
      stored,
      Object.keys(NO_RESULT),
      'homeTeamId',
      'awayTeamId',
    );
    return {
      ...match,
      ...(stored.enteredAt && result),
      ...pick(
        stored,
        'enteredAt',
        'number',
        'startsAt',
        'court',
        'refereeTeamId',
        'version',
      ),
    };
  });
  return recompute({
    ...state,
    matches,
    status: 'running',
    standings: [],
    placings: [],
    championTeamId: null,
  });
}

function pointsOf({matches, rules: {points}}, {teamId, stage}) {
  const own = matches.filter(
    match =>
      match.stage === stage &&
      !match.annulled &&
      teamsOf(match).includes(teamId),
  );
  return sumBy(own, ({outcome, winnerTeamId}) => {
    const losing =
      outcome === 'played' ? points.loss : (points.forfeit ?? points.loss);
    const level = outcome === 'played' ? points.draw : 0;
    return winnerTeamId
      ? winnerTeamId === teamId
        ? points.win
        : losing
      : level;
  });
}

test('any sequence of changes equals a recomputation from scratch', () => {
  fc.assert(
    fc.property(matchDays, states => {
      const underWay = states.filter(({status}) => status !== 'entry');
      for (const state of underWay) {
        expect(JSON.stringify(fromScratch(state))).toBe(JSON.stringify(state));
        if (state.status === 'finished') {
          expectOnePlacingEach(state);
        }
      }

      const last = underWay.at(-1);
      const rows = last.standings.filter(({group}) => group !== null);
      expect(rows.map(({points}) => points)).toEqual(
        rows.map(row => pointsOf(last, row)),
      );
    }),
    {seed: 3, numRuns: 60},
  );
});
