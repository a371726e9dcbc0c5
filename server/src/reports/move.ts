import type { Revision } from '@companion/core/api/reports';
import { fullNameOf } from '@companion/core/people/names';
import { reviewDueOn } from '@companion/core/reports/dueDates';
import { isDecision, type ReportStatus } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import { eq, sql } from 'drizzle-orm';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import type { Settings } from '../platform/settings';
import { announcement } from './announce';
import type { Actor } from './locks';
import { queueRankOf } from './queueRank';
import { searchTextOf } from './search';
import { pushOutbox, reportEvents, reports, type ReportRow } from './tables';

export interface Move {
  to: ReportStatus;
  actor: Actor;
  at: Date;
  fingerprint: string;
  comment?: string;
  /** With a move to `submitted`. */
  revision?: Revision;
}

/** Writes an allowed move of a locked report: its status, its event and all who must hear of it. */
export async function applyMove(
  tx: Queryable,
  { pushRelayUrl }: Settings,
  report: ReportRow,
  move: Move,
): Promise<void> {
  const { to, actor, at, fingerprint, revision, comment = null } = move;
  const { id: reportId, type } = report;
  const change = {
    status: to,
    version: report.version + 1,
    updatedAt: at,
    comment: isDecision(to) ? comment : null,
    reviewerId: actor.id === report.userId ? null : actor.id,
    ...(revision && submittedFields(report, revision, move)),
  };
  await tx
    .update(reports)
    .set({ ...change, queueRank: queueRankOf({ ...report, ...change }) })
    .where(eq(reports.id, reportId));
  await tx.insert(reportEvents).values({
    reportId,
    fromStatus: report.status,
    toStatus: to,
    actorId: actor.id,
    actorName: fullNameOf(actor),
    comment,
    revision,
    fingerprint,
    at,
  });

  if (isDecision(to)) {
    await recordAudit(tx, {
      at,
      actor: actor.serviceNumber,
      action: `report ${to}`,
      subject: report.signatory?.serviceNumber ?? reportId,
      details: { reportId, type, comment },
    });
  }
  if (pushRelayUrl) {
    await tx.insert(pushOutbox).values({ reportId, createdAt: at, nextAttemptAt: at });
  }
  await tx.execute(announcement(sql`select * from ${reports} where id = ${reportId}`, actor.id));
}

function submittedFields(
  { type, submissions }: ReportRow,
  { payload, contract, requestedUnit }: Revision,
  { actor, at }: Move,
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
