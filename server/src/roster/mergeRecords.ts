import { basename } from 'node:path';
import { kyivDate } from '@companion/core/time/kyiv';
import { sql, type SQL } from 'drizzle-orm';
import { endSessions } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { afterLastCredential, withdrawPasses } from '../documents/passes';
import { passes } from '../documents/tables';
import { rowOf } from '../imports/faults';
import type { ImportRun } from '../imports/run';
import { queryRows, type Queryable } from '../platform/database';

/** The columns of `users` that a filled cell of `incoming` replaces, each with that cell. */
const REPLACED = Object.entries({
  email: 'email',
  last_name: 'last_name',
  first_name: 'first_name',
  patronymic: 'patronymic',
  birth_date: 'birth_date',
  rank_id: 'rank',
  position: 'position',
  unit_id: 'unit_id',
  role: 'role',
  issuer: 'issuer',
  defender_id_number: 'defender_id_number',
  defender_id_valid_until: 'defender_id_valid_until',
  contract_end: 'contract_end',
}).map(([stored, given]) => ({ stored: sql.identifier(stored), given: sql.identifier(given) }));

/** Of the stored record `u`. Null with no document and no suspension. */
export const STORED_STATUS = sql`case when u.document_revoked then 'revoked'
  when u.suspended then 'suspended' when u.document_issued_at is not null then 'valid' end`;

const severity = (status: SQL): SQL =>
  sql`coalesce(array_position(array['valid', 'suspended', 'revoked'], ${status}), 0)`;
const GIVEN_SEVERITY = severity(sql`i.document_status`);
const STORED_SEVERITY = severity(STORED_STATUS);

const list = (items: SQL[], separator = ', '): SQL => sql.join(items, sql.raw(separator));

export interface Merged {
  added: number;
  changed: number;
  unchanged: number;
  signInsEnded: number;
  heldBack: string[];
}

/** Writes the rows of `incoming` into the service records, with all that follows from them. */
export async function mergeRecords(run: ImportRun, path: string): Promise<Merged> {
  const { tx } = run;
  const heldBack = await listHeldBack(tx, path);
  await findChanges(tx);
  // Apart from the insert: one that reads `users` as it fills it can be planned as quadratic.
  const known = await countOf(
    tx,
    sql`delete from incoming i using users u where u.service_number = i.service_number returning 1`,
  );
  const added = await insertNew(run, path);
  await auditChanges(run, path);
  // Last, so that the rows of members who are using the service stay locked only briefly.
  const changed = await updateStored(run);
  const signInsEnded = await stopWhatNoLongerHolds(run);
  await tx.execute(sql`drop table changes`);
  return { added, changed, unchanged: known - changed, signInsEnded, heldBack };
}

async function countOf(tx: Queryable, query: SQL): Promise<number> {
  const counted = sql`with found as (${query}) select count(*)::int from found`;
  const [row] = await queryRows<{ count: number }>(tx, counted);
  return row?.count ?? 0;
}

async function listHeldBack(tx: Queryable, path: string): Promise<string[]> {
  const rows = await queryRows<{ line: number; service_number: string; stays: string }>(
    tx,
    sql`select * from (
          select line, service_number, case
            when u.discharged_at is not null then 'stays discharged'
            when i.document_status = 'suspended' and u.document_revoked and not u.suspended
              and u.defender_id_number is not null and not u.defender_id_revoked
              then 'stays revoked but not suspended, so the defender''s ID is not stopped'
            when i.document_status is not null and ${GIVEN_SEVERITY} < ${STORED_SEVERITY}
              then 'stays ' || ${STORED_STATUS}
            when u.defender_id_revoked and i.defender_id_number <> u.defender_id_number
              then 'has a new defender''s ID, which stays revoked'
          end as stays
          from incoming i join users u using (service_number)
        ) as compared where stays is not null order by line`,
  );
  return rows.map(
    ({ line, service_number, stays }) => `${rowOf(path, line)}: ${service_number} ${stays}`,
  );
}

