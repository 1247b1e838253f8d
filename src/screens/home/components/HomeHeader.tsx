import {useNavigation} from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Mark} from '../../../components/art/Mark';
import {IconButton} from '../../../components/IconButton';
import {TopBar} from '../../../components/TopBar';
import {Typography} from '../../../components/Typography';
import {useUnreadNotifications} from '../../../hooks/notifications/useUnreadNotifications';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {FindTeamButton} from './FindTeamButton';
import {HostButton} from './HostButton';

const WIDTH_WITH_MARK = 375;

export const HomeHeader = memo((): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotifications();
  const narrow = useIsNarrow(WIDTH_WITH_MARK);
  return (
    <TopBar raised>
      {!narrow && <Mark size={34} />}
      <Typography role="heading" variant="heading" className="flex-1">
        {t('appName')}
      </Typography>
      <FindTeamButton />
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
