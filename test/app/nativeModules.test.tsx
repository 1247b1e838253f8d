// Each library's own JavaScript runs here. Only its native module is stood in for.
function startOn(os, modules) {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = os;
  Object.assign(NativeModules, modules);
}

const emitter = {addListener() {}, removeListeners() {}};
const load = name => require(`../../src/device/native/${name}`)[name];

jest.mock('../../src/device/native/compressPhoto', () => ({}));

test('the keychain holds the session for this phone alone', async () => {
  const held = {};
  startOn('ios', {
    RNKeychainManager: {
      getConstants: () => ({}),
      setGenericPasswordForOptions: async (options, _, password) =>
        (held[options.service] = {...options, password}),
      getGenericPasswordForOptions: async ({service}) => held[service] ?? false,
      resetGenericPasswordForOptions: async ({service}) => delete held[service],
    },
  });
  const keychain = load('keychain');

  await keychain.write('secret');
  expect(await keychain.read()).toBe('secret');
  expect(Object.values(held)).toMatchObject([
    {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  ]);
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

describe('locating', () => {
  function locateOn(os, {minutesOld, permission}) {
    startOn(os, {
      PermissionsAndroid: {
        requestPermission: async name =>
          name.endsWith('COARSE_LOCATION') ? permission : 'denied',
      },
      RNCGeolocation: {
        ...emitter,
        setConfiguration() {},
        // No new fix comes, so only the last one can answer.
        getCurrentPosition: ({maximumAge}, succeed, fail) =>
          minutesOld * 60_000 < maximumAge
            ? succeed({coords: {latitude: 35, longitude: 139}})
            : fail({code: 3}),
      },
    });
    return load('locate')();
  }

  test.each([
    ['android', {minutesOld: 10, permission: 'granted'}, {lat: 35, lng: 139}],
    ['android', {minutesOld: 0, permission: 'never_ask_again'}, null],
    ['ios', {minutesOld: 0}, {lat: 35, lng: 139}],
    ['ios', {minutesOld: 10}, null],
  ])('on %s with %j gives %j', async (os, phone, expected) => {
    expect(await locateOn(os, phone)).toEqual(expected);
  });
});

test('the photo picker keeps to its limit, and tells backing out from failing', async () => {
  let answer;
  startOn('android', {
    ImagePicker: {launchImageLibrary: (_, done) => done(answer)},
  });
  const photos = load('photos');

  answer = {assets: [{uri: 'a', fileName: 'a.heic'}, {uri: 'b'}, {uri: 'c'}]};
  expect(await photos.pick(2)).toEqual([
    {uri: 'a', fileName: 'a.heic'},
    {uri: 'b', fileName: 'photo.jpg'},
  ]);
  answer = {didCancel: true};
  expect(await photos.pick(2)).toEqual([]);
  answer = {errorCode: 'others'};
  await expect(photos.pick(2)).rejects.toThrow('others');
});

test("Android's dialogs ask for a day and then its time, in Japan time", async () => {
  const dialog = (action, timestamp) => ({
    open: jest.fn(async () => ({action, timestamp, utcOffset: 540})),
  });
  const RNCDatePicker = dialog('dateSetAction', 2000);
  const RNCTimePicker = dialog('timeSetAction', 3000);
  startOn('android', {RNCDatePicker, RNCTimePicker});
  // Jest resolves files as for iOS, where the last two don't exist.
  for (const name of [
    'DateTimePickerAndroid',
    'picker',
    'datepicker',
    'timepicker',
  ]) {
    const file = `../../node_modules/@react-native-community/datetimepicker/src/${name}`;
    jest.doMock(file, () => require(`${file}.android`), {
      virtual: /^(date|time)/.test(name),
    });
  }

  const picked = await new Promise(resolve =>
    load('dateTimePicker').openDialog(new Date(1000), resolve),
  );

  expect(picked).toEqual(new Date(3000));
  expect(
    [RNCDatePicker, RNCTimePicker].flatMap(({open}) => open.mock.lastCall),
  ).toMatchObject([
    {value: 1000, timeZoneName: 'Asia/Tokyo'},
    {value: 2000, timeZoneName: 'Asia/Tokyo'},
  ]);
});

describe.each(['ios', 'android'])('notifee on %s', os => {
  const native = {
    ...emitter,
    createChannel: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: async () => [],
  };
  let notifier;
  beforeAll(() => {
    startOn(os, {NotifeeApiModule: native});
    notifier = load('notifier');
  });

  test.each([
    [0, false],
    [1, true],
  ])('reads permission %d as %s', async (authorizationStatus, allowed) => {
    native.getNotificationSettings.mockResolvedValue({authorizationStatus});
    expect(await notifier.isAllowed()).toBe(allowed);
  });

  test('accepts a reminder, and gives it back when it is tapped', async () => {
    const reminder = {
      id: 'e1:1',
      at: Date.now() + 3_600_000,
      kind: 'event-reminder',
      eventId: 'e1',
      title: 'Futsal',
      body: '19:00',
    };
    const open = jest.fn();
    notifier.onTap(open);

    await notifier.setReminders([reminder]);
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    require('react-native').DeviceEventEmitter.emit(
      'app.notifee.notification-event',
      {type: 1, detail: {notification}},
    );

    expect(trigger.timestamp).toBe(reminder.at);
    expect(open.mock.calls).toEqual([[reminder]]);
  });
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=35.5,139.5&q=A%26B'],
  ['android', 'https://www.google.com/maps/search/?api=1&query=35.5%2C139.5'],
])('Open in Maps on %s opens %s', async (os, url) => {
  startOn(os);
  const {openInMaps} = require('../../src/device/openInMaps');

  await openInMaps({name: 'A&B', lat: 35.5, lng: 139.5});

  expect(require('react-native').Linking.openURL).toHaveBeenCalledWith(url);
});
