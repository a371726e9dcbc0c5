import { normalizeServiceNumber, normalizeUnitCode } from '@companion/core/people/identifiers';
import { foldForMatching } from '@companion/core/people/names';
import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Whether a text made of folded names and stored identifiers holds each word of a search, read as
 * part of a name, of a service number or of a unit code.
 */
export function hasEveryWord(text: SQLWrapper, search = ''): SQL | undefined {
  const words = foldForMatching(search).split(' ').filter(Boolean);
  return and(
    ...words.map((word) => {
      const readings = new Set([word, normalizeServiceNumber(word), normalizeUnitCode(word)]);
      return or(...[...readings].map((reading) => sql`strpos(${text}, ${reading}) > 0`));
    }),
  );
}
