import { basename, extname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { OperatorError } from '../platform/errors';
import type { RawCell } from './cells';
import { keyOf, type Columns, type TableForm, type TableOptions } from './columns';
import { readCsv } from './csv';
import { rowOf } from './faults';
import {
  HEADER_SEARCH_ROWS,
  headerFinder,
  listTitles,
  type Header,
  type HeaderFinder,
} from './header';
import { describeLayout, layoutOf } from './layout';
import { rowReader, type RowReader, type TableRow } from './rows';
import { SkippedRows } from './skippedRows';

const BATCH_ROWS = 2000;
const OTHER_SPREADSHEETS = ['.xls', '.xlsb', '.ods', '.numbers'];

export interface TableFile extends TableOptions {
  path: string;
  encoding: string;
  maxRows: number;
  /** Gets the summary's lines on the columns and the skipped rows. */
  notes: string[];
  onHeader?(titles: string[], fields: string[]): void;
}

/** The data rows of a CSV or XLSX file, in batches. */
export async function* readTable<Table extends Columns>(
  form: TableForm<Table>,
  file: TableFile,
): AsyncGenerator<TableRow<Table>[]> {
  const { path, maxRows, notes } = file;
  const findHeader = headerFinder(form.columns, file);
  const skipped = new SkippedRows();
  let readRow: RowReader<Table> | undefined;
  let batch: TableRow<Table>[] = [];
  let [row, dataRows] = [0, 0];
  for await (const rows of withTopWhole(rawRows(file, findHeader))) {
    readRow ??= bodyReader(form, file, rows, findHeader);
    for (const cells of rows) {
      const data = readRow(cells, ++row);
      if (!data) continue;
      if (++dataRows > maxRows) {
        throw new OperatorError(`${basename(path)} is over the limit of ${maxRows} rows.`);
      }
      if (data.skippedAs) skipped.add(data.skippedAs, row);
      else batch.push(data);
      if (batch.length === BATCH_ROWS) {
        yield batch;
        batch = [];
      }
    }
  }
  notes.push(...skipped.describe(basename(path)));
  if (batch.length > 0) yield batch;
}

/** Also gives null for the header, what is above it, and its repeats. */
function bodyReader<Table extends Columns>(
  form: TableForm<Table>,
  file: TableFile,
  top: RawCell[][],
  findHeader: HeaderFinder,
): RowReader<Table> {
  const { columns } = form;
  const { path } = file;
  const header = findHeader(top);
  const heading = top.slice(0, header.end);
  if (!header.usable) throw noHeader(path, columns, header);
  const layout = layoutOf(rowOf(path, header.end), header, columns, file);
  file.notes.push(...describeLayout(basename(path), header.titles, layout, columns));
  file.onHeader?.(header.titles, [...layout.keys()]);
  const read = rowReader(form, layout, header.titles.length, file.value);
  const key = keyOf(columns);

  return (cells, row) => {
    const data = row > header.end ? read(cells, row) : null;
    // Matching is slow, and a header has either a bad cell or no digit where the key belongs.
    if (!data || (data.faults.length === 0 && /\d/.test(String(data.values[key])))) return data;
    if (heading.some((own) => isDeepStrictEqual(own, cells))) return null;
    const again = findHeader([cells]);
    if (!again.usable) return data;
    if (isDeepStrictEqual(layoutOf(rowOf(path, row), again, columns, file), layout)) return null;
    // The rows under it would be read into the wrong columns.
    throw new OperatorError(
      `${rowOf(path, row)}: a second header has other columns than the first. ` +
        'Save each table as its own file.',
    );
  };
}

async function* rawRows(
  { path, encoding, sheet }: TableFile,
  findHeader: HeaderFinder,
): AsyncGenerator<RawCell[][]> {
  const extension = extname(path).toLowerCase();
  if (OTHER_SPREADSHEETS.includes(extension)) {
    throw new OperatorError(`${basename(path)} is not CSV or XLSX. Save it as one of them.`);
  }
  if (extension === '.xlsx' || extension === '.xlsm') {
    const { readWorkbook } = await import('./workbook');
    yield await readWorkbook(path, sheet, findHeader);
  } else {
    yield* readCsv(path, encoding, findHeader);
  }
}

/** The same rows, in at least one batch, the first of which has all that may hold the header. */
async function* withTopWhole(batches: AsyncIterable<RawCell[][]>): AsyncGenerator<RawCell[][]> {
  let top: RawCell[][] | null = [];
  for await (const batch of batches) {
    const rows: RawCell[][] = top ? top.concat(batch) : batch;
    top = top && rows.length < HEADER_SEARCH_ROWS ? rows : null;
    if (!top) yield rows;
  }
  if (top) yield top;
}

function noHeader(path: string, columns: Columns, { titles, claims, end }: Header): OperatorError {
  const [key, ...others] = Object.entries(columns).map(([name, { uk }]) => `${name} (${uk})`);
  const hasKey = claims.has(keyOf(columns));
  const fault =
    claims.size > 1 && !hasKey
      ? `has no column for ${key}.`
      : `has no header in its first ${HEADER_SEARCH_ROWS} rows. Separated by commas, semicolons ` +
        `or tabs, it must name ${key} and any of: ${others.join(', ')}.`;
  const found = listTitles(titles);
  const remedy = `Name a column with --column ${hasKey ? 'FIELD' : keyOf(columns)}=HEADER.`;
  const advice = found && `\nThe headers in row ${end} are: ${found}.\n${remedy}`;
  return new OperatorError(`${basename(path)} ${fault}${advice}`);
}
