import { kyivDate } from '@companion/core/time/kyiv';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import type { Actor } from './locks';
import { reportRegisters } from './tables';

/**
 * The next number in the author's unit for this year. The unit's other filings wait for the commit,
 * so take it once nothing is left to wait for. A transaction that fails gives its number back.
 */
export async function takeRegisterNumber(
  tx: Queryable,
  { unitId, unitCode }: Actor,
  at: Date,
): Promise<string> {
  const year = Number(kyivDate(at).slice(0, 4));
  const [register] = await tx
    .insert(reportRegisters)
    .values({ unitId, year, lastNumber: 1 })
    .onConflictDoUpdate({
      target: [reportRegisters.unitId, reportRegisters.year],
      set: { lastNumber: sql`${reportRegisters.lastNumber} + 1` },
    })
    .returning();
  if (!register) throw new Error('The register gave no number');
  return `${unitCode}-${year}-${register.lastNumber}`;
}
