import { phone, startApp, userOf, vaultKeys } from '../testing/phone';

const PAIR = { serviceNumber: '00100009', email: 'ivha@example.org' };
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function restart() {
  const app = await startApp();
  return { ...app, ...jest.requireActual<typeof import('./signIn')>('./signIn') };
}

const isAttemptStored = () => vaultKeys().some((name) => name.includes('visitor:'));
const keysSent = () =>
  phone.sent.filter(({ path }) => path === '/auth/verify').map(({ body }) => body.devicePublicKey);

beforeEach(() => {
  phone.answer = ({ path }) => ({ status: 200, data: path === '/me' ? userOf('ivha') : TOKENS });
});

test('the code step outlasts a restart, encrypted, and goes with the sign-in', async () => {
  await (await restart()).beginSignIn(PAIR);
  expect(isAttemptStored()).toBe(true);
  expect([...phone.disk].join()).not.toMatch(/00100009|ivha@/);

  const app = await restart();
  const attempt = await app.resumeSignIn();
  expect(attempt).toMatchObject(PAIR);
  await attempt!.finish('12345678');
  expect([app.currentSession()?.userId, isAttemptStored()]).toEqual(['ivha', false]);
});

test('it is erased once its code has expired, or the member goes back', async () => {
  await (await restart()).beginSignIn(PAIR);
  jest.advanceTimersByTime(10 * 60_000);
  const app = await restart();
  expect([await app.resumeSignIn(), isAttemptStored()]).toEqual([null, false]);

  await app.awaitCode(PAIR);
  await app.abandonSignIn();
  expect(await (await restart()).resumeSignIn()).toBeNull();
});

test('a lost request is repeated with the same key, and the next sign-in has another', async () => {
  const app = await restart();
  const { answer } = phone;
  const attempt = await app.beginSignIn(PAIR);
  phone.answer = () => Promise.reject(new Error('Network Error'));
  await expect(attempt.finish('12345678')).rejects.toThrow();
  phone.answer = answer;
  await (await app.beginSignIn(PAIR)).finish('12345678');
  await app.eraseSession();
  await (await app.beginSignIn(PAIR)).finish('12345678');

  const [lost, repeated, next] = keysSent();
  expect([repeated === lost, next === lost]).toEqual([true, false]);
  expect(keysSent()).toHaveLength(3);
});
