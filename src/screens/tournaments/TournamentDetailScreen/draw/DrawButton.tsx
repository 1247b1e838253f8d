import {fitProblem} from '@hitoase/contract/competition/fit';
import {entrantsOf} from '@hitoase/contract/tournamentState';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useBoard} from '../useBoard';

interface Props {
  /** Leads to the fixtures, or to why the plan doesn't fit. */
  showFixtures?: () => void;
  disabled?: boolean;
}

export function DrawButton({showFixtures, disabled}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'entries.draw'});
  const {tournament} = useBoard();
  const {id, entries, rules} = tournament;
  const draw = useTournamentWrite('draw');
  const count = entries.filter(({status}) => status === 'pending').length;
  // The draw can be undone, so only declining the waiting teams needs a yes.
  const question = {
    action: t('action'),
    title: t('title'),
    message: t('message', {count}),
  };

  function press(): void {
    if (fitProblem(rules, entrantsOf(tournament).length)) {
      showFixtures?.();
    } else if (count > 0) {
      draw.confirmThenRun(question, {id}, showFixtures);
    } else {
      draw.run({id}, showFixtures);
    }
  }

  return (
    <ActionButton
      needsNetwork
      label={question.action}
      disabled={disabled}
      pending={draw.pending}
      onPress={press}
    />
  );
}
