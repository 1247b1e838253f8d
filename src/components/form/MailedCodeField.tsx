import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {popToast} from '../../utils/toast';
import {ActionButton} from '../ActionButton';
import {TextField, type TextFieldProps} from './TextField';

export interface Resend {
  pending: boolean;
  run: (onSent: () => void) => void;
}

/** The field for a code from an e-mail, with the button that asks for a new one. */
export function MailedCodeField<Values extends FieldValues, Parsed>({
  resend,
  ...field
}: Omit<TextFieldProps<Values, Parsed>, 'label'> & {
  resend: Resend;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'mailedCode'});
  return (
    <>
      <TextField
        label={t('label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...field}
      />
      <ActionButton
        variant="text"
        compact
        needsNetwork
        label={t('resend')}
        pending={resend.pending}
        className="-my-2 self-start"
        onPress={() => resend.run(() => popToast(t('resent')))}
      />
    </>
  );
}
