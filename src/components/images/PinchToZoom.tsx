import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_MS} from '../../constants/layout';

/** Magnifies a full screen around the fingers, and springs back on release. */
export function PinchToZoom({children}: PropsWithChildren): ReactNode {
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue(1);
  const focus = useSharedValue({x: 0, y: 0});

  const pinch = Gesture.Pinch()
    .onUpdate(({scale, focalX, focalY}) => {
      zoom.set(Math.max(1, scale));
      focus.set({x: focalX - width / 2, y: focalY - height / 2});
    })
    .onFinalize(() => zoom.set(withTiming(1, {duration: MOTION_MS})));
  const magnified = useAnimatedStyle(() => ({
    transform: [
      {translateX: focus.get().x * (1 - zoom.get())},
      {translateY: focus.get().y * (1 - zoom.get())},
      {scale: zoom.get()},
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} className="flex-1">
        <Animated.View style={[StyleSheet.absoluteFill, magnified]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
