import { posix } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { columnNumber, mergesIn, type Merge } from './mergedCells';
import { MEGABYTE } from './text';

const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
const MAX_CELLS = 10_000_000;
const LAST_ROW = 1_048_576;

const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"']*)/g;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["'](\D+)(\d+)[^<>]*(?<!\/)>/g;
const SHEET_LINK = /<(?:\w+:)?sheet\s[^<>]*?:id=["']([^"']*)/g;
const LINK = /<(?:\w+:)?Relationship(?=[^<>]*?\sId=["']([^"']*))[^<>]*?\sTarget=["']([^"']*)/g;

/** What the reader would get wrong without a word, and the form in which it gets it right. */
const MENDS: [RegExp, string][] = [
  // It gives `#N/A` as an empty cell, and so a formula that no spreadsheet has calculated yet.
  [/(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g, '$1str'],
  [
    /(<c\s(?![^<>]*\bt=)[^<>]*)><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?(?=<\/c>)/g,
    '$1 t="str"><v>#UNCALCULATED!</v>',
  ],
  // It misses LibreOffice's spelling of the 1904 calendar, and gives every date four years early.
  [/(<(?:\w+:)?workbookPr\s[^<>]*?\bdate1904=["'])true/g, '$011'],
  // It takes a date of Excel's strict format for local time, which is the day before in UTC.
  [/(<(?:\w+:)?v>\d{4}-\d\d-\d\dT[\d:.]+)(?=<)/g, '$1Z'],
  // It leaves Excel's spelling of a carriage return in the text.
  [/_x000D_/g, ' '],
];

export interface WorkbookCopy {
  bytes: Buffer;
  /** For each sheet, in the workbook's order. */
  merges: Merge[][];
}

/**
 * The reader holds every cell in memory and sets no limits, so it gets a mended copy whose size is
 * known. Null if that would be too large.
 */
export function copyWorkbook(workbook: Buffer): WorkbookCopy | null {
  let unpacked = 0;
  const parts = unzipSync(workbook, {
    filter: ({ name, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= MAX_UNPACKED_BYTES,
  });
  if (unpacked > MAX_UNPACKED_BYTES) return null;

  const mergesByPart = new Map<string, Merge[]>();
  let cells = 0;
  for (const [name, bytes] of Object.entries(parts)) {
    const xml = xmlOf(bytes);
    const merges = mergesIn(xml);
    mergesByPart.set(name, merges);
    cells += merges.reduce((sum, { top, bottom }) => sum + bottom - top, cellsSpanned(xml));
    if (!(cells <= MAX_CELLS)) return null;
    const mended = MENDS.reduce((text, [wrong, right]) => text.replace(wrong, right), xml);
    if (mended !== xml) parts[name] = Buffer.from(mended, 'latin1');
  }
  return {
    bytes: Buffer.from(zipSync(parts, { level: 0 }).buffer),
    merges: sheetParts(parts).map((name) => mergesByPart.get(name) ?? []),
  };
}

/** latin1 keeps every byte as it is. */
function xmlOf(bytes: Uint8Array = new Uint8Array()): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
}

/** The area from A1 to the furthest filled cell, all of which the reader allocates. */
function cellsSpanned(xml: string): number {
  for (const [, row] of xml.matchAll(ROW_NUMBER)) if (Number(row) > LAST_ROW) return Infinity;
  let [width, height] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  return width * height;
}

function sheetParts(parts: Record<string, Uint8Array>): string[] {
  const links = xmlOf(parts['xl/_rels/workbook.xml.rels']).matchAll(LINK);
  const targets = new Map(Array.from(links, ([, id, target]) => [id, target]));
  return Array.from(xmlOf(parts['xl/workbook.xml']).matchAll(SHEET_LINK), ([, id]) =>
    posix.resolve('/xl', targets.get(id) ?? '').slice(1),
  );
}
