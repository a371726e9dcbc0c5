import { SIGN_IN_CODE_DIGITS } from '@companion/core/api/account';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres.mjs';
import { serverPath } from '../paths';
import { Client, newDeviceKey, signInAt } from '../testing/client';
import { createScratchDatabase, hasPostgres, queryOnce } from '../testing/postgres';
import { runCli, spawnCli, startServerProcess } from '../testing/processes';

const refusal = (cause: string) => ({ code: 1, stderr: expect.stringContaining(cause) });

test('serve names the settings that it lacks, or that are unsafe', async () => {
  expect(await runCli(['serve'])).toMatchObject(refusal('DATABASE_URL, SMTP_URL, SECRET_KEY'));
  expect(await runCli(['serve'], { SECRET_KEY: 'short' })).toMatchObject(refusal('32 characters'));
  const relay = { PUSH_RELAY_URL: 'https://user:password@relay.example.org/push' };
  expect(await runCli(['serve'], relay)).toMatchObject(refusal('no user or password'));
  const { stderr } = await runCli(['serve'], {
    DATABASE_URL: 'postgres://companion@/companion?host=/run/postgresql',
    SMTP_URL: 'smtps://user:pass#word@mail.example.org',
    TRUST_PROXY: '1',
  });
  expect(stderr).toMatch(/^SMTP_URL: .*%23.*\nTRUST_PROXY: must be addresses.*\n$/);
});

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  async function emptyInstallation() {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    return {
      DATABASE_URL: database.url,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      SECRET_KEY: 'k'.repeat(32),
      PORT: '0',
    };
  }

  async function start(command: 'serve' | 'demo', settings: Record<string, string>) {
    const server = await startServerProcess(command, settings);
    onTestFinished(async () => void (await server.stop()));
    return { ...server, guest: new Client(server.url) };
  }

  test('processes that start together on an empty database agree on one set of keys', async () => {
    const settings = await emptyInstallation();
    const servers = await Promise.all([1, 2, 3].map(() => start('serve', settings)));
    const lists = await Promise.all(servers.map(({ guest }) => guest.get('/trust')));
    expect(lists[0].body.keys).toHaveLength(2);
    expect(new Set(lists.map(({ headers }) => headers.get('etag'))).size).toBe(1);

    expect((await servers[0].guest.get('/health')).body).toEqual({ status: 'ok', demo: false });
    expect((await servers[0].guest.get('/demo/people')).status).toBe(404);
    expect(await runCli(['demo'], settings)).toMatchObject(refusal('a real service'));
    const otherKey = { ...settings, SECRET_KEY: 'x'.repeat(32) };
    expect(await runCli(['serve'], otherKey)).toMatchObject(refusal('SECRET_KEY'));
  });

  test('a sign-in has five event streams among all processes', async () => {
    const settings = await emptyInstallation();
    const [first, second] = [await start('demo', settings), await start('demo', settings)];
    const member = await signInAt(first.url, {
      serviceNumber: '00100001',
      email: 'member@example.org',
    });
    const streams = await Promise.all(
      [first, second].flatMap(({ url }) => [1, 2, 3].map(() => member.via(url).openEvents())),
    );
    expect(await Promise.race(streams.map((stream) => stream.next()))).toBeNull();
  });

  test('serve refuses a demo’s database', async () => {
    const settings = await emptyInstallation();
    await start('demo', settings);
    expect(await runCli(['serve'], settings)).toMatchObject(refusal('seeded by "demo"'));
  });

  test('demo refuses a database with imported records, which its mailbox would open', async () => {
    const settings = await emptyInstallation();
    for (const kind of ['units', 'records']) {
      await runCli(['import', kind, serverPath(`assets/demo/${kind}.csv`)], settings);
    }
    expect(await runCli(['demo'], settings)).toMatchObject(refusal('a real service'));
  });

  test('a reader that has had enough of the output is no failure', async () => {
    const { child, ended } = spawnCli(['export', 'records'], await emptyInstallation());
    child.stdout.destroy();
    expect(await ended).toMatchObject({ code: 0, stderr: '' });
  });

  test('the log tells of failures, but holds no name, address or number', async () => {
    const settings = await emptyInstallation();
    const server = await start('serve', { ...settings, LOG_LEVEL: 'debug' });
    const pair = { serviceNumber: '55512345', email: 'somebody@example.org' };
    expect((await server.guest.post('/auth/code', pair)).status).toBe(503);
    await queryOnce(settings.DATABASE_URL, 'alter table users rename email to gone');
    // The statement that fails has the number and the address as its parameters.
    const code = '0'.repeat(SIGN_IN_CODE_DIGITS);
    const signIn = { ...pair, code, devicePublicKey: newDeviceKey().devicePublicKey };
    expect((await server.guest.post('/auth/verify', signIn)).status).toBe(500);
    await server.guest.get('/reports?q=somebody');
    await server.guest.get('/somebody');

    const { stdout, stderr } = await server.stop();
    expect(stdout).toMatch(/mailUnavailable[^]*serverError/);
    expect(stdout + stderr).not.toMatch(/somebody|55512345/);
  });

  test('it is ready only while the database answers, and recovers by itself', async () => {
    const settings = await emptyInstallation();
    const { guest } = await start('serve', settings);
    const name = new URL(settings.DATABASE_URL).pathname.slice(1);
    const administer = (text: string) => queryOnce(process.env.TEST_DATABASE_URL!, text);
    const becomes = (status: number) =>
      vi.waitUntil(async () => (await guest.get('/health/ready')).status === status, 60_000);

    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await becomes(503);
    expect((await guest.get('/health')).status).toBe(200);
    await administer(`alter database ${name} allow_connections true`);
    await becomes(200);
    expect((await guest.get('/trust')).status).toBe(200);
  });
});
