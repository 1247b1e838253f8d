import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface Props {
  /** A card with rounded lower corners, as on Home and in a chat. */
  raised?: boolean;
  children: ReactNode;
}

/** The row at the top of a screen, clear of the status bar. */
export function TopBar({raised, children}: Props): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <View
      className={clsx(raised && 'rounded-b-[32px] bg-card')}
      style={{paddingTop: top}}>
      <View className="min-h-[76px] flex-row items-center gap-2 px-5 py-3">
        {children}
      </View>
    </View>
  );
}
