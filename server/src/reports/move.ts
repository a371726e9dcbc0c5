import type { Revision } from '@companion/core/api/reports';
import { fullNameOf } from '@companion/core/people/names';
import { reviewDueOn } from '@companion/core/reports/dueDates';
import type { ContractOrder } from '@companion/core/reports/order';
import { isDecision, type ReportStatus } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import type { Settings } from '../platform/settings';
import { announce } from './announce';
import { enforceDailyLimit } from './dailyLimit';
import type { Actor } from './locks';
import { queueRankOf } from './queueRank';
import { takeRegisterNumber } from './register';
import { searchTextOf } from '../records/search';
import { pushOutbox, reportEvents, reports, type ReportRow } from './tables';

interface TimelineEntry {
  actor: Actor;
  at: Date;
  fingerprint: string;
  comment?: string;
  /** With a move to `submitted`. */
  revision?: Revision;
  order?: ContractOrder;
}

export interface Move extends TimelineEntry {
  to: ReportStatus;
}

/** Writes a change of a locked report: its next version, its entry and all who must hear of it. */
export async function enterInTimeline(
  tx: Queryable,
  { pushRelayUrl }: Settings,
  report: ReportRow,
  fields: Partial<ReportRow>,
  { actor, ...entry }: TimelineEntry,
): Promise<void> {
  const { at } = entry;
  const reportId = report.id;
  const change = { ...fields, version: report.version + 1, updatedAt: at };
  const changed = { ...report, ...change };
  await tx
    .update(reports)
    .set({ ...change, queueRank: queueRankOf(changed) })
    .where(eq(reports.id, reportId));
  await tx.insert(reportEvents).values({
    ...entry,
    reportId,
    fromStatus: report.status,
    toStatus: changed.status,
    actorId: actor.id,
    actorName: fullNameOf(actor),
    actorRankId: actor.rankId,
    actorPosition: actor.position,
  });
  if (pushRelayUrl) {
    await tx.insert(pushOutbox).values({ reportId, createdAt: at, nextAttemptAt: at });
  }
  await announce(tx, reportId, actor.id);
}

/** Writes an allowed move of a locked report to another status. */
export async function applyMove(
  tx: Queryable,
  settings: Settings,
  report: ReportRow,
  { to, ...entry }: Move,
): Promise<void> {
  const { actor, at, revision, comment = null } = entry;
  if (revision) await enforceDailyLimit(tx, actor.id, at);
  const fields = {
    status: to,
    registerNumber: report.registerNumber ?? (await takeRegisterNumber(tx, actor, at)),
    comment: isDecision(to) ? comment : null,
    reviewerId: actor.id === report.userId ? null : actor.id,
    ...(revision && submittedFields(report, revision, entry)),
  };
  await enterInTimeline(tx, settings, report, fields, entry);

  if (isDecision(to)) {
    await recordAudit(tx, {
      at,
      actor: actor.serviceNumber,
      action: `report ${to}`,
      subject: report.signatory?.serviceNumber ?? report.id,
      details: { reportId: report.id, type: report.type, comment },
    });
  }
}

function submittedFields(
  { type, submissions }: ReportRow,
  { payload, contract, requestedUnit }: Revision,
  { actor, at }: TimelineEntry,
): Partial<ReportRow> {
  const { lastName, firstName, patronymic, serviceNumber, rankId, position, unitCode } = actor;
  return {
    payload,
    contract,
    requestedUnit,
    unitId: actor.unitId,
    signatory: { lastName, firstName, patronymic, serviceNumber, rankId, position, unitCode },
    searchText: searchTextOf(actor),
    submissions: submissions + 1,
    submittedAt: at,
    dueOn: reviewDueOn(type, kyivDate(at)),
  };
}
