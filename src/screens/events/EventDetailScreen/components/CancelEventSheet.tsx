import {CANCEL_REASON_MAX, eventRoutes} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useCancelEvent} from '../../../../hooks/events/useHosting';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import type {SheetState} from '../../../../hooks/useSheet';

export function CancelEventSheet({
  id,
  ...sheet
}: SheetState & {id: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event.cancel'});
  const cancel = useCancelEvent();
  const form = useSchemaForm(
    eventRoutes.cancel.input,
    {id, reason: ''},
    async values => {
      await cancel.attempt(values);
      sheet.onClose();
    },
  );
  return (
    <Sheet
      {...sheet}
      title={t('title')}
      message={t('message')}
      actions={
        <>
          <SubmitButton destructive form={form} label={t('action')} />
          <ActionButton
            variant="outline"
            label={t('keep')}
            onPress={sheet.onClose}
          />
        </>
      }>
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonExample')}
        max={CANCEL_REASON_MAX}
        optional
      />
    </Sheet>
  );
}
