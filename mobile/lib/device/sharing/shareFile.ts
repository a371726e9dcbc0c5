import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { reportError } from '@/lib/device/crashReports';
import type { SharedFile } from './types';

const APPLE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

// Long enough for a sheet that cannot open to say so, and for a double tap to pass.
const OPENING_MS = 700;

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/**
 * Opens the share sheet, and does not wait for it to close: iOS never tells if an app is picked in
 * it and then cancelled. The file stays, since on Android the chosen app reads it later.
 */
export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(bytes);
  const sheet = shareAsync(file.uri, { mimeType: type, UTI: APPLE_TYPES[type] });
  sheet.catch(reportError);
  await Promise.race([sheet, new Promise((opened) => setTimeout(opened, OPENING_MS))]);
}

/** Shared files are not encrypted, so this is for each start and each sign-out. */
export function sweepSharedFiles(): void {
  try {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  } catch (error) {
    // Neither a start nor a sign-out may fail over it, and the next one tries again.
    reportError(error);
  }
}
