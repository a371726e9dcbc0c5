import { MAX_COUNT } from '@companion/core/api/statistics';
import { categoryOf } from '@companion/core/statistics/categories';
import type { IsoDate } from '@companion/core/time/kyiv';
import { BadCell } from '../imports/cells';
import { readDate } from '../imports/dates';
import { quoted, type Fault } from '../imports/faults';

/** One entry of a file: a date's running totals, with whatever is wrong in it. */
export interface TotalsRow {
  date: IsoDate;
  totals: Map<string, number>;
  faults: Fault[];
}

const NUMBER = /^\s*-?\d+(\.\d+)?\s*$/;
const CATEGORY_NAME = /^[^\p{C}]{1,60}$/u;
const NOT_CATEGORIES = new Set(['date', 'day']);

const isNumeric = (cell: unknown) =>
  typeof cell === 'number' || (typeof cell === 'string' && NUMBER.test(cell));
const isBlank = (cell: unknown) => cell === null || (typeof cell === 'string' && !cell.trim());
const show = (cell: unknown) => quoted(typeof cell === 'object' ? '…' : String(cell));

/** A column with no number in the whole file is text, and is ignored. */
export function readTotals(entries: unknown[]): { rows: TotalsRow[]; textColumns: string[] } {
  const table = entries.map(cellsOf);
  const cells = table.flat().filter(([column]) => !NOT_CATEGORIES.has(column.toLowerCase()));
  const categories = new Set(cells.filter(([, cell]) => isNumeric(cell)).map(([name]) => name));
  const columns = new Set(cells.map(([name]) => name));
  return {
    rows: table.map((row) => readRow(row, categories)),
    textColumns: [...columns].filter((name) => !categories.has(name)),
  };
}

function cellsOf(entry: unknown): [column: string, cell: unknown][] {
  if (typeof entry !== 'object' || entry === null || Array.isArray(entry)) return [];
  return Object.entries(entry).map(([column, cell]) => [categoryOf(column), cell]);
}

function readRow(cells: [string, unknown][], categories: Set<string>): TotalsRow {
  const row: TotalsRow = { date: '', totals: new Map(), faults: [] };
  const written = cells.find(([column]) => column.toLowerCase() === 'date')?.[1] ?? null;
  try {
    row.date = readDate(typeof written === 'string' ? written.trim() : '');
  } catch (error) {
    if (!(error instanceof BadCell)) throw error;
    const cause = isBlank(written) ? 'is missing' : `${show(written)} ${error.message}`;
    row.faults.push({ column: 'date', cause });
  }
  for (const [column, cell] of cells) {
    if (!categories.has(column) || isBlank(cell)) continue;
    const total = isNumeric(cell) ? Number(cell) : NaN;
    if (!CATEGORY_NAME.test(column)) {
      row.faults.push({
        column: quoted(column),
        cause: 'a name needs 1 to 60 printable characters',
      });
    } else if (!Number.isInteger(total) || total < 0 || total > MAX_COUNT) {
      row.faults.push({
        column,
        cause: `${show(cell)} is not a whole number from 0 to ${MAX_COUNT}`,
      });
    }
    row.totals.set(column, total);
  }
  return row;
}
