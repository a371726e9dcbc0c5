import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

export const LOOPBACK = '127.0.0.1';

export function embeddedDatabaseIn(directory: string): string {
  return join(directory, 'database');
}

/** The process that has the embedded database open, and how to reach it. */
export interface Holder {
  pid: number;
  port: number;
  token: string;
}

export interface Hold {
  /** From now on, requests that carry the holder's token reach this listener. */
  answerWith(listener: RequestListener): void;
  release(): Promise<void>;
}

/**
 * Takes the directory for this process, or tells who has it. A holder proves that it lives by a
 * listening socket, which the system closes if it is killed and keeps open while it is only busy.
 */
export async function holdDataDirectory(
  directory: string,
): Promise<{ hold: Hold; holder?: never } | { hold?: never; holder: Holder }> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const holderFile = join(directory, 'holder.json');
  const unlock = await lock(holderFile, {
    realpath: false,
    retries: { retries: 300, factor: 1, minTimeout: 100 },
  });
  try {
    if (existsSync(holderFile)) {
      const holder = JSON.parse(await readFile(holderFile, 'utf8')) as Holder;
      if (await isAlive(holder)) return { holder };
    }
    return { hold: await takeHold(holderFile) };
  } finally {
    await unlock();
  }
}

async function isAlive({ pid, port }: Holder): Promise<boolean> {
  try {
    process.kill(pid, 0);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ESRCH') return false;
  }
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function takeHold(holderFile: string): Promise<Hold> {
  const token = randomBytes(32).toString('base64url');
  let listener: RequestListener = (_request, response) => response.writeHead(503).end();
  const server = createServer((request, response) => {
    if (request.headers.authorization === token) listener(request, response);
    else response.writeHead(403).end();
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  const holder: Holder = { pid: process.pid, port: (server.address() as AddressInfo).port, token };
  await writeFile(`${holderFile}.new`, JSON.stringify(holder), { mode: 0o600 });
  await rename(`${holderFile}.new`, holderFile);
  return {
    answerWith: (answer) => (listener = answer),
    async release() {
      await rm(holderFile);
      server.close().closeAllConnections();
    },
  };
}
