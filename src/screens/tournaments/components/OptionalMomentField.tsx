import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {DateTimeField} from '../../../components/form/DateTimeField';
import type {FieldProps} from '../../../components/form/FieldFrame';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  clearLabel: string;
}

/** A day and time that can be cleared again. Its hint shows while it is empty. */
export function OptionalMomentField<Values extends FieldValues, Parsed>({
  clearLabel,
  hint,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const {field} = useController(props);
  return (
    <View>
      <DateTimeField
        optional
        {...props}
        hint={field.value ? undefined : hint}
      />
      {field.value ? (
        <ActionButton
          compact
          variant="text"
          label={clearLabel}
          className="-mb-3 self-end"
          onPress={() => field.onChange(null)}
        />
      ) : null}
    </View>
  );
}
