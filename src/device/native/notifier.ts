import {palettes} from '@hitoase/contract/colours';
import type {PushNotification} from '@hitoase/contract/notifications';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {translator} from '../../../translations/translator';
import type {Notifier, Reminder} from '../notifications';

let tapHandler: ((notification: PushNotification) => void) | undefined;
// A tap that starts the app comes before anything listens for it.
let earlyTap: PushNotification | undefined;
// That tap may come both as an event and as the initial notification.
const tappedIds = new Set<string | undefined>();

function tap({id, data}: Notification = {}): void {
  if (typeof data?.notification === 'string' && !tappedIds.has(id)) {
    tappedIds.add(id);
    const notification = JSON.parse(data.notification) as PushNotification;
    earlyTap = tapHandler ? undefined : notification;
    tapHandler?.(notification);
  }
}

function handleEvent({type, detail}: Event): void {
  if (type === EventType.PRESS) {
    tap(detail.notification);
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

/** On Android, notifee reads every text as HTML. */
const escapeHtml = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

/** Chats have their own channel, so that Android's settings can quieten them alone. */
const channelOf = ({kind}: PushNotification): Promise<string> =>
  notifee.createChannel({
    ...(kind === 'message'
      ? {id: 'messages', name: translator.t('tabs.Inbox')}
      : {id: 'notifications', name: translator.t('notifications.title')}),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

async function toNotification(
  notification: PushNotification,
): Promise<Notification> {
  const body = escapeHtml(notification.body);
  return {
    id: notification.id,
    title: escapeHtml(notification.title),
    body,
    data: {notification: JSON.stringify(notification)},
    ios: {
      sound: 'default',
      threadId: notification.conversationId ?? 'notifications',
    },
    android: {
      channelId: await channelOf(notification),
      smallIcon: 'ic_notification',
      color: palettes.light['accent-text'],
      pressAction: {id: 'default'},
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
  };
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // An overdue reminder that is still wanted is kept, since Android may show it late.
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!reminders.some(reminder => reminder.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  for (const reminder of reminders) {
    const notification = await toNotification(reminder);
    if (reminder.at > Date.now()) {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
        // An inexact alarm needs no permission, and this kind wakes a dozing phone.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Runs one call at a time, so that a reminder being scheduled can't outlive a sign-out. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

export const notifier: Notifier = {
  requestPermission: () => notifee.requestPermission(),
  async isAllowed() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus !== AuthorizationStatus.DENIED;
  },
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  clear: () => inTurn(() => notifee.cancelAllNotifications()),
  show: async notification =>
    notifee.displayNotification(await toNotification(notification)),
  setReminders: reminders => inTurn(() => replaceReminders(reminders)),
  scheduledIds: () => inTurn(() => notifee.getTriggerNotificationIds()),
  onTap(handler) {
    tapHandler = handler;
    if (earlyTap) {
      handler(earlyTap);
      earlyTap = undefined;
    }
    // Android drops the event if the screen is up before JavaScript is.
    void notifee
      .getInitialNotification()
      .then(initial => tap(initial?.notification));
    return () => (tapHandler = undefined);
  },
};
