import { phone, signInAs, startApp, userOf } from '../testing/phone';
import type { Report } from '@companion/core/api/reports';
import type { Filing } from './filing';

jest.mock('@/lib/device/notices/notices', () => ({}));
jest.mock('../push/registration', () => ({}));

type FilingService = typeof import('./filing');

const content = { type: 'corpsTransfer', payload: { note: 'Чернетка' } };
const draft = { id: 'r1', status: 'draft', version: 1, events: [], ...content };

const save = (filing: FilingService): Promise<void> =>
  filing.keepDraft({ id: draft.id, content } as Filing);
const discard = (filing: FilingService): Promise<void> =>
  filing.discardDraft(draft as unknown as Report);

test.each([
  ['hide a saved draft', save, [], [draft]],
  ['bring back a deleted draft', discard, [draft], []],
])('a list that was already on its way does not %s', async (_, write, before, after) => {
  const app = await startApp();
  await signInAs(app, 'anna');
  const { ownReportsQuery } = jest.requireActual<typeof import('./ownReports')>('./ownReports');
  let items: object[] = before;
  phone.answer = ({ params }) => {
    if (!params) return { status: 200, data: draft };
    const reply = { status: 200, data: { items, nextCursor: null } };
    return new Promise((arrive) => setTimeout(arrive, 2000, reply));
  };
  const fetchList = (): void =>
    void app.queryClient.fetchQuery({ ...ownReportsQuery, staleTime: 0 });
  fetchList();
  await jest.advanceTimersByTimeAsync(2000);

  fetchList();
  await jest.advanceTimersByTimeAsync(1000);
  items = after;
  await write(jest.requireActual<FilingService>('./filing'));
  for (const ms of [0, 1000, 1000]) {
    await jest.advanceTimersByTimeAsync(ms);
    expect(app.queryClient.getQueryData(ownReportsQuery.queryKey)).toEqual(after);
  }
});

test('a sync that was answered before a draft was saved does not hide it', async () => {
  const app = await startApp();
  await signInAs(app, 'anna');
  const own = jest.requireActual<typeof import('./ownReports')>('./ownReports');
  const shown = (): unknown => app.queryClient.getQueryData(own.ownReportsQuery.queryKey);
  phone.answer = ({ params }) => ({
    status: 200,
    data: params ? { items: [draft], nextCursor: null } : draft,
  });

  const mark = own.ownReportsMark();
  await save(jest.requireActual<FilingService>('./filing'));
  own.takeOwnReports([], mark);
  expect(shown()).toEqual([draft]);
  await jest.advanceTimersByTimeAsync(0);
  own.takeOwnReports([], own.ownReportsMark());
  expect(shown()).toEqual([]);
});

test.each([
  [draft.id, false],
  ['another', true],
])('deleting a draft keeps the text typed for %s: %s', async (reportId, isKept) => {
  await signInAs(await startApp(), 'anna');
  const { typingStore } = jest.requireActual<typeof import('./typing')>('./typing');
  const typing = { reportId, values: { note: 'Набрано без зв’язку' } };
  await typingStore('corpsTransfer').write(typing);
  phone.answer = () => ({ status: 204 });
  await discard(jest.requireActual<FilingService>('./filing'));
  expect(await typingStore('corpsTransfer').read()).toEqual(isKept ? typing : null);
});

test('a list that brings an order with no event brings the contract’s new end too', async () => {
  const app = await startApp();
  await signInAs(app, 'anna');
  const { ownReportsQuery } = jest.requireActual<typeof import('./ownReports')>('./ownReports');
  async function poll(end: string | null): Promise<unknown> {
    const items = [{ ...draft, order: end && { start: '2027-02-16', end } }];
    phone.answer = ({ path }) => ({
      status: 200,
      data: path === '/me' ? { ...userOf('anna'), contractEnd: end } : { items, nextCursor: null },
    });
    await app.queryClient.fetchQuery({ ...ownReportsQuery, staleTime: 0 });
    return app.useSession.getState().user?.contractEnd;
  }
  for (const end of [null, '2029-02-16', '2029-02-16', '2029-03-16']) {
    expect(await poll(end)).toBe(end);
  }
  expect(phone.sent.filter(({ path }) => path === '/me')).toHaveLength(2);
});

test('text whose draft was submitted from another device no longer counts as unsent', async () => {
  await signInAs(await startApp(), 'anna');
  const { halfTypedIds, typingStore } = jest.requireActual<typeof import('./typing')>('./typing');
  const { storeOwnReport } = jest.requireActual<typeof import('./ownReports')>('./ownReports');
  await typingStore('corpsTransfer').write({ reportId: draft.id, values: content.payload });
  expect(await halfTypedIds()).toEqual([draft.id]);
  storeOwnReport({ ...draft, status: 'submitted' } as unknown as Report);
  expect(await halfTypedIds()).toEqual([]);
});
