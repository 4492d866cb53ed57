import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { redactError, type Reporter } from './reporter';

/**
 * Only the production entry may import this module, which throws without Firebase's native code.
 * The native SDK keeps reports on the device until it can send them.
 */
export function createCrashlyticsReporter(): Reporter {
  // getCrashlytics installs the global handler that reports a crash.
  const crashlytics = getCrashlytics();
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(redactError(error), isFatal));

  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    reportError: (error) => recordError(crashlytics, redactError(error)),
  };
}
