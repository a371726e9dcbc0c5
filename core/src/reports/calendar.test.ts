import { addDays, addMonths, format } from 'date-fns';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { ageOn, plusDays, plusMonths } from './calendar';
import { isOverdue, reviewDueOn } from './dueDates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2026-12-31', 14, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-02-28', 1, '2027-03-28'],
  ['1994-10-31', 2, '1994-12-31'],
])('%s plus %i months is %s in every time zone', (start, months, end) => {
  for (const zone of ['America/Los_Angeles', 'Europe/Kyiv', 'Pacific/Kiritimati']) {
    vi.stubEnv('TZ', zone);
    expect(plusMonths(start, months)).toBe(end);
  }
});

test('agrees with date-fns', () => {
  vi.stubEnv('TZ', 'UTC');
  const iso = (date: Date) => format(date, 'yyyy-MM-dd');
  const dates = fc.date({ min: new Date('1940'), max: new Date('2110'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.nat(900), (date, count) => {
      expect(plusMonths(iso(date), count)).toBe(iso(addMonths(date, count)));
      expect(plusDays(iso(date), count)).toBe(iso(addDays(date, count)));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2009-03-15', '2027-03-14', 17],
  ['2009-03-15', '2027-03-15', 18],
  ['2008-02-29', '2027-02-27', 18],
  ['2008-02-29', '2027-02-28', 19],
  ['2008-02-29', '2028-02-28', 19],
  ['2008-02-29', '2028-02-29', 20],
])('born on %s, on %s one is %i', (born, day, age) => {
  expect(ageOn(born, day)).toBe(age);
});

test('review is due in 14 days, or 7 for a return to service', () => {
  expect(reviewDueOn('contract', '2027-02-20')).toBe('2027-03-06');
  expect(reviewDueOn('corpsTransfer', '2027-02-20')).toBe('2027-03-06');
  expect(reviewDueOn('returnAfterLeave', '2027-02-20')).toBe('2027-02-27');
});

test('a report is overdue from the day after, and only while it waits for a reviewer', () => {
  const dueOn = '2027-03-06';
  expect(isOverdue({ status: 'submitted', dueOn }, '2027-03-06')).toBe(false);
  expect(isOverdue({ status: 'inReview', dueOn }, '2027-03-07')).toBe(true);
  expect(isOverdue({ status: 'returned', dueOn }, '2027-03-07')).toBe(false);
});
