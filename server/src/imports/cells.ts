import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { foldForMatching } from '@companion/core/people/names';
import { limitMarks } from '@companion/core/text/marks';
import { quoted } from './faults';
import { unguardFormula } from './formulas';

/** A cell as a file gives it. Only a workbook has cells that are not text. */
export type RawCell = string | number | boolean | Date | null;
export type Cell = Exclude<RawCell, null>;

/** Gives a filled cell's value, or throws a BadCell. */
export type CellReader<Value> = (cell: Cell) => Value;

/** Its message is the cause, and reads on from the cell's quoted value. */
export class BadCell extends Error {}

/** No field takes as much, however it is padded. */
const MAX_CELL_LENGTH = 2000;

// Most cells need no tidying, and one test is cheaper than four replacements.
const PLAIN = /^[\dA-Za-zЄІЇА-яєіїҐґ](?: ?[\w@.\-ЄІЇА-яєіїҐґ])*$/;
const INVISIBLE = /\p{Cf}/gu;
const WORD_FOR_NOTHING = /^(?:[-–—]*|n\/a|н\/д|немає|відсутн(?:є|я|ій))$/i;
// In no other case: Null is a surname.
const DATABASE_NULL = /^(?:NULL|null|\\N)$/;
const SPREADSHEET_ERROR = /^#(?:#+|N\/A|Н\/Д|[\p{Lu}/0]+[!?])$/u;
// The last part is what Ukrainian in UTF-8 looks like when read as windows-1251.
const GARBLED = /[\p{Cc}\p{Cs}\uFFFD]|\?\?|[РС][ЂЃЉЊЋЌЏђѓљњћќџѕј°±µ]/u;

function isOverlong(cell: RawCell): boolean {
  return typeof cell === 'string' && cell.length > MAX_CELL_LENGTH;
}

/** The cell without stray or invisible spaces, unless it is overlong. Null when it says nothing. */
export function tidy(cell: RawCell): Cell | null {
  if (typeof cell !== 'string' || isOverlong(cell)) return cell;
  const text = PLAIN.test(cell) ? cell : tidyText(cell);
  return WORD_FOR_NOTHING.test(text) || DATABASE_NULL.test(text) ? null : text;
}

function tidyText(text: string): string {
  const visible = limitMarks(text.replace(INVISIBLE, ''));
  return unguardFormula(visible.normalize('NFC').replace(/\s+/g, ' ').trim());
}

/** The value of a cell as a file gives it. Undefined when it says nothing. */
export function readCell<Value>(read: CellReader<Value>, raw: RawCell): Value | undefined {
  if (isOverlong(raw)) throw new BadCell(`is longer than ${MAX_CELL_LENGTH} characters`);
  const cell = tidy(raw);
  return cell === null ? undefined : read(cell);
}

export function showCell(cell: Cell): string {
  return quoted(cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '####') : String(cell));
}

export function textOf(cell: Cell, maxLength: number): string {
  if (cell instanceof Date) throw new BadCell('was turned into a date by the spreadsheet');
  if (typeof cell === 'boolean') throw new BadCell('is a true-or-false cell, not text');
  const text = String(cell);
  if (text.length > maxLength) throw new BadCell(`is longer than ${maxLength} characters`);
  if (SPREADSHEET_ERROR.test(text)) throw new BadCell('is a spreadsheet error, not a value');
  if (GARBLED.test(text)) throw new BadCell('has characters damaged by a wrong encoding');
  return text;
}

/** The form in which a header or a fixed word is looked up. */
export function spellingKey(text: string): string {
  return normalizeServiceNumber(foldForMatching(text)).replace(/[-_'.:*]/g, '');
}

/** A reader of fixed words, in any case and spacing, with look-alike letters. */
export function oneOf<Value>(
  choices: (readonly [Value, ...spellings: string[]])[],
  cause: string,
): CellReader<Value> {
  const exact = new Map(
    choices.flatMap(([value, ...spellings]) =>
      [String(value), ...spellings].map((spelling) => [spelling, value] as const),
    ),
  );
  const loose = new Map([...exact].map(([spelling, value]) => [spellingKey(spelling), value]));
  return (cell) => {
    const text = String(cell);
    // Digits must match exactly: dropping the dot from 1.2 would make it another number.
    const value =
      exact.get(text) ?? (/\p{L}/u.test(text) ? loose.get(spellingKey(text)) : undefined);
    if (value === undefined) throw new BadCell(cause);
    return value;
  };
}
