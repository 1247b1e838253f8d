import type {PushNotification} from '@hitoase/contract/notifications';
import type {Notifier, Reminder} from '../../src/device/notifications';
import {clearBanners, showBanner} from './banner';

let tapHandler: ((notification: PushNotification) => void) | undefined;
let scheduled: Reminder[] = [];

export const notifier: Notifier = {
  requestPermission: async () => {},
  isAllowed: async () => true,
  openSettings: async () => {},
  async clear() {
    scheduled = [];
    clearBanners();
  },
  async setReminders(reminders) {
    scheduled = reminders.filter(
      ({id, at}) => at > Date.now() || scheduled.some(other => other.id === id),
    );
  },
  scheduledIds: async () => scheduled.map(({id}) => id),
  show: async notification =>
    showBanner(notification.title, notification.body, () =>
      tapHandler?.(notification),
    ),
  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = undefined);
  },
};

setInterval(() => {
  const due = scheduled.filter(({at}) => at <= Date.now());
  scheduled = scheduled.filter(reminder => !due.includes(reminder));
  due.forEach(reminder => void notifier.show(reminder));
}, 1000);
