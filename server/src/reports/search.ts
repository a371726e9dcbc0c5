import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { searchWordsOf } from '../records/search';

// The queue finds a report by PostgreSQL's prefix search over its author's words. Each word is
// indexed behind a mark of its unit, so that a search reads nothing of the rest of the army.

const UNIT_MARK_LENGTH = 8;

/** The indexed expression. */
export function searchKeysOf(report: { unitId: SQLWrapper; searchText: SQLWrapper }): SQL {
  const mark = sql`left(${report.unitId}::text, ${UNIT_MARK_LENGTH})`.inlineParams();
  const marked = sql`${mark} || replace(${report.searchText}, ' ', ' ' || ${mark})`;
  return sql`array_to_tsvector(string_to_array(${marked}, ' '))`;
}

/** A `tsquery` for every word typed. Empty for a blank search. */
export function searchQueryOf(unitId: string, typed?: string): string {
  const mark = unitId.slice(0, UNIT_MARK_LENGTH);
  return searchWordsOf(typed)
    .map((word) => `'${mark}${word}':*`)
    .join(' & ');
}
