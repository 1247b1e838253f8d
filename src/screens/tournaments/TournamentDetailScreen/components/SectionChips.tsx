import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../../../components/Chip';

interface Props {
  sections: Array<{key: string; title: string}>;
  activeKey?: string;
  onPick: (key: string) => void;
}

/** Switches between a tournament's groups or stages, where it has several. */
export const SectionChips = ({sections, activeKey, onPick}: Props): ReactNode =>
  sections.length > 1 && (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-2 px-5 pt-3">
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
      </ScrollView>
    </View>
  );
