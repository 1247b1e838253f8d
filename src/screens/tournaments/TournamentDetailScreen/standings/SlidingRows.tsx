import {
  memo,
  useDeferredValue,
  type ComponentType,
  type ReactNode,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {shallow} from 'zustand/shallow';
import {MOTION_MS} from '../../../../constants/layout';
import {useBoard} from '../useBoard';
import type {TeamStanding} from './StandingRow';

const ROW_HEIGHT = 50;

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
});

interface Props {
  Row: ComponentType<TeamStanding>;
}

type ContentProps = Props & TeamStanding;

interface RowProps extends ContentProps {
  top: number;
  height: number;
}

// A standing that changes place is a new object, even with the same figures.
const unchanged = (
  {standing: before, ...restBefore}: ContentProps,
  {standing, ...rest}: ContentProps,
): boolean => shallow(before, standing) && shallow(restBefore, rest);

const Content = memo(
  ({Row, ...team}: ContentProps): ReactNode => <Row {...team} />,
  unchanged,
);

const SlidingRow = memo(({top, height, ...content}: RowProps): ReactNode => {
  const slide = useAnimatedStyle(
    () => ({transform: [{translateY: withTiming(top, {duration: MOTION_MS})}]}),
    [top],
  );
  return (
    <Animated.View style={[styles.row, {height}, slide]}>
      <Content {...content} />
    </Animated.View>
  );
}, unchanged);

/** The standings, a row each, which slide to their new places. */
export function SlidingRows({Row}: Props): ReactNode {
  const {tournament, words, isMine} = useBoard();
  const {format, standings, entries, teamPhotos} = tournament;
  // The new figures are painted first, and then the rows set off.
  const placed = useDeferredValue(standings).map(
    row => standings.find(({teamId}) => teamId === row.teamId) ?? row,
  );
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View
      role="list"
      className="-mx-2"
      style={{height: height * standings.length}}>
      {placed.map((standing, index) => (
        <SlidingRow
          key={standing.teamId}
          Row={Row}
          top={index * height}
          height={height}
          standing={standing}
          entry={entries.find(({teamId}) => teamId === standing.teamId)}
          photo={teamPhotos[standing.teamId]}
          mine={isMine(standing.teamId)}
          placing={format === 'knockout' ? words.placing(standing) : undefined}
        />
      ))}
    </View>
  );
}
