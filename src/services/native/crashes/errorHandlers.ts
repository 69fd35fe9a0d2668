import type { ErrorUtils } from 'react-native';
import { redactError } from '../../../utils/redactError';

interface EngineGlobals {
  ErrorUtils: ErrorUtils;
  HermesInternal: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(rejectionId: number, reason: unknown): void;
    }): void;
  };
}

/**
 * Redacts uncaught errors and reports unhandled rejections. Call it after
 * `createCrashlyticsReporter`: Crashlytics' handler sends `error.message`
 * unchanged, so ours must wrap it.
 */
export function installErrorHandlers(
  globals: EngineGlobals,
  reportError: (error: unknown) => void,
): void {
  const handleFatalError = globals.ErrorUtils.getGlobalHandler();
  globals.ErrorUtils.setGlobalHandler((error: unknown, isFatal?: boolean) => {
    if (isFatal) {
      handleFatalError(redactError(error), true);
    } else {
      reportError(error);
    }
  });

  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use.
  globals.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportError(reason),
  });
}
