import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColours} from '../../hooks/useTheme';

/** Says that a row scrolls on, also where an item happens to end at the screen's edge. */
export function EdgeFade({into}: {into: 'page' | 'card'}): ReactNode {
  const id = useId();
  const colour = useColours()[into];
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-y-0 right-0 w-8">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset="0" stopColor={colour} stopOpacity={0} />
            <Stop offset="1" stopColor={colour} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
