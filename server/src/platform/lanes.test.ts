import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase, hasPostgres } from '../testing/postgres';
import { queryRows, type Database } from './database';
import { loggable } from './errors';
import { LANE_LIMITS, LANE_SIZES, type LaneLimits } from './lanes';
import { openPostgres } from './postgres';
import { startDatabaseRelay } from './testing/databaseRelay';

const outcomeOf = (work: PromiseLike<unknown>) =>
  work.then(
    () => 'done',
    (error) => loggable(error).cause,
  );
const lock = (key: number) => sql`select pg_advisory_xact_lock(${key})`;

/** Leaves a transaction open with the lock, until the returned function is called. */
async function hold(db: Database, key: number): Promise<() => PromiseLike<string>> {
  const steps = new EventTarget();
  const released = once(steps, 'release');
  const held = once(steps, 'held');
  const outcome = outcomeOf(
    db.transaction(async (tx) => {
      await tx.execute(lock(key));
      steps.dispatchEvent(new Event('held'));
      await released;
    }),
  );
  await held;
  return () => {
    steps.dispatchEvent(new Event('release'));
    return outcome;
  };
}

describe.runIf(hasPostgres)('a request’s connections', () => {
  let database: Awaited<ReturnType<typeof createScratchDatabase>>;
  beforeAll(async () => void (database = await createScratchDatabase()));
  afterAll(() => database.drop());

  async function open(limits: Partial<LaneLimits> = {}) {
    const relay = await startDatabaseRelay(database.url);
    const { db, lanes, close } = await openPostgres(relay.url, { ...LANE_LIMITS, ...limits });
    onTestFinished(async () => {
      relay.close();
      await close();
    });
    return { db, relay, ...lanes };
  }

  test('serve others while many wait for a lock, and each that waited is done once', async () => {
    const { db, main } = await open({ lockWaitMs: 60_000, deadlineMs: 60_000 });
    await db.execute('create table done (id int)');
    const release = await hold(db, 1);
    const waiting = Array.from({ length: 3 * LANE_SIZES.main }, (_, id) =>
      main.transaction(async (tx) => {
        await tx.execute(sql`insert into done values (${id})`);
        await tx.execute(lock(1));
      }),
    );
    expect(await outcomeOf(main.transaction((tx) => tx.execute(lock(2))))).toBe('done');
    await Promise.all([release(), ...waiting]);
    expect(await queryRows(db, sql`select id from done order by id`)).toEqual(
      waiting.map((_, id) => ({ id })),
    );
  });

  test('give up on a lock that stays taken', async () => {
    const { db, main } = await open({ lockWaitMs: 200 });
    const release = await hold(db, 1);
    expect(await outcomeOf(main.execute(lock(1)))).toBe('rowsLocked');
    await release();
  });

  test('when all are taken, refuse more, and leave the other kinds alone', async () => {
    const { content, main, checkpoint } = await open({ maxWaiting: 1 });
    const keys = Array.from({ length: LANE_SIZES.content }, (_, key) => key);
    const releases = await Promise.all(keys.map((key) => hold(content, key)));
    const queued = outcomeOf(content.execute('select'));
    const outcomes = [content, main, checkpoint].map((lane) => outcomeOf(lane.execute('select')));
    expect(await Promise.all(outcomes)).toEqual(['poolStarved', 'done', 'done']);
    await Promise.all(releases.map((release) => release()));
    expect(await queued).toBe('done');
  });

  test('blame a frozen database for the full queue that it causes', async () => {
    const { main, relay } = await open({ maxWaiting: 1, deadlineMs: 3000 });
    relay.setFrozen(true);
    const many = Array.from({ length: LANE_SIZES.main + 3 }, () =>
      outcomeOf(main.execute('select')),
    );
    expect(new Set(await Promise.all(many))).toEqual(new Set(['databaseSilent']));
  });

  test.each([
    ['queryTooSlow', 'select pg_sleep(60)'],
    ['databaseUnreachable', 'select pg_terminate_backend(pg_backend_pid())'],
    ['databaseDiskFull', 'do $$ begin raise disk_full; end $$'],
    ['42P01', 'select from nowhere'],
  ])('name the cause %s, and recover', async (cause, statement) => {
    const { main } = await open(cause === 'queryTooSlow' ? { statementMs: 500 } : {});
    expect(await outcomeOf(main.execute(statement))).toBe(cause);
    expect(await outcomeOf(main.transaction((tx) => tx.execute(statement)))).toBe(cause);
    expect(await outcomeOf(main.execute('select'))).toBe('done');
  });
});
