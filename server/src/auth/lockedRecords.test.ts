import { inArray, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { queryRows } from '../platform/database';
import { users } from '../records/tables';
import { newDeviceKey, type Reply } from '../testing/client';
import { hasPostgres } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { newPerson } from './testing/samples';

const WAITING_FOR_LOCKS = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test.runIf(hasPostgres)(
  'a long change to many records holds up nobody else, and lets none of them slip in',
  async () => {
    const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
    onTestFinished(() => server.close());
    const requests: { email: string }[] = [];
    for (let count = 0; count < 12; count++) {
      const pair = await newPerson(server);
      await server.guest.post('/auth/code', pair);
      const { devicePublicKey } = newDeviceKey();
      const proof = { devicePublicKey, code: await server.lastCode(pair.email) };
      requests.push({ ...pair, ...proof });
    }

    let waiting: Promise<Reply>[] = [];
    await server.db.transaction(async (tx) => {
      const emails = requests.map(({ email }) => email);
      await tx.update(users).set({ frozen: true }).where(inArray(users.email, emails));
      waiting = requests.map((request) => server.guest.post('/auth/verify', request));
      await vi.waitUntil(
        async () => (await queryRows(server.db, WAITING_FOR_LOCKS)).length,
        60_000,
      );
      const bystander = await server.signIn('member@example.org');
      expect((await bystander.get('/qr-token?kind=document')).status).toBe(200);
    });
    // 503 if the change outlasted the request's patience.
    for (const { status } of await Promise.all(waiting)) expect([404, 503]).toContain(status);
  },
);
