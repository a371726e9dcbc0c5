import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { OperatorError, rootCause } from '../platform/errors';

export const MEGABYTE = 1_000_000;

const READ_FAULTS: Record<string, string> = {
  ENOENT: 'it does not exist',
  EACCES: 'permission is denied',
  ENOTDIR: 'it is not a folder',
};

export function cannotRead(path: string, error: unknown): OperatorError {
  const { code = '', message } = rootCause(error);
  return new OperatorError(`Cannot read ${path}: ${READ_FAULTS[code] ?? message}.`);
}

/** Refuses what is absent, not a file or too large, before any of it is read. */
export async function checkFile(path: string, maxBytes: number, advice = ''): Promise<void> {
  const file = await stat(path).catch((error: unknown) => {
    throw cannotRead(path, error);
  });
  if (!file.isFile()) throw new OperatorError(`Cannot read ${path}: it is not a file.`);
  if (file.size > maxBytes) {
    const limit = `is over the limit of ${maxBytes / MEGABYTE} MB.`;
    throw new OperatorError(`${basename(path)} ${limit} ${advice}`.trim());
  }
}

/** The file's text, piece by piece. A byte-order mark outranks `encoding`. */
export async function* readText(path: string, encoding: string): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
      yield decoder.decode(bytes, { stream: true });
    }
    if (decoder) yield decoder.decode();
  } catch (error) {
    if (!(error instanceof TypeError)) throw cannotRead(path, error);
    throw new OperatorError(
      `${basename(path)} is not ${decoder?.encoding.toUpperCase()} text. ` +
        'If it was saved on Windows, add --encoding windows-1251.',
    );
  }
}
