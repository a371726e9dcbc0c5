import type { IsoDate } from '@companion/core/time/kyiv';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import type { ServiceRecord } from './lockRecord';
import type { Photo } from './portraits';
import { storePhoto } from './storePhoto';
import { photos, REPLACEABLE_FIELDS, replacedValues, users, type ReplaceableField } from './tables';

type PlainField = 'email' | 'lastName' | 'firstName' | 'patronymic' | 'rankId' | 'position';

export interface Amendment extends Partial<Pick<ServiceRecord, PlainField>> {
  /** `open` for a contract with no end date, and null for no contract. */
  contractEnd?: IsoDate | 'open' | null;
  photo?: Photo;
}

export interface Replacement {
  field: ReplaceableField;
  from: string | null;
  to: string | null;
}

export function contractEndOf(
  record: Pick<ServiceRecord, 'contractEnd' | 'contractOpenEnded'>,
): IsoDate | 'open' | null {
  return record.contractOpenEnded ? 'open' : record.contractEnd;
}

/**
 * Sets fields of a record on an officer's word, and remembers what they replaced, so that no
 * import brings it back. Call it in a transaction. Gives what changed, for the caller to audit.
 */
export async function amendRecord(
  tx: Queryable,
  userId: string,
  { contractEnd, photo, ...plain }: Amendment,
): Promise<Replacement[]> {
  const own = eq(users.id, userId);
  await tx.select({ id: users.id }).from(users).where(own).for('no key update');
  const before = await valuesOf(tx, userId);

  const contractOpenEnded = contractEnd === 'open';
  const contract = { contractEnd: contractOpenEnded ? null : contractEnd, contractOpenEnded };
  const columns = { ...plain, ...(contractEnd !== undefined && contract) };
  if (Object.keys(columns).length > 0) await tx.update(users).set(columns).where(own);
  if (photo) await storePhoto(tx, userId, photo);

  const after = await valuesOf(tx, userId);
  const changed = REPLACEABLE_FIELDS.filter((field) => before[field] !== after[field]);
  const replacements = changed.map((field) => ({ field, from: before[field], to: after[field] }));
  for (const replacement of replacements) await remember(tx, userId, replacement);
  return replacements;
}

/** In the form that the audit log and `replacedValues` have. */
export async function valuesOf(
  tx: Queryable,
  userId: string,
): Promise<Record<ReplaceableField, string | null>> {
  const [found] = await tx
    .select({ record: users, photoHash: photos.hash })
    .from(users)
    .leftJoin(photos, eq(photos.userId, users.id))
    .where(eq(users.id, userId));
  if (!found) throw new Error('No such record');
  const { record, photoHash } = found;
  return {
    email: record.email,
    last_name: record.lastName,
    first_name: record.firstName,
    patronymic: record.patronymic,
    rank_id: String(record.rankId),
    position: record.position,
    contract_end: contractEndOf(record),
    photo: photoHash?.toString('hex') ?? null,
  };
}

export async function markReplaced(
  tx: Queryable,
  replaced: typeof replacedValues.$inferInsert,
): Promise<void> {
  await tx.insert(replacedValues).values(replaced).onConflictDoNothing();
}

async function remember(
  tx: Queryable,
  userId: string,
  { field, from, to }: Replacement,
): Promise<void> {
  if (from !== null) await markReplaced(tx, { userId, field, value: from });
  if (to !== null) {
    const ofField = and(eq(replacedValues.userId, userId), eq(replacedValues.field, field));
    await tx.delete(replacedValues).where(and(ofField, eq(replacedValues.value, to)));
  }
}
