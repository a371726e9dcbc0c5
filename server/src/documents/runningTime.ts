import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { runningTime } from './tables';

/**
 * The seconds for which the service has run. A wall clock can be wrong by years, so whatever
 * expires is dropped only once this count, too, says that its time is over.
 */
export const RUNNING_TIME = sql<number>`(select seconds from ${runningTime})`;

export function hasRunFor(seconds: number, since: SQLWrapper): SQL {
  return sql`${since} <= ${RUNNING_TIME} - ${seconds}::int`;
}

/** Gives a function that adds the time since its last call, by a timer that no clock can move. */
export function createRunningTimeCounter(
  db: Queryable,
  elapsedMs: () => number = () => performance.now(),
): () => Promise<void> {
  let last: { seconds: number; atMs: number } | undefined;
  return async () => {
    const counted = last ? last.seconds + Math.floor((elapsedMs() - last.atMs) / 1000) : 0;
    // Not a sum: processes that run side by side count the same seconds.
    const [row] = await db
      .update(runningTime)
      .set({ seconds: sql`greatest(${runningTime.seconds}, ${counted}::int)` })
      .returning();
    last = row && { seconds: row.seconds, atMs: elapsedMs() };
  };
}
