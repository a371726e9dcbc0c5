import { basename } from 'node:path';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { sql } from 'drizzle-orm';
import { quoted, rowOf, type Fault } from '../imports/faults';
import type { ImportRun } from '../imports/run';
import { readTable } from '../imports/table';
import { RECORD_COLUMNS, type RecordValues } from './columns';
import { units } from './tables';

const MAX_RECORD_ROWS = 5_000_000;
const PROGRESS_ROWS = 100_000;
// Wide on purpose: they catch a mistyped year or a misplaced column, and judge nobody's service.
const MIN_AGE = 14;
const MAX_AGE = 100;

type Staged = RecordValues & { line?: number; unit_id?: string; rejected?: boolean };

/**
 * Streams a file into the temporary table `incoming`, where null means "leave as it is".
 * A row with a bad cell is rejected here, and only its number is kept, to find its duplicates.
 */
export async function stageRecords(run: ImportRun, path: string, notes: string[]): Promise<void> {
  const { tx, encoding } = run;
  await tx.execute(sql`
    create temporary table incoming (
      line int, rejected boolean, birth_date date, defender_id_valid_until date, contract_end date,
      unit_id uuid, rank smallint, service_number text, email text, last_name text,
      first_name text, patronymic text, position text, role text, issuer text,
      document_status text, defender_id_number text
    )`);
  const unitIds = new Map((await tx.select().from(units)).map(({ code, id }) => [code, id]));
  const thisYear = Number(kyivDate(run.now).slice(0, 4));

  const file = { path, encoding, maxRows: MAX_RECORD_ROWS, notes };
  let writing: Promise<unknown> = Promise.resolve();
  let count = 0;
  for await (const batch of readTable(RECORD_COLUMNS, file)) {
    const staged: Staged[] = [];
    for (const { row, values, faults } of batch) {
      const record: Staged = values;
      record.line = row;
      record.unit_id = unitIds.get(values.unit_code ?? '');
      faults.push(...implausible(record, thisYear));
      if (faults.length === 0) {
        staged.push(record);
      } else {
        run.reject(rowOf(path, row), faults);
        staged.push({ line: row, rejected: true, service_number: values.service_number });
      }
      count += 1;
      if (count % PROGRESS_ROWS === 0) run.progress(`${basename(path)}: ${count} rows read`);
    }
    // The database takes one batch while the next is being read.
    const json = JSON.stringify(staged);
    await writing;
    writing = tx
      .execute(
        sql`insert into incoming
            select * from json_populate_recordset(null::incoming, ${json}::text::json)`,
      )
      .execute();
    // Its failure is thrown where it is awaited, and must not count as unhandled until then.
    writing.catch(() => {});
  }
  await writing;
  await tx.execute(sql`analyze incoming (service_number, email, rejected, document_status)`);
}

function implausible({ unit_code, unit_id, birth_date }: Staged, thisYear: number): Fault[] {
  const faults: Fault[] = [];
  if (unit_code && !unit_id) {
    const cause = `${quoted(unit_code)} is not a known unit: import the units first`;
    faults.push({ column: 'unit_code', cause });
  }
  const age = thisYear - Number(birth_date?.slice(0, 4));
  if (birth_date && (age < MIN_AGE || age > MAX_AGE)) {
    const cause = `"${dottedDate(birth_date)}" gives an age outside ${MIN_AGE} to ${MAX_AGE}`;
    faults.push({ column: 'birth_date', cause });
  }
  return faults;
}
