import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { Outage } from './errors';
import { runInTurn, takeTurn, type Rank } from './turns';

const MAX_BATCH = 256;
const MAX_WAITING_WRITES = 2000;
const GATHERING_MS = 100;

/**
 * Lets the requests that arrive together share one query. Nothing is cached, and a query never
 * starts before a request that it serves, so each still sees every change committed before it.
 * With a rank the query waits for its turn, so a busier process makes fewer of them.
 */
export function batchLookups<Row>(
  findAll: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
  rank?: Rank,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const rows = new Map((await findAll(keys)).map((row) => [keyOf(row), row]));
      return keys.map((key) => rows.get(key));
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH,
      batchScheduleFn: (run) => (rank ? runInTurn(rank, run) : setImmediate(run)),
    },
  );
  return (key) => loader.load(key);
}

interface Write<Item> {
  item: Item;
  settle(failure: unknown): void;
}

/**
 * Writes a key's items one batch at a time. A lone item goes at once, and those that come meanwhile
 * go together. `writeAll` gives each item's failure, if any; when it throws, all that wait fail.
 */
export function batchWrites<Item>(
  writeAll: (key: string, items: Item[]) => Promise<(Error | undefined)[]>,
): (key: string, item: Item) => Promise<void> {
  const queues = new Map<string, Write<Item>[]>();

  async function drain(key: string, queue: Write<Item>[]): Promise<void> {
    queues.set(key, queue);
    try {
      while (queue.length > 0) {
        const items = queue.slice(0, MAX_BATCH).map(({ item }) => item);
        const failures = await writeAll(key, items);
        queue.splice(0, items.length).forEach(({ settle }, at) => settle(failures[at]));
        if (queue.length > 0 && queue.length < MAX_BATCH) await sleep(GATHERING_MS);
      }
    } catch (error) {
      queue.forEach(({ settle }) => settle(error));
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise<void>((resolve, reject) => {
      const write = { item, settle: (failure: unknown) => (failure ? reject(failure) : resolve()) };
      const queue = queues.get(key);
      if (!queue) void drain(key, [write]);
      else if (queue.length < MAX_WAITING_WRITES) queue.push(write);
      else reject(new Outage('writesBacklogged'));
    }).finally(takeTurn);
}

/** Calls made while the work is running share that run. */
export function sharingRuns<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  return () => (running ??= work().finally(() => (running = undefined)));
}
