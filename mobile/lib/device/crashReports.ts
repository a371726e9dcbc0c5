import type * as Sdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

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

/** Turns on reports of fatal errors and of rejections that nothing handles. Returns the undo. */
export function startCrashReports(onUnhandled: (error: unknown) => void): () => void {
  const sdk = loadSdk();
  if (!sdk) return () => undefined;
  sdk.getCrashlytics();
  // The SDK has just put in its own handler, which sends whatever it is given.
  const handleFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    handleFatal(__DEV__ ? error : withoutMessage(error), fatal),
  );
  // The SDK watches only a polyfill of promises, which Hermes does not use. In development the
  // tracker is React Native's own.
  if (!__DEV__) {
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_, error) => onUnhandled(error),
    });
  }
  return () => ErrorUtils.setGlobalHandler(handleFatal);
}

/** Marks later reports with the member's opaque id, or with none. */
export function markCrashReports(userId = ''): void {
  const sdk = loadSdk();
  void sdk?.setUserId(sdk.getCrashlytics(), userId);
}

/** Reports an error that the app survived. */
export function reportError(error: unknown): void {
  const sdk = loadSdk();
  sdk?.recordError(sdk.getCrashlytics(), withoutMessage(error));
}
