import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { users } from './tables';

export type ServiceRecord = typeof users.$inferSelect;

/** The record that an operator named, held against sign-ins and new passes until the commit. */
export async function lockRecord(tx: Queryable, serviceNumber: string): Promise<ServiceRecord> {
  const [record] = await tx
    .select()
    .from(users)
    .where(eq(users.serviceNumber, normalizeServiceNumber(serviceNumber)))
    .for('no key update');
  if (!record) throw new OperatorError(`No record has the service number ${serviceNumber}.`);
  return record;
}
