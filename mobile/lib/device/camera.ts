import { AppState, Linking } from 'react-native';

/** Whether `openCameraSettings` leads anywhere. */
export const canOpenSettings: boolean = true;

export async function openCameraSettings(): Promise<void> {
  await Linking.openSettings();
}

/** Calls back whenever the permission may have changed. Returns how to stop. */
export function watchCameraAccess(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** A phone decodes with its system's own reader, which needs nothing loaded. */
export async function prepareDecoder(): Promise<void> {}
