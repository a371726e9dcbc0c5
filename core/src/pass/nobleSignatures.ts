import { ed25519 } from '@noble/curves/ed25519.js';
import { eddsa, edwards, type EdDSA, type EdwardsPoint } from '@noble/curves/abstract/edwards.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { isUsablePublicKey, isWeakPublicKey } from './publicKey';
import { SIGNATURE_BYTES, type Sign, type Verify } from './types';

// noble's table sizes. A wider one saves little on Hermes and takes far longer to build.
const NO_TABLE = 1;
const TABLE_WINDOW = 5;

// A phone signs once a minute: building a table would only delay the first QR.
ed25519.Point.BASE.precompute(NO_TABLE);

const preparedKeys = new Map<string, EdwardsPoint>();
let verifier: EdDSA | undefined;

/**
 * RFC 8032 allows two equations, which differ on points of mixed order. noble's multiplies by the
 * cofactor and OpenSSL's does not; told that the cofactor is 1, noble checks OpenSSL's.
 */
function createVerifier(): EdDSA {
  const Cofactorless = edwards({ ...ed25519.Point.CURVE(), h: 1n });
  Cofactorless.BASE.precompute(TABLE_WINDOW);

  class Point extends Cofactorless {
    static override fromBytes(bytes: Uint8Array): EdwardsPoint {
      // The stock curve decodes strictly, and has the faster square root.
      return (
        preparedKeys.get(bytesToHex(bytes)) ??
        Cofactorless.fromAffine(ed25519.Point.fromBytes(bytes, false).toAffine())
      );
    }
  }
  return eddsa(Point, sha512, { zip215: false });
}

export const nobleVerify: Verify = (signature, message, publicKey) =>
  signature.length === SIGNATURE_BYTES &&
  !isWeakPublicKey(publicKey) &&
  (verifier ??= createVerifier()).verify(signature, message, publicKey);

/** Builds the tables that speed up `nobleVerify` for an issuer's key. It changes no answer. */
export function prepareIssuerKey(publicKey: Uint8Array): void {
  const name = bytesToHex(publicKey);
  if (preparedKeys.has(name) || !isUsablePublicKey(publicKey)) return;
  const { Point } = (verifier ??= createVerifier());
  const key = Point.fromBytes(publicKey).precompute(TABLE_WINDOW);
  // A table is built at its first use.
  for (const point of [Point.BASE, key]) point.multiplyUnsafe(2n);
  preparedKeys.set(name, key);
}

export function nobleSigner(seed: Uint8Array): Sign {
  return (message) => ed25519.sign(message, seed);
}

export function noblePublicKey(seed: Uint8Array): Uint8Array {
  return ed25519.getPublicKey(seed);
}
