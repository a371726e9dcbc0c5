import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

// Debian keeps the server's programs off the PATH.
const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The path of one of PostgreSQL's programs; undefined if no server is installed. */
export function postgresProgram(name) {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => b - a) : [];
  const folder = [
    ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  return folder && join(folder, name);
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a throw-away cluster on loopback. `parameters` are PostgreSQL's, as `{ fsync: 'off' }`. */
export async function startCluster(parameters = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'companion-postgres-'));
  const options = { cwd: directory };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    options.uid = Number(execFileSync('id', ['-u', 'nobody']));
    options.gid = Number(execFileSync('id', ['-g', 'nobody']));
    chownSync(directory, options.uid, options.gid);
  }
  const run = (name, ...args) =>
    promisify(execFile)(postgresProgram(name), ['-D', 'data', ...args], options);
  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: directory,
    ...parameters,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const control = (...args) => run('pg_ctl', '-w', '-l', 'log', '-o', flags.join(' '), ...args);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash: the next start recovers from the log. */
    restart: (mode = 'immediate') => control('-m', mode, 'restart'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      rmSync(directory, { recursive: true });
    },
  };
}
