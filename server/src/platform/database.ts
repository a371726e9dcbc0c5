import type { SQL } from 'drizzle-orm';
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

/** Rows of raw SQL. The drivers differ on `bigint` and on times: cast those in the query. */
export async function queryRows<Row>(db: Queryable, query: SQL): Promise<Row[]> {
  const { rows } = (await db.execute(query)) as { rows: Row[] };
  return rows;
}
