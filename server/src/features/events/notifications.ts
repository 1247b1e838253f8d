import type {Transaction} from '../../platform/database/database';
import type {AddressedNotification} from '../notifications/queries';
import {notifyAll} from '../notifications/service';
import type {LockedEvent} from './queries';

/**
 * Notifies users of each event. Someone who would hear the same of several
 * weeks of a series hears of the first, and how many follow.
 */
export function notifyOncePerSeries<Event extends LockedEvent>(
  tx: Transaction,
  events: Event[],
  notificationOf: (event: Event) => AddressedNotification,
): Promise<void> {
  const firsts = new Map<
    string,
    AddressedNotification & {words: {laterWeeks: number}}
  >();
  for (const event of [...events].sort((a, b) => a.week - b.week)) {
    const {userIds, words, ...notification} = notificationOf(event);
    for (const userId of userIds) {
      const key = [userId, event.seriesId ?? event.id, words?.context].join();
      const first = firsts.get(key);
      if (first) {
        first.words.laterWeeks++;
      } else {
        firsts.set(key, {
          ...notification,
          subject: {eventId: event.id},
          words: {...words, laterWeeks: 0},
          userIds: [userId],
        });
      }
    }
  }
  return notifyAll(tx, [...firsts.values()]);
}
