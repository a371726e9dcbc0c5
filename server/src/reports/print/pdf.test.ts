import type { Report } from '@companion/core/api/reports';
import { RANKS } from '@companion/core/people/ranks';
import { eq } from 'drizzle-orm';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { users } from '../../records/tables';
import type { Member } from '../../testing/client';
import { reports } from '../tables';
import { openOffice, type Office } from '../testing/office';
import { accepted, decide, filing, move, outcome, recordOrder, submit } from '../testing/requests';
import { monthsInWords, postInUnit } from './wording';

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
  const sheets = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return {
    sheets,
    text: sheets.join(' '),
    pages: pdf.numPages,
    size: page.view.slice(2).map(Math.round),
    annotations: await page.getAnnotations(),
  };
}

test('a contract report prints in Ukrainian on one A4 page, for member and reviewer', async () => {
  const author = await office.signIn('id-only@example.org');
  const approved = await decide(office.reviewer, await submit(author), 'approved', 'Вітаю');
  const report = await accepted(recordOrder(office.secondReviewer, approved));
  const printed = await print(author, report);

  expect(printed).toMatchObject({ pages: 1, size: [595, 842] });
  expect(printed.text).toMatch(
    new RegExp(
      [
        '^Командиру військової частини А0001',
        'Резолюція командира',
        'Реєстраційний № А0001-2027-1 від 06.01.2027 РАПОРТ Прошу укласти',
        'строком на 24 місяці',
        'Бойова медикиня військової частини А0001',
        "солдат Ївга ДЕМ'ЯНЕНКО 06.01.2027 Подано в електронній формі",
        'Рішення Погоджено 06.01.2027. Офіцерка відділення персоналу капітан Ґалаґан Ірина',
        'Коментар: Вітаю Наказ № 45-РС від 06.01.2027: контракт з 16.02.2027 до 16.02.2029',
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

test('a moved report keeps its addressee and its officer’s rank as they were', async () => {
  const rankId = RANKS.find(({ uk }) => uk === 'капітан медичної служби')?.id;
  const author = await office.enlist({ serviceNumber: '555', rankId, contractOpenEnded: true });
  const officer = await office.enlist({ serviceNumber: '556', role: 'reviewer', rankId: 13 });
  const report = await decide(officer, await submit(author), 'returned');
  await office.moveMember('555', 'А0003');
  await office.db.update(users).set({ rankId: 16 }).where(eq(users.serviceNumber, '556'));
  expect((await print(author, report)).text).toMatch(
    /^Командиру військової частини А0001.*капітан медичної служби Іван.* лейтенант Новак.*Передано до військової частини А0003/,
  );
});

test('a resubmission says so, and a withdrawn report is stamped', async () => {
  const { member, reviewer } = office;
  const returned = await decide(reviewer, await submit(member, 'returnAfterLeave'), 'returned');
  expect((await print(member, returned)).text).toMatch(
    /РАПОРТ Прошу .* залишення військової частини А0001\. Дата залишення: 02\.11\.2025/,
  );
  const again = await accepted(move(member, returned, 'submitted'));
  expect((await print(member, again)).text).toMatch(/РАПОРТ \(подано повторно.*Подано повторно:/);
  const { text } = await print(member, await accepted(move(member, again, 'withdrawn')));
  expect(text).toMatch(/ВІДКЛИКАНО 06\.01\.2027.*РАПОРТ.*\(відкликано\)/);
  expect(text).not.toContain('Резолюція');
});

test.each([
  ['short lines', 'рядок\n'],
  ['one long paragraph', 'рядок '.repeat(12)],
])('wherever the page ends in %s, the signature stays whole and with them', async (_, line) => {
  const signedOn = new Set<number>();
  for (let lines = 18; lines < 28; lines++) {
    const report = await submit(office.member, 'corpsTransfer', { note: line.repeat(lines) });
    const { sheets } = await print(office.member, report);
    const signed = sheets.findIndex((sheet) => sheet.includes('Олександр КОВАЛЕНКО'));
    expect(sheets[signed]).toMatch(/рядок Особистий номер.*Стрілець.*в електронній формі/);
    signedOn.add(signed);
    await accepted(move(office.member, report, 'withdrawn'));
  }
  expect([...signedOn]).toEqual([0, 1]);
});

test.each([
  ['Стрілець', 'Стрілець військової частини А0001'],
  ['Стрілець 1 роти військової частини А0001', 'Стрілець 1 роти військової частини А0001'],
  ['Стрілець в/ч A-0001', 'Стрілець в/ч A-0001'],
  ['Начальник штабу військової частини', 'Начальник штабу військової частини А0001'],
])('the post «%s» names its unit once', (position, printed) => {
  expect(postInUnit({ position, unitCode: 'А0001' })).toBe(printed);
});

test('a long run of combining marks that 0.1.0 stored is cut before it is drawn', async () => {
  const report = await submit(office.member, 'returnAfterLeave');
  const printWith = async (pairs: number) => {
    const payload = { ...report.payload, reason: `ж${'\u0301\u0323'.repeat(pairs)} кінець` };
    await office.db.update(reports).set({ payload });
    return print(office.member, report);
  };
  expect(await printWith(940)).toEqual(await printWith(2));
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
