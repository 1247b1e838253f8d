import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../../components/Chip';

export interface SectionChoice {
  sections: Array<{key: string; title: string}>;
  activeKey?: string;
  onPick: (key: string) => void;
}

/** Switches between a tournament's groups or stages, where it has several. Its children share the row. */
export const SectionChips = ({
  sections,
  activeKey,
  onPick,
  children,
}: PropsWithChildren<SectionChoice>): ReactNode =>
  (sections.length > 1 || children) && (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5 pb-1 pt-3">
        {sections.length > 1 && (
          <View role="tablist" className="flex-row gap-2">
            {sections.map(({key, title}) => (
              <Chip
                key={key}
                role="tab"
                label={title}
                selected={key === activeKey}
                aria-selected={key === activeKey}
                onPress={() => onPick(key)}
              />
            ))}
          </View>
        )}
        {children}
      </ScrollView>
    </View>
  );
