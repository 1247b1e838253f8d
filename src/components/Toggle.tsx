import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_MS} from '../constants/layout';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => unknown;
}

const TRAVEL = 20;

export function Toggle({label, on, disabled, onChange}: Props): ReactNode {
  const slide = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: withTiming(on ? TRAVEL : 0, {duration: MOTION_MS})},
      ],
    }),
    [on],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      className={clsx('h-11 justify-center', disabled && 'opacity-40')}
      onPress={() => onChange(!on)}>
      <View
        className={clsx(
          'w-[52px] flex-row rounded-full p-1',
          on ? 'bg-accent' : 'bg-outline',
        )}>
        <Animated.View style={slide}>
          <View
            className={clsx(
              'h-6 w-6 rounded-full',
              on ? 'bg-on-tile' : 'bg-on-cover',
            )}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}
