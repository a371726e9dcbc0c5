import { phone as device } from './testing/phone';

const NOON = Date.parse('2027-01-06T12:00:00Z');
const HOUR = 3_600_000;

const setPhoneTime = (time: number) => jest.setSystemTime(time);

async function startPhone() {
  await jest.advanceTimersByTimeAsync(0);
  jest.resetModules();
  const phone = {
    ...jest.requireActual<typeof import('./clock')>('./clock'),
    ...jest.requireActual<typeof import('@/lib/stores/clock')>('@/lib/stores/clock'),
  };
  await phone.loadClock();
  return phone;
}

beforeEach(() => setPhoneTime(NOON));

test("a phone that synced two hours slow keeps the server's time after a restart", async () => {
  setPhoneTime(NOON - 2 * HOUR);
  (await startPhone()).noteServerTime(NOON);
  setPhoneTime(NOON - HOUR);
  const phone = await startPhone();
  expect(phone.now()).toEqual(new Date(NOON + HOUR));
  expect(phone.isClockBehindMark()).toBe(false);
});

test.each([
  [120, false],
  [121, true],
])('a clock turned back %i s is behind the mark after a restart: %s', async (seconds, behind) => {
  (await startPhone()).now();
  setPhoneTime(NOON - seconds * 1000);
  const phone = await startPhone();
  expect(phone.isClockBehindMark()).toBe(behind);
  expect(phone.latestSeenTime()).toEqual(new Date(NOON));
});

test('a sync resets the mark, and tells whoever shows the time', async () => {
  const phone = await startPhone();
  phone.now();
  setPhoneTime(NOON - HOUR);
  const listener = jest.fn();
  phone.onClockSet(listener);
  phone.noteServerTime(NOON - HOUR);
  expect(listener).toHaveBeenCalledTimes(1);
  expect((await startPhone()).isClockBehindMark()).toBe(false);
});

test('"My clock is right now" clears both the mark and the offset', async () => {
  const phone = await startPhone();
  phone.noteServerTime(NOON + 5 * HOUR);
  await phone.resetClock();
  expect((await startPhone()).latestSeenTime()).toEqual(new Date(NOON));
});

test('a reply that waited while the app slept does not set the clock', async () => {
  const phone = await startPhone();
  phone.noteServerTime(NOON - HOUR, NOON - HOUR);
  expect(phone.now()).toEqual(new Date(NOON));
});

test('damaged or full storage leaves a working clock', async () => {
  device.disk.set('device.clock', '{"offs');
  const phone = await startPhone();
  device.full = true;
  expect(phone.now()).toEqual(new Date(NOON));
  phone.noteServerTime(NOON + HOUR);
  expect(phone.now()).toEqual(new Date(NOON + HOUR));
});

test('a read that fails while the phone is locked loses neither mark nor offset', async () => {
  (await startPhone()).noteServerTime(NOON + HOUR);
  setPhoneTime(NOON - HOUR);
  jest.spyOn(device.disk, 'get').mockImplementationOnce(() => {
    throw new Error('The file is protected');
  });
  const phone = await startPhone();
  phone.now();
  await phone.loadClock();
  expect([phone.now(), phone.latestSeenTime()]).toEqual([new Date(NOON), new Date(NOON + HOUR)]);
});
