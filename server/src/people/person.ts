import type { Person } from '@companion/core/api/people';
import { defenderIdStatusOf } from '@companion/core/people/status';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import type { ServiceRecord } from '../records/lockRecord';
import { photos, users } from '../records/tables';
import { reviewersOf } from '../reports/access';
import { reports } from '../reports/tables';
import { knownTo, readReviewer } from './access';
import { auditAct } from './act';
import { historyOf } from './history';
import { EVER_SIGNED_IN, itemColumns, itemOf } from './list';
import { proposalsFor } from './proposals';

const REPORTS_SHOWN = 30;

/** A person's page. Each opening is audited. */
export async function openPerson(
  { db, clock }: Services,
  caller: Caller,
  id: string,
): Promise<Person> {
  const now = clock.now();
  const [row] = await db
    .select({
      ...itemColumns,
      portrait: photos.portrait,
      everSignedIn: EVER_SIGNED_IN,
      secondReviewer: sql<boolean>`${caller.userId} <> any ${reviewersOf(caller.unitId, id)}`,
    })
    .from(users)
    .leftJoin(photos, eq(photos.userId, users.id))
    .where(knownTo(caller, id));
  if (!row) throw notFound();
  const { record, portrait, everSignedIn, secondReviewer } = row;
  const { serviceNumber: actor } = await readReviewer(db, caller);
  await auditAct(db, record, { at: now, actor }, 'person-opened');

  return {
    ...record,
    ...itemOf(row),
    defenderId: defenderIdOf(record, now),
    portrait: portrait?.toString('base64') ?? null,
    everSignedIn,
    secondReviewer,
    devices: await devicesOf(db, record),
    reports: await reportsOf(db, record),
    proposals: await proposalsFor(db, caller, id),
    history: await historyOf(db, record.serviceNumber),
  };
}

function defenderIdOf(record: ServiceRecord, now: Date): Person['defenderId'] {
  const { defenderIdNumber: number, defenderIdValidUntil: validUntil } = record;
  const status = defenderIdStatusOf(record, now);
  return number && validUntil && status ? { number, validUntil, status } : null;
}

async function devicesOf(db: Queryable, person: ServiceRecord): Promise<Person['devices']> {
  const own = eq(sessions.userId, person.id);
  const rows = await db.select().from(sessions).where(own).orderBy(desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, signedInAt, lastUsedAt }) => ({
    id,
    name: deviceName,
    signedInAt: signedInAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

/** Those that the unit's reviewers may open. */
async function reportsOf(db: Queryable, person: ServiceRecord): Promise<Person['reports']> {
  const { id, type, status, updatedAt, createdAt, userId, unitId } = reports;
  const rows = await db
    .select({ id, type, status, updatedAt })
    .from(reports)
    .where(and(eq(userId, person.id), eq(unitId, person.unitId), ne(status, 'draft')))
    .orderBy(desc(createdAt))
    .limit(REPORTS_SHOWN);
  return rows.map((report) => ({ ...report, updatedAt: report.updatedAt.toISOString() }));
}
