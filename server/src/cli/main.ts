import { userInfo } from 'node:os';
import { addVerifyCommand } from '../documents/verifyCommand';
import { createProgram, runProgram } from './program';

const args = process.argv.slice(2);
const output = { out: process.stdout, err: process.stderr };
const program = createProgram(output);

// As in `export records | head`: a reader that has had enough is no failure.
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
  addOperatorCommands(program, (work) => {
    const actor = `operator:${process.env.SUDO_USER ?? userInfo().username}`;
    return operate({ args, cwd: process.cwd(), actor }, output, work);
  });
}

process.exitCode = (await runProgram(program, args, output)) || process.exitCode;
