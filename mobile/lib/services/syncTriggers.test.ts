import { phone, signInAs, startApp, type Reply, type Sent } from './testing/phone';

const mockTasks = new Map<string, () => Promise<unknown>>();

jest.mock('expo-task-manager', () => ({ defineTask: mockTasks.set.bind(mockTasks) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));

// Push and the event stream are native, and have tests of their own.
jest.mock('@/lib/device/notices/notices', () => ({}));
jest.mock('./push/registration', () => ({ syncPushToken: async () => undefined }));

const MINUTE = 60_000;

/** A member with no documents and no reports. */
function emptyAccount({ path }: Sent): Reply {
  if (path === '/document' || path === '/defender-id') return { status: 404 };
  const issuedAt = new Date().toISOString();
  const data = { id: 'anna', items: [], nextCursor: null, issuedAt, keys: [], withdrawn: '' };
  return { status: 200, data };
}

const timesAsked = (wanted: string) => phone.sent.filter(({ path }) => path === wanted).length;

async function openApp() {
  const app = await startApp();
  const { AppState } = jest.requireActual('react-native');
  jest.requireActual('./syncTriggers').startSyncTriggers();
  await jest.advanceTimersByTimeAsync(0);
  const turn = (state: string) =>
    AppState.addEventListener.mock.calls.forEach(([, listener]: any) => listener(state));
  return { app, comeToFront: () => turn('active'), putAway: () => turn('background') };
}

/** Runs the task as the system does, which gives it half a minute. */
async function runInBackground(onEnd?: () => void) {
  jest.requireActual('./backgroundSync');
  const [task] = mockTasks.values();
  let result: unknown = 'stopped by the system';
  void task!().then((given) => {
    result = given;
    onEnd?.();
  });
  await jest.advanceTimersByTimeAsync(MINUTE / 2);
  return result;
}

test('the trust list is synced signed out, and documents at sign-in and in the foreground', async () => {
  phone.answer = emptyAccount;
  const { app, comeToFront } = await openApp();
  expect(phone.sent.map(({ path }) => path)).toEqual(['/trust']);

  await signInAs(app, 'anna');
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(['/document', '/defender-id', '/trust'].map(timesAsked)).toEqual([1, 1, 2]);

  comeToFront();
  await jest.advanceTimersByTimeAsync(0);
  expect(['/document', '/defender-id', '/trust'].map(timesAsked)).toEqual([2, 2, 3]);
});

test('it syncs when our server answers, whatever the system says, and asks little until then', async () => {
  await signInAs(await startApp(), 'anna');
  const { app } = await openApp();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(timesAsked('/document')).toBe(1);
  expect(timesAsked('/health')).toBeLessThan(30);

  phone.answer = emptyAccount;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(app.useDocumentSlots.getState().document.held).toBeNull();
});

test('a line that drops one route does not make the sync spin', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = (sent) =>
    sent.path === '/document' ? Promise.reject(new Error()) : emptyAccount(sent);
  await openApp();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(timesAsked('/document')).toBeGreaterThan(5);
  expect(timesAsked('/document')).toBeLessThan(30);
});

test('reports and terms are still synced after a fast clock is put right', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = emptyAccount;
  const { comeToFront } = await openApp();
  jest.setSystemTime(Date.now() - 300 * MINUTE);
  comeToFront();
  await jest.advanceTimersByTimeAsync(0);
  expect(['/reports', '/contract-terms'].map(timesAsked)).toEqual([2, 2]);
});

test('so they are by a background task that starts cold', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = emptyAccount;
  await runInBackground();
  jest.setSystemTime(Date.now() - 300 * MINUTE);
  // Locked until then, so that the task itself is the first to open storage.
  phone.locked = true;
  await startApp();
  phone.locked = false;
  await runInBackground();
  expect(['/reports', '/contract-terms'].map(timesAsked)).toEqual([2, 2]);
});

test('the background task syncs with no screen, and a locked keychain costs it nothing', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = emptyAccount;
  phone.locked = true;
  await startApp();
  await runInBackground();
  expect(timesAsked('/document')).toBe(0);

  phone.locked = false;
  expect(await runInBackground()).toBe('success');
  expect((await startApp()).useDocumentSlots.getState().document.held).toBeNull();
});

test('what the background task fetched is stored before the system puts the app to sleep', async () => {
  await signInAs(await startApp(), 'anna');
  // The first sync has other things to store, and waits for them.
  phone.answer = emptyAccount;
  await runInBackground();
  const terms = [{ id: 'infantry-10' }];
  phone.answer = (sent) =>
    sent.path === '/contract-terms'
      ? { status: 200, data: { items: terms, nextCursor: null } }
      : emptyAccount(sent);
  await startApp();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  const { setItem } = storage;
  storage.setItem = (name: string, text: string) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(name, text)), 100));
  let whenAsleep = phone.disk;
  await runInBackground(() => (whenAsleep = new Map(phone.disk)));

  phone.disk = whenAsleep;
  const { queryClient } = await startApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(queryClient.getQueryData(['reports', 'terms'])).toEqual(terms);
});

test('a server error in one background sync does not stop the later ones', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = emptyAccount;
  (await openApp()).putAway();
  phone.answer = (sent) => (sent.path === '/reports' ? { status: 503 } : emptyAccount(sent));
  const first = await runInBackground();

  phone.answer = emptyAccount;
  const second = await runInBackground();
  expect([first, second, timesAsked('/document')]).toEqual(['failed', 'success', 3]);
});

test('once an unreadable storage opens, the clock and night mode come back with the sign-in', async () => {
  await signInAs(await startApp(), 'anna');
  phone.disk.set('device.clock', JSON.stringify({ offset: 10 * MINUTE, mark: 0 }));
  phone.disk.set('device.preferences', JSON.stringify({ nightBrightness: true }));
  const read = jest.spyOn(phone.disk, 'get').mockImplementation(() => {
    throw new Error('The file is protected');
  });
  const { app, comeToFront } = await openApp();
  expect(app.useSession.getState().storage).toBe('unreadable');

  read.mockRestore();
  comeToFront();
  await jest.advanceTimersByTimeAsync(0);
  expect({
    userId: app.useSession.getState().user?.id,
    offset: jest.requireActual('./clock').now() - Date.now(),
    night: jest.requireActual('@/lib/stores/preferences').usePreferences.getState().nightBrightness,
  }).toEqual({ userId: 'anna', offset: 10 * MINUTE, night: true });
});
