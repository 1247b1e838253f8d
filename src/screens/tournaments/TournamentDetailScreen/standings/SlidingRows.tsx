import type {Standing} from '@hitoase/contract/tournaments';
import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MOTION_MS} from '../../../../constants/layout';
import {useBoard} from '../useBoard';

const ROW_HEIGHT = 50;

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
});

function SlidingRow({
  top,
  height,
  children,
}: PropsWithChildren<{top: number; height: number}>): ReactNode {
  const slide = useAnimatedStyle(
    () => ({transform: [{translateY: withTiming(top, {duration: MOTION_MS})}]}),
    [top],
  );
  return (
    <Animated.View style={[styles.row, {height}, slide]}>
      {children}
    </Animated.View>
  );
}

interface Props {
  /** What a screen reader says for the whole row. */
  describe: (standing: Standing) => string;
  children: (standing: Standing) => ReactNode;
}

/** The standings, a row each, which slide to their new places. */
export function SlidingRows({describe, children}: Props): ReactNode {
  const {tournament, isMine} = useBoard();
  const {standings} = tournament;
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View
      role="list"
      className="-mx-2"
      style={{height: height * standings.length}}>
      {standings.map((standing, index) => (
        <SlidingRow key={standing.teamId} top={index * height} height={height}>
          <View
            accessible
            role="listitem"
            aria-label={describe(standing)}
            className={clsx(
              'my-px flex-1 flex-row items-center rounded-2xl px-2',
              isMine(standing.teamId) ? 'bg-accent-soft' : 'bg-card',
            )}>
            {children(standing)}
          </View>
        </SlidingRow>
      ))}
    </View>
  );
}
