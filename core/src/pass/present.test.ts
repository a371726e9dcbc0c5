import { create } from 'qrcode';
import { describe, expect, it } from 'vitest';
import { photoCodeOf } from './photo';
import { exampleCode, shownAt } from './testing/example';

describe('a presented code', () => {
  it('changes on the minute, and only then', async () => {
    const after = (seconds: number) => exampleCode({}, new Date(+shownAt + seconds * 1000));
    expect(await after(29)).toBe(await after(-30));
    expect(await after(30)).not.toBe(await after(29));
  });

  it.each([
    ['Коваленко Олександр Миколайович', 31, 13],
    ['Нечуйвітер-Великохатченко Олександрина Володимирівна', 52, 14],
  ])('for %s, %i characters, fits QR version %i', async (fullName, length, version) => {
    // The highest rank ids take two bytes more than the lowest.
    const code = await exampleCode({ fullName, rankId: 609 });
    expect(fullName).toHaveLength(length);
    expect(create(code, { errorCorrectionLevel: 'M' }).version).toBeLessThanOrEqual(version);
  });

  it('has a photo code of at most version 22', () => {
    const code = photoCodeOf(new Uint8Array(900).fill(0xab));
    expect(create(code, { errorCorrectionLevel: 'L' }).version).toBeLessThanOrEqual(22);
  });
});
