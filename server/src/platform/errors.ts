import type { Bilingual } from '@companion/core/people/language';

/** A refusal that the caller reads in their own language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Bilingual,
    readonly headers: Record<string, string> = {},
  ) {
    super(text.en);
  }
}

export function notFound(): ApiError {
  return new ApiError(404, 'notFound', { uk: 'Не знайдено', en: 'Not found' });
}

export function tooManyRequests(waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / 60_000);
  return new ApiError(
    429,
    'tooManyRequests',
    {
      uk: `Забагато запитів. Спробуйте за ${minutes} хв`,
      en: `Too many requests. Try again in ${minutes} min`,
    },
    { 'retry-after': String(Math.ceil(waitMs / 1000)) },
  );
}

/** A mistake that the operator can mend: printed as one message, with no stack. */
export class OperatorError extends Error {}

/** The innermost error. Drizzle wraps the driver's in one whose message holds the parameters. */
export function rootCause(error: unknown): Error & { code?: string; constraint?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Where an error arose, without its message, which may quote a name, an address or a code. */
export function loggable(error: unknown): { type: string; code?: string; frames: string[] } {
  const { name, code, message, stack = '' } = rootCause(error);
  const frames = stack.replace(message, '').split('\n').slice(1);
  return { type: name, code, frames: frames.map((frame) => frame.trim()) };
}
