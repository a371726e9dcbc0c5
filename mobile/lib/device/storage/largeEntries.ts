// Android gives AsyncStorage 6 MB in all, and cannot read back a row of over 2 MB. So the sealed
// bytes of a large entry go to a file, and its row holds only the file's name.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'vault');
const stemOf = (entry: string): string => bytesToHex(sha256(utf8ToBytes(entry)));

/** Always to a new file, so that an interrupted write leaves the last one whole. Gives its name. */
export function writeEntryFile(entry: string, sealed: Uint8Array): string {
  const name = `${stemOf(entry)}.${bytesToHex(getRandomValues(new Uint8Array(8)))}`;
  folder().create({ idempotent: true });
  new File(folder(), name).write(sealed);
  return name;
}

/** Null if the file is not there. */
export async function readEntryFile(name: string): Promise<Uint8Array | null> {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

export function removeEntryFiles(entries: string[], sparedName?: string): void {
  if (!folder().exists) return;
  const stems = entries.map(stemOf);
  for (const file of folder().list()) {
    if (file.name !== sparedName && stems.some((stem) => file.name.startsWith(stem))) file.delete();
  }
}

export function removeAllEntryFiles(): void {
  if (folder().exists) folder().delete();
}
