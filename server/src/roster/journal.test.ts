import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { workbook } from '../imports/testing/files';
import { fieldFile, IMPORT_JOURNAL, JOURNAL } from './testing/journal';
import { NEW_RECORD_HEADER, newRecord, openRegistry } from './testing/registry';

const registry = openRegistry();
const { change, exported, importLines } = registry;
const { command, sheet, key, values } = JOURNAL;
const importJournal = () => registry.server.run(...IMPORT_JOURNAL);

describe('a unit’s journal', () => {
  test.each([
    ['no option', [], /"1. ШПО", "2. Виключені".*--sheet.*--column.*"ІПН"/s],
    ['no sheet', [...key, ...values], /"1. ШПО", "2. Виключені".*--sheet/],
    ['a wrong sheet', ['--sheet', 'ШПО'], /no sheet "ШПО".*"Титул", "1. ШПО", "2. Виключені"/],
    ['no key', [...sheet, ...values], /row 4 are: "№ з\/п".*"ІПН".*--column service_number=/s],
    ['no unit', [...sheet, ...key], /row 7, column unit_code.*"ІПН".*--value unit_code=/s],
    ['an unknown field', ['--column', 'ІПН=service_number'], /one of: service_number, email/],
    ['one number for all', ['--value', 'service_number=1'], /one of: email/],
    ['a field given twice', [...values, ...values], /unit_code is given twice/],
    ['a bad value', ['--value', 'document_status=ok'], /must be valid, suspended or revoked/],
  ])('with %s saves nothing, and names the remedy', async (_, options, message) => {
    const before = await exported();
    const { code, stderr } = await registry.server.run(...command, ...options);
    expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
    expect(await exported()).toBe(before);
  });

  test('gives its five people, counts the other rows, and changes nothing again', async () => {
    const { stdout } = await importJournal();
    expect(stdout.split('\n')).toEqual(
      expect.arrayContaining([
        'Imported records: 5 added, 0 changed, 0 unchanged.',
        'Skipped headings and totals of journal.xlsx: 3 (rows 6, 10, 17).',
        'Skipped civilian employees of journal.xlsx: 1 (row 9).',
        'Skipped vacant posts of journal.xlsx: 2 (rows 12, 14).',
        'Records with no email address, which cannot sign in: 1.',
      ]),
    );
    const all = await exported();
    expect(all.replace(/^001.*\n/gm, '')).toBe(
      readFileSync(fieldFile('journal.expected.csv'), 'utf8'),
    );
    expect((await importJournal()).stdout).toContain('0 added, 0 changed, 5 unchanged');
    expect(await change(all)).toContain('0 added, 0 changed');
  });

  test('puts a doctor’s own rank on her card and in her verdict', async () => {
    await importJournal();
    const { guest, clock, signIn } = registry.server;
    const doctor = await signIn('zrazkova@example.org');
    expect((await doctor.get('/document')).body.rank).toBe('Captain (Medical Service)');
    const code = await (await doctor.fetchPass())(clock.now());
    expect((await guest.post('/qr-verify', { code })).body.holder.rankId).toBe(215);
  });

  test('keeps a person with no address, who signs in once they have one', async () => {
    await importJournal();
    await change('service_number,email', '9000000006,vygadov@example.org');
    expect((await importJournal()).stdout).not.toContain('no email address');
    const member = await registry.server.signIn('vygadov@example.org');
    expect((await member.get('/me')).body.fullName).toBe('Вигадов Ельдар Рустам огли');
  });
});

test('a contract goes from an end date to none and back, and an empty cell leaves either', async () => {
  const { number, member } = await registry.enlist();
  for (const [cell, contractEnd, contractOpenEnded] of [
    ['01.02.2030', '2030-02-01', false],
    ['до демобілізації', null, true],
    ['', null, true],
    ['01.02.2031', '2031-02-01', false],
  ]) {
    await change('service_number,contract_end,position', `${number},${cell},Водій ${cell}`);
    expect((await member.get('/me')).body).toMatchObject({ contractEnd, contractOpenEnded });
  }
});

test('--value fills only the empty cells, even in a bare list of numbers', async () => {
  await change(NEW_RECORD_HEADER, newRecord('41'), newRecord('42'));
  await importLines(
    'records',
    ['service_number,position', '41,-', '42,Кухар'],
    '--value',
    'position=Водій',
  );
  await importLines('records', ['service_number', '42'], '--value', 'rank=ст. солд.');
  const records = ['n41@example.org', 'n42@example.org'].map(registry.server.recordOf);
  expect(await Promise.all(records)).toMatchObject([
    { position: 'Водій', rankId: 2 },
    { position: 'Кухар', rankId: 3 },
  ]);
});

test('units take --sheet and --column too', async () => {
  const header = ['Шифр', 'Назва'];
  const sheets = { Old: [header, ['Т1', 'Стара']], New: [header, ['Т2', 'Нова'], ['Т3', 'Інша']] };
  const file = registry.folder.write('units.xlsx', workbook(sheets));
  const options = ['--sheet', 'new', '--column', 'code=Шифр'];
  expect((await registry.server.run('import', 'units', file, ...options)).stdout).toContain(
    '2 added',
  );
});

describe('a stored person under a new number', () => {
  const underTaxNumber = (email: string) =>
    `3600000001,${email},Новак,Іван,01.02.2000,солдат,А0001`;

  test('is a bad row, by their present address or a former one', async () => {
    await change(NEW_RECORD_HEADER, newRecord('51'));
    await change('service_number,email', '51,moved@example.org');
    for (const email of ['moved@example.org', 'n51@example.org']) {
      const { stderr } = await importLines('records', [NEW_RECORD_HEADER, underTaxNumber(email)]);
      expect(stderr).toContain(
        'row 2, column service_number: "3600000001" has the address and birth date of "51"',
      );
    }
  });

  test('is a bad row also when the address comes later', async () => {
    await change(NEW_RECORD_HEADER, newRecord('52'), underTaxNumber(''));
    const later = await importLines('records', [
      'service_number,email',
      '3600000001,n52@example.org',
    ]);
    expect(later.stderr).toContain('has the address and birth date of "52"');
  });

  test('is a bad row also when both numbers are new', async () => {
    const lines = [NEW_RECORD_HEADER, newRecord('55'), newRecord('55').replace('55', '550')];
    const { stderr } = await importLines('records', lines);
    expect(stderr).toContain('"55" has the address and birth date of row 3');
    expect(stderr).toContain('"550" has the address and birth date of row 2');
  });

  test('is not a relative who shares their mailbox', async () => {
    await change(NEW_RECORD_HEADER, newRecord('53'));
    const father = '54,n53@example.org,Новак,Петро,03.04.1975,солдат,А0001';
    expect(await change(NEW_RECORD_HEADER, father)).toContain('1 added');
  });
});
