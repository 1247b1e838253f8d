import type {Language} from '@hitoase/contract/languages';
import * as matches from '@hitoase/contract/matches';
import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournaments';
import {dotted} from '../../../../translations/formats';
import * as wording from '../../../../translations/tournamentWords';

/** What the templates need. Given a change, only the rounds that it touches. */
export const boardOf = (
  state: TournamentState,
  language: Language,
  now: Date,
  change?: TournamentChange,
): object => ({
  ...matches,
  ...wording,
  dotted,
  state,
  words: wording.tournamentWords(state, language, now),
  rounds: matches
    .byRound(state.matches)
    .filter(
      (_, index) =>
        !change || change.matches?.some(({round}) => round === index + 1),
    ),
});
