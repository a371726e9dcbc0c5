import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { OperatorError } from '../platform/errors';
import { HEADER_SEARCH_ROWS, likeliest, type HeaderFinder } from './header';
import { checkFile, MEGABYTE, readText } from './text';

export const MAX_CSV_BYTES = 4000 * MEGABYTE;
const MAX_ROW_LENGTH = 100_000;
const DELIMITERS = [',', ';', '\t'];

const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Unit names and posts often hold quotes that nobody escaped.
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
};

// With a stray space after the closing quote, `relax_quotes` takes both quotes for the cell's text.
const STILL_QUOTED = /^"(.*)"\s+$/s;

function unquoted(cells: string[]): string[] {
  return cells.map((cell) => (cell.startsWith('"') ? cell.replace(STILL_QUOTED, '$1') : cell));
}

/** Every row of a CSV file, the empty ones too, a few at a time. */
export async function* readCsv(
  path: string,
  encoding: string,
  findHeader: HeaderFinder,
): AsyncGenerator<string[][]> {
  await checkFile(path, MAX_CSV_BYTES, 'Split it into several files.');
  const delimiter = await findDelimiter(path, encoding, findHeader);
  if (!delimiter) return;
  const parser = parse({ ...DIALECT, delimiter });
  // A failure of either stream reaches the loop below.
  pipeline(readText(path, encoding), parser, () => {});
  try {
    for await (const row of parser) {
      const rows = [row];
      for (let next; (next = parser.read());) rows.push(next);
      yield rows.map(unquoted);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `${basename(path)}, row ${parser.info.records + 1}: a quote is never closed, ` +
        `or the row is longer than ${MAX_ROW_LENGTH} bytes.`,
    );
  }
}

/** The delimiter under which the top of the file looks most like a header. None if it is empty. */
async function findDelimiter(
  path: string,
  encoding: string,
  findHeader: HeaderFinder,
): Promise<string | undefined> {
  for await (const top of readText(path, encoding)) {
    const options = { ...DIALECT, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const readings = DELIMITERS.map((delimiter) => ({
      delimiter,
      header: findHeader(parseAll(top, { ...options, delimiter }).map(unquoted)),
    }));
    return likeliest(readings, ({ header }) => header)?.delimiter;
  }
}
