import { once } from 'node:events';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { expect, onTestFinished, test } from 'vitest';
import { OperatorError } from '../platform/errors';
import { holdDataDirectory, LOOPBACK } from './dataDirectory';
import { answerCommands, forwardCommand } from './forwarding';

const invocation = { args: ['export', 'records'], cwd: '/', actor: 'operator:test' };

async function holdDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'companion-hold-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const { hold } = await holdDataDirectory(directory);
  const { holder } = await holdDataDirectory(directory);
  return { hold: hold!, holder: holder!, directory };
}

test('a command runs only with the token, which only the directory’s owner can read', async () => {
  const { hold, holder, directory } = await holdDirectory();
  let runs = 0;
  hold.answerWith(answerCommands(async () => ++runs));
  const output = { out: new PassThrough(), err: new PassThrough() };

  await expect(forwardCommand({ ...holder, token: 'guess' }, invocation, output)).rejects.toThrow();
  expect(await forwardCommand(holder, invocation, output)).toBe(1);
  expect((await stat(join(directory, 'holder.json'))).mode & 0o077).toBe(0);
  await hold.release();
});

test('a command runs to its end though the operator reads none of its output', async () => {
  const { hold, holder } = await holdDirectory();
  onTestFinished(() => hold.release());
  let ended = false;
  hold.answerWith(
    answerCommands(async (_invocation, { out }) => {
      // More than the sockets' buffers hold.
      await pipeline(Readable.from(Array(40).fill(Buffer.alloc(1e6))), out, { end: false });
      ended = true;
      return 0;
    }),
  );
  const headers = { authorization: holder.token };
  const sent = request({ host: LOOPBACK, port: holder.port, method: 'POST', headers });
  const [reply] = (await once(sent.end(JSON.stringify(invocation)), 'response')) as [
    IncomingMessage,
  ];
  await expect.poll(() => ended, { timeout: 30_000 }).toBe(true);
  reply.destroy();
});

test('the operator is told when the server stops in the middle of a command', async () => {
  const { hold, holder } = await holdDirectory();
  hold.answerWith(
    answerCommands((_invocation, { err }) => new Promise(() => err.write('Reading…'))),
  );
  const output = { out: new PassThrough(), err: new PassThrough() };
  output.err.once('data', () => void hold.release());
  await expect(forwardCommand(holder, invocation, output)).rejects.toMatchObject({
    constructor: OperatorError,
    message: 'The server stopped before the command ended.',
  });
});
