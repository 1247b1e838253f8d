import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useSheet} from '../../hooks/useSheet';
import {OptionSheet, type Option} from '../sheets/OptionSheet';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {PickerBox} from './PickerBox';

export interface OptionFieldProps<
  Values extends FieldValues,
  Parsed,
> extends FieldProps<Values, Parsed> {
  options: Array<Option<string | number | boolean | null>>;
}

/** One of many, picked in a sheet. */
export function SelectField<Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  ...frame
}: OptionFieldProps<Values, Parsed>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const [sheet, openSheet] = useSheet();
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <PickerBox
        label={frame.label}
        text={options.find(({value}) => value === field.value)?.label}
        icon={ArrowDown2}
        error={fieldState.error}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        title={frame.label}
        options={options}
        value={field.value}
        onPick={field.onChange}
      />
    </FieldFrame>
  );
}
