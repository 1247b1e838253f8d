import type {Plan} from '@hitoase/contract/competition/rules';
import {toLanguage} from '@hitoase/contract/languages';
import type {Sport} from '@hitoase/contract/sports';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {useTranslation} from 'react-i18next';
import {
  planWords,
  type PlanWords,
} from '../../../translations/tournament/planWords';
import {
  tournamentView,
  type TournamentView,
} from '../../../translations/tournament/view';
import {useToday} from '../../store/clock';

export function useTournamentView(state: TournamentState): TournamentView {
  const {i18n} = useTranslation();
  return tournamentView(state, toLanguage(i18n.language), useToday());
}

export function usePlanWords(plan: Plan & {sport: Sport}): PlanWords {
  const {i18n} = useTranslation();
  return planWords(plan, toLanguage(i18n.language));
}
