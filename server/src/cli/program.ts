import { Command, CommanderError } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { OperatorError, rootCause } from '../platform/errors';
import type { Output } from './invocation';

export function createProgram({ out, err }: Output): Command {
  return new Command('service-companion')
    .description(manifest.description)
    .version(manifest.version)
    .showHelpAfterError('Add --help to see the usage.')
    .configureOutput({ writeOut: (text) => out.write(text), writeErr: (text) => err.write(text) })
    .exitOverride();
}

/** Gives the exit code, after writing any failure's cause to standard error. */
export async function runProgram(
  program: Command,
  args: string[],
  { out, err }: Output,
): Promise<number> {
  let outputFailure: unknown;
  out.on('error', (error) => (outputFailure = error));
  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const { message, code, stack } = rootCause(error);
    // As in `export records | head`. A socket's failure has the same code, but is not the output's.
    if (error === outputFailure && code === 'EPIPE') return 0;
    if (error instanceof OperatorError) err.write(`${error.message}\n`);
    // The system's and the database's errors have a code, and explain themselves.
    else err.write(`${code ? message : stack}\n`);
    return 1;
  }
}
