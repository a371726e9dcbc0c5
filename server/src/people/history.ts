import type { Difference, HistoryEntry, StatusFlags } from '@companion/core/api/people';
import { fullNameOf } from '@companion/core/people/names';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import type { Queryable } from '../platform/database';
import { auditLog } from '../platform/tables';
import { users } from '../records/tables';
import { differencesBetween } from './differences';

const ENTRIES_SHOWN = 100;
const ACTIONS = ['status', 'sign-out', 'email', 'role', 'record', 'report order'];

interface Details {
  field?: string;
  from?: string | null;
  to?: string | null;
  was?: StatusFlags;
  set?: Partial<StatusFlags>;
  /** Of a contract's order. */
  changes?: Details[];
  order?: { number: string };
  reason?: string;
  confirmedBy?: string;
  file?: string;
}

/** The latest changes to a record, by anyone, as the audit log has them. Newest first. */
export async function historyOf(db: Queryable, serviceNumber: string): Promise<HistoryEntry[]> {
  const rows = await db
    .select()
    .from(auditLog)
    .where(and(eq(auditLog.subject, serviceNumber), inArray(auditLog.action, ACTIONS)))
    .orderBy(desc(auditLog.id))
    .limit(ENTRIES_SHOWN);
  const entries = rows.map(({ details, ...entry }) => ({ ...(details as Details), ...entry }));
  const names = await namesOfReviewers(
    db,
    entries.flatMap(({ actor, confirmedBy = '' }) => [actor, confirmedBy]),
  );
  return entries
    .map(({ id, at, actor, action, confirmedBy = '', reason = null, file = null, ...details }) => ({
      id,
      at: at.toISOString(),
      by: names.get(actor) ?? null,
      confirmedBy: names.get(confirmedBy) ?? null,
      file,
      reason,
      orderNumber: details.order?.number ?? null,
      differences: differencesIn(action, details),
    }))
    .filter(({ differences }) => differences.length > 0);
}

function differencesIn(action: string, details: Details): Difference[] {
  const { field = action, from = null, to = null, was, set, changes } = details;
  if (changes) return changes.flatMap((change) => differencesIn(action, change));
  if (was && set) return differencesBetween(was, set);
  const named = toCamelCase(field) as Difference['field'];
  // The log has a photo's hash, which says nothing to a reader.
  return [named === 'photo' ? { field: named, from: null, to: null } : { field: named, from, to }];
}

/** A reviewer acts under their service number. */
async function namesOfReviewers(db: Queryable, actors: string[]): Promise<Map<string, string>> {
  const found = await db.select().from(users).where(inArray(users.serviceNumber, actors));
  return new Map(found.map((reviewer) => [reviewer.serviceNumber, fullNameOf(reviewer)]));
}
