import { expect, test } from 'vitest';
import { readCell } from '../imports/cells';
import { RECORD_TABLE, UNIT_COLUMNS } from './columns';

const COLUMNS = { ...UNIT_COLUMNS, ...RECORD_TABLE.columns };
const read = (column: keyof typeof COLUMNS, text: string) =>
  readCell<unknown>(COLUMNS[column].read, text);

test.each([
  ['service_number', ' ab-0 01\u200B', 'АВ-001'],
  ['service_number', '="00100001"', '00100001'],
  ['service_number', "'00100001", '00100001'],
  ['email', ' Ivan@Example.ORG\u00A0', 'ivan@example.org'],
  ['unit_code', 'в/ч A-0001', 'А0001'],
  ['last_name', 'Демʼяненко', 'Демʼяненко'],
  ['last_name', 'Kовалeнко-Smith', 'Коваленко-Smith'],
  ['first_name', 'Андріи\u0306', 'Андрій'],
  ['first_name', 'Max', 'Max'],
  ['rank', 'ШТАБ СЕРЖАНТ', 8],
  ['rank', 'старшина 2 статті', 104],
  ['rank', '107', 107],
  ['contract_end', 'до оголошення демобілізації', 'open'],
  ['contract_end', 'До демобілізації.', 'open'],
  ['contract_end', 'до закінчення\nособливого періоду', 'open'],
  ['contract_end', 'open', 'open'],
  ['role', 'Reviewer', 'reviewer'],
  ['document_status', 'Анульовано', 'revoked'],
  ['corps', '16-й армійський корпус', 16],
] as const)('%s %j is read as %j', (column, text, value) => {
  expect(read(column, text)).toBe(value);
});

test.each([
  ['service_number', '1.23E+11', 'rounded by a spreadsheet'],
  ['service_number', '1,23E+11', 'rounded by a spreadsheet'],
  ['service_number', '100001.0', 'letters, digits'],
  ['service_number', 'Ü100001', 'letters, digits'],
  ['defender_id_number', '1E+11', 'rounded by a spreadsheet'],
  ['email', 'Ivan ivan@example.org', 'not one email address'],
  ['email', 'a@example.org;b@example.org', 'not one email address'],
  ['email', 'іvan@example.org', 'Cyrillic'],
  ['last_name', 'Дем?яненко', 'lost in saving'],
  ['last_name', '1994-03-15', 'no letters'],
  ['last_name', 'я'.repeat(61), 'longer than 60'],
  ['position', '#ЗНАЧ!', 'spreadsheet error'],
  ['position', 'Водій\0', 'damaged'],
  ['unit_code', '-в/ч', 'letters and digits'],
  ['rank', '1.2', 'not a rank'],
  ['service_number', 'новий 9000000001', 'a word beside the number'],
  ['service_number', 'ВАКАНТ', 'vacant post'],
  ['contract_end', 'до перемоги', 'not a date'],
  ['defender_id_valid_until', 'до демобілізації', 'not a date'],
  ['role', 'admin', 'member, reviewer or editor'],
  ['document_status', 'недійсний', 'valid, suspended or revoked'],
  ['corps', '16/19', 'not the number of a corps'],
] as const)('%s %j is refused: %s', (column, text, cause) => {
  expect(() => read(column, text)).toThrow(cause);
});

test('a run of combining marks is cut, also where invisible characters part it', () => {
  expect(read('position', `x${'\u0301\u200B'.repeat(900)}`)).toBe(`x${'\u0301'.repeat(4)}`);
});

test('every column refuses an overlong cell before tidying could shorten it', () => {
  const marks = `a${'\u0301\u0323'.repeat(250_000)}`;
  for (const column of Object.keys(COLUMNS) as (keyof typeof COLUMNS)[]) {
    expect(() => read(column, marks)).toThrow('longer than 2000');
  }
});
