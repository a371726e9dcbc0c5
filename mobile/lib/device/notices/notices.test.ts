import { phone, signInAs, startApp, userOf } from '@/lib/services/testing/phone';
import { syncReply } from '@/lib/services/testing/syncReply';

const mockSystem = {
  granted: true,
  token: 'device-token' as string | null,
  announceToken: (_: { devicePushToken: string }) => {},
  shown: [] as unknown[],
  tray: [] as unknown[],
  lastTap: null as unknown,
  channels: {} as Record<string, unknown>,
  handler: null as { handleNotification: (notice: unknown) => Promise<unknown> } | null,
};

jest.mock('expo/fetch', () => ({}));
// Tokens go through the library's own code, which remembers a failure, over this native half.
jest.mock('expo-notifications/build/PushTokenManager', () => ({
  getDevicePushTokenAsync: async () =>
    mockSystem.token ?? Promise.reject(new Error('No push service')),
  addListener: (_event: string, listener: () => void) => (mockSystem.announceToken = listener),
}));
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage');
jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockSystem.granted, canAskAgain: true });
  return {
    AndroidImportance: {},
    setNotificationHandler: (handler: unknown) => (mockSystem.handler = handler),
    setNotificationChannelAsync: async (id: string, channel: unknown) =>
      (mockSystem.channels[id] = channel),
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => ((mockSystem.granted = true), permission()),
    ...jest.requireActual('expo-notifications/build/getDevicePushTokenAsync'),
    ...jest.requireActual('expo-notifications/build/TokenEmitter'),
    scheduleNotificationAsync: async ({ content }: { content: unknown }) =>
      mockSystem.shown.push(content),
    getPresentedNotificationsAsync: async () => mockSystem.tray,
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => (mockSystem.lastTap = null),
    addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  };
});

/** Who made each move of the member's one report. */
let actors: (string | null)[];
const timeOfMove = (index: number) => `2027-01-07T10:0${index}:00.000Z`;
const relayPush = (move: number, reportId = 'r1') => ({
  request: { content: { data: { reportId, at: timeOfMove(move) } } },
});

jest.mock('@/lib/services/trust', () => ({ syncTrust: async () => undefined }));

async function launch() {
  const load = jest.requireActual;
  const app = {
    ...(await startApp()),
    ...load<typeof import('@/lib/services/sync')>('@/lib/services/sync'),
    ...load<typeof import('./notices')>('./notices'),
    ...load<typeof import('@/lib/services/push/registration')>('@/lib/services/push/registration'),
    ...load<typeof import('@/lib/stores/preferences')>('@/lib/stores/preferences'),
  };
  await app.setPreferences({ language: 'en' });
  return app;
}

let app: Awaited<ReturnType<typeof launch>>;
const changesSent = () => phone.sent.filter(({ path }) => path === '/me').map(({ body }) => body);
const tokensSent = () => changesSent().map(({ pushToken }) => pushToken);

beforeEach(async () => {
  Object.assign(mockSystem, {
    granted: true,
    token: 'device-token',
    shown: [],
    tray: [],
    lastTap: null,
    channels: {},
  });
  actors = ['anna', 'reviewer'];
  phone.answer = ({ path }) => {
    const events = actors.map((actorId, index) => ({
      reportId: 'r1',
      actorId,
      at: timeOfMove(index),
    }));
    const report = { id: 'r1', userId: 'anna', events };
    const profile = { ...userOf('anna'), ...changesSent().at(-1) };
    return path === '/sync' ? syncReply({ profile, reports: [report] }) : { status: 200 };
  };
  app = await launch();
  await signInAs(app, 'anna');
});

test('a background sync announces what was missed, once, and says nothing private', async () => {
  await app.syncNow();
  expect(mockSystem.shown).toEqual([]);

  actors.push('reviewer');
  await (await launch()).syncNow();
  const title = 'The status of your report has changed';
  expect(mockSystem.shown).toEqual([{ title, data: { reportId: 'r1' }, sound: false }]);
  await (await launch()).syncNow();
  expect(mockSystem.shown).toHaveLength(1);
});

