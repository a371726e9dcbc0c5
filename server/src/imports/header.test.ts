import { describe, expect, test } from 'vitest';
import { sheetXml } from './testing/files';
import { tableReaders } from './testing/tableReaders';

const { read, readSheets } = tableReaders();

/** The one person under these further headers. */
async function personUnder(headers: string, cells: string, column?: Record<string, string>) {
  const { good, faults } = await read(`Особистий номер;${headers}\n7;${cells}`, { column });
  expect(faults).toEqual([]);
  const { row, service_number, ...person } = good[0];
  return person;
}

const NAME = { last_name: 'Ґава', first_name: 'Іван', patronymic: 'Ілліч' };

describe('a header is found', () => {
  test.each([
    ['ПІБ', 'Ґава Іван Ілліч', NAME],
    ['П.І.Б.', 'Ґава Іван Ілліч', NAME],
    ['Прізвище, ім’я, по батькові', 'Ґава Іван Ілліч', NAME],
    ['Звання *', 'майор', { rank: 16 }],
    ['"Дата\r\nнаро-\nдження"', '15.03.1994', { birth_date: '1994-03-15' }],
    ['Дата народження (дд.мм.рррр)*', '15.03.1994', { birth_date: '1994-03-15' }],
    ['По батькові [за наявності]', 'Ілліч', { patronymic: 'Ілліч' }],
    ['Військове звання', 'майор', { rank: 16 }],
    ['E-mail', 'a@example.org', { email: 'a@example.org' }],
    ['в/ч', 'А0001', { unit_code: 'А0001' }],
    ['Дата закінчення контракту', '01.02.2030', { contract_end: '2030-02-01' }],
    ['Примітка;Звання;Примітка', 'а;майор;б', { rank: 16 }],
  ])('as %j', async (headers, cells, person) => {
    expect(await personUnder(headers, cells)).toEqual(person);
  });

  test('across the carriage return that Excel spells out', async () => {
    const List = [
      ['Особистий_x000D_\nномер', 'Звання'],
      ['7', 'майор'],
    ];
    expect((await readSheets({ List })).good).toMatchObject([{ rank: 16 }]);
  });

  const person = { service_number: '7', last_name: 'Ґава', first_name: 'Іван', rank: 16 };

  test.each([
    ['Облік;Персональні дані;;Служба', "Особистий номер;Прізвище;Ім'я;Звання"],
    ['Облік;ПІБ;;Звання', "Особистий номер;Прізвище;Ім'я;"],
    ['Особистий номер;ПІБ;;Звання', ";Прізвище;Ім'я;"],
  ])('under the group titles %j, on every page', async (upper, lower) => {
    const page = [upper, lower, '7;Ґава;Іван;майор'];
    const { good, faults } = await read([...page, ...page].join('\n'));
    expect([good, faults]).toEqual([[3, 6].map((row) => ({ row, ...person })), []]);
  });

  test('under group titles, where the other titles are merged down', async () => {
    const rows = [
      ['Особистий номер', 'ПІБ', null, 'Звання'],
      [null, 'Прізвище', "Ім'я"],
      ['7', 'Ґава', 'Іван', 'майор'],
    ];
    const { good } = await readSheets({ List: sheetXml(rows, ['A1:A2', 'B1:C1', 'D1:D2']) });
    expect(good).toEqual([{ row: 3, ...person }]);
  });
});

test.each(['4;3;2;1', '1;2;5;6', '1;2;3;нова'])(
  'the column numbers %s are skipped',
  async (row) => {
    const { good, faults } = await read(`Особистий номер;ПІБ;Звання;Примітка\n${row}\n7;;16;3`);
    expect([good, faults]).toEqual([[{ row: 3, service_number: '7', rank: 16 }], []]);
  },
);

