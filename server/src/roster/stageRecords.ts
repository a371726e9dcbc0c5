import { basename } from 'node:path';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import { sql, type SQL } from 'drizzle-orm';
import { quoted, rowOf, type Fault } from '../imports/faults';
import type { TableRow } from '../imports/rows';
import type { ImportRun } from '../imports/run';
import { readTable } from '../imports/table';
import type { Queryable } from '../platform/database';
import { units } from '../records/tables';
import { RECORD_COLUMNS, RECORD_TABLE, type RecordColumn, type RecordValues } from './columns';
import { NAME_PARTS } from './fullName';

const MAX_RECORD_ROWS = 5_000_000;
const PROGRESS_ROWS = 100_000;
// Wide on purpose: they catch a mistyped year or a misplaced column, and judge nobody's service.
const MIN_AGE = 14;
const MAX_AGE = 100;
// Excel takes a typed year 35 for 1935.
const EARLIEST_END = '1991-01-01';

/** The columns of `incoming` that are not text. */
const SQL_TYPES: Record<string, string> = {
  line: 'int',
  rejected: 'boolean',
  unit_id: 'uuid',
  rank: 'smallint',
  birth_date: 'date',
  defender_id_valid_until: 'date',
};
const COPIED = (Object.keys(RECORD_COLUMNS) as RecordColumn[]).filter(
  (name) => name !== 'unit_code',
);
const STAGED = ['line', 'rejected', 'unit_id', ...COPIED];
const typeOf = (column: string): SQL => sql.raw(SQL_TYPES[column] ?? 'text');

type Row = TableRow<typeof RECORD_TABLE.columns>;

/** A file's headers, and the fields that its columns give. */
export interface StagedHeader {
  titles: string[];
  fields: string[];
}

/**
 * Streams a file into the temporary table `incoming`, where null means "leave as it is".
 * A row with a bad cell is rejected here, but staged too, so that its duplicates are found.
 */
export async function stageRecords(
  run: ImportRun,
  path: string,
  notes: string[],
): Promise<StagedHeader> {
  const { tx, encoding } = run;
  const definitions = STAGED.map((name) => sql`${sql.identifier(name)} ${typeOf(name)}`);
  await tx.execute(sql`create temporary table incoming (${sql.join(definitions, sql`, `)})`);
  const unitIds = new Map((await tx.select().from(units)).map(({ code, id }) => [code, id]));
  const thisYear = Number(kyivDate(run.now).slice(0, 4));

  let header: StagedHeader = { titles: [], fields: [] };
  const onHeader = (titles: string[], read: string[]): void => {
    header = { titles, fields: read.includes('full_name') ? [...read, ...NAME_PARTS] : read };
  };
  const file = { ...run.table, path, encoding, maxRows: MAX_RECORD_ROWS, notes, onHeader };
  let writing = Promise.resolve();
  let count = 0;
  for await (const batch of readTable(RECORD_TABLE, file)) {
    for (const { row, values, faults } of batch) {
      faults.push(...implausible(values, unitIds, thisYear));
      if (faults.length > 0) run.reject(rowOf(path, row), faults);
      count += 1;
      if (count % PROGRESS_ROWS === 0) run.progress(`${basename(path)}: ${count} rows read`);
    }
    // The database takes one batch while the next is being read.
    await writing;
    writing = writeBatch(tx, batch, unitIds);
    // Its failure is thrown where it is awaited, and must not count as unhandled until then.
    writing.catch(() => {});
  }
  await writing;
  await tx.execute(
    sql`analyze incoming (service_number, email, birth_date, rejected, document_status)`,
  );
  return header;
}

/** Each column goes as one text, a line for a row: a cell that has been read holds no line break. */
async function writeBatch(
  tx: Queryable,
  batch: Row[],
  unitIds: Map<string, string>,
): Promise<void> {
  const columns = [
    batch.map(({ row }) => row),
    batch.map(({ faults }) => faults.length > 0),
    batch.map(({ values }) => unitIds.get(values.unit_code ?? '')),
    ...COPIED.map((name) => batch.map(({ values }) => values[name])),
  ];
  const arrays = STAGED.map(
    (name, index) =>
      sql`unnest(string_to_array(${columns[index]?.join('\n')}, chr(10), ''))::${typeOf(name)}`,
  );
  await tx.execute(sql`insert into incoming select ${sql.join(arrays, sql`, `)}`);
}

function implausible(
  values: RecordValues,
  unitIds: Map<string, string>,
  thisYear: number,
): Fault[] {
  const { unit_code, birth_date } = values;
  const faults: Fault[] = [];
  if (unit_code && !unitIds.has(unit_code)) {
    const cause = `${quoted(unit_code)} is not a known unit: import the units first`;
    faults.push({ column: 'unit_code', cause });
  }
  const age = thisYear - Number(birth_date?.slice(0, 4));
  if (birth_date && (age < MIN_AGE || age > MAX_AGE)) {
    const cause = `"${dottedDate(birth_date)}" gives an age outside ${MIN_AGE} to ${MAX_AGE}`;
    faults.push({ column: 'birth_date', cause });
  }
  for (const column of ['defender_id_valid_until', 'contract_end'] as const) {
    const end = values[column];
    if (end && end < EARLIEST_END) {
      const cause = `"${dottedDate(end)}" is in the last century: type all four digits of the year`;
      faults.push({ column, cause });
    }
  }
  return faults;
}
