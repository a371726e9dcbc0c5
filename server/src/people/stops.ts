import type { StatusFlags } from '@companion/core/api/people';
import { DOCUMENT_KINDS, type DocumentKind } from '@companion/core/pass/types';
import {
  defenderIdStatusOf,
  documentStatusOf,
  maySignIn,
  stoppedPasses,
} from '@companion/core/people/status';
import { flagsOf } from '@companion/core/people/statusChange';
import { eq, inArray, sql } from 'drizzle-orm';
import { endSessions } from '../auth/sessions';
import { standInForLostPasses } from '../documents/lostPasses';
import { withdrawPasses, type Withdrawer } from '../documents/passes';
import { passes, sessions } from '../documents/tables';
import type { Queryable } from '../platform/database';
import { amendRecord, type Amendment } from '../records/amendRecord';
import type { ServiceRecord } from '../records/lockRecord';
import { users } from '../records/tables';
import { auditAct, type Act } from './act';

// The commands, the People routes and the replay after a restore all change a person through these.
// Each takes a record that its transaction has locked.

/** Sets the flags, and ends whatever the new status no longer allows. Gives the new record. */
export async function setStatus(
  tx: Queryable,
  before: ServiceRecord,
  flags: Partial<StatusFlags>,
  act: Act,
): Promise<ServiceRecord> {
  const was = flagsOf(before);
  const { discharged, ...others } = { ...was, ...flags };
  const status = { ...others, dischargedAt: discharged ? (before.dischargedAt ?? act.at) : null };
  const after = { ...before, ...status };
  await tx.update(users).set(status).where(eq(users.id, after.id));

  const by = { actor: act.actor, cause: 'status' };
  if (!maySignIn(after)) await endSessions(tx, act.at, eq(sessions.userId, after.id), by);
  await withdrawAll(tx, act.at, after.id, stoppedPasses(after), by);

  const [from, to] = [describeStatus(before, act.at), describeStatus(after, act.at)];
  await auditAct(tx, after, act, 'status', { from, to, was, set: flags });
  return after;
}

/** Gives how many sign-ins it ended. */
export async function signOutEverywhere(
  tx: Queryable,
  record: ServiceRecord,
  act: Act,
): Promise<number> {
  const ended = await endAccess(tx, record, act, 'sign-out');
  await auditAct(tx, record, act, 'sign-out', { ended });
  return ended;
}

/** A new address ends every sign-in that the old one let in. */
export async function setFields(
  tx: Queryable,
  record: ServiceRecord,
  amendment: Amendment,
  act: Act,
): Promise<void> {
  for (const { field, from, to } of await amendRecord(tx, record.id, amendment)) {
    if (field === 'email') {
      await endAccess(tx, record, act, 'email');
      await auditAct(tx, record, act, 'email', { from, to });
    } else {
      await auditAct(tx, record, act, 'record', { field, from, to });
    }
  }
}

async function endAccess(
  tx: Queryable,
  { id }: ServiceRecord,
  { at, actor }: Act,
  cause: string,
): Promise<number> {
  const ended = await endSessions(tx, at, eq(sessions.userId, id), { actor, cause });
  // Passes from before a restore have no sign-in.
  await withdrawAll(tx, at, id, DOCUMENT_KINDS, { actor, cause });
  return ended;
}

async function withdrawAll(
  tx: Queryable,
  now: Date,
  userId: string,
  kinds: readonly DocumentKind[],
  by: Withdrawer,
): Promise<void> {
  const holdings = sql`select ${userId}::uuid as user_id, unnest(${sql.param(kinds)}::text[]) as kind`;
  await standInForLostPasses(tx, now, holdings);
  await withdrawPasses(
    tx,
    now,
    sql`${eq(passes.userId, userId)} and ${inArray(passes.kind, kinds)}`,
    by,
  );
}

/** For the operator and the audit log. */
export function describeStatus(record: ServiceRecord, now: Date): string {
  const service = record.suspended ? 'suspended' : 'serving';
  return [
    record.dischargedAt ? 'discharged' : service,
    `document ${documentStatusOf(record) ?? 'none'}`,
    `defender’s ID ${defenderIdStatusOf(record, now) ?? 'none'}`,
    ...(record.frozen ? ['frozen'] : []),
  ].join(', ');
}
