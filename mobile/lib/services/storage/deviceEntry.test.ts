// Browser tabs on one storage, whose messages arrive when the test says so.
import { phone, signInAs, startApp, type Reply } from '../testing/phone';
import { vectors } from '@companion/core/pass/testing/example';
import { openTrustList } from '@companion/core/pass/trust';
import type { TrustList } from '@companion/core/pass/types';
import fc from 'fast-check';

const NOON = Date.parse('2027-01-06T12:00:00Z');
const HOUR = 3_600_000;

const mockChannels: {
  unread: [string, unknown][];
  listeners: Map<string, (value: unknown) => void>;
}[] = [];

jest.mock('./tabs', () => {
  const own: (typeof mockChannels)[number] = { unread: [], listeners: new Map() };
  mockChannels.push(own);
  const announce = (topic: string, value: object) =>
    mockChannels.forEach((other) => other !== own && other.unread.push([topic, { ...value }]));
  const listen = (topic: string, listener: () => void) => {
    own.listeners.set(topic, listener);
    return () => own.listeners.delete(topic);
  };
  return { tabs: { ...jest.requireActual('./tabs').tabs, announce, listen } };
});

function newestChannel() {
  const { unread, listeners } = mockChannels.at(-1)!;
  const hear = () => unread.splice(0).forEach(([topic, value]) => listeners.get(topic)?.(value));
  return { unread, hear };
}

async function openTab() {
  jest.resetModules();
  const clock = jest.requireActual<typeof import('../clock')>('../clock');
  await clock.loadClock();
  return { ...clock, ...newestChannel() };
}

async function openVerifierTab() {
  await startApp();
  return { ...jest.requireActual<typeof import('../trust')>('../trust'), ...newestChannel() };
}

function newProfile() {
  mockChannels.length = 0;
  phone.disk.clear();
  jest.setSystemTime(NOON);
}

beforeEach(newProfile);

test('a tab that wakes after the clock was turned back does not lower the stored mark', async () => {
  const [awake, asleep] = [await openTab(), await openTab()];
  jest.setSystemTime(NOON + 73 * HOUR);
  awake.now();
  jest.setSystemTime(NOON + HOUR);
  asleep.now();
  awake.hear();
  asleep.hear();
  const tabs = [awake, asleep, await openTab()];
  expect(tabs.map((tab) => tab.isClockBehindMark())).toEqual([true, true, true]);
});

test('nor does it when the tab that saw the later time has closed', async () => {
  const [closed, asleep] = [await openTab(), await openTab()];
  jest.setSystemTime(NOON + 73 * HOUR);
  closed.now();
  jest.setSystemTime(NOON + HOUR);
  asleep.now();
  asleep.hear();
  expect((await openTab()).isClockBehindMark()).toBe(true);
});

test('"My clock is right now" holds for every tab, though their marks are later', async () => {
  const [first, second] = [await openTab(), await openTab()];
  jest.setSystemTime(NOON + 365 * 24 * HOUR);
  [first, second].forEach((tab) => tab.now());
  jest.setSystemTime(NOON);
  await first.resetClock();
  first.hear();
  second.hear();
  const tabs = [first, second, await openTab()];
  expect(tabs.map((tab) => tab.isClockBehindMark())).toEqual([false, false, false]);
});

