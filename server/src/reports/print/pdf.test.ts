import type { Report } from '@companion/core/api/reports';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Member } from '../../testing/client';
import { openOffice, type Office } from '../testing/office';
import { accepted, decide, filing, outcome, submit } from '../testing/requests';
import { monthsInWords } from './wording';

let office: Office;
beforeAll(async () => void (office = await openOffice()));
beforeEach(() => office.clearReports());
afterAll(() => office.close());

/** What a PDF reader finds in the printed report. */
async function print(reader: Member, { id }: Report) {
  const { headers, body } = await reader.get(`/reports/${id}/pdf`);
  expect(headers.get('content-type')).toBe('application/pdf');
  const pdf = await getDocumentProxy(new Uint8Array(body));
  const page = await pdf.getPage(1);
  return {
    text: (await extractText(pdf)).text.join(' ').replace(/\s+/g, ' '),
    pages: pdf.numPages,
    size: page.view.slice(2).map(Math.round),
    annotations: await page.getAnnotations(),
  };
}

test('a contract report prints in Ukrainian on one A4 page, for member and reviewer', async () => {
  const author = await office.signIn('id-only@example.org');
  const report = await decide(office.reviewer, await submit(author), 'approved', 'Вітаю');
  const printed = await print(author, report);

  expect(printed).toMatchObject({ pages: 1, size: [595, 842] });
  expect(printed.text).toMatch(
    new RegExp(
      [
        '^Командиру військової частини А0001 РАПОРТ Прошу укласти',
        'строком на 24 місяці',
        'Бойова медикиня військової частини А0001',
        "солдат Ївга ДЕМ'ЯНЕНКО 06.01.2027 Подано в електронній формі",
        'Рішення Погоджено 06.01.2027. Ґалаґан Ірина Петрівна. Коментар: Вітаю',
        'Історія',
        '06.01.2027 11:00 Подано',
      ].join('.*'),
    ),
  );
  expect(await print(office.reviewer, report)).toEqual(printed);
});

test('markup stays text, and every Ukrainian letter and apostrophe survives', async () => {
  const comment = `<a href="https://example.org">ґєїі ҐЄЇІ</a> **' ’ ʼ** (Tj) \\n &amp;`;
  const report = await submit(office.member, 'returnAfterLeave', { reason: `<b>${comment}` });
  const printed = await print(
    office.member,
    await decide(office.reviewer, report, 'rejected', comment),
  );
  expect(printed.text).toContain(`Причина залишення: <b>${comment}`);
  expect(printed.text).toContain(`Коментар: ${comment}`);
  expect(printed.annotations).toEqual([]);
});

test('the longest texts run on to further pages, and nothing is cut off', async () => {
  const report = await submit(office.member, 'corpsTransfer', { note: 'Ж'.repeat(2000) });
  const returned = await decide(office.reviewer, report, 'returned', 'Щ\n'.repeat(100));
  const { text, pages } = await print(office.member, returned);
  expect(text).toContain('військової частини А0002 (16 армійський корпус)');
  expect(text.match(/Ж/g)).toHaveLength(2000);
  expect(text.match(/Щ/g)).toHaveLength(200);
  expect(text).toContain(`сторінка ${pages} з ${pages}`);
});

test('a draft is not printed', async () => {
  const { id } = await accepted(office.member.post('/reports', filing('contract', {}, false)));
  expect(await outcome(office.member.get(`/reports/${id}/pdf`))).toBe('409 notSubmitted');
});

test.each([
  '1 місяць',
  '2 місяці',
  '5 місяців',
  '11 місяців',
  '14 місяців',
  '21 місяць',
  '24 місяці',
])('%s', (words) => expect(monthsInWords(parseInt(words))).toBe(words));

test('documents printed together keep their own text, whatever was printed before', async () => {
  // The font builds these Cyrillic letters from the Latin ones, which is how they first get loaded.
  await print(office.member, await submit(office.member, 'contract', { note: 'ї ј ѕ Ѕ Ј Ї' }));
  const notes = ['jJ sS ï', 'Zażółć', 'Ґ’ґ'];
  const authors = await Promise.all(
    notes.map((_, at) => office.enlist({ serviceNumber: `8${at}` })),
  );
  const printed = await Promise.all(
    authors.map(async (author, at) =>
      print(author, await submit(author, 'contract', { note: notes[at] })),
    ),
  );
  expect(printed.map(({ text }) => /повідомляю: (.*) Особистий/.exec(text)?.[1])).toEqual(notes);
});

test('printing has a hundredth of a sign-in’s flood limit', async () => {
  const reader = await office.signIn('member@example.org');
  const path = `/reports/${crypto.randomUUID()}/pdf`;
  const replies = await Promise.all(Array.from({ length: 61 }, () => reader.get(path)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await reader.get('/reports')).status).toBe(200);
});
