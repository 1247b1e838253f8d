import findLast from 'lodash/findLast';
import {z} from 'zod';
import {byId, id, listOf, wholeNumber} from './fields';
import type {Person} from './people';

export const SCORE_MAX = 999;
export const SETS_MAX = 9;

export const sides = ['home', 'away'] as const;
export type Side = (typeof sides)[number];
export const opposite = {home: 'away', away: 'home'} as const;

export type Score = Record<Side, number>;

/** Besides a shoot-out, what can decide a level knockout match. */
export const deciderMethods = ['lot', 'janken'] as const;
const decider = z.object({
  method: z.enum(deciderMethods),
  winner: z.enum(sides),
});
export type Decider = z.output<typeof decider>;

/**
 * The organiser enters the first two. The rest follow from the draw and from
 * withdrawals: a walkover over a team that withdrew, or a match that won't be played.
 */
type Outcome = 'played' | 'walkover' | 'withdrawal' | 'void' | 'bye';

export interface MatchResult {
  status: 'scheduled' | 'done';
  outcome: Outcome | null;
  /** With sets or rubbers, how many each side won. */
  homeScore: number | null;
  awayScore: number | null;
  sets: Score[] | null;
  shootout: Score | null;
  decider: Decider | null;
  winnerTeamId: string | null;
}

export interface LiveScore {
  /** Rises with every change to the score. */
  tick: number;
  /** With sets or rubbers, how many each side has won. */
  homeScore: number;
  awayScore: number;
  /** The last is the one in play. */
  sets: Score[] | null;
  /** The version of the match that is being scored. */
  version: number;
  /** A random number that tells one phone's scoreboard from another's. */
  scoreboardId: number | null;
  scoredAt: string;
}

export interface Slot {
  startsAt: string | null;
  court: number | null;
}

/** A place after the groups: one group's, or the `rank`th best across them. */
export interface PlaceSource {
  kind: 'place';
  place: number;
  group: number | null;
  rank: number | null;
  /** Its seed in the play-off. */
  seed: number;
}

/** Where one side of a match comes from. */
export type Source =
  | {kind: 'seed'; seed: number}
  | PlaceSource
  | {
      kind: 'winner' | 'loser';
      matchId: string;
      /** The place is filled only if this side is the loser. */
      onlySide?: Side;
    };

/** A match as the draw lays it out. */
export interface Fixture {
  id: string;
  /** From 0; null in a knockout. */
  group: number | null;
  round: number;
  position: number;
  homeSource: Source | null;
  /** Null for a bye. */
  awaySource: Source | null;
}

export interface Pairing {
  homeTeamId: string | null;
  awayTeamId: string | null;
}

export interface Match extends Fixture, Pairing, MatchResult, Slot {
  tournamentId: string;
  /** 0 for the first, then one for each play-off or for the consolation bracket. */
  stage: number;
  /** A withdrawal struck it out, so it counts for nobody. */
  annulled: boolean;
  /** The resting entrant that the timetable names to referee it. */
  refereeTeamId: string | null;
  /** As in "Winner of match 3". A bye in the draw has none. */
  number: number | null;
  /** Rises whenever the result or the teams change, or a score in play is dropped. */
  version: number;
  /** The score in play, while the status stays `scheduled`. */
  live: LiveScore | null;
  /** When the organiser entered the result, if they did. */
  enteredAt: string | null;
}

export interface MatchChange {
  revision: number;
  kind: 'result' | 'corrected' | 'cleared' | 'moved';
  /** The match after the change. */
  match: Match;
  /** Who made the change. Only the organiser is told. */
  author: Person | null;
  createdAt: string;
}

export const score = wholeNumber(0, SCORE_MAX);

export const seenMatch = byId.extend({version: z.int().min(0)});

const bothScores = z.object({home: score, away: score});

export const scoreShape = {
  homeScore: score.nullish(),
  awayScore: score.nullish(),
  sets: listOf(bothScores, SETS_MAX).nullish(),
};

export function needsScore(
  fields: Partial<Record<keyof typeof scoreShape, unknown>>,
  context: z.RefinementCtx,
): void {
  for (const name of ['homeScore', 'awayScore'] as const) {
    if (!fields.sets && typeof fields[name] !== 'number') {
      context.addIssue({code: 'custom', path: [name], message: 'required'});
    }
  }
}

export const scoreFields = seenMatch
  .extend({
    ...scoreShape,
    shootout: bothScores.nullish(),
    decider: decider.nullish(),
  })
  .superRefine(needsScore);
export type ScoreFields = z.output<typeof scoreFields>;

export const walkoverFields = seenMatch.extend({winnerTeamId: id});

export const teamsOf = ({homeTeamId, awayTeamId}: Pairing): string[] =>
  [homeTeamId, awayTeamId].filter(teamId => teamId !== null);

/** Both teams are known, and no bye or withdrawal has decided the match. */
export const takesResult = (match: Match): boolean =>
  teamsOf(match).length === 2 &&
  !match.annulled &&
  (match.status === 'scheduled' || match.enteredAt !== null);

export const hasWon = (match: Match, side: Side): boolean =>
  match.winnerTeamId !== null && match.winnerTeamId === match[`${side}TeamId`];

export const hasLost = (match: Match, side: Side): boolean =>
  match.winnerTeamId !== null && !hasWon(match, side);

/** The match whose winner or loser takes this side. */
export function feederOf<Drawn extends Fixture>(
  matches: Drawn[],
  match: Fixture,
  side: Side,
): Drawn | undefined {
  const source = match[`${side}Source`];
  // Play-offs come last, after what may be hundreds of league matches.
  return source && 'matchId' in source
    ? findLast(matches, other => other.id === source.matchId)
    : undefined;
}

/** Whether who plays in the later match depends on the earlier one. */
export const leadsTo = (
  matches: Match[],
  earlier: Match,
  later: Match,
): boolean =>
  sides.some(side => {
    const feeder = feederOf(matches, later, side);
    return feeder
      ? feeder.id === earlier.id || leadsTo(matches, earlier, feeder)
      : later[`${side}Source`]?.kind === 'place' && earlier.stage === 0;
  });

export const isThirdPlaceMatch = (matches: Match[], match: Match): boolean =>
  match.homeSource?.kind === 'loser' &&
  feederOf(matches, match, 'home')?.stage === match.stage;

const timeOf = (moment: string | null): number =>
  moment ? Date.parse(moment) : Number.MAX_SAFE_INTEGER;

/** Those still to be played, soonest first, then those with no time. */
export const upcomingMatches = (matches: Match[]): Match[] =>
  matches
    .filter(({status}) => status === 'scheduled')
    .sort(
      (a, b) =>
        timeOf(a.startsAt) - timeOf(b.startsAt) ||
        Number(a.number) - Number(b.number),
    );

export const nextMatchOf = (
  matches: Match[],
  teamId: string,
): Match | undefined =>
  upcomingMatches(
    matches.filter(
      ({homeTeamId, awayTeamId}) =>
        homeTeamId === teamId || awayTeamId === teamId,
    ),
  )[0];

/** Takes the matches of one stage. */
export const roundCount = (matches: Fixture[]): number =>
  matches.at(-1)?.round ?? 0;
