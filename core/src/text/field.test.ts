import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { tidyText } from '../reports/text';
import { textField } from './field';
import { limitMarks } from './marks';

test('no work is done on text that is far too long', () => {
  const tidy = vi.fn((text: string) => text);
  const check = vi.fn(() => true);
  const field = textField(32, { tidy, tooLong: 'tooLong' }).min(1).refine(check);
  const { error } = field.safeParse('a' + '\u0301\u0323'.repeat(250_000));
  expect(error?.issues.map(({ message }) => message)).toEqual(['tooLong']);
  expect(tidy).not.toHaveBeenCalled();
  expect(check).not.toHaveBeenCalled();
});

test('the limit is on the tidy text, and is the one that the API publishes', () => {
  const field = textField(3, { tidy: tidyText });
  expect(field.parse(' а\r\nб ')).toBe('а\nб');
  expect(field.safeParse('абвг').success).toBe(false);
  expect(z.toJSONSchema(field)).toMatchObject({ maxLength: 3 });
});

test('a field cuts a run of marks, whichever plane they are from', () => {
  expect(textField(2000).parse(`а${'\u0301'.repeat(1880)}б`)).toBe(`а${'\u0301'.repeat(4)}б`);
  expect(limitMarks('\u{1D167}'.repeat(9))).toBe('\u{1D167}'.repeat(4));
});

test.each(['за\u0301мок', 'Vie\u0323\u0302t', '1️⃣', '👩‍❤️‍👨'])('%s keeps its marks', (text) => {
  expect(limitMarks(text)).toBe(text);
});

test('tidying drops half of a pair, and nothing beside it', () => {
  expect(['1\ude002', '1\ud83d2', '1\ud83d\ude002'].map(tidyText)).toEqual(['12', '12', '1😀2']);
});

test('tidy text has no long run of marks, and tidying it again changes nothing', () => {
  const piece = fc.constantFrom('а', 'e', ' ', '\0', '\u202E', '\u0301', '\u0323', '\u0344');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const tidy = tidyText(pieces.join(''));
      expect(tidy).not.toMatch(/\p{M}{5}/u);
      expect(tidyText(tidy)).toBe(tidy);
    }),
    { seed: 1, numRuns: 500 },
  );
});
