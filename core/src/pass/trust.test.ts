import { concatBytes, bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import vectors from './testing/vectors.json';
import { isWithdrawn, MalformedTrustList, openTrustList } from './trust';

const list = vectors.trust;
const joined = (...ids: string[]) => base64urlnopad.encode(concatBytes(...ids.map(hexToBytes)));

describe('a trust list', () => {
  it('finds exactly the withdrawn ids, first and last included', () => {
    const id = fc.uint8Array({ minLength: 6, maxLength: 6 }).map(bytesToHex);
    const property = fc.property(fc.array(id, { maxLength: 40 }), id, (ids, other) => {
      const trust = openTrustList({ ...list, withdrawn: joined(...ids.toSorted()) });
      for (const each of [...ids, other]) {
        expect(isWithdrawn(trust, hexToBytes(each))).toBe(ids.includes(each));
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('does not match across the border of two ids', () => {
    const trust = openTrustList({ ...list, withdrawn: joined('000000aabbcc', 'ddeeff000000') });
    expect(isWithdrawn(trust, hexToBytes('aabbccddeeff'))).toBe(false);
  });

  it('ignores fields added later', () => {
    expect(openTrustList({ ...list, next: 1 })).toEqual(openTrustList(list));
  });

  it.each([
    ['a portal page', '<html>'],
    ['nothing', null],
    ['an error reply', { code: 'tooManyRequests', message: '' }],
    ['a loose time', { ...list, issuedAt: 'January 6' }],
    ['no withdrawals field', { ...list, withdrawn: undefined }],
    ['withdrawals cut short', { ...list, withdrawn: joined('aabbcc') }],
    ['withdrawals out of order', { ...list, withdrawn: joined('bb0000000000', 'aa0000000000') }],
    ["a key under another's id", { ...list, keys: [{ ...list.keys[0], id: list.keys[1]!.id }] }],
  ])('is not %s', (_, value) => {
    expect(() => openTrustList(value)).toThrow(MalformedTrustList);
  });
});
