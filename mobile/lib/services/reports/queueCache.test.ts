import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '@/lib/services/queryClient';
import { applyToQueue, queueKeys } from './queueCache';

const listOf = (...ids: string[]): object => ({ pages: [{ items: ids.map((id) => ({ id })) }] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

test.each<[string, readonly string[], object, object]>([
  ['the list', queueKeys.lists, listOf(), listOf('r1')],
  ['the counts', queueKeys.counts, { waiting: 0 }, { waiting: 1 }],
  ['the open report', queueKeys.report('r1'), { version: 3 }, { version: 4 }],
])('a change that overtakes the first reply reaches %s', async (_, queryKey, before, after) => {
  let onServer = before;
  const queryFn = (): Promise<object> =>
    new Promise((arrive) => setTimeout(arrive, 2000, onServer));
  const screen = new QueryObserver(queryClient, { queryKey, queryFn });
  const leave = screen.subscribe(() => undefined);

  onServer = after;
  applyToQueue({
    reportId: 'r1',
    status: 'submitted',
    version: 4,
    order: null,
    authorId: 'a',
    actorId: 'a',
  });
  await jest.advanceTimersByTimeAsync(2000);
  // Starting again instead would leave a busy unit's queue empty on a slow line.
  expect(screen.getCurrentResult().data).toEqual(before);
  await jest.advanceTimersByTimeAsync(2000);
  expect(screen.getCurrentResult().data).toEqual(after);
  leave();
});

test('a decided row changes where it stands, and is overdue no longer', () => {
  const row = { id: 'r1', status: 'inReview', version: 2, order: null, overdue: true };
  queryClient.setQueryData(queueKeys.lists, { pages: [{ items: [row] }] });
  const decided = { status: 'rejected', version: 3, order: null } as const;
  applyToQueue({ ...decided, reportId: 'r1', authorId: 'a', actorId: 'b' });
  expect(queryClient.getQueryData(queueKeys.lists)).toEqual({
    pages: [{ items: [{ ...row, ...decided, overdue: false }] }],
  });
});

test.each([
  ['the echo of a change already shown leaves it alone', 2, 1],
  ['a newer change starts it again', 3, 2],
])('while a list is being fetched, %s', async (_, version, fetches) => {
  const change = { status: 'inReview', order: null } as const;
  const list = { pages: [{ items: [{ id: 'r1', version: 2, ...change }] }] };
  const queryFn = jest.fn(() => new Promise((arrive) => setTimeout(arrive, 2000, list)));
  queryClient.setQueryData(queueKeys.lists, list);
  const screen = new QueryObserver(queryClient, {
    queryKey: queueKeys.lists,
    queryFn,
    staleTime: 0,
  });
  const leave = screen.subscribe(() => undefined);

  applyToQueue({ ...change, version, reportId: 'r1', authorId: 'a', actorId: 'b' });
  await jest.advanceTimersByTimeAsync(4000);
  expect(queryFn).toHaveBeenCalledTimes(fetches);
  leave();
});
