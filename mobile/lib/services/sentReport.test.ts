import { phone, signInAs, startApp } from './testing/phone';
import { syncReply } from './testing/syncReply';

// Push is native, and has tests of its own.
jest.mock('@/lib/device/notices/notices', () => ({}));

const REPORT = { id: 'r1', version: 1, events: [] };

async function placesOfReport(disk: Map<string, string>) {
  phone.disk = disk;
  const app = await startApp();
  await jest.advanceTimersByTimeAsync(0);
  const queue = await app
    .requireSession()
    .vault.read<unknown[]>(jest.requireActual('@/lib/stores/outbox').storedOutbox);
  const list = app.queryClient.getQueryData<unknown[]>(['reports', 'own']);
  return [queue?.length && 'queue', list?.length && 'list'].filter(Boolean);
}

test.each([
  ['was fetched', true],
  ['was never fetched', false],
])('a sent report shows whenever the app is closed, if the list %s', async (_, fetched) => {
  await signInAs(await startApp(), 'anna');
  phone.answer = ({ path, body }) =>
    path === '/sync'
      ? syncReply()
      : { status: 200, data: body ? REPORT : { items: [REPORT], nextCursor: null } };
  if (fetched) await jest.requireActual('./renewal').renew();
  await jest.advanceTimersByTimeAsync(0);

  const afterEachWrite: Map<string, string>[] = [];
  const write = jest.spyOn(phone.disk, 'set').mockImplementation((name, text) => {
    Map.prototype.set.call(phone.disk, name, text);
    if (name.startsWith('vault.')) afterEachWrite.push(new Map(phone.disk));
    return phone.disk;
  });
  const queued = { id: 'r1', kind: 'report', path: '/reports', body: {}, refreshes: ['reports'] };
  await jest.requireActual('./outbox').addToOutbox(queued);
  await jest.advanceTimersByTimeAsync(0);
  write.mockRestore();
  afterEachWrite.push(new Map(phone.disk));

  const places = new Set<string>();
  for (const disk of afterEachWrite) places.add((await placesOfReport(disk)).join(' and '));
  expect([...places]).toEqual(['queue', 'queue and list', 'list']);
});
