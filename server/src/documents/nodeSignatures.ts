import {
  createPrivateKey,
  createPublicKey,
  sign,
  verify,
  type JsonWebKeyInput,
  type KeyObject,
} from 'node:crypto';
import { promisify } from 'node:util';
import { isWeakPublicKey } from '@companion/core/pass/publicKey';
import { PUBLIC_KEY_BYTES, type Sign, type Verify } from '@companion/core/pass/types';

// With a callback, both run on the thread pool and leave the event loop free.
const signInPool = promisify(sign);
const verifyInPool = promisify(verify);

/** What precedes the 32-byte seed in an Ed25519 PKCS #8 key (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

function privateKeyOf(seed: Uint8Array): KeyObject {
  return createPrivateKey({
    key: Buffer.concat([PKCS8_PREFIX, seed]),
    format: 'der',
    type: 'pkcs8',
  });
}

/** A JWK is taken as raw bytes; DER would go through OpenSSL's far slower decoder. */
function jwkOf(publicKey: Uint8Array): JsonWebKeyInput {
  const x = Buffer.from(publicKey).toString('base64url');
  return { key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' };
}

/** Decodes these keys once, for as long as it is handed the very same arrays. */
export function nodeVerifier(frequentKeys: Uint8Array[]): Verify {
  const decoded = new Map(frequentKeys.map((key) => [key, createPublicKey(jwkOf(key))]));
  return async (signature, message, publicKey) => {
    if (isWeakPublicKey(publicKey)) return false;
    return verifyInPool(null, message, decoded.get(publicKey) ?? jwkOf(publicKey), signature);
  };
}

export const nodeVerify = nodeVerifier([]);

export function nodeSigner(seed: Uint8Array): Sign {
  const key = privateKeyOf(seed);
  return (message) => signInPool(null, message, key);
}

export function nodePublicKey(seed: Uint8Array): Uint8Array {
  const spki = createPublicKey(privateKeyOf(seed)).export({ format: 'der', type: 'spki' });
  return Uint8Array.from(spki.subarray(-PUBLIC_KEY_BYTES));
}
