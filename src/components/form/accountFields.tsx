import {NICKNAME_MAX, PASSWORD_MIN} from '@hitoase/contract/accounts';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from './ChoiceField';
import type {FieldProps} from './FieldFrame';
import {useGenderOptions, useRegionOptions} from './options';
import {PasswordField} from './PasswordField';
import {SelectField} from './SelectField';
import {TextField, type TextFieldProps} from './TextField';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<TextFieldProps<Values, Parsed>, 'label'> & {label?: string},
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

export function NewPasswordField<Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <PasswordField
      hint={t('account.passwordHint', {min: PASSWORD_MIN})}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function NicknameField<Values extends FieldValues, Parsed>(
  props: Omit<TextFieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('account.nickname')}
      hint={t('account.nicknameHint')}
      max={NICKNAME_MAX}
      autoComplete="nickname"
      {...props}
    />
  );
}

export function RegionField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  const regions = useRegionOptions();
  return (
    <SelectField label={t('account.region')} options={regions} {...props} />
  );
}

export function GenderField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  const genders = useGenderOptions();
  return (
    <ChoiceField
      label={t('account.gender')}
      hint={t('account.genderHint')}
      options={[{value: null, label: t('genders.unset')}, ...genders]}
      optional
      {...props}
    />
  );
}
