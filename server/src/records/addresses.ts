import { sql } from 'drizzle-orm';
import { queryRows, type Queryable } from '../platform/database';
import type { ServiceRecord } from './lockRecord';

/**
 * A subquery: each record's birth date beside its present and former addresses. Two records that
 * share both are one person's, who could sign in to the second when the first is stopped.
 */
export const KNOWN_ADDRESSES = sql`(
  select service_number, email, birth_date from users
  union all
  select service_number, value, birth_date
  from replaced_values join users on id = user_id where field = 'email')`;

export async function wouldBeSecondRecord(
  db: Queryable,
  { serviceNumber, birthDate }: ServiceRecord,
  email: string,
): Promise<boolean> {
  const others = sql`select 1 from ${KNOWN_ADDRESSES} as known
    where email = ${email} and birth_date = ${birthDate} and service_number <> ${serviceNumber}`;
  return (await queryRows(db, others)).length > 0;
}
