import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Database } from './database';

/** Gives the work a connection of its own for as long as it runs. */
export type Lend = <Result>(work: (client: pg.PoolClient) => Promise<Result>) => Promise<Result>;

// The query in flight reports a lost connection. Unheard, the event would end the process.
export function ignoreError(): void {}

export class Pool extends pg.Pool {
  private readonly busy = new Set<pg.PoolClient>();
  /** Connections whose socket has failed. */
  readonly lost = new WeakSet<pg.PoolClient>();

  constructor(config: pg.PoolConfig) {
    super(config);
    this.on('error', ignoreError)
      .on('connect', (client) => client.on('error', () => this.lost.add(client)))
      .on('acquire', (client) => this.busy.add(client))
      .on('release', (_error, client) => this.busy.delete(client));
  }

  /** A connection still busy serves a request already cut off, and `end` would wait for it. */
  async close(): Promise<void> {
    await Promise.all([this, ...this.busy].map((each) => each.end()));
  }
}

/**
 * A database each of whose statements and transactions borrows its connection through `lend`.
 * Each result is held until `pace` resolves.
 */
export function databaseOver(lend: Lend, pace?: () => Promise<void>): Database {
  // Shared, or each transaction would work out every column's name again.
  const dialect = new PgDialect({ casing: 'snake_case' });
  function over(lendClient: Lend): Database {
    const query = (config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> =>
      lendClient((client) => client.query(config, values)).finally(pace);
    const session = new NodePgSession({ query } as pg.Client, dialect, undefined);
    return new NodePgDatabase(dialect, session, undefined);
  }
  const db = over(lend);
  // Kept with its connection, so that `reusable` statements outlive a transaction.
  const onClient = new WeakMap<pg.PoolClient, Database>();
  db.transaction = (work, options) =>
    lend((client) => {
      const own = onClient.get(client) ?? over((use) => use(client));
      onClient.set(client, own);
      return own.transaction(work, options);
    });
  return db;
}
