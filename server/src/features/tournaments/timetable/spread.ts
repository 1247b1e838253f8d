import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {sides, type Match} from '@hitoase/contract/matches';

const seedsOf = (match: Match): number[] =>
  sides.flatMap(side => {
    const source = match[`${side}Source`];
    return source?.kind === 'seed' ? source.seed : [];
  });

/**
 * A group's matches, so that the shortest rest is as long as it can be. An even
 * group is drawn that way. An odd one takes Walecki's order: one entrant stands
 * in the middle of a ring of the others, who pair off across a turning axis.
 */
function withLongestRests(group: Match[]): Match[] {
  const seeds = sortBy(uniq(group.flatMap(seedsOf)));
  if (seeds.length % 2 === 0) {
    return sortBy(group, 'round', 'position');
  }
  const ring = seeds.length - 1;
  return sortBy(group, match => {
    const [one = 0, other = one] = seedsOf(match)
      .map(seed => seeds.indexOf(seed))
      .filter(place => place < ring);
    const secondLeg = match.round > seeds.length;
    const axis = ((one + other) % ring) + (secondLeg ? ring : 0);
    const width = Math.abs(one - other);
    const alongAxis = axis === one + other ? width : ring - width;
    return axis * seeds.length + alongAxis;
  });
}

/** Spreads each group's matches evenly, so that all groups end together. Play-offs follow. */
export function spreadOut(matches: Match[], toPlay: Match[]): Match[] {
  const waiting = new Set(toPlay);
  const groups = groupBy(
    matches.filter(({stage, group}) => stage === 0 && group !== null),
    'group',
  );
  const progress = new Map(
    Object.values(groups).flatMap(group =>
      withLongestRests(group)
        .filter(match => waiting.has(match))
        .map((match, index, {length}) => [match, (index + 0.5) / length]),
    ),
  );
  return sortBy(toPlay, match => progress.get(match) ?? match.number);
}
