import type {Notification} from '@hitoase/contract/notifications';
import {notificationsApi} from '../../services/notificationsApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unread: ['notifications', 'unread'],
};

export const useNotifications = (): PagedQuery<Notification> =>
  usePagedQuery(notificationKeys.list, cursor =>
    notificationsApi.list({cursor}),
  );
