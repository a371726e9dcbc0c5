import { spellingKey, tidy, type RawCell } from './cells';
import { keyOf, type Column, type Columns, type TableOptions } from './columns';
import { quotedUpTo } from './faults';

/** Title rows may push the header down this far. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_TITLE_LENGTH = 300;
const MAX_TITLES_LISTED = 100;

const NOTE = /\([^()]*\)|\[[^[\]]*\]/g;

/** How surely a title names a field. Only the surest claims to a field count. */
const SURENESS = { none: 0, loose: 1, exact: 2 } as const;

export interface Header {
  /** The rows that it takes up: one, or two with a row of group titles. */
  rows: RawCell[][];
  /** The number of its last row. */
  end: number;
  /** Empty for a column with none. */
  titles: string[];
  /** By field, the columns whose titles name it. */
  claims: Map<string, number[]>;
  /** Whether it names the key and something to store. If not, it is only the likeliest row. */
  usable: boolean;
}

export type HeaderFinder = (rows: RawCell[][]) => Header;

function titleOf(cell: RawCell = null): string {
  return typeof cell === 'string' && cell.length <= MAX_TITLE_LENGTH
    ? String(tidy(cell) ?? '')
    : '';
}

function looseKey(title: string): string {
  return spellingKey(title.replace(NOTE, '')).replace(/[,/\\]/g, '');
}

/** Tells «E-mail» from `email`. */
function dashedKey(title: string): string {
  return title.split('-').map(spellingKey).join('-');
}

/** A group title stands over every column up to the next one. */
function groupTitles(above: RawCell[], length: number): string[] {
  let group = '';
  return Array.from({ length }, (_, at) => (group = titleOf(above[at]) || group));
}

interface Title {
  exact: string;
  dashed: string;
  loose: string;
  notes: string;
  group: string;
}

type Recogniser = (title: Title) => number;

function byOption(header: string): Recogniser {
  const [exact, loose] = [spellingKey(header), looseKey(header)];
  const hasNote = header.match(NOTE) !== null;
  return (title) => {
    if (exact === '') return SURENESS.none;
    if (title.exact === exact) return SURENESS.exact;
    return !hasNote && title.loose === loose ? SURENESS.loose : SURENESS.none;
  };
}

function bySpelling(field: string, column: Column): Recogniser {
  const { uk, synonyms = [], unlessNoted, unlessUnder } = column;
  const exact = [field, uk].map(spellingKey);
  const lesser = synonyms.map(dashedKey);
  const loose = [field, uk, ...synonyms].map(looseKey);
  return (title) => {
    if (unlessUnder?.test(title.group)) return SURENESS.none;
    if (exact.includes(title.exact) && !lesser.includes(title.dashed)) return SURENESS.exact;
    const named = loose.includes(title.loose) && !unlessNoted?.test(title.notes);
    return named ? SURENESS.loose : SURENESS.none;
  };
}

export function headerFinder(
  columns: Columns,
  { column: chosen = {}, value = {} }: TableOptions,
): HeaderFinder {
  const key = keyOf(columns);
  const fieldsNeeded = Object.keys(value).length > 0 ? 1 : 2;
  // The chosen come first, since no other field may have their columns.
  const recognisers = [
    ...Object.entries(chosen).map(([field, header]) => [field, byOption(header)] as const),
    ...Object.entries(columns)
      .filter(([field]) => !(field in chosen))
      .map(([field, column]) => [field, bySpelling(field, column)] as const),
  ];

  /** Of two rows, the lower gives the title where it has one. */
  function readHeader(rows: RawCell[][], end: number, aboveLast: RawCell[] = []): Header {
    const length = Math.max(0, ...rows.map((cells) => cells.length));
    const titles = Array.from(
      { length },
      (_, at) => rows.map((cells) => titleOf(cells[at])).findLast(Boolean) ?? '',
    );
    const groups = groupTitles(aboveLast, length);
    const free = titles.map((title, at): Title | null => {
      if (!title) return null;
      const keys = { exact: spellingKey(title), dashed: dashedKey(title), loose: looseKey(title) };
      return { ...keys, notes: title.match(NOTE)?.join() ?? '', group: groups[at] ?? '' };
    });
    const claims = new Map<string, number[]>();
    for (const [field, recognise] of recognisers) {
      const sureness = free.map((title) => (title ? recognise(title) : SURENESS.none));
      const surest = sureness.includes(SURENESS.exact) ? SURENESS.exact : SURENESS.loose;
      const found = [...sureness.keys()].filter((at) => sureness[at] === surest);
      if (found.length > 0) claims.set(field, found);
      for (const at of found) free[at] = null;
    }
    return { rows, end, titles, claims, usable: claims.has(key) && claims.size >= fieldsNeeded };
  }

  /** Whether a title spans columns of which the first is not its field, as «за штатом» is not. */
  function qualifies(lower: Header, upper: Header): boolean {
    return [...upper.claims].some(
      ([field, [at = 0]]) =>
        !upper.titles[at + 1] &&
        lower.titles[at + 1] &&
        columns[field]?.unlessNoted?.test(lower.titles[at] ?? ''),
    );
  }

  /** Whether both rows name columns, and the lower one is no entry. */
  function belongTogether(upper: Header, lower: Header): boolean {
    if (upper.claims.size === 0) return false;
    if (lower.claims.size === 0 && !qualifies(lower, upper)) return false;
    const [keyAt] = upper.claims.get(key) ?? [];
    if (keyAt === undefined) return lower.claims.has(key);
    return lower.claims.get(key)?.[0] === keyAt || tidy(lower.rows[0]?.[keyAt] ?? null) === null;
  }

  return (rows) => {
    const single = rows
      .slice(0, HEADER_SEARCH_ROWS)
      .map((row, at) => readHeader([row], at + 1, rows[at - 1]));
    const candidates = single.map((upper, at) => {
      const lower = single[at + 1];
      if (!lower || !belongTogether(upper, lower)) return upper;
      return readHeader([...upper.rows, ...lower.rows], lower.end, rows[at]);
    });
    return likeliest(candidates, (header) => header) ?? readHeader([], 0);
  };
}

/** The first with a usable header, or else the one that names the most fields and columns. */
export function likeliest<Item>(items: Item[], headerOf: (item: Item) => Header): Item | undefined {
  const fields = (item: Item): number => headerOf(item).claims.size;
  const titles = (item: Item): number => headerOf(item).titles.filter(Boolean).length;
  return (
    items.find((item) => headerOf(item).usable) ??
    items.toSorted((a, b) => fields(b) - fields(a) || titles(b) - titles(a))[0]
  );
}

/** Whole, so that one can be copied into `--column`. */
export function listTitles(titles: string[]): string {
  const listed = [...new Set(titles)].filter(Boolean).slice(0, MAX_TITLES_LISTED);
  return listed.map((title) => quotedUpTo(MAX_TITLE_LENGTH, title)).join(', ');
}
