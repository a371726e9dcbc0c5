import { actingRole } from '@companion/core/people/status';
import { eq, sql } from 'drizzle-orm';
import { reusable, type Queryable } from '../platform/database';
import type { ServiceRecord } from '../records/lockRecord';
import { units, users } from '../records/tables';
import { refuse } from './refuse';
import { reports, type ReportRow } from './tables';

// Every write locks one record and then the report: an order its author's, and any other write its
// actor's. A records import also goes from records to reports, so none of them can deadlock, and no
// report is filed in a unit that its author has just left.

/** Whoever acts on a report, in the role whose powers they have now. */
export type Actor = ServiceRecord & { userId: string; unitCode: string };

const ID = sql.placeholder('id');
const findUnit = reusable((db) =>
  db.select().from(units).where(eq(units.id, ID)).prepare('find_actor_unit'),
);
const lockUser = reusable((db) =>
  db.select().from(users).where(eq(users.id, ID)).for('no key update').prepare('lock_actor'),
);
const lockRow = reusable((db) =>
  db.select().from(reports).where(eq(reports.id, ID)).for('no key update').prepare('lock_report'),
);

async function actorFrom(tx: Queryable, [record]: ServiceRecord[]): Promise<Actor> {
  if (!record) throw refuse(404, 'reportNotFound');
  // Not a join: after waiting for an import, a join would look for the old unit and find no row.
  const [unit] = await findUnit(tx).execute({ id: record.unitId });
  if (!unit) throw refuse(409, 'unknownUnit');
  return { ...record, role: actingRole(record), userId: record.id, unitCode: unit.code };
}

export async function readActor(tx: Queryable, userId: string): Promise<Actor> {
  return actorFrom(tx, await tx.select().from(users).where(eq(users.id, userId)));
}

/** Also makes one person's requests take turns, so that a retry finds what the first one wrote. */
export async function lockActor(tx: Queryable, userId: string): Promise<Actor> {
  return actorFrom(tx, await lockUser(tx).execute({ id: userId }));
}

export async function lockAuthorOf(tx: Queryable, reportId: string): Promise<ServiceRecord> {
  const authorId = tx.select({ id: reports.userId }).from(reports).where(eq(reports.id, reportId));
  const [author] = await tx.select().from(users).where(eq(users.id, authorId)).for('no key update');
  if (!author) throw refuse(404, 'reportNotFound');
  return author;
}

export async function lockReportIfAny(tx: Queryable, id: string): Promise<ReportRow | undefined> {
  const [report] = await lockRow(tx).execute({ id });
  return report;
}

export async function lockReport(tx: Queryable, id: string): Promise<ReportRow> {
  const report = await lockReportIfAny(tx, id);
  if (!report) throw refuse(404, 'reportNotFound');
  return report;
}
