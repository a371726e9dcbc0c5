import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';
import { KEY_ID_BYTES, PASS_ID_BYTES, PUBLIC_KEY_BYTES } from './types';

export interface IssuerKey {
  id: Uint8Array;
  publicKey: Uint8Array;
}

/** A trust list, ready for judging. */
export interface Trust {
  /** Unix seconds. A clock well before it is wrong. */
  issuedAt: number;
  keys: readonly IssuerKey[];
  /** Pass ids, joined in ascending order. */
  withdrawn: Uint8Array;
}

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export function keyIdOf(publicKey: Uint8Array): Uint8Array {
  return sha256(publicKey).slice(0, KEY_ID_BYTES);
}

/** The id at that index, as a number: 48 bits fit one exactly. */
function passIdAt(ids: Uint8Array, index: number): number {
  let value = 0;
  for (let at = index * PASS_ID_BYTES, end = at + PASS_ID_BYTES; at < end; at++) {
    value = value * 256 + (ids[at] ?? 0);
  }
  return value;
}

export function isWithdrawn({ withdrawn }: Pick<Trust, 'withdrawn'>, passId: Uint8Array): boolean {
  const wanted = passIdAt(passId, 0);
  let low = 0;
  let high = withdrawn.length / PASS_ID_BYTES;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const found = passIdAt(withdrawn, middle);
    if (found === wanted) return true;
    if (found < wanted) low = middle + 1;
    else high = middle;
  }
  return false;
}

export class MalformedTrustList extends Error {
  constructor(fault: string) {
    super(`Not a trust list: ${fault}`);
  }
}

function fieldsOf(value: unknown, name: string): Record<string, unknown> {
  if (typeof value === 'object' && value !== null) return value as Record<string, unknown>;
  throw new MalformedTrustList(`${name} must be an object`);
}

function bytesOf(value: unknown, name: string): Uint8Array {
  try {
    return base64urlnopad.decode(value as string);
  } catch {
    throw new MalformedTrustList(`${name} must be base64url`);
  }
}

function openTime(value: unknown): number {
  const time = typeof value === 'string' && ISO_TIME.test(value) ? Date.parse(value) : NaN;
  if (Number.isNaN(time)) throw new MalformedTrustList('issuedAt must be an ISO 8601 time');
  return Math.floor(time / 1000);
}

function openKey(value: unknown): IssuerKey {
  const fields = fieldsOf(value, 'each key');
  const id = bytesOf(fields.id, "a key's id");
  const publicKey = bytesOf(fields.publicKey, 'a public key');
  if (publicKey.length !== PUBLIC_KEY_BYTES || !equalBytes(id, keyIdOf(publicKey))) {
    throw new MalformedTrustList('a public key does not match its id');
  }
  return { id, publicKey };
}

function openWithdrawn(value: unknown): Uint8Array {
  const ids = bytesOf(value, 'withdrawn');
  if (ids.length % PASS_ID_BYTES !== 0) throw new MalformedTrustList('withdrawn is cut short');
  // The search would miss ids in an unsorted list, and call a withdrawn pass valid.
  for (let index = 0, previous = 0; index < ids.length / PASS_ID_BYTES; index++) {
    const id = passIdAt(ids, index);
    if (id < previous) throw new MalformedTrustList('withdrawn must be in ascending order');
    previous = id;
  }
  return ids;
}

/** Reads the reply of `GET /api/trust`. Throws `MalformedTrustList` for anything else. */
export function openTrustList(list: unknown): Trust {
  const { issuedAt, keys, withdrawn } = fieldsOf(list, 'it');
  if (!Array.isArray(keys)) throw new MalformedTrustList('keys must be an array');
  return {
    issuedAt: openTime(issuedAt),
    keys: keys.map(openKey),
    withdrawn: openWithdrawn(withdrawn),
  };
}
