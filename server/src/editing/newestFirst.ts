import { isoTime, type Page } from '@companion/core/api/common';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/paging';

const PAGE_SIZE = 20;
const sortKey = z.tuple([isoTime, z.uuid()]);

export interface PageQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  page<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date): Page<Row>;
}

/** The parts of a query for one page, read backwards along an index on `(time, id)`. */
export function newestFirst(time: PgColumn, id: PgColumn, cursor: string | undefined): PageQuery {
  const after = readCursor(cursor, sortKey);
  return {
    where: after ? sql`(${time}, ${id}) < (${after[0]}, ${after[1]})` : undefined,
    orderBy: [desc(time), desc(id)],
    limit: PAGE_SIZE + 1,
    page: (rows, timeOf) => toPage(rows, PAGE_SIZE, (row) => [timeOf(row), row.id]),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(toItem) };
}
