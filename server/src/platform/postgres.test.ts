import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { filing } from '../reports/testing/requests';
import { hasPostgres, queryOnce } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';

const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

test.runIf(hasPostgres)('checkpoints answer while writes wait for an import’s locks', async () => {
  const server = await startTestServer();
  const importer = new pg.Client(server.databaseUrl);
  onTestFinished(async () => {
    await importer.end();
    await server.close();
  });
  const member = await server.signIn('member@example.org');
  const pass = await member.fetchPass();
  await importer.connect();
  await importer.query('begin; update users set position = position');

  const request = filing();
  const writes = Array.from({ length: 15 }, () => [
    member.post('/reports', request),
    member.patch('/me', { language: 'en' }),
  ]).flat();
  await expect
    .poll(async () => (await queryOnce(server.databaseUrl!, WAITING)).length, { timeout: 60_000 })
    .toBeGreaterThanOrEqual(5);
  const { body } = await server.guest.post('/qr-verify', { code: await pass(server.clock.now()) });
  expect(body.verdict).toBe('valid');
  expect((await member.get('/qr-token?kind=document')).status).toBe(200);

  await importer.query('commit');
  await Promise.all(writes);
  expect((await member.get('/reports')).body.items).toHaveLength(1);
});
