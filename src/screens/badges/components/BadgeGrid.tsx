import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrow} from '../../../hooks/useIsNarrow';

/** Narrower than this, a third of the screen can't hold the longest name. */
const THREE_COLUMNS_FROM = 375;
const TWO_COLUMNS_FROM = 240;

export function BadgeGrid({children}: {children: ReactElement[]}): ReactNode {
  const shared = useIsNarrow(THREE_COLUMNS_FROM) ? 'w-1/2' : 'w-1/3';
  const column = useIsNarrow(TWO_COLUMNS_FROM) ? 'w-full' : shared;
  return (
    <View className="-mx-1 flex-row flex-wrap">
      {children.map(card => (
        <View key={card.key} className={clsx('p-1', column)}>
          {card}
        </View>
      ))}
    </View>
  );
}
