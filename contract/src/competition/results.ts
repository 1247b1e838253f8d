// What a score means under a tournament's rules.
import range from 'lodash/range';
import {
  opposite,
  type Match,
  type MatchResult,
  type Score,
  type ScoreFields,
  type Side,
} from '../matches';
import type {Sport} from '../sports';
import type {Problem} from '../tournamentRefusals';
import {hasTable} from './formats';
import type {Plan, Scoring} from './rules';
import {termsOf} from './sportRules';

export const NO_RESULT: MatchResult = {
  status: 'scheduled',
  outcome: null,
  homeScore: null,
  awayScore: null,
  sets: null,
  shootout: null,
  decider: null,
  winnerTeamId: null,
};

export const unplayed = (
  outcome: MatchResult['outcome'],
  winnerTeamId: string | null = null,
): MatchResult => ({...NO_RESULT, status: 'done', outcome, winnerTeamId});

/** The most sets or rubbers that a match can have, or 0 where totals count. */
export const mostSets = (scoring: Scoring): number =>
  scoring.kind === 'total'
    ? 0
    : scoring.kind === 'sets'
      ? scoring.bestOf
      : scoring.count;

export const canBeLevel = (scoring: Scoring): boolean =>
  mostSets(scoring) % 2 === 0;

export const setsToWin = (scoring: Scoring): number =>
  Math.floor(mostSets(scoring) / 2) + 1;

export const leaderOf = ({home, away}: Score): Side | undefined =>
  home === away ? undefined : home > away ? 'home' : 'away';

export const setsWon = (sets: Score[]): Score => ({
  home: sets.filter(set => leaderOf(set) === 'home').length,
  away: sets.filter(set => leaderOf(set) === 'away').length,
});

const isDecided = (scoring: Scoring, sets: Score[]): boolean =>
  Math.max(...Object.values(setsWon(sets))) >= setsToWin(scoring);

/** A match of sets ends once a side has a majority. All rubbers may be played. */
export const allowsAnotherSet = (scoring: Scoring, sets: Score[]): boolean =>
  sets.length < mostSets(scoring) &&
  (scoring.kind === 'rubbers' || !isDecided(scoring, sets));

export function walkoverResult(
  plan: Plan,
  match: Match,
  winnerTeamId: string,
): MatchResult {
  const result = unplayed('walkover', winnerTeamId);
  if (!hasTable(plan, match.stage)) {
    return result;
  }
  const {scoring, walkoverScore} = plan.rules;
  const winner = winnerTeamId === match.homeTeamId ? 'home' : 'away';
  const set = {home: 0, away: 0, [winner]: walkoverScore};
  const sets =
    scoring.kind === 'total' ? null : range(setsToWin(scoring)).map(() => set);
  return {
    ...result,
    sets,
    [`${winner}Score`]: sets?.length ?? walkoverScore,
    [`${opposite[winner]}Score`]: 0,
  };
}

type EnteredScore = Omit<ScoreFields, 'id' | 'version'>;

const totalOf = ({sets, homeScore, awayScore}: EnteredScore): Score =>
  sets ? setsWon(sets) : {home: Number(homeScore), away: Number(awayScore)};

const winnerOf = (entered: EnteredScore): Side | undefined =>
  leaderOf(entered.shootout ?? totalOf(entered)) ?? entered.decider?.winner;

type Played = Plan & {sport: Sport};

function setsProblem(plan: Played, {sets}: EnteredScore): Problem | undefined {
  const {scoring} = plan.rules;
  const problem = (code: Problem['code'], index = 0): Problem => ({
    code,
    field: 'sets',
    words: {number: index + 1, set: termsOf(plan).set},
  });
  if (scoring.kind === 'total') {
    return sets ? problem('sets-not-used') : undefined;
  }
  if (!sets) {
    return problem('sets-needed');
  }
  for (const [index, set] of sets.entries()) {
    if (!allowsAnotherSet(scoring, sets.slice(0, index))) {
      return problem('set-after-end', index);
    }
    if (!leaderOf(set)) {
      return problem('set-level', index);
    }
  }
  return isDecided(scoring, sets) || sets.length === mostSets(scoring)
    ? undefined
    : problem('sets-unfinished', sets.length);
}

/** Why this can't be the final score of a match in this stage, if it can't. */
export function scoreProblem(
  plan: Played,
  stage: number,
  entered: EnteredScore,
): Problem | undefined {
  const {shootout, decider} = entered;
  const problem = setsProblem(plan, entered);
  const needsDecider = !hasTable(plan, stage) && !leaderOf(totalOf(entered));
  if (problem) {
    return problem;
  }
  if (shootout && !needsDecider) {
    return {code: 'shootout-not-needed', field: 'shootout'};
  }
  if (decider && (!needsDecider || (shootout && leaderOf(shootout)))) {
    return {code: 'shootout-not-needed', field: 'decider'};
  }
  return needsDecider && !winnerOf(entered)
    ? {code: 'decider-needed', field: 'shootout'}
    : undefined;
}

/** The score must have passed `scoreProblem`. */
export function playedResult(match: Match, entered: EnteredScore): MatchResult {
  const {sets = null, shootout = null, decider = null} = entered;
  const {home, away} = totalOf(entered);
  const winner = winnerOf(entered);
  return {
    status: 'done',
    outcome: 'played',
    homeScore: home,
    awayScore: away,
    sets,
    shootout,
    decider,
    winnerTeamId: winner ? match[`${winner}TeamId`] : null,
  };
}
