import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { passes } from './documents/tables';
import { loggable } from './platform/errors';
import { watchClock } from './platform/readiness';
import { onLane, type Services } from './platform/services';
import { telemetry } from './platform/telemetry';
import { pushOutbox } from './reports/tables';

/** Logs the faults that no request reports, until the returned function is called. */
export function logQuietFaults({ log }: FastifyInstance, services: Services): () => Promise<void> {
  function onMailFailure(error: unknown, late: boolean): void {
    if (late) log.error({ error: loggable(error) }, 'mailUnavailable');
  }
  telemetry.on('mailFailure', onMailFailure);
  const stopWatchingClock = watchClock(onLane(services, 'main'), log);
  return () => {
    telemetry.off('mailFailure', onMailFailure);
    return stopWatchingClock();
  };
}

export async function metricsServerOf(
  app: FastifyInstance,
  services: Services,
): Promise<FastifyInstance> {
  const { buildMetricsServer } = await import('./platform/metrics');
  const { db } = onLane(services, 'content');
  return buildMetricsServer(app, [
    {
      name: 'companion_push_backlog',
      help: 'Pushes that wait for the relay',
      read: () => db.$count(pushOutbox),
    },
    {
      name: 'companion_withdrawn_passes',
      help: 'Withdrawals in the trust list',
      read: () => db.$count(passes, sql`${passes.withdrawn}`),
    },
  ]);
}
