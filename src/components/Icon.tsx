import type {ColourRole} from '@hitoase/contract/colours';
import type {IconProps} from 'iconsax-react-nativejs';
import {memo, type ComponentType, type ReactNode} from 'react';
import {View} from 'react-native';
import {useColours} from '../hooks/useTheme';

/** An iconsax icon, or one of `sportGlyphs`. */
export type Glyph = ComponentType<
  Pick<IconProps, 'size' | 'color' | 'variant'>
>;

interface Props {
  glyph: Glyph;
  tone?: ColourRole;
  size?: number;
  bold?: boolean;
}

export const Icon = memo(
  ({glyph: Drawing, tone = 'ink', size = 20, bold}: Props): ReactNode => {
    const colours = useColours();
    return (
      <View aria-hidden>
        <Drawing
          size={size}
          color={colours[tone]}
          variant={bold ? 'Bold' : 'Linear'}
        />
      </View>
    );
  },
);
