import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { foldForMatching, fullNameOf, type PersonName } from '@companion/core/people/names';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// The queue's search is PostgreSQL's prefix search over words of our own making. Each word is
// indexed behind a mark of its unit, so that a search reads nothing of the rest of the army.

const UNIT_MARK_LENGTH = 8;

/** The words that find a person: each name, each half of a double name, each ending of the number. */
export function searchTextOf(person: PersonName & { serviceNumber: string }): string {
  const names = foldForMatching(fullNameOf(person)).split(' ');
  const number = [...person.serviceNumber];
  const words = new Set([
    ...names.flatMap((name) => [name, ...name.split('-')]),
    ...number.map((_, start) => number.slice(start).join('')),
  ]);
  return [...words].filter(Boolean).join(' ');
}

/** The indexed expression. */
export function searchKeysOf(report: { unitId: SQLWrapper; searchText: SQLWrapper }): SQL {
  const mark = sql`left(${report.unitId}::text, ${UNIT_MARK_LENGTH})`.inlineParams();
  const marked = sql`${mark} || replace(${report.searchText}, ' ', ' ' || ${mark})`;
  return sql`array_to_tsvector(string_to_array(${marked}, ' '))`;
}

/** A `tsquery` for every word typed, each as a name or as a service number. Empty for no words. */
export function searchQueryOf(unitId: string, typed = ''): string {
  const mark = unitId.slice(0, UNIT_MARK_LENGTH);
  const startsWith = (word: string): string => `'${mark}${word.replace(/['\\]/g, '\\$&')}':*`;
  return foldForMatching(typed)
    .split(' ')
    .filter(Boolean)
    .map((word) => `(${startsWith(word)} | ${startsWith(normalizeServiceNumber(word))})`)
    .join(' & ');
}
