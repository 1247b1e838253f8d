import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../../store/confirmation';
import {ActionButton} from '../ActionButton';
import {OfflineBanner} from '../states/OfflineBanner';
import {Sheet} from './Sheet';

/** Shows what `askToConfirm` asks. */
export function ConfirmSheet(): ReactNode {
  const {t} = useTranslation();
  const {question, answer} = useConfirmation();
  const decline = (): void => answer?.(false);
  return (
    question && (
      <Sheet
        open={Boolean(answer)}
        onClose={decline}
        title={question.title}
        message={question.message}>
        {question.needsNetwork && <OfflineBanner />}
        <ActionButton
          needsNetwork={question.needsNetwork}
          variant={question.destructive ? 'danger' : 'fill'}
          label={question.action}
          onPress={() => answer?.(true)}
          className="mt-2"
        />
        <ActionButton
          variant="outline"
          label={question.dismissal ?? t('actions.notNow')}
          onPress={decline}
        />
      </Sheet>
    )
  );
}
