import type { ReportType } from '@companion/core/reports/transitions';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { users } from '../records/tables';
import { FIXED_MORNING, HOUR } from '../testing/testClock';
import { openOffice, type Office } from './testing/office';
import {
  accepted,
  decide,
  filing,
  move,
  outcome,
  PAYLOADS,
  statusesOf,
  submit,
} from './testing/requests';

let office: Office;
beforeAll(async () => void (office = await openOffice()));
beforeEach(async () => {
  office.clock.set(FIXED_MORNING);
  await office.clearReports();
});
afterAll(() => office.close());

const post = (body: object) => office.member.post('/reports', body);
const ownReports = async () => (await office.member.get('/reports')).body.items;

test('a submitted contract report keeps the term as agreed, its dates and its due date', async () => {
  expect(await ownReports()).toEqual([]);
  const { status, body } = await post(
    filing('contract', { phone: '(067) 123-45-67', startDate: '2027-01-31', note: null }),
  );
  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'submitted',
    version: 1,
    dueOn: '2027-01-20',
    noReviewer: false,
    review: null,
    contract: {
      term: { id: 'combat-24', version: 1, months: 24 },
      expectedStart: '2027-01-31',
      expectedEnd: '2029-01-31',
    },
    events: [{ fromStatus: 'draft', toStatus: 'submitted', at: '2027-01-06T09:00:00.000Z' }],
  });
  expect(body.payload).toEqual({ ...PAYLOADS.contract, startDate: '2027-01-31' });
  expect(await ownReports()).toEqual([body]);
});

test.each<[ReportType, object, string]>([
  ['contract', { consent: false }, '400 consentRequired'],
  ['contract', { consent: undefined, termId: 'youth-12' }, '400 consentRequired'],
  ['contract', { phone: '12' }, '400 phoneInvalid'],
  ['contract', { startDate: '2027-02-30' }, '400 dateInvalid'],
  ['contract', { termId: 'nonesuch' }, '409 termInactive'],
  ['contract', { termId: 'youth-12', termVersion: 7 }, '409 termInactive'],
  ['contract', { termId: 'standard-60', termVersion: 7 }, '409 termChanged'],
  ['contract', { termId: 'standard-60', startDate: '2030-01-01' }, '409 rankCategory'],
  ['contract', { startDate: '2028-01-07' }, '409 startTooLate'],
  ['contract', { startDate: '2028-01-06' }, '201'],
  ['contract', { note: 'нуль\0 і пів емодзі\ud83d' }, '201'],
  ['returnAfterLeave', { reason: '  ' }, '400 reasonRequired'],
  ['returnAfterLeave', { leftOn: '2027-01-07' }, '409 leftInFuture'],
  ['returnAfterLeave', { leftOn: '1926-11-02' }, '409 leftBeforeService'],
  ['returnAfterLeave', { leftOn: '2006-11-02' }, '409 leftBeforeService'],
  ['returnAfterLeave', { wishedUnitCode: 'А9999' }, '409 unknownUnit'],
  ['returnAfterLeave', { leftOn: '2027-01-06', wishedUnitCode: 'А0005' }, '201'],
  ['corpsTransfer', { targetUnitCode: 'А0001' }, '409 ownUnit'],
  ['corpsTransfer', { targetUnitCode: 'А0004' }, '409 outsideCorps'],
  ['corpsTransfer', { targetUnitCode: 'А0005' }, '409 outsideCorps'],
  ['corpsTransfer', { targetUnitCode: 'А9999' }, '409 unknownUnit'],
  ['corpsTransfer', { targetUnitCode: 'в/ч a0003' }, '201'],
])('%s with %j: %s', async (type, change, expected) => {
  expect(await outcome(post(filing(type, change)))).toBe(expected);
  expect(await ownReports()).toHaveLength(expected === '201' ? 1 : 0);
});

