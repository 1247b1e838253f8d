import uniq from 'lodash/uniq';
import {z} from 'zod';
import {tournamentFormats, type TournamentFormat} from '../events';
import {listOf, wholeNumber} from '../fields';
import {score, SETS_MAX} from '../matches';

export const ENTRANTS_MAX = 32;

const statistics = [
  'wins',
  'difference',
  'scored',
  'conceded',
  'ratio',
  'set-difference',
  'set-ratio',
] as const;
export type Statistic = (typeof statistics)[number];

export const tiebreaks = [
  ...statistics,
  'head-to-head',
  ...statistics.map(statistic => `head-to-head-${statistic}` as const),
] as const;
export type Tiebreak = (typeof tiebreaks)[number];

const scoring = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('total')}),
  z.object({
    kind: z.literal('sets'),
    bestOf: wholeNumber(1, SETS_MAX).refine(sets => sets % 2 === 1, 'notOdd'),
  }),
  z.object({kind: z.literal('rubbers'), count: wholeNumber(1, SETS_MAX)}),
]);
export type Scoring = z.output<typeof scoring>;

const playoff = z.object({
  format: z.enum(tournamentFormats),
  size: wholeNumber(2, ENTRANTS_MAX),
});
export type Playoff = z.output<typeof playoff>;

export const POINTS_MAX = 99;
const points = wholeNumber(-POINTS_MAX, POINTS_MAX);

// Strict, or a misspelt rule would silently keep its default.
const rules = z.strictObject({
  groups: wholeNumber(1, ENTRANTS_MAX / 2),
  legs: wholeNumber(1, 2),
  /** Null means that each entrant plays everyone else in its group. */
  matchesEach: wholeNumber(1, ENTRANTS_MAX - 1).nullable(),
  playoffs: listOf(playoff, ENTRANTS_MAX / 2),
  thirdPlace: z.boolean(),
  consolation: z.boolean(),
  scoring,
  points: z.strictObject({
    win: points.default(3),
    draw: points.default(1),
    loss: points.default(0),
    forfeit: points.optional(),
  }),
  tiebreaks: listOf(z.enum(tiebreaks), tiebreaks.length).transform(uniq),
  walkoverScore: score,
});
export type Rules = z.output<typeof rules>;

export const ruleChanges = rules.partial();

export const DEFAULT_RULES: Rules = {
  groups: 1,
  legs: 1,
  matchesEach: null,
  playoffs: [],
  thirdPlace: false,
  consolation: false,
  scoring: {kind: 'total'},
  points: rules.shape.points.parse({}),
  tiebreaks: ['difference', 'scored'],
  walkoverScore: 3,
};

/** How a tournament is played. `format` is that of its first stage. */
export interface Plan {
  format: TournamentFormat;
  rules: Rules;
}
