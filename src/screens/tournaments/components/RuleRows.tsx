import type {Plan} from '@hitoase/contract/competition/rules';
import type {Sport} from '@hitoase/contract/sports';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {usePlanWords} from '../../../hooks/tournaments/useTournamentView';

interface Props {
  plan: Plan & {sport: Sport};
  entrants: number;
}

/** The rules in plain words, for a card of rows. */
export function RuleRows({plan, entrants}: Props): ReactNode {
  const {t} = useTranslation();
  return usePlanWords(plan)
    .rules(entrants)
    .map(({topic, text}) => (
      <ListRow key={topic} title={t(`rules.topics.${topic}`)} caption={text} />
    ));
}
