import { expect, test } from 'vitest';
import { may, type ReportAction } from './actions';
import { SPECIFIED_MOVES } from './testing/specifiedMoves';
import { canMove, isOpen, needsComment, REPORT_STATUSES } from './transitions';

test('of every status, action and party, only the specified moves are allowed', () => {
  const allowed = (['author', 'reviewer'] as const).flatMap((by) =>
    REPORT_STATUSES.flatMap((from) =>
      REPORT_STATUSES.filter((to) => canMove(from, to, by)).map((to) => `${by}: ${from} → ${to}`),
    ),
  );
  expect(new Set(allowed)).toEqual(new Set(SPECIFIED_MOVES));
});

test('rejecting and returning need a comment', () => {
  expect(REPORT_STATUSES.filter(needsComment)).toEqual(['returned', 'rejected']);
});

test('approved, rejected and withdrawn are final', () => {
  expect(REPORT_STATUSES.filter((status) => !isOpen(status))).toEqual([
    'approved',
    'rejected',
    'withdrawn',
  ]);
});

test.each<[ReportAction, string[], string[]]>([
  ['edit', ['draft', 'returned'], []],
  ['delete', ['draft'], []],
  ['withdraw', ['submitted', 'returned'], []],
  ['startReview', [], ['submitted']],
  ['decide', [], ['inReview']],
  ['recordOrder', [], ['approved']],
])('“%s” is for the author of a contract in %j, and its reviewer in %j', (action, ...expected) => {
  const statuses = (['author', 'reviewer'] as const).map((party) =>
    REPORT_STATUSES.filter((status) => may(party, action, { type: 'contract', status })),
  );
  expect(statuses).toEqual(expected);
});
