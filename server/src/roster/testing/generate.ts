import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { RANKS } from '@companion/core/people/ranks';

const LAST_NAMES = ['Коваленко', 'Дем’яненко', 'Ґалаґан', 'Нечуй-Левицький', 'Бондар', 'Шевчук'];
const FIRST_NAMES = ['Олександр', 'В’ячеслав', 'Тарас', 'Юрій', 'Євген', 'Андрій', 'Ігор'];
const PATRONYMICS = ['Миколайович', 'Іванович', 'Володимирович', 'Олегович', 'Петрович'];
const POSITIONS = ['Стрілець', 'Командир відділення', 'Водій, електрик', 'Оператор БпЛА'];
// Coprime to 10⁸, so the numbers are distinct and in no order.
const SCATTER = 48_271_813;

const pick = <Item>(items: readonly Item[], index: number) => items[index % items.length];
const day = (from: number, span: number, index: number) =>
  new Date(Date.UTC(from, 0, 1 + ((index * 7919) % span))).toISOString().slice(0, 10);

const unitCodeOf = (unit: number) => `Т${String(unit).padStart(4, '0')}`;

/** The same invented person for the same index. */
export function inventPerson(index: number, unitCount: number) {
  const hasId = index % 3 === 0;
  return {
    serviceNumber: `7${String((index * SCATTER) % 1e8).padStart(8, '0')}`,
    email: `member${index}@example.org`,
    lastName: pick(LAST_NAMES, index),
    firstName: pick(FIRST_NAMES, index),
    patronymic: pick(PATRONYMICS, index),
    birthDate: day(1968, 14_000, index),
    rank: pick(RANKS, index),
    position: pick(POSITIONS, index),
    unitCode: unitCodeOf(index % unitCount),
    role: index < 2 * unitCount ? 'reviewer' : 'member',
    issuer: 'Міністерство оборони України',
    defenderIdNumber: hasId ? `D-${index}` : '',
    defenderIdValidUntil: hasId ? '2035-12-31' : '',
    contractEnd: index % 2 === 0 ? day(2027, 1500, index) : '',
  };
}

export async function writeLines(
  path: string,
  header: string,
  count: number,
  lineOf: (index: number) => string,
) {
  function* chunks() {
    yield `${header}\n`;
    for (let start = 0; start < count; start += 1000) {
      const length = Math.min(1000, count - start);
      yield Array.from({ length }, (_, offset) => `${lineOf(start + offset)}\n`).join('');
    }
  }
  await pipeline(chunks, createWriteStream(path));
  return path;
}

export function writeUnits(path: string, count: number) {
  return writeLines(path, 'code,name', count, (unit) => `${unitCodeOf(unit)},Бригада ${unit}`);
}

/** As an office writes them: dotted dates and ranks by name. */
export function writeRecords(path: string, count: number, unitCount: number) {
  const header =
    'service_number,email,last_name,first_name,patronymic,birth_date,rank,position,unit_code,' +
    'role,issuer,document_status,defender_id_number,defender_id_valid_until,contract_end';
  const dotted = (date: string) => date.split('-').reverse().join('.');
  return writeLines(path, header, count, (index) => {
    const person = inventPerson(index, unitCount);
    return [
      [person.serviceNumber, person.email, person.lastName, person.firstName, person.patronymic],
      [dotted(person.birthDate), person.rank.uk, `"${person.position}"`, person.unitCode],
      [person.role, person.issuer, 'valid', person.defenderIdNumber],
      [dotted(person.defenderIdValidUntil), dotted(person.contractEnd)],
    ].join();
  });
}
