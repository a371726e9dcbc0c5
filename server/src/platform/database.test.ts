import { eq, TransactionRollbackError } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { hasPostgres } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { placeholders, reusable } from './database';
import { LANE_SIZES } from './lanes';
import { auditLog } from './tables';

const server = await startTestServer({ seed: 'none' });
afterAll(server.close);
const db = server.services.lanes.main;

const addEntry = reusable((db) =>
  db
    .insert(auditLog)
    .values({ at: new Date(), actor: 'test', details: {}, ...placeholders('action', 'subject') })
    .prepare('add_test_entry'),
);

test('a reused statement is committed or undone with the transaction that ran it', async () => {
  await Promise.all(
    Array.from({ length: 40 }, async (_, at) => {
      const action = at % 2 ? 'kept' : 'undone';
      const writing = db.transaction(async (tx) => {
        await addEntry(tx).execute({ action, subject: String(at) });
        if (action === 'undone') tx.rollback();
      });
      await (action === 'kept'
        ? writing
        : expect(writing).rejects.toThrow(TransactionRollbackError));
    }),
  );
  const countOf = (action: string) => db.$count(auditLog, eq(auditLog.action, action));
  expect([await countOf('kept'), await countOf('undone')]).toEqual([20, 0]);
});

test.runIf(hasPostgres)('it is built once for each connection', async () => {
  const used = await Promise.all(
    Array.from({ length: 40 }, () => db.transaction(async (tx) => addEntry(tx))),
  );
  expect(new Set(used).size).toBeLessThanOrEqual(LANE_SIZES.main);
});
