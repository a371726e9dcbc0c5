import type { CommandLine } from '../platform/operator';
import { addFileImport } from '../imports/command';
import { statisticsImporter } from './importStatistics';

export function addStatisticsCommands(commandLine: CommandLine): void {
  addFileImport(commandLine, statisticsImporter, 'daily counts, from JSON files of running totals');
}
