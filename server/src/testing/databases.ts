// Migrating and seeding take seconds, and copying a fraction of one. So a run seeds each kind once.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import type { Connection } from '../platform/database';
import { openPostgres } from '../platform/postgres';
import { createScratchDatabase, hasPostgres, restoreDump } from './postgres';
import { reuseEmbedded } from './reusedDatabase';

export interface TestDatabase {
  connection: Connection;
  url?: string;
  drop?(): Promise<void>;
}

type Fill = (connection: Connection) => Promise<void>;

async function onPostgres(template?: string): Promise<TestDatabase> {
  const scratch = await createScratchDatabase(undefined, template);
  return { ...scratch, connection: await openPostgres(scratch.url) };
}

async function inMemory(loadDataDir?: Blob) {
  const { PGlite } = await import('@electric-sql/pglite');
  const { connectEmbedded } = await import('../platform/embedded');
  const client = await PGlite.create({ loadDataDir });
  return { client, connection: await connectEmbedded(client) };
}

async function postgresTemplate(name: string, fill: Fill): Promise<string> {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  try {
    await admin.query('select pg_advisory_lock(hashtext($1))', [name]);
    const found = await admin.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount === 0) {
      const { connection, url } = await onPostgres();
      await fill(connection).finally(() => connection.close());
      await admin.query(`alter database ${basename(new URL(url!).pathname)} rename to "${name}"`);
    }
    return name;
  } finally {
    await admin.end();
  }
}

async function embeddedTemplate(file: string, fill: Fill): Promise<Blob> {
  // PGlite can keep the holder from renewing the lock for many seconds.
  const patience = { stale: 120_000, retries: { retries: 1200, minTimeout: 100, factor: 1 } };
  const unlock = await lock(file, { realpath: false, ...patience });
  try {
    if (!existsSync(file)) {
      const { client, connection } = await inMemory();
      await fill(connection);
      await client.exec('checkpoint');
      await writeFile(file, (await client.dumpDataDir('none')).stream());
      await connection.close();
    }
  } finally {
    await unlock();
  }
  return new Blob([await readFile(file)]);
}

/** A database of its own with what `fill` puts in. Calls of one `kind` must fill it alike. */
export async function openFilledDatabase(kind: string, fill: Fill): Promise<TestDatabase> {
  const run = process.env.TEST_RUN_FOLDER;
  if (run && hasPostgres) return onPostgres(await postgresTemplate(basename(run) + kind, fill));
  if (run) {
    const copy = async () => inMemory(await embeddedTemplate(join(run, kind), fill));
    return { connection: await reuseEmbedded(kind, copy) };
  }
  const database = await (hasPostgres ? onPostgres() : inMemory());
  await fill(database.connection);
  return database;
}

export async function openRestoredDatabase(dump: string): Promise<TestDatabase> {
  const scratch = await createScratchDatabase();
  await restoreDump(dump, scratch.url);
  return { ...scratch, connection: await openPostgres(scratch.url) };
}
