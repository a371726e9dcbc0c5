import { describe, expect, it } from 'vitest';
import { batchLookups } from './batching';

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
