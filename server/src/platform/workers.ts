import { availableParallelism } from 'node:os';
import type { FastifyInstance } from 'fastify';
import workerpool from 'workerpool';
import { WORKER_PATH } from '../paths';
import { Outage } from './errors';

/** Half the cores stay with the requests and the database. */
export const WORKERS = Math.min(4, Math.ceil(availableParallelism() / 2));
export const MAX_WAITING_JOBS = 64;
const JOB_TIMEOUT_MS = 60_000;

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
  app.addHook('onClose', async () => void (await pool.terminate(true)));

  const offload: Offload = async (job, ...args) => {
    if (pool.stats().pendingTasks >= MAX_WAITING_JOBS) throw new Outage('workersBusy');
    try {
      return await pool.exec(job.name, args).timeout(JOB_TIMEOUT_MS);
    } catch (error) {
      throw error instanceof workerpool.TerminateError ? new Outage('workerDied', error) : error;
    }
  };
  app.decorate('offload', offload);
}
