import { CREDENTIAL_LIFE_SECONDS, type DocumentKind } from '@companion/core/pass/types';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { queryRows, type Queryable } from '../platform/database';
import { auditLog } from '../platform/tables';
import { users } from '../records/tables';
import { RUNNING_TIME } from './runningTime';
import { passes, sessions } from './tables';

// Credentials are still issued until the change commits, and server clocks differ a little.
const MARGIN_SECONDS = 3600;
export const KEEP_SECONDS = CREDENTIAL_LIFE_SECONDS + MARGIN_SECONDS;

export const WITHDRAWAL_ACTION = 'withdrawal';

/** Of a row of `sessions`. None of its credentials was signed much later. */
export const LATEST_CLOCK = sql`greatest(${sessions.latestClock}, ${sessions.lastUsedAt})`;

/** For the audit log: who stops the passes, and by what act, such as `status` or `import`. */
export interface Withdrawer {
  actor: string;
  cause: string;
}

/** When every credential issued up to `now` will have expired. */
export function afterLastCredential(now: Date): Date {
  return new Date(now.getTime() + KEEP_SECONDS * 1000);
}

/** A pass that gets no more credentials is kept past the latest expiry ever signed for it. */
function parted(now: Date): { sessionId: null; keepUntil: SQL; agedFrom: SQL } {
  const lastExpiry = sql`(select ${LATEST_CLOCK} + make_interval(secs => ${KEEP_SECONDS})
    from ${sessions} where ${sessions.id} = ${passes.sessionId})`;
  const byThisClock = sql`${afterLastCredential(now)}::timestamptz`;
  return {
    sessionId: null,
    keepUntil: sql`greatest(${passes.keepUntil}, ${lastExpiry}, ${byThisClock})`,
    agedFrom: RUNNING_TIME,
  };
}

/**
 * Puts the passes that match a condition on `passes` into the trust list, audits their ids under
 * each holder, and gives their number. Change the member's row first, in the same transaction:
 * its lock keeps a new pass from slipping in between.
 */
export async function withdrawPasses(
  tx: Queryable,
  now: Date,
  where: SQL,
  { actor, cause }: Withdrawer,
): Promise<number> {
  const withdraw = tx
    .update(passes)
    .set({ withdrawn: true, ...parted(now) })
    .where(and(eq(passes.withdrawn, false), sql`(${where})`))
    .returning();
  const [withdrawn] = await queryRows<{ count: number }>(
    tx,
    sql`with withdrawn as (${withdraw.getSQL()}), audited as (
          insert into ${auditLog} (at, actor, action, subject, details)
          select ${now}::timestamptz, ${actor}::text, ${WITHDRAWAL_ACTION}::text, u.service_number,
            jsonb_build_object(
              'cause', ${cause}::text,
              'keepUntil', max(w.keep_until),
              'passes', jsonb_agg(jsonb_build_object(
                'id', translate(encode(w.id, 'base64'), '+/', '-_'), 'kind', w.kind)))
          from withdrawn w join ${users} u on u.id = w.user_id
          group by u.service_number)
        select count(*)::int as count from withdrawn`,
  );
  return withdrawn?.count ?? 0;
}

/** Withdraws the passes that a saved audit log names, whether or not this database knows them. */
export async function restoreWithdrawals(
  tx: Queryable,
  logged: { id: Buffer; kind: DocumentKind; holder: string; keepUntil: Date }[],
): Promise<void> {
  const rows = JSON.stringify(logged.map((pass) => ({ ...pass, id: pass.id.toString('hex') })));
  await tx.execute(sql`
    insert into ${passes} (id, kind, user_id, withdrawn, keep_until, aged_from)
    select distinct on (l.id) decode(l.id, 'hex'), kind, u.id, true, "keepUntil", ${RUNNING_TIME}
    from json_to_recordset(${rows}::text::json)
      as l (id text, kind text, holder text, "keepUntil" timestamptz)
    left join ${users} u on u.service_number = holder
    order by l.id, "keepUntil" desc
    on conflict (id) do update set withdrawn = true, session_id = null,
      keep_until = greatest(${passes.keepUntil}, excluded.keep_until), aged_from = excluded.aged_from`);
}

/** Parts passes from their sign-ins. Each stays good until its last credential expires. */
export async function releasePasses(tx: Queryable, now: Date, where?: SQL): Promise<void> {
  await tx
    .update(passes)
    .set(parted(now))
    .where(and(eq(passes.withdrawn, false), where));
}
