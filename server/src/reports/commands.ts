/* eslint-disable @typescript-eslint/no-unused-vars */
import type { CommandLine } from '../cli/operator';

export function addTermCommands(commandLine: CommandLine): void {}
