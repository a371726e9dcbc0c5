import { tidy, type RawCell } from '../imports/cells';
import type { DoubtfulRow } from '../imports/columns';
import { NAME_PARTS } from './fullName';
import { saysCivilian, saysVacant } from './spellings';

const MAX_HEADING_LENGTH = 1000;

const NAME_FIELDS = ['full_name', ...NAME_PARTS];
/** A row with one of these is somebody's, even if the name is lost. */
const PERSONAL_FIELDS = ['service_number', 'email', 'birth_date', 'defender_id_number'];

// A person's row that was split by the wrong delimiter, or cut short.
const PART_OF_A_RECORD = /[,;\t|@]|^\P{L}+$/u;
// «АВ-123456», or what a spreadsheet leaves of a number: «1.23E+11», «#REF!».
const LIKE_A_KEY = /^\p{L}{1,3}[ /-]?\d[\d /-]*$|^[\d.]+[eе]\+?\d+$|^#\S+$/iu;

/** What a journal's row is, if it is nobody's record. */
export function notAPerson(row: DoubtfulRow): string | null {
  if (saysCivilian(row.cellOf('rank'))) return 'civilian employees';
  const [first = null, ...others] = row.cells.filter((cell) => tidy(cell) !== null);
  if (others.length > 0 || saysVacant(first)) return isVacant(row) ? 'vacant posts' : null;
  return isHeading(first, row) ? 'headings and totals' : null;
}

function isHeading(onlyCell: RawCell, { cellOf }: DoubtfulRow): boolean {
  if (typeof onlyCell !== 'string' || onlyCell.length > MAX_HEADING_LENGTH) return false;
  const key = String(cellOf('service_number'));
  return !PART_OF_A_RECORD.test(onlyCell.trim()) && !LIKE_A_KEY.test(key);
}

function isVacant({ cellOf, faults }: DoubtfulRow): boolean {
  const isFilled = (field: string): boolean =>
    (cellOf(field) ?? null) !== null && !saysVacant(cellOf(field));
  if (NAME_FIELDS.some(isFilled)) return false;
  if (['service_number', ...NAME_FIELDS].map(cellOf).some(saysVacant)) return true;
  if (PERSONAL_FIELDS.some(isFilled) || faults.some(({ column = '' }) => isFilled(column))) {
    return false;
  }
  // In a list of changes, with no names or posts, a row without its number is a change lost.
  return isFilled('position') || NAME_FIELDS.some((field) => cellOf(field) !== undefined);
}
