import type {Match} from '@hitoase/contract/matches';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_MS} from '../../constants/layout';
import {useColours} from '../../hooks/useTheme';

/** Lights its parent up for a moment when the match's result or teams change. */
export function Flash({match: {id, version}}: {match: Match}): ReactNode {
  const {accent} = useColours();
  const opacity = useSharedValue(0);
  const glow = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);
  const shown = useRef({id, version});

  useEffect(() => {
    // The id is compared too, because a list reuses its rows for other matches.
    if (shown.current.id === id && shown.current.version !== version) {
      opacity.set(
        withSequence(
          withTiming(0.55, {duration: MOTION_MS}),
          withDelay(MOTION_MS * 2, withTiming(0, {duration: MOTION_MS})),
        ),
      );
    }
    shown.current = {id, version};
  }, [id, version, opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, {backgroundColor: accent}, glow]}
    />
  );
}
