import {z} from 'zod';
import {byId, id, instant, wholeNumber} from './fields';

export const SCORE_MAX = 999;

export const sides = ['home', 'away'] as const;
export type Side = (typeof sides)[number];

/**
 * The organiser enters the first two. The rest follow from the draw and from
 * withdrawals: a walkover over a team that withdrew, or a match left with no team.
 */
type Outcome = 'played' | 'walkover' | 'withdrawal' | 'void' | 'bye';

export interface MatchResult {
  status: 'scheduled' | 'done';
  outcome: Outcome | null;
  homeScore: number | null;
  awayScore: number | null;
  shootout: Record<Side, number> | null;
  winnerTeamId: string | null;
}

export interface Slot {
  startsAt: string | null;
  court: number | null;
}

export interface Pairing {
  round: number;
  position: number;
  homeTeamId: string | null;
  awayTeamId: string | null;
}

export interface Match extends Pairing, MatchResult, Slot {
  id: string;
  tournamentId: string;
  /** As in "Winner of match 3". A bye has none. */
  number: number | null;
  /** Rises whenever the result or the teams change. */
  version: number;
  /** When the organiser entered the result, if they did. */
  enteredAt: string | null;
}

export interface MatchChange {
  revision: number;
  kind: 'result' | 'corrected' | 'cleared' | 'moved';
  /** As the change left it. */
  match: Match;
  createdAt: string;
}

export const score = wholeNumber(0, SCORE_MAX);
const court = wholeNumber(1, 32);

export const seenMatch = byId.extend({version: z.int().min(0)});

export const scoreFields = seenMatch.extend({
  homeScore: score,
  awayScore: score,
  shootout: z.object({home: score, away: score}).nullish(),
});
export type ScoreFields = z.output<typeof scoreFields>;

export const walkoverFields = seenMatch.extend({winnerTeamId: id});

export const moveFields = byId.extend({
  startsAt: instant,
  court: z
    .union([z.number(), z.string().trim()])
    .nullish()
    .transform(typed => (typed === '' ? null : (typed ?? null)))
    .pipe(court.nullable()),
  despiteClash: z.boolean().optional(),
});
export type MoveFields = z.output<typeof moveFields>;

export const timetableFields = z.object({
  startsAt: instant,
  matchMinutes: wholeNumber(1, 600),
  courts: court,
});
export type TimetableFields = z.output<typeof timetableFields>;

export const teamsOf = ({homeTeamId, awayTeamId}: Pairing): string[] =>
  [homeTeamId, awayTeamId].filter(teamId => teamId !== null);

/** Its teams are known, and neither a bye nor a withdrawal has settled it. */
export const takesResult = (match: Match): boolean =>
  teamsOf(match).length === 2 &&
  (match.status === 'scheduled' || match.enteredAt !== null);

export const hasWon = (match: Match, side: Side): boolean =>
  match.winnerTeamId !== null && match.winnerTeamId === match[`${side}TeamId`];

export const hasLost = (match: Match, side: Side): boolean =>
  match.winnerTeamId !== null && !hasWon(match, side);

/** The knockout match whose winner takes this side. */
export const feederOf = (
  matches: Match[],
  {round, position}: Pairing,
  side: Side,
): Match | undefined =>
  matches.find(
    match =>
      match.round === round - 1 &&
      match.position === position * 2 + sides.indexOf(side),
  );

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

export const latestResults = (matches: Match[]): Match[] =>
  matches
    .filter(({enteredAt}) => enteredAt)
    .sort((a, b) => timeOf(b.enteredAt) - timeOf(a.enteredAt));

export const roundCount = (matches: Match[]): number =>
  matches[matches.length - 1]?.round ?? 0;

export const byRound = (matches: Match[]): Match[][] =>
  Array.from({length: roundCount(matches)}, (_, index) =>
    matches.filter(({round}) => round === index + 1),
  );

interface Progress {
  /** The first round with a match to play, or else the last. */
  round: number;
  played: number;
  total: number;
}

export function progressOf(matches: Match[]): Progress {
  const left = matches.filter(({status}) => status === 'scheduled');
  const total = matches.filter(({outcome}) => outcome !== 'bye').length;
  const round = left[0]?.round ?? roundCount(matches);
  return {round, played: total - left.length, total};
}
