import type * as Sdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { useSession } from '@/lib/stores/session';

/** Null in a build without Firebase's files, where the SDK is not linked and would throw on load. */
function loadSdk(): typeof Sdk | null {
  if (!Constants.expoConfig?.extra?.crashReports) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

/** Turns on reports of fatal errors, marked with the member's opaque id. Returns the undo. */
export function startCrashReports(): () => void {
  const sdk = loadSdk();
  if (!sdk) return () => undefined;
  const crashlytics = sdk.getCrashlytics();
  const identify = () => void sdk.setUserId(crashlytics, useSession.getState().user?.id ?? '');
  identify();
  return useSession.subscribe(identify);
}

/** Reports an error that the app survived. Its message stays behind: it may quote personal data. */
export function reportError(error: Error): void {
  const sdk = loadSdk();
  if (!sdk) return;
  const anonymous = new Error(error.name);
  anonymous.stack = error.stack?.replace(error.message, '');
  sdk.recordError(sdk.getCrashlytics(), anonymous);
}
