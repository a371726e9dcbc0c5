import { vectors } from '@companion/core/pass/testing/example';
import { startPhone, wipeStorage, type Exchange } from './checkpoint/testing/verifierPhone';

type Phone = Awaited<ReturnType<typeof startPhone>>;

const list = vectors.trust;
const issuedAt = Date.parse(list.issuedAt) / 1000;

async function sync(phone: Phone, ...reply: Parameters<Exchange['answer']>) {
  const syncing = phone.syncTrust();
  const exchange = await phone.line.next('/trust');
  exchange.answer(...reply);
  await syncing;
  return exchange.request;
}

beforeEach(wipeStorage);

test('the list is there after a restart, with no request', async () => {
  const first = await startPhone();
  expect(await first.loadTrust()).toBeNull();
  await sync(first, list);

  const phone = await startPhone();
  expect(await phone.loadTrust()).toMatchObject({ issuedAt });
  expect(phone.line.urls).toEqual([]);
});

test('an unchanged list is not sent again, but its age is renewed', async () => {
  await sync(await startPhone(), list, { headers: { etag: '"1"' } });
  const request = await sync(await startPhone(), '', {
    status: 304,
    serverTime: (issuedAt + 600) * 1000,
  });
  expect(request.headers.get('If-None-Match')).toBe('"1"');

  const trust = await (await startPhone()).loadTrust();
  expect(trust?.issuedAt).toBe(issuedAt + 600);
  expect(trust?.keys).toHaveLength(list.keys.length);
});

test('the reply to the latest request wins, whichever arrives last', async () => {
  const phone = await startPhone();
  const syncs = [phone.syncTrust(), phone.syncTrust()];
  const [earlier, later] = [await phone.line.next('/trust'), await phone.line.next('/trust')];
  later.answer(list);
  await syncs[1];
  earlier.answer({ ...list, issuedAt: '2030-01-01T00:00:00Z', withdrawn: '' });
  await syncs[0];
  expect(await (await startPhone()).loadTrust()).toMatchObject({ issuedAt });
});

test.each(['<html>Log in to this network</html>', { ...list, withdrawn: 'AAAA' }])(
  'a reply that is no list leaves the old one in place',
  async (body) => {
    const phone = await startPhone();
    await sync(phone, list);
    const before = await phone.loadTrust();
    await expect(sync(phone, body)).rejects.toThrow('Not a trust list');
    expect(await phone.loadTrust()).toBe(before);
    expect(await (await startPhone()).loadTrust()).toMatchObject({ issuedAt });
  },
);

test('a read that fails while the phone is locked is tried again', async () => {
  await sync(await startPhone(), list);
  const phone = await startPhone();
  phone.storage.getItem.mockRejectedValueOnce(new Error('Locked'));
  expect(await phone.loadTrust()).toBeNull();
  expect(await phone.loadTrust()).toMatchObject({ issuedAt });
});
