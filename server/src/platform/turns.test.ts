import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { goFirst, MAX_WAITING_REQUESTS, noteConnection, takeTurn } from './turns';

// Or the next test's step would run in what is left of this one's time.
afterEach(() => nextTurn());

test('work begun goes first and the plain sections last, with a turn of the loop between', async () => {
  const stillClock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => stillClock.mockRestore());
  const order: string[] = [];
  await Promise.all(
    (['content', 'main', 'begun'] as const).map(async (rank) => {
      await takeTurn(rank);
      order.push(rank);
      setImmediate(() => order.push('verdict'));
    }),
  );
  expect(order).toEqual(['begun', 'verdict', 'main', 'verdict', 'content']);
});

test('a step waits for a verdict under way, but not for one that hangs', async () => {
  const order: string[] = [];
  const step = takeTurn().then(() => order.push('step'));
  await goFirst(nextTurn().then(() => order.push('verdict')));
  await step;
  expect(order).toEqual(['verdict', 'step']);

  const hangsUntilStep = takeTurn().then(() => 'done');
  expect(await goFirst(hangsUntilStep)).toBe('done');
});

test('a step waits while connections are being accepted, but not for ever', async () => {
  let accepted = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => accepted);
  onTestFinished(() => clock.mockRestore());
  let acceptedBeforeStep: number | undefined;
  void takeTurn().then(() => (acceptedBeforeStep = accepted));
  for (; accepted < 100; accepted++) {
    noteConnection();
    await nextTurn();
  }
  expect(acceptedBeforeStep).toBe(20);
});

test('a flood of the plain sections is refused, and a sign-in is not', async () => {
  const flood = Array.from({ length: MAX_WAITING_REQUESTS }, () => takeTurn('content'));
  await expect(takeTurn('content')).rejects.toMatchObject({ reason: 'processBusy' });
  await Promise.all([takeTurn('main'), ...flood]);
});
