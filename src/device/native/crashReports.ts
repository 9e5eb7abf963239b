import Bugsnag from '@bugsnag/react-native';
import type {CrashReporter} from '../ports/crashReporter';

/** The native projects hold the key, and turn off sessions and breadcrumbs: errors only. */
export function startCrashReports(): CrashReporter {
  Bugsnag.start();
  return {
    report: error => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
