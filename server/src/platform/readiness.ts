import { setTimeout as sleep } from 'node:timers/promises';
import { CLOCK_TOLERANCE_SECONDS } from '@companion/core/pass/types';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { sharingRuns } from './batching';
import { queryRows } from './database';
import { loggable, Outage } from './errors';
import type { Services } from './services';

/** Half of what a verdict forgives; the rest is left to the holder's phone. */
const MAX_SKEW_SECONDS = CLOCK_TOLERANCE_SECONDS / 2;
const CLOCK_WATCH_INTERVAL_MS = 60_000;
const PAUSE_BETWEEN_CHECKS_MS = 250;

type Checked = Pick<Services, 'db' | 'clock'>;

/** Gives a check that throws an Outage unless this process can serve. */
export function createReadinessCheck(services: Checked): () => Promise<void> {
  let pause: Promise<void> | undefined;
  // Anyone may ask, and each check writes, so callers share checks and those are spaced out.
  return sharingRuns(async () => {
    await pause;
    pause = sleep(PAUSE_BETWEEN_CHECKS_MS);
    // A new table needs new room on the disk. Updating a row can go on long after it has filled.
    await services.db.execute(sql`create temporary table write_probe on commit drop as select 1`);
    if (isFar(await secondsAhead(services))) throw new Outage('clockWrong');
  });
}

/** Logs a clock that is far from the database's, until the returned function is called. */
export function watchClock(services: Checked, log: FastifyBaseLogger): () => Promise<void> {
  async function check(): Promise<void> {
    try {
      const secondsAheadOfDatabase = await secondsAhead(services);
      if (isFar(secondsAheadOfDatabase)) log.warn({ secondsAheadOfDatabase }, 'clockWrong');
    } catch (error) {
      log.warn({ error: loggable(error) }, 'clockUnchecked');
    }
  }
  let checking = check();
  const timer = setInterval(() => (checking = check()), CLOCK_WATCH_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return checking;
  };
}

function isFar(seconds: number): boolean {
  return Math.abs(seconds) > MAX_SKEW_SECONDS;
}

async function secondsAhead({ db, clock }: Checked): Promise<number> {
  const [row] = await queryRows<{ seconds: number }>(
    db,
    sql`select extract(epoch from clock_timestamp())::float8 as seconds`,
  );
  return Math.round(clock.now().getTime() / 1000 - (row?.seconds ?? 0));
}
