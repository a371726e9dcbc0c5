import { basename, extname } from 'node:path';
import { OperatorError } from '../platform/errors';
import { showCell, tidy, type RawCell } from './cells';
import { readCsv } from './csv';
import { rowOf } from './faults';
import {
  HEADER_SEARCH_ROWS,
  headerMatcher,
  keyOf,
  type Columns,
  type HeaderMatcher,
  type HeaderNames,
} from './header';
import { rowReader, type RowReader, type TableRow } from './rows';

const BATCH_ROWS = 2000;
const OTHER_SPREADSHEETS = ['.xls', '.xlsb', '.ods', '.numbers'];

export interface TableFile {
  path: string;
  encoding: string;
  maxRows: number;
  /** Gets the line that names the ignored columns. */
  notes: string[];
}

/** The data rows of a CSV or XLSX file, in batches. */
export async function* readTable<Table extends Columns>(
  columns: Table,
  { path, encoding, maxRows, notes }: TableFile,
): AsyncGenerator<TableRow<Table>[]> {
  const match = headerMatcher(columns);
  const key = keyOf(columns);
  let header: { names: HeaderNames; read: RowReader<Table> } | undefined;
  let batch: TableRow<Table>[] = [];
  let [row, dataRows] = [0, 0];
  for await (const rows of rawRows(path, encoding, match)) {
    for (const cells of rows) {
      row += 1;
      if (!header) {
        const names = match(cells);
        if (!names) continue;
        refuseRepeats(rowOf(path, row), names);
        notes.push(...ignoredColumns(path, cells, names));
        header = { names, read: rowReader(columns, names) };
        continue;
      }
      const data = header.read(cells, row);
      if (!data) continue;
      // Matching is slow, and a header has either a bad cell or no digit where the key belongs.
      const again =
        (data.faults.length > 0 || !/\d/.test(String(data.values[key]))) && match(cells);
      if (again) {
        refuseAnotherTable(rowOf(path, row), header.names, again);
        continue;
      }
      dataRows += 1;
      if (dataRows > maxRows) {
        throw new OperatorError(`${basename(path)} is over the limit of ${maxRows} rows.`);
      }
      batch.push(data);
      if (batch.length === BATCH_ROWS) {
        yield batch;
        batch = [];
      }
    }
  }
  if (!header) throw noHeader(path, columns);
  if (batch.length > 0) yield batch;
}

async function* rawRows(
  path: string,
  encoding: string,
  match: HeaderMatcher,
): AsyncGenerator<RawCell[][]> {
  const extension = extname(path).toLowerCase();
  if (OTHER_SPREADSHEETS.includes(extension)) {
    throw new OperatorError(`${basename(path)} is not CSV or XLSX. Save it as one of them.`);
  }
  if (extension === '.xlsx' || extension === '.xlsm') {
    const { readWorkbook } = await import('./workbook');
    yield await readWorkbook(path, match);
  } else {
    yield* readCsv(path, encoding, match);
  }
}

function refuseRepeats(place: string, names: HeaderNames): void {
  const repeated = names.find((name, index) => name && names.indexOf(name) < index);
  if (repeated) throw new OperatorError(`${place}: the header has column ${repeated} twice.`);
}

/** The rows under a header of another layout would be read into the wrong columns. */
function refuseAnotherTable(place: string, first: HeaderNames, again: HeaderNames): void {
  if (first.join(' ').trimEnd() === again.join(' ').trimEnd()) return;
  throw new OperatorError(
    `${place}: a second header has other columns than the first. Save each table as its own file.`,
  );
}

function ignoredColumns(path: string, header: RawCell[], names: HeaderNames): string[] {
  const ignored = header.flatMap((cell, index) => {
    const title = names[index] ? null : tidy(cell);
    return title === null ? [] : [showCell(title)];
  });
  return ignored.length > 0 ? [`Ignored columns of ${basename(path)}: ${ignored.join(', ')}.`] : [];
}

function noHeader(path: string, columns: Columns): OperatorError {
  const [key, ...others] = Object.entries(columns).map(([name, { uk }]) => `${name} (${uk})`);
  return new OperatorError(
    `${basename(path)} has no header in its first ${HEADER_SEARCH_ROWS} rows. Separated by ` +
      `commas, semicolons or tabs, it must name ${key} and any of: ${others.join(', ')}.`,
  );
}
