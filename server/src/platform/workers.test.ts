import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { preparePhoto } from '../records/portraits';
import { replyToError } from './errorReplies';
import { redrawImage } from './images';
import { addWorkers, MAX_WAITING_JOBS, WORKERS } from './workers';

const NO_PICTURE = Buffer.from('text');

const app = fastify().setErrorHandler(replyToError);
addWorkers(app);
app.get('/', () => app.offload(redrawImage, NO_PICTURE));
afterAll(() => app.close());

test('past the queue a job gets 503 at once, and those before it are done', async () => {
  await app.ready();
  const jobs = Array.from({ length: WORKERS + MAX_WAITING_JOBS }, () =>
    app.offload(redrawImage, NO_PICTURE),
  );
  const { statusCode, headers } = await app.inject('/');
  expect([statusCode, headers['retry-after']]).toEqual([503, '5']);
  expect(new Set(await Promise.all(jobs))).toEqual(new Set([null]));
  expect((await app.inject('/')).statusCode).toBe(200);
});

test('a job’s error keeps its name and message', async () => {
  await expect(app.offload(preparePhoto, NO_PICTURE)).rejects.toMatchObject({
    name: 'BadPhoto',
    message: expect.stringContaining('JPEG'),
  });
});
