import { BadCell, textOf, type Cell } from '../imports/cells';
import { readNamePart } from './cells';
import { LIKE_A_PATRONYMIC, PATRONYMIC_ENDINGS, saysVacant } from './spellings';

const MAX_FULL_NAME_LENGTH = 200;

export const NAME_PARTS = ['last_name', 'first_name', 'patronymic'] as const;

export interface FullName {
  last_name: string;
  first_name: string;
  patronymic?: string;
}

const WORD = /^\p{L}[\p{L}\p{M}'’‘`´-]*[\p{L}\p{M}]$/u;
const TURKIC_ENDING = new RegExp(`[ -](?:${PATRONYMIC_ENDINGS.join('|')})$`, 'i');
const ORDER = 'write the surname, the first name and the patronymic, in that order';

/** Splits «ДЕ ЗРАЗОК Марко Іванович». Leading words in capitals are the surname, or else the first. */
export function readFullName(cell: Cell): FullName {
  const text = textOf(cell, MAX_FULL_NAME_LENGTH).replace(/ ?[-\u2010-\u2013] ?/g, '-');
  if (saysVacant(text)) throw new BadCell('marks a vacant post');
  const ending = TURKIC_ENDING.exec(text)?.[0].toLowerCase() ?? '';
  const written = text.slice(0, text.length - ending.length).split(/[ ,]+/);
  if (written.length < 2 || !written.every((word) => WORD.test(word))) {
    throw new BadCell(`is not a whole name without initials or notes: ${ORDER}`);
  }

  const words = written.map(readNamePart);
  const leadingCapitals = words.findIndex((word) => !inCapitals(word));
  const surnameWords = Math.max(leadingCapitals, 1);
  const [firstName = '', patronymic, ...extra] = words.slice(surnameWords).map(ordinaryCase);
  // As in «Іван ПЕТРЕНКО», «Іван Іванович Петренко» and «ПЕТРЕНКО ІВАН Іванович».
  const outOfOrder =
    (leadingCapitals >= 0 && words.slice(leadingCapitals).some(inCapitals)) ||
    LIKE_A_PATRONYMIC.test(firstName);
  if (outOfOrder || (ending && !patronymic)) {
    throw new BadCell(`could be split in two ways: ${ORDER}, with only the surname in capitals`);
  }
  if (extra.length > 0) {
    throw new BadCell(
      'has too many words: write only the surname in capitals, or give each part its own column',
    );
  }
  return {
    last_name: readNamePart(words.slice(0, surnameWords).map(ordinaryCase).join(' ')),
    first_name: firstName,
    patronymic: patronymic && readNamePart(patronymic + ending),
  };
}

function inCapitals(word: string): boolean {
  return !/\p{Ll}/u.test(word);
}

// A capital follows the apostrophe of «О'Коннор», but not the one that «В'ячеслав» has.
const FIRST_LETTER = /(?<=^|-)\p{L}|(?<=(?:^|-)\p{L}['’ʼ‘`´])[^яюєї]/gu;

function ordinaryCase(word: string): string {
  if (!inCapitals(word)) return word;
  return word.toLowerCase().replace(FIRST_LETTER, (letter) => letter.toUpperCase());
}
