import groupBy from 'lodash/groupBy';
import {teamsOf, type Match, type Source} from '../matches';
import {
  entrantsOf,
  entryOfTeam,
  type Standing,
  type TournamentState,
} from '../tournamentState';
import {advance} from './advance';
import {formatOf, formats} from './formats';
import {placingsOf} from './placings';
import {rowAt, seedPlayoff} from './playoffs';
import {rowsByPlace} from './ranking';
import {countsInRecords, recordsOf} from './records';
import {unplayed} from './results';
import {playoffTies} from './ties';

const allDone = (matches: Match[]): boolean =>
  matches.every(({status}) => status === 'done');

export const groupsAreDone = ({matches}: TournamentState): boolean =>
  allDone(matches.filter(({stage}) => stage === 0));

/** One stage's standings, group by group. */
function standingsOf(state: TournamentState, matches: Match[]): Standing[] {
  return Object.values(groupBy(matches, 'group')).flatMap(played => {
    const [{stage, group}] = played as [Match];
    const teamIds = new Set(played.flatMap(teamsOf));
    const members = entrantsOf(state)
      .filter(({teamId}) => teamIds.has(teamId))
      .map(({teamId}) => ({teamId, stage, group}));
    const records = recordsOf(members, played, state.rules);
    return formats[formatOf(state, stage)].rank(state, records, played);
  });
}

/** `first` must hold only the first stage's matches and standings. */
function advanceLaterStage(first: TournamentState, drawn: Match[]): Match[] {
  const byPlace = first.playoffsStarted
    ? rowsByPlace(first, first.standings)
    : [];
  const seeds = seedPlayoff(
    first,
    entrantsOf(first).length,
    Number(drawn[0]?.stage),
    place => rowAt(byPlace, place),
  );
  const reseeded = (source: Source | null): Source | null =>
    source?.kind === 'place' ? (seeds[source.seed - 1] ?? null) : source;
  const matches = drawn.map(match => ({
    ...match,
    homeSource: reseeded(match.homeSource),
    awaySource: reseeded(match.awaySource),
  }));
  return advance(
    {...first, matches},
    matches,
    first.matches,
    place => rowAt(byPlace, place)?.teamId,
  );
}

/** Undoes the start of the play-offs. Withdrawals since then now count in the groups. */
const beforePlayoffs = (state: TournamentState): TournamentState => ({
  ...state,
  playoffsStarted: false,
  entries: state.entries.map(entry =>
    entry.withdrawnInPlayoffs
      ? {...entry, withdrawnInPlayoffs: false, annulled: false}
      : entry,
  ),
});

function withFinalPlacings(state: TournamentState): TournamentState {
  if (!state.finishedEarly && !allDone(state.matches)) {
    return {...state, status: 'running', placings: [], championTeamId: null};
  }
  const placings = placingsOf(state);
  const [best, next] = placings.filter(
    ({teamId}) => !entryOfTeam(state, teamId)?.withdrawn,
  );
  const hasChampion =
    best?.rank === 1 && next?.rank !== 1 && state.matches.some(countsInRecords);
  return {
    ...state,
    status: 'finished',
    placings,
    championTeamId: hasChampion ? best.teamId : null,
    matches: state.matches.map(match =>
      match.status === 'done' ? match : {...match, ...unplayed('void')},
    ),
  };
}

/**
 * Works out all that follows from the draw, the rules, the entered results and
 * the withdrawals: who plays whom, the tables, the placings and the champion.
 */
export function recompute(state: TournamentState): TournamentState {
  if (state.status === 'entry' || state.status === 'cancelled') {
    return state;
  }
  const [opening = [], ...rest] = Object.values(
    groupBy(state.matches, 'stage'),
  );
  const matches = advance(state, opening, [], () => undefined);
  const first = {...state, matches, standings: standingsOf(state, matches)};
  if (
    state.playoffsStarted &&
    (!groupsAreDone(first) || playoffTies(first).length > 0)
  ) {
    return recompute(beforePlayoffs(state));
  }
  const later = rest.map(drawn => advanceLaterStage(first, drawn));
  return withFinalPlacings({
    ...state,
    matches: [matches, ...later].flat(),
    standings: [
      ...first.standings,
      ...later.flatMap(stage => standingsOf(state, stage)),
    ],
  });
}
