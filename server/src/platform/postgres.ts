import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { serverPath } from '../paths';
import type { Connection, Database, Listener } from './database';
import { OperatorError, rootCause } from './errors';

const POOL_SIZE = 5;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 500;
const DRIZZLE = { casing: 'snake_case' } as const;

// The query in flight reports a lost connection. Unheard, the event would end the process.
function ignoreError(): void {}

export async function openPostgres(connectionString: string): Promise<Connection> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(config);

  const busy = new Set<pg.PoolClient>();
  // Transactions can wait minutes for an import's locks, and must not take every connection from
  // the checkpoints meanwhile.
  const [statements, transactions] = [openPool(config, busy), openPool(config, busy)];
  const db: Database = drizzle(statements, DRIZZLE);
  // Drizzle's own keeps the connection for ever if BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, options) => {
    const client = await transactions.connect();
    try {
      return await (drizzle(client, DRIZZLE) as Database).transaction(work, options);
    } finally {
      client.release();
    }
  };

  const stops: (() => Promise<void>)[] = [];
  return {
    db,
    listen: async (channel, listener) => {
      stops.push(await keepListening(config, channel, listener));
    },
    close: async () => {
      // A connection still busy serves a request already cut off, and a pool would wait for it.
      const ends = [statements, transactions, ...busy].map((each) => each.end());
      await Promise.all([...ends, ...stops.map((stop) => stop())]);
    },
  };
}

function openPool(config: pg.ClientConfig, busy: Set<pg.PoolClient>): pg.Pool {
  return new pg.Pool({ ...config, max: POOL_SIZE })
    .on('error', ignoreError)
    .on('connect', (client) => client.on('error', ignoreError))
    .on('acquire', (client) => busy.add(client))
    .on('release', (_error, client) => busy.delete(client));
}

/** The lock ends with the connection, so processes that start together take turns. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', ignoreError);
  await client.connect().catch((error: unknown) => {
    const { message, code } = rootCause(error);
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${message || code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: serverPath('migrations') });
  } finally {
    await client.end();
  }
}

async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = new pg.Client(config).on('error', ignoreError);
    client = attempt;
    attempt.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    attempt.once('end', () => {
      listener.onListening(false);
      if (!stopped) retry = setTimeout(connect, RELISTEN_DELAY_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${attempt.escapeIdentifier(channel)}`);
      listener.onListening(true);
    } catch {
      await attempt.end();
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
