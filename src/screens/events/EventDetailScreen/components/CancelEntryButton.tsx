import type {Entry} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {useCancelEntry} from '../../../../hooks/events/useEntry';

export function CancelEntryButton({entry}: {entry: Entry}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.cancelEntry'});
  const cancel = useCancelEntry();
  const question = {
    title: t('title', {context: entry.status}),
    message: t('message', {context: entry.status}),
    action: t('action'),
    dismissal: t('keep'),
    destructive: true,
  };
  return (
    <ActionButton
      variant="outline"
      needsNetwork
      label={t('action')}
      pending={cancel.pending}
      onPress={() => cancel.confirmThenRun(question, {id: entry.eventId})}
    />
  );
}
