import { phone, signInAs, startApp, vaultKeys, type App } from './testing/phone';

const DAY = 24 * 3600_000;

const settle = () => jest.advanceTimersByTimeAsync(5000);

async function restart() {
  const app = await startApp();
  await settle();
  return app;
}

async function signedInApp() {
  const app = await startApp();
  await signInAs(app, 'anna');
  await settle();
  return app;
}

function fetchOne(app: App, name: string, queryFn: () => unknown) {
  const meta = { persist: name !== 'private', essential: name === 'terms' };
  return app.queryClient.fetchQuery({ queryKey: [name], queryFn, meta, staleTime: 0 });
}

async function fetchSized(app: App, sizes: Record<string, number>) {
  for (const [name, size] of Object.entries(sizes)) {
    await fetchOne(app, name, () => 'x'.repeat(size));
    await settle();
  }
}

async function restoredSizes() {
  const found = (await restart()).queryClient.getQueriesData<string>({});
  return Object.fromEntries(found.map(([[name], data]) => [name, data?.length]));
}

const slowForQueries =
  (disk: Map<string, string>) =>
  (name: string): any =>
    name.startsWith('vault.entry.query:')
      ? new Promise((resolve) => setTimeout(resolve, 1000, disk.get(name)))
      : disk.get(name);

test('only what asks for it is stored, for as long as it takes', async () => {
  await fetchSized(await signedInApp(), { posts: 10, private: 10 });
  jest.setSystemTime(Date.now() + 30 * DAY);
  expect(await restoredSizes()).toEqual({ posts: 10 });
});

test('after a restart, all but the essentials are asked for again', async () => {
  await fetchSized(await signedInApp(), { posts: 10, terms: 10 });
  const stale = (await restart()).queryClient.getQueriesData({ stale: true });
  expect(stale.map(([key]) => key)).toEqual([['posts']]);
});

test('and so is an essential that a fast clock dated ahead', async () => {
  await fetchSized(await signedInApp(), { terms: 1 });
  jest.setSystemTime(Date.now() - DAY);
  await fetchSized(await restart(), { terms: 2 });
  expect(await restoredSizes()).toEqual({ terms: 2 });
});

test('the names in storage do not tell what was read', async () => {
  const namesAfterReading = async () => {
    const app = await signedInApp();
    const before = vaultKeys();
    await fetchSized(app, { posts: 10 });
    return vaultKeys().filter((name) => !before.includes(name));
  };
  const names = await namesAfterReading();
  expect(names).toEqual([expect.not.stringContaining('posts')]);
  expect(await namesAfterReading()).not.toEqual(names);
});

test('a failed request leaves its token out of the cache, and the data in', async () => {
  const app = await signedInApp();
  await fetchSized(app, { posts: 10 });
  await expect(fetchOne(app, 'posts', () => app.api.get('/posts'))).rejects.toThrow();
  app.queryClient.setQueryData(['posts'], 'changed');
  await settle();
  const state = (await restart()).queryClient.getQueryState(['posts']);
  expect(state).toMatchObject({ data: 'changed', status: 'success' });
  expect(JSON.stringify(state)).not.toContain('access-anna');
});

test('a request that fails before storage is read still counts as failed', async () => {
  await fetchSized(await signedInApp(), { posts: 1 });
  const disk = new Map(phone.disk);
  const read = jest.spyOn(phone.disk, 'get').mockImplementation(slowForQueries(disk));
  const app = await startApp();
  await expect(fetchOne(app, 'posts', () => app.api.get('/posts'))).rejects.toThrow();
  await settle();
  read.mockRestore();
  const { data, error } = app.queryClient.getQueryState(['posts'])!;
  expect([data, app.isUnreachable(error)]).toEqual(['x', true]);
});

test('what the server says is gone does not come back offline', async () => {
  const app = await signedInApp();
  await fetchSized(app, { post: 10, courses: 10 });
  phone.answer = () => ({ status: 404 });
  await expect(fetchOne(app, 'post', () => app.api.get('/posts/1'))).rejects.toThrow();
  await settle();
  expect(await restoredSizes()).toEqual({ courses: 10 });
});

test('everything is forgotten at sign-out', async () => {
  const app = await signedInApp();
  await fetchSized(app, { posts: 10 });
  await app.signOut();
  await settle();
  expect(app.queryClient.getQueriesData({})).toEqual([]);
  expect(vaultKeys()).toEqual([]);
});

