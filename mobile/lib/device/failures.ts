import { isAxiosError } from 'axios';
import { reportError } from './crashReports';
import { SignedOutError } from './storage/types';

/** An expired token, or a server that asks for the request to be repeated later. */
const PASSING_STATUSES = [401, 429, 503];

function isExpected(error: unknown): boolean {
  if (!isAxiosError(error)) return error instanceof SignedOutError;
  return !error.response || PASSING_STATUSES.includes(error.response.status);
}

/**
 * The `catch` of work whose failure no screen shows. Poor signal and a sign-out are a phone's
 * normal life; anything else becomes a non-fatal crash report.
 */
export function noteFailure(error: unknown): void {
  if (!isExpected(error)) reportError(error);
}
