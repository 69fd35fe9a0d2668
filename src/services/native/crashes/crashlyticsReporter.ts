import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../device';

/** Also installs Crashlytics' global error handler. A build without Firebase's files reports nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    recordError(error) {
      if (crashlytics) {
        recordError(crashlytics, error);
      }
    },
  };
}
