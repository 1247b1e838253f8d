// The few plans that most tournaments follow, each shaped for a number of entrants.
import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';
import {keysOf} from '../keysOf';
import {sides, upcomingMatches, type Match, type Side} from '../matches';
import {drawMatches} from './draw';
import {placesAbove} from './playoffs';
import {DEFAULT_RULES, type Plan, type Playoff, type Rules} from './rules';
import {intoWaves} from './waves';

type Shape = Pick<Plan, 'format'> & Partial<Rules>;

const FEWEST_FOR_GROUPS = 6;
const groupsFor = (entrants: number): number => Math.ceil(entrants / 4);

/** One play-off for each group place. A single entrant left over joins the last one. */
function playoffsByPlace(entrants: number): Playoff[] {
  const groups = groupsFor(entrants);
  return range(0, entrants - 1, groups).map(above => {
    const size = entrants - above <= groups + 1 ? entrants - above : groups;
    return {format: size === 3 ? 'league' : 'knockout', size};
  });
}

const shapes = {
  'groups-knockout': entrants =>
    entrants >= FEWEST_FOR_GROUPS && {
      format: 'league',
      groups: groupsFor(entrants),
      playoffs: [
        {
          format: 'knockout',
          size: 2 ** Math.floor(Math.log2(groupsFor(entrants) * 2)),
        },
      ],
      thirdPlace: true,
    },
  'groups-placement': entrants =>
    entrants >= FEWEST_FOR_GROUPS && {
      format: 'league',
      groups: groupsFor(entrants),
      playoffs: playoffsByPlace(entrants),
    },
  'league-final': entrants =>
    entrants > 2 &&
    entrants < FEWEST_FOR_GROUPS && {
      format: 'league',
      playoffs: [{format: 'knockout', size: 2}],
    },
  league: () => ({format: 'league'}),
  knockout: () => ({format: 'knockout'}),
} satisfies Record<string, (entrants: number) => Shape | false>;

export type PlanName = keyof typeof shapes;

export interface NamedPlan extends Plan {
  name: PlanName;
}

export const commonPlans = (entrants: number): NamedPlan[] =>
  keysOf(shapes).flatMap(name => {
    const shape: Shape | false = shapes[name](entrants);
    if (!shape) {
      return [];
    }
    const {format, ...structure} = shape;
    return {name, format, rules: {...DEFAULT_RULES, ...structure}};
  });

/** Whether two plans have the same groups and play-offs. */
export const sameStages = (a: Plan, b: Plan): boolean =>
  a.format === b.format &&
  a.rules.groups === b.rules.groups &&
  isEqual(a.rules.playoffs, b.rules.playoffs);

export interface Workload {
  matches: number;
  /** How many matches one entrant plays. */
  fewest: number;
  most: number;
  /** The length of the whole tournament, counted in match slots. */
  waves: number;
}

/** How many matches an entrant may play from this side of this match on. */
function runsFrom(matches: Match[], match: Match, side: Side): number[] {
  const onward = (kind: string): number[] => {
    const runs = matches.flatMap(next =>
      sides.flatMap(nextSide => {
        const source = next[`${nextSide}Source`];
        return source?.kind === kind &&
          'matchId' in source &&
          source.matchId === match.id &&
          (source.onlySide ?? side) === side
          ? runsFrom(matches, next, nextSide)
          : [];
      }),
    );
    return runs.length > 0 ? runs : [0];
  };
  return match.awaySource
    ? [...onward('winner'), ...onward('loser')].map(run => run + 1)
    : onward('winner');
}

/** How many matches an entrant of this stage may play in it, and in a consolation. */
function runsOfStage(matches: Match[], stage: number): number[] {
  const starts = matches.flatMap(match =>
    sides.flatMap(side => {
      const source = match[`${side}Source`];
      return match.stage === stage && source && 'seed' in source
        ? {match, side, seed: source.seed}
        : [];
    }),
  );
  return starts[0]?.match.group === null
    ? starts.flatMap(({match, side}) => runsFrom(matches, match, side))
    : Object.values(countBy(starts, 'seed'));
}

/** The plan must fit this many entrants. */
export function workloadOf(
  plan: Plan,
  entrants: number,
  courts: number,
): Workload {
  const {playoffs} = plan.rules;
  const drawn = drawMatches({...plan, id: ''}, entrants, uniqueId);
  const first = runsOfStage(drawn, 0);
  const later = playoffs.flatMap((_, index) => runsOfStage(drawn, index + 1));
  const allGoOn = placesAbove(plan.rules, playoffs.length + 1) === entrants;
  return {
    matches: drawn.filter(({number}) => number).length,
    fewest: Math.min(...first) + (allGoOn ? Math.min(...later) : 0),
    most: Math.max(...first) + Math.max(0, ...later),
    waves: intoWaves(drawn, courts, upcomingMatches(drawn)).length,
  };
}
