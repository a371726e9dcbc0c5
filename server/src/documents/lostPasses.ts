import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { afterLastCredential, KEEP_SECONDS, withdrawPasses, type Withdrawer } from './passes';
import { hasRunFor, RUNNING_TIME } from './runningTime';
import { currentSeries } from './series';
import { passes, seriesState } from './tables';

/** Audits an import that brings an ID's last day forward. */
export const ID_SHORTENED_ACTION = 'id-shortened';
/** Audits a saved log's change that ended passes, and that an import is yet to repeat. */
export const LOST_CHANGE_ACTION = 'change-lost';

function lostPassesMayBeShown(now: Date): SQL {
  const { lostUntil, agedFrom } = seriesState;
  return sql`exists (select from ${seriesState} where ${lostUntil} is not null
    and not (${lostUntil} < ${now}::timestamptz and ${hasRunFor(KEEP_SECONDS, agedFrom)}))`;
}

/** False once their series has been withdrawn since the restore. */
export function mayHoldLostPass(now: Date, userId: SQL, kind: SQL): SQL {
  return sql`${lostPassesMayBeShown(now)} and not exists (select from ${passes} as ended
    where ended.user_id = ${userId} and ended.kind = ${kind} and ended.id = ended.series
      and ended.aged_from >= (select aged_from from ${seriesState}))`;
}

/**
 * While a pass that a restore has lost may still be shown, gives each `user_id` and `kind` of the
 * query a pass whose id is their series. Withdraw their passes next, in the same transaction.
 */
export async function standInForLostPasses(tx: Queryable, now: Date, holdings: SQL): Promise<void> {
  // Sorted, so that all are worked out first: reading the table as it fills can be quadratic.
  await tx.execute(sql`
    insert into ${passes} (id, series, user_id, kind)
    select series, series, user_id, kind from (
      select ${currentSeries(sql`held.kind`, 'id')} as series, held.user_id, held.kind
      from (${holdings}) as held join ${users} on ${users.id} = held.user_id
      where ${lostPassesMayBeShown(now)} order by 1) as sorted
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
