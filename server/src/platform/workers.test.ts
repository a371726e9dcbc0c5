import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { getPriority } from 'node:os';
import fastify from 'fastify';
import { afterAll, expect, onTestFinished, test } from 'vitest';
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

function watchChildren() {
  const started: ChildProcess[] = [];
  const note = (message: unknown) => started.push((message as { process: ChildProcess }).process);
  subscribe('child_process', note);
  onTestFinished(() => void unsubscribe('child_process', note));
  return started;
}

test.runIf(process.platform === 'linux')('every thread of a worker yields the cores', async () => {
  const started = watchChildren();
  const own = fastify();
  addWorkers(own);
  onTestFinished(() => own.close());
  await own.offload(redrawImage, NO_PICTURE);
  const threads = readdirSync(`/proc/${started[0].pid}/task`);
  expect(new Set(threads.map((id) => getPriority(Number(id))))).toEqual(
    new Set([Math.max(10, getPriority())]),
  );
});

test('workers start when needed, and their deaths fail only the jobs in hand', async () => {
  const started = watchChildren();
  const killAll = () =>
    Promise.all(started.splice(0).map((worker) => worker.kill('SIGKILL') && once(worker, 'exit')));
  const own = fastify();
  addWorkers(own);
  await own.ready();
  expect(started).toEqual([]);

  const jobs = Array.from({ length: WORKERS + 1 }, () =>
    own.offload(redrawImage, NO_PICTURE).catch(({ reason }) => reason),
  );
  await killAll();
  expect(await Promise.all(jobs)).toEqual([...Array(WORKERS).fill('workerDied'), null]);

  // As Ctrl-C does: it reaches the workers before the server closes.
  await killAll();
  await own.close();
});
