import { kyivDate } from '@companion/core/time/kyiv';
import { eq, sql } from 'drizzle-orm';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import { units } from '../records/tables';
import type { Actor } from './locks';
import { reportRegisters, reports } from './tables';

/** Each number is audited, so that a saved log can tell a restored database which are used. */
export const REGISTER_ACTION = 'register number';

const { lastNumber } = reportRegisters;
const ONE_REGISTER = [reportRegisters.unitId, reportRegisters.year];

/**
 * The next number in the author's unit for this year. The unit's other filings wait for the commit,
 * so take it once nothing is left to wait for. A transaction that fails gives its number back.
 */
export async function takeRegisterNumber(
  tx: Queryable,
  { unitId, unitCode, serviceNumber }: Actor,
  at: Date,
): Promise<string> {
  const year = Number(kyivDate(at).slice(0, 4));
  const [register] = await tx
    .insert(reportRegisters)
    .values({ unitId, year, lastNumber: 1 })
    .onConflictDoUpdate({ target: ONE_REGISTER, set: { lastNumber: sql`${lastNumber} + 1` } })
    .returning();
  if (!register) throw new Error('The register gave no number');
  const registerNumber = `${unitCode}-${year}-${register.lastNumber}`;
  await recordAudit(tx, {
    at,
    actor: serviceNumber,
    action: REGISTER_ACTION,
    subject: serviceNumber,
    details: { registerNumber },
  });
  return registerNumber;
}

/**
 * Keeps the number of a report that a restore lost from being given again, since it may be on
 * paper. Null once that holds; otherwise why it does not, for the operator.
 */
export async function retireRegisterNumber(
  tx: Queryable,
  registerNumber: string,
): Promise<string | null> {
  const [, unitCode, year, count] = /^(.+)-(\d{4})-(\d{1,9})$/.exec(registerNumber) ?? [];
  if (!unitCode) return 'this is no register number';
  const [unit] = await tx.select().from(units).where(eq(units.code, unitCode));
  if (!unit) return 'the dump lacks this unit: import it, then run this command again';
  await tx
    .insert(reportRegisters)
    .values({ unitId: unit.id, year: Number(year), lastNumber: Number(count) })
    .onConflictDoUpdate({
      target: ONE_REGISTER,
      set: { lastNumber: sql`greatest(${lastNumber}, excluded.last_number)` },
    });
  const holders = await tx.$count(reports, eq(reports.registerNumber, registerNumber));
  return holders > 0 ? 'another report has been given this number since the restore' : null;
}
