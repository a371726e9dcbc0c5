// Jest compiles core with the phone's Babel preset, which core's own tests do not.
import { tidyText } from '@companion/core/reports/text';
import { differencesOnAPhone } from './unicodeExpressions';

test('half an emoji goes alone, and a run of marks is cut at whole characters', () => {
  const marks = (count: number) => 'і' + '\u{e0100}'.repeat(count);
  const typed = ['1\ude002', '1\ud83d2', '1😀2', marks(9)];
  expect(typed.map(tidyText)).toEqual(['12', '12', '1😀2', marks(4)]);
});

test.each([
  ['text.replace(/\\p{Surrogate}/gu, "")', /reads "a\\ude00" differently/],
  ['new RegExp(`[*]${/\\p{S}/u.source}`, "u")', /misses emoji/],
])('the check of the bundles refuses %s', (code, reason) => {
  expect(differencesOnAPhone(code, 'module.ts')).toEqual([expect.stringMatching(reason)]);
});

test('it lets an expression pass that acts alike', () => {
  expect(differencesOnAPhone('const words: RegExp = /\\p{L}+/giu;', 'module.ts')).toEqual([]);
});
