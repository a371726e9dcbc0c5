import { expect, test } from 'vitest';
import { actingRole, credentialExpiry, maySignIn, stoppedPasses } from './status';

const NOW = new Date('2027-01-10T10:00:00Z');
const SERVING = {
  role: 'reviewer',
  suspended: false,
  frozen: false,
  dischargedAt: null,
  documentIssuedAt: NOW,
  documentRevoked: false,
  defenderIdValidUntil: '2027-01-10',
  defenderIdRevoked: false,
} as const;
const BOTH = ['document', 'defenderId'] as const;

test.each([
  [{}, [], true, 'reviewer'],
  [{ documentRevoked: true }, ['document'], true, 'reviewer'],
  [{ defenderIdRevoked: true }, ['defenderId'], true, 'reviewer'],
  [{ suspended: true }, BOTH, true, 'member'],
  [{ frozen: true }, BOTH, false, 'member'],
  [{ dischargedAt: NOW }, BOTH, false, 'member'],
])('%o stops %o; signs in: %s; acts as a %s', (status, stopped, signsIn, role) => {
  const record = { ...SERVING, ...status };
  expect(stoppedPasses(record)).toEqual(stopped);
  expect(BOTH.filter((kind) => credentialExpiry(record, kind, NOW) === null)).toEqual(stopped);
  expect(maySignIn(record)).toBe(signsIn);
  expect(actingRole(record)).toBe(role);
});
