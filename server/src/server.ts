import { buildApp } from './app';
import { startCleanUp } from './cleanUp';
import { ensureKeys } from './documents/issuerKeys';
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
  const { host, port } = services.settings;
  await ensureKeys(services);
  const app = await buildApp(services, demo);
  const url = await app.listen({ host, port }).catch((error: unknown) => {
    throw new OperatorError(`Cannot listen on HOST and PORT: ${rootCause(error).message}`);
  });

  const stopCleanUp = startCleanUp(services, app.log);
  const stopPushRelay = startPushRelay({ ...services, log: app.log });

  return {
    url,
    async close() {
      const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([app.close(), stopPushRelay(), stopCleanUp()]);
      clearTimeout(impatience);
    },
  };
}
