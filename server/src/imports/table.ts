import { basename, extname } from 'node:path';
import { OperatorError } from '../platform/errors';
import { showCell, tidy, type RawCell } from './cells';
import { readCsv } from './csv';
import { rowOf } from './faults';
import {
  HEADER_SEARCH_ROWS,
  headerMatcher,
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
  let read: RowReader<Table> | undefined;
  let batch: TableRow<Table>[] = [];
  let row = 0;
  for await (const rows of rawRows(path, encoding, match)) {
    for (const cells of rows) {
      row += 1;
      if (row > maxRows) {
        throw new OperatorError(`${basename(path)} is over the limit of ${maxRows} rows.`);
      }
      if (read) {
        const data = read(cells, row);
        if (data) batch.push(data);
      } else {
        const names = match(cells);
        if (!names) continue;
        refuseRepeats(rowOf(path, row), names);
        notes.push(...ignoredColumns(path, cells, names));
        read = rowReader(columns, names, match);
      }
      if (batch.length === BATCH_ROWS) {
        yield batch;
        batch = [];
      }
    }
  }
  if (!read) throw noHeader(path, columns);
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
