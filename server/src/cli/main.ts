import { addVerifyCommand } from '../documents/verifyCommand';
import { invocationOf } from './invocation';
import { createProgram, runProgram } from './program';

const args = process.argv.slice(2);
const output = { out: process.stdout, err: process.stderr };
const program = createProgram(output);

// A reader that has had enough must not end the process in the middle of a command.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

program
  .command('demo')
  .description('Serve the app with invented data and a visible mailbox')
  .action(async () => (await import('./serve')).serveDemo(output));
program
  .command('serve')
  .description('Serve the real service; needs DATABASE_URL, SMTP_URL and SECRET_KEY')
  .action(async () => (await import('./serve')).serve(output));
addVerifyCommand(program);

// A gate's `verify` starts without loading any database code.
if (args[0] !== 'verify') {
  const { addOperatorCommands } = await import('./operatorCommands');
  const { operate } = await import('./operate');
  addOperatorCommands(program, (work) => operate(invocationOf(args), output, work));
}

process.exitCode = (await runProgram(program, args, output)) || process.exitCode;
