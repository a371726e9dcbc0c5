import * as Brightness from 'expo-brightness';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { noteFailure } from './failures';

// Two documents can overlap while one slides over the other. Each effect therefore counts its
// holders and applies changes in order, or "restore" could save, and keep, full brightness.
function shared(apply: () => Promise<() => Promise<void>>): () => () => void {
  let holders = 0;
  let undo: (() => Promise<void>) | null = null;
  let changes: Promise<unknown> = Promise.resolve();

  const settle = async () => {
    if (holders > 0) undo ??= await apply();
    else await undo?.().finally(() => (undo = null));
  };
  const count = (change: number) => {
    holders += change;
    // A phone that refuses must still show the code.
    changes = changes.then(settle).catch(noteFailure);
  };

  return () => {
    count(1);
    return () => count(-1);
  };
}

/** Full brightness, for scanners in daylight. Returns the way back. */
export const raiseBrightness = shared(async () => {
  // Android overrides brightness per window; setting the old level would leave it pinned there.
  const before = Platform.OS === 'android' ? null : await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return before === null
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(before);
});

const preventCapture = shared(async () => {
  await ScreenCapture.preventScreenCaptureAsync();
  return () => ScreenCapture.allowScreenCaptureAsync();
});

const blurInSwitcher = shared(async () => {
  await ScreenCapture.enableAppSwitcherProtectionAsync(1);
  return ScreenCapture.disableAppSwitcherProtectionAsync;
});

/** Android has one flag for this and for screenshots. Returns the way back. */
export const hideFromSwitcher = Platform.OS === 'ios' ? blurInSwitcher : preventCapture;

/** Blocks screenshots, recording and the app switcher's picture. Returns the way back. */
export function blockCapture(): () => void {
  const waysBack = [preventCapture(), hideFromSwitcher()];
  return () => waysBack.forEach((goBack) => goBack());
}

export const canSetBrightness: boolean = true;
