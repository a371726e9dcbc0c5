import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { afterLastCredential, KEEP_SECONDS, withdrawPasses, type Withdrawer } from './passes';
import { hasRunFor, RUNNING_TIME } from './runningTime';
import { currentSeries } from './series';
import { passes, seriesState } from './tables';

/** Audits a saved log's change of address for a record that the dump lacks. */
export const LOST_ADDRESS_ACTION = 'email-lost';

/**
 * While a pass that a restore has lost may still be shown, gives each `user_id` and `kind` of the
 * query a pass whose id is their series. Withdraw their passes next, in the same transaction.
 */
export async function standInForLostPasses(tx: Queryable, now: Date, holdings: SQL): Promise<void> {
  const { lostUntil, agedFrom } = seriesState;
  const mayBeShown = sql`exists (select from ${seriesState} where ${lostUntil} is not null
    and not (${lostUntil} < ${now}::timestamptz and ${hasRunFor(KEEP_SECONDS, agedFrom)}))`;
  // Sorted, so that all are worked out first: reading the table as it fills can be quadratic.
  await tx.execute(sql`
    insert into ${passes} (id, user_id, kind)
    select ${currentSeries(sql`held.kind`, 'id')}, held.user_id, held.kind
    from (${holdings}) as held join ${users} on ${users.id} = held.user_id
    where ${mayBeShown} order by 1
    on conflict do nothing`);
}

/**
 * Marks that passes may have been lost, once `replay` has run. A replayed stop spares the series:
 * the saved log names the passes that it ended, and a later one may be good.
 */
export async function markPassesLost<Result>(
  tx: Queryable,
  now: Date,
  by: Withdrawer,
  replay: () => Promise<Result>,
): Promise<Result> {
  await tx.update(seriesState).set({ lostUntil: null });
  const result = await replay();
  await tx.update(seriesState).set({ lostUntil: afterLastCredential(now), agedFrom: RUNNING_TIME });
  // A log replayed late can withdraw a series that is in use again. Its holder needs a new pass.
  const isOfEndedSeries = sql`${passes.series} in (select id from ${passes} where withdrawn)`;
  await withdrawPasses(tx, now, isOfEndedSeries, by);
  return result;
}
