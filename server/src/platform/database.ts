import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** PostgreSQL or the embedded database. Columns are snake_case in SQL. */
export type Database = PgDatabase<PgQueryResultHKT>;

/** The database or a transaction. Inside one, use only it: the embedded database would deadlock. */
export type Queryable = Database;

export interface Listener {
  onMessage(payload: string): void;
  /** While it is false, messages are being missed. */
  onListening(listening: boolean): void;
}

/** Each kind of request has connections of its own, so that no other kind can keep it waiting. */
export type LaneName = 'checkpoint' | 'main' | 'content';

export interface Connection {
  /** For commands and background work: it waits for as long as the database takes. */
  db: Database;
  /**
   * For requests: each statement or transaction ends within seconds. A transaction that meets a
   * lock is run again from its start, so it must change nothing outside the database.
   */
  lanes: Record<LaneName, Database>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}

/**
 * Gives a statement that is built once for each connection, where `.prepare()` alone would be tied
 * to one transaction. Building and planning a statement cost several times more than running it.
 */
export function reusable<Statement>(
  prepare: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const built = new WeakMap<object, Statement>();
  return (db) => {
    const statement = built.get(db._.session) ?? prepare(db);
    built.set(db._.session, statement);
    return statement;
  };
}

export function placeholders<Name extends string>(...names: Name[]): Record<Name, Placeholder> {
  const entries = names.map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}

/** Rows of raw SQL. The drivers differ on `bigint` and on times: cast those in the query. */
export async function queryRows<Row>(db: Queryable, query: SQL): Promise<Row[]> {
  const { rows } = (await db.execute(query)) as { rows: Row[] };
  return rows;
}
