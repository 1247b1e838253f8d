import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {clsx} from 'clsx';
import {cssInterop} from 'nativewind';
import {useContext, useRef, useState, type ReactNode, type Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {SchemeContext, useColours} from '../../hooks/useTheme';

// It lifts its sheet over the keyboard, and throws on blur in a browser. Its
// ref is a `TextInput`, though typed as Gesture Handler's.
const SheetInput =
  Platform.OS === 'web'
    ? TextInput
    : (cssInterop(BottomSheetTextInput, {
        className: 'style',
      }) as unknown as typeof TextInput);

/** `value` and `maxLength` break Japanese composition on iOS. */
export interface PlainInputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  ref?: Ref<TextInput>;
}

/** Holds its own text. To replace that text, give it another `key`. */
export function PlainInput({
  defaultValue,
  className,
  onChangeText,
  ...props
}: PlainInputProps): ReactNode {
  const {soft} = useColours();
  const scheme = useContext(SchemeContext);
  const typed = useRef(defaultValue);
  const [drawn, setDrawn] = useState({scheme, text: defaultValue});
  // In new colours, a phone draws the input again from its `defaultValue`.
  if (drawn.scheme !== scheme) {
    setDrawn({scheme, text: typed.current});
  }
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  return (
    <Input
      defaultValue={drawn.text}
      onChangeText={text => {
        typed.current = text;
        onChangeText?.(text);
      }}
      placeholderTextColor={soft}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.6}
      className={clsx('min-w-0 font-sans text-ink web:outline-none', className)}
      {...props}
    />
  );
}
