import { listDemoPeople } from '../demo/people';
import { OperatorError } from '../platform/errors';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { startServer, type RunningServer } from '../server';
import { holdDataDirectory } from './dataDirectory';
import { answerCommands } from './forwarding';
import type { Output } from './invocation';
import { runOperatorCommand } from './operatorCommands';
import { withServices } from './withServices';

export async function serve({ out }: Output): Promise<void> {
  const settings = readSettings(process.env);
  const missing = ['DATABASE_URL', 'SMTP_URL', 'SECRET_KEY'].filter((name) => !process.env[name]);
  if (missing.length > 0) throw new OperatorError(`"serve" needs ${missing.join(', ')} to be set.`);
  await withServices(settings, 'service', undefined, async (services) => {
    const server = await startServer(services, false);
    await runUntilSignal(server, () => out.write(`Service Companion is at ${server.url}\n`));
  });
}

export async function serveDemo({ out, err }: Output): Promise<void> {
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env });
  const { hold, holder } = settings.databaseUrl ? {} : await holdDataDirectory(settings.dataDir);
  if (holder) {
    throw new OperatorError(
      `Process ${holder.pid} already uses ${settings.dataDir}. Stop it, or set another DATA_DIR.`,
    );
  }
  err.write('Opening the demo database…\n');
  await withServices(settings, 'demo', hold, async (services) => {
    await (await import('../demo/seed')).seedDemo(services);
    const people = await describePeople(services);
    const server = await startServer(services, true);
    hold?.answerWith(
      answerCommands((typed, output) => runOperatorCommand(services, typed, output)),
    );
    await runUntilSignal(server, () =>
      out.write(
        `\nThe demo is at ${server.url}\n\n` +
          `Sign in as one of these invented people; the screen shows the code.\n${people}\n`,
      ),
    );
  });
}

async function describePeople({ db }: Services): Promise<string> {
  const people = await listDemoPeople(db, 'en');
  return people
    .map(({ serviceNumber, email, about }) => `  ${serviceNumber}  ${email.padEnd(23)}${about}\n`)
    .join('');
}

/** Announces the server only once a signal would stop it cleanly. */
async function runUntilSignal(server: RunningServer, announce: () => void): Promise<void> {
  await new Promise((stop) => {
    process.on('SIGINT', stop).on('SIGTERM', stop);
    announce();
  });
  await server.close();
}
