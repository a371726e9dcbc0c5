import { and, gt, inArray, isNull, lt, or, sql, type Placeholder } from 'drizzle-orm';
import type { Database, Queryable } from '../platform/database';
import { KEEP_SECONDS } from './passes';
import { hasRunFor } from './runningTime';
import { passes, spentPasses } from './tables';

// A clock that has lost its battery shows a year before the first release, and would recall all.
const FIRST_RELEASE_YEAR = new Date('2027-01-01');
// Few enough for one statement to end well within its time.
const RECALLED_AT_ONCE = 10_000;

/** Takes the passes whose last credential has expired off the list, and forgets their holders. */
export async function dropSpentPasses(db: Queryable, now: Date): Promise<void> {
  // Version 0.1.0 left the pass of a lapsed sign-in with no `keepUntil`.
  const isSpent = or(isNull(passes.keepUntil), lt(passes.keepUntil, now));
  const drop = db
    .delete(passes)
    .where(and(isNull(passes.sessionId), isSpent, hasRunFor(KEEP_SECONDS, passes.agedFrom)))
    .returning();
  await db.execute(sql`
    with dropped as (${drop.getSQL()})
    insert into ${spentPasses} (id, kind, keep_until)
    select id, kind, keep_until from dropped where keep_until is not null
    on conflict (id) do update
      set keep_until = greatest(${spentPasses.keepUntil}, excluded.keep_until)`);
}

/**
 * A clock that runs ahead for days outlasts the credentials that it postdates, and their time comes
 * again once it is set right. Gives a function that withdraws the dropped passes which a list dated
 * `now` would otherwise let through. Their sign-ins have ended, so no member loses a document.
 */
export function createPassRecall(db: Database): (now: Date) => Promise<void> {
  const unexpired = (now: Date | Placeholder, limit: number) =>
    db
      .select({ id: spentPasses.id })
      .from(spentPasses)
      .where(gt(spentPasses.keepUntil, now))
      .orderBy(spentPasses.keepUntil)
      .limit(limit);
  const findOne = unexpired(sql.placeholder('now'), 1).prepare('find_pass_to_recall');

  return async (now) => {
    // A read first, so that the list is still served while the database takes no writes.
    while (now >= FIRST_RELEASE_YEAR && (await findOne.execute({ now })).length > 0) {
      const recall = db
        .delete(spentPasses)
        .where(inArray(spentPasses.id, unexpired(now, RECALLED_AT_ONCE)))
        .returning();
      await db.execute(sql`
        with recalled as (${recall.getSQL()})
        insert into ${passes} (id, kind, withdrawn, keep_until)
        select id, kind, true, keep_until from recalled
        on conflict (id) do update
          set keep_until = greatest(${passes.keepUntil}, excluded.keep_until)`);
    }
  };
}
