import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';

const tabs = ['entries', 'fixtures', 'standings'] as const;
export type Tab = (typeof tabs)[number];

interface Props {
  isBracket: boolean;
  value: Tab;
  onChange: (tab: Tab) => void;
}

export const TabStrip = memo(
  ({isBracket, value, onChange}: Props): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'tournament.tabs'});
    return (
      <View role="tablist" className="flex-row border-b border-line">
        {tabs.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            className="min-h-11 flex-1 items-center justify-center"
            onPress={() => onChange(tab)}>
            <Typography
              variant={tab === value ? 'label' : 'body'}
              tone={tab === value ? 'ink' : 'soft'}
              numberOfLines={1}>
              {t(tab === 'fixtures' && isBracket ? 'bracket' : tab)}
            </Typography>
            {tab === value && (
              <View className="absolute bottom-0 h-[3px] w-20 rounded-full bg-accent" />
            )}
          </Touchable>
        ))}
      </View>
    );
  },
);
