import { phone, signInAs, startApp, type Reply, type Sent } from './testing/phone';

jest.mock('@/lib/device/notices/notices', () => ({}));

const OK: Reply = { status: 200, data: {} };
const REFUSED: Reply = { status: 409, data: { code: 'termInactive', message: 'Not on offer' } };

async function launch() {
  return {
    ...(await startApp()),
    ...jest.requireActual<typeof import('./outbox')>('./outbox'),
    ...jest.requireActual<typeof import('@/lib/stores/outbox')>('@/lib/stores/outbox'),
  };
}

let app: Awaited<ReturnType<typeof launch>>;

beforeEach(async () => {
  app = await launch();
  await signInAs(app, 'anna');
});

function store(id: string, text: string) {
  const write = { id, path: '/reports', body: { id, text }, refreshes: ['reports'] };
  return app.addToOutbox({ kind: 'report', ...write });
}

async function file(id: string, text = `secret ${id}`) {
  const added = await store(id, text);
  await app.drainOutbox();
  return added;
}

function serve(answerWrite: (request: Sent) => Reply | Promise<Reply>) {
  phone.answer = (request) => (request.path === '/reports' ? answerWrite(request) : OK);
}
const noReply = () => Promise.reject(new Error('timeout'));
const writes = () => phone.sent.filter(({ path }) => path === '/reports').map(({ body }) => body);
const outbox = () => app.useOutboxView.getState().items;

test('a write made with no signal is encrypted, outlasts a restart and is sent once', async () => {
  await file('a');
  expect([...phone.disk.values()].join()).not.toContain('secret');

  app = await launch();
  expect(await app.countUnsent()).toBe(1);
  serve(() => OK);
  await Promise.all([app.drainOutbox(), app.drainOutbox()]);
  expect(writes()).toEqual([{ id: 'a', text: 'secret a' }]);
  expect(await (await launch()).countUnsent()).toBe(0);
});

test('writes go oldest first, one at a time', async () => {
  for (const id of ['a', 'b', 'c']) await file(id);
  const log: string[] = [];
  serve(async ({ body }) => {
    log.push(`start ${body.id}`);
    await app.countUnsent();
    log.push(`end ${body.id}`);
    return OK;
  });
  await app.drainOutbox();
  expect(log.join()).toBe('start a,end a,start b,end b,start c,end c');
});

test.each<[string, () => Reply | Promise<Reply>]>([
  ['no reply', noReply],
  ['429', () => ({ status: 429, data: { code: 'tooMany', message: 'Wait' } })],
  ['500', () => ({ status: 500, data: { code: 'internal', message: 'Sorry' } })],
  ['a portal’s 200', () => ({ status: 200, data: '<html>', foreign: true })],
  ['a portal’s 403', () => ({ status: 403, data: '<html>', foreign: true })],
])('after %s the same request is retried with no prompting', async (_, failure) => {
  serve(failure);
  await file('a');
  expect(outbox()).toMatchObject([{ refusal: null }]);
  expect(app.useOutboxView.getState().delay).toBeTruthy();

  serve(() => OK);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(outbox()).toEqual([]);
  expect(new Set(writes().map((body) => JSON.stringify(body))).size).toBe(1);
  expect(app.currentSession()).not.toBeNull();
});

test('neither a refused write nor a failing one holds up the next', async () => {
  for (const id of ['refused', 'failing', 'good']) await file(id);
  serve(({ body }) => ({ refused: REFUSED, failing: { status: 500 } })[body.id as string] ?? OK);
  await app.drainOutbox();
  await app.drainOutbox();
  expect(outbox()).toMatchObject([
    { id: 'refused', body: { text: 'secret refused' }, refusal: REFUSED.data },
    { id: 'failing', refusal: null },
  ]);
  expect(writes().map(({ id }) => id)).toEqual(['refused', 'failing', 'good', 'failing']);
});

test('a second write replaces a refused one, but never a pending one', async () => {
  await file('a', 'first');
  expect(await file('a', 'second')).toBe(false);
  serve(() => REFUSED);
  await app.drainOutbox();
  serve(() => OK);
  expect(await file('a', 'third')).toBe(true);
  expect(writes().map(({ text }) => text)).toEqual(['first', 'third']);
});

test('a write that never left can be cancelled, even while the server is being found', async () => {
  await file('a');
  let cancelled: unknown;
  phone.answer = async () => {
    cancelled = await app.takeFromOutbox('a');
    return OK;
  };
  await app.drainOutbox();
  expect(cancelled).toMatchObject({ mayHaveArrived: false });
  expect(writes()).toEqual([]);
});

test('a cancelled write says that it may have arrived, even after a restart', async () => {
  serve(noReply);
  await file('a');
  app = await launch();
  expect(await app.takeFromOutbox('a')).toMatchObject({ mayHaveArrived: true });
  expect(outbox()).toEqual([]);
});

test('a write cancelled while the one before it is being retried does not leave again', async () => {
  serve(() => ({ status: 500 }));
  for (const id of ['a', 'b']) await file(id);
  phone.sent = [];
  serve(() => app.takeFromOutbox('b').then(() => OK));
  await app.drainOutbox();
  expect(writes()).toMatchObject([{ id: 'a' }]);
  expect(await app.takeFromOutbox('a')).toBeUndefined();
});

test.each([OK, REFUSED])('a late $status to a cancelled write spares the next', async (late) => {
  serve(async ({ body }) => {
    if (body.text !== 'first') return noReply();
    await app.takeFromOutbox('a');
    await jest.advanceTimersByTimeAsync(5_000);
    await store('a', 'second');
    return late;
  });
  await file('a', 'first');
  expect(outbox()).toMatchObject([{ body: { text: 'second' }, refusal: null }]);
});

test('a sign-out counts half-typed reports as unsent, each report once', async () => {
  const { typingStore } = jest.requireActual<typeof import('./reports/typing')>('./reports/typing');
  await file('a');
  await typingStore('contract').write({ reportId: 'a', values: { note: 'Виправлено' } });
  await typingStore('returnAfterLeave').write({ reportId: 'b', values: { reason: 'Хворіла' } });
  await typingStore('corpsTransfer').write({ reportId: 'c', values: { note: '' } });
  expect(await app.countUnsent()).toBe(2);
});

test('a write that cannot be stored is refused at once, and the outbox is unharmed', async () => {
  await file('a');
  phone.full = true;
  serve(() => OK);
  await expect(file('b')).rejects.toThrow('The device storage failed');
  await app.drainOutbox();
  expect(outbox()).toMatchObject([{ id: 'a' }]);

  phone.full = false;
  await app.drainOutbox();
  expect(writes()).toMatchObject([{ id: 'a' }]);
});

test('after a forced sign-out the outbox waits for its own member', async () => {
  await file('a');
  await app.endRefusedSession(app.requireSession());
  serve(() => OK);
  await signInAs(app, 'borys');
  await app.drainOutbox();
  expect([outbox(), writes()]).toEqual([[], []]);

  await app.endRefusedSession(app.requireSession());
  await signInAs(app, 'anna');
  await app.drainOutbox();
  expect(phone.sent.at(-1)).toMatchObject({ path: '/reports', token: 'access-anna' });
});
