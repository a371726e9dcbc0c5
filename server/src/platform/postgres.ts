import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { serverPath } from '../paths';
import { sharingRuns } from './batching';
import type { Connection, Database, LaneName, Listener } from './database';
import { OperatorError, rootCause } from './errors';
import { Lane, LANE_LIMITS } from './lanes';
import { databaseOver, ignoreError, Pool } from './pool';
import { takeTurn } from './turns';

const POOL_SIZE = 5;
const CONNECT_TIMEOUT_MS = 10_000;
const PING_TIMEOUT_MS = 1500;
const RELISTEN_DELAY_MS = 500;

export async function openPostgres(
  connectionString: string,
  limits = LANE_LIMITS,
): Promise<Connection> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(config);

  const pool = new Pool({ ...config, max: POOL_SIZE });
  const stops = [() => pool.close()];
  const ping = sharingRuns(() => pool.query('select 1').then(Boolean, () => false));
  const answers = (): Promise<boolean> =>
    Promise.race([ping(), sleep(PING_TIMEOUT_MS, false, { ref: false })]);

  function openLane(name: LaneName): Database {
    const lane = new Lane(name, config, limits, answers);
    stops.push(() => lane.pool.close());
    return databaseOver(lane.lend, name === 'checkpoint' ? undefined : takeTurn);
  }

  return {
    db: databaseOver(async (work) => {
      const client = await pool.connect();
      return work(client).finally(() => client.release());
    }),
    lanes: {
      checkpoint: openLane('checkpoint'),
      main: openLane('main'),
      content: openLane('content'),
    },
    listen: async (channel, listener) => {
      stops.push(await keepListening(config, channel, listener));
    },
    close: async () => void (await Promise.all(stops.map((stop) => stop()))),
  };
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