test('a slow read does not hand one member’s data to the next', async () => {
  await fetchSized(await signedInApp(), { posts: 10 });
  const disk = new Map(phone.disk);
  const read = jest.spyOn(phone.disk, 'get').mockImplementation(slowForQueries(disk));
  const app = await startApp();
  await jest.advanceTimersByTimeAsync(0);
  read.mockRestore();

  await Promise.all([app.endRefusedSession(app.requireSession()), settle()]);
  await signInAs(app, 'borys');
  await settle();
  expect(app.queryClient.getQueriesData({})).toEqual([]);
});

describe('nothing fetched is lost', () => {
  test('when the app is closed right after the reply', async () => {
    const app = await signedInApp();
    await fetchOne(app, 'terms', () => 'x');
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    expect(await restoredSizes()).toEqual({ terms: 1 });
  });

  test('when it was fetched before the sign-in', async () => {
    const app = await startApp();
    await fetchSized(app, { health: 10 });
    await signInAs(app, 'anna');
    await settle();
    expect(await restoredSizes()).toEqual({ health: 10 });
  });

  test('when many replies come together to a slow storage', async () => {
    const app = await signedInApp();
    const storage = jest.requireMock('@react-native-async-storage/async-storage');
    const { setItem } = storage;
    storage.setItem = (name: string, text: string) =>
      new Promise((done) => setTimeout(() => done(setItem(name, text)), 100));
    await Promise.all([...'abcdefghij'].map((name) => fetchOne(app, name, () => 'x')));
    await jest.advanceTimersByTimeAsync(200);
    jest.clearAllTimers();
    expect(Object.keys(await restoredSizes())).toHaveLength(10);
  });

  test('after the clock is put back', async () => {
    const app = await signedInApp();
    await fetchSized(app, { terms: 1 });
    jest.setSystemTime(Date.now() - 365 * DAY);
    await app.queryClient.refetchQueries();
    await fetchSized(app, { terms: 2 });
    expect(await restoredSizes()).toEqual({ terms: 2 });
  });

  test('to a stored copy that a wrong clock dated later', async () => {
    await fetchSized(await signedInApp(), { terms: 1 });
    jest.setSystemTime(Date.now() - 365 * DAY);
    const app = await startApp();
    await fetchSized(app, { terms: 2 });
    expect(app.queryClient.getQueryData(['terms'])).toBe('xx');
    expect(await restoredSizes()).toEqual({ terms: 2 });
  });

  test('to a read that fails once', async () => {
    await fetchSized(await signedInApp(), { terms: 10 });
    const disk = new Map(phone.disk);
    const read = jest.spyOn(phone.disk, 'get').mockImplementation((name) => {
      if (name.startsWith('vault.entry.quer')) throw new Error('The database is busy');
      return disk.get(name);
    });
    const app = await restart();
    read.mockRestore();
    expect(app.queryClient.getQueriesData({})).toEqual([]);

    await fetchSized(app, { posts: 10 });
    expect(await restoredSizes()).toEqual({ terms: 10, posts: 10 });
  });
});

describe('with no room left', () => {
  test.each([
    ['the oldest goes', { old: 250_000, recent: 250_000 }, ['recent']],
    ['what a report needs stays', { terms: 100_000, old: 200_000, new: 200_000 }, ['new', 'terms']],
    ['one oversized query displaces nothing', { courses: 10, feed: 500_000 }, ['courses']],
  ])('%s', async (_, sizes, kept) => {
    await fetchSized(await signedInApp(), sizes);
    expect(vaultKeys().filter((name) => name.includes('query:'))).toHaveLength(kept.length);
    expect(Object.keys(await restoredSizes()).sort()).toEqual(kept);
  });

  test('what an earlier run stored counts', async () => {
    await fetchSized(await signedInApp(), { oldest: 150_000, old: 150_000 });
    await fetchSized(await restart(), { recent: 150_000 });
    expect(await restoredSizes()).toEqual({ old: 150_000, recent: 150_000 });
  });
});

test('a small reply, or typing, does not rewrite the rest', async () => {
  const app = await signedInApp();
  await fetchSized(app, { course: 300_000 });
  const write = jest.spyOn(phone.disk, 'set');
  await fetchSized(app, { posts: 10, private: 10 });
  expect(write.mock.calls.map(([, text]) => text).join('').length).toBeLessThan(1000);
  write.mockRestore();
});
