import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { hasPostgres, queryOnce } from './postgres';

/** Gives a test run the folder that names its seeded databases, and removes them at its end. */
export default function setUp() {
  const folder = mkdtempSync(join(tmpdir(), 'companion_run_'));
  process.env.TEST_RUN_FOLDER = folder;
  return async () => {
    rmSync(folder, { recursive: true });
    if (!hasPostgres) return;
    const url = process.env.TEST_DATABASE_URL!;
    const ofThisRun = 'select datname from pg_database where starts_with(datname, $1)';
    for (const { datname } of await queryOnce(url, ofThisRun, [basename(folder)])) {
      await queryOnce(url, `drop database "${datname}" with (force)`);
    }
  };
}
