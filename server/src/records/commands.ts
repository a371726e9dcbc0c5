/* eslint-disable @typescript-eslint/no-unused-vars */
import type { CommandLine } from '../cli/operator';

export function addRecordCommands(commandLine: CommandLine): void {}
