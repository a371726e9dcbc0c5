import { ed25519, ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, concatBytes, hexToBytes, numberToBytesLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { noblePublicKey, nobleSigner, nobleVerify } from '@companion/core/pass/nobleSignatures';
import { describeVectors } from '@companion/core/pass/testing/describeVectors';
import { nodePublicKey, nodeSigner, nodeVerify } from './nodeSignatures';

describeVectors('node:crypto', {
  signer: nodeSigner,
  publicKeyOf: nodePublicKey,
  verify: nodeVerify,
});

const { BASE, Fn, Fp } = ed25519.Point;
const TORSION = ED25519_TORSION_SUBGROUP.map((hex) => ed25519.Point.fromHex(hex));
const MESSAGE = Uint8Array.of(1, 2, 3);
const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });

/** The answer of both back ends; fails the test if they differ. */
async function agreed(signature: Uint8Array, message: Uint8Array, key: Uint8Array) {
  const answer = await nodeVerify(signature, message, key);
  expect(await nobleVerify(signature, message, key)).toBe(answer);
  return answer;
}

/** Signs as RFC 8032 does, but with the key and the nonce point spelt as the caller likes. */
function craft(secret: bigint, key: Uint8Array, nonce: bigint, noncePoint: Uint8Array) {
  const challenge = bytesToNumberLE(sha512(concatBytes(noncePoint, key, MESSAGE)));
  return concatBytes(noncePoint, Fn.toBytes(Fn.create(nonce + challenge * secret)));
}

describe('the phone and the server', () => {
  it('make the same keys and signatures, and refuse any changed bit', async () => {
    const property = fc.asyncProperty(
      bytes(32),
      bytes(40),
      fc.nat(),
      async (seed, message, bit) => {
        const key = nodePublicKey(seed);
        const signature = Uint8Array.from(await nodeSigner(seed)(message));
        expect(noblePublicKey(seed)).toEqual(key);
        expect(await nobleSigner(seed)(message)).toEqual(signature);
        expect(await agreed(signature, message, key)).toBe(true);

        const all = concatBytes(signature, key, message);
        all[(bit >> 3) % all.length]! ^= 1 << (bit & 7);
        expect(await agreed(all.slice(0, 64), all.slice(96), all.slice(64, 96))).toBe(false);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('refuse every spelling of every small-order key', async () => {
    const unreduced = [0n, 1n].map((y) => numberToBytesLE(Fp.ORDER + y, 32));
    const keys = [...ED25519_TORSION_SUBGROUP.map(hexToBytes), ...unreduced].flatMap((key) => [
      key,
      key.map((byte, at) => (at === 31 ? byte ^ 0x80 : byte)),
    ]);
    for (const key of keys) {
      for (const point of TORSION) {
        expect(await agreed(craft(0n, key, 0n, point.toBytes()), MESSAGE, key)).toBe(false);
      }
    }
  });

  it('agree on keys and nonces of mixed order, where the stock verifiers do not', async () => {
    const answers = [];
    for (const keyTorsion of TORSION) {
      for (const nonceTorsion of TORSION) {
        const key = BASE.multiply(7n).add(keyTorsion).toBytes();
        const signature = craft(7n, key, 11n, BASE.multiply(11n).add(nonceTorsion).toBytes());
        expect(ed25519.verify(signature, MESSAGE, key, { zip215: false })).toBe(true);
        answers.push(await agreed(signature, MESSAGE, key));
      }
    }
    expect(new Set(answers)).toEqual(new Set([true, false]));
  });

  it('agree on a small-order nonce, and refuse its other spellings', async () => {
    const key = BASE.multiply(7n).toBytes();
    const withNonce = (y: bigint) =>
      agreed(craft(7n, key, 0n, numberToBytesLE(y, 32)), MESSAGE, key);
    expect(await withNonce(1n)).toBe(true);
    expect(await withNonce(Fp.ORDER + 1n)).toBe(false);
    expect(await withNonce(2n ** 255n + 1n)).toBe(false);
  });

  it('refuse a scalar that is not reduced', async () => {
    const key = BASE.multiply(7n).toBytes();
    const signature = craft(7n, key, 11n, BASE.multiply(11n).toBytes());
    expect(await agreed(signature, MESSAGE, key)).toBe(true);
    signature.set(numberToBytesLE(bytesToNumberLE(signature.slice(32)) + Fn.ORDER, 32), 32);
    expect(await agreed(signature, MESSAGE, key)).toBe(false);
  });

  it('refuse noise of any length without throwing', async () => {
    const noise = (length: number) => fc.oneof(bytes(length), fc.uint8Array({ maxLength: 70 }));
    const property = fc.asyncProperty(noise(64), noise(32), async (signature, key) => {
      expect(await agreed(signature, MESSAGE, key)).toBe(false);
    });
    await fc.assert(property, { seed: 2, numRuns: 200 });
  });
});
