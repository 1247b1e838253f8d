import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {clsx} from 'clsx';
import {cssInterop} from 'nativewind';
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import {TEXT_SCALE_MAX} from '../../constants/layout';
import {SchemeContext, useColours} from '../../hooks/useTheme';
import {SizedByText} from './SizedByText';

// The sheet's own input lifts the sheet over the keyboard, but throws on blur in
// a browser. Its ref is a `TextInput`, though typed as Gesture Handler's.
const SheetInput =
  Platform.OS === 'web'
    ? TextInput
    : (cssInterop(BottomSheetTextInput, {
        className: 'style',
      }) as unknown as typeof TextInput);

export type PlainInputHandle = Pick<TextInput, 'focus' | 'clear'>;

/** `value` and `maxLength` break Japanese composition on iOS. */
export interface PlainInputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  ref?: Ref<PlainInputHandle>;
}

/** Holds its own text. To replace that text, give it another `key`. */
export function PlainInput({
  ref,
  defaultValue,
  className,
  onChangeText,
  ...props
}: PlainInputProps): ReactNode {
  const {soft} = useColours();
  const scheme = useContext(SchemeContext);
  const {fontScale} = useWindowDimensions();
  const native = useRef<TextInput>(null);
  const [text, setText] = useState(defaultValue);
  const [drawn, setDrawn] = useState({scheme, fontScale, text});
  // A phone resets the input to its `defaultValue` when the colour or size changes.
  if (drawn.scheme !== scheme || drawn.fontScale !== fontScale) {
    setDrawn({scheme, fontScale, text});
  }

  useImperativeHandle(
    ref,
    () => ({
      focus: () => native.current?.focus(),
      clear() {
        native.current?.clear();
        // Clearing sends no change event.
        setText('');
      },
    }),
    [],
  );

  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  const look = clsx('min-w-0 font-sans text-ink web:outline-none', className);
  const input = (
    <Input
      ref={native}
      defaultValue={drawn.text}
      onChangeText={typed => {
        setText(typed);
        onChangeText?.(typed);
      }}
      placeholderTextColor={soft}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TEXT_SCALE_MAX}
      className={clsx(
        look,
        props.multiline &&
          'absolute inset-0 web:h-full web:w-full web:[scrollbar-width:none]',
      )}
      {...props}
    />
  );
  return props.multiline ? (
    <SizedByText text={text || props.placeholder} className={look}>
      {input}
    </SizedByText>
  ) : (
    input
  );
}
