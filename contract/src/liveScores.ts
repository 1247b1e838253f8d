// The score of a match in play. It makes no revision and counts in no table.
import {z} from 'zod';
import {byId} from './fields';
import {
  needsScore,
  scoreShape,
  upcomingMatches,
  type LiveScore,
  type Match,
  type Score,
} from './matches';
import type {TournamentState} from './tournamentState';

const count = z.int().min(0);

export const liveFields = byId
  .extend({
    ...scoreShape,
    tick: count,
    version: count.optional(),
    scoreboardId: count.nullish(),
    /** The scoreboard from which this one takes over. */
    replaces: count.nullish(),
  })
  .superRefine(needsScore);
export type LiveFields = z.output<typeof liveFields>;

export interface Point {
  tournamentId: string;
  matchId: string;
  live: LiveScore;
}

const MINUTE_MS = 60_000;
/** How long a live score stays fresh. A half of football can pass without a goal. */
export const STALE_MS = {sets: 20 * MINUTE_MS, total: 60 * MINUTE_MS};
const LONGEST_PAUSE_MS = 120 * MINUTE_MS;

type Scored = Pick<Match, 'version' | 'live'>;

/** Applies a live score to the match, unless the match already has a newer one. */
export function withLive<Copy extends Scored>(
  match: Copy,
  live?: LiveScore | null,
): Copy {
  const {version, tick} = match.live ?? {...match, tick: -1};
  return live && (live.version - version || live.tick - tick) > 0
    ? {...match, live}
    : match;
}

/** The points of the set in play, or else the totals. */
export const pointsOf = ({sets, homeScore, awayScore}: LiveScore): Score =>
  sets?.at(-1) ?? {home: homeScore, away: awayScore};

/** A match that isn't played in sets counts as one set. */
export const setsOf = (live: LiveScore): Score[] =>
  live.sets ?? [pointsOf(live)];

/** False once its score has been left alone for a while. */
export const isInPlay = ({live, version}: Scored, now: number): boolean =>
  live?.version === version &&
  now < Date.parse(live.scoredAt) + STALE_MS[live.sets ? 'sets' : 'total'];

export const matchesInPlay = (matches: Match[], now: number): Match[] =>
  upcomingMatches(matches.filter(match => isInPlay(match, now)));

/** The matches that have yet to begin, soonest first. */
export const waitingMatches = (matches: Match[], now: number): Match[] =>
  upcomingMatches(matches.filter(match => !isInPlay(match, now)));

function isRecent(moment: string | null, now: number): boolean {
  const age = moment ? now - Date.parse(moment) : Infinity;
  // A phone's clock may be a little behind the server's.
  return age > -5 * MINUTE_MS && age < LONGEST_PAUSE_MS;
}

/** Whether a point, a result or a starting time lies in the last two hours. */
export const isBeingPlayed = (
  state: Pick<TournamentState, 'status' | 'startsAt' | 'matches'>,
  now: number,
): boolean =>
  state.status === 'running' &&
  (isRecent(state.startsAt, now) ||
    state.matches.some(
      match =>
        isInPlay(match, now) ||
        (match.outcome
          ? match.outcome === 'played' && isRecent(match.enteredAt, now)
          : isRecent(match.startsAt, now)),
    ));
