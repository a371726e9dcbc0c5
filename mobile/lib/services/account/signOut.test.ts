import { phone, signInAs, startApp, vaultKeys, type Reply } from '../testing/phone';
import { signOutTokenOf } from '@companion/core/account/signOutToken';
import release010 from '../testing/storage-0.1.0.json';

async function signOutOffline(member: string) {
  const app = await startApp();
  await signInAs(app, member);
  await app.signOut();
  await jest.advanceTimersByTimeAsync(0);
}

/** The tokens that a fresh start sends to a server that gives this reply. */
async function sentAfterRestart(reply: Reply) {
  Object.assign(phone, { sent: [], answer: () => reply });
  await Promise.allSettled([(await startApp()).reportSignOuts()]);
  return phone.sent.map(({ body }) => body.signOutToken);
}

test('sign-outs made with no network outlast restarts until the server has them', async () => {
  await signOutOffline('anna');
  await signOutOffline('bohdan');
  expect([...phone.disk.values()].join()).not.toMatch(/anna|bohdan/);

  const tokens = ['refresh-anna', 'refresh-bohdan'].map(signOutTokenOf);
  expect(await sentAfterRestart({ status: 503 })).toEqual([tokens[0]]);
  expect(await sentAfterRestart({ status: 401, foreign: true })).toEqual([tokens[0]]);
  expect(await sentAfterRestart({ status: 204 })).toEqual(tokens);
  expect(await sentAfterRestart({ status: 204 })).toEqual([]);
});

test('a token that the server does not know is sent once', async () => {
  await signOutOffline('anna');
  expect(await sentAfterRestart({ status: 401 })).toHaveLength(1);
  expect(await sentAfterRestart({ status: 401 })).toEqual([]);
});

test('a sign-in stored by 0.1.0 can be ended before it has ever synced', async () => {
  Object.entries(release010.keychain).forEach((entry) => phone.keychain.set(...entry));
  Object.entries(release010.disk).forEach((entry) => phone.disk.set(...entry));
  const app = await startApp();
  const { refreshToken } = app.requireSession().tokens;
  await app.signOut();

  expect([...phone.disk.values()].join()).not.toContain(refreshToken.split('.').at(-1));
  expect(await sentAfterRestart({ status: 204 })).toContain(signOutTokenOf(refreshToken));
});

test('with storage full, a sign-out still erases and tells the server', async () => {
  const app = await startApp();
  await signInAs(app, 'anna');
  Object.assign(phone, { full: true, answer: () => ({ status: 204 }) });
  await app.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(vaultKeys()).toEqual([]);
  expect(phone.sent).toMatchObject([{ body: { signOutToken: signOutTokenOf('refresh-anna') } }]);
});
