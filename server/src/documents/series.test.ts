import { MASK_CHOICES, passIdFrom, seriesOf } from '@companion/core/pass/series';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { passTime } from '../auth/testing/passTime';
import { cleanUp } from '../cleanUp';
import { users } from '../records/tables';
import { HOUR } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { currentSeries } from './series';
import { passes } from './tables';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const hex = (id: Uint8Array) => Buffer.from(id).toString('hex');
const newDevice = (email = 'member@example.org') => server.signIn(email);

test('a member’s passes of one kind share a series', async () => {
  const [phone, tablet] = [await newDevice(), await newDevice()];
  const all = [
    await phone.fetchClaims(),
    await tablet.fetchClaims(),
    await phone.fetchClaims('defenderId'),
    await (await newDevice('reviewer@example.org')).fetchClaims(),
  ];
  const series = all.map(seriesOf).map(hex);
  expect([series[0], new Set(series).size]).toEqual([series[1], 3]);
});

test('the ids of a member’s two devices cannot be matched up in the public list', async () => {
  async function differenceOfIds() {
    const device = await newDevice();
    const [document, id] = [await device.fetchClaims(), await device.fetchClaims('defenderId')];
    return hex(document.passId.map((byte, index) => byte ^ id.passId[index]));
  }
  expect(await differenceOfIds()).not.toBe(await differenceOfIds());
});

test.each([0, 74])(
  'a stop lifted after %i hours gives a new id in the same series',
  async (hours) => {
    const device = await newDevice();
    const first = await device.fetchClaims();
    await server.run('status', '00100001', '--reason', 'Order 1', '--document', 'suspended');
    await passTime(server, hours * HOUR);
    await cleanUp(server.services);
    await server.run('status', '00100001', '--reason', 'Order 2', '--lift-suspension');
    const second = await device.fetchClaims();
    expect(hex(second.passId)).not.toBe(hex(first.passId));
    expect(hex(seriesOf(second))).toBe(hex(seriesOf(first)));
  },
);

test('no choice of device key makes a pass’s id someone else’s series', async () => {
  const device = await newDevice();
  const binding = { ...(await device.fetchClaims('defenderId')), kind: 'document' } as const;
  const [{ root }] = await server.db
    .select({ root: currentSeries('document', 'root') })
    .from(users)
    .where(eq(users.serviceNumber, '00100001'));
  // Finding such a key takes too long for a test, so the series are made to meet it instead.
  const others = Array.from({ length: MASK_CHOICES }, (_, choice) => ({
    id: Buffer.alloc(6, choice),
    kind: binding.kind,
    series: Buffer.from(passIdFrom(root, binding, choice)),
  }));
  await server.db.insert(passes).values(others);
  expect(others.map(({ series }) => hex(series))).not.toContain(
    hex((await device.fetchClaims()).passId),
  );
});
