import {
  REPORT_NOTE_MAX,
  reportReasons,
  reportRoutes,
} from '@hitoase/contract/reports';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useReport} from '../../hooks/safety/useReport';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {SheetState} from '../../hooks/useSheet';
import type {Reportable} from '../../store/safety';
import {popToast} from '../../utils/toast';
import {ChoiceField} from '../form/ChoiceField';
import {SubmitButton} from '../form/SubmitButton';
import {TextField} from '../form/TextField';
import {Sheet} from '../sheets/Sheet';

const reportSchema = reportRoutes.create.input.pick({reason: true, note: true});

const targetTypes = {
  event: 'event',
  tournament: 'event',
  message: 'message',
  vanished: 'message',
  user: 'user',
  team: 'team',
  image: 'image',
} as const;

export function ReportSheet({
  kind,
  id,
  ...sheet
}: SheetState & Reportable): ReactNode {
  const {t} = useTranslation();
  const report = useReport();
  const form = useSchemaForm(reportSchema, {note: ''}, async values => {
    await report.attempt({
      ...values,
      targetType: targetTypes[kind],
      targetId: id,
    });
    sheet.onClose();
    popToast(t('reporting.sent'));
  });
  // What was typed outlasts closing the sheet, until something else is reported.
  const {reset} = form;
  useEffect(() => reset(), [id, reset]);

  return (
    <Sheet
      {...sheet}
      title={t(`reporting.${kind}`)}
      message={t('reporting.promise', {context: kind})}
      actions={<SubmitButton form={form} label={t('reporting.send')} />}>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('reporting.reason')}
        options={reportReasons.map(value => ({
          value,
          label: t(`reportReasons.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('reporting.note')}
        placeholder={t('reporting.noteExample')}
        max={REPORT_NOTE_MAX}
        multiline
        optional
      />
    </Sheet>
  );
}
