import { InvalidArgumentError, type Command } from 'commander';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { CommandLine } from '../platform/operator';
import { runImport, type Importer, type ImportOptions } from './run';

function knownEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Try utf-8, windows-1251, koi8-u or utf-16le.');
  }
}

/** Adds `import NAME`, with the options that every import has. */
export function importSubcommand(parent: Command, name: string, description: string): Command {
  return parent
    .command(name)
    .description(description)
    .option('--dry-run', 'check everything and print the summary, but save nothing')
    .option('--skip-bad-rows', 'take the good rows even when there are bad ones');
}

/** Adds `import NAME FILE…`. */
export function addFileImport(cli: CommandLine, importer: Importer, description: string): void {
  importSubcommand(cli.importCommand, importer.name, description)
    .argument('<files...>')
    .option('--encoding <name>', 'of text with no byte-order mark', knownEncoding, 'utf-8')
    .action((files: string[], options: ImportOptions) =>
      cli.operate(async (operator) => {
        const paths = files.map((file) => operator.resolvePath(file));
        await runImport(operator, importer, paths, options);
      }),
    );
}
