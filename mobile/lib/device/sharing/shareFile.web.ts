import type { SharedFile } from './types';

// Safari may ask before it downloads, and reads the address only after the answer.
const ADDRESS_LIFETIME_MS = 60_000;

/** In a browser the file is downloaded. */
export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
}

/** A download is the user's own, and a page cannot remove it. */
export function sweepSharedFiles(): void {}
