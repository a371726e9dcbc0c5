import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import { guardFormula } from '../imports/formulas';
import { inBatches } from '../platform/cursor';
import type { Database, Queryable } from '../platform/database';
import { RECORD_COLUMNS, type RecordColumn } from './columns';
import { STORED_CONTRACT_END, STORED_STATUS } from './recordSql';

const COLUMNS = Object.keys(RECORD_COLUMNS);

/** Writes everyone who is not discharged as CSV that `import records` reads back unchanged. */
export async function exportRecords(db: Database, out: Writable): Promise<void> {
  await db.transaction((tx) => pipeline(Readable.from(csvText(tx)), out, { end: false }));
}

async function* csvText(tx: Queryable): AsyncGenerator<string> {
  yield stringify([COLUMNS]);
  const records = sql`
    select service_number, email, last_name, first_name, patronymic,
      to_char(birth_date, 'YYYY-MM-DD') as birth_date, rank_id::text as rank, position,
      units.code as unit_code, role, issuer,
      case when document_issued_at is not null then ${STORED_STATUS} end as document_status,
      defender_id_number,
      to_char(defender_id_valid_until, 'YYYY-MM-DD') as defender_id_valid_until,
      ${STORED_CONTRACT_END} as contract_end
    from users u join units on units.id = u.unit_id
    where discharged_at is null order by service_number collate "C"`;
  for await (const rows of inBatches<Record<RecordColumn, string | null>>(tx, records)) {
    yield stringify(rows, { columns: COLUMNS, cast: { string: guardFormula } });
  }
}
