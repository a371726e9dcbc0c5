import { SPECIFIED_MOVES } from '@companion/core/reports/testing/specifiedMoves';
import { REPORT_STATUSES, type ReportStatus } from '@companion/core/reports/transitions';
import { like, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { auditLog } from '../platform/tables';
import type { Member } from '../testing/client';
import { DAY } from '../testing/testClock';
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
let strangers: Member[];
beforeAll(async () => {
  office = await openOffice();
  const sameUnit = [await office.enlist(), await office.enlist({ role: 'editor' })];
  strangers = [...sameUnit, office.outsideReviewer];
});
beforeEach(() => office.clearReports());
afterAll(() => office.close());

async function reportIn(status: ReportStatus, author: Member) {
  await office.clearReports();
  const filed = await accepted(author.post('/reports', filing('contract', {}, status !== 'draft')));
  if (status === filed.status) return filed;
  if (status === 'withdrawn') return accepted(move(author, filed, status));
  if (status === 'inReview') return accepted(move(office.reviewer, filed, status));
  return decide(office.reviewer, filed, status);
}

function specifiedAnswer(party: string, from: ReportStatus, to: ReportStatus): number {
  if (party === 'stranger' || (party === 'reviewer' && from === 'draft')) return 404;
  if (SPECIFIED_MOVES.includes(`${party}: ${from} → ${to}`)) return 200;
  const others = SPECIFIED_MOVES.some((step) => step.endsWith(to) && !step.startsWith(party));
  return others ? 403 : 409;
}

test.each(REPORT_STATUSES)('every action by every actor on a report that is %s', async (from) => {
  // The second author holds the reviewer's role, which must count for nothing on their own report.
  for (const author of [office.member, office.secondReviewer]) {
    const actors: [string, Member][] = [
      ['author', author],
      ['reviewer', office.reviewer],
      ...strangers.map((stranger): [string, Member] => ['stranger', stranger]),
    ];
    let report = await reportIn(from, author);
    for (const [party, actor] of actors) {
      for (const to of REPORT_STATUSES) {
        const { status, body } = await move(actor, report, to, { comment: 'Коментар' });
        expect(status, `${party} → ${to}`).toBe(specifiedAnswer(party, from, to));
        if (status !== 200) continue;
        expect(body).toMatchObject({ status: to, version: report.version + 1 });
        expect(body.events.slice(report.events.length)).toMatchObject([
          { fromStatus: from, toStatus: to },
        ]);
        report = await reportIn(from, author);
      }
      const reads = specifiedAnswer(party, from, 'draft') !== 404;
      expect((await actor.get(`/reports/${report.id}`)).status).toBe(reads ? 200 : 404);
      if (!reads) expect((await actor.get(`/reports/${report.id}/pdf`)).status).toBe(404);
    }
    const { status, version, events } = report;
    expect((await author.get(`/reports/${report.id}`)).body).toMatchObject({
      status,
      version,
      events,
    });
  }
});

test('acceptance check 7: a return needs a comment, and the member can then resubmit', async () => {
  const { member, reviewer, secondReviewer, clock } = office;
  const opened = await accepted(move(reviewer, await submit(member), 'inReview'));
  for (const to of ['returned', 'rejected']) {
    for (const comment of [undefined, null, '', ' \n\u00A0\u200B']) {
      expect(await outcome(move(reviewer, opened, to, { comment }))).toBe('400 commentRequired');
    }
  }
  const comment = '<b>Оберіть</b> базовий';
  await accepted(move(secondReviewer, opened, 'returned', { comment }));
  const returned = await accepted(member.get(`/reports/${opened.id}`));
  expect(returned).toMatchObject({ status: 'returned', comment, review: null });

  clock.advance(3 * DAY);
  const payload = { ...PAYLOADS.contract, termId: 'basic-24' };
  const again = await accepted(move(member, returned, 'submitted', { payload }));
  expect(again).toMatchObject({
    comment: null,
    reviewerId: null,
    dueOn: '2027-01-23',
    contract: { term: { id: 'basic-24' }, expectedStart: '2027-01-09' },
  });
  expect(again.events[2]).toMatchObject({ comment, actorName: 'Шевчук Андрій Олегович' });
  const { review } = await accepted(reviewer.get(`/reports/${again.id}`));
  expect(review?.revisions.map((each) => each.payload)).toEqual([PAYLOADS.contract, payload]);
});

test('a stale version is refused', async () => {
  const submitted = await submit(office.member);
  const opened = await accepted(move(office.reviewer, submitted, 'inReview'));
  expect(await outcome(move(office.member, submitted, 'withdrawn'))).toBe('409 staleVersion');
  expect(await outcome(move(office.reviewer, submitted, 'approved'))).toBe('409 staleVersion');
  await accepted(move(office.reviewer, opened, 'approved'));
  expect(await outcome(move(office.secondReviewer, opened, 'approved'))).toBe('409 staleVersion');
});

test('a retried move changes nothing, however far the report has gone since', async () => {
  const { member, reviewer } = office;
  const returned = await decide(reviewer, await submit(member), 'returned');
  const resubmit = () => accepted(move(member, returned, 'submitted'));
  const first = await resubmit();
  expect(await resubmit()).toEqual(first);

  const returnedAgain = await decide(reviewer, first, 'returned');
  expect(statusesOf(await resubmit())).toEqual(statusesOf(returnedAgain));
});

test('a reviewer cannot change what the member wrote', async () => {
  const payload = { ...PAYLOADS.contract, termId: 'basic-24' };
  const opened = move(office.reviewer, await submit(office.member), 'inReview', { payload });
  expect((await accepted(opened)).payload).toEqual(PAYLOADS.contract);
});

test('reading a report does not open it', async () => {
  const { id } = await submit(office.member);
  await office.reviewer.get(`/reports/${id}/pdf`);
  await office.reviewer.get(`/reports/${id}`);
  expect(statusesOf(await accepted(office.member.get(`/reports/${id}`)))).toEqual(['submitted']);
});

test('a decision is audited once, and changes no service record', async () => {
  const before = await office.recordOf('member@example.org');
  const submitted = await submit(office.member, 'corpsTransfer');
  const opened = await accepted(move(office.reviewer, submitted, 'inReview'));
  await accepted(move(office.reviewer, opened, 'approved'));
  await accepted(move(office.reviewer, opened, 'approved'));

  const entries = await office.db
    .select()
    .from(auditLog)
    .where(like(sql`${auditLog.details}::text`, `%${opened.id}%`));
  expect(entries).toMatchObject([
    { action: 'report approved', actor: '00100003', subject: '00100001' },
  ]);
  expect(await office.recordOf('member@example.org')).toEqual(before);
});

test('the author and the unit’s reviewers hear of a change, and nobody else', async () => {
  const { member, reviewer, secondReviewer, outsideReviewer } = office;
  const listeners = [member, reviewer, secondReviewer, outsideReviewer];
  // The clock has moved, and an ordinary request renews the access token.
  await Promise.all(listeners.map((listener) => listener.get('/me')));
  const streams = await Promise.all(listeners.map((listener) => office.openEvents(listener)));
  const draft = await accepted(member.post('/reports', filing('corpsTransfer', {}, false)));
  expect((await streams[0].next())?.data).toMatchObject({ reportId: draft.id, status: 'draft' });
  const { id, userId } = await submit(member);
  const elsewhere = await submit(outsideReviewer);

  const heard = await Promise.all(streams.map((stream) => stream.next()));
  streams.forEach((stream) => stream.close());
  expect(heard.map((each) => each?.data.reportId)).toEqual([id, id, id, elsewhere.id]);
  expect(heard[0]).toMatchObject({
    event: 'report',
    data: { status: 'submitted', version: 1, authorId: userId, actorId: userId },
  });
});
