import {getApps} from '@react-native-firebase/app';
import {getCrashlytics} from '@react-native-firebase/crashlytics';
import {requireNativeModule} from 'expo-modules-core';
import {crashReporter} from '../../src/device/native/crashReporter';

jest.mock('expo-modules-core', () => ({requireNativeModule: jest.fn()}));
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: async ({steps}) => steps.push('delete'),
  setCrashlyticsCollectionEnabled: async ({steps}, on) =>
    steps.push(on ? 'enable' : 'disable'),
}));

test.each([
  ['deletes earlier crashes first', [{}], false, ['delete', 'enable']],
  ['keeps the crashes that had consent', [{}], true, ['enable']],
  ["does nothing without Firebase's files", [], false, []],
])('consent %s', async (_, apps, isCrashlyticsCollectionEnabled, expected) => {
  const steps = [];
  getApps.mockReturnValue(apps);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled, steps});
  await crashReporter.setEnabled(true);
  expect(steps).toEqual(expected);
});

test('a withdrawal stops the native SDK before it is stored', async () => {
  const steps = [];
  getApps.mockReturnValue([{}]);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: true, steps});
  requireNativeModule.mockReturnValue({withdraw: () => steps.push('stop')});
  await crashReporter.setEnabled(false);
  expect(steps).toEqual(['stop', 'disable']);
});
