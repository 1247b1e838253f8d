import type {User} from '@hitoase/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {CheckNote} from '../../../components/images/CheckNote';
import {Typography} from '../../../components/Typography';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {AvatarPicker} from './AvatarPicker';

export function ProfileHeader({me}: {me: User}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-3.5">
      <AvatarPicker me={me} />
      <View className="flex-1">
        <Typography
          role="heading"
          variant={narrow ? 'subheading' : 'heading'}
          numberOfLines={2}>
          {me.nickname}
        </Typography>
        <Typography variant="caption" tone="soft">
          {t(`regions.${me.region}`)} ·{' '}
          {t('profile.streak', {days: me.loginStreak})}
        </Typography>
        {me.avatar?.status === 'pending' && <CheckNote image={me.avatar} />}
      </View>
      <IconButton
        icon={Edit2}
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}
