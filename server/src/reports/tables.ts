import type { Revision, Unit } from '@companion/core/api/reports';
import type { PersonName } from '@companion/core/people/names';
import type { ContractOrder } from '@companion/core/reports/order';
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
  primaryKey,
  smallint,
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

export const UNDECIDED_STATUSES = [...WAITING_STATUSES, 'returned'] as const;

/** As core's `awaitsOrder`. */
export function awaitingOrder(report: Record<'type' | 'status' | 'order', AnyPgColumn>): SQL {
  return sql`(${report.status} = 'approved' and ${report.type} = 'contract' and ${report.order} is null)`;
}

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
    /** See `takeRegisterNumber`. */
    registerNumber: text().unique('reports_register_number_unique'),
    payload: jsonb().$type<ReportPayload>().notNull(),
    /** Of the last `POST /reports` that saved it as a draft. */
    draftFingerprint: text(),
    contract: jsonb().$type<AgreedContract>(),
    /** As last recorded. Earlier entries are in the timeline. */
    order: jsonb('contract_order').$type<ContractOrder>(),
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
      .where(statusIn(report.status, UNDECIDED_STATUSES)),
    index('reports_awaiting_order')
      .on(report.unitId, report.queueRank, report.id, report.userId)
      .where(awaitingOrder(report)),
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
    /** As on that day. Release 0.1.0 kept neither. */
    actorRankId: smallint(),
    actorPosition: text(),
    comment: text(),
    movedToUnit: text(),
    /** What was submitted, on each move to `submitted`. */
    revision: jsonb().$type<Revision>(),
    order: jsonb('contract_order').$type<ContractOrder>(),
    /** Of the request that made the move. */
    fingerprint: text(),
    at: instant().notNull(),
  },
  (event) => [
    index().on(event.reportId, event.id),
    index('report_events_submissions')
      .on(event.actorId, event.at)
      .where(sql`${event.revision} is not null`),
  ],
);

export const reportRegisters = pgTable(
  'report_registers',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    year: smallint().notNull(),
    lastNumber: integer().notNull(),
  },
  (register) => [primaryKey({ columns: [register.unitId, register.year] })],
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
