import {accountRoutes, type User} from '@hitoase/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  GenderField,
  NicknameField,
  RegionField,
} from '../../components/form/accountFields';
import {FormScreen} from '../../components/form/FormScreen';
import {LoadedScreen} from '../../components/states/LoadedScreen';
import {FormSkeleton} from '../../components/states/Skeleton';
import {Typography} from '../../components/Typography';
import {useMe} from '../../hooks/account/useMe';
import {useUpdateMe} from '../../hooks/account/useUpdateMe';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {AvatarPicker} from './components/AvatarPicker';

function ProfileForm({me}: {me: User}): ReactNode {
  const {nickname, region, gender} = me;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateMe();
  const form = useSchemaForm(
    accountRoutes.update.input,
    {nickname, region, gender},
    async (_, changes) => {
      await update.attempt(changes);
      navigation.navigate('Tabs', {screen: 'Profile'}, {pop: true});
    },
  );
  return (
    <FormScreen
      form={form}
      title={t('profile.edit')}
      action={t('actions.save')}>
      <View className="flex-row items-center gap-3.5 py-2">
        <AvatarPicker me={me} />
        <Typography variant="caption" tone="soft" className="flex-1">
          {t('profile.photoHint')}
        </Typography>
      </View>
      <NicknameField control={form.control} name="nickname" />
      <RegionField control={form.control} name="region" />
      <GenderField control={form.control} name="gender" />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <LoadedScreen
      query={useMe()}
      title={t('profile.edit')}
      skeleton={<FormSkeleton />}>
      {me => <ProfileForm me={me} />}
    </LoadedScreen>
  );
}
