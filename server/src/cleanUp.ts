import type { FastifyBaseLogger } from 'fastify';
import { dropOldCodes } from './auth/codes';
import { dropLapsedSessions } from './auth/sessions';
import { dropSpentKeys } from './documents/issuerKeys';
import { createRunningTimeCounter } from './documents/runningTime';
import { dropSpentPasses } from './documents/spentPasses';
import { loggable } from './platform/errors';
import type { Services } from './platform/services';
import { dropSpentPages } from './trust/pages';

const COUNT_INTERVAL_MS = 60_000;
const CLEAN_UP_INTERVAL_MS = 30 * 60_000;

/** Deletes what has expired. Any number of processes may run it at once. */
export async function cleanUp({ db, clock }: Services): Promise<void> {
  for (const drop of [dropOldCodes, dropLapsedSessions, dropSpentPasses, dropSpentKeys]) {
    await drop(db, clock.now());
  }
  await dropSpentPages(db);
}

/** Counts running time and cleans up, until the returned function is called. */
export function startCleanUp(
  services: Services,
  log: Pick<FastifyBaseLogger, 'error'>,
): () => Promise<void> {
  function repeat(task: () => Promise<void>, intervalMs: number): () => Promise<void> {
    const run = (): Promise<void> =>
      task().catch((error) => log.error({ error: loggable(error) }, 'cleanUpFailed'));
    let running = run();
    const timer = setInterval(() => (running = run()), intervalMs);
    return () => {
      clearInterval(timer);
      return running;
    };
  }

  const stops = [
    repeat(createRunningTimeCounter(services.db), COUNT_INTERVAL_MS),
    repeat(() => cleanUp(services), CLEAN_UP_INTERVAL_MS),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
