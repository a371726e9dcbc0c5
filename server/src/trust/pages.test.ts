import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTrustList } from '@companion/core/pass/trust';
import { readPart } from '@companion/core/trust/part';
import { MAX_RECORD_BYTES } from '@companion/core/trust/records';
import { TestPhone } from '@companion/core/trust/testing/testPhone';
import { inArray, sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { listKeys } from '../documents/issuerKeys';
import { passes } from '../documents/tables';
import { hasPostgres, saveDump } from '../testing/postgres';
import release010 from '../testing/releases/0.1.0.json';
import { HOUR } from '../testing/testClock';
import { startTestServer } from '../testing/testServer';
import { dropSpentPages } from './pages';
import { PartLine, withdrawStrangers } from './testing/withdrawals';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(async () => {
  await server.db.execute('delete from passes');
  await server.db.execute('delete from withdrawal_pages');
});

const withdraw = (count: number) => withdrawStrangers(server.db, count);
const forget = (ids: Buffer[]) => server.db.delete(passes).where(inArray(passes.id, ids));
const seconds = () => Math.floor(server.clock.now().getTime() / 1000);

/** Gives the number of pages in each reply. */
async function sync(phone: TestPhone, before?: (replies: number) => unknown, from = server) {
  const line = new PartLine(from.guest, before);
  await phone.sync(line.fetchPart);
  return line.pageCounts;
}

const dropAfter = (count: number) => (replies: number) =>
  replies === count && Promise.reject(new Error('The line dropped'));

describe('a phone', () => {
  test('fetches only what it lacks, and with nothing new makes one small request', async () => {
    const phone = new TestPhone();
    expect(await sync(phone)).toEqual([0]);
    const ids = await withdraw(4000);
    expect(await sync(phone)).toEqual([4, 30]);
    ids.push(...(await withdraw(1)));
    expect(await sync(phone)).toEqual([1]);
    ids.push(...(await withdraw(79)));
    expect(await sync(phone)).toEqual([1]);
    ids.push(...(await withdraw(121)));
    expect(await sync(phone)).toEqual([2]);

    server.clock.advance(HOUR);
    const restarted = phone.restarted();
    expect(await sync(restarted)).toEqual([0]);
    expect((await restarted.trust())?.completeAt).toBe(seconds());
    expect(await restarted.countWithdrawn(ids)).toBe(ids.length);
  });

  test('goes on where a dropped line left it, and keeps its age until the gap is closed', async () => {
    const [first, syncedAt] = [new TestPhone(), seconds()];
    const ids = await withdraw(250);
    await sync(first);
    ids.push(...(await withdraw(4790)));
    server.clock.advance(HOUR);
    await expect(sync(first, dropAfter(1))).rejects.toThrow('dropped');

    const phone = first.restarted();
    expect((await phone.trust())?.completeAt).toBe(syncedAt);
    expect(await phone.countWithdrawn(ids)).toBe(250 + 4 * 120);
    ids.push(...(await withdraw(1)));
    expect(await sync(phone)).toEqual([1, 4, 32]);
    expect((await phone.trust())?.completeAt).toBe(seconds());
    expect(await phone.countWithdrawn(ids)).toBe(ids.length);
  });

  test.each([
    [9.6, [4, 5, 5, 5, 5, 5, 1]],
    [32, [4, 19, 7]],
  ])('on %d kbit/s asks for no part of over four seconds', async (kilobits, parts) => {
    await withdraw(30 * 120);
    const line = new PartLine(server.guest);
    const pageMs = (MAX_RECORD_BYTES * 8) / kilobits;
    const elapsedMs = () => line.pageCounts.reduce((sum, pages) => sum + pages * pageMs, 0);
    await new TestPhone().sync(line.fetchPart, elapsedMs);
    expect(line.pageCounts).toEqual(parts);
  });

  test('finishes while the list grows at one end, or shrinks at the other', async () => {
    const [oldest, rest] = [await withdraw(240), await withdraw(4 * 120)];
    expect(await sync(new TestPhone(), (replies) => replies && withdraw(120))).toEqual([4, 2]);

    const phone = new TestPhone();
    await expect(sync(phone, dropAfter(1))).rejects.toThrow('dropped');
    await sync(phone, async (replies) => {
      if (replies !== 1) return;
      await forget([...oldest, ...rest.sort(Buffer.compare).splice(0, 120)]);
      await dropSpentPages(server.db);
    });
    expect(await phone.countWithdrawn([...oldest, ...rest])).toBe(rest.length);
  });

  test('is put right by the first sync after the server’s clock is', async () => {
    const [phone, guard] = [new TestPhone(), new TestPhone()];
    await sync(guard);
    server.clock.advance(74 * HOUR);
    const ids = await withdraw(10);
    await sync(phone);
    server.clock.advance(-73 * HOUR);
    const handOver = async () => guard.scan(await phone.show(2), server.clock.now());
    expect(await handOver()).toEqual({ step: 'postdated' });
    expect(await guard.countWithdrawn(ids)).toBe(10);

    expect(await sync(phone)).toEqual([0]);
    expect(await phone.trust()).toMatchObject({ issuedAt: seconds(), completeAt: seconds() });
    expect(await handOver()).toEqual({ step: 'done' });
  });

  test('fetches again what a stolen key signed, so that it can still hand its list over', async () => {
    const [phone, unaware, aware] = [new TestPhone(), new TestPhone(), new TestPhone()];
    await sync(unaware);
    const ids = await withdraw(250);
    await sync(phone);
    const stolen = (await listKeys(server.db)).find(({ state }) => state === 'active')!;
    await server.run('keys', 'retire', stolen.id, '--compromised');
    await sync(aware);
    const now = server.clock.now();
    expect(await aware.scan(await phone.show(4), now)).toEqual({ step: 'unknownKey' });

    expect(await sync(phone)).toEqual([0, 3]);
    expect(await aware.scan(await phone.show(4), now)).toEqual({ step: 'done' });
    expect(await unaware.scan(await phone.show(4), now)).toEqual({ step: 'otherKeys' });
    expect(await unaware.countWithdrawn(ids)).toBe(250);
  });
});

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  test('a withdrawal that began first and commits last holds nobody up, and is not skipped', async () => {
    const phone = new TestPhone();
    const slow = await server.db.transaction(async (tx) => {
      const ids = await withdrawStrangers(tx, 130);
      const quick = await withdraw(130);
      await sync(phone);
      expect(await phone.countWithdrawn([...ids, ...quick])).toBe(130);
      return ids;
    });
    await sync(phone);
    expect(await phone.countWithdrawn(slow)).toBe(130);
  });

  test('each sync among many writers has all that was committed before it', async () => {
    const [phone, committed] = [new TestPhone(), [] as Buffer[]];
    const writers = [1, 7, 50, 130].map(async (count) => {
      for (let round = 0; round < 10; round++) committed.push(...(await withdraw(count)));
    });
    for (const until of [...Array<undefined>(8), Promise.all(writers)]) {
      await until;
      const before = [...committed];
      await sync(phone);
      expect(await phone.countWithdrawn(before)).toBe(before.length);
    }
    expect((await phone.keeper.load()).head?.count).toBe(1880);
  });

  test('a phone fetches the whole list again after a restore, with no word from anyone', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'dump-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const [phone, dump] = [new TestPhone(), join(folder, 'dump')];
    const dumped = await withdraw(130);
    await saveDump(dump, server.databaseUrl!);
    const lost = await withdraw(240);
    await sync(phone);

    const restored = await startTestServer({ dump, seed: 'none' });
    onTestFinished(() => restored.close());
    // Just as many as were lost, so that no count or number tells the two lists apart.
    const since = await withdrawStrangers(restored.db, 240);
    expect(await sync(phone, undefined, restored)).toEqual([4]);
    expect(await phone.restarted().countWithdrawn([...dumped, ...since])).toBe(370);
    expect(await phone.restarted().countWithdrawn(lost)).toBe(0);
  });

  test('the withdrawals of a 0.1.0 database are on its pages', async () => {
    const dump = join(import.meta.dirname, '../testing/releases/0.1.0.dump');
    const released = await startTestServer({ dump, seed: 'none', settings: release010.settings });
    onTestFinished(() => released.close());
    const { withdrawn } = (await released.guest.get('/trust')).body;
    const { pages } = readPart((await released.guest.get('/trust/pages')).body);
    expect(pages.map((page) => Buffer.from(page.withdrawn).toString('base64url'))).toEqual([
      withdrawn,
    ]);
  });
});

