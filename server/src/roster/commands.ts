import type { CommandLine } from '../platform/operator';
import { addTableImport, importSubcommand, valueOption } from '../imports/command';
import { runImport, type ImportOptions } from '../imports/run';
import { RECORD_COLUMNS, RECORD_TABLE, UNIT_COLUMNS } from './columns';
import { exportRecords } from './exportRecords';
import { photosImporter } from './importPhotos';
import { recordsImporter } from './importRecords';
import { unitsImporter } from './importUnits';

const RESTORE_REPLACED = [
  '--restore-replaced',
  'also take the values that would be held back as replaced',
] as const;

export function addRecordCommands(commandLine: CommandLine): void {
  const { program, importCommand, operate } = commandLine;
  addTableImport(commandLine, unitsImporter, UNIT_COLUMNS, 'Add or change units from CSV or XLSX');
  addTableImport(
    commandLine,
    recordsImporter,
    RECORD_TABLE.columns,
    'Add or change service records from CSV or XLSX',
  )
    .addOption(valueOption(RECORD_COLUMNS))
    .option(...RESTORE_REPLACED);

  importSubcommand(importCommand, 'photos', 'Add or replace photos named by service number')
    .argument('<folder>')
    .option(...RESTORE_REPLACED)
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
