import {useQuery} from '@tanstack/react-query';
import {notificationsApi} from '../../services/notificationsApi';
import {notificationKeys} from './useNotifications';

export const useUnreadNotifications = (): number =>
  useQuery({
    queryKey: notificationKeys.unread,
    queryFn: () => notificationsApi.countUnread(),
  }).data?.count ?? 0;
