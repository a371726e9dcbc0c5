import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeBase45 } from './base45';
import { judgeCode } from './judge';
import { nobleVerify } from './nobleSignatures';
import { photoCodeOf, readPhotoCode } from './photo';
import { cleanScan, kindOfScan } from './scannedText';
import { exampleTrust, shownAt, vectors } from './testing/example';
import { typedByScanner, type ScannerSetUp } from './testing/handScanner';

const { code } = vectors.example;
const portrait = Uint8Array.from({ length: 900 }, (_, at) => at * 7);

async function outcome(text: string, at = shownAt) {
  const { verdict, reason } = await judgeCode(text, exampleTrust, at, nobleVerify);
  return reason ?? verdict;
}

describe.each<[string, string, ScannerSetUp]>([
  ['Caps Lock', 'sc1:', { capsLock: true }],
  ['a Ukrainian layout', 'ІС1Ж', { layout: 'ukrainian' }],
  ['a Russian layout', 'ЫС1Ж', { layout: 'russian' }],
  ['an AIM prefix', ']Q1SC1:', { prefix: ']Q1' }],
  ["zbar's prefix", 'QR-Code:SC1:', { prefix: 'QR-Code:' }],
  ['control characters', '\x02SC1:', { prefix: '\x02', suffix: '\x03\r\n' }],
  [
    'all at once',
    '\x02Їй1іс1ж',
    { layout: 'ukrainian', capsLock: true, prefix: '\x02]Q1', suffix: '\t\x03' },
  ],
])('a hand scanner with %s', (_, opening, setUp) => {
  it("gives each code its clean text's verdict", async () => {
    expect(typedByScanner(code, setUp).slice(0, opening.length)).toBe(opening);
    for (const each of vectors.cases) {
      const typed = typedByScanner(each.code, setUp);
      expect(await outcome(typed, new Date(each.at)), each.name).toBe(each.reason ?? 'valid');
    }
  });

  it('reads a photo code', () => {
    expect(readPhotoCode(typedByScanner(photoCodeOf(portrait), setUp))).toEqual(portrait);
  });
});

describe('cleaning a scan', () => {
  it('restores any code of ours, however the scanner is set up', () => {
    const controls = fc.string({ unit: fc.constantFrom(...'\0\x02\x03\t\n\r\x1b\x1d\x7f\x85 ') });
    const property = fc.property(
      fc.constantFrom(['SC1:', 'document'], ['SP1:', 'photo'], ['SL1:', 'listFrame']),
      fc.uint8Array({ maxLength: 1300, size: 'max' }),
      fc.record({
        layout: fc.constantFrom('us', 'ukrainian', 'russian'),
        capsLock: fc.boolean(),
        prefix: fc
          .tuple(controls, fc.string({ maxLength: 16, size: 'max' }))
          .map((parts) => parts.join('')),
        suffix: controls,
      }),
      ([mark, kind], bytes, setUp) => {
        const text = mark + encodeBase45(bytes);
        const cleaned = cleanScan(typedByScanner(text, setUp));
        expect([cleaned, kindOfScan(cleaned)]).toEqual([text, kind]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('changes nothing the second time', () => {
    const unit = fc.constantFrom(...'SC1:sc ІіСЖж.ю;/\x02ß😀', 'sc1:', 'ІС1Ж', 'ыз1ж');
    const property = fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
      expect(cleanScan(cleanScan(text))).toBe(cleanScan(text));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('takes a prefix of 16 characters, and no longer one', async () => {
    expect(await outcome('x'.repeat(16) + code)).toBe('valid');
    expect(await outcome('x'.repeat(17) + code)).toBe('notOurs');
  });

  it("leaves a stranger's text as it is", () => {
    expect(cleanScan(' https://example.org/Юля;\n')).toBe('https://example.org/Юля;');
  });

  it('does not mend a code that is too long, or wrong in a way that no keyboard explains', async () => {
    expect(await outcome(`${code.toLowerCase()}${' '.repeat(100_000)}0`)).toBe('malformed');
    expect(await outcome(code.replace(/(?<=.{4})S/, 'ſ'))).toBe('malformed');
  });
});
