import { phone, signInAs, startApp } from '../testing/phone';
import type { Offer } from '@companion/core/api/benefits';

const offer = (id: string, code: string | null): Offer => ({
  id,
  code,
  category: 'fuel',
  partner: 'Партнер',
  title: `Знижка ${id}`,
  terms: 'Умови',
  codeMode: 'personal',
  link: null,
  validUntil: '2999-01-01',
  active: true,
});

async function launch() {
  const app = await startApp();
  const codes = jest.requireActual<typeof import('./offers')>('./offers');
  const shown = async () =>
    (await app.queryClient.ensureQueryData(codes.codedOffers.query)).map(({ code }) => code);
  return { ...codes, shown };
}

beforeEach(async () => signInAs(await startApp(), 'anna'));

test('codes that arrive together are all kept, and none goes on to the query cache', async () => {
  const { takeCodes } = await launch();
  const rest = await Promise.all([
    takeCodes([offer('a', 'AAAA')]),
    takeCodes([offer('b', 'BBBB')]),
  ]);
  expect(JSON.stringify(rest)).not.toMatch(/AAAA|BBBB/);
  expect(await (await launch()).shown()).toEqual(['AAAA', 'BBBB']);
});

test('a reply from before a code was given does not take it away', async () => {
  const { takeCodes, shown } = await launch();
  await takeCodes([offer('a', 'AAAA')]);
  await takeCodes([offer('a', null)]);
  expect(await shown()).toEqual(['AAAA']);
});

test('with storage full a code still shows', async () => {
  const { takeCodes, shown } = await launch();
  await takeCodes([offer('a', 'AAAA')]);
  phone.full = true;
  await takeCodes([offer('b', 'BBBB')]);
  expect(await shown()).toEqual(['AAAA', 'BBBB']);
  expect(phone.reported).toMatchObject([{ name: 'StorageError' }]);
});
