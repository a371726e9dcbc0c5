import type { ErrorReply } from '@companion/core/api/common';
import { isAxiosError, isCancel } from 'axios';
import { i18n } from '@/lib/utils/i18n';
import { SignedOutError, StorageError } from '@/lib/device/storage/types';

function replyOf(error: unknown): Partial<ErrorReply> | undefined {
  return isAxiosError<Partial<ErrorReply> | undefined>(error) ? error.response?.data : undefined;
}

/** The HTTP status, if our server answered. */
export function errorStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

/** The server's `code`, such as `openReportExists`. */
export function errorCode(error: unknown): string | null {
  return replyOf(error)?.code ?? null;
}

/** No answer from our server: no signal, a timeout, or someone else's page, such as a captive portal. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response && !isCancel(error);
}

/** Whether the same request may succeed later. False when the server refused it on its merits. */
export function isRetryable(error: unknown): boolean {
  if (error instanceof SignedOutError || error instanceof StorageError) return true;
  if (!isAxiosError(error)) return false;
  const status = errorStatus(error);
  return status === null || status === 401 || status === 429 || status >= 500;
}

/** What to tell the member, in their language. */
export function errorMessage(error: unknown): string {
  if (error instanceof StorageError) return i18n.t('account:errors.storage');
  if (error instanceof SignedOutError) return i18n.t('account:errors.signedOut');
  if (isUnreachable(error)) return i18n.t('account:errors.unreachable');
  return replyOf(error)?.message ?? i18n.t('account:errors.unexpected');
}
