jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = {
  id: 'n1',
  kind: 'message',
  title: '<b>FC</b> R&D',
  body: '1 < 2\nOK',
};

function startOn(os) {
  jest.resetModules();
  require('react-native').Platform.OS = os;
  const {default: notifee, EventType} = require('@notifee/react-native');
  const {notifier} = require('../../src/device/native/notifier');
  const shown = {
    id: notification.id,
    data: {notification: JSON.stringify(notification)},
  };
  const [hear] = notifee.onBackgroundEvent.mock.lastCall;
  const press = () =>
    hear({type: EventType.PRESS, detail: {notification: shown}});
  return {notifee, notifier, shown, press};
}

test.each([
  ['android', '&lt;b>FC&lt;/b> R&amp;D', '1 &lt; 2<br>OK'],
  ['ios', notification.title, notification.body],
])("people's text stays text on %s", async (os, title, body) => {
  const {notifee, notifier} = startOn(os);
  await notifier.show(notification);
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title, body}),
  );
});

test.each([
  {asEvent: true, asInitial: false},
  {asEvent: false, asInitial: true},
  {asEvent: true, asInitial: true},
])('the tap that starts the app opens once: %j', async heard => {
  const {notifee, notifier, shown, press} = startOn('android');
  const initial = Promise.resolve(
    heard.asInitial ? {notification: shown} : null,
  );
  notifee.getInitialNotification.mockReturnValue(initial);
  if (heard.asEvent) {
    await press();
  }
  const open = jest.fn();
  notifier.onTap(open);
  await initial;
  expect(open.mock.calls).toEqual([[notification]]);
});

test('reminders use inexact alarms, and only the unwanted are cancelled', async () => {
  const {notifee, notifier} = startOn('android');
  const {AlarmType} = require('@notifee/react-native');
  notifee.getTriggerNotificationIds.mockResolvedValue(['moved', 'late']);
  const at = Date.now() + 60_000;

  await Promise.all([
    notifier.setReminders([
      {...notification, id: 'late', at: Date.now() - 1},
      {...notification, id: 'new', at},
    ]),
    notifier.clear(),
  ]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['moved']]);
  const {calls, invocationCallOrder} = notifee.createTriggerNotification.mock;
  expect(calls).toMatchObject([
    [
      {id: 'new'},
      {timestamp: at, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
    ],
  ]);
  expect(
    notifee.cancelAllNotifications.mock.invocationCallOrder[0],
  ).toBeGreaterThan(invocationCallOrder[0]);
});
