import { encode } from 'cborg';
import { asBytes, asTuple, readCbor } from '../pass/cbor';
import { keyIdOf, type IssuerKey } from '../pass/trust';
import { PUBLIC_KEY_BYTES } from '../pass/types';
import { readHead, readPage, type Head, type Page } from './records';

export const MAX_PAGES_PER_PART = 128;

/** Which pages a phone asks for. Each is named by its mark. */
export interface PartRequest {
  /** The newest page that it wants; without it, the last of the list. */
  upTo?: number;
  /** The newest page that it has below that one. */
  after?: number;
  /** Its newest full page, for when `after` has grown since. With neither known, it lacks all. */
  afterFull?: number;
  /** Of more pages than this, the newest are sent. */
  limit: number;
}

/** The reply of `GET /api/trust/pages`. */
export interface Part {
  keys: IssuerKey[];
  head: Head;
  pages: Page[];
}

export function writePart(
  keys: readonly Pick<IssuerKey, 'publicKey'>[],
  head: Uint8Array,
  pages: Uint8Array[],
): Uint8Array {
  return encode([keys.map(({ publicKey }) => publicKey), head, pages]);
}

function asList(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new TypeError('Expected an array');
}

export function asKeys(value: unknown): IssuerKey[] {
  return asList(value).map((item) => {
    const publicKey = asBytes(item, PUBLIC_KEY_BYTES);
    return { id: keyIdOf(publicKey), publicKey };
  });
}

export function asPages(value: unknown): Page[] {
  return asList(value).map((item) => readPage(asBytes(item)));
}

/** Throws for anything else. It checks no signature: a part comes from the server itself. */
export function readPart(bytes: Uint8Array): Part {
  const [keys, head, pages] = asTuple(readCbor(bytes), 3);
  return { keys: asKeys(keys), head: readHead(asBytes(head)), pages: asPages(pages) };
}
