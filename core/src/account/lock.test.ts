import { expect, test } from 'vitest';
import { hasDuties, mayHavePassed } from './lock';

const LEFT = { date: Date.UTC(2027, 0, 9), uptime: 40_000 };

test.each([
  ['a second short', 299, 299, false],
  ['five minutes', 300, 300, true],
  ['a short sleep, which uptime misses', 120, 1, false],
  ['a night’s sleep', 28_800, 1, true],
  ['a date nudged by the network', 59.5, 60, false],
  ['a date turned to before leaving', -3600, 10, true],
  ['a date turned to just after leaving', 20, 90, true],
])('five minutes, after %s', (_, byDate, byUptime, passed) => {
  const now = { date: LEFT.date + byDate * 1000, uptime: LEFT.uptime + byUptime * 1000 };
  expect(mayHavePassed(5, LEFT, now)).toBe(passed);
});

test.each([
  [{ role: 'member' }, false],
  [{ role: 'reviewer' }, true],
  [{ role: 'editor' }, true],
  [{ role: 'member', withheldRole: 'reviewer' }, true],
] as const)('%o has duties: %s', (user, expected) => {
  expect(hasDuties(user)).toBe(expected);
});
