import {isGoingAhead} from '@hitoase/contract/events';
import {FAVOURITES_MAX} from '@hitoase/contract/favourites';
import {useNavigation} from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Forbidden from 'iconsax-react-nativejs/dist/esm/Forbidden';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {LinkRow} from '../../../components/LinkRow';
import {useSchedule} from '../../../hooks/events/useSchedule';
import {useFavourites} from '../../../hooks/favourites/useFavourites';

export function ProfileRows(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schedule = useSchedule('upcoming');
  const coming = schedule.data?.filter(isGoingAhead).length;
  const events = `${coming}${schedule.hasNextPage ? '+' : ''}`;
  const used = useFavourites().data?.length;
  return (
    <Card rows>
      <LinkRow
        icon={CalendarTick}
        title={t('mySchedule.title')}
        note={coming ? t('mySchedule.coming', {events}) : undefined}
        onPress={() => navigation.navigate('Schedule')}
      />
      <LinkRow
        icon={Heart}
        title={t('favourites.title')}
        note={
          used ? t('favourites.used', {used, limit: FAVOURITES_MAX}) : undefined
        }
        onPress={() => navigation.navigate('Favourites')}
      />
      <LinkRow
        icon={Notification}
        title={t('notificationSettings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <LinkRow
        icon={Forbidden}
        title={t('blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <LinkRow
        icon={Setting2}
        title={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Card>
  );
}
