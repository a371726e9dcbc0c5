import { mulAddUnsafe } from '@noble/curves/abstract/curve.js';
import type { EdwardsPoint } from '@noble/curves/abstract/edwards.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, concatBytes, equalBytes } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { isWeakPublicKey } from './publicKey';
import { SIGNATURE_BYTES, type Sign, type Verify } from './types';

const { Point } = ed25519;
const NO_TABLE = 1;

// A table takes some 300 ms to build on Hermes, and a phone signs once a minute.
Point.BASE.precompute(NO_TABLE);

function pointOf(publicKey: Uint8Array): EdwardsPoint | null {
  try {
    return isWeakPublicKey(publicKey) ? null : Point.fromBytes(publicKey);
  } catch {
    return null;
  }
}

/**
 * RFC 8032, 5.1.7, without the cofactor: R = sB − kA, as OpenSSL checks it. `ed25519.verify` uses
 * the other equation, which would let a phone accept a crafted code that the server refuses.
 */
export const nobleVerify: Verify = (signature, message, publicKey) => {
  if (signature.length !== SIGNATURE_BYTES) return false;
  const key = pointOf(publicKey);
  const r = signature.subarray(0, SIGNATURE_BYTES / 2);
  const s = bytesToNumberLE(signature.subarray(SIGNATURE_BYTES / 2));
  if (!key || !Point.Fn.isValid(s)) return false;
  const k = Point.Fn.create(bytesToNumberLE(sha512(concatBytes(r, publicKey, message))));
  // "Unsafe" is noble's word for variable time, and nothing here is secret.
  return equalBytes(mulAddUnsafe(Point, [Point.BASE, key.negate()], [s, k]).toBytes(), r);
};

export function nobleSigner(seed: Uint8Array): Sign {
  return (message) => ed25519.sign(message, seed);
}

export function noblePublicKey(seed: Uint8Array): Uint8Array {
  return ed25519.getPublicKey(seed);
}
