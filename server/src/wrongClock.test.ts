import { judgeCode } from '@companion/core/pass/judge';
import { openTrustList } from '@companion/core/pass/trust';
import { TestPhone } from '@companion/core/trust/testing/testPhone';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { passTime } from './auth/testing/passTime';
import { newPerson } from './auth/testing/samples';
import { cleanUp, startCleanUp } from './cleanUp';
import { nodeVerify } from './documents/nodeSignatures';
import { createRunningTimeCounter } from './documents/runningTime';
import { runningTime } from './documents/tables';
import { startServer } from './server';
import { newDeviceKey } from './testing/client';
import { DAY, HOUR, MINUTE } from './testing/testClock';
import { startTestServer, type TestServer } from './testing/testServer';
import { PartLine } from './trust/testing/withdrawals';

type Pass = (now: Date) => Promise<string>;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(() => server.close());

async function trustList() {
  const { keys, withdrawn } = (await server.guest.get('/trust')).body;
  return { keys, withdrawn, issuedAt: server.clock.now().toISOString() };
}

/** What the server says, and what a guard with its list says offline. */
async function reasonsFor(pass: Pass) {
  const now = server.clock.now();
  const code = await pass(now);
  const offline = await judgeCode(code, openTrustList(await trustList()), now, nodeVerify);
  return [(await server.guest.post('/qr-verify', { code })).body.reason, offline.reason];
}

async function withClockOff<Result>(ms: number, work: () => Promise<Result>): Promise<Result> {
  server.clock.advance(ms);
  return work().finally(() => server.clock.advance(-ms));
}

async function newHolder() {
  const pair = await newPerson(server);
  const device = await server.signIn(pair.email);
  const discharge = () => server.run('status', pair.serviceNumber, '--discharged', '--reason', 'x');
  return { pair, device, discharge, pass: await device.fetchPass() };
}

test.each([
  ['74 hours', 74 * HOUR],
  ['92 days', 92 * DAY],
  ['ten years', 3650 * DAY],
])('a process that starts %s ahead destroys nothing', async (_name, ahead) => {
  const restored = await newHolder();
  await server.run('after-restore');
  const [discharged, serving, active] = [await newHolder(), await newHolder(), await newHolder()];
  await discharged.discharge();
  await server.run('keys', 'activate', '--force');
  await server.guest.post('/auth/code', serving.pair);
  const before = await trustList();

  await withClockOff(ahead, async () => {
    await (await startServer(server.services, false)).close();
    expect((await active.device.get('/me')).status).toBe(200);
  });

  expect(await trustList()).toEqual(before);
  expect(await reasonsFor(discharged.pass)).toEqual(['withdrawn', 'withdrawn']);
  for (const { pass } of [restored, serving]) expect(await reasonsFor(pass)).toEqual([null, null]);
  const fromTheFuture = { authorization: active.device.authorization };
  expect((await server.guest.get('/me', fromTheFuture)).status).toBe(401);
  for (const { device } of [serving, active]) expect((await device.get('/me')).status).toBe(200);
  const { devicePublicKey } = newDeviceKey();
  const signIn = {
    ...serving.pair,
    devicePublicKey,
    code: await server.lastCode(serving.pair.email),
  };
  expect((await server.guest.post('/auth/verify', signIn)).status).toBe(200);
});

test('a withdrawal and a retired key outlast their credentials, though made on a slow clock', async () => {
  const [discharged, serving] = [await newHolder(), await newHolder()];
  await withClockOff(-30 * DAY, async () => {
    await discharged.discharge();
    await server.run('keys', 'activate', '--force');
  });
  await passTime(server, 71 * HOUR);
  await cleanUp(server.services);
  expect(await reasonsFor(discharged.pass)).toEqual(['withdrawn', 'withdrawn']);
  expect(await reasonsFor(serving.pass)).toEqual([null, null]);
});

