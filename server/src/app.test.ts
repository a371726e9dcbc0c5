import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './testing/testServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ seed: 'none' })));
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
