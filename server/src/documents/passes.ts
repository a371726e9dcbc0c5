import { randomBytes } from 'node:crypto';
import {
  CREDENTIAL_LIFE_SECONDS,
  PASS_ID_BYTES,
  type DocumentKind,
} from '@companion/core/pass/types';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { passes } from './tables';

// Credentials are still issued until the change commits, and server clocks differ a little.
const MARGIN_SECONDS = 3600;

/** When every credential issued up to `now` will have expired. */
export function afterLastCredential(now: Date): Date {
  return new Date(now.getTime() + (CREDENTIAL_LIFE_SECONDS + MARGIN_SECONDS) * 1000);
}

/** Gives the sign-in a pass of this kind, unless it has one. */
export async function createPass(
  tx: Queryable,
  owner: { userId: string; sessionId: string; kind: DocumentKind },
): Promise<void> {
  const { userId, sessionId, kind } = owner;
  await tx
    .insert(passes)
    .values({ id: randomBytes(PASS_ID_BYTES), userId, sessionId, kind })
    .onConflictDoNothing();
}

/**
 * Puts the passes that match a condition on `passes` into the trust list. Change the member's row
 * first, in the same transaction: its lock keeps a new pass from slipping in between.
 */
export async function withdrawPasses(tx: Queryable, now: Date, where: SQL): Promise<void> {
  await tx
    .update(passes)
    .set({ withdrawn: true, sessionId: null, keepUntil: afterLastCredential(now) })
    .where(and(eq(passes.withdrawn, false), sql`(${where})`));
}

/** Parts every pass from its sign-in. Each stays good until its last credential expires. */
export async function releaseAllPasses(tx: Queryable, now: Date): Promise<void> {
  await tx
    .update(passes)
    .set({ sessionId: null, keepUntil: afterLastCredential(now) })
    .where(eq(passes.withdrawn, false));
}

export async function dropSpentPasses(db: Queryable, now: Date): Promise<void> {
  const ofLapsedSignIn = isNull(passes.keepUntil);
  await db
    .delete(passes)
    .where(and(isNull(passes.sessionId), or(ofLapsedSignIn, lt(passes.keepUntil, now))));
}
