import type { Held } from '@/lib/stores/documents';
import { passStateOf } from './passState';

function held(fields: object, issuedAt: string, expiresAt: string): Held {
  const pass = { issuedAt, expiresAt, credential: 'credential' };
  return { fields: { status: 'valid', ...fields }, pass, photo: null } as Held;
}

// Kyiv's clocks go forward on 28 March 2027, inside these 72 hours.
const THREE_DAYS = ['2027-03-26T10:00:00Z', '2027-03-29T10:00:00Z'] as const;

test.each([
  ['2027-03-26T10:00:00Z', { state: 'active', msLeft: 72 * 3600_000, warning: null }],
  ['2027-03-28T09:59:59Z', { state: 'active', warning: null }],
  ['2027-03-28T10:00:00Z', { state: 'active', warning: 'sync' }],
  ['2027-03-29T09:59:59Z', { state: 'active', msLeft: 1000 }],
  ['2027-03-29T10:00:00Z', { state: 'needsSync' }],
])('72 hours are exact across a clock change: %s', (time, expected) => {
  expect(passStateOf(held({}, ...THREE_DAYS), new Date(time))).toMatchObject(expected);
});

test.each([
  ['2027-07-01T20:59:59Z', { state: 'active', warning: 'lastDay' }],
  ['2027-07-01T21:00:00Z', { state: 'expired' }],
])('a defender’s ID ends at Kyiv midnight: %s', (time, expected) => {
  const id = held({ validUntil: '2027-07-01' }, '2027-06-30T08:00:00Z', '2027-07-01T21:00:00Z');
  expect(passStateOf(id, new Date(time))).toMatchObject(expected);
});

test('a defender’s ID that only lacks a sync is not called expired', () => {
  const id = held({ validUntil: '2035-12-31' }, ...THREE_DAYS);
  expect(passStateOf(id, new Date('2027-04-01'))).toEqual({ state: 'needsSync' });
});

test.each([
  [{ status: 'revoked' }, 'revoked'],
  [{ status: 'suspended' }, 'suspended'],
  [{ status: 'expired' }, 'expired'],
  [{ holderSuspended: true }, 'suspended'],
  [{ status: 'revoked', holderSuspended: true }, 'revoked'],
])('%j shows no code, even with a pass at hand', (fields, state) => {
  expect(passStateOf(held(fields, ...THREE_DAYS), new Date(THREE_DAYS[0]))).toEqual({ state });
});
