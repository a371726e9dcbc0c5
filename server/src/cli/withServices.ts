import { openServices, type Purpose } from '../installation';
import { systemClock } from '../platform/clock';
import type { Connection } from '../platform/database';
import type { Services } from '../platform/services';
import type { Settings } from '../platform/settings';
import { embeddedDatabaseIn, type Hold } from './dataDirectory';

/** Opens the database for the length of the work. The embedded one needs the directory's hold. */
export async function withServices(
  settings: Settings,
  purpose: Purpose,
  hold: Hold | undefined,
  work: (services: Services) => Promise<void>,
): Promise<void> {
  let connection: Connection | undefined;
  try {
    connection = await connect(settings);
    const services = await openServices(connection, settings, purpose, systemClock);
    await work(services).finally(() => services.mailer.close?.());
  } finally {
    await connection?.close();
    await hold?.release();
  }
}

// Each driver is loaded only when used: the embedded one is large.
async function connect({ databaseUrl, dataDir }: Settings): Promise<Connection> {
  return databaseUrl
    ? (await import('../platform/postgres')).openPostgres(databaseUrl)
    : (await import('../platform/embedded')).openEmbedded(embeddedDatabaseIn(dataDir));
}
