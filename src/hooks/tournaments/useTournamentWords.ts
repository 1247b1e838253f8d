import {toLanguage} from '@hitoase/contract/languages';
import type {TournamentState} from '@hitoase/contract/tournaments';
import {useTranslation} from 'react-i18next';
import {
  tournamentWords,
  type TournamentWords,
} from '../../../translations/tournamentWords';

export function useTournamentWords(state: TournamentState): TournamentWords {
  const {i18n} = useTranslation();
  return tournamentWords(state, toLanguage(i18n.language), new Date());
}
