import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import pg from 'pg';
import { postgresProgram, startCluster } from '../../../scripts/postgres.mjs';

export { postgresProgram, startCluster };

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

/** A database of its own, empty unless it is a copy of `template`. */
export async function createScratchDatabase(clusterUrl = serverUrl!, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(clusterUrl, `create database ${name} template "${template}"`);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: async () => void (await queryOnce(clusterUrl, `drop database ${name} with (force)`)),
  };
}

const runProgram = (name: string, ...args: string[]) =>
  promisify(execFile)(postgresProgram(name), args);

export const saveDump = (file: string, url: string) =>
  runProgram('pg_dump', '--format=custom', '--file', file, url);

export const restoreDump = (file: string, url: string) =>
  runProgram('pg_restore', '--no-owner', '--single-transaction', '--dbname', url, file);
