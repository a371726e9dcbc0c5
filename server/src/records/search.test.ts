import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchTextOf, searchWordsOf } from './search';

function finds(typed: string, name: string, serviceNumber = 'АВ-100/25'): boolean {
  const [lastName = '', firstName = '', patronymic = null] = name.split(' ');
  const words = searchTextOf({ lastName, firstName, patronymic, serviceNumber }).split(' ');
  return searchWordsOf(typed).every((start) => words.some((word) => word.startsWith(start)));
}

test.each([
  ['Коваленко Олександр Миколайович', 'Коваленко О.М.|О. М. Коваленко|коваленко о м|Олександр К.'],
  ['Коваленко Олександр Миколайович', 'KOBAЛEHKO|Ковале\u0301нко|Кова\u00ADленко|Коваленко,100'],
  ['Ґалаґан Ірина Петрівна', 'Галаган|ґалаган|Iрина Петрiвна|Галаган I.П.'],
  ['Галаган Ірина', 'Ґалаґан І.'],
  ["Дем'яненко Ївга Євгеніївна", 'Дем’ян|демʼян|дем`ян|дем"ян|демян|Івга Евгеніівна'],
  ['Нечуй-Левицький Іван', 'левиц|нечуй-лев|Нечуй – Левицький'],
  ['O’Brien Patrick', "o'brien|OBRIEN pat"],
  ['Новак Іван', 'ab-100/25|АВ 100|ав100|00/2|25|№ 100'],
])('%s is found by %s', (name, forms) => {
  expect(forms.split('|').filter((typed) => !finds(typed, name))).toEqual([]);
});

test.each([
  ['Коваленко Марія Олегівна', 'Коваленко О.М.'],
  ['Мельник Олег Петрович', 'Мельник О.М.'],
  ['Коваленко Олександр', 'валенко'],
  ['Новак Іван', '25/100'],
  ['Новак Іван', '%'],
])('%s is not found by %s', (name, typed) => {
  expect(finds(typed, name)).toBe(false);
});

test('whatever is typed gives words that are safe in a query', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (typed) => {
      for (const word of searchWordsOf(typed)) expect(word).toMatch(/^[\p{L}\p{N}.-]+$/u);
    }),
    { seed: 13, numRuns: 500 },
  );
});
