import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { replyToError } from './errorReplies';

test('a reply that breaks off is logged, unless it was the caller who hung up', async () => {
  const log: string[] = [];
  const app = fastify({
    logger: { level: 'error', stream: { write: (line) => log.push(line) } },
    forceCloseConnections: true,
  });
  onTestFinished(() => app.close());
  const caller = new AbortController();
  const abandoned = new PassThrough();
  app.setErrorHandler(replyToError);
  app.post('/abandoned', (_request, reply) => {
    void reply.send(abandoned);
    caller.abort();
  });
  app.get('/broken', async () => new PassThrough().destroy());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  await expect(
    fetch(`${url}/abandoned`, { method: 'POST', body: 'text', signal: caller.signal }),
  ).rejects.toThrow();
  await once(abandoned, 'close');
  await nextTurn();
  expect((await fetch(`${url}/broken`)).status).toBe(500);
  expect(log.map((line) => JSON.parse(line))).toMatchObject([
    { route: '/broken', error: { cause: 'ERR_STREAM_PREMATURE_CLOSE' } },
  ]);
});
