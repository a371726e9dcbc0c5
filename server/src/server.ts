import { buildApp } from './app';
import { cleanUp } from './cleanUp';
import { ensureKeys } from './documents/issuerKeys';
import { loggable, OperatorError, rootCause } from './platform/errors';
import type { Services } from './platform/services';
import { startPushRelay } from './reports/outbox';

const CLEAN_UP_INTERVAL_MS = 30 * 60_000;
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

  const cleanSafely = (): Promise<void> =>
    cleanUp(services).catch((error) => app.log.error({ error: loggable(error) }, 'cleanUpFailed'));
  let cleaning = cleanSafely();
  const cleanUps = setInterval(() => (cleaning = cleanSafely()), CLEAN_UP_INTERVAL_MS);
  const stopPushRelay = startPushRelay({ ...services, log: app.log });

  return {
    url,
    async close() {
      clearInterval(cleanUps);
      const impatience = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([app.close(), stopPushRelay(), cleaning]);
      clearTimeout(impatience);
    },
  };
}
