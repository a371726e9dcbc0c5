import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeBase45, encodeBase45 } from './base45';

describe('base45', () => {
  it.each([
    ['AB', 'BB8'],
    ['Hello!!', '%69 VD92EX0'],
    ['base-45', 'UJCLQE7W581'],
    ['ietf!', 'QED8WEX0'],
    ['', ''],
  ])('writes %j as RFC 9285 does', (plain, text) => {
    const bytes = new TextEncoder().encode(plain);
    expect(encodeBase45(bytes)).toBe(text);
    expect(decodeBase45(text)).toEqual(bytes);
  });

  it.each([
    ['a group over 65535', 'GGW'],
    ['a last group over 255', 'V5'],
    ['a lone last character', 'BB80'],
    ['lower case', 'bb8'],
    ['a Cyrillic look-alike', 'ВB8'],
    ['a line break', 'B\n8'],
  ])('refuses %s', (_, text) => {
    expect(decodeBase45(text)).toBeNull();
  });

  it('gives every byte string exactly one spelling', () => {
    const roundTrip = fc.property(fc.uint8Array(), (bytes) => {
      expect(decodeBase45(encodeBase45(bytes))).toEqual(bytes);
    });
    const onlySpelling = fc.property(fc.stringMatching(/^[0-9A-Z $%*+./:-]{0,8}$/), (text) => {
      const bytes = decodeBase45(text);
      if (bytes) expect(encodeBase45(bytes)).toBe(text);
    });
    fc.assert(roundTrip, { seed: 1 });
    fc.assert(onlySpelling, { seed: 1, numRuns: 1000 });
  });
});
