// The fields that signing up and editing the profile share.
import {NICKNAME_MAX} from '@hitoase/contract/accounts';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/form/ChoiceField';
import type {FieldProps} from '../../../components/form/FieldFrame';
import {
  useGenderOptions,
  useRegionOptions,
} from '../../../components/form/options';
import {SelectField} from '../../../components/form/SelectField';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';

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
