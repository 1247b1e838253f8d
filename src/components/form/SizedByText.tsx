import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Text, View} from 'react-native';
import {TEXT_SCALE_MAX} from '../../constants/layout';

interface Props {
  text?: string;
  /** The input's own font, padding and limits of height. */
  className: string;
  children: ReactNode;
}

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Fills its row, and is as tall as a hidden copy of the text. On iOS, an
 * uncontrolled multiline input that starts empty never grows by itself.
 */
export const SizedByText = ({
  text = '',
  className,
  children,
}: Props): ReactNode => (
  <View className="min-w-0 flex-1">
    <Text
      aria-hidden
      maxFontSizeMultiplier={TEXT_SCALE_MAX}
      // An Android input breaks its lines this way.
      textBreakStrategy="simple"
      className={clsx(className, 'overflow-hidden opacity-0 web:invisible')}>
      {text + ZERO_WIDTH_SPACE}
    </Text>
    {children}
  </View>
);
