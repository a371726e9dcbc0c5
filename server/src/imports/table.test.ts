import { truncateSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_CSV_BYTES } from './csv';
import { CHART, sheetXml } from './testing/files';
import { tableReaders } from './testing/tableReaders';
import { MAX_WORKBOOK_BYTES } from './workbook';

const { folder, readPath, read, readSheets } = tableReaders();

const ONE_ROW = [{ row: 2, service_number: '007', last_name: 'Ґава' }];
const TEXT = 'service_number,last_name\n007,Ґава\n';
const IN_WINDOWS_1251 = Buffer.from('service_number,last_name\n007,\xA5\xE0\xE2\xE0', 'latin1');

describe('CSV', () => {
  test.each([',', ';', '\t'])(
    'is read as an office saves it, with %j between cells',
    async (gap) => {
      const lines = [
        'Список особового складу "А0001", станом на 01.01.2027',
        '',
        '№| ОСОБИСТИЙ  НОМЕР |Ім’я|"Дата\nнародження"|Звання|Посада|Примітка',
        '1|2|3|4|5|6|7||',
        '1| аб 007 |Iгор|15.03.1994|Cтарший  Солдат|"Водій, електрик; ""Мотор"""|будь-що',
        '||||||',
        '2|008|В’ячеслав|-|Major|Оператор "Лелеки"',
      ];
      const { good, faults, notes } = await read(lines.join('\r\n').replaceAll('|', gap));
      expect(faults).toEqual([]);
      expect(good).toEqual([
        {
          row: 5,
          service_number: 'АБ007',
          first_name: 'Ігор',
          birth_date: '1994-03-15',
          rank: 3,
          position: 'Водій, електрик; "Мотор"',
        },
        {
          row: 7,
          service_number: '008',
          first_name: 'В’ячеслав',
          rank: 16,
          position: 'Оператор "Лелеки"',
        },
      ]);
      expect(notes).toEqual(['Ignored columns of table.csv: "№", "Примітка".']);
    },
  );

  test('is UTF-8 unless a byte-order mark or the option says otherwise', async () => {
    expect((await read(Buffer.from(`\uFEFF${TEXT}`, 'utf16le'))).good).toEqual(ONE_ROW);
    expect((await read(`\uFEFF${TEXT}`, { encoding: 'windows-1251' })).good).toEqual(ONE_ROW);
    expect((await read(IN_WINDOWS_1251, { encoding: 'windows-1251' })).good).toEqual(ONE_ROW);
    await expect(read(IN_WINDOWS_1251)).rejects.toThrow('--encoding windows-1251');
    expect((await read(TEXT, { encoding: 'windows-1251' })).faults[0]).toContain('wrong encoding');
  });

  test('keeps every letter across the pieces in which it is read', async () => {
    const lines = Array.from({ length: 20_000 }, (_, index) => `${index},Ґалаґан-Їжак`);
    const { good } = await read(['service_number,last_name', ...lines].join('\r\n'));
    expect(good).toEqual(
      lines.map((_, at) => ({ row: at + 2, service_number: `${at}`, last_name: 'Ґалаґан-Їжак' })),
    );
  });

  test('drops the quotes around a cell even with spaces around them', async () => {
    const { good } = await read(
      '"service_number" , "last_name" ,position,issuer\n"007" , "Ґава" ,"Лелека" оператор,"""А"""',
    );
    expect(good).toEqual([{ ...ONE_ROW[0], position: '"Лелека" оператор', issuer: '"А"' }]);
  });

  test.each(['service_number,last_name', 'Особистий номер,Прізвище,'])(
    'skips the header where two files were joined: %s',
    async (header) => {
      const { good, faults } = await read(`${TEXT}${header}\n008,Сова`);
      expect([good.map(({ row }) => row), faults]).toEqual([[2, 4], []]);
    },
  );

  test('takes a word for nothing as an empty cell, in any case', async () => {
    const words = ['НЕМАЄ', 'Відсутнє', 'н/д', 'N/a', 'null', '—', 'Null'];
    const { good } = await read(['service_number,patronymic', ...words].join('\n7,'));
    expect(good.flatMap(({ patronymic }) => patronymic ?? [])).toEqual(['Null']);
  });

  test('never lets a stray comma or quote move a value to another column or person', async () => {
    const header = 'service_number,position,issuer';
    const { good, faults } = await read(
      `${header}\n1,Водій, електрик,МОУ\n2,"Стрілець,МОУ\n3,Водій",МОУ\n4,Кухар,МОУ`,
    );
    expect(faults).toEqual([
      expect.stringMatching(/^2: has more cells than the header/),
      '3: has a stray quote that swallows the next row',
    ]);
    expect(good.map(({ service_number }) => service_number)).toEqual(['4']);
    await expect(read(`${header}\n1,a,b\n2,"c,d\n3,e,f`)).rejects.toThrow(
      'row 3: a quote is never closed',
    );
  });

  test.each([
    ['', 'has no header'],
    ['name,age\nIvan,30', 'must name service_number (Особистий номер)'],
    ['service_number,rank,Звання\n1,2,3', 'row 1: the header has column rank twice'],
    [`${TEXT}service_number,first_name\n008,Іван`, 'row 3: a second header has other columns'],
    [`service_number,position\n1,${'я'.repeat(100_000)}`, 'longer than 100000 bytes'],
  ])('names what is wrong with a whole file (%#)', async (content, cause) => {
    await expect(read(content)).rejects.toThrow(cause);
  });
});

