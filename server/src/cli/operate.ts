import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommanderError } from 'commander';
import { OperatorError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import { embeddedDatabaseIn, holdDataDirectory, type Hold } from './dataDirectory';
import { forwardCommand } from './forwarding';
import type { Invocation, Output } from './invocation';
import type { Operator } from '../platform/operator';
import { operatorOf } from './operatorCommands';
import { withServices } from './withServices';

const RETRY_DELAY_MS = 250;

/** Does an operator's work in this process, or in the server that has the embedded database open. */
export async function operate(
  invocation: Invocation,
  output: Output,
  work: (operator: Operator) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const workHere = (hold?: Hold): Promise<void> =>
    withServices(settings, 'command', hold, (services) =>
      work(operatorOf(services, invocation, output)),
    );
  if (settings.databaseUrl) return workHere();
  // An empty database made for the occasion would pass for the service's, as in a saved audit log.
  if (!existsSync(embeddedDatabaseIn(settings.dataDir))) {
    throw new OperatorError(
      `Set DATABASE_URL. Without it a command works on the demo, and there is none in ${settings.dataDir}.`,
    );
  }

  for (let attempt = 0; ; attempt++) {
    const { hold, holder } = await holdDataDirectory(settings.dataDir);
    if (hold) {
      output.err.write(`No DATABASE_URL: using the demo database in ${settings.dataDir}.\n`);
      return workHere(hold);
    }
    const exitCode = await forwardCommand(holder, invocation, output);
    if (exitCode === 0) return;
    if (exitCode !== null) throw new CommanderError(exitCode, 'forwarded', '');
    if (attempt === 0)
      output.err.write(`Waiting for process ${holder.pid}, which has the database…\n`);
    await sleep(RETRY_DELAY_MS);
  }
}