test('acceptance check 6: a second open report of a type is blocked until the first ends', async () => {
  const first = await submit(office.member, 'returnAfterLeave');
  expect(await post(filing('returnAfterLeave'))).toMatchObject({
    status: 409,
    body: { code: 'openReportExists', message: 'You already have an open report of this type' },
  });
  expect(await outcome(post(filing('contract')))).toBe('201');
  await accepted(move(office.member, first, 'withdrawn'));
  expect(await outcome(post(filing('returnAfterLeave')))).toBe('201');
});

test('a broken term rule is named before the open report', async () => {
  await submit(office.member);
  expect(await outcome(post(filing('contract', { termId: 'youth-12' })))).toBe('409 termInactive');
});

test('a suspended member can file', async () => {
  const suspended = await office.signIn('suspended@example.org');
  expect(await outcome(suspended.post('/reports', filing()))).toBe('201');
});

test('the member is told when nobody in the unit can review', async () => {
  const [editor, soleReviewer] = [
    await office.signIn('editor@example.org'),
    office.outsideReviewer,
  ];
  for (const author of [editor, soleReviewer]) {
    expect((await author.get('/reports/reviewers')).body).toEqual({ available: false });
    expect((await submit(author)).noReviewer).toBe(true);
  }
  expect((await office.reviewer.get('/reports/reviewers')).body).toEqual({ available: true });
});

test.each([
  ['suspended', '11'],
  ['frozen', '12'],
])('a %s reviewer does not count as available', async (stop, serviceNumber) => {
  const author = await office.enlist({}, 'А0005');
  await office.enlist({ role: 'reviewer', serviceNumber }, 'А0005');
  expect((await author.get('/reports/reviewers')).body.available).toBe(true);
  await office.db
    .update(users)
    .set({ [stop]: true })
    .where(eq(users.serviceNumber, serviceNumber));
  expect((await author.get('/reports/reviewers')).body.available).toBe(false);
  expect((await submit(author)).noReviewer).toBe(true);
});

test('a member submits 30 times a day at most, and can still retry, save and withdraw', async () => {
  const { member, reviewer, clock } = office;
  const first = filing('corpsTransfer');
  const returned = await decide(reviewer, await accepted(post(first)), 'returned');
  clock.advance(HOUR);
  for (let count = 1; count < 30; count++)
    await accepted(move(member, await submit(member), 'withdrawn'));

  const refused = await post(filing());
  expect(await outcome(refused)).toBe('429 tooManySubmissions');
  expect(refused.headers.get('retry-after')).toBe(String(23 * 3600));
  expect(await outcome(move(member, returned, 'submitted'))).toBe('429 tooManySubmissions');
  expect(await outcome(post(first))).toBe('200');
  expect(await outcome(post(filing('returnAfterLeave', {}, false)))).toBe('201');
  expect(await outcome(move(member, returned, 'withdrawn'))).toBe('200');
  expect(await outcome(reviewer.post('/reports', filing()))).toBe('201');

  clock.advance(23 * HOUR);
  expect(await outcome(post(filing()))).toBe('201');
  expect(await outcome(post(filing('corpsTransfer')))).toBe('429 tooManySubmissions');
});

