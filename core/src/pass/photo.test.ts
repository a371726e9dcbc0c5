import { describe, expect, it } from 'vitest';
import { isPortraitOf, photoCodeOf, photoHashOf, readPhotoCode } from './photo';
import { exampleClaims } from './testing/example';

const portrait = Uint8Array.from({ length: 900 }, (_, at) => at * 7);

describe('a photo code', () => {
  it('carries the largest portrait, and nothing larger', () => {
    expect(readPhotoCode(` ${photoCodeOf(portrait)}\n`)).toEqual(portrait);
    expect(readPhotoCode(`${photoCodeOf(portrait)}00`)).toBeNull();
    expect(() => photoCodeOf(new Uint8Array(901))).toThrow(RangeError);
  });

  it.each(['SP1:', 'SP1:he!lo', 'SC1:BB8', 'BB8'])('is not %j', (text) => {
    expect(readPhotoCode(text)).toBeNull();
  });

  it('is damaged wherever it is cut off', () => {
    const webp = Uint8Array.of(0x52, 0x49, 0x46, 0x46, 92, 0, 0, 0, ...portrait.subarray(0, 92));
    const code = photoCodeOf(webp);
    expect(readPhotoCode(code)).toEqual(webp);
    for (let end = 0; end < code.length; end++) {
      expect(readPhotoCode(code.slice(0, end))).toBeNull();
    }
  });

  it('belongs only to the pass that names its hash', () => {
    const claims = { ...exampleClaims, photoHash: photoHashOf(portrait) };
    expect(isPortraitOf(claims, portrait)).toBe(true);
    expect(isPortraitOf(claims, portrait.slice(1))).toBe(false);
    expect(isPortraitOf({ ...claims, photoHash: null }, portrait)).toBe(false);
  });
});
