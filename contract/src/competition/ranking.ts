import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';
import type {Match} from '../matches';
import {
  entryOfTeam,
  hasLeftStage,
  type Standing,
  type TournamentState,
} from '../tournamentState';
import {recordsOf} from './records';
import type {Statistic, Tiebreak} from './rules';

/** Kept as a fraction so that it compares exactly. The higher one ranks first. */
type SortKey = [numerator: number, denominator: number];

interface Criterion {
  /** Null for a criterion that the table doesn't explain, such as points. */
  name: Standing['aheadOn'];
  sortKeysOf(tied: Standing[]): SortKey[];
}

const compare = ([a, b]: SortKey, [c, d]: SortKey): number => c * b - a * d;

const ratio = (won: number, lost: number): SortKey =>
  lost === 0 ? [1, 0] : [won, lost];

/** `per` is 1 for totals, or the matches played when groups are compared. */
const sortKeys: Record<
  Statistic | 'points',
  (row: Standing, per: number) => SortKey
> = {
  points: (row, per) => [row.points, per],
  wins: (row, per) => [row.won, per],
  difference: (row, per) => [row.goalsFor - row.goalsAgainst, per],
  scored: (row, per) => [row.goalsFor, per],
  conceded: (row, per) => [-row.goalsAgainst, per],
  ratio: row => ratio(row.goalsFor, row.goalsAgainst),
  'set-difference': (row, per) => [row.setsFor - row.setsAgainst, per],
  'set-ratio': row => ratio(row.setsFor, row.setsAgainst),
};

export const isHeadToHead = (tiebreak: Tiebreak): boolean =>
  tiebreak.startsWith('head-to-head');

export const statisticOf = (tiebreak: Tiebreak): Statistic | 'points' =>
  (tiebreak.replace(/^head-to-head-?/, '') as Statistic | '') || 'points';

const by = (
  name: Criterion['name'],
  sortKeyOf: (row: Standing) => SortKey,
): Criterion => ({name, sortKeysOf: tied => tied.map(sortKeyOf)});

/** The organiser's order, and failing that the names at the draw. */
const finalTiebreaks = (state: TournamentState): Criterion[] => [
  {
    name: 'organiser',
    sortKeysOf(tied) {
      const given = state.tieOrders.find(({stage, teamIds}) =>
        tied.every(row => row.stage === stage && teamIds.includes(row.teamId)),
      );
      return tied.map(row => [-(given?.teamIds.indexOf(row.teamId) ?? 0), 1]);
    },
  },
  by('name', row => [-(entryOfTeam(state, row.teamId)?.nameRank ?? 0), 1]),
];

/** Whenever a criterion separates some, those still level start from the first again. */
function order(tied: Standing[], criteria: Criterion[]): Standing[] {
  for (const {name, sortKeysOf} of tied.length > 1 ? criteria : []) {
    const all = sortKeysOf(tied);
    const ahead = all.map(
      key => all.filter(other => compare(key, other) > 0).length,
    );
    const levels = Object.values(
      groupBy(tied, row => ahead[tied.indexOf(row)]),
    );
    if (levels.length > 1) {
      return levels.flatMap(level =>
        order(level, criteria).map((row, index) =>
          index === level.length - 1 && level !== levels.at(-1)
            ? {...row, aheadOn: name}
            : row,
        ),
      );
    }
  }
  return tied.map(row => ({...row, aheadOn: null}));
}

export function rankGroup(
  state: TournamentState,
  rows: Standing[],
  matches: Match[],
): Standing[] {
  const {rules} = state;
  function headToHeadRecords(tied: Standing[]): Standing[] {
    const ids = new Set<string | null>(tied.map(({teamId}) => teamId));
    const meetings = matches.filter(
      ({homeTeamId, awayTeamId}) => ids.has(homeTeamId) && ids.has(awayTeamId),
    );
    return recordsOf(tied, meetings, rules);
  }
  const criteria: Criterion[] = [
    by(null, row => sortKeys.points(row, 1)),
    ...rules.tiebreaks.map(name => ({
      name,
      sortKeysOf: (tied: Standing[]) =>
        (isHeadToHead(name) ? headToHeadRecords(tied) : tied).map(row =>
          sortKeys[statisticOf(name)](row, 1),
        ),
    })),
    ...finalTiebreaks(state),
  ];
  const [annulled, counted] = partition(rows, ({teamId, stage}) => {
    const entry = entryOfTeam(state, teamId);
    return entry?.annulled && hasLeftStage(entry, stage);
  });

  return [...order(counted, criteria), ...annulled].map((row, index, all) => ({
    ...row,
    rank: index + 1,
    byName: row.aheadOn === 'name' || all[index - 1]?.aheadOn === 'name',
  }));
}

/**
 * A league stage's group winners, then its runners-up, and so on, each ordered
 * by their records per match. Those who withdrew give way to those who stayed.
 */
export function rowsByPlace(
  state: TournamentState,
  rows: Standing[],
): Standing[][] {
  const hasLeft = ({teamId, stage}: Standing): boolean =>
    hasLeftStage(entryOfTeam(state, teamId), stage);
  const criteria = [
    by(null, row => [hasLeft(row) ? 0 : 1, 1]),
    by(null, row => sortKeys.points(row, row.played || 1)),
    ...state.rules.tiebreaks
      .filter(name => !isHeadToHead(name))
      .map(name =>
        by(name, row => sortKeys[statisticOf(name)](row, row.played || 1)),
      ),
    ...finalTiebreaks(state),
  ];
  const groups = Object.values(groupBy(sortBy(rows, hasLeft), 'group'));
  return zip(...groups).map(equals =>
    order(
      equals.filter(row => row !== undefined),
      criteria,
    ),
  );
}
