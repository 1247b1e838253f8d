import {
  CANCEL_REASON_MAX,
  eventRoutes,
  type EventDetail,
} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {ChoiceField} from '../../../../components/form/ChoiceField';
import {SubmitButton} from '../../../../components/form/SubmitButton';
import {TextField} from '../../../../components/form/TextField';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useCancelEvent} from '../../../../hooks/events/useEventActions';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import type {SheetState} from '../../../../hooks/useSheet';
import {useScopeOptions} from '../../components/useScopeOptions';

export function CancelEventSheet({
  event: {id, laterWeeks},
  ...sheet
}: SheetState & {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const cancel = useCancelEvent();
  const scopes = useScopeOptions(laterWeeks);
  const form = useSchemaForm(
    eventRoutes.cancel.input,
    {id, reason: '', andLater: false},
    async values => {
      await cancel.attempt(values);
      sheet.onClose();
    },
  );
  return (
    <Sheet
      {...sheet}
      title={t('event.cancel.title')}
      message={t('event.cancel.message')}
      actions={
        <>
          <SubmitButton
            destructive
            form={form}
            label={t('event.cancel.action')}
          />
          <ActionButton
            variant="outline"
            label={t('event.cancel.keep')}
            onPress={sheet.onClose}
          />
        </>
      }>
      {laterWeeks > 0 && (
        <ChoiceField
          control={form.control}
          name="andLater"
          label={t('series.which')}
          options={scopes}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('event.cancel.reason')}
        placeholder={t('event.cancel.reasonExample')}
        max={CANCEL_REASON_MAX}
        optional
      />
    </Sheet>
  );
}
