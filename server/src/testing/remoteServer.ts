// A test server in a process of its own, for tests that run where the server's modules cannot load.
import { startTestServer } from './testServer';

const server = await startTestServer(JSON.parse(process.argv[2]));

const calls = {
  url: async () => server.url,
  run: server.run,
  lastCode: server.lastCode,
  recordOf: server.recordOf,
  advanceClock: async (ms: number) => server.clock.advance(ms),
  verdictOf: async (code: string) => (await server.guest.post('/qr-verify', { code })).body.verdict,
  /** The code that another phone of this member would show now. */
  codeOf: async (email: string) =>
    (await (await server.signIn(email)).fetchPass())(server.clock.now()),
  requestAs: async (email: string, method: string, path: string, body?: unknown) =>
    (await (await server.signIn(email)).request(method, path, body)).body,
};

export type RemoteServer = typeof calls;

process.on('message', async ({ id, name, args }: any) => {
  process.send!({ id, result: await (calls as any)[name](...args) });
});
process.once('disconnect', () => void server.close());
process.send!({ id: 'ready' });
