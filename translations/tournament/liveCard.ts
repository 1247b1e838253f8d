import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {matchesInPlay} from '@hitoase/contract/liveScores';
import {upcomingMatches} from '@hitoase/contract/matches';
import {
  latestResults,
  type LiveCard,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import {tournamentWords} from './words';

const NAME_WIDTH = 24;

export function liveCardOf(
  state: TournamentState,
  language: Language,
  now: number,
): LiveCard {
  const {revision, matches} = state;
  const words = tournamentWords(state, language, japanDay(now));
  const inPlay = matchesInPlay(matches, now);
  const match =
    inPlay[0] ?? latestResults(state)[0] ?? upcomingMatches(matches)[0];
  return {
    revision,
    progress: words.progress(),
    inPlayCount: inPlay.length,
    featured: match
      ? {
          match,
          home: words.side(match, 'home', NAME_WIDTH),
          away: words.side(match, 'away', NAME_WIDTH),
        }
      : null,
  };
}
