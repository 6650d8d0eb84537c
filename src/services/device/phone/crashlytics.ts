import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter, FaultCode } from '../../../types/device';

type ReportCode = FaultCode | 'uncaught' | 'unhandled_rejection';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

const STACK_FRAME = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  const report = (code: ReportCode, error: unknown): void =>
    recordError(crashlytics, withoutMessage(code, error), code);

  // `getCrashlytics` has just installed a handler that sends an uncaught error's message as it is.
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(withoutMessage('uncaught', error), isFatal));

  // Firebase watches only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => report('unhandled_rejection', reason),
  });

  return { report, setUser: (userId) => void setUserId(crashlytics, userId ?? '') };
}

/** A new error with the code for its message, and nothing of the original but its stack frames. */
function withoutMessage(code: ReportCode, error: unknown): Error {
  // A stack opens with the message, whose lines could pass for frames.
  const lines = error instanceof Error ? (error.stack ?? '').replace(error.message, '').split('\n') : [];
  const bare = new Error(code);
  bare.stack = [`Error: ${code}`, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return bare;
}
