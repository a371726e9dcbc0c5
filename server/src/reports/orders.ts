import { isDeepStrictEqual } from 'node:util';
import type { OrderRequest } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import type { ContractOrder } from '@companion/core/reports/order';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import { amendRecord } from '../records/amendRecord';
import { partyTo } from './access';
import type { WriteServices } from './filing';
import { lockAuthorOf, lockReport, readActor } from './locks';
import { enterInTimeline } from './move';
import { refuse } from './refuse';
import { fingerprintOf, wasApplied } from './retries';
import { reports } from './tables';

/** Records or mends the order of an approved contract, and brings the author's record in line. */
export async function recordOrder(
  { db, clock, settings }: WriteServices,
  userId: string,
  id: string,
  request: OrderRequest,
): Promise<void> {
  const { version, ...order } = request;
  const fingerprint = fingerprintOf(userId, request);

  await db.transaction(async (tx) => {
    const author = await lockAuthorOf(tx, id);
    const report = await lockReport(tx, id);
    const actor = await readActor(tx, userId);
    const party = partyTo(report, actor);
    if (party === 'author') throw refuse(403, 'ownReport');
    if (await wasApplied(tx, id, fingerprint)) return;
    if (!may(party, 'recordOrder', report)) throw refuse(409, 'noOrderDue');
    if (version !== report.version) throw refuse(409, 'staleVersion');
    if (isDeepStrictEqual(order, report.order)) return;

    const at = clock.now();
    const governedBy = await governingOrder(tx, author.id);
    await enterInTimeline(tx, settings, report, { order }, { actor, at, fingerprint, order });
    const governing = await governingOrder(tx, author.id);
    // Mending an earlier contract's order must not undo what the record has learnt since.
    const concernsRecord = governing && [governing.id, governedBy?.id].includes(report.id);
    const changes = concernsRecord
      ? await amendRecord(tx, author.id, { contractEnd: governing.order.end })
      : [];
    await recordAudit(tx, {
      at,
      actor: actor.serviceNumber,
      action: 'report order',
      subject: author.serviceNumber,
      details: { reportId: report.id, registerNumber: report.registerNumber, order, changes },
    });
  });
}

/** Of each report's last entry, the one with the latest start; of equals, the last recorded. */
async function governingOrder(
  tx: Queryable,
  authorId: string,
): Promise<{ id: string; order: ContractOrder } | undefined> {
  const [latest] = await tx
    .select({ id: reports.id, order: sql<ContractOrder>`${reports.order}` })
    .from(reports)
    .where(and(eq(reports.userId, authorId), isNotNull(reports.order)))
    .orderBy(sql`${reports.order} ->> 'start' desc`, desc(reports.updatedAt))
    .limit(1);
  return latest;
}
