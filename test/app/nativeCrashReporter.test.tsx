// React Native Firebase's own JavaScript runs here, over stand-ins for its native modules.
jest.mock('expo-modules-core', () => ({requireNativeModule: jest.fn()}));

const app = {appConfig: {name: '[DEFAULT]'}, options: {}};

/** Gives the native calls that the choices lead to, in order. */
async function callsFor(choices, {apps = [app], hadConsent}) {
  jest.resetModules();
  const calls = [];
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: {
      addListener() {},
      removeListeners() {},
      getConstants: () => ({NATIVE_FIREBASE_APPS: apps}),
    },
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({isCrashlyticsCollectionEnabled: hadConsent}),
      deleteUnsentReports: async () => calls.push('delete'),
      setCrashlyticsCollectionEnabled: async on =>
        calls.push(on ? 'enable' : 'disable'),
    },
  });
  require('expo-modules-core').requireNativeModule.mockReturnValue({
    withdraw: () => calls.push('stop'),
  });
  const {crashReporter} = require('../../src/device/native/crashReporter');
  for (const choice of choices) {
    await crashReporter.setEnabled(choice);
  }
  return calls;
}

test.each([
  ['deletes earlier crashes first', {hadConsent: false}, ['delete', 'enable']],
  ['keeps the crashes that had consent', {hadConsent: true}, ['enable']],
  ["does nothing without Firebase's files", {apps: []}, []],
])('consent %s', async (_, phone, expected) => {
  expect(await callsFor([true], phone)).toEqual(expected);
});

test('a withdrawal stops the native SDK at once, and crashes after it are deleted', async () => {
  expect(await callsFor([false, true], {hadConsent: true})).toEqual([
    'stop',
    'disable',
    'delete',
    'enable',
  ]);
});
