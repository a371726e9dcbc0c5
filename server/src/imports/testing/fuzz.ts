import { readFileSync } from 'node:fs';
import { ok, strictEqual } from 'node:assert';
import fc from 'fast-check';
import { serverPath } from '../../paths';
import { OperatorError } from '../../platform/errors';
import { RECORD_COLUMNS, RECORD_TABLE, UNIT_COLUMNS } from '../../roster/columns';
import { BadCell, readCell, type CellReader } from '../cells';
import { guardFormula } from '../formulas';
import { readJsonArray } from '../json';
import { readTable } from '../table';
import { sheetXml, workbook, type scratchFolder } from './files';

type Folder = ReturnType<typeof scratchFolder>;

const sample = (name: string) => readFileSync(serverPath(`assets/demo/${name}`));
const SAMPLE_LINES = sample('records.csv').toString().split('\n').slice(0, 4);
const SAMPLE_ROWS = SAMPLE_LINES.map((line) => line.split(','));

const TRICKY = [
  ...'"\',;\t\r\n\0 =+-@./\\:<>&#?\uFEFF\u00A0\u200B\u0301\u202E’іIр09',
  ...['""', '\r\n', 'E+11', '#N/A', 'NaN', 'в/ч', '99999999', '29.02.', ' 00:00', '</c>', '[{'],
];

/** The original with a few stretches replaced by tricky text or by any bytes. */
function damaged(original: Buffer) {
  const insert = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('', ...TRICKY).map((text) => Buffer.from(text)) },
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: 4 }) },
  );
  const place = fc.noBias(fc.nat(original.length));
  const edits = fc.array(fc.tuple(place, fc.nat(6), insert), { minLength: 1, maxLength: 4 });
  return edits.map((all) =>
    all.reduce(
      (bytes, [at, cut, put]) =>
        Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + cut)]),
      original,
    ),
  );
}

/** What is staged must fit on one line, and PostgreSQL must be able to store it. */
function assertStorable(value: unknown) {
  ok(value !== '' && !/[\p{Cc}\p{Cs}]/u.test(String(value)), `cannot store ${String(value)}`);
}

function valueOf(read: CellReader<unknown>, text: string) {
  try {
    return readCell(read, text);
  } catch (error) {
    if (!(error instanceof BadCell)) throw error;
  }
}

/** A cell is refused, or gives a value that reads back the same from an export. */
function cellProperty() {
  const readers = Object.values({ ...UNIT_COLUMNS, ...RECORD_COLUMNS }).map(({ read }) => read);
  const seeds = [...SAMPLE_ROWS.slice(1).flat(), '15.03.1994', '15 березня 1994 р.', '16'];
  const text = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.oneof(...seeds.map((seed) => damaged(Buffer.from(seed)))).map(String),
    },
    { weight: 2, arbitrary: fc.string({ unit: fc.constantFrom(...TRICKY) }) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  return fc.asyncProperty(text, async (cell) => {
    for (const read of readers) {
      const value = valueOf(read, cell);
      if (value === undefined) continue;
      assertStorable(value);
      strictEqual(valueOf(read, guardFormula(String(value))), value);
    }
  });
}

/** A file is read, or refused with a message for the operator. Nothing else may be thrown. */
function fileProperty(
  path: (bytes: Buffer) => string,
  content: fc.Arbitrary<Buffer>,
  read: (path: string) => Promise<unknown>,
) {
  return fc.asyncProperty(content, async (bytes) => {
    await read(path(bytes)).catch((error) => {
      if (!(error instanceof OperatorError)) throw error;
    });
  });
}

async function readRecords(path: string) {
  let last = 1;
  const file = { path, encoding: 'utf-8', maxRows: 1000, notes: [] };
  for await (const batch of readTable(RECORD_TABLE, file)) {
    for (const { row, values, faults } of batch) {
      ok(row > last, 'rows come in order');
      ok(values.service_number || faults.length > 0, 'a good row has its key');
      for (const value of [...Object.values(values), ...faults.map(({ cause }) => cause)]) {
        assertStorable(value);
      }
      last = row;
    }
  }
}

export function importProperties(folder: Folder) {
  const named = (name: string) => (bytes: Buffer) => folder.write(name, bytes);
  const xlsx = fc.oneof(
    damaged(workbook({ Sheet: SAMPLE_ROWS })),
    damaged(Buffer.from(sheetXml(SAMPLE_ROWS))).map((xml) => workbook({ Sheet: String(xml) })),
  );
  const csv = damaged(Buffer.from(SAMPLE_LINES.join('\r\n')));
  return {
    cell: cellProperty(),
    csv: fileProperty(named('fuzz.csv'), csv, readRecords),
    xlsx: fileProperty(named('fuzz.xlsx'), xlsx, readRecords),
    json: fileProperty(named('fuzz.json'), damaged(sample('contract-terms.json')), (path) =>
      readJsonArray(path, 'utf-8'),
    ),
  };
}
