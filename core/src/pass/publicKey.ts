import { ed25519, ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { PUBLIC_KEY_BYTES } from './types';

const LAST = PUBLIC_KEY_BYTES - 1;
const WITHOUT_SIGN = 0x7f;
const SMALL_ORDER_POINTS = ED25519_TORSION_SUBGROUP.map((hex) => hexToBytes(hex));

// A key is the point's y in little-endian order, with the sign of x in its top bit.
function sharesY(key: Uint8Array, point: Uint8Array): boolean {
  return key.every((byte, at) => {
    const difference = byte ^ (point[at] ?? 0);
    return (at === LAST ? difference & WITHOUT_SIGN : difference) === 0;
  });
}

/** Whether y is 2²⁵⁵ − 19 or more: a second spelling of a smaller number. */
function isUnreduced(key: Uint8Array): boolean {
  return key.every((byte, at) => {
    if (at === 0) return byte >= 0xed;
    return at === LAST ? (byte & WITHOUT_SIGN) === WITHOUT_SIGN : byte === 0xff;
  });
}

/**
 * Keys that Ed25519 libraries disagree about. Anyone can sign for a small-order key, and OpenSSL
 * accepts it. This looks at bytes only, so it is cheap enough to run before every check.
 */
export function isWeakPublicKey(key: Uint8Array): boolean {
  return (
    key.length !== PUBLIC_KEY_BYTES ||
    isUnreduced(key) ||
    SMALL_ORDER_POINTS.some((point) => sharesY(key, point))
  );
}

/** Whether a phone may register this key: a point of the curve, and not a weak one. */
export function isUsablePublicKey(key: Uint8Array): boolean {
  return !isWeakPublicKey(key) && ed25519.utils.isValidPublicKey(key, false);
}
