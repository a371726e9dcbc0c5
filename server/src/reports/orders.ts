import { isDeepStrictEqual } from 'node:util';
import type { OrderRequest } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import type { IsoDate } from '@companion/core/time/kyiv';
import { sql } from 'drizzle-orm';
import { recordAudit } from '../platform/audit';
import { queryRows, type Queryable } from '../platform/database';
import { amendRecord } from '../records/amendRecord';
import { partyTo } from './access';
import { orderedEnd } from './contracts';
import type { WriteServices } from './filing';
import { lockAuthorOf, lockReport, readActor } from './locks';
import { enterInTimeline } from './move';
import { refuse } from './refuse';
import { fingerprintOf, wasApplied } from './retries';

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
    const endBefore = await readOrderedEnd(tx, author.id);
    await enterInTimeline(tx, settings, report, { order }, { actor, at, fingerprint, order });
    const contractEnd = await readOrderedEnd(tx, author.id);
    // An entry that says nothing new of the end must not undo what the record has learnt since.
    const isNews = contractEnd !== endBefore || (!report.order && contractEnd === order.end);
    const changes = isNews ? await amendRecord(tx, author.id, { contractEnd }) : [];
    await recordAudit(tx, {
      at,
      actor: actor.serviceNumber,
      action: 'report order',
      subject: author.serviceNumber,
      details: { reportId: report.id, registerNumber: report.registerNumber, order, changes },
    });
  });
}

async function readOrderedEnd(tx: Queryable, authorId: string): Promise<IsoDate | null> {
  const query = sql`select ${orderedEnd(sql.param(authorId))}::text as "end"`;
  return (await queryRows<{ end: IsoDate | null }>(tx, query))[0]?.end ?? null;
}
