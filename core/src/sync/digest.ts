import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';
import { encode } from 'cborg';

const DIGEST_BYTES = 9;
export const DIGEST_LENGTH = 12;

/** Names a JSON value by its content. The order of its keys does not count. */
export function digestOf(value: object): string {
  const asSent: unknown = JSON.parse(JSON.stringify(value));
  return base64urlnopad.encode(sha256(encode(asSent)).subarray(0, DIGEST_BYTES));
}
