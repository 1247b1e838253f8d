import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../../components/Tag';

export function UnreadDivider(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-px flex-1 bg-accent" />
      <Tag tone="accent-text" label={t('chat.unreadFromHere')} />
      <View className="h-px flex-1 bg-accent" />
    </View>
  );
}