describe('of two columns for one field', () => {
  test.each([
    ['Військове звання;Звання', 'солдат;майор', { rank: 16 }],
    ['Звання (2022);Звання', 'солдат;майор', { rank: 16 }],
    ["ПІБ;Прізвище;Ім'я", 'Сова О.;Ґава;Іван', { last_name: 'Ґава', first_name: 'Іван' }],
    ['ПІБ;Прізвище', 'Сова Іван Ілліч;Ґава', NAME],
    ['E-mail;Електронна пошта', 'a@example.org;b@example.org', { email: 'b@example.org' }],
  ])('the field’s own header wins: %s', async (headers, cells, person) => {
    expect(await personUnder(headers, cells)).toEqual(person);
  });

  test('two synonyms need --column', async () => {
    const table = ['Військове звання;Фактичне звання', 'солдат;майор'] as const;
    await expect(personUnder(...table)).rejects.toThrow(
      /row 1: .*"Військове звання" and "Фактичне звання".*--column rank=/,
    );
    expect(await personUnder(...table, { rank: 'фактичне звання' })).toEqual({ rank: 16 });
  });

  test.each([
    ['П.І.Б.', "Прізвище, ім'я, по батькові"],
    ['E-mail', 'Ел. пошта'],
  ])('%s does not win over %s', async (one, other) => {
    await expect(personUnder(`${one};${other}`, ';')).rejects.toThrow(`"${one}" and "${other}"`);
  });

  test.each(['ШПК', 'Звання (ШПК)', 'Військове звання (за штатом)'])(
    '%s is never the person’s rank',
    async (header) => {
      expect(await personUnder(`Посада;${header}`, 'Водій;майор')).toEqual({ position: 'Водій' });
    },
  );

  test('nor is the first of two under a group title', async () => {
    const lines = [
      'Особистий номер;Посада;Звання;',
      ';;за штатом;фактичне',
      '7;Водій;майор;солдат',
    ];
    expect((await read(lines.join('\n'))).good).toEqual([
      { row: 3, service_number: '7', position: 'Водій' },
    ]);
    const { good } = await read(lines.join('\n'), { column: { rank: 'фактичне' } });
    expect(good).toMatchObject([{ rank: 2 }]);
  });
});

describe('a column on a relative, the post or another unit is ignored', () => {
  test.each([
    'E-mail (дружини)',
    'Дата народження (дитини)',
    'ПІБ (матері)',
    'в/ч (звідки прибув)',
  ])('by its note: %s', async (header) => {
    expect(await personUnder(`Посада;${header}`, 'Водій;А0002')).toEqual({ position: 'Водій' });
  });

  const lines = [
    ';За штатом;;За списком;;Звідки прибув;;Відомості про близьких родичів;',
    'Особистий номер;Посада;Звання;Військове звання;ПІБ;в/ч;Посада;ПІБ;E-mail',
    '7;Водій;майор;солдат;Ґава Іван Ілліч;А0002;Кухар;Ґава Ольга;wife@example.org',
  ].join('\n');

  test('by its group title, unless --column names it', async () => {
    const person = { row: 3, service_number: '7', position: 'Водій', rank: 2, ...NAME };
    expect((await read(lines)).good).toEqual([person]);
    const { good } = await read(lines, { column: { unit_code: 'в/ч' } });
    expect(good).toEqual([{ ...person, unit_code: 'А0002' }]);
  });

  test('but not by the title of the table', async () => {
    const title = 'Список за штатом, з відомостями про родичів';
    const { good } = await read(`${title}\nОсобистий номер;Звання;ПІБ\n7;майор;Ґава Іван Ілліч`);
    expect(good).toMatchObject([{ rank: 16, ...NAME }]);
  });
});

describe('--column', () => {
  test.each([
    ['Звання;Чин (новий)', 'солдат;майор', { rank: 'Чин' }, { rank: 16 }],
    ['Роль', 'Водій', { position: 'Роль' }, { position: 'Водій' }],
    ["Прізвище;Ім'я;Хто", 'Сова;Лев;Ґава Іван Ілліч', { full_name: 'Хто' }, NAME],
    ['в/ч;Звання', 'звідки прибув;майор', { unit_code: '' }, { rank: 16 }],
  ])('outranks any header: %s', async (headers, cells, column, person) => {
    expect(await personUnder(headers, cells, column)).toEqual(person);
  });

  test('that names no header is refused, with those that there are', async () => {
    await expect(personUnder('Звання;Пошта', 'майор;', { email: 'Скринька' })).rejects.toThrow(
      /"Скринька".*"Особистий номер", "Звання", "Пошта"/,
    );
  });

  test('is offered when the key is not found', async () => {
    await expect(read('Список, станом на 1 січня\nІПН;ПІБ;Звання;Позивний')).rejects.toThrow(
      /row 2 are: "ІПН", "ПІБ", "Звання", "Позивний".\n.*--column service_number=/,
    );
  });
});

test('a sheet is not passed over for naming its key otherwise', async () => {
  const sheets = {
    Serving: [['ІПН', 'ПІБ', 'Звання', 'Посада']],
    Left: [['Особистий номер', 'ПІБ']],
  };
  await expect(readSheets(sheets)).rejects.toThrow(/"Serving", "Left".*--sheet/);
});
