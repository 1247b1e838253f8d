import {
  memo,
  useCallback,
  useDeferredValue,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {shallow} from 'zustand/shallow';
import type {TableRow} from '../../../../../translations/tournament/tables';
import {MOTION_MS} from '../../../../constants/layout';
import {useBoard} from '../useBoard';
import {StandingRow, type RowParts, type TeamStanding} from './StandingRow';

const LEAST_ROW_HEIGHT = 50;

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, right: 0},
});

interface Props {
  rows: TableRow[];
  /** Called again only for a row that changes. Give a new `key` if its other inputs do. */
  partsOf: (row: TableRow) => RowParts;
}

type ContentProps = Pick<Props, 'partsOf'> & TeamStanding;

interface RowProps extends ContentProps {
  top: number;
  height: number;
}

// Every result gives new objects, though few rows have new figures.
const unchanged = (before: ContentProps, after: ContentProps): boolean =>
  shallow(before.row, after.row) &&
  shallow(before, {...after, row: before.row, partsOf: before.partsOf});

const Content = memo(
  ({partsOf, ...team}: ContentProps): ReactNode => (
    <StandingRow {...team} {...partsOf(team.row)} />
  ),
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

/** The standings, a row each, which slide to their new places. All are as tall as the tallest. */
export function SlidingRows({rows, partsOf}: Props): ReactNode {
  const {tournament, isMine, openEntrant} = useBoard();
  // The new figures are painted first, and then the rows set off.
  const placed = useDeferredValue(rows).map(
    row => rows.find(({teamId}) => teamId === row.teamId) ?? row,
  );
  const [height, setHeight] = useState(LEAST_ROW_HEIGHT);
  const onMeasure = useCallback(
    (needed: number) => setHeight(known => Math.max(known, Math.ceil(needed))),
    [],
  );
  return (
    <View role="list" className="-mx-2" style={{height: height * rows.length}}>
      {placed.map((row, index) => (
        <SlidingRow
          key={row.teamId}
          top={index * height}
          height={height}
          row={row}
          photo={tournament.teamPhotos[row.teamId]}
          mine={isMine(row.teamId)}
          partsOf={partsOf}
          onOpen={openEntrant}
          onMeasure={onMeasure}
        />
      ))}
    </View>
  );
}
