import {
  feederOf,
  sides,
  teamsOf,
  type Match,
  type MatchResult,
  type Pairing,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournaments';
import {Refusal} from '../../../platform/refusal';
import {NO_RESULT, sameResult, sameTeams, unplayed, walkover} from './outcomes';
import {leagueTable, placings} from './standings';

export const nextMatchDone = ({number}: Match): Refusal =>
  new Refusal('next-match-done', {words: {number: Number(number)}});

function settleMatches(
  {format, matches}: TournamentState,
  withdrawn: Set<string>,
): Match[] {
  // A team that played on before it withdrew keeps the walkovers on its way.
  const turnsUp = (teamId: string, {round}: Pairing): boolean =>
    !withdrawn.has(teamId) ||
    (format === 'knockout' &&
      matches.some(
        later =>
          later.enteredAt &&
          later.round > round &&
          teamsOf(later).includes(teamId),
      ));

  function resultWithoutPlay(pairing: Pairing): MatchResult {
    const [one, other] = teamsOf(pairing).filter(id => turnsUp(id, pairing));
    if (other) {
      return NO_RESULT;
    }
    return one
      ? {...walkover(format, pairing, one), outcome: 'withdrawal'}
      : unplayed('void', null);
  }

  function settleMatch(match: Match, earlier: Match[]): Match {
    const [home, away] =
      format === 'knockout'
        ? sides.map(side => feederOf(earlier, match, side))
        : [];
    const paired =
      home && away
        ? {
            ...match,
            homeTeamId: home.winnerTeamId,
            awayTeamId: away.winnerTeamId,
          }
        : match;
    if (match.enteredAt || match.outcome === 'bye') {
      if (!sameTeams(match, paired)) {
        throw nextMatchDone(match);
      }
      return match;
    }
    const waiting =
      home?.status === 'scheduled' || away?.status === 'scheduled';
    const result = waiting ? NO_RESULT : resultWithoutPlay(paired);
    return sameTeams(match, paired) && sameResult(match, result)
      ? match
      : {...paired, ...result, version: match.version + 1};
  }

  const settled: Match[] = [];
  for (const match of matches) {
    settled.push(settleMatch(match, settled));
  }
  return settled;
}

/**
 * Works out all that follows from the draw, the entered results and who has
 * withdrawn. A match that stays the same stays the same object.
 */
export function settle(state: TournamentState): TournamentState {
  if (state.status === 'entry' || state.status === 'cancelled') {
    return state;
  }
  const teams = state.entries.filter(({seed}) => seed);
  const withdrawn = new Set(
    teams.filter(team => team.withdrawn).map(({teamId}) => teamId),
  );
  const matches = settleMatches(state, withdrawn);
  const isLeague = state.format === 'league';
  const standings = (isLeague ? leagueTable : placings)(teams, matches);
  const finished = matches.every(({status}) => status === 'done');
  const best = isLeague
    ? standings.find(({teamId}) => !withdrawn.has(teamId))?.teamId
    : matches.at(-1)?.winnerTeamId;
  return {
    ...state,
    matches,
    standings,
    status: finished ? 'finished' : 'running',
    championTeamId: (finished && best) || null,
  };
}

/** A rule that changes nothing gives its state back, and makes no revision. */
export const nextRevision = (
  before: TournamentState,
  wanted: TournamentState,
): TournamentState =>
  wanted === before
    ? before
    : settle({...wanted, revision: before.revision + 1});
