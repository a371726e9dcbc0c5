import type { OfferedTerm } from '@companion/core/api/reports';
import { assessTerm, isOnOffer, type ContractTerm } from '@companion/core/reports/terms';
import type { IsoDate } from '@companion/core/time/kyiv';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { contractTerms } from './tables';

export async function findTerm(db: Queryable, id: string): Promise<ContractTerm | undefined> {
  const [row] = await db.select().from(contractTerms).where(eq(contractTerms.id, id));
  return row?.term;
}

/** The terms on offer today, shortest first, each judged for that member. */
export async function termsOnOffer(
  db: Queryable,
  userId: string,
  today: IsoDate,
  wishedStart?: IsoDate,
): Promise<OfferedTerm[]> {
  const { rankId, birthDate, contractEnd } = users;
  const rows = await db
    .select({ term: contractTerms.term, applicant: { rankId, birthDate, contractEnd } })
    .from(contractTerms)
    .innerJoin(users, eq(users.id, userId))
    .orderBy(sql`${contractTerms.term} -> 'months'`, contractTerms.id);
  return rows
    .filter(({ term }) => isOnOffer(term, today))
    .map(({ term, applicant }) => ({
      ...term,
      ...assessTerm(term, applicant, today, wishedStart),
    }));
}
