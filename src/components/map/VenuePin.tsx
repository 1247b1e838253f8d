import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

/** A pin whose tip is the centre of its box. */
export function VenuePin(): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden collapsable={false} className="pointer-events-none pb-11">
      <Svg width={40} height={52} viewBox="0 0 40 52">
        <Ellipse cx={20} cy={48} rx={8} ry={3} fill={colours.shadow} />
        <Path
          d="M20 48C13 39 3 31 3 19a17 17 0 0 1 34 0c0 12-10 20-17 29z"
          fill={colours.accent}
          stroke={colours['on-tile']}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={20} cy={19} r={6} fill={colours['on-tile']} />
      </Svg>
    </View>
  );
}
