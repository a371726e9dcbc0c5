import { phone, signInAs, startApp, type App, type Reply } from '@/lib/services/testing/phone';

const UNAUTHORIZED = { status: 401, data: { code: 'unauthorized', message: 'Sign in' } };
const ENDED = { status: 401, data: { code: 'signInEnded', message: 'Sign in again' } };
const RENEWED = { status: 200, data: { accessToken: 'access-2', refreshToken: 'refresh-2' } };
const PORTAL = { data: '<html>Pay for Wi-Fi</html>', foreign: true };

let app: App;

beforeEach(async () => {
  app = await startApp();
  await signInAs(app, 'anna');
});

function expireAccessToken(onRefresh: () => Reply) {
  phone.answer = ({ path, token }) => {
    if (path === '/auth/refresh') return onRefresh();
    return token === 'access-2' ? { status: 200, data: 'mine' } : UNAUTHORIZED;
  };
}

const refreshTokensSent = () =>
  phone.sent.filter(({ path }) => path === '/auth/refresh').map(({ body }) => body.refreshToken);
const failureOf = (request: Promise<unknown>) =>
  request.then(
    () => Promise.reject(new Error('The request succeeded')),
    (error: unknown) => error,
  );
const noAnswer = (): Reply => {
  throw new Error('timeout');
};

test('ten 401s cause one refresh, whose tokens outlast a restart', async () => {
  expireAccessToken(() => RENEWED);
  const replies = await Promise.all(Array.from({ length: 10 }, () => app.api.get('/me')));
  expect(replies.map(({ data }) => data)).toEqual(Array(10).fill('mine'));
  expect(refreshTokensSent()).toEqual(['refresh-anna']);
  expect((await startApp()).requireSession().tokens).toEqual(RENEWED.data);
});

test('a second 401 is not refreshed again', async () => {
  phone.answer = ({ path }) => (path === '/auth/refresh' ? RENEWED : UNAUTHORIZED);
  expect(app.errorStatus(await failureOf(app.api.get('/me')))).toBe(401);
  expect(refreshTokensSent()).toHaveLength(1);
});

test.each<[string, () => Reply]>([
  ['a lost reply', noAnswer],
  ['a 500', () => ({ status: 500, data: { code: 'internal', message: 'Try later' } })],
  ['a 429', () => ({ status: 429, data: { code: 'tooMany', message: 'Wait' } })],
  ['a captive portal’s 200', () => ({ status: 200, ...PORTAL })],
  ['a captive portal’s 401', () => ({ status: 401, ...PORTAL })],
  ['a refusal that is not our server’s', () => ({ ...ENDED, foreign: true })],
])('%s at a refresh signs nobody out, and the refresh is repeated', async (_, fault) => {
  expireAccessToken(fault);
  expect(app.isRetryable(await failureOf(app.api.get('/me')))).toBe(true);
  expect(app.useSession.getState().user?.id).toBe('anna');

  expireAccessToken(() => RENEWED);
  expect((await app.api.get('/me')).data).toBe('mine');
  expect(refreshTokensSent()).toEqual(['refresh-anna', 'refresh-anna']);
});

test('with storage full, a refresh works and the stored token is the one to repeat', async () => {
  phone.full = true;
  expireAccessToken(() => RENEWED);
  expect((await app.api.get('/me')).data).toBe('mine');
  expect((await (await startApp()).api.get('/me')).data).toBe('mine');
  expect(refreshTokensSent()).toEqual(['refresh-anna', 'refresh-anna']);
});

test('with storage full, a token that was not stored is never spent', async () => {
  phone.full = true;
  phone.answer = ({ path }) => (path === '/auth/refresh' ? RENEWED : UNAUTHORIZED);
  await failureOf(app.api.get('/me'));
  await failureOf(app.api.get('/me'));
  expect(refreshTokensSent()).toEqual(['refresh-anna', 'refresh-anna']);
});

describe('a request that renews the tokens', () => {
  const renew = () =>
    app.renewingTokens(async (refreshToken) => ({
      tokens: (await app.publicApi.post('/sync', { refreshToken })).data,
    }));
  const inASecond = (reply: Reply) => new Promise<Reply>((done) => setTimeout(done, 1000, reply));
  const tokensSent = () => phone.sent.map(({ token, body }) => token ?? body.refreshToken);

  test('goes alone, and what waited for it carries the new tokens', async () => {
    phone.answer = () => inASecond(RENEWED);
    const all = Promise.all([renew(), app.api.get('/posts'), renew()]);
    await jest.advanceTimersByTimeAsync(999);
    expect(tokensSent()).toEqual(['refresh-anna']);
    await jest.advanceTimersByTimeAsync(3000);
    await all;
    expect(tokensSent()).toEqual(['refresh-anna', 'refresh-2', 'access-2']);
  });

  test('does not take what waited for it down when it fails', async () => {
    phone.answer = ({ path }) => ({ status: path === '/sync' ? 500 : 200 });
    const [failure, reply] = await Promise.all([failureOf(renew()), app.api.get('/posts')]);
    expect([app.errorStatus(failure), reply.status]).toEqual([500, 200]);
  });

  test('spares a 401 that arrives meanwhile its own refresh', async () => {
    phone.answer = ({ path, token }) =>
      inASecond(path === '/sync' ? RENEWED : token === 'access-2' ? { status: 200 } : UNAUTHORIZED);
    const reply = app.api.get('/posts');
    await jest.advanceTimersByTimeAsync(500);
    void renew();
    await jest.advanceTimersByTimeAsync(3000);
    expect((await reply).status).toBe(200);
    expect(phone.sent.map(({ path }) => path)).toEqual(['/posts', '/sync', '/posts']);
  });
});

test('the server’s definite refusal signs the phone out', async () => {
  expireAccessToken(() => ENDED);
  await failureOf(app.api.get('/me'));
  expect(app.useSession.getState()).toMatchObject({ user: null, endedByServer: true });
  expect((await startApp()).useSession.getState().user).toBeNull();
});

test.each<Reply>([{ status: 200, data: 'anna’s' }, UNAUTHORIZED])(
  'a $status that arrives after the next member signed in is neither delivered nor repeated',
  async (late) => {
    let deliver: (reply: Reply) => void = () => undefined;
    phone.answer = ({ path }) =>
      path === '/me' ? new Promise((resolve) => (deliver = resolve)) : { status: 204 };
    const failure = failureOf(app.api.get('/me'));
    await jest.advanceTimersByTimeAsync(0);
    await app.signOut();
    await signInAs(app, 'bohdan');
    deliver(late);
    expect(await failure).toMatchObject({ name: 'SignedOutError' });
    expect(phone.sent.map(({ path }) => path)).toEqual(['/me', '/auth/sign-out']);
  },
);

test('only an answer from our server counts as being online', async () => {
  phone.answer = () => ({ status: 200, ...PORTAL });
  expect(app.isUnreachable(await failureOf(app.api.get('/me')))).toBe(true);
  expect(app.useConnection.getState().online).toBe(false);

  phone.answer = () => ({
    status: 409,
    data: { code: 'openReportExists', message: 'One is open' },
  });
  const refusal = await failureOf(app.api.post('/reports', {}));
  expect(app.errorMessage(refusal)).toBe('One is open');
  expect(app.isRetryable(refusal)).toBe(false);
  expect(app.useConnection.getState().online).toBe(true);
});
