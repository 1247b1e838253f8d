import {getApps} from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../device';

// A debug build may have no Firebase files.
const isConfigured = (): boolean => getApps().length > 0;

export const crashReporter: CrashReporter = {
  async setEnabled(enabled) {
    if (!isConfigured()) {
      return;
    }
    const crashlytics = getCrashlytics();
    // While off, Crashlytics keeps crashes on the phone to send once it is on.
    if (!crashlytics.isCrashlyticsCollectionEnabled) {
      await deleteUnsentReports(crashlytics);
    }
    await setCrashlyticsCollectionEnabled(crashlytics, enabled);
  },
  record(error) {
    if (isConfigured()) {
      recordError(getCrashlytics(), error);
    }
  },
};
