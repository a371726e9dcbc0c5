import { eddsa, edwards, type EdDSA } from '@noble/curves/abstract/edwards.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { isWeakPublicKey } from './publicKey';
import { SIGNATURE_BYTES, type Sign, type Verify } from './types';

// A phone signs once a minute: building noble's table would only delay the first QR.
ed25519.Point.BASE.precompute(1);

let verifier: EdDSA | undefined;

/**
 * RFC 8032 allows two equations, which differ on points of mixed order. noble's multiplies by the
 * cofactor and OpenSSL's does not; told that the cofactor is 1, noble checks OpenSSL's.
 */
function createVerifier(): EdDSA {
  return eddsa(edwards({ ...ed25519.Point.CURVE(), h: 1n }), sha512, { zip215: false });
}

export const nobleVerify: Verify = (signature, message, publicKey) =>
  signature.length === SIGNATURE_BYTES &&
  !isWeakPublicKey(publicKey) &&
  (verifier ??= createVerifier()).verify(signature, message, publicKey);

export function nobleSigner(seed: Uint8Array): Sign {
  return (message) => ed25519.sign(message, seed);
}

export function noblePublicKey(seed: Uint8Array): Uint8Array {
  return ed25519.getPublicKey(seed);
}
