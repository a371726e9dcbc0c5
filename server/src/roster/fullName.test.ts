import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCell } from '../imports/cells';
import { readFullName } from './fullName';

const split = (text: string) => Object.values(readCell(readFullName, text)!).join('|');

test.each([
  ['ЗРАЗКОВА Ірина Павлівна', 'Зразкова|Ірина|Павлівна'],
  ['Зразкова Ірина Павлівна', 'Зразкова|Ірина|Павлівна'],
  ['ЗРАЗКОВА ІРИНА ПАВЛІВНА', 'Зразкова|Ірина|Павлівна'],
  ['ЗРАЗКОВА,\nIрина', 'Зразкова|Ірина|'],
  ["ПРИКЛАД - ЛУК'ЯНЕЦЬ Остап Юрійович", "Приклад-Лук'янець|Остап|Юрійович"],
  ['ДЕМʼЯНЕНКО В’ЯЧЕСЛАВ', 'Демʼяненко|В’ячеслав|'],
  ["О'КОННОР Шон", "О'Коннор|Шон|"],
  ['МакДональд Анна-Марія', 'МакДональд|Анна-Марія|'],
  ['ДЕ ЗРАЗОК Марко', 'Де Зразок|Марко|'],
  ['ВИГАДОВ Ельдар Рустам огли', 'Вигадов|Ельдар|Рустам огли'],
  ['ВИГАДОВА ЛЕЙЛА РУСТАМ КИЗИ', 'Вигадова|Лейла|Рустам кизи'],
  ['ВИГАДОВ ЕЛЬДАР РУСТАМ-ОГЛИ', 'Вигадов|Ельдар|Рустам-огли'],
])('%j is %s', (text, parts) => {
  expect(split(text)).toBe(parts);
});

test.each([
  ['Де Зразок Марко Іванович', 'too many words'],
  ['ДЕ ЗРАЗОК МАРКО ІВАНОВИЧ', 'too many words'],
  ['ЗРАЗОК Марко Іванович Сокіл', 'too many words'],
  ['Марко ЗРАЗОК', 'two ways'],
  ['ЗРАЗОК МАРКО Іванович', 'two ways'],
  ['ЗРАЗОК МАРКО Ілліч', 'two ways'],
  ['Ірина Павлівна Зразкова', 'two ways'],
  ['МАРКО ІГОРЕВИЧ ЗРАЗОК', 'two ways'],
  ['ВИГАДОВ Рустам огли', 'two ways'],
  ['ЗРАЗОК', 'not a whole name'],
  ['Зразок М.І.', 'without initials'],
  ['Зразок М І', 'without initials'],
  ['ЗРАЗКОВА (УМОВНА) Ірина', 'without initials or notes'],
  [`${'Я'.repeat(40)} ${'Ю'.repeat(40)} Ірина`, 'longer than 60'],
])('%j is refused: %s', (text, cause) => {
  expect(() => split(text)).toThrow(cause);
});

test('a name with its surname in capitals splits back into its parts', () => {
  const word = fc
    .tuple(fc.constantFrom(...'БҐЄЇШ'), fc.stringMatching(/^[бдрнаеої]{1,8}('я)?$/))
    .map((letters) => letters.join(''));
  const words = (gap: string) =>
    fc.array(word, { minLength: 1, maxLength: 3 }).map((all) => all.join(gap));
  fc.assert(
    fc.property(fc.oneof(words(' '), words('-')), words('-'), word, (last, first, patronymic) => {
      const parts = split(`${last.toUpperCase()} ${first} ${patronymic}`);
      expect(parts).toBe(`${last}|${first}|${patronymic}`);
    }),
    { seed: 9 },
  );
});
