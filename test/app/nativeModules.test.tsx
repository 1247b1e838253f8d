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
  const files = [
    'DateTimePickerAndroid',
    'picker',
    'datepicker',
    'timepicker',
  ].map(
    name =>
      `../../node_modules/@react-native-community/datetimepicker/src/${name}`,
  );
  for (const file of files) {
    jest.doMock(file, () => require(`${file}.android`), {
      virtual: /(date|time)picker$/.test(file),
    });
  }
  const {openDialog} = load('dateTimePicker');
  files.forEach(file => jest.dontMock(file));

  const picked = await new Promise(resolve =>
    openDialog(new Date(1000), resolve),
  );

  expect(picked).toEqual(new Date(3000));
  expect(
    [RNCDatePicker, RNCTimePicker].flatMap(({open}) => open.mock.lastCall),
  ).toMatchObject([
    {value: 1000, timeZoneName: 'Asia/Tokyo'},
    {value: 2000, timeZoneName: 'Asia/Tokyo'},
  ]);
});

test("iOS's wheels show a moment in Japan time, and give back the chosen one", () => {
  startOn('ios');
  const {fireEvent, render} = require('@testing-library/react-native/pure');
  const {Inline} = load('dateTimePicker');
  const onChange = jest.fn();

  const {root} = render(
    <Inline
      value={new Date(1000)}
      language="ja"
      scheme="dark"
      onChange={onChange}
    />,
  );
  fireEvent(root, 'change', {nativeEvent: {timestamp: 2000, utcOffset: 540}});

  expect(root.type).toBe('RNDateTimePicker');
  expect(root.props).toMatchObject({
    date: 1000,
    mode: 'datetime',
    displayIOS: 'spinner',
    timeZoneName: 'Asia/Tokyo',
    locale: 'ja',
    themeVariant: 'dark',
  });
  expect(onChange.mock.calls).toEqual([[new Date(2000)]]);
});

const link = 'https://hitoase.example/open/events/e1';

// The native side reads only `urls` on iOS.
test.each([
  ['ios', {urls: [link]}],
  ['android', {url: link}],
])(
  'the share sheet on %s gets a link with its words, and may be dismissed',
  async (os, address) => {
    const open = jest.fn(async () => ({success: false}));
    startOn(os, {
      RNShare: {
        open,
        getConstants: () => ({}),
        isBase64File: async () => false,
      },
    });
    const share = jest.fn(load('share'));
    const {installDevice} = require('../../src/device/device');
    installDevice({serverUrl: 'https://hitoase.example', share});

    require('../../src/device/shareLink').shareLink('events/e1', 'Join us');

    expect(await share.mock.results[0].value).toMatchObject({
      dismissedAction: true,
    });
    expect(open.mock.calls).toMatchObject([[{message: 'Join us', ...address}]]);
  },
);

describe.each(['ios', 'android'])('notifee on %s', os => {
  const native = {
    ...emitter,
    createChannel: async () => {},
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: async () => [],
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({authorizationStatus: 0})),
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

  test("asks for permission, and opens the phone's settings", async () => {
    const {Linking} = require('react-native');

    await notifier.requestPermission();
    await notifier.openSettings();

    expect(native.requestPermission.mock.calls).toMatchObject([
      os === 'ios' ? [{alert: true, sound: true}] : [],
    ]);
    // On iOS, notifee's own call does nothing.
    expect(
      os === 'ios' ? Linking.openSettings : native.openNotificationSettings,
    ).toHaveBeenCalled();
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
