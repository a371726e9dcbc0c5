import { spellingKey, type CellReader, type RawCell } from './cells';

/** Title rows may push the header down this far. */
export const HEADER_SEARCH_ROWS = 50;
const MAX_HEADER_LENGTH = 100;

export interface Column<Value = unknown> {
  uk: string;
  read: CellReader<Value>;
}

/** By English header. The first column is the table's key. */
export type Columns = Record<string, Column>;

/** For each cell of a header row, the column that it names. */
export type HeaderNames = (string | undefined)[];

/** Reads a row as a header. Null unless it names the key and at least one other column. */
export type HeaderMatcher = (cells: RawCell[]) => HeaderNames | null;

export function keyOf(columns: Columns): string {
  return Object.keys(columns)[0] ?? '';
}

export function headerMatcher(columns: Columns): HeaderMatcher {
  const bySpelling = new Map(
    Object.entries(columns).flatMap(([name, { uk }]) => [
      [spellingKey(name), name],
      [spellingKey(uk), name],
    ]),
  );
  return (cells) => {
    const names = cells.map((cell) =>
      typeof cell === 'string' && cell.length <= MAX_HEADER_LENGTH
        ? bySpelling.get(spellingKey(cell))
        : undefined,
    );
    return names.includes(keyOf(columns)) && names.filter(Boolean).length > 1 ? names : null;
  };
}

export function hasHeader(rows: RawCell[][], match: HeaderMatcher): boolean {
  return rows.slice(0, HEADER_SEARCH_ROWS).some(match);
}
