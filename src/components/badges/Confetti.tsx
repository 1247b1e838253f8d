import {tiles} from '@hitoase/contract/colours';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {MOTION_MS} from '../../constants/layout';

const colours = Object.values(tiles);

/** Bursts once from the middle of its parent. */
export function Confetti(): ReactNode {
  const flight = useSharedValue(0);
  const burst = useAnimatedStyle(
    () => ({
      opacity: interpolate(flight.get(), [0, 0.7, 1], [1, 1, 0]),
      transform: [{scale: 0.6 + flight.get() * 1.4}],
    }),
    [flight],
  );
  useEffect(() => {
    flight.set(withDelay(MOTION_MS, withTiming(1, {duration: MOTION_MS * 3})));
  }, [flight]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, burst]}>
      <Svg viewBox="-24 -24 48 48" width="100%" height="100%">
        {colours.map((fill, index) => (
          <Rect
            key={fill}
            x={-1}
            y={-24}
            width={2}
            height={5}
            rx={1}
            fill={fill}
            transform={`rotate(${(index * 360) / colours.length})`}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
