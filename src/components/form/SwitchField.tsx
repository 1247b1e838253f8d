import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {ListRow} from '../ListRow';
import {Toggle} from '../Toggle';
import type {FieldProps} from './FieldFrame';

export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>): ReactNode {
  const {field} = useController({control, name});
  return (
    <ListRow
      title={label}
      caption={hint}
      control={
        <Toggle
          label={label}
          on={Boolean(field.value)}
          onChange={field.onChange}
        />
      }
    />
  );
}
