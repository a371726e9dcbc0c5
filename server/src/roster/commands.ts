import type { CommandLine } from '../platform/operator';
import { addFileImport, importSubcommand } from '../imports/command';
import { runImport, type ImportOptions } from '../imports/run';
import { exportRecords } from './exportRecords';
import { photosImporter } from './importPhotos';
import { recordsImporter } from './importRecords';
import { unitsImporter } from './importUnits';

export function addRecordCommands(commandLine: CommandLine): void {
  const { program, importCommand, operate } = commandLine;
  addFileImport(commandLine, unitsImporter, 'Add or change units from CSV or XLSX');
  addFileImport(commandLine, recordsImporter, 'Add or change service records from CSV or XLSX');

  importSubcommand(importCommand, 'photos', 'Add or replace photos named by service number')
    .argument('<folder>')
    .action((folder: string, options: ImportOptions) =>
      operate(async (operator) => {
        await runImport(operator, photosImporter, [operator.resolvePath(folder)], options);
      }),
    );

  program
    .command('export')
    .description('Write data to standard output')
    .command('records')
    .description('Write the record of everyone not discharged, as CSV')
    .action(() => operate(({ services, out }) => exportRecords(services.db, out)));
}
