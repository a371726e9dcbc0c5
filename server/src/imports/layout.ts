import { OperatorError } from '../platform/errors';
import { spellingKey } from './cells';
import type { Columns, TableOptions } from './columns';
import { listTitles, type Header } from './header';

/** By field, the column from which it is read. */
export type Layout = Map<string, number>;

/** Settles a header's claims, or says at `place` why they cannot be settled. */
export function layoutOf(
  place: string,
  { titles, claims }: Header,
  columns: Columns,
  { column: chosen = {} }: TableOptions,
): Layout {
  for (const [field, title] of Object.entries(chosen)) {
    if (title === '' || claims.has(field)) continue;
    throw new OperatorError(
      `${place}: no header is ${listTitles([title])}, as --column ${field} has it. ` +
        `The headers are: ${listTitles(titles)}.`,
    );
  }

  const kept = new Map(claims);
  for (const [field, { parts = [], yieldsTo }] of Object.entries(columns)) {
    if (chosen[field]) parts.filter((part) => !chosen[part]).forEach((part) => kept.delete(part));
    else if (yieldsTo?.every((other) => claims.has(other))) kept.delete(field);
  }

  const settled = [...kept].map(([field, [at = 0, ...rivals]]) => {
    if (rivals.length === 0) return [field, at] as const;
    const both = [at, ...rivals].map((each) => listTitles([titles[each] ?? ''])).join(' and ');
    throw new OperatorError(
      `${place}: the header has column ${field} twice, as ${both}. ` +
        `Choose one with --column ${field}=HEADER, or rename the other.`,
    );
  });
  return new Map(settled.sort(([, a], [, b]) => a - b));
}

/** Summary lines on the columns that were read by another name than their own, or not at all. */
export function describeLayout(
  name: string,
  titles: string[],
  layout: Layout,
  columns: Columns,
): string[] {
  const renamed = [...layout].flatMap(([field, at]) => {
    const title = titles[at] ?? '';
    const own = [field, columns[field]?.uk ?? ''].map(spellingKey).includes(spellingKey(title));
    return own ? [] : [`${field} from ${listTitles([title])}`];
  });
  const read = new Set(layout.values());
  const ignored = listTitles(titles.filter((_, at) => !read.has(at)));
  return [
    ...(renamed.length > 0 ? [`Read in ${name}: ${renamed.join(', ')}.`] : []),
    ...(ignored ? [`Ignored columns of ${name}: ${ignored}.`] : []),
  ];
}
