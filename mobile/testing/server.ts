import { fork } from 'node:child_process';
import { join } from 'node:path';
import type { RemoteServer } from '../../server/src/testing/remoteServer';
import type { TestServerOptions } from '../../server/src/testing/testServer';

const PROGRAM = join(__dirname, '../../server/src/testing/remoteServer.ts');

/** The real server, for all the tests of a file. Its clock stands still until a test moves it. */
export function realServer(options: TestServerOptions = {}): RemoteServer {
  let child: ReturnType<typeof fork>;
  let lastId = 0;
  const awaited = new Map<unknown, { resolve(result: unknown): void; reject(why: Error): void }>();
  const replyTo = (id: unknown) =>
    new Promise((resolve, reject) => awaited.set(id, { resolve, reject }));

  beforeAll(async () => {
    const settings = { execArgv: ['--import', 'tsx'], cwd: join(__dirname, '../../server') };
    child = fork(PROGRAM, [JSON.stringify(options)], settings)
      .on('message', ({ id, result }: any) => awaited.get(id)?.resolve(result))
      .on('exit', () => awaited.forEach(({ reject }) => reject(new Error('The server ended'))));
    await replyTo('ready');
  });
  afterAll(() => new Promise((resolve) => child.once('exit', resolve).disconnect()));

  return new Proxy({} as RemoteServer, {
    get:
      (_, name) =>
      (...args: unknown[]) => {
        child.send({ id: ++lastId, name, args });
        return replyTo(lastId);
      },
  });
}
