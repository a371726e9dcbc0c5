import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeEmail, normalizeServiceNumber, normalizeUnitCode } from './identifiers';

test.each([
  [' 0010 0001\u00A0', '00100001'],
  ['ak-0071', 'АК-0071'],
  ['АК–0071\u200B', 'АК-0071'],
])('the service number %j is %s', (typed, stored) => {
  expect(normalizeServiceNumber(typed)).toBe(stored);
});

test.each(['в/ч А0001', 'В/Ч A-0001', 'a 0001', 'в.ч. А–0001'])('the unit %j is А0001', (typed) => {
  expect(normalizeUnitCode(typed)).toBe('А0001');
});

test('an address ignores case and stray spaces', () => {
  expect(normalizeEmail(' Member@Example.ORG\n')).toBe('member@example.org');
});

test('a stored service number is found by itself, and in lower case', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'abcehikABCxyzавсенікґїЄ0189 -–') });
  fc.assert(
    fc.property(typed.map(normalizeServiceNumber), (stored) => {
      expect(normalizeServiceNumber(stored)).toBe(stored);
      expect(normalizeServiceNumber(stored.toLowerCase())).toBe(stored);
    }),
    { seed: 1 },
  );
});
