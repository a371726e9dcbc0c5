import { afterAll, beforeAll, expect, test } from 'vitest';
import { marked } from './platform/testing/spoil';
import { HOUR, MINUTE } from './testing/testClock';
import { startTestServer, type TestServer } from './testing/testServer';

let server: TestServer;
beforeAll(
  async () =>
    void (server = await startTestServer({ seed: 'none', settings: { LOG_LEVEL: 'silent' } })),
);
afterAll(() => server.close());

test.each([
  ['/health', 200, undefined],
  ['/me', 401, 'signInRequired'],
  ['/nowhere', 404, 'notFound'],
])('/api%s answers %i as uncached JSON, with the server’s time', async (path, status, code) => {
  const reply = await server.guest.get(path);
  expect([reply.status, reply.body.code]).toEqual([status, code]);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'cache-control': 'no-store',
    'server-time': String(server.clock.now().getTime()),
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  [74 * HOUR, 503],
  [-5 * MINUTE, 503],
  [0, 200],
])('with a clock %i ms from the database’s, readiness answers %i', async (offset, status) => {
  server.clock.set(new Date(Date.now() + offset));
  expect((await server.guest.get('/health/ready')).status).toBe(status);
});

test.each([
  ['half a million marks', marked(500_000), 'Check these fields: serviceNumber'],
  ['half a million values', Array(500_000).fill(0), 'The request holds too many values'],
])('a stranger’s %s are refused', async (_what, serviceNumber, message) => {
  const reply = await server.guest.post('/auth/code', { serviceNumber, email: 'a@example.org' });
  expect(reply).toMatchObject({ status: 400, body: { message } });
});
