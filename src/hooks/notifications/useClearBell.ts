import type {Notification} from '@hitoase/contract/notifications';
import {useEffect, useState} from 'react';
import {queueReceipt} from '../../store/readReceipts';
import {lowerCount} from '../live/lowerCount';
import {useInView} from '../useInView';
import {cachedItems, patchItems} from '../usePagedQuery';
import {notificationKeys} from './useNotifications';

function markRead(until: string): void {
  queueReceipt({type: 'bell', until});
  const seen = cachedItems<Notification>(notificationKeys.list).filter(
    ({read, createdAt}) => !read && createdAt <= until,
  );
  patchItems<Notification>(notificationKeys.list, notification =>
    seen.includes(notification) ? {...notification, read: true} : notification,
  );
  lowerCount(notificationKeys.unread, seen.length);
}

/**
 * Marks the listed notifications read while their screen is in view. It gives
 * the ids of those that were unread, which stay marked as new until it closes.
 */
export function useClearBell(notifications: Notification[] = []): string[] {
  const inView = useInView();
  const unread = notifications.filter(({read}) => !read);
  const until = unread[0]?.createdAt;
  useEffect(() => {
    if (inView && until) {
      markRead(until);
    }
  }, [inView, until]);

  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = unread.map(({id}) => id).filter(id => !newIds.includes(id));
  if (inView && addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }
  return newIds;
}
