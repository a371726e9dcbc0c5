import { phone, signInAs, startApp, type Reply } from '@/lib/services/testing/phone';

const load = () => jest.requireActual<typeof import('./failures')>('./failures');

test.each<[string, Reply | null, number]>([
  ['no signal', null, 0],
  ['a captive portal', { status: 403, foreign: true }, 0],
  ['a busy server', { status: 503 }, 0],
  ['the end of the sign-in', { status: 401, data: { code: 'signInEnded' } }, 0],
  ['a request that the server cannot read', { status: 400 }, 1],
  ['a server that fails', { status: 500 }, 1],
])('background work that meets %s', async (_, reply, reports) => {
  const app = await startApp();
  await signInAs(app, 'anna');
  if (reply) phone.answer = () => reply;
  await app.api.get('/me').catch(load().noteFailure);
  expect(phone.reported).toHaveLength(reports);
});

test('a bug in a query is reported, and a refusal that its screen explains is not', async () => {
  const app = await startApp();
  phone.answer = () => ({ status: 404 });
  const bug = new TypeError('Cannot read a property');
  const queries = [() => app.publicApi.get('/posts/1'), () => Promise.reject(bug)];
  for (const queryFn of queries) await app.queryClient.prefetchQuery({ queryKey: ['a'], queryFn });
  expect(phone.reported).toEqual([bug]);
});
