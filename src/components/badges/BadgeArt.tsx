import type {Badge} from '@hitoase/contract/badges';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polygon} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';
import {Icon} from '../Icon';
import {badgeLooks} from './badgeLooks';

interface Props {
  badge: Badge;
  size: number;
}

const HEXAGON = '32,4 56,18 56,46 32,60 8,46 8,18';

/** In colour once it is earned, and grey until then. */
export function BadgeArt({badge: {code, earnedAt}, size}: Props): ReactNode {
  const colours = useColours();
  const [drawing, tile] = badgeLooks[code];
  const fill = earnedAt ? tile : colours.raised;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <Svg
        viewBox="0 0 64 64"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Polygon
          points={HEXAGON}
          fill={fill}
          stroke={fill}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        {earnedAt && (
          <Circle
            cx={32}
            cy={32}
            r={20}
            fill={colours['on-cover']}
            opacity={0.4}
          />
        )}
      </Svg>
      <Icon
        bold
        glyph={drawing}
        tone={earnedAt ? 'on-tile' : 'outline'}
        size={size * 0.4}
      />
    </View>
  );
}
