import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { OperatorError, rootCause } from '../platform/errors';
import { checkFile, MEGABYTE, readText } from './text';

const MAX_JSON_BYTES = 20 * MEGABYTE;

const STRING_OR_NAN = /"[^"\\]*(?:\\.[^"\\]*)*"?|NaN/gs;

/** Python writes a missing number as a bare NaN, which JSON does not allow. */
function nullForNaN(source: string): string {
  return source.replace(STRING_OR_NAN, (token) => (token === 'NaN' ? 'null' : token));
}

/** The entries of a file that holds one JSON array. */
export async function readJsonArray(path: string, encoding: string): Promise<unknown[]> {
  await checkFile(path, MAX_JSON_BYTES);
  const source = nullForNaN(await text(readText(path, encoding)));
  let content: unknown;
  try {
    content = JSON.parse(source);
  } catch (error) {
    const fault = rootCause(error)
      .message.replace(/[\s\p{Cc}]+/gu, ' ')
      .replace(/ is not valid JSON$/, '')
      .replace(
        /at position (\d+).*/,
        (_, position: string) => `on line ${source.slice(0, Number(position)).split('\n').length}`,
      );
    throw new OperatorError(`${basename(path)} is not valid JSON: ${fault}.`);
  }
  if (!Array.isArray(content)) {
    throw new OperatorError(`${basename(path)} must hold a JSON array: [ {…}, {…} ].`);
  }
  return content;
}
