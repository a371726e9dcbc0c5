import { email, serviceNumber } from '@companion/core/api/account';
import { normalizeServiceNumber, normalizeUnitCode } from '@companion/core/people/identifiers';
import type { IsoDate } from '@companion/core/time/kyiv';
import { BadCell, textOf, type Cell } from '../imports/cells';
import { readDate } from '../imports/dates';
import { saysOpenEnded, saysVacant } from './spellings';

const MAX_NAME_LENGTH = 60;
const MAX_CODE_LENGTH = 32;
const MAX_TYPED_LENGTH = 300;

// Only what a member can type on an English or Ukrainian keyboard.
const KEY = /^[\dA-ZА-ЯЄІЇҐ][\dA-ZА-ЯЄІЇҐ/-]*$/;
const ROUNDED = /^\d+(?:[.,]\d+)?[eе]\+\d+$|^\d[.,]\d+[eе]\d+$/i;
// It counts days from 1900, so none that is in use starts with a zero.
const TAX_NUMBER = /^\d{10}$/;
const REMARK_ON_TAX_NUMBER = /\p{L}{3} \d{10}$|^\d{10} \p{L}{3}/u;
// The two ways in which people make a spreadsheet keep leading zeros.
const KEPT_AS_TEXT = /^'(\d+)$|^="([\p{L}\d][\p{L}\d/-]*)"$/u;

/** A number that identifies, and so must arrive exactly as it was written. */
function identifierText(cell: Cell): string {
  if (typeof cell === 'number') {
    throw new BadCell('is stored as a number, which drops leading zeros: store the column as text');
  }
  const text = textOf(cell, MAX_TYPED_LENGTH);
  if (ROUNDED.test(text)) {
    throw new BadCell('was rounded by a spreadsheet: store the column as text and enter it again');
  }
  return text.replace(KEPT_AS_TEXT, '$1$2');
}

export function readServiceNumber(cell: Cell): string {
  const text = TAX_NUMBER.test(String(cell)) ? String(cell) : identifierText(cell);
  if (REMARK_ON_TAX_NUMBER.test(text)) throw new BadCell('has a word beside the number');
  const { data } = serviceNumber.safeParse(text);
  if (data === undefined || !KEY.test(data)) {
    throw new BadCell(`must be up to ${MAX_CODE_LENGTH} letters, digits, dashes and slashes`);
  }
  if (!/\d/.test(data) && saysVacant(data)) throw new BadCell('marks a vacant post');
  return data;
}

export function readDefenderIdNumber(cell: Cell): string {
  return textOf(identifierText(cell), MAX_CODE_LENGTH);
}

export function readEmail(cell: Cell): string {
  const text = textOf(cell, MAX_TYPED_LENGTH);
  const { data } = email.safeParse(text);
  // Signing in ignores spaces, but here "Іван ivan@…" must not become another mailbox.
  if (data === undefined || text.includes(' ')) {
    const cyrillic = /\p{Script=Cyrillic}/u.test(text);
    throw new BadCell(cyrillic ? 'has Cyrillic letters in it' : 'is not one email address');
  }
  return data;
}

export function readUnitCode(cell: Cell): string {
  const code = normalizeUnitCode(textOf(cell, MAX_TYPED_LENGTH));
  if (code.length > MAX_CODE_LENGTH || !KEY.test(code) || code.startsWith('В/Ч')) {
    throw new BadCell(`must be up to ${MAX_CODE_LENGTH} letters and digits`);
  }
  return code;
}

const LATIN_TWINS = /[ABCEHIKMOPTXaceiopxy]/g;

export function readNamePart(cell: Cell): string {
  const name = textOf(cell, MAX_NAME_LENGTH);
  if (!/\p{L}/u.test(name)) throw new BadCell('has no letters');
  if (saysVacant(name)) throw new BadCell('marks a vacant post');
  if (name.includes('?')) throw new BadCell('has a letter that was lost in saving');
  return /[a-z]/i.test(name) ? name.replace(/[\p{L}'’]+/gu, withoutLatinTwins) : name;
}

/** «Iгор» with a Latin I looks right, but no search would find it. Latin words stay as they are. */
function withoutLatinTwins(word: string): string {
  const mended = word.replace(LATIN_TWINS, (letter) => {
    const twin = normalizeServiceNumber(letter);
    return letter === letter.toUpperCase() ? twin : twin.toLowerCase();
  });
  return /\p{Script=Cyrillic}/u.test(word) && !/[a-z]/i.test(mended) ? mended : word;
}

export function readContractEnd(cell: Cell): IsoDate | 'open' {
  return saysOpenEnded(cell) ? 'open' : readDate(cell);
}

export function readCorps(cell: Cell): number {
  const number = /^(\d{1,3})(?:[.,]0)?(?:-?й)?(?: ?ак| (?:армійський )?корпус)?$/i.exec(
    String(cell),
  );
  if (!number) throw new BadCell('is not the number of a corps');
  return Number(number[1]);
}
