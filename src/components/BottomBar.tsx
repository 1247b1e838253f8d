import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {OfflineBanner} from './states/OfflineBanner';

/** Pins a screen's main action, and says why it is disabled while offline. */
export function BottomBar({children}: PropsWithChildren): ReactNode {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-line bg-card px-5 pt-3.5"
      style={{paddingBottom: Math.max(bottom + 8, 20)}}>
      <OfflineBanner />
      {children}
    </View>
  );
}
