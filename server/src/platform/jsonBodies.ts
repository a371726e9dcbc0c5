import type { Api } from './api';
import { ApiError } from './errors';

/** Several times the largest course. zod checks every item of a list before the list's length. */
const MAX_VALUES = 5000;

export function parseJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name JSON as the type of a body that they do not send.
      if (!text) return done(null);
      void parseJson(request, text, (error, body) =>
        done(error ?? (holdsTooMuch(body) ? tooManyValues() : null), body),
      );
    },
  );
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
