import type {Match} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';

interface Props {
  match: Match;
  onDropped: () => void;
}

export function DropLiveButton({
  match: {id, version},
  onDropped,
}: Props): ReactNode {
  const {t} = useTranslation();
  const drop = useTournamentWrite('dropLive');
  const question = {
    ...t('scoreboard.drop', {returnObjects: true}),
    destructive: true,
  };
  return (
    <ActionButton
      compact
      needsNetwork
      variant="tonal"
      label={question.action}
      pending={drop.pending}
      onPress={() => drop.confirmThenRun(question, {id, version}, onDropped)}
    />
  );
}
