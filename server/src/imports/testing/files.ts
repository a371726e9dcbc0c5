import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';

/** A temporary folder. `write` gives the file's path. */
export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'imports-'));
  return {
    path,
    write(name: string, content: string | Uint8Array) {
      const file = join(path, name);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, content);
      return file;
    },
    remove: () => rmSync(path, { recursive: true, force: true }),
  };
}

/** `{ day }` is a spreadsheet's count of days, formatted as a date; `{ xml }` is a cell's inside. */
export type SheetCell =
  string | number | null | { day: number } | { error: string } | { type?: string; xml: string };

function cellXml(cell: SheetCell, reference: string) {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<c r="${reference}" t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  if ('xml' in cell) {
    return `<c r="${reference}"${cell.type ? ` t="${cell.type}"` : ''}>${cell.xml}</c>`;
  }
  return 'day' in cell
    ? `<c r="${reference}" s="1"><v>${cell.day}</v></c>`
    : `<c r="${reference}" t="e"><v>${cell.error}</v></c>`;
}

/** As in a real sheet, an empty row is left out. */
export function sheetXml(rows: SheetCell[][], merged: string[] = []) {
  const xml = rows.map((cells, index) => {
    const row = index + 1;
    const filled = cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${row}`));
    return cells.length > 0 ? `<row r="${row}">${filled.join('')}</row>` : '';
  });
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet><sheetData>${xml.join('')}</sheetData><mergeCells>${merges.join('')}</mergeCells></worksheet>`;
}

export const CHART = '<chartsheet/>';

/** An XLSX file of these sheets, each given as rows or as its XML. */
export function workbook(sheets: Record<string, SheetCell[][] | string>, properties = '') {
  const entries = Object.entries(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const listed = entries.map(([name], at) => `<sheet name="${name}" r:id="sheet${at}"/>`);
  const linked = entries.map(
    ([, rows], at) =>
      `<Relationship Id="sheet${at}" Type="${type}/${rows === CHART ? 'chart' : 'work'}sheet" Target="sheet${at}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><workbookPr ${properties}/><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${linked.join('')}<Relationship Id="styles" Type="${type}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      entries.map(([, rows], at) => [
        `xl/sheet${at}.xml`,
        typeof rows === 'string' ? rows : sheetXml(rows),
      ]),
    ),
  };
  const packed = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(packed), { level: 1 }));
}
