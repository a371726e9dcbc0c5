import type { Party } from '@companion/core/reports/transitions';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller } from '../platform/api';
import { serving } from '../records/status';
import { users } from '../records/tables';
import { refuse } from './refuse';
import type { ReportRow } from './tables';

export type Person = Pick<Caller, 'userId' | 'role' | 'unitId'>;

/** The person's part in a report. To someone who has none, the report does not exist. */
export function partyTo(
  report: Pick<ReportRow, 'userId' | 'unitId' | 'status'>,
  { userId, role, unitId }: Person,
): Party {
  if (report.userId === userId) return 'author';
  if (role === 'reviewer' && report.unitId === unitId && report.status !== 'draft') {
    return 'reviewer';
  }
  throw refuse(404, 'reportNotFound');
}

const reviewers = alias(users, 'reviewers');

/** A subquery: the ids of those who can review that author's reports in that unit. */
export function reviewersOf(unitId: SQLWrapper | string, authorId: SQLWrapper | string): SQL {
  const able = and(
    eq(reviewers.unitId, unitId),
    sql`${reviewers.role} = 'reviewer'`,
    serving(reviewers),
    ne(reviewers.id, authorId),
  );
  return sql`(select ${reviewers.id} from ${users} as ${reviewers} where ${able})`;
}
