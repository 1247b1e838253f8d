import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../device';

// A debug build may have no Firebase files.
const isConfigured = (): boolean => getApps().length > 0;

export const crashReporter: CrashReporter = {
  async setEnabled(enabled) {
    if (isConfigured()) {
      await setCrashlyticsCollectionEnabled(getCrashlytics(), enabled);
    }
  },
  record(error) {
    if (isConfigured()) {
      recordError(getCrashlytics(), error);
    }
  },
};