describe('XLSX', () => {
  const header = ['Особистий номер', 'Дата народження', 'Звання', 'По батькові'];

  test('is read from the one sheet that has the table, with its rows’ own numbers', async () => {
    const { good } = await readSheets({
      Cover: [['Таємно']],
      Chart: CHART,
      List: [['Список'], [], header, [], ['007', { day: 34408 }, 3]],
    });
    expect(good).toEqual([{ row: 5, service_number: '007', birth_date: '1994-03-15', rank: 3 }]);
  });

  test('refuses a cell that the spreadsheet has changed', async () => {
    const { faults } = await readSheets({
      List: [
        header,
        [7],
        ['008', null, null, { error: '#N/A' }],
        ['009', null, null, { day: 1e4 }],
        ['010', null, { xml: '<f>C2</f><v></v>' }],
        ['011', null, { type: 'str', xml: '<f>""</f><v></v>' }],
      ],
    });
    expect(faults).toEqual([
      expect.stringMatching(/^2, column service_number: "7" is stored as a number/),
      '3, column patronymic: "#N/A" is a spreadsheet error, not a value',
      expect.stringMatching(/^4, column patronymic: .* turned into a date/),
      expect.stringMatching(/^5, column rank: "#UNCALCULATED!"/),
    ]);
  });

  test('gives a merged cell to every row that it covers', async () => {
    const rows = [header, [], ['007', null, 3], ['008'], [], ['009'], ['010']];
    const List = sheetXml(rows, ['A1:A2', 'A4:A5', 'C3:C6']);
    const { good, faults } = await readSheets({ Cover: sheetXml([['Таємно']], ['A3:A7']), List });
    expect(faults).toEqual([]);
    expect(good).toEqual([
      { row: 3, service_number: '007', rank: 3 },
      { row: 4, service_number: '008', rank: 3 },
      { row: 6, service_number: '009', rank: 3 },
      { row: 7, service_number: '010' },
    ]);
  });

  test.each([
    ['date1904="false"', { day: 34408 }],
    ['date1904="1"', { day: 32946 }],
    ['date1904="true"', { day: 32946 }],
    ['', { type: 'd', xml: '<v>1994-03-15</v>' }],
    ['', { type: 'd', xml: '<v>1994-03-15T00:00:00</v>' }],
  ])('gives the date that the spreadsheet shows, in Kyiv too: %s %j', async (properties, cell) => {
    vi.stubEnv('TZ', 'Europe/Kyiv');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { good } = await readSheets({ List: [header, ['007', cell]] }, properties);
    expect(good).toMatchObject([{ birth_date: '1994-03-15' }]);
  });

  test('does not choose between sheets', async () => {
    await expect(readSheets({ Serving: [header], Left: [header] })).rejects.toThrow(
      'several sheets: "Serving", "Left"',
    );
  });

  test.each(['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', '<row r="999999999"></row>'])(
    'refuses a small file that would fill the memory (%#)',
    async (row) => {
      const List = `<worksheet><sheetData>${row}</sheetData></worksheet>`;
      await expect(readSheets({ List })).rejects.toThrow('Save the sheet as CSV');
    },
  );

  test('names a file that is not a workbook', async () => {
    await expect(readPath(folder.write('text.xlsx', TEXT))).rejects.toThrow('read as XLSX');
    await expect(readPath(folder.write('old.xls', TEXT))).rejects.toThrow('not CSV or XLSX');
  });
});

test('a file past a limit, or absent, is refused', async () => {
  for (const [name, limit] of [
    ['huge.csv', MAX_CSV_BYTES],
    ['huge.xlsx', MAX_WORKBOOK_BYTES],
  ] as const) {
    const path = folder.write(name, '');
    truncateSync(path, limit + 1);
    await expect(readPath(path)).rejects.toThrow(`over the limit of ${limit / 1e6} MB`);
  }
  // A spreadsheet also saves the empty rows that were only ever formatted.
  const long = folder.write('long.csv', `${TEXT}008,Сова\n,\n,\n`);
  expect((await readPath(long, { maxRows: 2 })).good).toHaveLength(2);
  await expect(readPath(long, { maxRows: 1 })).rejects.toThrow('of 1 rows');
  await expect(readPath(`${folder.path}/absent.csv`)).rejects.toThrow('does not exist');
  await expect(readPath(folder.path)).rejects.toThrow('not a file');
});
