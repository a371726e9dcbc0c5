import { phone, signInAs, startApp, type Reply, type Sent } from './testing/phone';
import { syncReply } from './testing/syncReply';

const mockTasks = new Map<string, () => Promise<unknown>>();

jest.mock('expo-task-manager', () => ({ defineTask: mockTasks.set.bind(mockTasks) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));

// Push and the event stream are native, and have tests of their own.
jest.mock('@/lib/device/notices/notices', () => ({}));
jest.mock('./push/registration', () => ({ syncPushToken: async () => undefined }));
// What the list's request brings is tested with the list. Here it only has to be made.
jest.mock('./trust', () => ({
  syncTrust: () => jest.requireActual('@/lib/api/client').publicApi.get('/trust'),
}));

const MINUTE = 60_000;
/** In ten minutes, with the shortest waits that the back-off can give. */
const MOST_TRIES = 45;

const emptyAccount = ({ path }: Sent): Reply => (path === '/sync' ? syncReply() : { status: 204 });

const timesAsked = (wanted: string) => phone.sent.filter(({ path }) => path === wanted).length;

async function openApp() {
  // Locked at first, so that the triggers are the ones to open storage.
  phone.locked = true;
  const app = await startApp();
  phone.locked = false;
  const { AppState } = jest.requireActual('react-native');
  jest.requireActual('./syncTriggers').startSyncTriggers();
  await jest.advanceTimersByTimeAsync(0);
  function turn(state: string) {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]: any) => listener(state));
  }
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
  expect(['/sync', '/trust'].map(timesAsked)).toEqual([1, 2]);

  comeToFront();
  await jest.advanceTimersByTimeAsync(0);
  expect(['/sync', '/trust'].map(timesAsked)).toEqual([2, 3]);
});

test('at a start and in the foreground, everything waits for the renewal and uses its token', async () => {
  await signInAs(await startApp(), 'anna');
  let answer = (_: Reply) => {};
  phone.answer = (sent) =>
    sent.path === '/sync' ? new Promise((resolve) => (answer = resolve)) : emptyAccount(sent);
  const { app, comeToFront } = await openApp();

  for (const arrive of [() => undefined, comeToFront]) {
    arrive();
    void app.api.get('/posts');
    await jest.advanceTimersByTimeAsync(5000);
    expect(phone.sent.splice(0).map(({ path }) => path)).toEqual(['/sync']);
    answer(syncReply());
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.sent.splice(0)).toContainEqual({ path: '/posts', token: 'access' });
  }
});

test('it syncs when our server answers, whatever the system says, and asks little until then', async () => {
  await signInAs(await startApp(), 'anna');
  const { app } = await openApp();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(timesAsked('/sync')).toBe(phone.sent.length);
  expect(timesAsked('/sync')).toBeLessThanOrEqual(MOST_TRIES);

  phone.answer = emptyAccount;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(app.useDocumentSlots.getState().document.held).toBeNull();
});

test.each(['/sync', '/trust'])('a line that drops %s does not make the sync spin', async (path) => {
  await signInAs(await startApp(), 'anna');
  phone.answer = (sent) => (sent.path === path ? Promise.reject(new Error()) : emptyAccount(sent));
  await openApp();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(timesAsked('/sync')).toBeGreaterThan(5);
  expect(timesAsked('/sync')).toBeLessThanOrEqual(MOST_TRIES);
});

test('a renewal that a busy server turns away is repeated, whatever else succeeds', async () => {
  await signInAs(await startApp(), 'anna');
  let sendList = (_: Reply) => {};
  phone.answer = (sent) =>
    sent.path === '/trust' ? new Promise((resolve) => (sendList = resolve)) : emptyAccount(sent);
  await openApp();

  phone.answer = () => ({ status: 503 });
  await expect(jest.requireActual('./sync').syncAccount()).rejects.toThrow();
  phone.answer = emptyAccount;
  sendList({ status: 204 });
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(timesAsked('/sync')).toBe(3);
});

test('terms are still renewed after a fast clock is put right, also by a cold background task', async () => {
  await signInAs(await startApp(), 'anna');
  for (const id of ['first', 'second']) {
    phone.answer = () => syncReply({ terms: [{ id }] });
    // Locked until then, so that the task itself is the first to open storage.
    phone.locked = true;
    const { queryClient } = await startApp();
    phone.locked = false;
    await runInBackground();
    expect(queryClient.getQueryData(['reports', 'terms'])).toEqual([{ id }]);
    jest.setSystemTime(Date.now() - 300 * MINUTE);
  }
});

test('the background task syncs with no screen, and a locked keychain costs it nothing', async () => {
  await signInAs(await startApp(), 'anna');
  phone.answer = emptyAccount;
  phone.locked = true;
  await startApp();
  await runInBackground();
  expect(timesAsked('/sync')).toBe(0);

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
  phone.answer = () => syncReply({ terms });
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
  phone.answer = (sent) => (sent.path === '/sync' ? { status: 503 } : emptyAccount(sent));
  const first = await runInBackground();

  phone.answer = emptyAccount;
  const second = await runInBackground();
  expect([first, second, timesAsked('/sync')]).toEqual(['failed', 'success', 3]);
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

test.each([
  ['background', false],
  ['active', true],
])('the queries of an app that starts as %s count as in view: %s', async (state, inView) => {
  await startApp();
  jest.requireActual('react-native').AppState.currentState = state;
  jest.requireActual('./syncTriggers').startSyncTriggers();
  expect(jest.requireActual('@tanstack/react-query').focusManager.isFocused()).toBe(inView);
});
