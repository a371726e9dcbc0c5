import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { reportEvents } from './tables';

/** Equal for equal requests by one person. Parsing has already put the keys in schema order. */
export function fingerprintOf(userId: string, request: object): string {
  return createHash('sha256')
    .update(JSON.stringify([userId, request]))
    .digest('base64url');
}

/** Whether that very request made one of the report's moves, however long ago. */
export async function wasApplied(
  tx: Queryable,
  reportId: string,
  fingerprint: string,
): Promise<boolean> {
  const made = and(eq(reportEvents.reportId, reportId), eq(reportEvents.fingerprint, fingerprint));
  return (await tx.$count(reportEvents, made)) > 0;
}
