import { encode } from 'cborg';
import { asBytes, asTuple, asUnsigned, readCbor } from '../pass/cbor';
import { EMPTY_LIST, holdsAllOf, pagesOf, withPages, type HeldList, type Pages } from './heldList';
import { asKeys, asPages } from './part';
import { readHead, type Page } from './records';

const FORMAT = 1;

/** Where a device keeps the list. A write need not be atomic: no name is written twice. */
export interface ListFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface ListFolder {
  /** What was stored when it was opened. */
  found: HeldList | null;
  /** One at a time. Writes only the pages that no lasting file holds. */
  save(list: HeldList): Promise<void>;
}

/** Each save is one file. The pages of all files count, and the rest is as the newest says. */
interface Saved extends Pick<HeldList, 'keys' | 'issuedAt' | 'head'> {
  fetched: Page[];
  handed: Page[];
}

function writeSaved({ keys, issuedAt, head, fetched, handed }: Saved): Uint8Array {
  const publicKeys = keys.map(({ publicKey }) => publicKey);
  const pages = [fetched, handed].map((group) => group.map(({ bytes }) => bytes));
  return encode([FORMAT, publicKeys, issuedAt, head?.bytes ?? null, ...pages]);
}

/** Null for a file that was cut off or has been lost: the next sync fetches its pages again. */
async function readSaved(files: ListFiles, name: string): Promise<Saved | null> {
  try {
    const bytes = await files.read(name);
    const [format, keys, issuedAt, head, fetched, handed] = asTuple(readCbor(bytes), 6);
    if (format !== FORMAT) return null;
    return {
      keys: asKeys(keys),
      issuedAt: asUnsigned(issuedAt),
      head: head === null ? null : readHead(asBytes(head)),
      fetched: asPages(fetched),
      handed: asPages(handed),
    };
  } catch {
    return null;
  }
}

function listOf(saves: Saved[]): HeldList | null {
  const newest = saves[saves.length - 1];
  if (!newest) return null;
  const gather = (source: 'fetched' | 'handed'): Pages =>
    withPages(
      new Map(),
      saves.flatMap((saved) => saved[source]),
    );
  const list = { ...EMPTY_LIST, ...newest, fetched: gather('fetched'), handed: gather('handed') };
  // The age is never taken on a file's word: another file may have been lost.
  return list.head && !holdsAllOf(list, list.head) ? { ...list, head: null } : list;
}

export async function openListFolder(files: ListFiles): Promise<ListFolder> {
  const names = (await files.names()).filter((name) => /^\d+$/.test(name));
  names.sort((a, b) => Number(a) - Number(b));
  let lastName = Number(names[names.length - 1] ?? 0);
  const contents = new Map<string, Page[]>();
  const saves: Saved[] = [];
  for (const name of names) {
    const saved = await readSaved(files, name);
    contents.set(name, saved ? [...saved.fetched, ...saved.handed] : []);
    if (saved) saves.push(saved);
  }

  async function save(list: HeldList): Promise<void> {
    const unsaved = new Set(pagesOf(list));
    const outdated: string[] = [];
    for (const [name, pages] of contents) {
      const lasts = pages.length > 0 && pages.every((page) => unsaved.has(page));
      if (lasts) pages.forEach((page) => unsaved.delete(page));
      else outdated.push(name);
    }
    const newOf = (pages: Pages): Page[] => [...pages.values()].filter((page) => unsaved.has(page));
    const name = String(++lastName);
    // Should the write fail, the next save clears away what it left.
    contents.set(name, []);
    await files.write(
      name,
      writeSaved({ ...list, fetched: newOf(list.fetched), handed: newOf(list.handed) }),
    );
    contents.set(name, [...unsaved]);
    for (const old of outdated) {
      await files.remove(old);
      contents.delete(old);
    }
  }

  return { found: listOf(saves), save };
}
