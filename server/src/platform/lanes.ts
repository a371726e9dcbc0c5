import PQueue from 'p-queue';
import type pg from 'pg';
import type { LaneName } from './database';
import { Outage, rootCause, type OutageReason } from './errors';
import { Pool, type Lend } from './pool';
import { telemetry } from './telemetry';

export const LANE_SIZES: Record<LaneName, number> = { checkpoint: 3, main: 5, content: 3 };

/** Times are from when a statement or a transaction is asked for. */
export const LANE_LIMITS = {
  maxWaiting: 500,
  connectionWaitMs: 5000,
  lockWaitMs: 6000,
  statementMs: 7000,
  deadlineMs: 8000,
};
export type LaneLimits = typeof LANE_LIMITS;

const FIRST_LOCK_TIMEOUT_MS = 20;
const LONGEST_LOCK_TIMEOUT_MS = 320;
const RECENTLY_MS = 250;
const LOCK_NOT_AVAILABLE = '55P03';

const OUTAGES: [sqlState: RegExp, OutageReason][] = [
  [/^53100/, 'databaseDiskFull'],
  [/^53/, 'databaseExhausted'],
  [/^25006/, 'databaseReadOnly'],
  [/^57014/, 'queryTooSlow'],
  [/^(08|57P|25P03)/, 'databaseUnreachable'],
];

type Work<Result> = (client: pg.PoolClient) => Promise<Result>;

/**
 * The connections of one kind of request. Whatever it is given ends by its deadline, and work that
 * waits for a lock, as behind an import, never has more than half of the connections.
 */
export class Lane {
  readonly pool: Pool;
  private readonly retries: PQueue;
  private readonly lockTimeouts = new WeakMap<pg.PoolClient, number>();
  private answeredAt = -Infinity;

  constructor(
    private readonly name: LaneName,
    config: pg.ClientConfig,
    private readonly limits: LaneLimits,
    private readonly databaseAnswers: () => Promise<boolean>,
  ) {
    const max = LANE_SIZES[name];
    const connectionTimeoutMillis = limits.connectionWaitMs;
    this.pool = new Pool({ ...config, min: 1, max, connectionTimeoutMillis });
    this.retries = new PQueue({ concurrency: Math.floor(max / 2) });
  }

  /** Work that meets a lock is rolled back and run again, so that its connection serves others. */
  readonly lend: Lend = async (work) => {
    const askedAt = performance.now();
    for (let tries = 0; ; tries++) {
      try {
        return await (tries === 0 ? this.run(work, askedAt, 0) : this.retry(work, askedAt, tries));
      } catch (error) {
        if (rootCause(error).code !== LOCK_NOT_AVAILABLE) throw error;
      }
    }
  };

  /** Fewer tries go first, so a brief clash between two requests never queues behind an import. */
  private retry<Result>(work: Work<Result>, askedAt: number, tries: number): Promise<Result> {
    const patienceMs = askedAt + this.limits.lockWaitMs - performance.now();
    if (patienceMs <= 0) throw new Outage('rowsLocked');
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(new Outage('rowsLocked')), patienceMs);
    const start = (): Promise<Result> => {
      clearTimeout(timer);
      return this.run(work, askedAt, tries);
    };
    return this.retries.add(start, { priority: -tries, signal: patience.signal });
  }

  private async run<Result>(work: Work<Result>, askedAt: number, tries: number): Promise<Result> {
    let timer: NodeJS.Timeout | undefined;
    const deadline = new Promise<never>((_, reject) => {
      const leftMs = askedAt + this.limits.deadlineMs - performance.now();
      timer = setTimeout(() => reject(new Outage('databaseSilent')), leftMs);
    });
    // The outer race answers the caller; the inner one has the connection dropped.
    const borrowed = this.borrow(async (client) => {
      await Promise.race([deadline, this.setTimeouts(client, tries)]);
      return Promise.race([deadline, work(client)]);
    });
    return Promise.race([borrowed, deadline]).finally(() => clearTimeout(timer));
  }

  private async borrow<Result>(work: Work<Result>): Promise<Result> {
    const client = await this.connect();
    let outage: Outage | undefined;
    try {
      return await work(client);
    } catch (error) {
      outage = error instanceof Outage ? error : this.outageOf(error, client);
      throw outage ?? error;
    } finally {
      if (!outage) this.answeredAt = performance.now();
      // With an error, the pool closes the connection.
      client.release(outage);
    }
  }

  private async connect(): Promise<pg.PoolClient> {
    if (this.pool.waitingCount >= this.limits.maxWaiting) throw await this.lackOfConnections();
    const since = performance.now();
    try {
      return await this.pool.connect();
    } catch (error) {
      // Only the pool's own timeouts have no code.
      if (rootCause(error).code) throw this.outageOf(error);
      throw await this.lackOfConnections(error);
    } finally {
      telemetry.emit('poolWait', this.name, (performance.now() - since) / 1000);
    }
  }

  private async lackOfConnections(cause?: unknown): Promise<Outage> {
    const answers =
      performance.now() - this.answeredAt < RECENTLY_MS || (await this.databaseAnswers());
    return new Outage(answers ? 'poolStarved' : 'databaseSilent', cause);
  }

  private async setTimeouts(client: pg.PoolClient, tries: number): Promise<void> {
    const lockTimeout = Math.min(FIRST_LOCK_TIMEOUT_MS * 2 ** tries, LONGEST_LOCK_TIMEOUT_MS);
    if (this.lockTimeouts.get(client) === lockTimeout) return;
    // The last frees the locks of a server process that has itself frozen.
    await client.query(`set lock_timeout = ${lockTimeout};
      set statement_timeout = ${this.limits.statementMs};
      set idle_in_transaction_session_timeout = ${this.limits.deadlineMs}`);
    this.lockTimeouts.set(client, lockTimeout);
  }

  /** Undefined for a failure that is the work's own. With no client, connecting has failed. */
  private outageOf(error: unknown, client?: pg.PoolClient): Outage | undefined {
    const { code = '' } = rootCause(error);
    const reason = OUTAGES.find(([sqlState]) => sqlState.test(code))?.[1];
    const isConnected = client && !this.pool.lost.has(client);
    return reason || !isConnected ? new Outage(reason ?? 'databaseUnreachable', error) : undefined;
  }
}
