// The two things that the server signs about withdrawals. docs/pass.md has their layout.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { IssuerKey } from '../pass/trust';
import {
  KEY_ID_BYTES,
  PASS_ID_BYTES,
  SIGNATURE_BYTES,
  type Sign,
  type Verify,
} from '../pass/types';

/** So many fill a QR one size below the photo code. The database cuts its pages alike. */
export const IDS_PER_PAGE = 120;
export const MAX_MARK = 2 ** 48 - 1;

const TAG = { head: 1, page: 2 };
/** Where each number starts and ends. Both kinds of record have four. */
const FIELDS = [
  [5, 9],
  [9, 13],
  [13, 19],
  [19, 25],
] as const;
const BODY_AT = 25;
const KEY_SET_BYTES = 16;
// "SL1". The bytes signed for a credential never begin so.
const CONTEXT = Uint8Array.of(0x53, 0x4c, 0x31);

export const MAX_RECORD_BYTES = BODY_AT + IDS_PER_PAGE * PASS_ID_BYTES + SIGNATURE_BYTES;

export interface Signer {
  keyId: Uint8Array;
  sign: Sign;
}

export interface PageContent {
  /** Unix seconds, to the hour. It only decides how often the page is shown. */
  writtenAt: number;
  /** From 0. Only the last page is not full. */
  number: number;
  /** The mark of the page before it. */
  previous: number;
  /** Random, and new whenever the page changes, so it names these ids and all before them. */
  mark: number;
  /** Pass ids, joined in ascending order. */
  withdrawn: Uint8Array;
}

/** The server's word that, at `issuedAt`, the pages that end in `mark` held every withdrawal. */
export interface HeadContent {
  issuedAt: number;
  firstPage: number;
  /** How many ids were ever put on a page. */
  count: number;
  mark: number;
  keySet: Uint8Array;
}

interface Signed {
  keyId: Uint8Array;
  /** The whole record, as it is stored and handed on. */
  bytes: Uint8Array;
}

export type Page = PageContent & Signed & { kind: 'page' };
export type Head = HeadContent & Signed & { kind: 'head' };
export type ListRecord = Page | Head;

type Numbers = [number, number, number, number];

/** Names a set of keys, whatever their order. */
export function keySetOf(keys: readonly Pick<IssuerKey, 'publicKey'>[]): Uint8Array {
  const ascending = keys.map(({ publicKey }) => bytesToHex(publicKey)).sort();
  return sha256(hexToBytes(ascending.join(''))).slice(0, KEY_SET_BYTES);
}

async function signRecord(
  tag: number,
  numbers: Numbers,
  body: Uint8Array,
  { keyId, sign }: Signer,
): Promise<Uint8Array> {
  const opening = new Uint8Array(BODY_AT);
  opening.set([tag, ...keyId]);
  FIELDS.forEach(([start, end], field) => {
    for (let at = end - 1, rest = numbers[field] ?? 0; at >= start; at--) {
      opening[at] = rest % 256;
      rest = Math.floor(rest / 256);
    }
  });
  return concatBytes(opening, body, await sign(concatBytes(CONTEXT, opening, body)));
}

export function signPage(page: PageContent, signer: Signer): Promise<Uint8Array> {
  const { writtenAt, number, previous, mark, withdrawn } = page;
  return signRecord(TAG.page, [writtenAt, number, previous, mark], withdrawn, signer);
}

export function signHead(head: HeadContent, signer: Signer): Promise<Uint8Array> {
  const { issuedAt, firstPage, count, mark, keySet } = head;
  return signRecord(TAG.head, [issuedAt, firstPage, count, mark], keySet, signer);
}

function numberAt(bytes: Uint8Array, field: 0 | 1 | 2 | 3): number {
  let value = 0;
  for (let at: number = FIELDS[field][0]; at < FIELDS[field][1]; at++) {
    value = value * 256 + (bytes[at] ?? 0);
  }
  return value;
}

/** This and the readers below throw unless the bytes have the layout. They check no signature. */
export function readPage(bytes: Uint8Array): Page {
  const withdrawn = bytes.subarray(BODY_AT, -SIGNATURE_BYTES);
  const count = withdrawn.length / PASS_ID_BYTES;
  if (bytes[0] !== TAG.page || !Number.isInteger(count) || count < 1 || count > IDS_PER_PAGE) {
    throw new TypeError('Expected a page of withdrawals');
  }
  return {
    kind: 'page',
    keyId: bytes.subarray(1, 1 + KEY_ID_BYTES),
    writtenAt: numberAt(bytes, 0),
    number: numberAt(bytes, 1),
    previous: numberAt(bytes, 2),
    mark: numberAt(bytes, 3),
    withdrawn,
    bytes,
  };
}

export function readHead(bytes: Uint8Array): Head {
  const keySet = bytes.subarray(BODY_AT, -SIGNATURE_BYTES);
  if (bytes[0] !== TAG.head || keySet.length !== KEY_SET_BYTES) {
    throw new TypeError('Expected the head of a list');
  }
  return {
    kind: 'head',
    keyId: bytes.subarray(1, 1 + KEY_ID_BYTES),
    issuedAt: numberAt(bytes, 0),
    firstPage: numberAt(bytes, 1),
    count: numberAt(bytes, 2),
    mark: numberAt(bytes, 3),
    keySet,
    bytes,
  };
}

export function readRecord(bytes: Uint8Array): ListRecord {
  return bytes[0] === TAG.head ? readHead(bytes) : readPage(bytes);
}

export function signerOf({ keyId }: ListRecord, keys: readonly IssuerKey[]): IssuerKey | undefined {
  return keys.find(({ id }) => id.every((byte, at) => byte === keyId[at]));
}

export function isSignedBy(
  { bytes }: ListRecord,
  { publicKey }: IssuerKey,
  verify: Verify,
): ReturnType<Verify> {
  const message = concatBytes(CONTEXT, bytes.subarray(0, -SIGNATURE_BYTES));
  return verify(bytes.subarray(-SIGNATURE_BYTES), message, publicKey);
}

export function lastPageOf({ count }: Head): number {
  return Math.ceil(count / IDS_PER_PAGE) - 1;
}

/** How many ids were ever put on a page, up to the end of this one. */
export function countUpTo({ number, withdrawn }: Pick<Page, 'number' | 'withdrawn'>): number {
  return number * IDS_PER_PAGE + withdrawn.length / PASS_ID_BYTES;
}

/** A full page never changes again. */
export function isFull(page: Page): boolean {
  return countUpTo(page) % IDS_PER_PAGE === 0;
}
