import {
  teamsOf,
  type Match,
  type MatchResult,
  type ScoreFields,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournaments';
import {scoreline} from '../../../../../translations/tournamentWords';
import {Refusal} from '../../../platform/refusal';
import {NO_RESULT, played, sameResult, walkover} from './outcomes';
import {nextMatchDone} from './settle';

type Seen = Pick<Match, 'id' | 'version'>;

export function matchOf({matches}: TournamentState, id: string): Match {
  const found = matches.find(match => match.id === id);
  if (!found) {
    throw new Refusal('not-found');
  }
  if (found.status === 'done' && !found.enteredAt) {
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

/** Whether the winner of one knockout match can go on to reach the other. */
export const leadsTo = (
  {format}: TournamentState,
  earlier: Match,
  later: Match,
): boolean =>
  format === 'knockout' &&
  later.round > earlier.round &&
  later.position ===
    Math.floor(earlier.position / 2 ** (later.round - earlier.round));

function setResult(
  state: TournamentState,
  {id, version}: Seen,
  enteredAt: string | null,
  resultOf: (match: Match) => MatchResult,
): TournamentState {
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
  const builtOn = state.matches.find(
    later => later.enteredAt && leadsTo(state, match, later),
  );
  if (builtOn) {
    throw nextMatchDone(builtOn);
  }
  return unchanged
    ? state
    : withMatch(state, {...match, ...result, enteredAt, version: version + 1});
}

export const saveScore = (
  state: TournamentState,
  score: ScoreFields,
  now: Date,
): TournamentState =>
  setResult(state, score, now.toISOString(), match =>
    played(state.format, match, score),
  );

export const saveWalkover = (
  state: TournamentState,
  {winnerTeamId, ...seen}: Seen & {winnerTeamId: string},
  now: Date,
): TournamentState =>
  setResult(state, seen, now.toISOString(), match => {
    if (!teamsOf(match).includes(winnerTeamId)) {
      throw new Refusal('winner-not-in-match', {field: 'winnerTeamId'});
    }
    return walkover(state.format, match, winnerTeamId);
  });

export const clearResult = (
  state: TournamentState,
  seen: Seen,
): TournamentState => setResult(state, seen, null, () => NO_RESULT);
