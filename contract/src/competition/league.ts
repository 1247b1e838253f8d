import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import type {Source} from '../matches';
import type {Format} from './format';
import {rankGroup, rowsByPlace} from './ranking';
import type {Rules} from './rules';

type Pair = [home: Source, away: Source];

const swapSides = ([home, away]: Pair): Pair => [away, home];

/** Deals the seeds into groups: A B C C B A. */
function snake<Seed>(seeds: Seed[], groups: number): Seed[][] {
  const groupOrder = [...range(groups), ...range(groups).reverse()];
  return range(groups).map(group =>
    seeds.filter((_, index) => groupOrder[index % groupOrder.length] === group),
  );
}

export const groupSizes = (entrants: number, groups: number): number[] =>
  snake(range(entrants), groups).map(({length}) => length);

/**
 * The circle method: an odd number of entrants stand in a ring and pair off
 * across it. The one left over meets the one in the middle, or else rests.
 */
function roundRobin(entrants: Source[], matchesEach: number): Pair[] {
  const ring = [...entrants];
  const middle = ring.length % 2 === 0 ? ring.pop() : undefined;
  // For fewer matches, an even group plays fewer rotations, and an odd one drops
  // the pairs that are furthest apart.
  const rotations = range(middle ? matchesEach : ring.length);
  const steps = range((middle ? ring.length + 1 : matchesEach + 2) / 2);

  return rotations.flatMap(rotation =>
    steps.flatMap(step => {
      const one = ring.at((rotation + step) % ring.length);
      const other =
        step === 0 ? middle : ring.at((rotation - step) % ring.length);
      const pairs: Pair[] = one && other ? [[one, other]] : [];
      // Swapping every other pair makes each entrant alternate home and away.
      return (step || rotation) % 2 === 0 ? pairs : pairs.map(swapSides);
    }),
  );
}

/** Puts each pair in the first round in which both are free. */
function intoRounds(pairs: Pair[]): Pair[][] {
  const rounds: Array<{pairs: Pair[]; busy: Set<Source>}> = [];
  for (const pair of pairs) {
    const free = rounds.find(({busy}) => !pair.some(one => busy.has(one)));
    if (free) {
      free.pairs.push(pair);
      pair.forEach(one => free.busy.add(one));
    } else {
      rounds.push({pairs: [pair], busy: new Set(pair)});
    }
  }
  return rounds.map(round => round.pairs);
}

function groupRounds(members: Source[], {legs, matchesEach}: Rules): Pair[][] {
  const leg = intoRounds(
    roundRobin(members, matchesEach ?? members.length - 1),
  );
  return legs === 1 ? leg : [...leg, ...leg.map(pairs => pairs.map(swapSides))];
}

export const league: Format = {
  hasTable: true,
  unusedRules: ['consolation'],
  countByes: () => 0,
  seed: places => places,
  separate: seeds => seeds,
  pair(entrants, rules, newId) {
    const meetings = snake(entrants, rules.groups).flatMap((members, group) =>
      groupRounds(members, rules).flatMap((pairs, index) =>
        pairs.map(([homeSource, awaySource]) => ({
          group,
          round: index + 1,
          homeSource,
          awaySource,
        })),
      ),
    );
    return Object.values(groupBy(meetings, 'round')).flatMap(round =>
      round.map((meeting, position) => ({...meeting, id: newId(), position})),
    );
  },
  rank: rankGroup,
  place: (state, rows) =>
    rowsByPlace(state, rows)
      .flat()
      .map(({teamId}, index) => ({teamId, rank: index + 1})),
};
