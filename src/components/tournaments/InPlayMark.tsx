import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../Typography';

export function InPlayMark(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-2 w-2 rounded-full bg-error" />
      <Typography variant="tag" tone="error">
        {t('fixtures.inPlay')}
      </Typography>
    </View>
  );
}
