import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import readSheets from 'read-excel-file/node';
import { OperatorError } from '../platform/errors';
import type { RawCell } from './cells';
import { quoted } from './faults';
import { hasHeader, type HeaderMatcher } from './header';
import { fillMerged } from './mergedCells';
import { cannotRead, checkFile, MEGABYTE } from './text';
import { copyWorkbook } from './workbookCopy';

export const MAX_WORKBOOK_BYTES = 30 * MEGABYTE;
const USE_CSV = 'Save the sheet as CSV, which may be far larger.';

interface Sheet {
  title: string;
  rows: RawCell[][];
}

/** Every row of the one sheet that has a header. None if no sheet has. */
export async function readWorkbook(path: string, match: HeaderMatcher): Promise<RawCell[][]> {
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
  const tables = sheets.filter(({ rows }) => hasHeader(rows, match));
  if (tables.length > 1) {
    const titles = tables.map(({ title }) => quoted(title)).join(', ');
    throw new OperatorError(
      `${name} has the table on several sheets: ${titles}. Save each one to import as its own file.`,
    );
  }
  return tables[0]?.rows ?? [];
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
