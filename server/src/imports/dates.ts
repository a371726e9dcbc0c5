import type { IsoDate } from '@companion/core/time/kyiv';
import { BadCell, type Cell } from './cells';

const EARLIEST_YEAR = 1900;
const LATEST_YEAR = 9999;
const MAX_DATE_LENGTH = 60;
const HOW_TO_WRITE = 'write it as dd.mm.yyyy';

const MONTH_NAMES = [
  ['січня', 'january'],
  ['лютого', 'february'],
  ['березня', 'march'],
  ['квітня', 'april'],
  ['травня', 'may'],
  ['червня', 'june'],
  ['липня', 'july'],
  ['серпня', 'august'],
  ['вересня', 'september'],
  ['жовтня', 'october'],
  ['листопада', 'november'],
  ['грудня', 'december'],
];

// Any other time of day may be a midnight moved to another zone, and so to another day.
const MIDNIGHT_OR_YEAR_WORD = /(?:[ t]0?0:00(?::00(?:\.0+)?)?(?:z|\+00:?00)?| ?(?:р|року)\.?)$/;
const YEAR_FIRST = /^(\d{4})([-./])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-./]) ?(\d\d?)\2 ?(\d{4})$/;
const DAY_THEN_NAME = /^(\d\d?)[ -](\p{L}{3,})\.?[ -](\d{4})$/u;
const NAME_THEN_DAY = /^(\p{L}{3,})\.? (\d\d?),? (\d{4})$/u;

/** The date in a cell. A spelling that could mean two dates is refused, never guessed. */
export function readDate(cell: Cell): IsoDate {
  if (cell instanceof Date) {
    // A workbook counts in fractions of a day, which can fall just short of midnight.
    const day = new Date(Math.round(cell.getTime() / 1000) * 1000);
    return calendarDate(day.getUTCFullYear(), day.getUTCMonth() + 1, day.getUTCDate());
  }
  if (String(cell).length > MAX_DATE_LENGTH) throw new BadCell(`is not a date: ${HOW_TO_WRITE}`);
  const text = String(cell).toLowerCase().replace(MIDNIGHT_OR_YEAR_WORD, '');
  let parts: RegExpExecArray | null;
  if ((parts = YEAR_FIRST.exec(text))) {
    return calendarDate(Number(parts[1]), Number(parts[3]), Number(parts[4]));
  }
  if ((parts = YEAR_LAST.exec(text))) {
    const [first, second, year] = [Number(parts[1]), Number(parts[3]), Number(parts[4])];
    if (parts[2] === '.' || first > 12 || first === second)
      return calendarDate(year, second, first);
    if (second > 12) return calendarDate(year, first, second);
    throw new BadCell(`could have the day or the month first: ${HOW_TO_WRITE}`);
  }
  if ((parts = DAY_THEN_NAME.exec(text))) {
    return calendarDate(Number(parts[3]), monthNamed(parts[2]), Number(parts[1]));
  }
  if ((parts = NAME_THEN_DAY.exec(text))) {
    return calendarDate(Number(parts[3]), monthNamed(parts[1]), Number(parts[2]));
  }
  throw new BadCell(whyNotADate(text));
}

function whyNotADate(text: string): string {
  if (/^\d{5}$/.test(text)) return 'is a count of days, not a date: format the column as dates';
  if (/^\d\d?[-./ ][\p{L}\d]+[-./ ]\d\d$/u.test(text)) return `has no century: ${HOW_TO_WRITE}`;
  if (/\d:\d\d/.test(text)) return `has a time of day, so its day is not certain: ${HOW_TO_WRITE}`;
  return `is not a date: ${HOW_TO_WRITE}`;
}

/** From 1, or 0 for no month. Three letters tell every month apart in both languages. */
function monthNamed(word = ''): number {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function calendarDate(year: number, month: number, day: number): IsoDate {
  if (!(year >= EARLIEST_YEAR && year <= LATEST_YEAR)) {
    throw new BadCell(`is not within the years ${EARLIEST_YEAR} to ${LATEST_YEAR}`);
  }
  const inMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  if (month < 1 || month > 12 || !inMonth) throw new BadCell('is not a day of the calendar');
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
