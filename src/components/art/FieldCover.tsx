import {grounds} from '@hitoase/contract/colours';
import {playingFields} from '@hitoase/contract/playingFields';
import type {Sport} from '@hitoase/contract/sports';
import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

interface Props {
  sport: Sport;
  ground?: keyof typeof grounds;
  /** For a cover with words on it. */
  faint?: boolean;
}

/** Fills its parent with a drawn court, pitch or track. */
export function FieldCover({
  sport,
  ground = playingFields[sport].ground,
  faint,
}: Props): ReactNode {
  const id = useId();
  const colours = useColours();
  const [near, far] = grounds[ground];
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 240"
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={near} />
            <Stop offset="1" stopColor={far} />
          </LinearGradient>
        </Defs>
        <Rect width="400" height="240" fill={`url(#${id})`} />
        <Path
          d={playingFields[sport].lines}
          transform="translate(24 4) rotate(-14 200 120)"
          fill="none"
          stroke={colours['on-cover']}
          strokeOpacity={faint ? 0.2 : 0.45}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}
