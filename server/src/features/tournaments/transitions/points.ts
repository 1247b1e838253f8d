import {mostSets, setsWon} from '@hitoase/contract/competition/results';
import type {Scoring} from '@hitoase/contract/competition/rules';
import type {LiveFields} from '@hitoase/contract/liveScores';
import {
  teamsOf,
  type LiveScore,
  type Match,
  type Pairing,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import {Refusal} from '../../../platform/refusal';

export interface ScoredMatch
  extends Pairing, Pick<Match, 'id' | 'tournamentId' | 'outcome' | 'version'> {
  status: TournamentState['status'];
  scoring: Scoring;
  /** The last score sent, even if it has ended since. */
  last: LiveScore | null;
}

function assertTakesPoints(match: ScoredMatch, sent: LiveFields): void {
  if (match.status === 'cancelled') {
    throw new Refusal('tournament-cancelled');
  }
  if (match.outcome || (sent.version ?? match.version) !== match.version) {
    throw new Refusal('scoring-ended');
  }
  if (teamsOf(match).length < 2) {
    throw new Refusal('match-not-ready');
  }
  const most = mostSets(match.scoring);
  if (most === 0 && sent.sets) {
    throw new Refusal('sets-not-used', {field: 'sets'});
  }
  if (most > 0 && !(sent.sets?.length && sent.sets.length <= most)) {
    throw new Refusal('sets-in-play', {field: 'sets', words: {most}});
  }
}

/** The score in play after this tick. A repeat gives the last one itself. */
export function nextLive(
  match: ScoredMatch,
  sent: LiveFields,
  now: Date,
): LiveScore {
  assertTakesPoints(match, sent);
  const {last, version} = match;
  const {tick, sets = null, scoreboardId = null} = sent;
  const won = sets && setsWon(sets.slice(0, -1));
  const live = {
    tick,
    homeScore: won?.home ?? Number(sent.homeScore),
    awayScore: won?.away ?? Number(sent.awayScore),
    sets,
    version,
    scoreboardId,
    scoredAt: now.toISOString(),
  };
  const current = last?.version === version ? last : null;
  if (current && isEqual(current, {...live, scoredAt: current.scoredAt})) {
    return current;
  }
  const holder = current?.scoreboardId;
  if (
    holder &&
    scoreboardId &&
    ![scoreboardId, sent.replaces].includes(holder)
  ) {
    throw new Refusal('other-scoreboard');
  }
  // A score sent without a version can be told from a late one only by its tick.
  const toBeat = sent.version === undefined ? last : current;
  if (toBeat && tick <= toBeat.tick) {
    throw new Refusal('tick-behind', {words: {tick: toBeat.tick}});
  }
  return live;
}
