import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {CardsSkeleton} from '../../components/states/Skeleton';
import {useClearBell} from '../../hooks/notifications/useClearBell';
import {useNotifications} from '../../hooks/notifications/useNotifications';
import {useFindGame} from '../../hooks/useFindGame';
import {NotificationCard} from './components/NotificationCard';

export function NotificationsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notifications'});
  const notifications = useNotifications();
  const newIds = useClearBell(notifications.data);
  const findGame = useFindGame();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList
        query={notifications}
        skeleton={<CardsSkeleton />}
        empty={
          <EmptyState
            icon={NotificationBing}
            title={t('empty')}
            message={t('emptyMessage')}
            action={findGame}
          />
        }
        renderItem={({item}) => (
          <NotificationCard
            notification={item}
            isNew={newIds.includes(item.id)}
          />
        )}
      />
    </Screen>
  );
}
