import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {Chip} from './Chip';

interface Props<Tab> {
  tabs: readonly Tab[];
  active: Tab;
  labelOf: (tab: Tab) => string;
  onPick: (tab: Tab) => void;
}

/** Switches between the few lists of one screen. */
export function ChipTabs<Tab extends string>({
  tabs,
  active,
  labelOf,
  onPick,
}: Props<Tab>): ReactNode {
  const narrow = useIsNarrow();
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-2 px-5 pb-2">
          {tabs.map(tab => (
            <Chip
              key={tab}
              role="tab"
              compact={narrow}
              label={labelOf(tab)}
              selected={tab === active}
              aria-selected={tab === active}
              onPress={() => onPick(tab)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