test('own reports are paged newest first', async () => {
  const filed: string[] = [];
  for (let count = 0; count < 32; count++) {
    office.clock.advance(HOUR);
    filed.unshift(
      (await accepted(move(office.member, await submit(office.member), 'withdrawn'))).id,
    );
  }
  const first = (await office.member.get('/reports')).body;
  const second = (await office.member.get(`/reports?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(filed);
  expect(second.nextCursor).toBeNull();
});

describe('a retry', () => {
  test('changes nothing, even after the report has moved on and its term was retired', async () => {
    const request = filing('contract', { termId: 'assault-10' });
    const first = await accepted(post(request));
    const reordered = Object.fromEntries(Object.entries(request.payload).reverse());
    expect(await post({ ...request, payload: reordered })).toMatchObject({
      status: 200,
      body: first,
    });

    await decide(office.reviewer, first, 'returned');
    await office.changeTerm('assault-10', { active: false });
    const late = await post(request);
    expect(late.status).toBe(200);
    expect(statusesOf(late.body)).toEqual(['submitted', 'inReview', 'returned']);
  });

  test('with other content is refused, not taken for the same request', async () => {
    const request = filing();
    await accepted(post(request));
    const edited = { ...request, payload: { ...request.payload, note: 'Інше' } };
    expect(await outcome(post(edited))).toBe('409 notDraft');
    expect(await outcome(post({ ...filing('corpsTransfer'), id: request.id }))).toBe('409 idTaken');
  });

  test('by someone else learns nothing of the report', async () => {
    const request = filing();
    await accepted(post(request));
    expect(await outcome(office.reviewer.post('/reports', request))).toBe('404 reportNotFound');
  });
});

describe('a draft', () => {
  const draft = () => ({ ...filing('contract', {}, false), payload: { phone: '067 1' } });

  test('may be incomplete, counts as open, and cannot be submitted as it is', async () => {
    const saved = await accepted(post(draft()));
    expect(saved).toMatchObject({ status: 'draft', payload: { phone: '067 1' }, events: [] });
    expect(await outcome(post(filing()))).toBe('409 openReportExists');
    expect(await outcome(move(office.member, saved, 'submitted'))).toBe('400 termRequired');
    const payload = PAYLOADS.contract;
    expect(await outcome(move(office.member, saved, 'submitted', { payload }))).toBe('200');
  });

  test.each([
    [{ note: 'я'.repeat(2001) }, 'Shorten “Note” to 2000 characters'],
    [{ phone: `a${'\u0301\u0323'.repeat(200_000)}` }, 'Shorten “Phone number” to 100 characters'],
  ])('with too long a text is told the field and its limit, case %#', async (payload, message) => {
    expect(await post({ ...draft(), payload })).toMatchObject({ status: 400, body: { message } });
  });

  test('is saved again and submitted under its own id', async () => {
    const first = draft();
    for (const phone of ['067 1', '067 12', '067 1']) {
      expect((await accepted(post({ ...first, payload: { phone } }))).payload).toEqual({ phone });
    }
    expect(statusesOf(await accepted(post({ ...filing(), id: first.id })))).toEqual(['submitted']);
    expect((await accepted(post(first))).payload).toEqual(PAYLOADS.contract);
  });

  test('keeps newer text from a late retry and from a stale save', async () => {
    const first = { ...draft(), version: 0 };
    const { id, version } = await accepted(post(first));
    const save = (note: string) => outcome(post({ ...first, version, payload: { note } }));
    expect([await save('Нове'), await save('Нове')]).toEqual(['200', '200']);
    expect(await save('З іншого телефону')).toBe('409 staleVersion');
    expect(await outcome(post(first))).toBe('409 staleVersion');
    expect(await outcome(post({ ...filing(), id, version }))).toBe('409 staleVersion');
    expect(await ownReports()).toMatchObject([{ version: 2, payload: { note: 'Нове' } }]);
  });

  test('can be deleted by its author alone, and a submitted report cannot', async () => {
    const path = `/reports/${(await accepted(post(draft()))).id}`;
    expect(await outcome(office.reviewer.delete(path))).toBe('404 reportNotFound');
    expect(await outcome(office.member.delete(path))).toBe('204');
    const submitted = `/reports/${(await submit(office.member)).id}`;
    expect(await outcome(office.member.delete(submitted))).toBe('409 notDraft');
    expect(await outcome(office.reviewer.delete(submitted))).toBe('403 authorOnly');
  });
});

test('a member can list the units open to a transfer, and no others', async () => {
  const { items } = (await office.member.get('/units')).body;
  expect(items).toMatchObject([{ code: 'А0002' }, { code: 'А0003' }]);
});
