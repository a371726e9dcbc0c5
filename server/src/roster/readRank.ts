import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { RANKS } from '@companion/core/people/ranks';
import { oneOf, type Cell, type CellReader } from '../imports/cells';
import { RANK_CONTRACTIONS, RANK_WORDS } from './spellings';

/** The name with each of its words in every form. */
export function spellingsOfRank(name: string): string[] {
  return name.split(/[ -]/).reduce(
    (starts, word) => {
      const forms = [word, ...(RANK_WORDS[word] ?? [])];
      return starts.flatMap((start) => forms.map((form) => `${start} ${form}`));
    },
    [''],
  );
}

const readSpelledOut: CellReader<number> = oneOf(
  RANKS.map(({ id, uk, en }) => [id, en, ...spellingsOfRank(uk)] as const),
  'is not a rank: give its full name in Ukrainian or English, or its id',
);

export function readRank(cell: Cell): number {
  const spelledOut = Object.entries(RANK_CONTRACTIONS).reduce(
    (text, [short, full]) => text.replace(normalizeServiceNumber(short), full),
    normalizeServiceNumber(String(cell)),
  );
  // An id must keep its spaces, or «1 2» would be rank 12.
  return readSpelledOut(/\p{L}/u.test(spelledOut) ? spelledOut : cell);
}
