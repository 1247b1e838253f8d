import {getApps} from '@react-native-firebase/app';
import {getCrashlytics} from '@react-native-firebase/crashlytics';
import {crashReporter} from '../../src/device/native/crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: async ({steps}) => steps.push('delete'),
  setCrashlyticsCollectionEnabled: async ({steps}) => steps.push('enable'),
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
