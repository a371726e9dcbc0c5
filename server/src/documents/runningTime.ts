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

/** Gives a function that brings the count up to date, by a timer that no setting of a clock moves. */
export function createRunningTimeCounter(db: Queryable): () => Promise<void> {
  let start: { seconds: number; atMs: number } | undefined;
  return async () => {
    const counted = start ? start.seconds + Math.floor((performance.now() - start.atMs) / 1000) : 0;
    // Not a sum: processes that run side by side count the same seconds.
    const [stored] = await db
      .update(runningTime)
      .set({ seconds: sql`greatest(${runningTime.seconds}, ${counted}::int)` })
      .returning();
    const seconds = stored?.seconds ?? 0;
    if (!start || seconds > counted) start = { seconds, atMs: performance.now() };
  };
}
