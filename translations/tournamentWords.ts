// How the app, the spectator page and notices put a tournament into words.
import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {
  feederOf,
  progressOf,
  roundCount,
  teamsOf,
  type Match,
  type Side,
} from '@hitoase/contract/matches';
import type {Standing, TournamentState} from '@hitoase/contract/tournaments';
import {dotted, formatDate} from './formats';
import {translator} from './translator';

export const teamName = (
  {entries}: TournamentState,
  teamId: string | null,
): string => entries.find(entry => entry.teamId === teamId)?.teamName ?? '—';

/** "2–1" or "2–2 (4–3)", and a dash while there is none. */
export const scoreText = ({homeScore, awayScore, shootout}: Match): string =>
  `${homeScore ?? ''}–${awayScore ?? ''}${shootout ? ` (${shootout.home}–${shootout.away})` : ''}`;

/** One team's line in a bracket: "2", or "2 (4)" after a shoot-out. */
export const sideScore = (match: Match, side: Side): string =>
  `${match[`${side}Score`] ?? ''}${match.shootout ? ` (${match.shootout[side]})` : ''}`;

export const scoreline = (state: TournamentState, match: Match): string =>
  `${teamName(state, match.homeTeamId)} ${scoreText(match)} ${teamName(state, match.awayTeamId)}`;

export function goalDifference({goalsFor, goalsAgainst}: Standing): string {
  const lead = goalsFor - goalsAgainst;
  return lead > 0 ? `+${lead}` : String(lead);
}

export interface TournamentWords {
  round(round: number): string;
  /** The team, or "Winner of match 3". */
  side(match: Match, side: Side): string;
  title(match: Match): string | null;
  time(match: Match): string | null;
  court(match: Match): string | null;
  /** The title, then when and where it is played, or else how it ended. */
  caption(match: Match): string;
  /** Names the team that has no match in this round of a league. */
  resting(round: Match[]): string | null;
  /** None for a team that was still in when the tournament was cancelled. */
  placing(standing: Standing): string | undefined;
  progress(): {stage: string; played: string; share: number};
}

export function tournamentWords(
  state: TournamentState,
  language: Language,
  now: Date,
): TournamentWords {
  const t = translator.getFixedT(language, 'translation', 'fixtures');
  const {format, status, matches, entries} = state;
  const rounds = roundCount(matches);
  const today = japanDay(now);

  // i18next's types allow only the contexts that exist; any other falls back.
  const words: TournamentWords = {
    round(round) {
      const teams = 2 ** (rounds - round + 1);
      return format === 'league'
        ? t('round', {round})
        : t('stage', {round, teams, context: String(teams) as '2'});
    },
    side(match, side) {
      const teamId = match[`${side}TeamId`];
      const feeder = teamId ? undefined : feederOf(matches, match, side);
      return feeder?.status === 'scheduled'
        ? t('winnerOf', {number: feeder.number})
        : teamName(state, teamId);
    },
    title: ({number}) => (number ? t('match', {number}) : null),
    time: ({startsAt}) =>
      startsAt &&
      formatDate(
        startsAt,
        japanDay(startsAt) === today ? 'time' : 'dayTime',
        language,
      ),
    court: ({court}) => (court ? t('court', {court}) : null),
    caption(match) {
      const ending = match.outcome ?? (status === 'cancelled' && status);
      return dotted(
        words.title(match),
        ...(ending
          ? [t(`outcomes.${ending}`)]
          : [words.time(match), words.court(match)]),
      );
    },
    resting(round) {
      const playing = round.flatMap(teamsOf);
      const idle = entries.find(
        ({seed, teamId}) => seed && !playing.includes(teamId),
      );
      return idle ? t('resting', {team: idle.teamName}) : null;
    },
    placing: ({rank}) =>
      rank
        ? t('placing', {last: (rank - 1) * 2, context: String(rank) as '1'})
        : status === 'cancelled'
          ? undefined
          : t('stillIn'),
    progress() {
      const {round, played, total} = progressOf(matches);
      return {
        stage:
          format === 'league'
            ? t('roundOf', {round, rounds})
            : words.round(round),
        played: t('playedOf', {played, total}),
        share: total && played / total,
      };
    },
  };
  return words;
}
