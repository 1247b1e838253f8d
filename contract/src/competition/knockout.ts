import chunk from 'lodash/chunk';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {
  feederOf,
  isThirdPlaceMatch,
  roundCount,
  sides,
  teamsOf,
  type Fixture,
  type Match,
  type PlaceSource,
  type Source,
} from '../matches';
import {swapped} from '../swapped';
import {entryOfTeam, type TournamentState} from '../tournamentState';
import type {Format} from './format';

const bracketSize = (entrants: number): number =>
  2 ** Math.ceil(Math.log2(entrants));

const countByes = (entrants: number): number =>
  bracketSize(entrants) - entrants;

/** Seeds from 0, top to bottom, so that the best two meet only in the final. */
const seedOrder = (size: number): number[] =>
  size <= 1
    ? [0]
    : seedOrder(size / 2).flatMap(seed => [seed, size - 1 - seed]);

const pair: Format['pair'] = (entrants, {thirdPlace}, newId) => {
  const rounds: Fixture[][] = [];
  let slots = seedOrder(bracketSize(entrants.length)).map(
    seed => entrants[seed] ?? null,
  );
  for (let round = 1; 2 ** round <= bracketSize(entrants.length); round++) {
    const fixtures = chunk(slots, 2).map(
      ([homeSource = null, awaySource = null], position): Fixture => ({
        id: newId(),
        group: null,
        round,
        position,
        homeSource,
        awaySource,
      }),
    );
    const from = (kind: 'winner' | 'loser'): Source[] =>
      fixtures.map(({id}) => ({kind, matchId: id}));
    // Of three entrants, one semi-final is a bye and has no loser.
    const losersPlayOn =
      thirdPlace && fixtures.length === 2 && entrants.length > 3;
    slots = [...from('winner'), ...(losersPlayOn ? from('loser') : [])];
    rounds.push(fixtures);
  }
  return rounds.flat();
};

/**
 * The consolation bracket's entrants: those who lose their first match. After a
 * bye, the first match is in round two, so that place is filled only if the team
 * with the bye loses. Such places are seeded last, where an empty one becomes a
 * bye. The loser of the final is the runner-up and gets no place.
 */
export function firstMatchLosers(bracket: Fixture[]): Source[] {
  const losers = bracket.flatMap(fixture => {
    const [first, second] = sides.filter(
      side => !feederOf(bracket, fixture, side)?.awaySource,
    );
    const loser = {kind: 'loser', matchId: fixture.id} as const;
    return first && fixture.awaySource && fixture.round < roundCount(bracket)
      ? {...loser, ...(!second && {onlySide: first})}
      : [];
  });
  return sortBy(losers, loser => 'onlySide' in loser);
}

/**
 * Pairs neighbouring groups, A1 with B2 and B1 with A2, in opposite halves. Down
 * the bracket, the first place runs A C B D, the next B D A C, and so on.
 */
function seedByLetter(places: PlaceSource[]): PlaceSource[] {
  const seeds = [...places];
  const topToBottom = seedOrder(bracketSize(places.length));
  Object.values(groupBy(places, 'place')).forEach((equals, turn) => {
    const lettered = equals.filter(({group}) => group !== null);
    const slots = topToBottom.filter(slot =>
      lettered.some(place => place === places[slot]),
    );
    sortBy(lettered, ({group}) => (Number(group) + turn) % 2).forEach(
      (place, index) => (seeds[Number(slots[index])] = place),
    );
  });
  return seeds;
}

function separate(drawn: PlaceSource[]): PlaceSource[] {
  const size = bracketSize(drawn.length);
  let seeds = drawn;
  const hasBye = (one: PlaceSource): boolean =>
    seeds.indexOf(one) < countByes(drawn.length);
  function firstOpponent(one: PlaceSource): PlaceSource | undefined {
    const other =
      seeds[(hasBye(one) ? size / 2 : size) - 1 - seeds.indexOf(one)];
    return other && hasBye(other) === hasBye(one) ? other : undefined;
  }

  for (const one of drawn.filter(({group}) => group !== null)) {
    const opponent = firstOpponent(one);
    if (opponent?.group === one.group) {
      const substitutes = seeds.filter(
        other =>
          hasBye(other) === hasBye(one) &&
          other.group !== one.group &&
          firstOpponent(other)?.group !== one.group,
      );
      const swaps = substitutes.flatMap(b =>
        [opponent, one].map(a => ({a, b})),
      );
      const [nearest] = sortBy(
        swaps,
        ({a, b}) => Math.abs(a.place - b.place),
        ({a, b}) => Math.abs(seeds.indexOf(a) - seeds.indexOf(b)),
      );
      if (nearest) {
        seeds = swapped(seeds, nearest.a, nearest.b);
      }
    }
  }
  return seeds;
}

/** The losers of a round share a rank. It is null for one who can still win. */
function rankOf(
  state: TournamentState,
  matches: Match[],
  teamId: string,
): number | null {
  // Every row's entrant is in one of the bracket's matches.
  const last = findLast(matches, match =>
    teamsOf(match).includes(teamId),
  ) as Match;
  const isOut =
    last.status === 'done'
      ? last.winnerTeamId !== teamId
      : entryOfTeam(state, teamId)?.withdrawn;
  if (isThirdPlaceMatch(matches, last)) {
    return isOut ? 4 : 3;
  }
  if (isOut) {
    return 2 ** (roundCount(matches) - last.round) + 1;
  }
  return last.status === 'done' ? 1 : null;
}

export const knockout: Format = {
  hasTable: false,
  unusedRules: ['groups', 'legs', 'matchesEach', 'playoffs'],
  countByes,
  seed: seedByLetter,
  separate,
  pair,
  rank: (state, rows, matches) =>
    sortBy(
      rows.map(row => ({...row, rank: rankOf(state, matches, row.teamId)})),
      ({rank}) => rank ?? 0,
    ),
  place: (_, rows) => rows.map(({teamId, rank}) => ({teamId, rank: rank ?? 1})),
};
