import { fullNameOf, type PersonName } from '@companion/core/people/names';
import { limitMarks } from '@companion/core/text/marks';

// How People and the queue find a person: each word typed must start one of the person's words.

/** Letters that stand in for one another on keyboards that lack one, and Latin look-alikes. */
const TYPED = 'ґїєэёыabcehikmoptxyï';
const FOLDED = 'гіеееиавсенікмортхуі';
const STAND_IN = new RegExp(`[${TYPED}]`, 'g');
/** Apostrophes of every shape, stress marks and invisible characters. */
const IGNORED = /['"’ʼ‘`´′ʹ\p{M}\p{Cf}]/gu;
const ONE_LETTER = /^\p{L}$/u;

function wordsIn(text: string): string[] {
  const folded = limitMarks(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(STAND_IN, (letter) => FOLDED.charAt(TYPED.indexOf(letter)));
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * The words that find a person, with spaces between: each name or half of a double one, the
 * initials as `о.м`, and each ending of the number.
 */
export function searchTextOf(person: PersonName & { serviceNumber: string }): string {
  const initials = [person.firstName, person.patronymic ?? ''].flatMap((name) =>
    [...wordsIn(name).join('')].slice(0, 1),
  );
  const number = [...wordsIn(person.serviceNumber).join('')];
  const endings = number.map((_, start) => number.slice(start).join(''));
  return [...wordsIn(fullNameOf(person)), initials.join('.'), ...endings].join(' ');
}

/** Empty for a blank search. Punctuation alone is a word that nobody has, never a wildcard. */
export function searchWordsOf(typed = ''): string[] {
  const words = typed
    .split(/[\s,;]+/)
    .flatMap((part) => (/\d/.test(part) ? wordsIn(part).join('') : wordsIn(part)));
  if (words.length === 0) return typed.trim() ? ['-'] : [];
  const initials = words.filter((word) => ONE_LETTER.test(word));
  if (initials.length !== 2) return words;
  return [...words.filter((word) => !ONE_LETTER.test(word)), initials.join('.')];
}
