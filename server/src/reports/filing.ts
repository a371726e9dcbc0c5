import type { NewReport } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { partyTo } from './access';
import { announce } from './announce';
import { lockActor, lockReport, lockReportIfAny, type Actor } from './locks';
import { applyMove } from './move';
import { refuse } from './refuse';
import { fingerprintOf, wasApplied } from './retries';
import { acceptRevision, completed } from './submission';
import { reportEvents, reports, type ReportRow } from './tables';

export type WriteServices = Pick<Services, 'db' | 'clock' | 'settings'>;

/** Saves or submits a report under the id that the phone chose. True if the report is new. */
export async function fileReport(
  { db, clock, settings }: WriteServices,
  userId: string,
  { version, ...request }: NewReport,
): Promise<boolean> {
  const { id, type, payload, submit } = request;
  const submission = submit ? completed(type, payload) : null;
  const fingerprint = fingerprintOf(userId, request);

  return db.transaction(async (tx) => {
    const actor = await lockActor(tx, userId);
    const known = await lockReportIfAny(tx, id);
    if (known) {
      if (known.userId !== userId) throw refuse(404, 'reportNotFound');
      if (known.draftFingerprint === fingerprint || (await wasApplied(tx, id, fingerprint))) {
        return false;
      }
      if (known.type !== type) throw refuse(409, 'idTaken');
      if (!may('author', 'saveDraft', known)) throw refuse(409, 'notDraft');
      if (version !== undefined && version !== known.version) throw refuse(409, 'staleVersion');
    }

    const at = clock.now();
    const revision = submission && (await acceptRevision(tx, actor, submission, at));
    const report = known ?? (await insertBlank(tx, actor, request, at));
    if (revision) {
      await applyMove(tx, settings, report, { to: 'submitted', actor, at, fingerprint, revision });
    } else {
      await tx
        .update(reports)
        .set({ payload, draftFingerprint: fingerprint, version: report.version + 1, updatedAt: at })
        .where(eq(reports.id, id));
      await announce(tx, id, userId);
    }
    return !known;
  });
}

export async function deleteDraft(
  { db }: WriteServices,
  userId: string,
  id: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const actor = await lockActor(tx, userId);
    const report = await lockReport(tx, id);
    if (partyTo(report, actor) !== 'author') throw refuse(403, 'authorOnly');
    if (!may('author', 'delete', report)) throw refuse(409, 'notDraft');
    await tx.delete(reportEvents).where(eq(reportEvents.reportId, id));
    await tx.delete(reports).where(eq(reports.id, id));
  });
}

/** At version 0, which nobody sees: the same transaction saves or submits it. */
async function insertBlank(
  tx: Queryable,
  { userId, unitId }: Actor,
  { id, type }: NewReport,
  at: Date,
): Promise<ReportRow> {
  const blank = { status: 'draft', version: 0, payload: {}, createdAt: at, updatedAt: at } as const;
  const [report] = await tx
    .insert(reports)
    .values({ ...blank, id, type, userId, unitId })
    .onConflictDoNothing()
    .returning();
  if (!report) throw refuse(409, 'openReportExists');
  return report;
}
