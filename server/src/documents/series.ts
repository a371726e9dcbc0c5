import { randomBytes } from 'node:crypto';
import { maskByDevice } from '@companion/core/pass/series';
import { PASS_ID_BYTES, type DocumentKind } from '@companion/core/pass/types';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { users } from '../records/tables';
import { afterLastCredential, KEEP_SECONDS, withdrawPasses, type Withdrawer } from './passes';
import { hasRunFor, RUNNING_TIME } from './runningTime';
import { passes, seriesState, spentPasses } from './tables';

/** Of a row of `users`. Any dump can work it out again; see migration 0009. */
export function currentSeries(kind: DocumentKind | SQL): SQL<Buffer> {
  return sql`current_series(${users.serviceNumber}, ${kind})`.mapWith(passes.id);
}

interface NewPass {
  userId: string;
  sessionId: string;
  devicePublicKey: Buffer;
  kind: DocumentKind;
  series: Buffer;
}

/** Gives the sign-in a pass of this kind, unless it has one. */
export async function createPass(tx: Queryable, pass: NewPass): Promise<void> {
  const { userId, sessionId, kind, series } = pass;
  const implying = sql`${Buffer.from(maskByDevice(series, pass))}::bytea`;
  // A device may have had that id before. It could also pick a key that makes the id someone
  // else's series, which its sign-out would then withdraw.
  const isTaken = sql`exists (select from ${passes} where id = ${implying})
    or exists (select from ${spentPasses} where id = ${implying})
    or exists (select from ${passes} where series = ${implying})`;
  const id = sql`case when ${isTaken} then ${randomBytes(PASS_ID_BYTES)} else ${implying} end`;
  await tx.insert(passes).values({ id, userId, sessionId, kind, series }).onConflictDoNothing();
}

/**
 * Withdraws every pass of each `user_id` and `kind` that the query gives. While a pass that a
 * restore has lost may still be shown, the series is withdrawn in its place.
 */
export async function withdrawHoldings(
  tx: Queryable,
  now: Date,
  holdings: SQL,
  by: Withdrawer,
): Promise<void> {
  const { lostUntil, agedFrom } = seriesState;
  const mayHaveLostPasses = sql`exists (select from ${seriesState} where ${lostUntil} is not null
    and not (${lostUntil} < ${now}::timestamptz and ${hasRunFor(KEEP_SECONDS, agedFrom)}))`;
  await tx.execute(sql`
    insert into ${passes} (id, user_id, kind)
    select ${currentSeries(sql`held.kind`)}, held.user_id, held.kind
    from (${holdings}) as held join ${users} on ${users.id} = held.user_id
    where ${mayHaveLostPasses}
    on conflict do nothing`);
  await withdrawPasses(tx, now, sql`(${passes.userId}, ${passes.kind}) in (${holdings})`, by);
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
