import { describe, expect, it } from 'vitest';
import { batchLookups, batchWrites } from './batching';

function table() {
  const queries: { keys: readonly string[]; finish(rows: string[] | Error): void }[] = [];
  const find = batchLookups(
    (keys) =>
      new Promise<string[]>((resolve, reject) =>
        queries.push({
          keys,
          finish: (rows) => (rows instanceof Error ? reject(rows) : resolve(rows)),
        }),
      ),
    (row) => row.charAt(0),
  );
  return { queries, find };
}

const nextTurn = () => new Promise(setImmediate);

describe('batched lookups', () => {
  it('share one query, and each gets its own row or none', async () => {
    const { queries, find } = table();
    const found = Promise.all(['a', 'b', 'c', 'a'].map(find));
    await nextTurn();
    expect(queries).toHaveLength(1);
    queries[0]!.finish(['c row', 'a row']);
    expect(await found).toEqual(['a row', undefined, 'c row', 'a row']);
  });

  it('never join a query under way, which may predate a withdrawal', async () => {
    const { queries, find } = table();
    const earlier = find('a');
    await nextTurn();
    const later = find('a');
    await nextTurn();
    queries[1]!.finish([]);
    expect(await later).toBeUndefined();
    queries[0]!.finish(['a row']);
    expect(await earlier).toBe('a row');
  });

  it('fail with their query, and the next one starts afresh', async () => {
    const { queries, find } = table();
    const failed = find('a');
    await nextTurn();
    queries[0]!.finish(new Error('Connection lost'));
    await expect(failed).rejects.toThrow('Connection lost');
    const retried = find('a');
    await nextTurn();
    queries[1]!.finish(['a row']);
    expect(await retried).toBe('a row');
  });
});

it('writes to one key take turns and gather, while another key goes its own way', async () => {
  const batches: string[] = [];
  const write = batchWrites<number>(async (key, items) => {
    batches.push(`${key}: ${items}`);
    return [];
  });
  await Promise.all([write('a', 1), write('a', 2), write('b', 3), write('a', 4)]);
  expect(batches).toEqual(['a: 1', 'b: 3', 'a: 2,4']);
});

it('a long backlog of writes refuses more, and fails as one', async () => {
  const write = batchWrites<number>(async (_key, [first]) => {
    if (first === 0) throw new Error('down');
    return [];
  });
  const writes = Array.from({ length: 2001 }, (_, at) =>
    write('a', at).catch(({ message }) => message),
  );
  expect(await Promise.all(writes)).toEqual([...Array(2000).fill('down'), 'writesBacklogged']);
  await expect(write('a', 1)).resolves.toBeUndefined();
});
