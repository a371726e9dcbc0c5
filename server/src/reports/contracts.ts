import type { ContractReport } from '@companion/core/reports/overlaps';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { awaitingOrder, reports, statusIn, UNDECIDED_STATUSES } from './tables';

const filed = alias(reports, 'filed');

const contractReportsOf = (userId: SQLWrapper): SQL =>
  sql`from ${reports} as ${filed} where ${filed.userId} = ${userId} and ${filed.type} = 'contract'`;

/** A subquery: that member's approved contract reports, oldest first, each with its unit. */
export function approvedContractsOf(
  userId: SQLWrapper,
): SQL<(ContractReport & { unitId: string })[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', ${filed.id}, 'unitId', ${filed.unitId},
      'status', ${filed.status}, 'registerNumber', ${filed.registerNumber},
      'contract', ${filed.contract}, 'order', ${filed.order}) order by ${filed.createdAt}), '[]')
    ${contractReportsOf(userId)} and ${filed.status} = 'approved')`;
}

/** Whether that member has a contract report that is submitted and undecided, or awaits its order. */
export function renewalFiled(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (select ${contractReportsOf(userId)}
    and (${statusIn(filed.status, UNDECIDED_STATUSES)} or ${awaitingOrder(filed)}))`;
}

/** A subquery: the end of the order that the member's record follows, or null with no order. */
export function orderedEnd(userId: SQLWrapper): SQL {
  return sql`(select (${filed.order} ->> 'end')::date
    ${contractReportsOf(userId)} and ${filed.order} is not null
    order by ${filed.order} ->> 'start' desc, ${filed.updatedAt} desc limit 1)`;
}
