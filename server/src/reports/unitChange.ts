import { OPEN_STATUSES } from '@companion/core/reports/transitions';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { units, users } from '../records/tables';
import { announcement } from './announce';
import { reportEvents, reports, statusIn } from './tables';

/**
 * Moves every open report to its author's present unit, with an entry in its timeline. Call it in
 * the transaction that changed the records. The version stays, so that a resubmission waiting on a
 * phone is still accepted.
 */
export async function moveOpenReports(tx: Queryable, now: Date): Promise<void> {
  const at = sql`${now.toISOString()}::timestamptz`;
  await tx.execute(sql`
    with moved as (
      update ${reports}
      set unit_id = ${users.unitId}, updated_at = ${at},
        reviewer_id = case when ${reports.status} = 'returned' then ${reports.reviewerId} end
      from ${users}
      where ${users.id} = ${reports.userId} and ${users.unitId} <> ${reports.unitId}
        and ${statusIn(reports.status, OPEN_STATUSES)}
      returning ${reports}.*
    ), entered as (
      insert into ${reportEvents} (report_id, from_status, to_status, moved_to_unit, at)
      select moved.id, moved.status, moved.status, ${units.code}, ${at}
      from moved join ${units} on ${units.id} = moved.unit_id
    )
    ${announcement(sql`select * from moved`, null)}`);
}
