import type { QueueItem } from '@companion/core/api/reports';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { seedReportQueue } from '../demo/seedReports';
import { users } from '../records/tables';
import { DAY } from '../testing/testClock';
import { openOffice, type Office } from './testing/office';
import { accepted, decide, filing, move, outcome, submit } from './testing/requests';

let office: Office;
beforeEach(async () => void (office = await openOffice()));
afterEach(() => office.close());

async function queue(query = '', reviewer = office.reviewer) {
  const { body } = await reviewer.get(`/reports?scope=unit&${query}`);
  const items: QueueItem[] = body.items;
  return { items, ids: items.map(({ id }) => id), nextCursor: body.nextCursor };
}
const counts = async (query = '') => (await office.reviewer.get(`/reports/counts?${query}`)).body;

test('the queue is for reviewers, and holds no draft, own report or other unit’s', async () => {
  const { member, reviewer, secondReviewer, outsideReviewer } = office;
  await accepted(member.post('/reports', filing('corpsTransfer', {}, false)));
  const own = await submit(reviewer);

  expect((await queue()).ids).toEqual([]);
  expect((await queue('status=draft', secondReviewer)).ids).toEqual([]);
  expect((await queue('status=&type=&q=', secondReviewer)).ids).toEqual([own.id]);
  expect((await queue('', outsideReviewer)).ids).toEqual([]);
  expect((await counts()).byStatus.waiting).toBe(0);
  expect(await outcome(member.get('/reports?scope=unit'))).toBe('403 reviewersOnly');
  expect((await member.get('/reports/counts')).status).toBe(403);
});

test('waiting reports come first, by due date, and filters agree with their counts', async () => {
  const { member, reviewer, clock } = office;
  const returned = await decide(reviewer, await submit(await office.enlist()), 'returned');
  const contract = await accepted(move(reviewer, await submit(member), 'inReview'));
  clock.advance(DAY);
  const transfer = await submit(member, 'corpsTransfer');
  const comingBack = await submit(member, 'returnAfterLeave');
  const approved = await decide(reviewer, await submit(await office.enlist()), 'approved');
  const waiting = [comingBack.id, contract.id, transfer.id];

  clock.set('2027-01-20T21:59:59Z');
  expect((await queue()).ids).toEqual([...waiting, approved.id, returned.id]);
  expect((await queue('status=waiting')).ids).toEqual(waiting);
  expect((await queue('status=overdue')).items).toMatchObject([
    { id: comingBack.id, overdue: true, dueOn: '2027-01-14', term: null },
  ]);
  expect((await queue('status=inReview&type=contract')).items).toMatchObject([
    { overdue: false, term: { months: 24 }, member: { serviceNumber: '00100001' } },
  ]);
  expect(await counts()).toEqual({
    byStatus: { waiting: 3, overdue: 1, submitted: 2, inReview: 1, returned: 1, awaitingOrder: 1 },
    byType: { contract: 1, returnAfterLeave: 1, corpsTransfer: 1 },
  });

  clock.advance(1000);
  expect((await counts('type=contract')).byStatus).toEqual({
    waiting: 1,
    overdue: 1,
    submitted: 0,
    inReview: 1,
    returned: 1,
    awaitingOrder: 1,
  });
});

test('search takes names and numbers as people type them, and no wildcards', async () => {
  await submit(office.member);
  const { id } = await submit(await office.signIn('id-only@example.org'));
  const lettered = await submit(
    await office.enlist({ serviceNumber: 'АВ-77', lastName: 'Нечуй-Левицький' }),
  );
  const found = async (text: string) => (await queue(`q=${encodeURIComponent(text)}`)).ids;

  for (const text of ['ДЕМ’ЯН', 'демʼяненко', ' ївга  дем ', '00100002', '0002']) {
    expect(await found(text), text).toEqual([id]);
  }
  for (const text of ['ab-77', 'левиц', 'нечуй-лев'])
    expect(await found(text)).toEqual([lettered.id]);
  for (const text of ['%', '_', '\\', "':* | !'", 'Ївга Коваленко'])
    expect(await found(text)).toEqual([]);
  expect((await counts('q=Ївга')).byStatus.waiting).toBe(1);
});

test('paging keeps its place while reports are decided and filed', async () => {
  const filed = [];
  for (let count = 0; count < 18; count++) {
    const author = await office.enlist();
    filed.push(await submit(author), await submit(author, 'corpsTransfer'));
  }
  const first = await queue('status=waiting');
  for (const report of filed.filter(({ id }) => first.ids.slice(-3).includes(id))) {
    await decide(office.reviewer, report, 'approved');
  }
  await submit(office.member, 'returnAfterLeave');

  const second = await queue(`status=waiting&cursor=${first.nextCursor}`);
  expect([...first.ids, ...second.ids].sort()).toEqual(filed.map(({ id }) => id).sort());
  expect(second.nextCursor).toBeNull();
  expect((await office.reviewer.get('/reports?scope=unit&cursor=nonsense')).status).toBe(400);
});

test('open reports follow their member to another unit, and closed ones stay', async () => {
  const { member, reviewer, outsideReviewer } = office;
  const closed = await decide(reviewer, await submit(member, 'corpsTransfer'), 'approved');
  const open = await accepted(move(reviewer, await submit(member), 'inReview'));
  const draft = await accepted(member.post('/reports', filing('returnAfterLeave', {}, false)));
  const stream = await office.openEvents(outsideReviewer);
  await office.moveMember('00100001', 'А0003');

  expect((await stream.next())?.data).toMatchObject({ reportId: open.id, actorId: null });
  stream.close();
  expect((await queue()).ids).toEqual([closed.id]);
  expect((await queue('q=Коваленко', outsideReviewer)).ids).toEqual([open.id]);
  expect(await outcome(move(reviewer, open, 'approved'))).toBe('404 reportNotFound');
  expect((await accepted(move(outsideReviewer, open, 'approved'))).events.slice(2)).toMatchObject([
    { fromStatus: 'inReview', toStatus: 'inReview', movedToUnit: 'А0003', actorId: null },
    { toStatus: 'approved' },
  ]);
  expect(await outcome(member.delete(`/reports/${draft.id}`))).toBe('204');
});

test('the old unit learns nothing of a member’s service after they have left it', async () => {
  const author = await office.enlist({ serviceNumber: '777', position: 'Стрілець' });
  const { id } = await decide(office.reviewer, await submit(author), 'approved');
  const seen = async () => (await accepted(office.reviewer.get(`/reports/${id}`))).review;
  const before = await seen();
  await office.moveMember('777', 'А0003');
  await office.db
    .update(users)
    .set({ position: 'Розвідник', rankId: 5, contractEnd: '2030-01-01', dischargedAt: new Date() })
    .where(eq(users.serviceNumber, '777'));
  expect(await seen()).toEqual(before);
});

test('the demo’s queue has something under every filter, none of it by the sample people', async () => {
  await seedReportQueue(office.services);
  const { byStatus, byType } = await counts();
  expect(Object.values({ ...byStatus, ...byType })).not.toContain(0);
  const { items } = await queue();
  expect(items.some((item) => item.resubmitted)).toBe(true);
  expect(items.filter((item) => item.member.serviceNumber.startsWith('001'))).toEqual([]);
});
