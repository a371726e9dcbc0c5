import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { endOfKyivDay, kyivDate } from './kyiv';

test.each([
  ['2027-01-06', '2027-01-06T22:00:00.000Z'],
  ['2027-03-27', '2027-03-27T22:00:00.000Z'],
  ['2027-03-28', '2027-03-28T21:00:00.000Z'],
  ['2027-10-30', '2027-10-30T21:00:00.000Z'],
  ['2027-10-31', '2027-10-31T22:00:00.000Z'],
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

test('it works on an engine that cannot print a zone’s offset, as on a phone', async () => {
  const { DateTimeFormat } = Intl;
  const limited = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, timeZoneName: undefined });
  });
  onTestFinished(() => limited.mockRestore());
  vi.resetModules();
  const onPhone = await import('./kyiv');

  expect(onPhone.kyivDate(new Date('2027-01-06T22:30:00Z'))).toBe('2027-01-07');
  expect(onPhone.endOfKyivDay('2027-07-01').toISOString()).toBe('2027-07-01T21:00:00.000Z');
  expect(limited).toHaveBeenCalled();
});