describe('the pages', () => {
  test('gain a pass once, when its withdrawal commits', async () => {
    const count = async () => readPart((await server.guest.get('/trust/pages')).body).head.count;
    const member = await server.signIn('member@example.org');
    await member.fetchPass();
    const undone = server.db.transaction(async (tx) => {
      await tx.update(passes).set({ withdrawn: true });
      tx.rollback();
    });
    await expect(undone).rejects.toThrow();
    expect(await count()).toBe(0);
    await member.post('/auth/sign-out');
    await server.db.update(passes).set({ withdrawn: true });
    expect(await count()).toBe(1);
  });

  test('leave with their last pass, and never on the clock alone', async () => {
    const phone = new TestPhone();
    const [first, second, third] = [await withdraw(120), await withdraw(120), await withdraw(5)];
    const knownAfterCleanUp = async () => {
      await dropSpentPages(server.db);
      await sync(phone);
      return Promise.all([first, second, third].map((ids) => phone.countWithdrawn(ids)));
    };
    const writtenAgo = (age: string) =>
      server.db.execute(sql`update withdrawal_pages set written_at = now() - ${age}::interval`);

    await writtenAgo('92 days');
    expect(await knownAfterCleanUp()).toEqual([120, 120, 5]);
    expect((await phone.keeper.load()).head).toMatchObject({ firstPage: 0, count: 245 });

    await writtenAgo('73 hours');
    await forget([...first, ...second.slice(1)]);
    expect(await knownAfterCleanUp()).toEqual([0, 120, 5]);

    await writtenAgo('5 days');
    expect(await knownAfterCleanUp()).toEqual([0, 1, 5]);
  });
});

test('GET /trust holds a long list whole and in order, compressed or not', async () => {
  const ids = Buffer.concat((await withdraw(20_050)).sort(Buffer.compare));
  for (const encoding of ['gzip', 'identity']) {
    server.clock.advance(HOUR);
    const { body, headers } = await server.guest.get('/trust', { 'accept-encoding': encoding });
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    const { issuedAt, withdrawn } = openTrustList(body);
    expect([issuedAt, ids.equals(withdrawn)]).toEqual([seconds(), true]);
  }
});
