import {notificationRoutes} from '@hitoase/contract/notifications';
import type {People} from './people';

const LEFT_UNREAD = 3;

/** Everyone has kept up with all but their latest news. */
export async function readOldNotifications(people: People): Promise<void> {
  for (const {call} of Object.values(people)) {
    const {items} = await call(notificationRoutes.list, {});
    const until = items[LEFT_UNREAD]?.createdAt;
    if (until) {
      await call(notificationRoutes.markRead, {until});
    }
  }
}
