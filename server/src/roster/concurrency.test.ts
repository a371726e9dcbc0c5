import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { runImport } from '../imports/run';
import { amendRecord } from '../records/amendRecord';
import { decide, filing, submit } from '../reports/testing/requests';
import { hasPostgres, queryOnce } from '../testing/postgres';
import { runCli, spawnCli } from '../testing/processes';
import { recordsImporter } from './importRecords';
import { writeRecords, writeUnits } from './testing/generate';
import { openRegistry } from './testing/registry';

describe.runIf(hasPostgres)('on PostgreSQL', () => {
  const registry = openRegistry();

  test('an import killed after its writes leaves nothing, and can be run again', async () => {
    const { server, folder } = registry;
    const settings = { DATABASE_URL: server.databaseUrl! };
    const { number, member, verdicts } = await registry.enlist();
    await server.run('import', 'units', await writeUnits(join(folder.path, 'many-units.csv'), 10));
    const change = `service_number,email,document_status\n${number},new@example.org,revoked`;
    const files = [
      folder.write('change.csv', change),
      await writeRecords(join(folder.path, 'many.csv'), 12_000, 10),
    ];
    const state = async () => [
      await registry.exported(),
      await registry.audit(),
      await verdicts(),
      (await member.get('/me')).status,
    ];
    const before = await state();

    // Reports are the last thing that an import writes, so this lock stops it just short of its end.
    await server.db.transaction(async (tx) => {
      await tx.execute(sql`lock table reports`);
      const { child, ended } = spawnCli(['import', 'records', ...files], settings);
      const waiting = "select from pg_locks where relation = 'reports'::regclass and not granted";
      const here = 'database = (select oid from pg_database where datname = current_database())';
      await expect
        .poll(() => queryOnce(settings.DATABASE_URL, `${waiting} and ${here}`), {
          timeout: 100_000,
        })
        .toHaveLength(1);
      expect(await state()).toEqual(before);
      child.kill('SIGKILL');
      await ended;
    });
    expect(await state()).toEqual(before);

    const { stdout } = await runCli(['import', 'records', ...files], settings);
    expect(stdout).toContain('12000 added, 1 changed');
    expect(await verdicts()).toEqual(['invalid', 'invalid']);
  });

  test('while an import holds all its locks, other people sign in, file and decide', async () => {
    const { server, folder } = registry;
    const reviewer = await server.signIn('reviewer@example.org');
    // More than the server has connections.
    const changed: Awaited<ReturnType<typeof registry.enlist>>[] = [];
    while (changed.length < 24) changed.push(await registry.enlist());
    const [moved, readdressed, suspended, ...promoted] = changed;
    await submit(moved.member);
    const roster = [
      'service_number,rank,unit_code,email,document_status,last_name,first_name,birth_date',
      '00100001,3,А0001',
      '77,2,А0001,,,Новак,Іван,01.02.2000',
      `${moved.number},,А0003`,
      `${readdressed.number},,,other@example.org`,
      `${suspended.number},,,,suspended`,
      ...promoted.map(({ number }) => `${number},3`),
    ];
    let waiting: Promise<{ status: number }>[] = [];

    const apply: typeof recordsImporter.apply = async (...args) => {
      const summary = await recordsImporter.apply(...args);
      waiting = promoted.map(({ member }) => member.post('/reports', filing()));
      // The import cannot end before these do, so none of them waited for it.
      const member = await server.signIn('member@example.org');
      await member.fetchPass();
      await decide(reviewer, await submit(member), 'approved');
      expect((await member.post('/auth/sign-out', {})).status).toBe(204);
      return summary;
    };
    const output = { out: new PassThrough(), err: new PassThrough() };
    const operator = { services: server.services, actor: 'operator:test', ...output };
    const file = folder.write('roster.csv', roster.join('\n'));
    const { counts } = await runImport(operator, { name: 'records', apply }, [file]);
    expect(counts).toEqual({ added: 1, changed: 24, unchanged: 1 });
    for (const { status } of await Promise.all(waiting)) expect([201, 503]).toContain(status);
  });

  test('an officer’s change that commits during an import is not undone by it', async () => {
    const { db, databaseUrl, recordOf } = registry.server;
    const { number, email } = await registry.enlist();
    const { id } = await recordOf(email);
    const blocked =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    const [importing] = await db.transaction(async (tx) => {
      await amendRecord(tx, id, { email: 'safe@example.org' });
      const started = registry.change('service_number,email,rank', `${number},${email},майор`);
      await expect
        .poll(() => queryOnce(databaseUrl!, blocked), { timeout: 100_000 })
        .toHaveLength(1);
      return [started];
    });
    expect(await importing).toContain('Held back as replaced');
    expect((await recordOf('safe@example.org')).rankId).toBe(16);
  });

  test('two imports of one new member at once add them once', async () => {
    const { server, folder } = registry;
    const file = folder.write(
      'one.csv',
      'service_number,email,last_name,first_name,birth_date,rank,unit_code\n' +
        '42,a@example.org,Новак,Іван,01.02.2000,2,А0001',
    );
    const runs = await Promise.all([1, 2].map(() => server.run('import', 'records', file)));
    expect(runs.map(({ stdout }) => /\d added/.exec(stdout)?.[0]).sort()).toEqual([
      '0 added',
      '1 added',
    ]);
  });
});
