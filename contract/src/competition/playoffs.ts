// After the groups, all entrants are ranked in one list. The first play-off takes
// the top few, the second takes the next few, and so on.
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type {PlaceSource} from '../matches';
import type {Standing} from '../tournamentState';
import {formatOf, formats} from './formats';
import {groupSizes} from './league';
import type {Plan, Rules} from './rules';

/** How many entrants go to the play-offs above this stage. */
export const placesAbove = ({playoffs}: Rules, stage: number): number =>
  sumBy(
    playoffs.filter((_, index) => index + 1 < stage),
    'size',
  );

export interface PlayoffPlace {
  stage: number;
  hasBye: boolean;
}

/** The play-off that each qualifier goes to, from the best qualifier down. */
export const playoffPlaces = ({playoffs}: Rules): PlayoffPlace[] =>
  playoffs.flatMap(({format, size}, index) =>
    range(size).map(seed => ({
      stage: index + 1,
      hasBye: seed < formats[format].countByes(size),
    })),
  );

/**
 * The overall ranking as placeholders, before any match is played. A place is
 * named by its group, such as A1, unless records must be compared across the
 * groups to decide who qualifies or gets a bye.
 */
export function rankedPlaces(rules: Rules, entrants: number): PlaceSource[] {
  const sizes = groupSizes(entrants, rules.groups);
  const ahead = playoffPlaces(rules);
  return range(1, Math.max(...sizes) + 1).flatMap(place => {
    const groups = range(rules.groups).filter(
      group => Number(sizes[group]) >= place,
    );
    const [first, last] = [ahead[0], ahead[groups.length - 1]];
    const alike =
      first?.stage === last?.stage && first?.hasBye === last?.hasBye;
    ahead.splice(0, groups.length);
    return groups.map((group, index): PlaceSource => ({
      kind: 'place',
      place,
      group: alike ? group : null,
      rank: alike ? null : index + 1,
      seed: 0,
    }));
  });
}

/**
 * A play-off's places in seed order. Once the groups are over, `rowOf` tells
 * which group each of the places that records decide has come from.
 */
export function seedPlayoff(
  plan: Plan,
  entrants: number,
  stage: number,
  rowOf?: (place: PlaceSource) => Standing | undefined,
): PlaceSource[] {
  const {seed, separate} = formats[formatOf(plan, stage)];
  const places = rankedPlaces(plan.rules, entrants).slice(
    placesAbove(plan.rules, stage),
    placesAbove(plan.rules, stage + 1),
  );
  const known = separate(seed(places)).map(place => ({
    ...place,
    group: rowOf?.(place)?.group ?? place.group,
  }));
  return separate(known).map((place, index) => ({...place, seed: index + 1}));
}

/** The standing at one place. `byPlace` comes from `rowsByPlace`. */
export const rowAt = (
  byPlace: Standing[][],
  {place, group, rank}: PlaceSource,
): Standing | undefined =>
  byPlace[place - 1]?.find((row, index) =>
    rank ? index === rank - 1 : row.group === group,
  );
