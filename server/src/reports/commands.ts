import type { CommandLine } from '../platform/operator';
import { addFileImport } from '../imports/command';
import { termsImporter } from './importTerms';

export function addTermCommands(commandLine: CommandLine): void {
  addFileImport(commandLine, termsImporter, 'Add, change or retire contract terms, from JSON');
}
