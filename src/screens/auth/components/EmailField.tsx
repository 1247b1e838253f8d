import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<TextFieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account'});
  return (
    <TextField
      label={t('email')}
      placeholder={t('emailExample')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
