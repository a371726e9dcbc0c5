import { basename, extname } from 'node:path';
import { OperatorError } from '../platform/errors';
import { BadCell, showCell, tidy, type RawCell } from './cells';
import { readCsv } from './csv';
import { rowOf, type Fault } from './faults';
import {
  HEADER_SEARCH_ROWS,
  headerMatcher,
  keyOf,
  type Column,
  type Columns,
  type HeaderMatcher,
  type HeaderNames,
} from './header';

const BATCH_ROWS = 2000;
const OTHER_SPREADSHEETS = ['.xls', '.xlsb', '.ods', '.numbers'];

/** An empty cell and an absent column both leave their value out. */
export type Values<Table extends Columns> = {
  [Name in keyof Table]?: ReturnType<Table[Name]['read']>;
};

export interface TableRow<Table extends Columns> {
  /** As a spreadsheet shows it. */
  row: number;
  values: Values<Table>;
  faults: Fault[];
}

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

/** Gives null for a row that holds no data. */
type RowReader<Table extends Columns> = (cells: RawCell[], row: number) => TableRow<Table> | null;

function rowReader<Table extends Columns>(
  columns: Table,
  names: HeaderNames,
  match: HeaderMatcher,
): RowReader<Table> {
  const key = keyOf(columns);
  const fields = names.flatMap((name, index) =>
    name ? [{ name, index, read: (columns[name] as Column).read }] : [],
  );

  return (raw, row) => {
    const cells = raw.map(tidy);
    if (cells.every((cell) => cell === null) || isColumnNumbering(cells)) return null;

    const values: Record<string, unknown> = {};
    const faults: Fault[] = [];
    for (const { name, index, read } of fields) {
      const cell = cells[index] ?? null;
      try {
        if (cell !== null) values[name] = read(cell);
        else if (name === key) faults.push({ column: key, cause: 'is empty' });
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        faults.push({ column: name, cause: `${showCell(cell ?? '')} ${error.message}` });
      }
    }
    if (faults.length > 0 && match(raw)?.join() === names.join()) return null;

    // When the cells are out of place, what is wrong with each is beside the point.
    const misshapen = shapeFault(raw, names.length);
    return { row, values: values as Values<Table>, faults: misshapen ? [misshapen] : faults };
  };
}

/** Official forms number their columns 1, 2, 3… under the header. */
function isColumnNumbering(cells: RawCell[]): boolean {
  return cells.length > 2 && cells.every((cell, index) => String(cell) === String(index + 1));
}

function shapeFault(cells: RawCell[], width: number): Fault | null {
  if (cells.length > width && cells.slice(width).some((cell) => tidy(cell) !== null)) {
    return { cause: 'has more cells than the header: quote any cell that holds the delimiter' };
  }
  const holdsRows = (cell: RawCell): boolean =>
    typeof cell === 'string' && /[\n\r]/.test(cell) && cell.split(/[,;\t]/).length >= width;
  return cells.some(holdsRows) ? { cause: 'has a stray quote that swallows the next row' } : null;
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
