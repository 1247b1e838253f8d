import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

/** A drop of sweat with the two seams of a ball. */
export function Mark({size}: {size: number}): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M24 2C31 10 40 19 40 30a16 16 0 0 1-32 0C8 19 17 10 24 2z"
          fill={colours.accent}
        />
        <Path
          d="M10.2 20.6c9 4 10 16 3 21.2M37.8 20.6c-9 4-10 16-3 21.2"
          fill="none"
          stroke={colours['on-tile']}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}
