import type * as Sdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { useSession } from '@/lib/stores/session';

/** Null in a build without Firebase's files, where the SDK is not linked and would throw on load. */
function loadSdk(): typeof Sdk | null {
  if (!Constants.expoConfig?.extra?.crashReports) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

/** The error's type and stack. Its message stays behind: it may quote personal data. */
function withoutMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(typeof error);
  const anonymous = new Error(error.name);
  anonymous.stack = error.stack?.replace(error.message, '');
  return anonymous;
}

/** Turns on reports of fatal errors, marked with the member's opaque id. Returns the undo. */
export function startCrashReports(): () => void {
  const sdk = loadSdk();
  if (!sdk) return () => undefined;
  const crashlytics = sdk.getCrashlytics();
  // The SDK has just put in its own handler, which sends whatever it is given.
  const handleFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    handleFatal(__DEV__ ? error : withoutMessage(error), fatal),
  );
  const identify = () => void sdk.setUserId(crashlytics, useSession.getState().user?.id ?? '');
  identify();
  const unsubscribe = useSession.subscribe(identify);
  return () => {
    unsubscribe();
    ErrorUtils.setGlobalHandler(handleFatal);
  };
}

/** Reports an error that the app survived. */
export function reportError(error: unknown): void {
  const sdk = loadSdk();
  sdk?.recordError(sdk.getCrashlytics(), withoutMessage(error));
}
