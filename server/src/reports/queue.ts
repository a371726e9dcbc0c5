import type { Page } from '@companion/core/api/common';
import type {
  QueueCounts,
  QueueFilter,
  QueueItem,
  QueueSearch,
  QueueStatus,
  ReportsQuery,
} from '@companion/core/api/reports';
import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { fullNameOf } from '@companion/core/people/names';
import { isOverdue } from '@companion/core/reports/dueDates';
import { isWaiting } from '@companion/core/reports/transitions';
import type { IsoDate } from '@companion/core/time/kyiv';
import { and, count, eq, getTableColumns, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import type { Person } from './access';
import { END_OF_WAITING, firstRankOf } from './queueRank';
import { timesOf } from './reading';
import { searchKeysOf, searchQueryOf } from './search';
import {
  awaitingOrder,
  reports,
  statusIn,
  UNDECIDED_STATUSES,
  type ReportRow,
  type Signatory,
} from './tables';

const PAGE_SIZE = 30;
const queueCursor = z.tuple([z.int(), z.uuid()]);

const { payload, contract, comment, searchText, draftFingerprint, ...summary } =
  getTableColumns(reports);
export const queueColumns = {
  ...summary,
  // Only a draft has none.
  signatory: sql<Signatory>`${reports.signatory}`,
  term: sql<QueueItem['term']>`case when ${contract} is not null then jsonb_build_object(
    'title', ${contract} #> '{term,title}', 'months', ${contract} #> '{term,months}') end`,
};

export type QueueRow = Pick<ReportRow, keyof typeof summary> & {
  signatory: Signatory;
  term: QueueItem['term'];
};

function reviewableBy({ unitId, userId }: Person, search: string | undefined): SQL | undefined {
  const words = searchQueryOf(unitId, search);
  const matches = sql`select id from ${reports} where ${searchKeysOf(reports)} @@ ${words}::tsquery
    or ${reports.registerNumber} = ${normalizeServiceNumber(search ?? '').replace('№', '')}`;
  return and(
    eq(reports.unitId, unitId),
    sql`${reports.status} <> 'draft'`,
    ne(reports.userId, userId),
    // As an array, so that the planner starts from the matches and not from the whole queue.
    words ? sql`${reports.id} = any(array(${matches}))` : undefined,
  );
}

function inStatus(status: QueueStatus, today: IsoDate): SQL | undefined {
  if (status === 'all') return undefined;
  if (status === 'awaitingOrder') return awaitingOrder(reports);
  if (status === 'waiting') return lt(reports.queueRank, END_OF_WAITING);
  if (status === 'overdue') return lt(reports.queueRank, firstRankOf(today));
  // The planner cannot know that the others all rank after the waiting, and would read through them.
  const pastWaiting = isWaiting(status) ? undefined : gt(reports.queueRank, END_OF_WAITING);
  return and(eq(reports.status, status), pastWaiting);
}

export function inQueue(
  reviewer: Person,
  { status = 'all', type, q }: QueueFilter,
  today: IsoDate,
): SQL | undefined {
  return and(reviewableBy(reviewer, q), inStatus(status, today), type && eq(reports.type, type));
}

export async function listQueue(
  db: Queryable,
  reviewer: Person,
  { cursor, ...filter }: ReportsQuery,
  today: IsoDate,
): Promise<Page<QueueItem>> {
  const after = readCursor(cursor, queueCursor);
  const rows = await db
    .select(queueColumns)
    .from(reports)
    .where(
      and(
        inQueue(reviewer, filter, today),
        after ? sql`(${reports.queueRank}, ${reports.id}) > (${after[0]}, ${after[1]})` : undefined,
      ),
    )
    .orderBy(reports.queueRank, reports.id)
    .limit(PAGE_SIZE + 1);

  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (row) => [row.queueRank, row.id]);
  return {
    nextCursor,
    items: items.map(({ signatory, submissions, queueRank, ...row }) => ({
      ...row,
      ...timesOf(row),
      member: {
        fullName: fullNameOf(signatory),
        rankId: signatory.rankId,
        serviceNumber: signatory.serviceNumber,
      },
      overdue: isOverdue(row, today),
      resubmitted: submissions > 1,
    })),
  };
}

export async function countQueue(
  db: Queryable,
  reviewer: Person,
  { type, q }: QueueSearch,
  today: IsoDate,
): Promise<QueueCounts> {
  const cells = await db
    .select({
      status: reports.status,
      type: reports.type,
      total: count(),
      overdue: sql`count(*) filter (where ${inStatus('overdue', today)})`.mapWith(Number),
    })
    .from(reports)
    .where(and(reviewableBy(reviewer, q), statusIn(reports.status, UNDECIDED_STATUSES)))
    .groupBy(reports.status, reports.type);
  const unordered = await db.$count(
    reports,
    inQueue(reviewer, { status: 'awaitingOrder', type, q }, today),
  );

  const byStatus = { waiting: 0, overdue: 0, submitted: 0, inReview: 0, returned: 0 };
  const byType = { contract: 0, returnAfterLeave: 0, corpsTransfer: 0 };
  for (const cell of cells) {
    const waiting = isWaiting(cell.status) ? cell.total : 0;
    byType[cell.type] += waiting;
    if (type && type !== cell.type) continue;
    byStatus.waiting += waiting;
    byStatus.overdue += cell.overdue;
    byStatus[cell.status as (typeof UNDECIDED_STATUSES)[number]] += cell.total;
  }
  return { byStatus: { ...byStatus, awaitingOrder: unordered }, byType };
}
