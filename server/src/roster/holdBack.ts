import { sql, type SQL } from 'drizzle-orm';
import { quoted, rowOf } from '../imports/faults';
import { queryRows, type Queryable } from '../platform/database';
import type { ReplaceableField } from '../records/tables';
import { orderedEnd } from '../reports/contracts';
import type { RecordColumn } from './columns';
import {
  GIVEN_END_DATE,
  GIVEN_SEVERITY,
  list,
  STORED_CONTRACT_END,
  STORED_SEVERITY,
  STORED_STATUS,
} from './recordSql';

const COLUMN_OF: Record<Exclude<ReplaceableField, 'photo'>, RecordColumn> = {
  email: 'email',
  last_name: 'last_name',
  first_name: 'first_name',
  patronymic: 'patronymic',
  rank_id: 'rank',
  position: 'position',
  contract_end: 'contract_end',
};
const CELLS = Object.entries(COLUMN_OF).map(([field, column]) => ({
  field,
  cell: sql.identifier(column),
}));

const CELL_OF_FIELD = list(
  CELLS.map(({ field, cell }) => sql`when ${field} then i.${cell}::text`),
  ' ',
);

/** Another saving of a roster may have other capitals and apostrophes. */
const folded = (text: SQL): SQL =>
  sql`translate(lower((${text}) collate "und-x-icu"), ${"'’ʼ‘`´"}, '')`;
const GIVEN = sql`case field ${CELL_OF_FIELD} end`;

/**
 * The cells of `differing` that would bring back a replaced value. An order replaces every contract
 * that ends sooner or has no end, even one that the record never had.
 */
const REPLACED_CELLS = sql`
  select line, i.service_number, user_id, field, value
  from differing i join replaced_values using (user_id) join users u on u.id = user_id
  where ${folded(sql`value`)} = ${folded(GIVEN)} and ${GIVEN} is distinct from to_jsonb(u) ->> field
  union
  select line, i.service_number, i.user_id, 'contract_end', i.contract_end
  from differing i join users u on u.id = i.user_id
  where case when i.contract_end <> coalesce(${STORED_CONTRACT_END}, '')
    then coalesce(${GIVEN_END_DATE}, '-infinity') < ${orderedEnd(sql`i.user_id`)} end`;

interface Listed {
  line: number;
  service_number: string;
}

/** A summary line for each row of `incoming` that would undo a status. The merge never does. */
export async function listStatusesKept(tx: Queryable, path: string): Promise<string[]> {
  const rows = await queryRows<Listed & { stays: string }>(
    tx,
    sql`select * from (
          select line, service_number, case
            when u.discharged_at is not null then 'stays discharged'
            when i.document_status is not null and ${GIVEN_SEVERITY} < ${STORED_SEVERITY}
              then 'stays ' || case when u.frozen then 'frozen and ' else '' end || ${STORED_STATUS}
            when u.defender_id_revoked and i.defender_id_number <> u.defender_id_number
              then 'has a new defender''s ID, which stays revoked'
            when u.frozen then 'stays frozen'
          end as stays
          from incoming i join users u using (service_number)
        ) as compared where stays is not null order by line`,
  );
  return rows.map(
    ({ line, service_number, stays }) => `${rowOf(path, line)}: ${service_number} ${stays}`,
  );
}

/** A summary line for each cell of `differing` that would bring back a replaced value. */
export async function listReplaced(tx: Queryable, path: string): Promise<string[]> {
  const rows = await queryRows<Listed & { field: keyof typeof COLUMN_OF; value: string }>(
    tx,
    sql`${REPLACED_CELLS} order by line, field`,
  );
  return rows.map(
    ({ line, service_number, field, value }) =>
      `${rowOf(path, line)}, column ${COLUMN_OF[field]}: ${quoted(value)} of ${service_number}`,
  );
}

/** Empties those cells, so that they change nothing. */
export async function holdBackReplaced(tx: Queryable): Promise<void> {
  const emptied = CELLS.map(
    ({ field, cell }) => sql`${cell} = case when ${field} <> all(fields) then ${cell} end`,
  );
  await tx.execute(sql`
    update differing set ${list(emptied)}
    from (select line, array_agg(field) as fields from (${REPLACED_CELLS}) as cells group by line) as held
    where held.line = differing.line`);
}

/** Lets those cells through: a record's present value never counts as replaced. */
export async function forgetReplaced(tx: Queryable): Promise<void> {
  await tx.execute(sql`
    delete from replaced_values where (user_id, field, value) in (
      select user_id, field, value from (${REPLACED_CELLS}) as cells)`);
}
