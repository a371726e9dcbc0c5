import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { withdrawPasses } from '../documents/passes';
import { passes } from '../documents/tables';
import { queryRows, type Queryable } from '../platform/database';
import { notification } from '../platform/events';
import { sessions } from './tables';

const IDLE_LIFE_MS = 90 * 24 * 3600_000;

export interface SessionGeneration {
  sessionId: string;
  generation: number;
}

function idleLimit(now: Date): Date {
  return new Date(now.getTime() - IDLE_LIFE_MS);
}

/**
 * Moves the sign-in to the generation after the one presented. The previous generation gets the
 * same answer again, since its reply may have been lost. Null when the sign-in is over.
 */
export async function advanceSession(
  db: Queryable,
  now: Date,
  { sessionId, generation }: SessionGeneration,
): Promise<SessionGeneration | null> {
  const [advanced] = await db
    .update(sessions)
    .set({ generation: generation + 1, lastUsedAt: now })
    .where(
      and(
        eq(sessions.id, sessionId),
        inArray(sessions.generation, [generation, generation + 1]),
        gt(sessions.lastUsedAt, idleLimit(now)),
      ),
    )
    .returning({ sessionId: sessions.id, generation: sessions.generation });
  return advanced ?? null;
}

/**
 * Ends the sign-ins that match a condition on `sessions`, withdraws their passes and closes their
 * event streams. Call it in a transaction. Gives how many it ended.
 */
export async function endSessions(tx: Queryable, now: Date, where: SQL): Promise<number> {
  const matching = tx.select({ id: sessions.id }).from(sessions).where(where);
  // Locked first, so that no pass is created between the withdrawal and the deletion.
  await tx.execute(sql`select count(*) from (${matching} for update) as locked`);
  await withdrawPasses(tx, now, inArray(passes.sessionId, matching));
  const event = sql`json_build_object('type', 'signInEnded', 'sessionId', id)`;
  const [ended] = await queryRows<{ count: number }>(
    tx,
    sql`with ended as (delete from ${sessions} where ${where} returning id, user_id)
        select count(${notification(sql`user_id`, event)})::int as count from ended`,
  );
  return ended?.count ?? 0;
}

export async function dropLapsedSessions(db: Queryable, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, idleLimit(now)));
}
