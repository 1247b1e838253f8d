import type {Notice} from '@hitoase/contract/notifications';
import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import {translator} from '../../../translations/translator';
import type {Notifier} from '../notices';

let tapHandler: ((notice: Notice) => void) | undefined;
// A tap that starts the app comes before anything listens for it.
let earlyTap: Notice | undefined;

function hear({type, detail}: Event): void {
  const json = detail.notification?.data?.notice;
  if (type === EventType.PRESS && typeof json === 'string') {
    const notice = JSON.parse(json) as Notice;
    earlyTap = tapHandler ? undefined : notice;
    tapHandler?.(notice);
  }
}

notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(event => Promise.resolve(hear(event)));

export const notifier: Notifier = {
  requestPermission: () => notifee.requestPermission(),
  async show(notice) {
    const channelId = await notifee.createChannel({
      id: 'notices',
      name: translator.t('notifications.title'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: notice.id,
      title: notice.title,
      body: notice.body,
      data: {notice: JSON.stringify(notice)},
      android: {channelId, pressAction: {id: 'default'}},
    });
  },
  onTap(handler) {
    tapHandler = handler;
    if (earlyTap) {
      handler(earlyTap);
      earlyTap = undefined;
    }
    return () => (tapHandler = undefined);
  },
};
