import { InvalidArgumentError, Option, type Command } from 'commander';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { CommandLine } from '../platform/operator';
import { BadCell, readCell } from './cells';
import { keyOf, type Columns } from './columns';
import { MAX_TITLE_LENGTH } from './header';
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
export function addFileImport(cli: CommandLine, importer: Importer, description: string): Command {
  return importSubcommand(cli.importCommand, importer.name, description)
    .argument('<files...>')
    .option('--encoding <name>', 'of text with no byte-order mark', knownEncoding, 'utf-8')
    .action((files: string[], options: ImportOptions) =>
      cli.operate(async (operator) => {
        const paths = files.map((file) => operator.resolvePath(file));
        await runImport(operator, importer, paths, options);
      }),
    );
}

/** Adds `import NAME FILE…` for tables with these columns. */
export function addTableImport(
  cli: CommandLine,
  importer: Importer,
  columns: Columns,
  description: string,
): Command {
  return addFileImport(cli, importer, description)
    .option('--sheet <name>', 'read this sheet of a workbook')
    .option(
      '--column <field=header>',
      'read a field from the column with this header (repeatable)',
      byField(Object.keys(columns), (_field, header) => {
        if (header.length <= MAX_TITLE_LENGTH) return;
        throw new BadCell(`is longer than ${MAX_TITLE_LENGTH} characters`);
      }),
    );
}

export function valueOption(columns: Columns): Option {
  const fields = Object.keys(columns).filter((field) => field !== keyOf(columns));
  return new Option(
    '--value <field=text>',
    'put this text in each empty or missing cell of a field (repeatable)',
  ).argParser(byField(fields, (field, text) => readCell(columns[field]?.read ?? String, text)));
}

type ByField = Record<string, string>;

/** Collects the uses of an option of the form FIELD=TEXT. `check` refuses a text with a BadCell. */
function byField(
  fields: string[],
  check: (field: string, text: string) => unknown,
): (argument: string, earlier?: ByField) => ByField {
  return (argument, earlier = {}) => {
    const [, field = '', text = ''] = /^\s*(\w+)\s*=(.*)$/s.exec(argument) ?? [];
    if (!fields.includes(field)) {
      throw new InvalidArgumentError(`Before the = put one of: ${fields.join(', ')}.`);
    }
    if (field in earlier) throw new InvalidArgumentError(`${field} is given twice.`);
    try {
      check(field, text);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      throw new InvalidArgumentError(`The text ${error.message}.`);
    }
    return { ...earlier, [field]: text.trim() };
  };
}
