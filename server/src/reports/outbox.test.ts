import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../testing/testClock';
import { deliverDuePushes } from './outbox';
import { pushOutbox } from './tables';
import { openOffice, type Office } from './testing/office';
import { startRelay } from './testing/relay';
import { decide, move, submit } from './testing/requests';

let relay: Awaited<ReturnType<typeof startRelay>>;
let office: Office;

beforeEach(async () => {
  relay = await startRelay();
  office = await openOffice({ settings: { PUSH_RELAY_URL: relay.url } });
  await office.member.patch('/me', { pushToken: 'phone-1', language: 'en' });
});
afterEach(async () => {
  await office.close();
  relay.close();
});

const waiting = () => office.db.select().from(pushOutbox);
const eventually = <Value>(read: () => Promise<Value>) => expect.poll(read, { timeout: 60_000 });
const untilEmpty = () => eventually(waiting).toEqual([]);

/** Waits until that attempt has failed and the next is set for so many seconds on. */
function untilRetryIn(attempts: number, seconds: number) {
  const nextAttemptAt = new Date(office.clock.now().getTime() + seconds * 1000);
  return eventually(waiting).toMatchObject([{ attempts, nextAttemptAt }]);
}

test('each change is posted once, and says only that a status changed', async () => {
  const submitted = await submit(office.member);
  await move(office.reviewer, submitted, 'approved');
  await decide(office.reviewer, submitted, 'rejected', 'Таємний коментар');
  const services = { ...office.services, log: console };
  const rivals = Array.from({ length: 4 }, () => deliverDuePushes(services, relay.url));
  await Promise.all(rivals);
  await untilEmpty();

  const message = {
    id: expect.any(String),
    tokens: ['phone-1'],
    devices: [{ token: 'phone-1', service: null }],
    title: 'The status of your report has changed',
    data: { reportId: submitted.id, at: submitted.events[0]!.at },
  };
  expect(relay.received).toEqual([message, message, message]);
  expect(new Set(relay.received.map(({ id }) => id)).size).toBe(3);
});

test('the relay is told which service each token is for', async () => {
  await office.member.patch('/me', { pushToken: 'phone-1', pushService: 'apns' });
  await submit(office.member);
  await untilEmpty();
  expect(relay.received).toMatchObject([
    { tokens: ['phone-1'], devices: [{ token: 'phone-1', service: 'apns' }] },
  ]);
});

test('a push that fails is tried again, ever later, under the same id', async () => {
  relay.answer = 503;
  await submit(office.member);
  await untilRetryIn(1, 2);
  for (const [index, answer] of (['hang up', 307] as const).entries()) {
    relay.answer = answer;
    office.clock.advance(MINUTE);
    await untilRetryIn(index + 2, 2 ** (index + 2));
  }
  relay.answer = 200;
  office.clock.advance(MINUTE);
  await untilEmpty();
  expect(relay.received).toEqual(Array(4).fill(relay.received[0]));
});

test('a failure is logged with its cause, and with no token or report', async () => {
  const log = { warn: vi.fn(), error: vi.fn() };
  relay.answer = 503;
  await submit(office.member);
  await untilRetryIn(1, 2);
  const clock = { now: () => new Date(office.clock.now().getTime() + MINUTE) };
  await deliverDuePushes({ ...office.services, clock, log }, relay.url);
  expect(log.warn.mock.calls).toEqual([[{ failure: 'HTTP 503', attempts: 2 }, 'pushRelayFailed']]);
});

test('a push is given up after three days’ worth of attempts', async () => {
  relay.answer = 500;
  await submit(office.member);
  await untilRetryIn(1, 2);
  await office.db.update(pushOutbox).set({ attempts: 299 });
  office.clock.advance(MINUTE);
  await untilEmpty();
  expect(relay.received).toHaveLength(2);
});

test('a clock that was days ahead neither drops a push nor holds it back', async () => {
  relay.answer = 500;
  await submit(office.member);
  await untilRetryIn(1, 2);
  office.clock.advance(4 * DAY);
  await untilRetryIn(2, 4);
  relay.answer = 200;
  office.clock.advance(-4 * DAY);
  await untilEmpty();
  expect(relay.received).toHaveLength(3);
});

test('nothing more goes to a phone that has signed out', async () => {
  relay.answer = 500;
  await submit(office.member);
  await untilRetryIn(1, 2);
  await office.member.post('/auth/sign-out');
  office.clock.advance(HOUR);
  await untilEmpty();
  expect(relay.received).toHaveLength(1);
});

test('a change whose push cannot be queued is not made at all', async () => {
  const submitted = await submit(office.member);
  await untilEmpty();
  await office.db.execute('alter table push_outbox add constraint is_full check (false)');
  expect((await move(office.member, submitted, 'withdrawn')).status).toBeGreaterThanOrEqual(500);
  expect((await office.member.get(`/reports/${submitted.id}`)).body).toEqual(submitted);
});