test('a withdrawal is kept past a credential that a fast clock signed, and then dropped', async () => {
  const { device, discharge } = await newHolder();
  const postdated = await withClockOff(92 * DAY, () => device.fetchPass());
  await device.fetchPass();
  await discharge();

  await passTime(server, 94 * DAY);
  await cleanUp(server.services);
  expect(await reasonsFor(postdated)).toEqual(['withdrawn', 'withdrawn']);
  await passTime(server, 2 * DAY);
  await cleanUp(server.services);
  expect(await reasonsFor(postdated)).toEqual(['passExpired', 'passExpired']);
});

test.each([
  ['withdrawn', 4 * DAY],
  ['lapsed', 95 * DAY],
])('a pass that was %s and dropped on a fast clock stays stopped', async (how, wrongFor) => {
  const { device, discharge } = await newHolder();
  const postdated = await withClockOff(200 * DAY, async () => {
    const pass = await device.fetchPass();
    if (how === 'withdrawn') await discharge();
    for (const ms of [wrongFor - 4 * DAY, 4 * DAY]) {
      await passTime(server, ms);
      await cleanUp(server.services);
    }
    expect((await trustList()).withdrawn).toBe('');
    return pass;
  });
  if (how === 'lapsed') await discharge();

  const guard = new TestPhone();
  await guard.sync(new PartLine(server.guest).fetchPart);
  await passTime(server, 200 * DAY - wrongFor);
  await cleanUp(server.services);
  expect(await reasonsFor(postdated)).toEqual(['withdrawn', 'withdrawn']);
  const now = server.clock.now();
  const offline = await judgeCode(await postdated(now), (await guard.trust())!, now, nodeVerify);
  expect(offline.reason).toBe('withdrawn');
});

test('a slow clock brings no withdrawn pass back to life, and leaves the list as it was', async () => {
  const { pass, discharge } = await newHolder();
  await discharge();
  await passTime(server, 30 * DAY);
  await cleanUp(server.services);
  const before = await trustList();

  await withClockOff(-3650 * DAY, async () => {
    expect((await trustList()).withdrawn).toBe(before.withdrawn);
  });
  await withClockOff(-30 * DAY, async () => {
    expect(await reasonsFor(pass)).toEqual(['withdrawn', 'withdrawn']);
  });
  await cleanUp(server.services);
  expect(await trustList()).toEqual(before);
});

test('codes asked for on a fast clock lock nobody out once it is right', async () => {
  const pair = await newPerson(server);
  await withClockOff(92 * DAY, async () => {
    for (let count = 0; count < 6; count++) await server.guest.post('/auth/code', pair);
  });
  expect((await server.guest.post('/auth/code', pair)).status).toBe(204);
});

describe('running time', () => {
  const counted = async () => (await server.db.select().from(runningTime))[0].seconds;

  test('is counted once by processes that run together, and not while none runs', async () => {
    const timer = vi.spyOn(performance, 'now');
    const [first, second, later] = [0, 1, 2].map(() => createRunningTimeCounter(server.db));
    const before = await counted();
    const ticks = [
      [first, 0],
      [second, 30],
      [first, 60],
      [second, 90],
      [first, 120],
      [second, 150],
      [later, 9000],
      [later, 9060],
    ] as const;
    for (const [count, seconds] of ticks) {
      timer.mockReturnValue(seconds * 1000);
      await count();
    }
    expect((await counted()) - before).toBe(120 + 60);
  });

  test('is counted by a running server', async () => {
    const timer = vi.spyOn(performance, 'now').mockReturnValue(0);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const before = await counted();
    const stop = startCleanUp(server.services, console);
    for (let minutes = 1; (await counted()) === before; minutes++) {
      timer.mockReturnValue(minutes * MINUTE);
      vi.advanceTimersByTime(MINUTE);
    }
    await stop();
    expect(((await counted()) - before) % 60).toBe(0);
  });
});
