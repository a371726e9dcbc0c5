import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { kyivDate } from '@companion/core/time/kyiv';
import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { endSessions } from '../auth/sessions';
import { LOST_CHANGE_ACTION, mayHoldLostPass, standInForLostPasses } from '../documents/lostPasses';
import { afterLastCredential, withdrawPasses } from '../documents/passes';
import { passes, sessions } from '../documents/tables';
import type { ImportRun } from '../imports/run';
import { stopsPass } from '../records/status';
import { users } from '../records/tables';

const KINDS = sql`unnest(${sql.param(DOCUMENT_KINDS)}::text[]) as kinds (kind)`;
const KIND = sql`kinds.kind`;

/** Such a row alters nothing, but a restore may have lost the stop's lifting and a pass after it. */
export function restatesStop(now: Date): SQL {
  return sql`(i.document_status <> 'valid' and u.discharged_at is null and exists (select from ${KINDS}
    where ${stopsPass(alias(users, 'u'), KIND)} and ${mayHoldLostPass(now, sql`u.id`, KIND)}))`;
}

/** The saved log has the passes that this very change ended, so any other came after it. */
function repeatsLostChange(from: SQL, to: SQL): SQL {
  return sql`exists (select from audit_log
    where subject = i.service_number and action = ${LOST_CHANGE_ACTION}
      and details @> jsonb_build_object('from', ${from}::text, 'to', ${to}::text))`;
}

/** After a restore a pass may have no sign-in, or no record: so addresses and new rows count too. */
function voidedHoldings(hasNewAddress: SQL, idCutShort: SQL): SQL {
  const stoppedBy = (rows: SQL): SQL => sql`
    select ${users.id}, kind from ${rows} i join ${users} using (service_number), ${KINDS}
    where i.document_status <> 'valid' and ${stopsPass(users, KIND)}`;
  return sql`
    select i.user_id, kind from changes i, ${KINDS}
    where ${hasNewAddress} or ${idCutShort} and kind = 'defenderId'
    union all ${stoppedBy(sql`differing`)} union all ${stoppedBy(sql`incoming`)}`;
}

/** Withdraws the passes that a merged file voids. Gives how many sign-ins it ended. */
export async function stopWhatNoLongerHolds({ tx, now, actor }: ImportRun): Promise<number> {
  const by = { actor, cause: 'import' };
  const hasNewAddress = sql`i.email <> i.old_email`;
  const readdressed = sql`select user_id from changes i where ${hasNewAddress}`;
  const ended = await endSessions(tx, now, sql`${sessions.userId} in (${readdressed})`, by);
  // A credential already issued may outlast an ID whose last day was brought forward.
  const idCutShort = sql`i.defender_id_valid_until
    < least(i.old_valid_until, ${kyivDate(afterLastCredential(now))}::date)`;

  const repeatsAddress = repeatsLostChange(sql`i.old_email`, sql`i.email`);
  const repeatsLastDay = repeatsLostChange(sql`i.old_valid_until`, sql`i.defender_id_valid_until`);
  const newlyVoided = voidedHoldings(
    sql`${hasNewAddress} and not ${repeatsAddress}`,
    sql`${idCutShort} and not ${repeatsLastDay}`,
  );
  await standInForLostPasses(tx, now, newlyVoided);
  const voided = voidedHoldings(hasNewAddress, idCutShort);
  await withdrawPasses(tx, now, sql`(${passes.userId}, ${passes.kind}) in (${voided})`, by);
  return ended;
}
