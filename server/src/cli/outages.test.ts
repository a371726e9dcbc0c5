import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { freePort } from '../../../scripts/postgres.mjs';
import { serverPath } from '../paths';
import { startDatabaseRelay } from '../platform/testing/databaseRelay';
import { startMailServer } from '../platform/testing/mailServer';
import { filing } from '../reports/testing/requests';
import { Client, signInAt } from '../testing/client';
import { createScratchDatabase, hasPostgres, queryOnce } from '../testing/postgres';
import { runCli, startServerProcess } from '../testing/processes';

const MEMBER = { serviceNumber: '00100001', email: 'member@example.org' };
const REFUSED = { serviceNumber: '55512345', email: 'refused@example.org' };

async function startService() {
  const database = await createScratchDatabase();
  const relay = await startDatabaseRelay(database.url);
  const post = { delayMs: 0 };
  const mail = await startMailServer({
    acknowledge: (to) =>
      to === REFUSED.email ? Promise.reject(new Error(to)) : sleep(post.delayMs),
  });
  const settings = {
    DATABASE_URL: relay.url,
    SMTP_URL: mail.url,
    SECRET_KEY: 'k'.repeat(32),
  };
  for (const kind of ['units', 'records']) {
    await runCli(['import', kind, serverPath(`assets/demo/${kind}.csv`)], settings);
  }
  const METRICS_PORT = String(await freePort());
  const server = await startServerProcess('serve', { ...settings, METRICS_PORT });
  const guest = new Client(server.url);
  const signIn = () => signInAt(server.url, MEMBER, mail.lastCode);
  const name = new URL(database.url).pathname.slice(1);
  return {
    server,
    relay,
    post,
    guest,
    signIn,
    member: await signIn(),
    metrics: async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text(),
    logs: (text: string) => vi.waitUntil(() => server.output.stdout.includes(text), 60_000),
    becomesReady: () =>
      vi.waitUntil(async () => (await guest.get('/health/ready')).status === 200, 60_000),
    async reconnectWith(setting: string) {
      const administer = (text: string) => queryOnce(process.env.TEST_DATABASE_URL!, text);
      await administer(`alter database ${name} set ${setting}`);
      await administer(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
      );
    },
    async stop() {
      const { code } = await server.stop();
      relay.close();
      await Promise.all([mail.close(), database.drop()]);
      return code;
    },
  };
}

describe.runIf(hasPostgres)('serve, with its default settings', () => {
  let service: Awaited<ReturnType<typeof startService>>;
  beforeAll(async () => void (service = await startService()));
  afterAll(async () => expect(await service.stop()).toBe(0));

  test('counts requests, waits and failures, with nothing of who made them', async () => {
    const { guest, member, metrics, server } = service;
    await member.get(`/reports/${crypto.randomUUID()}`);
    await guest.get('/Kovalenko?q=Kovalenko');
    expect((await guest.post('/auth/code', REFUSED)).status).toBe(503);
    const leaving = await service.signIn();
    await leaving.fetchPass();
    await leaving.post('/auth/sign-out');

    const text = await metrics();
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'http_request_duration_seconds_count{method="GET",route="/api/reports/:id",status="404"} 1',
        expect.stringMatching(/^companion_pool_wait_seconds_count{pool="main"} [1-9]/),
        'companion_mail_failures_total 1',
        'companion_push_backlog 0',
        'companion_withdrawn_passes 1',
      ]),
    );
    expect(text).not.toMatch(/Kovalenko|example\.org|\w{8}-\w{4}-/);
    expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('companion_pool');
  });

  test('takes the code from a letter that is acknowledged after 9 s', async () => {
    service.post.delayMs = 9000;
    const member = await service.signIn();
    service.post.delayMs = 0;
    expect((await member.get('/me')).body.email).toBe(MEMBER.email);
  });

  test('is not ready while writes cannot be made', async () => {
    await service.reconnectWith('default_transaction_read_only = on');
    expect((await service.guest.get('/health/ready')).status).toBe(503);
    expect((await service.guest.get('/trust')).status).toBe(200);
    await service.logs('"cause":"databaseReadOnly"');
    await service.reconnectWith('default_transaction_read_only = off');
    await service.becomesReady();
  });

  test('answers 503 while the database is frozen, says why, and recovers', async () => {
    const { guest, member, relay, server } = service;
    const pass = await member.fetchPass();
    relay.setFrozen(true);
    const [metrics, ...replies] = await Promise.all([
      service.metrics(),
      guest.get('/health/ready'),
      guest.get('/trust'),
      guest.post('/qr-verify', { code: await pass() }),
      member.post('/reports', filing()),
      ...Array.from({ length: 20 }, () => guest.post('/auth/code', MEMBER)),
    ]);
    relay.setFrozen(false);

    for (const { status, headers, body } of replies) {
      expect([status, body.code, headers.get('retry-after')]).toEqual([
        503,
        'databaseUnavailable',
        '5',
      ]);
    }
    expect(metrics).toContain('companion_push_backlog Nan');
    await service.logs('"cause":"databaseSilent"');
    expect(server.output.stdout).not.toContain('poolStarved');
    await service.becomesReady();
    expect((await guest.post('/qr-verify', { code: await pass() })).body.verdict).toBe('valid');
  });
});
