import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { auditLog } from '../../platform/tables';
import { copiesOf } from '../testing/longQueue';
import { openOffice, type Office } from '../testing/office';
import { accepted, decide, filing, recordOrder, submit } from '../testing/requests';
import { exportQueue } from './exportQueue';
import { textCell } from './textCell';

let office: Office;
beforeAll(async () => void (office = await openOffice()));
beforeEach(() => office.clearReports());
afterAll(() => office.close());

const rowsOf = (csv: Buffer | string, delimiter = ','): Record<string, string>[] =>
  parse(csv, { bom: true, columns: true, delimiter });

test('the export opens in a Ukrainian Excel, with numbers and users’ text kept as text', async () => {
  const note = '=HYPERLINK("x"); друге, "третє"\nчетверте';
  const filed = await submit(office.member, 'contract', { note });
  const approved = await decide(office.reviewer, filed, 'approved', '@усім');
  await accepted(recordOrder(office.reviewer, approved, { number: '12/3' }));

  const { headers, body } = await office.reviewer.get('/reports/export', {
    'accept-language': 'uk',
  });
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(body, ';')).toMatchObject([
    {
      'Реєстраційний номер': 'А0001-2027-1',
      Статус: 'Погоджено',
      ПІБ: 'Коваленко Олександр Миколайович',
      'Особистий номер': "'00100001",
      Телефон: "'+380 67 123 45 67",
      Місяців: '24',
      'Номер наказу': "'12/3",
      'Завершення контракту': '2029-02-16',
      'Причина або примітка': `'${note}`,
      'Коментар до рішення': "'@усім",
    },
  ]);
  const audited = await office.db
    .select()
    .from(auditLog)
    .where(eq(auditLog.action, 'reports exported'));
  expect(audited).toMatchObject([{ actor: '00100003', subject: 'А0001', details: { reports: 1 } }]);
});

test('a caller who names no language gets standard CSV', async () => {
  const note = 'перше; друге, "третє"';
  await submit(office.member, 'contract', { note });
  const { body } = await office.reviewer.get('/reports/export', { 'accept-language': '*' });
  expect(rowsOf(body)).toMatchObject([{ 'Причина або примітка': note }]);
});

test('it holds what the queue holds under the same filter, and nothing else', async () => {
  const { member, reviewer, outsideReviewer } = office;
  await decide(reviewer, await submit(member), 'approved');
  await submit(member, 'returnAfterLeave');
  await accepted(member.post('/reports', filing('corpsTransfer', {}, false)));
  for (const author of [reviewer, outsideReviewer, await office.enlist()]) await submit(author);

  const sizes = [];
  for (const filter of [
    '',
    'status=waiting&type=contract',
    'status=awaitingOrder',
    'q=Ковал',
    'status=draft',
  ]) {
    const { items } = (await reviewer.get(`/reports?scope=unit&${filter}`)).body;
    const rows = rowsOf((await reviewer.get(`/reports/export?${filter}`)).body);
    expect(items).toMatchObject(rows.map((row) => ({ registerNumber: row['Register number'] })));
    sizes.push(rows.length);
  }
  expect(sizes).toEqual([3, 1, 1, 2, 0]);
});

test('rows are read as the reader takes them, and a decision meanwhile drops or repeats none', async () => {
  const first = await submit(office.member);
  await office.db.execute(copiesOf(first.id, 1000));
  office.clock.advance(10_000);
  const last = await submit(office.member, 'corpsTransfer');
  const { id } = await office.recordOf('reviewer@example.org');

  const form = { language: 'en', delimiter: ',' } as const;
  let csv = '';
  for await (const chunk of await exportQueue(office.services, id, { status: 'all' }, form)) {
    if (!csv.includes('Заявник') && chunk.includes('Заявник')) {
      for (const report of [first, last]) await decide(office.reviewer, report, 'approved');
    }
    csv += chunk;
  }
  const rows = rowsOf(csv);
  expect(new Set(rows.map((row) => row['Register number'])).size).toBe(1002);
  expect([rows.length, rows[0].Status, rows[1001].Status]).toEqual([1002, 'Submitted', 'Approved']);
});

test.each([
  ['45-РС', '45-РС'],
  ['Командир 2 відділення', 'Командир 2 відділення'],
  ['007', "'007"],
  ['1-2', "'1-2"],
  ['1E5', "'1E5"],
  ['5 березня', "'5 березня"],
  ['true', "'true"],
  ['так,=1+1', "так,'=1+1"],
])('%s is written as %s', (text, cell) => expect(textCell(text)).toBe(cell));

test('no formula starts wherever a spreadsheet might start a cell', () => {
  const piece = fc.constantFrom(...'=+-@;,"\n\'а1 ');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => !/(^|[;,\n])"*[=+\-@]/.test(textCell(text))),
    { seed: 1, numRuns: 1000 },
  );
});
