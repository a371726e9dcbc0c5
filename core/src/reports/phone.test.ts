import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, normalizePhone } from './phone';

test.each([
  '+380671234567',
  '380671234567',
  '0671234567',
  '671234567',
  '067 123 45 67',
  '(067) 123-45-67',
  '+38 (067) 123–45–67',
  '+380 (0)67 123 4567',
  '8 067 123.45.67',
  '00380671234567',
  '\u202A+380\u00A067\u00A0123\u00A04567\u202C',
])('reads %j', (typed) => {
  expect(normalizePhone(typed)).toBe('+380671234567');
});

test('keeps a foreign number that has its country code', () => {
  expect(normalizePhone('+48 512 345 678')).toBe('+48512345678');
  expect(normalizePhone('0048512345678')).toBe('+48512345678');
});

test.each([
  '',
  '067123456',
  '06712345678',
  '380671234',
  '+38067123456',
  '+3806712345678',
  '067 123 45 6o',
  '0671234567, 0501234567',
  '+1234',
])('refuses %j', (typed) => {
  expect(normalizePhone(typed)).toBeNull();
});

test('what it accepts reads the same again, stored or as shown', () => {
  const typed = fc.stringMatching(/^(\+|\+380|00|0|380|80)?\d{8,11}$/);
  fc.assert(
    fc.property(typed, (text) => {
      const phone = normalizePhone(text);
      fc.pre(phone !== null);
      expect(normalizePhone(phone!)).toBe(phone);
      expect(normalizePhone(formatPhone(phone!))).toBe(phone);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
