import { basename } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import { ID_SHORTENED_ACTION } from '../documents/lostPasses';
import type { ImportRun } from '../imports/run';
import { queryRows, type Queryable } from '../platform/database';
import { forgetReplaced, holdBackReplaced, listReplaced, listStatusesKept } from './holdBack';
import {
  GIVEN_END_DATE,
  GIVEN_SEVERITY,
  list,
  STORED_CONTRACT_END,
  STORED_SEVERITY,
  STORED_STATUS,
} from './recordSql';
import { restatesStop, stopWhatNoLongerHolds } from './voidPasses';

/** The columns of `users` into which a filled cell is copied as it is, each with that cell. */
const COPIED = Object.entries({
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
}).map(([stored, given]) => ({ stored: sql.identifier(stored), given: sql.identifier(given) }));

// A suspension stops what a revocation leaves: the defender's ID and a role's powers.
const WORSENS = sql`(${GIVEN_SEVERITY} > ${STORED_SEVERITY}
  or ${is(sql`i.document_status`, 'suspended')} and not u.suspended)`;
const ALTERS_RECORD = sql`u.discharged_at is null and (
  ${list(
    COPIED.map(
      ({ stored, given }) => sql`coalesce(i.${given}, u.${stored}) is distinct from u.${stored}`,
    ),
    ' or ',
  )}
  or i.contract_end is not null and i.contract_end is distinct from ${STORED_CONTRACT_END}
  or i.document_status is not null and u.document_issued_at is null
  or ${WORSENS})`;

export interface Merged {
  added: number;
  changed: number;
  unchanged: number;
  signInsEnded: number;
  /** Summary lines. */
  statusesKept: string[];
  replaced: string[];
}

/**
 * Writes the rows of `incoming` into the service records, with all that follows from them. Only the
 * records that differ from the file are locked, and only for the last steps.
 */
export async function mergeRecords(run: ImportRun, path: string): Promise<Merged> {
  const { tx } = run;
  const statusesKept = await listStatusesKept(tx, path);
  await tx.execute(sql`
    create temporary table differing as
    select i.*, u.id as user_id from incoming i join users u using (service_number)
    where ${ALTERS_RECORD} or ${restatesStop(run.now)}`);
  await tx.execute(sql`analyze differing (line, user_id)`);
  // Apart from the insert: one that reads `users` as it fills it can be planned as quadratic.
  const known = await countOf(
    tx,
    sql`delete from incoming i using users u where u.service_number = i.service_number returning 1`,
  );
  const added = await insertNew(run, path);

  // Compared again under the lock, so that an officer's change made meanwhile is not overwritten.
  await countOf(
    tx,
    sql`select from users where id in (select user_id from differing) for no key update`,
  );
  const replaced = await listReplaced(tx, path);
  if (replaced.length > 0) await (run.restoreReplaced ? forgetReplaced(tx) : holdBackReplaced(tx));
  await findChanges(tx);
  await auditChanges(run, path);
  const changed = await updateStored(run);
  await rememberOldAddresses(tx);
  const signInsEnded = await stopWhatNoLongerHolds(run);
  await tx.execute(sql`drop table differing, changes`);
  return { added, changed, unchanged: known - changed, signInsEnded, statusesKept, replaced };
}

async function countOf(tx: Queryable, query: SQL): Promise<number> {
  const counted = sql`with found as (${query}) select count(*)::int from found`;
  const [row] = await queryRows<{ count: number }>(tx, counted);
  return row?.count ?? 0;
}

/** Keeps in `changes` each row that alters a record, beside what the record held before. */
async function findChanges(tx: Queryable): Promise<void> {
  await tx.execute(sql`
    create temporary table changes as
    select i.*, u.email as old_email, u.role as old_role,
      u.defender_id_valid_until as old_valid_until, ${STORED_STATUS} as old_status,
      case when ${WORSENS} then i.document_status end as new_status
    from differing i join users u on u.id = i.user_id
    where ${ALTERS_RECORD}`);
  await tx.execute(sql`analyze changes`);
}

function updateStored({ tx, now }: ImportRun): Promise<number> {
  const copy = COPIED.map(
    ({ stored, given }) => sql`${stored} = coalesce(i.${given}, u.${stored})`,
  );
  // The flags of a status are only ever raised, and `frozen` is never touched.
  return countOf(
    tx,
    sql`update users u set ${list(copy)},
          contract_end = case when i.contract_end is null then u.contract_end else ${GIVEN_END_DATE} end,
          contract_open_ended = coalesce(i.contract_end = 'open', u.contract_open_ended),
          document_issued_at = coalesce(u.document_issued_at, ${issuedAt(now)}),
          suspended = u.suspended or ${is(sql`i.new_status`, 'suspended')},
          document_revoked = u.document_revoked or ${is(sql`i.new_status`, 'revoked')}
        from changes i where u.id = i.user_id returning 1`,
  );
}

function is(cell: SQL, value: string): SQL {
  return sql`(${cell} is not distinct from ${value})`;
}

function issuedAt(now: Date): SQL {
  return sql`case when i.document_status is not null then ${now}::timestamptz end`;
}

/** Whoever took the phone may have the old mailbox, so an older file must not bring it back. */
async function rememberOldAddresses(tx: Queryable): Promise<void> {
  await tx.execute(sql`
    insert into replaced_values (user_id, field, value)
    select user_id, 'email', old_email from changes where email <> old_email
    on conflict do nothing`);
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
          ('status', old_status, new_status), ('role', old_role, role), ('email', old_email, email),
          (${ID_SHORTENED_ACTION}::text, old_valid_until::text,
            case when defender_id_valid_until < old_valid_until then defender_id_valid_until::text end)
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
  const copied = COPIED.filter(({ stored }) => stored.value !== 'role');
  return countOf(
    run.tx,
    sql`insert into users (service_number, role, document_issued_at, suspended, document_revoked,
          contract_end, contract_open_ended, ${list(copied.map(({ stored }) => sql`${stored}`))})
        select service_number, coalesce(role, 'member'), ${issuedAt(run.now)},
          ${is(sql`document_status`, 'suspended')}, ${is(sql`document_status`, 'revoked')},
          ${GIVEN_END_DATE}, ${is(sql`contract_end`, 'open')},
          ${list(copied.map(({ given }) => sql`${given}`))}
        from incoming i order by service_number collate "C" returning 1`,
  );
}
