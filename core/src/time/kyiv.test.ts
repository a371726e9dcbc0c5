import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endOfKyivDay, kyivDate } from './kyiv';

test.each([
  ['2027-01-06', '2027-01-06T22:00:00.000Z'],
  ['2027-03-27', '2027-03-27T22:00:00.000Z'],
  ['2027-03-28', '2027-03-28T21:00:00.000Z'],
  ['2027-12-31', '2027-12-31T22:00:00.000Z'],
])('%s ends at %s', (date, end) => {
  expect(endOfKyivDay(date).toISOString()).toBe(end);
});

test('a Kyiv date lasts until its own end, and not a moment longer', () => {
  const instants = fc.date({ min: new Date('2000'), max: new Date('2099'), noInvalidDate: true });
  fc.assert(
    fc.property(instants.map(kyivDate), (date) => {
      const end = endOfKyivDay(date);
      expect(kyivDate(new Date(end.getTime() - 1))).toBe(date);
      expect(kyivDate(end) > date).toBe(true);
    }),
    { seed: 1 },
  );
});
