import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import People from 'iconsax-react-nativejs/dist/esm/People';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Mark} from '../../../components/art/Mark';
import {IconButton} from '../../../components/IconButton';
import {TopBar} from '../../../components/TopBar';
import {Typography} from '../../../components/Typography';
import {useUnreadNotifications} from '../../../hooks/notifications/useUnreadNotifications';
import {HostButton} from './HostButton';

export const HomeHeader = memo((): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotifications();
  return (
    <TopBar raised>
      <Mark size={34} />
      <Typography role="heading" variant="heading" className="flex-1">
        {t('appName')}
      </Typography>
      <IconButton
        variant="page"
        icon={People}
        label={t('recruiting.find')}
        onPress={() => navigation.navigate('FindTeam')}
      />
      <IconButton
        variant="page"
        icon={Notification}
        count={count}
        label={
          count ? t('notifications.unread', {count}) : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <HostButton />
    </TopBar>
  );
});
