import type { QueueItem } from '@companion/core/api/reports';
import { toDoAfter } from './queueOrder';

const row = (id: string, dueOn: string, submittedAt: string): QueueItem =>
  ({ id, dueOn, submittedAt, status: 'inReview' }) as QueueItem;

const skipped = row('d', '2027-01-21', '2027-01-07T08:00:00.000Z');
const current = row('c', '2027-01-21', '2027-01-07T09:00:00.000Z');
const sameDay = row('b', '2027-01-21', '2027-01-14T07:00:00.000Z');
const nextDay = row('a', '2027-01-22', '2027-01-08T06:00:00.000Z');

test.each([
  ['still holds', [skipped, current, sameDay, nextDay]],
  ['was refetched without', [skipped, sameDay, nextDay]],
])('a skipped report is not offered again when the list %s the decided one', (_, rows) => {
  expect(toDoAfter(rows, current, 'waiting')).toEqual([sameDay, nextDay]);
});

test('under "Awaiting order", the next report is the next one with no order', () => {
  const approved = { type: 'contract', status: 'approved', order: null } as const;
  const ordered = { ...sameDay, ...approved, order: { number: '1' } } as QueueItem;
  const rows = [{ ...current, ...approved }, ordered, { ...nextDay, ...approved }];
  expect(toDoAfter(rows, current, 'awaitingOrder')).toMatchObject([{ id: nextDay.id }]);
});
