import type {Sport} from '../sports';
import type {Rules} from './rules';

/** Keys under `terms` in translations/. */
export interface Terms {
  /** What a score counts. With sets, what is counted inside one. */
  unit: 'goal' | 'run' | 'point' | 'game';
  set: 'set' | 'game' | 'rubber';
  shootout: 'penalties' | 'throws' | 'freeThrows' | 'kicks' | 'tiebreak';
}

const sportTerms: Partial<Record<Sport, Partial<Terms>>> = {
  futsal: {unit: 'goal', shootout: 'penalties'},
  soccer: {unit: 'goal', shootout: 'penalties'},
  handball: {unit: 'goal', shootout: 'throws'},
  basketball: {shootout: 'freeThrows'},
  rugby: {shootout: 'kicks'},
  baseball: {unit: 'run'},
  softball: {unit: 'run'},
  tennis: {unit: 'game'},
  badminton: {set: 'game'},
  'table-tennis': {set: 'game'},
  pickleball: {set: 'game'},
};

export const termsOf = ({
  sport,
  rules,
}: {
  sport: Sport;
  rules: Rules;
}): Terms => ({
  unit: 'point',
  set: 'set',
  shootout: 'tiebreak',
  ...sportTerms[sport],
  ...(rules.scoring.kind === 'rubbers' && {unit: 'game', set: 'rubber'}),
});

export const scoringRules = [
  'scoring',
  'points',
  'tiebreaks',
  'walkoverScore',
] as const;
type ScoringRules = Pick<Rules, (typeof scoringRules)[number]>;

const football: ScoringRules = {
  scoring: {kind: 'total'},
  points: {win: 3, draw: 1, loss: 0},
  tiebreaks: ['difference', 'scored', 'head-to-head'],
  walkoverScore: 3,
};

const baseball: ScoringRules = {
  scoring: {kind: 'total'},
  points: {win: 2, draw: 1, loss: 0},
  tiebreaks: ['head-to-head', 'conceded', 'scored'],
  walkoverScore: 7,
};

const basketball: ScoringRules = {
  scoring: {kind: 'total'},
  points: {win: 2, draw: 1, loss: 1, forfeit: 0},
  tiebreaks: ['head-to-head', 'head-to-head-difference', 'difference'],
  walkoverScore: 20,
};

const inSets = (
  bestOf: number,
  walkoverScore: number,
  tiebreaks: Rules['tiebreaks'],
): ScoringRules => ({
  scoring: {kind: 'sets', bestOf},
  points: {win: 1, draw: 0, loss: 0},
  tiebreaks,
  walkoverScore,
});

/** How amateur tournaments in each sport usually score and rank. */
export const usualRules: Partial<Record<Sport, ScoringRules>> = {
  soccer: football,
  futsal: {...football, walkoverScore: 5},
  rugby: {...football, points: {win: 4, draw: 2, loss: 0}, walkoverScore: 21},
  basketball,
  handball: {...basketball, points: baseball.points, walkoverScore: 10},
  baseball,
  softball: baseball,
  volleyball: inSets(3, 25, ['set-ratio', 'ratio', 'head-to-head']),
  badminton: inSets(3, 21, ['head-to-head', 'set-difference', 'difference']),
  pickleball: inSets(3, 11, ['head-to-head', 'difference']),
  tennis: inSets(1, 6, ['head-to-head', 'ratio']),
  'table-tennis': {
    ...inSets(5, 11, [
      'head-to-head',
      'head-to-head-set-ratio',
      'head-to-head-ratio',
    ]),
    points: basketball.points,
  },
};
