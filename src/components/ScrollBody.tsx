import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {usePullToRefresh} from './states/usePullToRefresh';

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  onRefresh?: () => Promise<unknown>;
  /** Without the gutter and the gaps. */
  bare?: boolean;
  children: ReactNode;
}

/** The scrolling part of a screen that is not a long list. */
export function ScrollBody({
  onRefresh,
  onScroll,
  bare,
  children,
}: Props): ReactNode {
  const paddingBottom = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      className="flex-1"
      // So that a keyboard can scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={32}
      refreshControl={refreshControl}>
      <View className={clsx(!bare && 'gap-3 px-5')} style={{paddingBottom}}>
        {children}
      </View>
    </ScrollView>
  );
}
