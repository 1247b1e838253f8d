import {
  NO_RESULT,
  playedResult,
  scoreProblem,
  walkoverResult,
} from '@hitoase/contract/competition/results';
import {
  leadsTo,
  teamsOf,
  type Match,
  type MatchResult,
  type ScoreFields,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {scoreline} from '../../../../../translations/tournament/scores';
import {Refusal} from '../../../platform/refusal';
import {sameResult} from '../changes';
import {assertNoProblem, assertNoResult} from './guards';

type MatchVersion = Pick<Match, 'id' | 'version'>;

export function matchOf({matches}: TournamentState, id: string): Match {
  const found = matches.find(match => match.id === id);
  if (!found) {
    throw new Refusal('not-found');
  }
  if (found.annulled || (found.status === 'done' && !found.enteredAt)) {
    throw new Refusal('match-not-played');
  }
  return found;
}

export const withMatch = (
  state: TournamentState,
  match: Match,
): TournamentState => ({
  ...state,
  matches: state.matches.map(other => (other.id === match.id ? match : other)),
});

function setResult(
  state: TournamentState,
  {id, version}: MatchVersion,
  enteredAt: string | null,
  resultOf: (match: Match) => MatchResult,
): TournamentState {
  const {matches} = state;
  const match = matchOf(state, id);
  if (teamsOf(match).length < 2) {
    throw new Refusal('match-not-ready');
  }
  const result = resultOf(match);
  const unchanged = sameResult(match, result);
  const isRetry = unchanged && match.version === version + 1;
  if (isRetry) {
    return state;
  }
  if (match.version !== version) {
    const current = scoreline(state, match);
    throw new Refusal('match-changed', {words: {current}});
  }
  assertNoResult(
    matches.filter(later => later.enteredAt && leadsTo(matches, match, later)),
  );
  return unchanged ? state : withMatch(state, {...match, ...result, enteredAt});
}

export const saveScore = (
  state: TournamentState,
  score: ScoreFields,
  now: Date,
): TournamentState =>
  setResult(state, score, now.toISOString(), match => {
    assertNoProblem(scoreProblem(state, match.stage, score));
    return playedResult(match, score);
  });

export const saveWalkover = (
  state: TournamentState,
  {winnerTeamId, ...seen}: MatchVersion & {winnerTeamId: string},
  now: Date,
): TournamentState =>
  setResult(state, seen, now.toISOString(), match => {
    if (!teamsOf(match).includes(winnerTeamId)) {
      throw new Refusal('winner-not-in-match', {field: 'winnerTeamId'});
    }
    return walkoverResult(state, match, winnerTeamId);
  });

export const clearResult = (
  state: TournamentState,
  seen: MatchVersion,
): TournamentState => setResult(state, seen, null, () => NO_RESULT);

/** For a match that was started by mistake. */
export function dropLive(
  state: TournamentState,
  {id, version}: MatchVersion,
): TournamentState {
  const match = matchOf(state, id);
  return match.version === version
    ? withMatch(state, {...match, live: null})
    : state;
}
