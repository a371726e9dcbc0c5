import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let turns: typeof import('./turns');
let nowMs = 0;

// A fresh module, so that no test finds its patience spent by another.
beforeEach(async () => {
  vi.resetModules();
  turns = await import('./turns');
  nowMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => nowMs);
});
afterEach(() => vi.restoreAllMocks());

test('work begun goes first and the plain sections last, with a turn of the loop between', async () => {
  const order: string[] = [];
  await Promise.all(
    (['content', 'main', 'begun'] as const).map(async (rank) => {
      await turns.takeTurn(rank);
      order.push(rank);
      setImmediate(() => order.push('verdict'));
    }),
  );
  expect(order).toEqual(['begun', 'verdict', 'main', 'verdict', 'content']);
});

test('a step waits for a verdict under way, and for one that comes meanwhile', async () => {
  const order: string[] = [];
  async function judge(name: string, length: number) {
    for (let turn = 0; turn < length; turn++) await nextTurn();
    order.push(name);
  }
  const step = turns.takeTurn().then(() => order.push('step'));
  const first = turns.goFirst(judge('first', 5));
  await judge('arrival', 3);
  await Promise.all([step, first, turns.goFirst(judge('second', 10))]);
  expect(order).toEqual(['arrival', 'first', 'second', 'step']);
});

test('a step does not wait for a verdict that hangs', async () => {
  const hangsUntilStep = turns.goFirst(turns.takeTurn().then(() => 'done'));
  await nextTurn();
  nowMs = 20;
  expect(await hangsUntilStep).toBe('done');
});

test('an endless crowd holds the steps for 20 ms, and then leaves them a fifth of the time', async () => {
  const startedAt: number[] = [];
  for (let step = 0; step < 4; step++) turns.runInTurn('main', () => startedAt.push(nowMs++));
  while (startedAt.length < 4) {
    nowMs++;
    turns.noteConnection();
    await nextTurn();
  }
  expect(startedAt).toEqual([20, 25, 30, 35]);
});

test('after a long stall the steps catch up for 5 ms, and then let verdicts in', async () => {
  let done = 0;
  const steps = Array.from({ length: 100 }, () => turns.takeTurn().then(() => (nowMs++, done++)));
  nowMs += 10_000;
  await nextTurn();
  expect(done).toBe(5);
  await Promise.all(steps);
});

test('a flood of the plain sections is refused, and a sign-in is not', async () => {
  const { MAX_WAITING_REQUESTS, takeTurn } = turns;
  const flood = Array.from({ length: MAX_WAITING_REQUESTS }, () => takeTurn('content'));
  await expect(takeTurn('content')).rejects.toMatchObject({ reason: 'processBusy' });
  await Promise.all([takeTurn('main'), ...flood]);
});
