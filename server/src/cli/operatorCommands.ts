import { resolve } from 'node:path';
import type { Command } from 'commander';
import { addKeyCommands } from '../documents/keyCommands';
import { addPeopleCommands } from '../people/commands';
import { addAuditCommand } from '../platform/auditCommand';
import type { Services } from '../platform/services';
import { addRecordCommands } from '../roster/commands';
import { addTermCommands } from '../reports/commands';
import { addRestoreCommand } from '../restore/command';
import { addStatisticsCommands } from '../statistics/commands';
import type { Invocation, Output } from './invocation';
import type { CommandLine, Operator } from '../platform/operator';
import { createProgram, runProgram } from './program';

const FEATURES = [
  addRecordCommands,
  addTermCommands,
  addStatisticsCommands,
  addPeopleCommands,
  addRestoreCommand,
  addKeyCommands,
  addAuditCommand,
];

export function addOperatorCommands(program: Command, operate: CommandLine['operate']): void {
  const importCommand = program.command('import').description('Load files into the database');
  for (const addCommands of FEATURES) addCommands({ program, importCommand, operate });
}

export function operatorOf(
  services: Services,
  { cwd, actor }: Invocation,
  output: Output,
): Operator {
  return { services, actor, ...output, resolvePath: (path) => resolve(cwd, path) };
}

/** Runs an operator's command on services that are already open, and gives its exit code. */
export function runOperatorCommand(
  services: Services,
  invocation: Invocation,
  output: Output,
): Promise<number> {
  const program = createProgram(output);
  addOperatorCommands(program, (work) => work(operatorOf(services, invocation, output)));
  return runProgram(program, invocation.args, output);
}
