import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {Typography} from '../../../../components/Typography';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useBoard} from '../useBoard';

interface Props {
  accepted: number;
  pending: number;
  onDrawn: () => void;
}

export function DrawButton({accepted, pending, onDrawn}: Props): ReactNode {
  const {t} = useTranslation();
  const {id} = useBoard().tournament;
  const draw = useTournamentWrite('draw');
  const action = t('entries.draw.action');
  // The draw can be undone, so only declining the waiting teams needs a yes.
  const question = {
    action,
    title: t('entries.draw.title'),
    message: t('entries.draw.message', {count: pending}),
  };
  return (
    <>
      <ActionButton
        needsNetwork
        label={action}
        disabled={accepted < 2}
        pending={draw.pending}
        onPress={() =>
          pending > 0
            ? draw.confirmThenRun(question, {id}, onDrawn)
            : draw.run({id}, onDrawn)
        }
      />
      {accepted < 2 && (
        <Typography variant="caption" tone="soft" className="text-center">
          {t('errors.too-few-teams')}
        </Typography>
      )}
    </>
  );
}
