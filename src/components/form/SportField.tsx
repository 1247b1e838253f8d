import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from './FieldFrame';
import {useSportOptions} from './options';
import {SelectField} from './SelectField';

export function SportField<Values extends FieldValues, Parsed>(
  props: Omit<FieldProps<Values, Parsed>, 'label'>,
): ReactNode {
  const {t} = useTranslation();
  const sports = useSportOptions();
  return <SelectField label={t('form.sport')} options={sports} {...props} />;
}
