import { once } from 'node:events';
import { request, type IncomingMessage, type RequestListener } from 'node:http';
import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../platform/errors';
import { LOOPBACK, type Holder } from './dataDirectory';
import type { Invocation, Output } from './invocation';

/** The reply is a line of JSON for each piece of output, then one with the exit code. */
type Line = { stream: keyof Output; base64: string } | { exitCode: number };

/** Runs a command in the holder of the embedded database. Null if it takes none just now. */
export async function forwardCommand(
  { port, token }: Holder,
  invocation: Invocation,
  output: Output,
): Promise<number | null> {
  const headers = { authorization: token };
  const sent = request({ host: LOOPBACK, port, method: 'POST', headers, agent: false });
  const [reply] = (await once(sent.end(JSON.stringify(invocation)), 'response').catch(
    () => [],
  )) as [IncomingMessage?];
  // A holder that serves commands sends its headers before it begins one, so nothing has run.
  if (!reply || reply.statusCode === 503) return null;
  try {
    for await (const text of createInterface(reply)) {
      const line = JSON.parse(text) as Line;
      if ('exitCode' in line) return line.exitCode;
      output[line.stream].write(Buffer.from(line.base64, 'base64'));
    }
    throw new Error('The reply has no exit code');
  } catch (cause) {
    throw new OperatorError('The server stopped before the command ended.', { cause });
  }
}

export function answerCommands(
  run: (invocation: Invocation, output: Output) => Promise<number>,
): RequestListener {
  return async (incoming, reply) => {
    const encode = (line: Line): string => `${JSON.stringify(line)}\n`;
    // Never waits for the operator, who may be paging or gone: a command that paused inside a
    // transaction would hold the embedded database's one connection, and with it the whole server.
    const streamTo = (stream: keyof Output): Writable =>
      new Writable({
        write(chunk: Buffer, _encoding, done) {
          reply.write(encode({ stream, base64: chunk.toString('base64') }));
          setImmediate(done);
        },
      });
    const invocation = (await json(incoming).catch(() => null)) as Invocation | null;
    if (!invocation) return void reply.destroy();
    await new Promise((flushed) => reply.write('', flushed));

    const output = { out: streamTo('out'), err: streamTo('err') };
    const exitCode = await run(invocation, output);
    await Promise.all(Object.values(output).map((each) => new Promise((end) => each.end(end))));
    reply.end(encode({ exitCode }));
  };
}
