import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { startCleanUp } from './cleanUp';
import { ensureKeys } from './documents/issuerKeys';
import { logQuietFaults, metricsServerOf } from './monitoring';
import { OperatorError, rootCause } from './platform/errors';
import type { Services } from './platform/services';
import { startPushRelay } from './reports/outbox';

const SHUTDOWN_GRACE_MS = 5000;

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish, and leaves the database open. */
  close(): Promise<void>;
}

export async function startServer(services: Services, demo: boolean): Promise<RunningServer> {
  const { host, port, metricsPort } = services.settings;
  await ensureKeys(services);
  const app = await buildApp(services, demo);
  const metrics = metricsPort === undefined ? undefined : await metricsServerOf(app, services);

  async function listen(
    server: FastifyInstance,
    setting: string,
    onPort?: number,
  ): Promise<string> {
    try {
      return await server.listen({ host, port: onPort });
    } catch (error) {
      await metrics?.close();
      throw new OperatorError(`Cannot listen on HOST and ${setting}: ${rootCause(error).message}`);
    }
  }
  if (metrics) await listen(metrics, 'METRICS_PORT', metricsPort);
  const url = await listen(app, 'PORT', port);

  const stopCleanUp = startCleanUp(services, app.log);
  const stopPushRelay = startPushRelay({ ...services, log: app.log });
  const stopLogging = logQuietFaults(app, services);

  return {
    url,
    async close() {
      const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([
        app.close(),
        metrics?.close(),
        stopLogging(),
        stopPushRelay(),
        stopCleanUp(),
      ]);
      clearTimeout(impatience);
    },
  };
}
