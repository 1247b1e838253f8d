// Whether a plan can be played by this many entrants.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type {Problem} from '../tournamentRefusals';
import {groupSizes} from './league';
import {placesAbove} from './playoffs';
import type {Rules} from './rules';

const comesOutEven = (matchesEach: number, size: number): boolean =>
  matchesEach < size && (matchesEach * size) % 2 === 0;

export function fitProblem(
  {groups, matchesEach, playoffs}: Rules,
  entrants: number,
): Problem | undefined {
  const field = 'rules';
  const places = sumBy(playoffs, 'size');
  const size = groupSizes(entrants, groups).find(
    one => matchesEach && !comesOutEven(matchesEach, one),
  );
  if (groups * 2 > entrants) {
    const words = {groups, needed: groups * 2, entrants};
    return {code: 'too-many-groups', field, words};
  }
  if (places > entrants) {
    return {code: 'playoffs-too-large', field, words: {places, entrants}};
  }
  return matchesEach && size
    ? {code: 'uneven-matches', field, words: {matchesEach, size}}
    : undefined;
}

/** The rules changed as little as it takes to fit. */
export function nearestFit(rules: Rules, entrants: number): Rules {
  const groups = Math.min(rules.groups, Math.floor(entrants / 2));
  const sizes = groupSizes(entrants, groups);
  const even = range(entrants, 0).filter(each =>
    sizes.every(size => comesOutEven(each, size)),
  );
  const {matchesEach} = rules;
  return {
    ...rules,
    groups,
    matchesEach:
      matchesEach &&
      (minBy(even, each => Math.abs(each - matchesEach)) ?? null),
    playoffs: rules.playoffs
      .map(({format, size}, index) => ({
        format,
        size: Math.min(size, entrants - placesAbove(rules, index + 1)),
      }))
      .filter(({size}) => size > 1),
  };
}
