import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {ChipChoice} from '../ChipChoice';
import {FieldFrame} from './FieldFrame';
import type {OptionFieldProps} from './SelectField';

/** One of a few, all in view as chips. */
export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  ...frame
}: OptionFieldProps<Values, Parsed>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <ChipChoice
        label={frame.label}
        options={options}
        value={field.value}
        onPick={field.onChange}
      />
    </FieldFrame>
  );
}
