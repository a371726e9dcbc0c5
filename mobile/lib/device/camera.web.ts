import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** A page cannot open the browser's settings, so the screen says where they are. */
export const canOpenSettings: boolean = false;

export async function openCameraSettings(): Promise<void> {}

const RECHECK_MS = 1000;

// Not every browser reports a change made in its own panel, which leaves the page in view.
export function watchCameraAccess(listener: () => void): () => void {
  const timer = setInterval(listener, RECHECK_MS);
  return () => clearInterval(timer);
}

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Left alone, expo-camera fetches its decoder from a CDN, and offline fails without a word. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise hand the same failure to every retry.
    purgeZXingModule();
    throw error;
  }
}
