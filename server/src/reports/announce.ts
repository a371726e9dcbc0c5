import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { notification } from '../platform/events';
import { reviewersOf } from './access';
import { reports } from './tables';

/**
 * A statement that tells the author and the unit's reviewers of each report in `changed`, once the
 * transaction commits. `changed` gives rows of `reports`; the event's data is a `ReportChanged`.
 */
export function announcement(changed: SQL, actorId: string | null): SQL {
  const event = sql`json_build_object('type', 'report', 'reportId', changed.id,
    'status', changed.status, 'version', changed.version, 'order', changed.contract_order,
    'authorId', changed.user_id, 'actorId', ${actorId}::text)`;
  return sql`
    select count(${notification(sql`told.id`, event)})
    from (${changed}) as changed, lateral (
      select changed.user_id as id
      union all
      select id from ${reviewersOf(sql`changed.unit_id`, sql`changed.user_id`)} as able
      where changed.status <> 'draft'
    ) as told`;
}

export async function announce(tx: Queryable, reportId: string, actorId: string): Promise<void> {
  await tx.execute(announcement(sql`select * from ${reports} where id = ${reportId}`, actorId));
}
