import type { Revision, Unit } from '@companion/core/api/reports';
import type { PersonName } from '@companion/core/people/names';
import type { ReportPayload } from '@companion/core/reports/payloads';
import type { AgreedContract, ContractTerm } from '@companion/core/reports/terms';
import {
  OPEN_STATUSES,
  REPORT_STATUSES,
  REPORT_TYPES,
  WAITING_STATUSES,
  type ReportStatus,
} from '@companion/core/reports/transitions';
import { inArray, sql, type SQL } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { units, users } from '../records/tables';
import { searchKeysOf } from './search';

/** With literals, not parameters, so that a query can be matched to a partial index. */
export function statusIn(column: AnyPgColumn, statuses: readonly ReportStatus[]): SQL {
  return inArray(column, [...statuses]).inlineParams();
}

export const COUNTED_STATUSES = [...WAITING_STATUSES, 'returned'] as const;

/** The author as they stood at submission: a printed report must not change with the record. */
export interface Signatory extends PersonName {
  serviceNumber: string;
  rankId: number;
  position: string | null;
  unitCode: string;
}

export const contractTerms = pgTable('contract_terms', {
  id: text().primaryKey(),
  term: jsonb().$type<ContractTerm>().notNull(),
});

export const reports = pgTable(
  'reports',
  {
    /** Made by the phone, so that a retry is known for what it is. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    type: text({ enum: REPORT_TYPES }).notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    version: integer().notNull(),
    payload: jsonb().$type<ReportPayload>().notNull(),
    /** Of the last `POST /reports` that saved it as a draft. */
    draftFingerprint: text(),
    contract: jsonb().$type<AgreedContract>(),
    requestedUnit: jsonb().$type<Unit>(),
    signatory: jsonb().$type<Signatory>(),
    /** See `searchTextOf`. */
    searchText: text(),
    submissions: integer().notNull().default(0),
    reviewerId: uuid().references(() => users.id),
    comment: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    submittedAt: instant(),
    dueOn: date(),
    /** See `queueRankOf`. */
    queueRank: bigint({ mode: 'number' }).notNull().default(0),
  },
  (report) => [
    uniqueIndex('reports_one_open_per_type')
      .on(report.userId, report.type)
      .where(statusIn(report.status, OPEN_STATUSES)),
    index('reports_own').on(report.userId, report.createdAt, report.id),
    index('reports_queue')
      .on(report.unitId, report.queueRank, report.id)
      .where(sql`${report.status} <> 'draft'`),
    index('reports_queue_by_status').on(report.unitId, report.status, report.queueRank, report.id),
    index('reports_queue_by_type').on(report.unitId, report.type, report.queueRank, report.id),
    // With `fastupdate`, every search would also read through the latest writes of all units.
    index('reports_search').using('gin', searchKeysOf(report)).with({ fastupdate: 'off' }),
    index('reports_counts')
      .on(report.unitId, report.status, report.type, report.queueRank, report.userId)
      .where(statusIn(report.status, COUNTED_STATUSES)),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

export const reportEvents = pgTable(
  'report_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    fromStatus: text({ enum: REPORT_STATUSES }).notNull(),
    toStatus: text({ enum: REPORT_STATUSES }).notNull(),
    actorId: uuid().references(() => users.id),
    actorName: text(),
    comment: text(),
    movedToUnit: text(),
    /** What was submitted, on each move to `submitted`. */
    revision: jsonb().$type<Revision>(),
    /** Of the request that made the move. */
    fingerprint: text(),
    at: instant().notNull(),
  },
  (event) => [index().on(event.reportId, event.id)],
);

/** Changes of status that the push relay has not yet accepted. */
export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    attempts: integer().notNull().default(0),
    createdAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
  },
  (push) => [index().on(push.nextAttemptAt)],
);
