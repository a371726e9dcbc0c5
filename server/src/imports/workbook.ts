import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import readSheets from 'read-excel-file/node';
import { OperatorError } from '../platform/errors';
import type { RawCell } from './cells';
import { quoted } from './faults';
import { likeliest, listTitles, type HeaderFinder } from './header';
import { fillMerged } from './mergedCells';
import { cannotRead, checkFile, MEGABYTE } from './text';
import { copyWorkbook } from './workbookCopy';

export const MAX_WORKBOOK_BYTES = 30 * MEGABYTE;
const USE_CSV = 'Save the sheet as CSV, which may be far larger.';
/** A sheet that names this many fields holds a table, even if its key goes by another name. */
const FIELDS_OF_A_TABLE = 3;

interface Sheet {
  title: string;
  rows: RawCell[][];
}

/** Every row of the sheet with that title, or else of the one sheet that has a table. */
export async function readWorkbook(
  path: string,
  title: string | undefined,
  findHeader: HeaderFinder,
): Promise<RawCell[][]> {
  await checkFile(path, MAX_WORKBOOK_BYTES, USE_CSV);
  const name = basename(path);
  const workbook = await readFile(path).catch((error: unknown) => {
    throw cannotRead(path, error);
  });
  const sheets = await sheetsOf(workbook).catch(() => {
    throw new OperatorError(
      `${name} cannot be read as XLSX: it is damaged, has a password or is in another format.`,
    );
  });
  if (!sheets) throw new OperatorError(`${name} holds too much for a workbook. ${USE_CSV}`);
  return title === undefined ? onlyTable(name, sheets, findHeader) : titled(name, sheets, title);
}

function listSheets(sheets: Sheet[]): string {
  return sheets.map(({ title }) => quoted(title)).join(', ');
}

function titled(name: string, sheets: Sheet[], wanted: string): RawCell[][] {
  const fold = (title: string): string => title.trim().toLowerCase();
  const sheet =
    sheets.find(({ title }) => title === wanted) ??
    sheets.find(({ title }) => fold(title) === fold(wanted));
  if (sheet) return sheet.rows;
  throw new OperatorError(
    `${name} has no sheet ${quoted(wanted)}. Give --sheet one of: ${listSheets(sheets)}.`,
  );
}

/** Another sheet may list those who have left, so the choice is never guessed. */
function onlyTable(name: string, sheets: Sheet[], findHeader: HeaderFinder): RawCell[][] {
  const read = sheets.map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }));
  const best = likeliest(read, ({ header }) => header);
  const tables = read.filter(
    ({ header }) => header.usable || header.claims.size >= FIELDS_OF_A_TABLE,
  );
  if (!best || tables.length < 2) return best?.rows ?? [];
  const noKey =
    `\nNone has a column for the key: name it with --column FIELD=HEADER. ` +
    `The headers of ${quoted(best.title)} are: ${listTitles(best.header.titles)}.`;
  throw new OperatorError(
    `${name} has a table on several sheets: ${listSheets(tables)}. ` +
      `Choose one with --sheet NAME.${best.header.usable ? '' : noKey}`,
  );
}

/** Null if they are too large. */
async function sheetsOf(workbook: Buffer): Promise<Sheet[] | null> {
  const copy = copyWorkbook(workbook);
  if (!copy) return null;
  // A sheet that is one chart has no data.
  return (await readSheets(copy.bytes)).map(({ sheet: title, data = [] }, index) => {
    // The library's types give a date cell as `typeof Date`.
    const rows = data as RawCell[][];
    fillMerged(rows, copy.merges[index] ?? []);
    return { title, rows };
  });
}
