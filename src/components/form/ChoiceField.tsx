import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Chip} from '../Chip';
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
      <View
        role="radiogroup"
        aria-label={frame.label}
        className="flex-row flex-wrap gap-2">
        {options.map(({value, label}) => (
          <Chip
            key={String(value)}
            role="radio"
            label={label}
            selected={value === field.value}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
