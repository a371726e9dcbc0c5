import { availableParallelism } from 'node:os';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import workerpool from 'workerpool';
import { WORKER_PATH } from '../paths';
import { Outage } from './errors';

/** Half the cores stay with the requests and the database. */
export const WORKERS = Math.min(4, Math.ceil(availableParallelism() / 2));
export const MAX_WAITING_JOBS = 64;
const JOB_TIMEOUT_MS = 60_000;
const CLOSING_MS = 1500;

/**
 * Runs a function that `jobs.ts` lists in a worker process. Its arguments and result must be plain
 * data, and what it throws arrives as a plain Error with the same name and message.
 */
export type Offload = <Args extends unknown[], Result>(
  job: (...args: Args) => Promise<Result>,
  ...args: Args
) => Promise<Result>;

declare module 'fastify' {
  interface FastifyInstance {
    offload: Offload;
  }
}

/** Gives every route `api.offload`. No worker starts before the first job. */
export function addWorkers(app: FastifyInstance): void {
  // Not threads: those would share libuv's pool, and a decoder's crash, with the checkpoints.
  const pool = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: WORKERS,
    forkOpts: { serialization: 'advanced' },
  });
  // The pool waits for ever for a dead worker to exit, and its own queue stands still meanwhile.
  const queue = new PQueue({ concurrency: WORKERS });
  app.addHook('onClose', async () => {
    queue.clear();
    await pool.terminate(true, CLOSING_MS).catch(() => app.log.debug('A worker had already ended'));
  });

  const offload: Offload = async (job, ...args) => {
    if (queue.size >= MAX_WAITING_JOBS) throw new Outage('workersBusy');
    try {
      return await queue.add(async () => pool.exec(job.name, args).timeout(JOB_TIMEOUT_MS));
    } catch (error) {
      throw error instanceof workerpool.TerminateError ? new Outage('workerDied', error) : error;
    }
  };
  app.decorate('offload', offload);
}
