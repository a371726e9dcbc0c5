import { expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR } from '../testing/testClock';
import { startTestServer } from '../testing/testServer';

async function floodedServer(settings = {}) {
  const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE: '10', ...settings } });
  onTestFinished(() => server.close());
  const member = await server.signIn('member@example.org');
  const from = (address: string) => server.guest.get('/trust', { 'x-forwarded-for': address });
  for (let count = 0; count < 10; count++) await from('192.0.2.1');
  return { server, member, from };
}

test('a flood is refused, whatever address it claims, and never touches a sign-in', async () => {
  const { server, member, from } = await floodedServer();
  const refused = await from('192.0.2.2');
  expect(refused).toMatchObject({ status: 429, body: { code: 'tooManyRequests' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  expect((await member.get('/document')).status).toBe(200);

  const refresh = (refreshToken: string) => server.guest.post('/auth/refresh', { refreshToken });
  for (let count = 0; count < 10; count++) await refresh('guess');
  expect((await refresh('guess')).status).toBe(429);
  expect((await refresh(member.tokens.refreshToken)).status).toBe(200);
});

test('a signed-in guard checks a code and sees the face amid a flood, even on an expired token', async () => {
  const { server, member } = await floodedServer();
  const guard = { authorization: member.authorization };
  const pass = await member.fetchPass();
  server.clock.advance(HOUR);
  const check = { code: await pass(server.clock.now()) };
  expect((await server.guest.post('/qr-verify', check)).status).toBe(429);

  const { body } = await server.guest.post('/qr-verify', check, guard);
  expect(body.verdict).toBe('valid');
  expect((await fetch(server.url + body.holder.photoUrl)).status).toBe(200);
  expect((await server.guest.get('/photos/guess')).status).toBe(429);
  expect((await server.guest.get('/me', guard)).status).toBe(401);

  server.clock.advance(3 * DAY);
  expect((await server.guest.post('/qr-verify', check, guard)).status).toBe(429);
});

test('behind a trusted proxy, each client has its own allowance and cannot choose another', async () => {
  const { from } = await floodedServer({ TRUST_PROXY: '127.0.0.1' });
  expect((await from('192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.9, 192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.2')).status).toBe(200);
});
