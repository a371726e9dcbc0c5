import type { Page } from '@companion/core/api/common';
import type { Report, ReportEvent, Revision } from '@companion/core/api/reports';
import { isOpen } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { queryRows, reusable, type Queryable } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { units, users } from '../records/tables';
import { partyTo, reviewersOf, type Person } from './access';
import { approvedContractsOf } from './contracts';
import { refuse } from './refuse';
import { reviewOf, type Dossier } from './review';
import { contractTerms, reportEvents, reports, type ReportRow } from './tables';

const PAGE_SIZE = 30;
const ownCursor = z.tuple([z.iso.datetime().regex(/^[12]/), z.uuid()]);

const ofThisReport = sql`from ${reportEvents} where ${reportEvents.reportId} = ${reports.id}`;

// One statement, so that the status and the timeline come from one snapshot.
const withTimeline = {
  row: reports,
  events: sql<ReportEvent[]>`(
    select coalesce(json_agg(json_build_object('reportId', report_id, 'fromStatus', from_status,
      'toStatus', to_status, 'actorId', actor_id, 'actorName', actor_name,
      'comment', ${reportEvents.comment}, 'movedToUnit', moved_to_unit,
      'order', ${reportEvents.order}, 'at', at)
      order by ${reportEvents.id}), '[]') ${ofThisReport})`,
  hasReviewer: sql<boolean>`exists ${reviewersOf(reports.unitId, reports.userId)}`,
};

interface WithTimeline {
  row: ReportRow;
  events: ReportEvent[];
  hasReviewer: boolean;
}

export type StoredReport = WithTimeline & Dossier & { decider: Officer | null };

/** As on the day of the report's last decision. */
export interface Officer {
  rankId: number | null;
  position: string | null;
}

const findReport = reusable((db) =>
  db
    .select({
      ...withTimeline,
      member: users,
      revisions: sql<Revision[]>`(
        select coalesce(json_agg(revision order by ${reportEvents.id}), '[]')
        ${ofThisReport} and revision is not null)`,
      presentTerm: contractTerms.term,
      approvedContracts: approvedContractsOf(reports.userId),
      decider: sql<Officer | null>`(
        select json_build_object('rankId', actor_rank_id, 'position', actor_position)
        ${ofThisReport} and from_status = 'inReview' and to_status <> from_status
        order by ${reportEvents.id} desc limit 1)`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .leftJoin(contractTerms, sql`${contractTerms.id} = ${reports.contract} -> 'term' ->> 'id'`)
    .where(eq(reports.id, sql.placeholder('id')))
    .prepare('find_report'),
);

/** Refuses with 404 unless the person may read the report. */
export async function loadReport(db: Queryable, person: Person, id: string): Promise<StoredReport> {
  const [stored] = await findReport(db).execute({ id });
  if (!stored) throw refuse(404, 'reportNotFound');
  partyTo(stored.row, person);
  return stored;
}

export async function readReport(
  db: Queryable,
  person: Person,
  id: string,
  now: Date,
): Promise<Report> {
  const stored = await loadReport(db, person, id);
  const review = stored.row.userId === person.userId ? null : reviewOf(stored, kyivDate(now));
  return { ...authorView(stored), review };
}

export async function listOwnReports(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Report>> {
  const after = readCursor(cursor, ownCursor);
  const older =
    after && sql`(${reports.createdAt}, ${reports.id}) < (${after[0]}::timestamptz, ${after[1]})`;
  const rows = await db
    .select(withTimeline)
    .from(reports)
    // With a join, Drizzle names each column's table, which the subqueries need.
    .innerJoin(units, eq(units.id, reports.unitId))
    .where(and(eq(reports.userId, userId), older ?? undefined))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1);
  return toPage(rows.map(authorView), PAGE_SIZE, (report) => [report.createdAt, report.id]);
}

export async function allOwnReports(db: Queryable, userId: string): Promise<Report[]> {
  const all: Report[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listOwnReports(db, userId, cursor);
    all.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return all;
}

export async function hasReviewer(db: Queryable, { unitId, userId }: Person): Promise<boolean> {
  const rows = await queryRows(db, sql`select where exists ${reviewersOf(unitId, userId)}`);
  return rows.length > 0;
}

export function timesOf(
  row: Pick<ReportRow, 'createdAt' | 'updatedAt' | 'submittedAt'>,
): Pick<Report, 'createdAt' | 'updatedAt' | 'submittedAt'> {
  return {
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
  };
}

function authorView({ row, events, hasReviewer }: WithTimeline): Report {
  const { draftFingerprint, signatory, searchText, submissions, queueRank, ...shown } = row;
  return {
    ...shown,
    ...timesOf(row),
    noReviewer: isOpen(row.status) && !hasReviewer,
    events: events.map((event) => ({ ...event, at: new Date(event.at).toISOString() })),
    review: null,
  };
}
