import {useNavigation} from '@react-navigation/native';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {Icon} from '../../components/Icon';
import {LinkRow} from '../../components/LinkRow';
import {ListRow} from '../../components/ListRow';
import {AboutRows} from '../../components/safety/AboutRows';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {Typography} from '../../components/Typography';
import {useMe} from '../../hooks/account/useMe';
import {PhonePreferences} from './components/PhonePreferences';
import {RowGroup} from './components/RowGroup';
import {SignOutButton} from './components/SignOutButton';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: me} = useMe();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollBody>
        <OfflineBanner />
        <PhonePreferences />
        <RowGroup title={t('settings.account')}>
          <ListRow
            leading={<Icon glyph={Sms} size={22} />}
            title={t('account.email')}
            caption={me?.email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <LinkRow
            icon={Key}
            title={t('changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <LinkRow
            icon={Trash}
            tone="error"
            title={t('leaving.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <RowGroup title={t('settings.about')}>
          <AboutRows />
        </RowGroup>
        <SignOutButton />
        <Typography variant="caption" tone="soft" className="text-center">
          {t('settings.version', {version})}
        </Typography>
      </ScrollBody>
    </Screen>
  );
}
