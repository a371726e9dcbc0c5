import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { units } from '../records/tables';
import { filing } from '../reports/testing/requests';
import { createScratchDatabase, hasPostgres, queryOnce } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { openPostgres } from './postgres';

const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

test.runIf(hasPostgres)('an import’s locks hold up only the people whom it changes', async () => {
  const server = await startTestServer();
  const importer = new pg.Client(server.databaseUrl);
  onTestFinished(async () => {
    await importer.end();
    await server.close();
  });
  const member = await server.signIn('member@example.org');
  const pass = await member.fetchPass();
  await importer.connect();
  await importer.query("begin; update users set position = '' where email = 'member@example.org'");

  const request = filing();
  const writes = Array.from({ length: 15 }, () => [
    member.post('/reports', request),
    member.patch('/me', { language: 'en' }),
  ]).flat();
  await expect
    .poll(async () => (await queryOnce(server.databaseUrl!, WAITING)).length, { timeout: 60_000 })
    .toBeGreaterThan(0);
  const { body } = await server.guest.post('/qr-verify', { code: await pass(server.clock.now()) });
  expect(body.verdict).toBe('valid');
  expect((await member.get('/qr-token?kind=document')).status).toBe(200);
  const other = await server.signIn('editor@example.org');
  expect((await other.post('/reports', filing('returnAfterLeave'))).status).toBe(201);

  await importer.query('commit');
  await Promise.all([...writes, member.post('/reports', request)]);
  expect((await member.get('/reports')).body.items).toHaveLength(1);
});

test.runIf(hasPostgres)('a shutdown does not wait for an import to free its locks', async () => {
  const { url, drop } = await createScratchDatabase();
  const { db, close } = await openPostgres(url);
  const importer = new pg.Client(url);
  onTestFinished(async () => {
    await importer.end();
    await drop();
  });
  await importer.connect();
  await importer.query('begin; lock table units');

  const write = db.transaction((tx) => tx.insert(units).values({ code: 'А1', name: 'Перша' }));
  await expect.poll(() => queryOnce(url, WAITING), { timeout: 60_000 }).toHaveLength(1);
  await Promise.all([close(), expect(write).rejects.toThrow()]);
  await importer.query('commit');
  expect(await queryOnce(url, 'select from units')).toEqual([]);
});
