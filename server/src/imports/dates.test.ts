import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDate } from './dates';

test.each([
  '1994-03-15',
  '1994/3/15',
  '15.03.1994',
  '15.3.1994 р.',
  '15/03/1994',
  '3/15/1994',
  '15.03.1994 0:00',
  '1994-03-15T00:00:00.000Z',
  '15 березня 1994 року',
  '15-Mar-1994',
  'March 15, 1994',
  new Date('1994-03-14T23:59:59.999Z'),
])('%s is the 15th of March 1994', (cell) => {
  expect(readDate(cell)).toBe('1994-03-15');
});

test.each([
  ['03/04/1990', 'day or the month first'],
  ['03-04-1990', 'day or the month first'],
  ['15.03.94', 'no century'],
  ['29.02.1995', 'not a day of the calendar'],
  ['03.15.1994', 'not a day of the calendar'],
  ['00.01.1994', 'not a day of the calendar'],
  ['15 марта 1994', 'not a day of the calendar'],
  ['15.03.0994', 'not within the years'],
  ['1994-03-14T22:00:00Z', 'time of day'],
  [34408, 'count of days'],
  ['1994', 'not a date'],
])('%s is refused: %s', (cell, cause) => {
  expect(() => readDate(cell)).toThrow(cause);
});

test('a date with slashes is read rightly or refused, whichever order it was written in', () => {
  const days = fc.date({ min: new Date('1900'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (date) => {
      const iso = date.toISOString().slice(0, 10);
      const [year, month, day] = iso.split('-');
      expect(readDate(`${day}.${month}.${year}`)).toBe(iso);
      for (const cell of [`${day}/${month}/${year}`, `${month}/${day}/${year}`]) {
        if (Number(day) > 12 || day === month) expect(readDate(cell)).toBe(iso);
        else expect(() => readDate(cell)).toThrow();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
