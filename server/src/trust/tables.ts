import { bigint, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';

/**
 * The withdrawn passes in the order of their commits, cut into pages. Only triggers add to it; see
 * migration 0004. `PageContent` in core explains the columns.
 */
export const withdrawalPages = pgTable(
  'withdrawal_pages',
  {
    number: integer().primaryKey(),
    mark: bigint({ mode: 'number' }).notNull(),
    previous: bigint({ mode: 'number' }).notNull(),
    writtenAt: instant().notNull(),
    withdrawn: bytes().notNull(),
  },
  (page) => [index().on(page.mark)],
);

/** The ids that a statement withdrew. A row lasts only until its transaction commits. */
export const unpagedWithdrawals = pgTable('unpaged_withdrawals', {
  id: uuid().primaryKey().defaultRandom(),
  withdrawn: bytes().notNull(),
});
