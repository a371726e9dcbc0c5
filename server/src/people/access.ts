import { actingRole } from '@companion/core/people/status';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import type { ServiceRecord } from '../records/lockRecord';
import { users } from '../records/tables';
import { refuse } from './refuse';
import { onRoll } from './roll';

/** To a reviewer, someone who is not on their unit's roll does not exist. */
export function knownTo({ unitId }: Caller, personId: string): SQL | undefined {
  return and(eq(users.id, personId), onRoll(unitId));
}

/** The only record that a change locks, so that it cannot deadlock with an import. */
export async function lockPerson(
  tx: Queryable,
  caller: Caller,
  personId: string,
): Promise<ServiceRecord> {
  const query = tx.select().from(users).where(knownTo(caller, personId));
  const [person] = await query.for('no key update');
  if (!person) throw notFound();
  if (person.id === caller.userId) throw refuse('ownRecord');
  return person;
}

/** Read after the locks are taken: the caller may have been stopped while the request waited. */
export async function readReviewer(tx: Queryable, caller: Caller): Promise<ServiceRecord> {
  const [reviewer] = await tx.select().from(users).where(knownTo(caller, caller.userId));
  if (!reviewer || actingRole(reviewer) !== 'reviewer') throw refuse('powersEnded');
  return reviewer;
}