/** Keeps in `changes` each row that alters a record, beside what the record held before. */
async function findChanges(tx: Queryable): Promise<void> {
  const differs = REPLACED.map(
    ({ stored, given }) => sql`coalesce(i.${given}, u.${stored}) is distinct from u.${stored}`,
  );
  const worsens = sql`${GIVEN_SEVERITY} > ${STORED_SEVERITY}`;
  await tx.execute(sql`
    create temporary table changes as
    select i.*, u.id as user_id, u.email as old_email, u.role as old_role,
      u.defender_id_valid_until as old_valid_until, ${STORED_STATUS} as old_status,
      case when ${worsens} then i.document_status end as new_status
    from incoming i join users u using (service_number)
    where u.discharged_at is null and (
      ${list(differs, ' or ')} or ${worsens}
      or i.document_status is not null and u.document_issued_at is null)`);
  await tx.execute(sql`analyze changes`);
}

function updateStored({ tx, now }: ImportRun): Promise<number> {
  const replace = REPLACED.map(
    ({ stored, given }) => sql`${stored} = coalesce(c.${given}, u.${stored})`,
  );
  // The flags are only ever raised, so a `status` command running meanwhile is never undone.
  return countOf(
    tx,
    sql`update users u set ${list(replace)},
          document_issued_at = coalesce(u.document_issued_at, ${issuedAt(sql`c`, now)}),
          suspended = u.suspended or ${is(sql`c.new_status`, 'suspended')},
          document_revoked = u.document_revoked or ${is(sql`c.new_status`, 'revoked')}
        from changes c where u.id = c.user_id returning 1`,
  );
}

function is(status: SQL, value: string): SQL {
  return sql`(${status} is not distinct from ${value})`;
}

function issuedAt(row: SQL, now: Date): SQL {
  return sql`case when ${row}.document_status is not null then ${now}::timestamptz end`;
}

/** Withdraws the passes that the changes void. Gives how many sign-ins it ended. */
async function stopWhatNoLongerHolds({ tx, now }: ImportRun): Promise<number> {
  const readdressed = sql`select user_id from changes where email <> old_email`;
  const ended = await endSessions(tx, now, sql`${sessions.userId} in (${readdressed})`);
  // A credential already issued may outlast an ID whose last day was brought forward.
  const idCutShort = sql`c.defender_id_valid_until
    < least(c.old_valid_until, ${kyivDate(afterLastCredential(now))}::date)`;
  // The address counts here too, since a pass from before a restore has no sign-in.
  await withdrawPasses(
    tx,
    now,
    sql`exists (select from changes c where c.user_id = ${passes.userId} and (
          c.new_status = 'suspended' or c.email <> c.old_email
          or c.new_status = 'revoked' and ${passes.kind} = 'document'
          or ${idCutShort} and ${passes.kind} = 'defenderId'))`,
  );
  return ended;
}

/** `entries` selects a subject, an action and its details. */
async function audit({ tx, now, actor }: ImportRun, path: string, entries: SQL): Promise<void> {
  const source = sql`jsonb_build_object('file', ${basename(path)}::text, 'row', line)`;
  await tx.execute(sql`
    insert into audit_log (at, actor, action, subject, details)
    select ${now}::timestamptz, ${actor}::text, action, service_number, details || ${source}
    from (${entries}) as entries order by line`);
}

function auditChanges(run: ImportRun, path: string): Promise<void> {
  return audit(
    run,
    path,
    sql`select line, service_number, action, jsonb_build_object('from', old, 'to', new) as details
        from changes, lateral (values
          ('status', old_status, new_status), ('role', old_role, role), ('email', old_email, email)
        ) as change (action, old, new)
        where new <> coalesce(old, '')`,
  );
}

async function insertNew(run: ImportRun, path: string): Promise<number> {
  await audit(
    run,
    path,
    sql`select line, service_number, action, jsonb_build_object('from', null, 'to', new) as details
        from incoming i, lateral (values
          ('status', nullif(document_status, 'valid')), ('role', nullif(role, 'member'))
        ) as change (action, new)
        where (document_status <> 'valid' or role <> 'member') and new is not null`,
  );
  const copied = REPLACED.filter(({ stored }) => stored.value !== 'role');
  return countOf(
    run.tx,
    sql`insert into users (service_number, role, document_issued_at, suspended, document_revoked,
          ${list(copied.map(({ stored }) => sql`${stored}`))})
        select service_number, coalesce(role, 'member'), ${issuedAt(sql`i`, run.now)},
          ${is(sql`document_status`, 'suspended')}, ${is(sql`document_status`, 'revoked')},
          ${list(copied.map(({ given }) => sql`${given}`))}
        from incoming i order by service_number collate "C" returning 1`,
  );
}
