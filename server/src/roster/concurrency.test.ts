import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { hasPostgres, queryOnce } from '../testing/postgres';
import { runCli, spawnCli } from '../testing/processes';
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
