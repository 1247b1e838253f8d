import {pointsOf} from '@hitoase/contract/liveScores';
import type {LiveScore, Match, Score, Side} from '@hitoase/contract/matches';
import {
  entryOfTeam,
  type TournamentState,
} from '@hitoase/contract/tournamentState';

export const teamName = (
  state: Pick<TournamentState, 'entries'>,
  teamId: string | null,
): string => entryOfTeam(state, teamId)?.teamName ?? '—';

export const dashed = ({home, away}: Score | Record<Side, string>): string =>
  `${home}–${away}`;

/** "2–1" or "2–2 (4–3)", and a dash while there is none. */
export const scoreText = ({homeScore, awayScore, shootout}: Match): string =>
  `${homeScore ?? ''}–${awayScore ?? ''}${shootout ? ` (${dashed(shootout)})` : ''}`;

/** The points of the set in play, or the totals so far: "14–11". */
export const liveText = (live: LiveScore): string => dashed(pointsOf(live));

/** The sets before the one in play: "21–17, 18–21". */
export const earlierSets = ({sets}: LiveScore): string =>
  (sets ?? []).slice(0, -1).map(dashed).join(', ');

/** One team's line in a bracket: "2", or "2 (4)" after a shoot-out. */
export const sideScore = (match: Match, side: Side): string =>
  `${match[`${side}Score`] ?? ''}${match.shootout ? ` (${match.shootout[side]})` : ''}`;

export const scoreline = (state: TournamentState, match: Match): string =>
  `${teamName(state, match.homeTeamId)} ${scoreText(match)} ${teamName(state, match.awayTeamId)}`;

export const signed = (lead: number): string =>
  lead > 0 ? `+${lead}` : String(lead);
