import { BadCell, readCell, showCell, tidy, type CellReader, type RawCell } from './cells';
import { keyOf, type Column, type Columns, type DoubtfulRow, type TableForm } from './columns';
import type { Fault } from './faults';
import type { Layout } from './layout';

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
  /** What the row is, if it is no entry. */
  skippedAs?: string;
}

/** Gives null for a row that is empty, or only numbers the columns. */
export type RowReader<Table extends Columns> = (
  cells: RawCell[],
  row: number,
) => TableRow<Table> | null;

export function rowReader<Table extends Columns>(
  form: TableForm<Table>,
  layout: Layout,
  width: number,
  fillers: Record<string, string> = {},
): RowReader<Table> {
  const key = keyOf(form.columns);
  const columnOf = (name: string): Column => form.columns[name] as Column;
  const fields = [...layout].map(([name, index]) => {
    const { read, parts } = columnOf(name);
    const given = parts?.filter((part) => !layout.has(part));
    return { name, index, read: remembering(read), given };
  });
  const defaults = Object.entries(fillers).map(([name, text]) => ({
    name,
    value: readCell(columnOf(name).read, text),
  }));

  return (cells, row) => {
    if (cells.every(isEmpty) || isColumnNumbering(cells)) return null;

    const values: Record<string, unknown> = {};
    const faults: Fault[] = [];
    const result = { row, values: values as Values<Table>, faults };
    let filled = 0;
    for (const { name, index, read, given } of fields) {
      const cell = cells[index] ?? '';
      try {
        const value = read(cell);
        if (value !== undefined) filled += 1;
        if (!given) values[name] = value;
        else for (const part of given) values[part] = (value as typeof values | undefined)?.[part];
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        faults.push({ column: name, cause: `${showCell(tidy(cell) ?? '')} ${error.message}` });
      }
    }

    if (faults.length > 0 && isBrokenNumbering(cells, layout)) return null;
    // When the cells are out of place, what is wrong with each is beside the point.
    const misshapen = shapeFault(cells, width);
    if (misshapen) return { ...result, faults: [misshapen] };

    const keyless = values[key] === undefined;
    if (keyless || filled === 1 || faults.length > 0) {
      const skippedAs = form.skippedAs?.(doubtful(cells, layout, faults));
      if (skippedAs) return { ...result, skippedAs };
    }
    if (keyless && !faults.some(({ column }) => column === key)) {
      faults.unshift({ column: key, cause: 'is empty' });
    }
    for (const { name, value } of defaults) values[name] ??= value;
    return result;
  };
}

function doubtful(cells: RawCell[], layout: Layout, faults: Fault[]): DoubtfulRow {
  return {
    cells,
    faults,
    cellOf(field) {
      const index = layout.get(field);
      return index === undefined ? undefined : tidy(cells[index] ?? null);
    },
  };
}

/** Names, dates, ranks and units repeat, so each is read only once. */
function remembering(read: CellReader<unknown>): CellReader<unknown> {
  const known = new Map<RawCell, unknown>();
  return (raw) => {
    if (raw === '') return undefined;
    let value = known.get(raw);
    if (value !== undefined) return value;
    value = readCell(read, raw);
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

/** The same row once columns have been added, moved or deleted. */
function isBrokenNumbering(cells: RawCell[], layout: Layout): boolean {
  const read = [...layout.values()].flatMap((index) => tidy(cells[index] ?? null) ?? []);
  return new Set(read).size > 2 && read.every((cell) => /^[1-9]\d?$/.test(String(cell)));
}

function shapeFault(cells: RawCell[], width: number): Fault | null {
  if (cells.length > width && !cells.slice(width).every(isEmpty)) {
    return { cause: 'has more cells than the header: quote any cell that holds the delimiter' };
  }
  const holdsRows = (cell: RawCell): boolean =>
    typeof cell === 'string' && cell.includes('\n') && cell.split(/[,;\t]/).length >= width;
  return cells.some(holdsRows) ? { cause: 'has a stray quote that swallows the next row' } : null;
}
