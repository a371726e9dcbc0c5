import { limitMarks } from '../text/marks';

const LATIN = 'ABCEHIKMOPTXY';
const CYRILLIC = 'АВСЕНІКМОРТХУ';
const LOOK_ALIKE = new RegExp(`[${LATIN}]`, 'g');
// Copying from a messenger or a web page brings invisible characters along.
const BLANK = /[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g;

function canonicalLetters(text: string): string {
  return limitMarks(text)
    .normalize('NFC')
    .replace(BLANK, '')
    .toUpperCase()
    .replace(LOOK_ALIKE, (letter) => CYRILLIC.charAt(LATIN.indexOf(letter)));
}

/** The stored form of a service number: case, spaces and Latin look-alikes do not matter. */
export function normalizeServiceNumber(text: string): string {
  return canonicalLetters(text).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** The stored form of a unit code: as a service number, and without «в/ч» and dashes. */
export function normalizeUnitCode(text: string): string {
  return normalizeServiceNumber(text).replace(/^В[/\\.]Ч\.?|-/g, '');
}

export function normalizeEmail(text: string): string {
  return text.replace(BLANK, '').toLowerCase();
}
