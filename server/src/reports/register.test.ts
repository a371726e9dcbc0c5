import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { serverPath } from '../paths';
import { hasPostgres } from '../testing/postgres';
import { openOffice, type Office } from './testing/office';
import { accepted, decide, filing, move, outcome, submit } from './testing/requests';
import { reportRegisters, reports } from './tables';

let office: Office;
beforeAll(async () => void (office = await openOffice()));
beforeEach(() => office.clearReports());
afterAll(() => office.close());

test('a report gets its number once, when first submitted, and a refusal uses none', async () => {
  const { member, reviewer } = office;
  const draft = await accepted(member.post('/reports', filing('corpsTransfer', {}, false)));
  const returned = await decide(reviewer, await submit(member), 'returned');
  expect(await outcome(member.post('/reports', filing()))).toBe('409 openReportExists');
  const numbered = [
    draft,
    await accepted(move(member, returned, 'submitted')),
    await accepted(move(member, draft, 'submitted')),
    await submit(office.outsideReviewer),
  ];
  expect(numbered.map((report) => report.registerNumber)).toEqual([
    null,
    'А0001-2027-1',
    'А0001-2027-2',
    'А0003-2027-1',
  ]);

  const search = `/reports?scope=unit&q=${encodeURIComponent('№ a0001-2027-2')}`;
  expect((await reviewer.get(search)).body.items).toMatchObject([{ id: draft.id }]);
  expect((await office.outsideReviewer.get(search)).body.items).toEqual([]);
});

test('the count starts again at New Year in Kyiv, and the upgrade numbers old reports alike', async () => {
  const { db, clock } = office;
  clock.set('2027-12-31T21:59:59Z');
  const [moving, staying] = [await office.enlist({ serviceNumber: '555' }), await office.enlist()];
  const returned = await decide(
    await office.signIn('reviewer@example.org'),
    await submit(staying),
    'returned',
  );
  await submit(moving);
  await office.moveMember('555', 'А0003');
  clock.advance(1000);
  await accepted(move(staying, returned, 'submitted'));
  await submit(staying, 'corpsTransfer');
  await accepted(staying.post('/reports', filing('returnAfterLeave', {}, false)));

  const { id, registerNumber } = reports;
  const numbers = () => db.select({ id, registerNumber }).from(reports).orderBy(registerNumber);
  const given = await numbers();
  expect(given.map((report) => report.registerNumber)).toEqual([
    'А0001-2027-1',
    'А0001-2027-2',
    'А0001-2028-1',
    null,
  ]);

  await db.update(reports).set({ registerNumber: null });
  await db.delete(reportRegisters);
  await db.execute(sql.raw(readFileSync(serverPath('migrations/0007_reports.sql'), 'utf8')));
  expect(await numbers()).toEqual(given);
  expect((await submit(await office.enlist())).registerNumber).toBe('А0001-2028-2');
});

test.runIf(hasPostgres)(
  'the reports of a 0.1.0 database are numbered, and the register goes on',
  async () => {
    const release = serverPath('src/testing/releases/0.1.0');
    const { settings } = JSON.parse(readFileSync(`${release}.json`, 'utf8'));
    const upgraded = await openOffice({ seed: 'none', dump: `${release}.dump`, settings });
    onTestFinished(() => upgraded.close());
    const stored = await upgraded.db.select().from(reports);
    const unnumbered = stored.filter((report) => !report.registerNumber);
    expect(unnumbered).toEqual(stored.filter(({ status }) => status === 'draft'));

    const thisYear = stored.filter((report) => report.registerNumber?.startsWith('А0001-2027-'));
    expect((await upgraded.reviewer.get(`/reports/${thisYear[0].id}/pdf`)).status).toBe(200);
    const next = await submit(await upgraded.enlist());
    expect(next.registerNumber).toBe(`А0001-2027-${thisYear.length + 1}`);
  },
);
