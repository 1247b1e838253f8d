import type {User} from '@hitoase/contract/accounts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Typography} from '../../../components/Typography';

export function ProfileHeader({me}: {me: User}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5">
      <View className="rounded-full border-2 border-accent p-[3px]">
        <Avatar of={me} size={62} />
      </View>
      <View className="flex-1">
        <Typography role="heading" variant="heading">
          {me.nickname}
        </Typography>
        <Typography variant="caption" tone="soft">
          {t(`regions.${me.region}`)}
        </Typography>
      </View>
    </View>
  );
}
