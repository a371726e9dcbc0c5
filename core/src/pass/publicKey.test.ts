import { ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { isUsablePublicKey } from './publicKey';
import { exampleClaims } from './testing/example';

describe('a device key', () => {
  it('is usable when made from a seed', () => {
    expect(isUsablePublicKey(exampleClaims.devicePublicKey)).toBe(true);
  });

  it.each([
    ...ED25519_TORSION_SUBGROUP.map((hex) => ['of small order', hex]),
    ['not reduced', `f0${'ff'.repeat(30)}7f`],
    ['off the curve', `02${'00'.repeat(31)}`],
    ['too short', '03'.repeat(31)],
    ['empty', ''],
  ])('is refused when %s: %s', (_, hex) => {
    expect(isUsablePublicKey(hexToBytes(hex))).toBe(false);
  });
});
