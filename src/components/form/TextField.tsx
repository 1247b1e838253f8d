import {countCharacters} from '@hitoase/contract/fields';
import {clsx} from 'clsx';
import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Typography} from '../Typography';
import {fieldBox, FieldFrame, type FieldProps} from './FieldFrame';
import {PlainInput, type PlainInputProps} from './PlainInput';

export interface TextFieldProps<Values extends FieldValues, Parsed>
  extends FieldProps<Values, Parsed>, PlainInputProps {
  /** Shows a counter. The schema enforces the limit. */
  max?: number;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  optional,
  max,
  trailing,
  ...input
}: TextFieldProps<Values, Parsed>): ReactNode {
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const [focused, setFocused] = useState(false);
  const text = String(field.value ?? '');
  const length = countCharacters(text);
  const counter = max !== undefined && length > 0 && (
    <Typography variant="caption" tone={length > max ? 'error' : 'soft'}>
      {length}/{max}
    </Typography>
  );
  return (
    <FieldFrame
      label={label}
      hint={hint}
      optional={optional}
      // A multiline field's counter goes above it, where it doesn't narrow the lines.
      note={input.multiline && counter}
      error={error}>
      <View className={fieldBox(error, focused)}>
        <PlainInput
          ref={field.ref}
          aria-label={label}
          defaultValue={text}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // iOS won't lift an input that scrolls itself above the keyboard.
          scrollEnabled={!input.multiline}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'py-2.5 text-[14px] font-medium',
            input.multiline ? 'min-h-28' : 'min-h-11 flex-1',
          )}
          {...input}
        />
        {!input.multiline && counter}
        {trailing}
      </View>
    </FieldFrame>
  );
}
