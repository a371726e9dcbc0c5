import { phone, signInAs, startApp, type Reply } from './testing/phone';
import { exampleClaims, exampleTrust, vectors } from '@companion/core/pass/testing/example';
import {
  HOUR,
  MORNING,
  sampleList,
  type SampleList,
} from '@companion/core/trust/testing/sampleList';
import { syncReply } from './testing/syncReply';

jest.mock('@/lib/device/notices/notices', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async (kind: string) => mockVibrations.push(kind),
  selectionAsync: async () => mockVibrations.push('tick'),
}));

const NOON = MORNING + 4 * HOUR;
const mockVibrations: string[] = [];
const withdrawnIn010 = exampleTrust.withdrawn.subarray(0, 6);
const passWith = (passId: Uint8Array) => ({ ...exampleClaims, passId });

beforeEach(() => {
  mockVibrations.length = 0;
  jest.setSystemTime(NOON * 1000);
});

async function restart() {
  await startApp();
  return {
    ...jest.requireActual<typeof import('./trust')>('./trust'),
    ...jest.requireActual<typeof import('./handOver')>('./handOver'),
    ...jest.requireActual<typeof import('@/lib/stores/trust')>('@/lib/stores/trust'),
  };
}

async function syncedWith(list: SampleList) {
  const app = await restart();
  phone.answer = async () => ({ status: 200, data: await list.whole() });
  await app.syncTrust();
  return app;
}

function storeAs010Did() {
  phone.disk.set('device.trust', JSON.stringify({ list: vectors.trust, etag: 'W/"1"' }));
}

test('the list is in files after a restart, with no request', async () => {
  expect(await (await restart()).loadTrust()).toBeNull();
  const list = await sampleList(130);
  await syncedWith(list);

  const trust = await (await restart()).loadTrust();
  expect([trust?.completeAt, trust?.findPass(passWith(list.ids[129]!))]).toEqual([
    MORNING,
    'withdrawn',
  ]);
  expect(phone.sent.map(({ path }) => path)).toEqual(['/trust/pages']);
  expect(phone.disk.has('device.trust')).toBe(false);
});

test('the scanner’s request for the list waits for a renewal of the pass', async () => {
  await signInAs(await startApp(), 'anna');
  const app = await restart();
  const list = await sampleList(1);
  let sendPasses = (_: Reply) => {};
  phone.answer = async ({ path }) =>
    path === '/sync'
      ? new Promise((resolve) => (sendPasses = resolve))
      : { status: 200, data: await list.whole() };
  const both = Promise.all([jest.requireActual('./renewal').renew(), app.syncTrust()]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.sent.map(({ path }) => path)).toEqual(['/sync']);
  sendPasses(syncReply());
  await both;
  expect(phone.sent[1]).toMatchObject({ path: '/trust/pages', token: 'access' });
});

test('a reply that is no list leaves the old one in place', async () => {
  const app = await syncedWith(await sampleList(1));
  const before = await app.loadTrust();
  phone.answer = () => ({ status: 200, data: new TextEncoder().encode('<html>Log in</html>') });
  await expect(app.syncTrust()).rejects.toThrow();
  expect(await app.loadTrust()).toBe(before);
});

test('a list that cannot be stored keeps the old age, and says so', async () => {
  const app = await syncedWith(await sampleList(1));
  const later = await sampleList(2, { issuedAt: NOON });
  phone.answer = async () => ({ status: 200, data: await later.whole() });
  const write = jest.spyOn(phone.files, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(app.syncTrust()).rejects.toThrow();
  write.mockRestore();
  expect(app.useTrust.getState()).toMatchObject({
    isStored: false,
    trust: { completeAt: MORNING },
  });
});

test('the list of 0.1.0 opens whole, takes a hand-over, and goes at the first sync', async () => {
  storeAs010Did();
  const app = await restart();
  expect(await app.loadTrust()).toMatchObject({ completeAt: MORNING, keys: exampleTrust.keys });
  await expect(app.syncTrust()).rejects.toThrow();
  const list = await sampleList(1, { issuedAt: NOON });
  list.frames.forEach(app.takeFrame);
  await jest.advanceTimersByTimeAsync(0);

  const trust = await (await restart()).loadTrust();
  expect([trust?.completeAt, trust?.findPass(passWith(withdrawnIn010))]).toEqual([
    NOON,
    'withdrawn',
  ]);
  await syncedWith(list);
  expect(phone.disk.has('device.trust')).toBe(false);
});

test('an unreadable list of 0.1.0 bars no new one', async () => {
  phone.disk.set('device.trust', '{"list":');
  expect(await (await syncedWith(await sampleList(1))).loadTrust()).not.toBeNull();
});

test('a hand-over vibrates once however long the camera stays, and then leaves the screen', async () => {
  const app = await syncedWith(await sampleList(1));
  const { frames } = await sampleList(130, { issuedAt: NOON });
  for (const frame of [...frames, ...frames]) {
    [frame, frame].forEach(app.takeFrame);
    await jest.advanceTimersByTimeAsync(200);
  }
  expect([app.useHandOver.getState().progress, mockVibrations]).toEqual([
    { step: 'done' },
    ['tick'],
  ]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.useHandOver.getState().progress).toBeNull();
});
