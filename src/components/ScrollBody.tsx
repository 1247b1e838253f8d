import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {usePullToRefresh} from './states/usePullToRefresh';

interface Props {
  onRefresh?: () => Promise<unknown>;
  /** Without the gutter and the gaps. */
  bare?: boolean;
  children: ReactNode;
}

/** The scrolling part of a screen that is not a long list. */
export function ScrollBody({onRefresh, bare, children}: Props): ReactNode {
  const paddingBottom = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <View className={clsx(!bare && 'gap-3 px-5')} style={{paddingBottom}}>
        {children}
      </View>
    </ScrollView>
  );
}
