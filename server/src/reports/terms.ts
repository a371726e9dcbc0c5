import type { OfferedTerm } from '@companion/core/api/reports';
import { expectedPeriod, overlapsOf } from '@companion/core/reports/overlaps';
import { assessTerm, isOnOffer, type ContractTerm } from '@companion/core/reports/terms';
import type { IsoDate } from '@companion/core/time/kyiv';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { approvedContractsOf } from './contracts';
import { contractTerms } from './tables';

export async function findTerm(db: Queryable, id: string): Promise<ContractTerm | undefined> {
  const [row] = await db.select().from(contractTerms).where(eq(contractTerms.id, id));
  return row?.term;
}

/** The terms on offer today, shortest first. */
export async function listOfferedTerms(db: Queryable, today: IsoDate): Promise<ContractTerm[]> {
  const rows = await db
    .select()
    .from(contractTerms)
    .orderBy(sql`${contractTerms.term} -> 'months'`, contractTerms.id);
  return rows.map(({ term }) => term).filter((term) => isOnOffer(term, today));
}

/** Those terms, each judged for that member. */
export async function termsOnOffer(
  db: Queryable,
  userId: string,
  today: IsoDate,
  wishedStart?: IsoDate,
): Promise<OfferedTerm[]> {
  const [member] = await db
    .select({ record: users, approved: approvedContractsOf(users.id) })
    .from(users)
    .where(eq(users.id, userId));
  if (!member) return [];
  const { record, approved } = member;
  return (await listOfferedTerms(db, today)).map((term) => {
    const assessment = assessTerm(term, record, today, wishedStart);
    const overlaps = overlapsOf(expectedPeriod(assessment), record, approved);
    return { ...term, ...assessment, overlapsContract: overlaps.length > 0 };
  });
}
