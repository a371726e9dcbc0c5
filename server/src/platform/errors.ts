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

export type OutageReason =
  | 'processBusy'
  | 'poolStarved'
  | 'rowsLocked'
  | 'queryTooSlow'
  | 'databaseSilent'
  | 'databaseUnreachable'
  | 'databaseReadOnly'
  | 'databaseDiskFull'
  | 'databaseExhausted'
  | 'clockWrong'
  | 'workersBusy'
  | 'workerDied'
  | 'writesBacklogged'
  | 'mailBusy';

/** Work that cannot be done just now. The caller gets 503, and the log gets the reason. */
export class Outage extends Error {
  override name = 'Outage';

  constructor(
    readonly reason: OutageReason,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

/** The outage behind an error, however it has been wrapped. */
export function outageIn(error: unknown): Outage | undefined {
  if (error instanceof Outage) return error;
  return error instanceof Error ? outageIn(error.cause) : undefined;
}

/** A mistake that the operator can mend: printed as one message, with no stack. */
export class OperatorError extends Error {}

/** The innermost error. Drizzle wraps the driver's in one whose message holds the parameters. */
export function rootCause(error: unknown): Error & { code?: string; constraint?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

export interface LoggedError {
  /** An outage's reason, or else the code that the database, the mail server or the system gave. */
  cause: string;
  type: string;
  code?: string;
  frames: string[];
}

/** What drivers say of a failure beside its message. None of these can hold a user's data. */
const DETAILS = ['syscall', 'routine', 'table', 'constraint', 'command', 'responseCode'];

/** Why and where an error arose, without its message, which may quote a name, address or code. */
export function loggable(error: unknown): LoggedError {
  const root = rootCause(error);
  const { name, code, message, stack = '' } = root;
  const frames = stack.replace(message, '').split('\n').slice(1);
  return {
    cause: outageIn(error)?.reason ?? code ?? name,
    type: name,
    code,
    ...Object.fromEntries(Object.entries(root).filter(([key]) => DETAILS.includes(key))),
    frames: frames.map((frame) => frame.trim()),
  };
}
