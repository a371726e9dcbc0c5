import { BadCell, showCell, tidy, type CellReader, type RawCell } from './cells';
import type { Fault } from './faults';
import { keyOf, type Column, type Columns, type HeaderNames } from './header';

const REMEMBERED_CELLS = 20_000;
const REMEMBERED_LENGTH = 100;

/** An empty cell and an absent column both leave their value undefined. */
export type Values<Table extends Columns> = {
  [Name in keyof Table]?: ReturnType<Table[Name]['read']>;
};

export interface TableRow<Table extends Columns> {
  /** As a spreadsheet shows it. */
  row: number;
  values: Values<Table>;
  faults: Fault[];
}

/** Gives null for a row that is empty, or only numbers the columns. */
export type RowReader<Table extends Columns> = (
  cells: RawCell[],
  row: number,
) => TableRow<Table> | null;

export function rowReader<Table extends Columns>(
  columns: Table,
  names: HeaderNames,
): RowReader<Table> {
  const key = keyOf(columns);
  const fields = names.flatMap((name, index) =>
    name ? [{ name, index, read: remembering((columns[name] as Column).read) }] : [],
  );

  return (cells, row) => {
    if (cells.every(isEmpty) || isColumnNumbering(cells)) return null;

    const values: Record<string, unknown> = {};
    const faults: Fault[] = [];
    for (const { name, index, read } of fields) {
      const cell = cells[index] ?? '';
      try {
        values[name] = read(cell);
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        faults.push({ column: name, cause: `${showCell(tidy(cell) ?? '')} ${error.message}` });
      }
    }
    if (values[key] === undefined && !faults.some(({ column }) => column === key)) {
      faults.unshift({ column: key, cause: 'is empty' });
    }

    // When the cells are out of place, what is wrong with each is beside the point.
    const misshapen = shapeFault(cells, names.length);
    return { row, values: values as Values<Table>, faults: misshapen ? [misshapen] : faults };
  };
}

/** Tidies and reads a cell. Names, dates, ranks and units repeat, so each is read only once. */
function remembering(read: CellReader<unknown>): CellReader<unknown> {
  const known = new Map<RawCell, unknown>();
  return (raw) => {
    if (raw === '') return undefined;
    let value = known.get(raw);
    if (value !== undefined) return value;
    const cell = tidy(raw);
    if (cell === null) return undefined;
    value = read(cell);
    const worthKeeping = typeof raw === 'string' && raw.length <= REMEMBERED_LENGTH;
    if (worthKeeping && known.size < REMEMBERED_CELLS) known.set(raw, value);
    return value;
  };
}

function isEmpty(cell: RawCell): boolean {
  return tidy(cell) === null;
}

/** Official forms number their columns 1, 2, 3… under the header. */
function isColumnNumbering(cells: RawCell[]): boolean {
  let count = 0;
  return cells.every((cell) => !cell || String(cell).trim() === String(++count)) && count > 2;
}

function shapeFault(cells: RawCell[], width: number): Fault | null {
  if (cells.length > width && !cells.slice(width).every(isEmpty)) {
    return { cause: 'has more cells than the header: quote any cell that holds the delimiter' };
  }
  const holdsRows = (cell: RawCell): boolean =>
    typeof cell === 'string' && cell.includes('\n') && cell.split(/[,;\t]/).length >= width;
  return cells.some(holdsRows) ? { cause: 'has a stray quote that swallows the next row' } : null;
}
