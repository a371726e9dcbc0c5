import type { Report } from '@companion/core/api/reports';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { auditLog } from '../platform/tables';
import { users } from '../records/tables';
import type { Member } from '../testing/client';
import { openOffice, type Office } from './testing/office';
import { accepted, decide, ORDER, outcome, recordOrder, submit } from './testing/requests';

const OLD_END = '2027-02-15';

let office: Office;
let author: Member;
let reviewer: Member;
beforeAll(async () => {
  office = await openOffice();
  reviewer = office.reviewer;
});
beforeEach(async () => {
  await office.clearReports();
  author = await office.enlist({ contractEnd: OLD_END });
});
afterAll(() => office.close());

const approve = async (by = author, change?: object): Promise<Report> =>
  decide(reviewer, await submit(by, 'contract', change), 'approved', 'Вітаю');
const profile = async (member = author) => (await member.get('/me')).body;
const auditOf = ({ id }: Report) =>
  office.db
    .select()
    .from(auditLog)
    .where(sql`action = 'report order' and details ->> 'reportId' = ${id}`);

test('an order sets the record’s end, enters the timeline, tells the member and is audited', async () => {
  const approved = await approve();
  const stream = await office.openEvents(author);
  onTestFinished(stream.close);
  const ordered = await accepted(recordOrder(office.secondReviewer, approved));

  const { reviewerId, comment } = approved;
  expect(ordered).toMatchObject({
    status: 'approved',
    version: 4,
    order: ORDER,
    reviewerId,
    comment,
  });
  expect(ordered.events.slice(3)).toMatchObject([
    { order: ORDER, actorName: 'Шевчук Андрій Олегович' },
  ]);
  const { contractEnd, serviceNumber } = await profile();
  expect(contractEnd).toBe(ORDER.end);
  const heard = [await stream.next(), await stream.next()];
  expect(heard.map((each) => each?.event).sort()).toEqual(['recordChanged', 'report']);
  expect(await auditOf(approved)).toMatchObject([
    {
      actor: '00100007',
      subject: serviceNumber,
      details: { changes: [{ from: OLD_END, to: ORDER.end }] },
    },
  ]);
});

test('an order that fails at its last step leaves nothing behind', async () => {
  const approved = await approve();
  const { db } = office;
  await db.execute(sql`alter table audit_log add constraint failing check (false) not valid`);
  const { status } = await recordOrder(reviewer, approved);
  await db.execute(sql`alter table audit_log drop constraint failing`);
  expect(status).toBe(500);
  expect(await accepted(reviewer.get(`/reports/${approved.id}`))).toEqual(approved);
});

test('a repeat changes nothing, even after the order was mended', async () => {
  const approved = await approve();
  const first = await accepted(recordOrder(reviewer, approved));
  expect(await accepted(recordOrder(reviewer, approved))).toEqual(first);
  expect(await accepted(recordOrder(reviewer, first))).toEqual(first);

  const mended = await accepted(recordOrder(reviewer, first, { end: '2028-02-16' }));
  expect(await accepted(recordOrder(reviewer, approved))).toEqual(mended);
  expect(mended.events.slice(3).map(({ order }) => order?.end)).toEqual([ORDER.end, '2028-02-16']);
  expect((await profile()).contractEnd).toBe('2028-02-16');
  expect(await auditOf(approved)).toHaveLength(2);
});

test('among each report’s last entry, the record follows the latest start', async () => {
  let [earlier, later] = [await approve(), await approve()];
  const ends = [];
  for (const [which, start, end] of [
    ['later', '2029-02-16', '2030-02-16'],
    ['earlier', '2027-02-16', '2032-02-16'],
    ['earlier', '2037-02-16', '2039-02-16'],
    ['earlier', '2027-02-16', '2029-02-16'],
    ['later', '2026-01-01', '2027-01-01'],
  ]) {
    const ordered = await accepted(
      recordOrder(reviewer, which === 'later' ? later : earlier, { start, end }),
    );
    if (which === 'later') later = ordered;
    else earlier = ordered;
    ends.push((await profile()).contractEnd);
  }
  expect(ends).toEqual(['2030-02-16', '2030-02-16', '2039-02-16', '2030-02-16', '2029-02-16']);
});

test('mending only an order’s number leaves an end that the record has learnt since', async () => {
  const ordered = await accepted(recordOrder(reviewer, await approve()));
  const extended = { contractEnd: '2031-05-01' };
  await office.db.update(users).set(extended).where(eq(users.id, ordered.userId));
  await accepted(recordOrder(reviewer, ordered, { number: '54-РС' }));
  expect(await profile()).toMatchObject(extended);
});

