import { StringDecoder } from 'node:string_decoder';
import type { Api } from './api';
import { ApiError } from './errors';
import { takeTurn } from './turns';

/** Several times the largest course. zod checks every item of a list before the list's length. */
const MAX_VALUES = 5000;
/** A megabyte of Cyrillic would take over 10 ms. */
const BYTES_DECODED_AT_ONCE = 64 * 1024;

export function parseJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      function parse(text: string): void {
        void parseJson(request, text, (error, body) =>
          done(error ?? (holdsTooMuch(body) ? tooManyValues() : null), body),
        );
      }
      // Many clients name JSON as the type of a body that they do not send.
      if (bytes.length === 0) done(null);
      else if (bytes.length <= BYTES_DECODED_AT_ONCE) parse(bytes.toString());
      else void decodeInTurns(bytes).then(parse);
    },
  );
}

async function decodeInTurns(bytes: Buffer): Promise<string> {
  const decoder = new StringDecoder();
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_DECODED_AT_ONCE) {
    text += decoder.write(bytes.subarray(at, at + BYTES_DECODED_AT_ONCE));
    await takeTurn();
  }
  return text + decoder.end();
}

function holdsTooMuch(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inside = Array.isArray(value) ? value : Object.values(value);
    if (values.length + inside.length > MAX_VALUES) return true;
    values.push(...inside);
  }
  return false;
}

function tooManyValues(): ApiError {
  return new ApiError(400, 'badRequest', {
    uk: 'У запиті забагато значень',
    en: 'The request holds too many values',
  });
}
