import type {TournamentFormat} from '@hitoase/contract/events';
import type {
  MatchResult,
  Pairing,
  ScoreFields,
} from '@hitoase/contract/matches';
import {Refusal} from '../../../platform/refusal';

const WALKOVER_GOALS = 3;

export const NO_RESULT: MatchResult = {
  status: 'scheduled',
  outcome: null,
  homeScore: null,
  awayScore: null,
  shootout: null,
  winnerTeamId: null,
};

export const unplayed = (
  outcome: MatchResult['outcome'],
  winnerTeamId: string | null,
): MatchResult => ({...NO_RESULT, status: 'done', outcome, winnerTeamId});

export const walkover = (
  format: TournamentFormat,
  {homeTeamId, awayTeamId}: Pairing,
  winnerTeamId: string,
): MatchResult => ({
  ...unplayed('walkover', winnerTeamId),
  ...(format === 'league' && {
    homeScore: winnerTeamId === homeTeamId ? WALKOVER_GOALS : 0,
    awayScore: winnerTeamId === awayTeamId ? WALKOVER_GOALS : 0,
  }),
});

export function played(
  format: TournamentFormat,
  {homeTeamId, awayTeamId}: Pairing,
  {homeScore, awayScore, shootout = null}: ScoreFields,
): MatchResult {
  if (shootout && (format === 'league' || homeScore !== awayScore)) {
    throw new Refusal('shootout-not-needed', {field: 'shootout'});
  }
  const lead = shootout ? shootout.home - shootout.away : homeScore - awayScore;
  if (lead === 0 && format === 'knockout') {
    throw new Refusal('decider-needed', {field: 'shootout'});
  }
  const leader = lead > 0 ? homeTeamId : awayTeamId;
  return {
    status: 'done',
    outcome: 'played',
    homeScore,
    awayScore,
    shootout,
    winnerTeamId: lead === 0 ? null : leader,
  };
}

export const sameResult = (a: MatchResult, b: MatchResult): boolean =>
  a.outcome === b.outcome &&
  a.winnerTeamId === b.winnerTeamId &&
  a.homeScore === b.homeScore &&
  a.awayScore === b.awayScore &&
  a.shootout?.home === b.shootout?.home &&
  a.shootout?.away === b.shootout?.away;

export const sameTeams = (a: Pairing, b: Pairing): boolean =>
  a.homeTeamId === b.homeTeamId && a.awayTeamId === b.awayTeamId;
