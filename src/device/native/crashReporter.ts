import {getApps} from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import {requireNativeModule} from 'expo-modules-core';
import type {CrashReporter} from '../device';

/** Ours, in modules/crash-consent. */
interface CrashConsent {
  withdraw(): void;
}

// A debug build may have no Firebase files.
const isConfigured = (): boolean => getApps().length > 0;

export const crashReporter: CrashReporter = {
  async setEnabled(enabled) {
    if (!isConfigured()) {
      return;
    }
    // React Native Firebase would tell the native SDK only at the next launch.
    if (!enabled) {
      requireNativeModule<CrashConsent>('CrashConsent').withdraw();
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
