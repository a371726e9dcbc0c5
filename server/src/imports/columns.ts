import type { Cell, CellReader, RawCell } from './cells';
import type { Fault } from './faults';

export interface Spellings {
  /** This header and the English one win over any other, unless written as one of the synonyms. */
  uk: string;
  synonyms?: readonly string[];
  /** A note in brackets that makes the header mean something else. */
  unlessNoted?: RegExp;
  /** A group title, in the row above, that does the same. */
  unlessUnder?: RegExp;
}

export interface Column<Value = unknown> extends Spellings {
  read: CellReader<Value>;
  /** Its value holds these fields, and gives those that have no column of their own. */
  parts?: readonly string[];
  /** It is not read in a table that has all of these. */
  yieldsTo?: readonly string[];
}

/** By field, which is the English header. The first is the table's key. */
export type Columns = Record<string, Column>;

export function keyOf(columns: Columns): string {
  return Object.keys(columns)[0] ?? '';
}

/** A row with a fault, no key or a single value, which may be no entry at all. */
export interface DoubtfulRow {
  cells: RawCell[];
  /** Null for an empty cell, and undefined when the table has no such column. */
  cellOf(field: string): Cell | null | undefined;
  faults: Fault[];
}

export interface TableForm<Table extends Columns> {
  columns: Table;
  /** For a row that is no entry, the name under which the summary counts it. */
  skippedAs?(row: DoubtfulRow): string | null;
}

/** What the operator says about a table. */
export interface TableOptions {
  sheet?: string;
  /** By field, the header of its column. Empty for no column. */
  column?: Record<string, string>;
  /** By field, the text of each empty or missing cell. */
  value?: Record<string, string>;
}
