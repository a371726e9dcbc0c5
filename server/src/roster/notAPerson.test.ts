import { expect, test } from 'vitest';
import { tableReaders } from '../imports/testing/tableReaders';

const { read } = tableReaders();
const HEADER = 'Особистий номер;ПІБ;Звання;Посада;Дата народження;Примітка';
// What everyone is given must not turn a row into somebody's.
const readRow = (row: string) => read(`${HEADER}\n${row}`, { value: { last_name: 'Ґава' } });

test.each([
  ['7;УМОВНА Ганна;працівник ЗСУ;Діловод', 'civilian employees'],
  [';Умовна Г.І.;Працівниця;Діловод', 'civilian employees'],
  [';ВАКАНТ;солдат;Водій', 'vacant posts'],
  ['Вакант;;;Водій', 'vacant posts'],
  ['7;вакантна посада;;Водій', 'vacant posts'],
  ['-;;солдат;Водій', 'vacant posts'],
  [';;ВАКАНТ;Водій', 'vacant posts'],
  ['1 стрілецька рота', 'headings and totals'],
  ['Управління;;;;;', 'headings and totals'],
  [';2 взвод', 'headings and totals'],
  [';;;;;Всього за списком: 5', 'headings and totals'],
])('%j is skipped among the %s', async (row, kind) => {
  const { good, faults, notes } = await readRow(row);
  expect([good, faults]).toEqual([[], []]);
  expect(notes).toContain(`Skipped ${kind} of table.csv: 1 (row 2).`);
});

test.each([
  [';ЗРАЗОК Марко;солдат', 'service_number: is empty'],
  [';;солдат;Водій;15.03.1994', 'service_number: is empty'],
  ['ВАКАНТ;ЗРАЗОК Марко;солдат', 'marks a vacant post'],
  ['7;ЗРАЗОК Марко;ВАКАНТ', 'is not a rank'],
  ['7,ЗРАЗОК Марко,солдат', 'letters, digits'],
  ['"7\tЗРАЗОК Марко\t15.03.1994"', 'letters, digits'],
  ['zrazok@example.org', 'letters, digits'],
  ['1.23E+11', 'rounded by a spreadsheet'],
  [';;;;;12', 'service_number: is empty'],
])('%j stays a bad row', async (row, cause) => {
  expect((await readRow(row)).faults).toEqual([expect.stringContaining(cause)]);
});

test.each(['00100001', 'АВ-123456'])('the bare number %s is a person’s', async (number) => {
  expect((await readRow(number)).good).toMatchObject([{ service_number: number }]);
});

test('in a list of changes, a row that has lost its number is no vacant post', async () => {
  const { faults } = await read('service_number,document_status,role\n,revoked,member');
  expect(faults).toEqual(['2, column service_number: is empty']);
});
