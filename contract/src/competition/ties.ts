// The ties in which only a name separates entrants, and it matters.
import uniq from 'lodash/uniq';
import {
  entryOfTeam,
  hasLeftStage,
  type Standing,
  type TournamentState,
} from '../tournamentState';
import {hasTable} from './formats';
import {playoffPlaces} from './playoffs';
import {rowsByPlace} from './ranking';

/** Groups neighbouring rows that are separated only by one of these reasons. */
export function tiesBy(
  rows: Standing[],
  ...reasons: Array<Standing['aheadOn']>
): Standing[][] {
  const runs: Standing[][] = [[]];
  for (const row of rows) {
    runs.at(-1)?.push(row);
    if (!reasons.includes(row.aheadOn)) {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 1);
}

/** The ties that matter: those whose entrants would get different values from `prizeAt`. */
function tiesOver(
  state: TournamentState,
  stage: number,
  prizeAt: (index: number, placeInGroup?: number) => unknown,
): Standing[][] {
  const rows = state.standings.filter(row => row.stage === stage);
  const byPlace = rowsByPlace(state, rows);
  const line = byPlace.flatMap((equals, place) =>
    equals.map(({teamId}) => ({teamId, place})),
  );
  const matters = (tie: Standing[], inGroup: boolean): boolean =>
    uniq(
      line.flatMap(({teamId, place}, index) =>
        tie.some(row => row.teamId === teamId) &&
        !hasLeftStage(entryOfTeam(state, teamId), stage)
          ? [prizeAt(index, inGroup ? place : undefined)]
          : [],
      ),
    ).length > 1;

  const inGroups = tiesBy(rows, 'name').filter(tie => matters(tie, true));
  // Ties inside a group come first, as they decide who is compared across groups.
  return inGroups.length > 0
    ? inGroups
    : byPlace
        .flatMap(equals => tiesBy(equals, 'name'))
        .filter(tie => matters(tie, false));
}

/** Ties that decide who goes on, to which play-off, or against whom. */
export function playoffTies(state: TournamentState): Standing[][] {
  const places = playoffPlaces(state.rules);
  return tiesOver(state, 0, (index, placeInGroup) => {
    const {stage, hasBye} = places[index] ?? {};
    const allMeet =
      !stage ||
      hasTable(state, stage) ||
      state.rules.playoffs[stage - 1]?.size === 2;
    return [stage, hasBye, allMeet || placeInGroup].join();
  });
}

/** The tie that decided the champion, if one did. */
export function titleTies(state: TournamentState): Standing[][] {
  const stages = state.standings
    .filter(({teamId, played}) => teamId === state.championTeamId && played)
    .map(({stage}) => stage);
  const last = stages.at(-1);
  return last !== undefined && hasTable(state, last)
    ? tiesOver(state, last, index => index === 0)
    : [];
}