test('an order ends a contract that had no end date', async () => {
  const mobilised = await office.enlist({ contractOpenEnded: true });
  const approved = await approve(mobilised);
  expect(approved.review).toMatchObject({
    member: { contractEnd: null, contractOpenEnded: true },
    overlaps: [{ with: 'record', end: null }],
  });
  expect((await accepted(recordOrder(reviewer, approved))).review?.overlaps).toEqual([]);
  expect(await profile(mobilised)).toMatchObject({
    contractEnd: ORDER.end,
    contractOpenEnded: false,
  });
});

test('an end that has passed never touches the document', async () => {
  const pass = await office.member.fetchPass();
  const past = { start: '2020-01-01', end: '2022-01-01' };
  await accepted(recordOrder(reviewer, await approve(office.member), past));
  const code = await pass(office.clock.now());
  expect((await office.guest.post('/qr-verify', { code })).body.verdict).toBe('valid');
  expect(await outcome(office.member.get('/qr-token?kind=document'))).toBe('200');
});

test('only another serving reviewer of the unit records it, on an approved contract', async () => {
  const approved = await approve();
  const suspended = await office.enlist({ role: 'reviewer' });
  await office.db
    .update(users)
    .set({ suspended: true })
    .where(eq(users.id, (await profile(suspended)).id));
  const transfer = await decide(reviewer, await submit(author, 'corpsTransfer'), 'approved');
  const own = await approve(office.secondReviewer);

  expect((await recordOrder(author, approved)).status).toBe(403);
  expect((await recordOrder(suspended, approved)).status).toBe(403);
  expect(await outcome(recordOrder(office.secondReviewer, own))).toBe('403 ownReport');
  expect(await outcome(recordOrder(office.outsideReviewer, approved))).toBe('404 reportNotFound');
  expect(await outcome(recordOrder(reviewer, transfer))).toBe('409 noOrderDue');
  expect(await outcome(recordOrder(reviewer, await submit(author)))).toBe('409 noOrderDue');
  expect(await outcome(recordOrder(reviewer, approved, { version: 2 }))).toBe('409 staleVersion');
  expect((await profile()).contractEnd).toBe(OLD_END);
});

test('a malformed order is refused in words', async () => {
  const approved = await approve();
  for (const [change, refusal] of [
    [{ number: ' № ' }, 'orderNumberInvalid'],
    [{ number: '1'.repeat(41) }, 'orderNumberInvalid'],
    [{ date: '0027-01-06' }, 'dateInvalid'],
    [{ end: ORDER.start }, 'endBeforeStart'],
  ] as const) {
    expect(await outcome(recordOrder(reviewer, approved, change))).toBe(`400 ${refusal}`);
  }
});

test('an approved contract is in "Awaiting order" until it has one', async () => {
  await decide(reviewer, await submit(author, 'corpsTransfer'), 'approved');
  const approved = await approve();
  const awaiting = async () => [
    (await reviewer.get('/reports?scope=unit&status=awaitingOrder')).body.items.map(
      ({ id }: Report) => id,
    ),
    (await reviewer.get('/reports/counts')).body.byStatus.awaitingOrder,
  ];
  expect(await awaiting()).toEqual([[approved.id], 1]);
  await accepted(recordOrder(reviewer, approved));
  expect(await awaiting()).toEqual([[], 0]);
  expect((await reviewer.get('/reports?scope=unit&status=all')).body.items).toHaveLength(2);
});

test('an approved contract counts as an overlap for both sides, with or without its order', async () => {
  const first = await approve(author, { startDate: ORDER.start });
  const second = await submit(author, 'contract', { startDate: '2027-06-01' });
  const warnings = async () => [
    (await author.get('/contract-terms?startDate=2027-06-01')).body.items[0].overlapsContract,
    (await accepted(reviewer.get(`/reports/${second.id}`))).review,
  ];
  const warned = (orderNumber: string | null) => [
    true,
    {
      overlapsContract: true,
      overlaps: [{ reportId: first.id, registerNumber: first.registerNumber, orderNumber }],
    },
  ];
  expect(await warnings()).toMatchObject(warned(null));
  await accepted(recordOrder(reviewer, first));
  expect(await warnings()).toMatchObject(warned(ORDER.number));
});
