import { isDeepStrictEqual } from 'node:util';
import type { DraftChange, NewReport } from '@companion/core/api/reports';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { partyTo } from './access';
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
  request: NewReport,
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
      if (known.status !== 'draft') throw refuse(409, 'notDraft');
    }

    const at = clock.now();
    const revision = submission && (await acceptRevision(tx, actor, submission, at));
    const report = known ?? (await insertBlank(tx, actor, request, at));
    if (revision) {
      await applyMove(tx, settings, report, { to: 'submitted', actor, at, fingerprint, revision });
    } else {
      await rewriteDraft(tx, report, { payload, draftFingerprint: fingerprint, updatedAt: at });
    }
    return !known;
  });
}

export async function saveDraft(
  { db, clock }: WriteServices,
  userId: string,
  id: string,
  { version, payload }: DraftChange,
): Promise<void> {
  await db.transaction(async (tx) => {
    const draft = await lockOwnDraft(tx, userId, id);
    if (isDeepStrictEqual(draft.payload, payload)) return;
    if (draft.version !== version) throw refuse(409, 'staleVersion');
    await rewriteDraft(tx, draft, { payload, updatedAt: clock.now() });
  });
}

export async function deleteDraft(
  { db }: WriteServices,
  userId: string,
  id: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockOwnDraft(tx, userId, id);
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

async function rewriteDraft(
  tx: Queryable,
  { id, version }: ReportRow,
  change: Partial<ReportRow>,
): Promise<void> {
  await tx
    .update(reports)
    .set({ ...change, version: version + 1 })
    .where(eq(reports.id, id));
}

async function lockOwnDraft(tx: Queryable, userId: string, id: string): Promise<ReportRow> {
  const actor = await lockActor(tx, userId);
  const report = await lockReport(tx, id);
  if (partyTo(report, actor) !== 'author') throw refuse(403, 'authorOnly');
  if (report.status !== 'draft') throw refuse(409, 'notDraft');
  return report;
}
