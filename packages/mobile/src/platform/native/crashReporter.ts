import type * as CrashlyticsLibrary from '@react-native-firebase/crashlytics';
import { redactError } from '../../helpers/redaction';
import type { CrashReporter } from '../CrashReporter';
import NativeBuildFeatures from './specs/NativeBuildFeatures';

function startCrashlytics(): CrashReporter {
  const { getCrashlytics, recordError } =
    // An import would throw at launch in a build where Firebase is not linked.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@react-native-firebase/crashlytics') as typeof CrashlyticsLibrary;
  const crashlytics = getCrashlytics();

  // React Native turns a fatal error into a native crash with the same message,
  // which Crashlytics reports. getCrashlytics installs a handler too, so this
  // one comes after it in order to run first.
  const handleFatalError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleFatalError(redactError(error), isFatal)
  );

  return { recordError: error => recordError(crashlytics, redactError(error)) };
}

export const crashReporter: CrashReporter =
  NativeBuildFeatures.isCrashlyticsAvailable()
    ? startCrashlytics()
    : { recordError: error => console.error(redactError(error)) };
