import { phone, startApp } from './testing/phone';

/** Opens a screen for each path. Returns what they show. */
async function openScreens(...paths: string[]) {
  const { queryClient, publicApi } = await startApp();
  const { QueryObserver } = jest.requireActual('@tanstack/react-query');
  queryClient.mount();
  for (const path of paths) {
    const queryFn = async () => (await publicApi.get(path)).data;
    new QueryObserver(queryClient, { queryKey: [path], queryFn, staleTime: 0 }).subscribe(() => {});
  }
  await jest.advanceTimersByTimeAsync(1000);
  return { publicApi, shown: () => paths.map((path) => queryClient.getQueryData([path])) };
}

test('a screen that failed for want of signal reloads once any request gets through', async () => {
  const { publicApi, shown } = await openScreens('/offers');
  phone.answer = () => ({ status: 200, data: 'fresh' });
  await publicApi.get('/health');
  await jest.advanceTimersByTimeAsync(0);
  expect(shown()).toEqual(['fresh']);
});

test('a line that drops one route does not make the screens spin', async () => {
  phone.answer = ({ path }) =>
    path === '/offers'
      ? Promise.reject(new Error('Dropped'))
      : new Promise((done) => setTimeout(done, 100, { status: 200, data: 'fresh' }));
  await openScreens('/offers', '/devices');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.sent.map(({ path }) => path)).toEqual(['/offers', '/devices', '/offers']);
});
