import { expect, onTestFinished, test } from 'vitest';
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

test('behind a trusted proxy, each client has its own allowance and cannot choose another', async () => {
  const { from } = await floodedServer({ TRUST_PROXY: '127.0.0.1' });
  expect((await from('192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.9, 192.0.2.1')).status).toBe(429);
  expect((await from('192.0.2.2')).status).toBe(200);
});
