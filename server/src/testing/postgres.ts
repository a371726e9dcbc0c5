import { randomUUID } from 'node:crypto';
import pg from 'pg';

export { postgresProgram, startCluster } from '../../../scripts/postgres.mjs';

const serverUrl = process.env.TEST_DATABASE_URL;

/** With TEST_DATABASE_URL set, every test server runs on that PostgreSQL. */
export const hasPostgres = Boolean(serverUrl);

export async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own. */
export async function createScratchDatabase(clusterUrl = serverUrl!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(clusterUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: async () => void (await queryOnce(clusterUrl, `drop database ${name} with (force)`)),
  };
}