test.each([
  ['that change', relayPush(2), 0],
  ['an earlier change', relayPush(1), 1],
  ['another report', relayPush(2, 'r2'), 1],
])('a sync repeats no push of the relay: the tray holds one of %s', async (_, push, announced) => {
  await app.syncNow();
  actors.push('reviewer');
  mockSystem.tray = [push];
  await app.syncNow();
  expect(mockSystem.shown).toHaveLength(announced);
});

test.each(['before', 'after'])(
  'a tapped push is not repeated by a sync %s its report opens',
  async (when) => {
    await app.syncNow();
    actors.push('reviewer');
    mockSystem.lastTap = { notification: relayPush(2) };
    if (when === 'after') app.notices.onTap(jest.fn());
    await app.syncNow();
    expect(mockSystem.shown).toEqual([]);

    actors.push('reviewer');
    await app.syncNow();
    expect(mockSystem.shown).toHaveLength(1);
  },
);

test('the member’s own move and a change of unit are not announced', async () => {
  await app.syncNow();
  actors.push('anna', null);
  await app.syncNow();
  expect(mockSystem.shown).toEqual([]);
});

test('turning notifications off takes the token back and silences changes', async () => {
  await app.syncNow();
  await app.syncNow();
  await app.setPreferences({ notifications: false });
  actors.push('reviewer');
  await app.syncNow();
  expect(tokensSent()).toEqual(['device-token', null]);
  expect(mockSystem.shown).toEqual([]);
});

test('the token goes to the server once permission is given', async () => {
  mockSystem.granted = false;
  await app.syncNow();
  expect(tokensSent()).not.toContain('device-token');
  await app.offerNotifications();
  expect(tokensSent().at(-1)).toBe('device-token');
});

test('the silent channel exists before the server can push to it', async () => {
  await app.syncNow();
  expect(tokensSent()).toEqual(['device-token']);
  expect(mockSystem.channels).toMatchObject({ reports: { sound: null } });
});

test.each([
  ['android', true],
  ['ios', false],
])('an open app on %s gets what it needs for a banner', async (system, shouldPlaySound) => {
  jest.requireActual('react-native').Platform.OS = system;
  const behaviour = await mockSystem.handler?.handleNotification({ request: { trigger: null } });
  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound });
});

test('with no push service the sync succeeds and keeps the last token', async () => {
  await app.syncNow();
  mockSystem.token = null;
  await app.syncNow();
  expect(tokensSent()).toEqual(['device-token']);
});

test('after a failure, a later sync sends the token that the system has got since', async () => {
  mockSystem.token = null;
  await app.syncNow();
  expect(tokensSent()).toEqual([]);

  mockSystem.token = 'late-token';
  mockSystem.announceToken({ devicePushToken: 'late-token' });
  await app.syncNow();
  expect(tokensSent()).toEqual(['late-token']);
});

test('a token that the server holds with no service is sent again with one', async () => {
  phone.answer = () => syncReply({ profile: { ...userOf('anna'), pushToken: 'device-token' } });
  await app.syncNow();
  expect(changesSent()).toEqual([{ pushToken: 'device-token', pushService: 'apns' }]);
});

test('a push service that never answers does not hold the sync up', async () => {
  const system = jest.requireMock('expo-notifications');
  system.getDevicePushTokenAsync = () => new Promise(() => undefined);
  const sync = app.syncNow();
  await jest.advanceTimersByTimeAsync(10_000);
  await expect(sync).resolves.toEqual([]);
});

test('the tap that started the app opens its report, once', () => {
  mockSystem.lastTap = { notification: { request: { content: { data: { reportId: 'r1' } } } } };
  const open = jest.fn();
  app.notices.onTap(open);
  app.notices.onTap(open);
  expect(open.mock.calls).toEqual([['r1']]);
});
