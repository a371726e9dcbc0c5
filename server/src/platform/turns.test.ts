import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_WAITING_REQUESTS, takeTurn } from './turns';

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

test('a flood of the plain sections is refused, and a sign-in is not', async () => {
  const flood = Array.from({ length: MAX_WAITING_REQUESTS }, () => takeTurn('content'));
  await expect(takeTurn('content')).rejects.toMatchObject({ reason: 'processBusy' });
  await Promise.all([takeTurn('main'), ...flood]);
});
