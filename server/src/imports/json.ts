import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { limitMarks } from '@companion/core/text/marks';
import { OperatorError, rootCause } from '../platform/errors';
import { checkFile, MEGABYTE, readText } from './text';

const MAX_JSON_BYTES = 20 * MEGABYTE;
/** As the file spells it, where an escaped letter takes six characters. */
const MAX_STRING_LENGTH = 100_000;

// A backslash takes the next character with it, so that an escaped quote ends no string.
const TOKEN = /\\.|"|NaN/gs;

function lineAt(source: string, position: number): number {
  return source.slice(0, position).split('\n').length;
}

/** Refuses an overlong string, and puts null for Python's bare NaN, which JSON does not allow. */
function checkedSource(name: string, source: string): string {
  let opened: number | null = null;
  return source.replace(TOKEN, (token, position: number) => {
    if (opened !== null && position - opened > MAX_STRING_LENGTH) {
      throw new OperatorError(
        `${name}, line ${lineAt(source, opened)}: ` +
          `a text is longer than ${MAX_STRING_LENGTH} characters.`,
      );
    }
    if (token === '"') opened = opened === null ? position : null;
    return token === 'NaN' && opened === null ? 'null' : token;
  });
}

function withMarksLimited(_key: string, value: unknown): unknown {
  if (typeof value === 'string') return limitMarks(value);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [limitMarks(key), each]));
}

/** The entries of a file that holds one JSON array. */
export async function readJsonArray(path: string, encoding: string): Promise<unknown[]> {
  await checkFile(path, MAX_JSON_BYTES);
  const source = checkedSource(basename(path), await text(readText(path, encoding)));
  let content: unknown;
  try {
    content = JSON.parse(source, withMarksLimited);
  } catch (error) {
    const fault = rootCause(error)
      .message.replace(/[\s\p{Cc}]+/gu, ' ')
      .replace(/ is not valid JSON$/, '')
      .replace(
        /at position (\d+).*/,
        (_, position: string) => `on line ${lineAt(source, Number(position))}`,
      );
    throw new OperatorError(`${basename(path)} is not valid JSON: ${fault}.`);
  }
  if (!Array.isArray(content)) {
    throw new OperatorError(`${basename(path)} must hold a JSON array: [ {…}, {…} ].`);
  }
  return content;
}
