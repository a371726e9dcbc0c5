import DataLoader from 'dataloader';

const MAX_BATCH = 256;

/**
 * Lets the requests that arrive together share one query. Nothing is cached, and a query never
 * starts before a request that it serves, so each still sees every change committed before it.
 */
export function batchLookups<Row>(
  findAll: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = new Map((await findAll(keys)).map((row) => [keyOf(row), row]));
      return keys.map((key) => rows.get(key));
    },
    { cache: false, maxBatchSize: MAX_BATCH, batchScheduleFn: (run) => setImmediate(run) },
  );
  return (key) => loader.load(key);
}
