import { phone, signInAs, startApp } from '../testing/phone';
import { syncReply } from '../testing/syncReply';
import type { PushMessage } from './gateway';

type Chunk = { done: boolean; value?: Uint8Array };

/** Each connection that the app has opened. */
const mockLines: { signal: AbortSignal; deliver: (chunk: Chunk) => void }[] = [];

jest.mock('expo/fetch', () => ({
  async fetch(_url: string, { signal }: { signal: AbortSignal }) {
    const line = { signal, deliver: (_: Chunk) => {} };
    mockLines.push(line);
    // As on a phone whose line failed just before the first read, an abort ends no read.
    const read = () => new Promise((resolve) => (line.deliver = resolve));
    return { ok: true, body: { getReader: () => ({ read }) } };
  },
}));

jest.mock('@/lib/device/notices/notices', () => ({}));

const READY = 'event: ready\ndata: {}\n\n';
let messages: PushMessage[];
let stop: () => void;
let isConnected: () => boolean;

async function receive(text: string | null) {
  mockLines
    .at(-1)!
    .deliver(text === null ? { done: true } : { done: false, value: Buffer.from(text) });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  mockLines.length = 0;
  messages = [];
  phone.answer = () => syncReply();
  await signInAs(await startApp(), 'anna');
  const { pushGateway } = jest.requireActual<typeof import('./gateway')>('./gateway');
  const { useLiveStatus } = jest.requireActual('@/lib/stores/liveStatus');
  isConnected = () => useLiveStatus.getState().connected;
  stop = pushGateway.onMessage((message) => messages.push(message));
  await jest.advanceTimersByTimeAsync(0);
  await receive(READY);
});

test('an event that comes in pieces is one message', async () => {
  await receive('event: report\ndata: {"repor');
  await receive('tId":"r1"}\n\n');
  expect(messages).toEqual([{ kind: 'connected' }, { kind: 'report', change: { reportId: 'r1' } }]);
});

test('a closed stream is opened again after a renewal, and asks for a catch-up', async () => {
  await receive(null);
  expect(isConnected()).toBe(false);
  await jest.advanceTimersByTimeAsync(1_000);
  await receive(READY);
  expect(isConnected()).toBe(true);
  expect(phone.sent.map(({ path }) => path)).toEqual(['/sync']);
  expect(messages).toEqual([{ kind: 'connected' }, { kind: 'connected' }]);
});

test('heartbeats keep a line, and silence replaces it', async () => {
  for (let beat = 0; beat < 5; beat++) {
    await jest.advanceTimersByTimeAsync(20_000);
    await receive(': heartbeat\n\n');
  }
  expect(mockLines).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(46_000);
  expect(mockLines.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a stream that keeps ending early is reopened ever more slowly, until one lasts', async () => {
  for (let second = 0; second < 60; second++) {
    await receive(null);
    await jest.advanceTimersByTimeAsync(1_000);
    await receive(READY);
  }
  expect(mockLines.length).toBeLessThan(10);

  await receive(null);
  await jest.advanceTimersByTimeAsync(40_000);
  const opened = mockLines.length;
  await receive(null);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(mockLines).toHaveLength(opened + 1);
});

test('once stopped it stays closed', async () => {
  stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(mockLines.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(isConnected()).toBe(false);
});
