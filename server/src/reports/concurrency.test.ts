import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Member } from '../testing/client';
import { createScratchDatabase, hasPostgres } from '../testing/postgres';
import { startFleet, type Fleet } from './testing/fleet';
import {
  accepted,
  decide,
  filing,
  move,
  outcome,
  recordOrder,
  statusesOf,
  submit,
} from './testing/requests';

describe.runIf(hasPostgres)('two server processes on PostgreSQL', () => {
  let database: Awaited<ReturnType<typeof createScratchDatabase>>;
  let fleet: Fleet;
  let reviewers: Member[];

  beforeAll(async () => {
    database = await createScratchDatabase();
    fleet = await startFleet(database.url, 2);
    reviewers = (await fleet.enlist(2, 'reviewer')).map((each, n) => each.via(fleet.urls[n]));
  });
  afterAll(async () => {
    await fleet.stop();
    await database.drop();
  });

  async function twentyAtOnce(request: () => object) {
    const [member] = await fleet.enlist(1);
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, n) =>
        outcome(member.via(fleet.urls[n % 2]).post('/reports', request())),
      ),
    );
    expect((await member.get('/reports')).body.items.map(statusesOf)).toEqual([['submitted']]);
    return outcomes.sort();
  }

  async function beginImport(): Promise<pg.Client> {
    const importing = new pg.Client(database.url);
    await importing.connect();
    await importing.query('begin');
    return importing;
  }

  async function untilBlocked(): Promise<void> {
    const blocked = `select from pg_stat_activity
      where wait_event_type = 'Lock' and datname = current_database()`;
    await expect.poll(() => fleet.query(blocked), { timeout: 60_000 }).toHaveLength(1);
  }

  test('twenty copies of one submit make one report, and all succeed', async () => {
    const request = filing();
    expect(await twentyAtOnce(() => request)).toEqual([...Array(19).fill('200'), '201']);
  });

  test('twenty different submits make one report', async () => {
    expect(await twentyAtOnce(filing)).toEqual(['201', ...Array(19).fill('409 openReportExists')]);
  });

  test('of two rival decisions, one wins', async () => {
    for (const member of await fleet.enlist(10)) {
      const opened = await accepted(move(reviewers[0], await submit(member), 'inReview'));
      const decisions = ['approved', 'rejected'];
      const outcomes = await Promise.all(
        decisions.map((to, n) => outcome(move(reviewers[n], opened, to, { comment: 'Так' }))),
      );
      expect(outcomes.toSorted()).toEqual(['200', '409 staleVersion']);
      const winner = decisions[outcomes.indexOf('200')];
      const stored = await accepted(member.get(`/reports/${opened.id}`));
      expect([stored.status, ...statusesOf(stored)]).toEqual([
        winner,
        'submitted',
        'inReview',
        winner,
      ]);
    }
  });

  test('reports filed at once get consecutive register numbers', async () => {
    const members = await fleet.enlist(20);
    const filed = await Promise.all(
      members.map((member, n) => submit(member.via(fleet.urls[n % 2]))),
    );
    const counts = filed.map((report) => Number(report.registerNumber?.split('-').at(-1)));
    expect([new Set(counts).size, Math.max(...counts) - Math.min(...counts)]).toEqual([20, 19]);
  });

  test('two reviewers record each other’s orders at once, each with a copy on the way', async () => {
    const approved = [
      await decide(reviewers[0], await submit(reviewers[1]), 'approved'),
      await decide(reviewers[1], await submit(reviewers[0]), 'approved'),
    ];
    const replies = await Promise.all(
      [0, 1, 0, 1].map((n) => accepted(recordOrder(reviewers[n], approved[n]))),
    );
    expect(replies.map(({ version }) => version)).toEqual([4, 4, 4, 4]);
  });

  test('filing does not wait for an import of other people, or of their unit', async () => {
    const [member, imported] = await fleet.enlist(2);
    const { id, unitId } = (await member.get('/me')).body;
    const importing = await beginImport();
    await importing.query(`update users set position = 'Водій' where id <> $1`, [id]);
    await importing.query('update reports set updated_at = updated_at');
    await importing.query(`update units set name = 'Інша' where id = $1`, [unitId]);
    const waiting = submit(imported);
    await untilBlocked();

    expect(await outcome(member.post('/reports', filing()))).toBe('201');
    await importing.end();
    expect((await waiting).status).toBe('submitted');
  });

  test('of a withdrawal and an opening, one wins', async () => {
    for (const member of await fleet.enlist(10)) {
      const submitted = await submit(member);
      const rivals = [
        move(member, submitted, 'withdrawn'),
        move(reviewers[1], submitted, 'inReview'),
      ];
      expect((await Promise.all(rivals.map(outcome))).sort()).toEqual(['200', '409 staleVersion']);
    }
  });

  test('a decision made on one process reaches a member connected to the other', async () => {
    const [member] = await fleet.enlist(1);
    const stream = await member.openEvents();
    const { id } = await decide(reviewers[1], await submit(member), 'approved');
    for (const status of ['submitted', 'inReview', 'approved']) {
      expect((await stream.next())?.data).toMatchObject({ reportId: id, status });
    }
    stream.close();
  });

  test('a report filed while its author is being moved lands in the new unit', async () => {
    const [member] = await fleet.enlist(1);
    const { id } = (await member.get('/me')).body;
    const [newUnit] = await fleet.query(`select id from units where code = 'А0003'`);
    const importing = await beginImport();
    await importing.query('update users set unit_id = $1 where id = $2', [newUnit.id, id]);

    const submitting = submit(member);
    await untilBlocked();
    await importing.query('commit');
    await importing.end();
    expect((await submitting).unitId).toBe(newUnit.id);
  });
});
