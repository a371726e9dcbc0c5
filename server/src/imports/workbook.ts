import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { OperatorError } from '../platform/errors';
import type { RawCell } from './cells';
import { quoted } from './faults';
import { hasHeader, type HeaderMatcher } from './header';
import { checkFile, MEGABYTE } from './text';

export const MAX_WORKBOOK_BYTES = 30 * MEGABYTE;
const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
const MAX_CELLS = 10_000_000;
const LAST_ROW = 1_048_576;
const USE_CSV = 'Save the sheet as CSV, which may be far larger.';

const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"']*)/g;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["'](\D+)(\d+)[^<>]*(?<!\/)>/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;

/** Every row of the one sheet that has a header. None if no sheet has. */
export async function readWorkbook(path: string, match: HeaderMatcher): Promise<RawCell[][]> {
  await checkFile(path, MAX_WORKBOOK_BYTES, USE_CSV);
  const name = basename(path);
  let sheets: { sheet: string; data: RawCell[][] }[];
  try {
    // The library's types give a date cell as `typeof Date`.
    sheets = (await readSheets(checkedCopy(name, await readFile(path)))) as typeof sheets;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${name} cannot be read as XLSX: it is damaged, has a password or is in another format.`,
    );
  }
  const tables = sheets.filter(({ data }) => hasHeader(data, match));
  if (tables.length > 1) {
    const names = tables.map(({ sheet }) => quoted(sheet)).join(', ');
    throw new OperatorError(
      `${name} has the table on several sheets: ${names}. Save each one to import as its own file.`,
    );
  }
  return tables[0]?.data ?? [];
}

/**
 * The reader holds every cell in memory, sets no limits, and gives `#N/A` as an empty cell.
 * So it gets a copy whose size is known, with error cells marked as text.
 */
function checkedCopy(name: string, workbook: Buffer): Buffer {
  const tooLarge = new OperatorError(`${name} holds too much for a workbook. ${USE_CSV}`);
  let unpacked = 0;
  const parts = unzipSync(workbook, {
    filter: (part) => {
      if (!/\.(xml|rels)$/.test(part.name)) return false;
      unpacked += part.originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge;
      return true;
    },
  });
  let cells = 0;
  for (const [partName, bytes] of Object.entries(parts)) {
    // latin1 keeps every byte as it is.
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
    cells += cellsSpanned(xml);
    if (!(cells <= MAX_CELLS)) throw tooLarge;
    const marked = xml.replace(ERROR_TYPE, '$1str');
    if (marked.length > xml.length) parts[partName] = Buffer.from(marked, 'latin1');
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** The area from A1 to the furthest filled cell, all of which the reader allocates. */
function cellsSpanned(xml: string): number {
  for (const [, row] of xml.matchAll(ROW_NUMBER)) if (Number(row) > LAST_ROW) return Infinity;
  let [width, height] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    width = Math.max(width, column);
    height = Math.max(height, Number(row));
  }
  return width * height;
}