test('in any order of events, tabs fall silent and agree with storage on the time', async () => {
  const step = fc.record({
    act: fc.constantFrom('look', 'hear', 'sync', 'reset', 'turn'),
    tab: fc.nat(2),
    hours: fc.integer({ min: -3, max: 3 }),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 15 }), async (steps) => {
    newProfile();
    const tabs = [await openTab(), await openTab(), await openTab()];
    for (const { act, tab, hours } of steps) {
      const { now, hear, noteServerTime, resetClock } = tabs[tab]!;
      const sync = () => noteServerTime(NOON);
      const turn = () => jest.setSystemTime(NOON + hours * HOUR);
      await { look: now, hear, sync, reset: resetClock, turn }[act]();
    }
    tabs.forEach((tab) => tab.hear());
    expect(tabs.flatMap((tab) => tab.unread)).toEqual([]);

    const times = [...tabs, await openTab()].map((tab) => `${+tab.now()} ${+tab.latestSeenTime()}`);
    expect(new Set(times).size).toBe(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a late reply to one tab does not undo a withdrawal that another has synced', async () => {
  const [slow, quick] = [await openVerifierTab(), await openVerifierTab()];
  let answerLate = (_: Reply) => {};
  phone.answer = () => new Promise((resolve) => (answerLate = resolve));
  const slowSync = slow.syncTrust();
  await jest.advanceTimersByTimeAsync(0);

  phone.answer = () => ({ status: 200, data: vectors.trust });
  await quick.syncTrust();
  const current = await quick.loadTrust();
  slow.hear();
  answerLate({ status: 200, data: { ...vectors.trust, withdrawn: '' } });
  await slowSync;
  quick.hear();
  for (const tab of [slow, quick, await openVerifierTab()])
    expect(await tab.loadTrust()).toEqual(current);
});

describe('of two tabs’ trust lists, the one asked for later holds everywhere', () => {
  type Tab = Awaited<ReturnType<typeof openVerifierTab>>;

  const dated = (time: number) => ({ ...vectors.trust, issuedAt: new Date(time).toISOString() });
  const beforeWithdrawal = { ...dated(NOON), withdrawn: '' };
  const afterWithdrawal = dated(NOON + 1000);

  /** Sends the request, and returns how to answer it. The line is dead after that. */
  async function ask(tab: Tab) {
    const dead = phone.answer;
    let answer = (_: Reply) => {};
    phone.answer = () => new Promise((resolve) => (answer = resolve));
    const syncing = tab.syncTrust();
    await jest.advanceTimersByTimeAsync(0);
    phone.answer = dead;
    return async (list: TrustList) => {
      answer({ status: 200, data: list });
      await Promise.allSettled([syncing]);
    };
  }

  async function expectHeld(list: TrustList, tabs: Tab[]) {
    tabs.forEach((tab) => tab.hear());
    expect(tabs.flatMap((tab) => tab.unread)).toEqual([]);
    for (const tab of [...tabs, await openVerifierTab()])
      expect(await tab.loadTrust()).toEqual(openTrustList(list));
  }

  test('when the earlier one arrives first, and then the signal goes', async () => {
    const [first, second] = [await openVerifierTab(), await openVerifierTab()];
    const [answerFirst, answerSecond] = [await ask(first), await ask(second)];
    await answerFirst(beforeWithdrawal);
    second.hear();
    await answerSecond(afterWithdrawal);
    await expectHeld(afterWithdrawal, [first, second]);
  });

  test.each(['open', 'closed'])(
    'when a tab wakes to its old reply before it hears the other, which is %s',
    async (other) => {
      const [asleep, awake] = [await openVerifierTab(), await openVerifierTab()];
      const [answerAsleep, answerAwake] = [await ask(asleep), await ask(awake)];
      await answerAwake(afterWithdrawal);
      await answerAsleep(beforeWithdrawal);
      await expectHeld(afterWithdrawal, other === 'open' ? [awake, asleep] : [asleep]);
    },
  );

  test('when the server’s clock was put back in between', async () => {
    const [first, second] = [await openVerifierTab(), await openVerifierTab()];
    const answerFirst = await ask(first);
    await answerFirst({ ...dated(NOON + HOUR), withdrawn: '' });
    second.hear();
    const answerSecond = await ask(second);
    await answerSecond(afterWithdrawal);
    await expectHeld(afterWithdrawal, [first, second]);
  });
});

test('a tab adds to the reports that another has stored, and they fall silent', async () => {
  const queryKey = ['reports'];
  const settle = () => jest.advanceTimersByTimeAsync(1000);
  async function openMemberTab() {
    const { queryClient } = await startApp();
    await settle();
    const meta = { persist: true, essential: true };
    await queryClient.ensureQueryData({ queryKey, queryFn: () => [], meta });
    await settle();
    return { queryClient, ...newestChannel() };
  }
  await signInAs(await startApp(), 'anna');
  const tabs = [await openMemberTab(), await openMemberTab()];
  for (const [id, { queryClient }] of tabs.entries()) {
    queryClient.setQueryData<number[]>(queryKey, (ids) => [...ids!, id]);
    await settle();
    tabs.forEach((tab) => tab.hear());
    await settle();
    expect(tabs.flatMap((tab) => tab.unread)).toEqual([]);
  }
  for (const { queryClient } of [...tabs, await openMemberTab()])
    expect(queryClient.getQueryData(queryKey)).toEqual([0, 1]);
});
