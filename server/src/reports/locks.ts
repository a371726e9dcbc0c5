import { eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { units, users } from '../records/tables';
import { refuse } from './refuse';
import { reports, type ReportRow } from './tables';

// Every write locks its actor's record and then the report. A records import does the same, so
// the two cannot deadlock, and no report is filed in a unit that its author has just left.

export type Actor = typeof users.$inferSelect & { userId: string; unitCode: string };

/** Also makes one person's requests take turns, so that a retry finds what the first one wrote. */
export async function lockActor(tx: Queryable, userId: string): Promise<Actor> {
  const [record] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!record) throw refuse(404, 'reportNotFound');
  // Not a join: after waiting for an import, a join would look for the old unit and find no row.
  const [unit] = await tx.select().from(units).where(eq(units.id, record.unitId));
  if (!unit) throw refuse(409, 'unknownUnit');
  return { ...record, userId, unitCode: unit.code };
}

export async function lockReportIfAny(tx: Queryable, id: string): Promise<ReportRow | undefined> {
  const [report] = await tx.select().from(reports).where(eq(reports.id, id)).for('no key update');
  return report;
}

export async function lockReport(tx: Queryable, id: string): Promise<ReportRow> {
  const report = await lockReportIfAny(tx, id);
  if (!report) throw refuse(404, 'reportNotFound');
  return report;
}
