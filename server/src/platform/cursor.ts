import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Queryable } from './database';

const FETCH_ROWS = 5000;

/** A query's rows from one snapshot, a batch at a time. Call it in a transaction. */
export async function* inBatches<Row>(tx: Queryable, query: SQL): AsyncGenerator<Row[]> {
  // Every row is read, so plan for the whole result and not for its first tenth.
  await tx.execute(sql`set local cursor_tuple_fraction = 1`);
  await tx.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const rows = await queryRows<Row>(tx, sql.raw(`fetch ${FETCH_ROWS} from batches`));
    if (rows.length === 0) break;
    yield rows;
  }
  await tx.execute(sql`close batches`);
}
