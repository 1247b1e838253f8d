import {recompute} from '@hitoase/contract/competition/recompute';
import type {Match} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import {sameMatch, sameResult, sameTeams} from '../changes';
import {repairTimetable} from '../timetable/repair';
import {assertNoResult} from './guards';

/**
 * A match with a result must keep its teams. One play-off result fixes the
 * entrants of all the play-offs.
 */
function assertResultsKeepTeams(was: Match, match: Match, all: Match[]): void {
  if (!sameTeams(was, match)) {
    const fromGroups = match.homeSource?.kind === 'place';
    assertNoResult(fromGroups ? all.filter(({stage}) => stage) : [match]);
  }
}

/** Recomputes the state that a transition returned. An unchanged state keeps its revision. */
export function nextRevision(
  before: TournamentState,
  wanted: TournamentState,
): TournamentState {
  if (isEqual(wanted, before)) {
    return before;
  }
  const after = recompute({...wanted, revision: before.revision + 1});
  const previous = new Map(before.matches.map(match => [match.id, match]));
  return repairTimetable(before, {
    ...after,
    matches: after.matches.map(match => {
      const was = previous.get(match.id) ?? match;
      const dropsLive = was.live && !(match.live && after.status === 'running');
      if (sameMatch(was, match) && !dropsLive) {
        return was;
      }
      assertResultsKeepTeams(was, match, after.matches);
      return sameTeams(was, match) && sameResult(was, match) && !dropsLive
        ? match
        : {...match, version: was.version + 1, live: null};
    }),
  });
}
